import type { MatchOutcome } from '../../domain/statistics/computeSeasonStatistics';
import type { Tone } from '../ui/tones';

export const OUTCOME_TONES: Readonly<Record<MatchOutcome, Tone>> = {
  win: 'success',
  draw: 'neutral',
  loss: 'danger',
};
