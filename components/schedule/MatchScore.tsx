import { pick } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { formatScore } from '../../domain/matches/formatFigures';
import { getOutcome } from '../../domain/statistics/computeSeasonStatistics';
import { useAppState } from '../../hooks/useAppStore';
import type { AppState } from '../../state/AppState';
import { OUTCOME_TONES } from '../statistics/outcomeTones';
import { AppText } from '../ui/AppText';
import { TONE_COLORS } from '../ui/tones';

/** Shows the score of a live or final match. */
export function MatchScore({ matchId }: { readonly matchId: string }): ReactElement | null {
  const { t } = useTranslation();
  // The whole summary changes on every tap in the scorebook, so only the score is selected.
  const score = useAppState(
    useShallow((state: AppState) => {
      const summary = state.matchSummaries.get(matchId);
      return summary && pick(summary, ['status', 'goalsFor', 'goalsAgainst']);
    }),
  );
  if (!score || score.status === 'scheduled') return null;

  const outcome = getOutcome(score);
  const isLive = score.status === 'live';
  return (
    <View>
      <AppText variant="number" isCentered>
        {formatScore({ ...score, shootout: null }, t)}
      </AppText>
      <AppText
        variant="secondaryStrong"
        isCentered
        color={isLive ? 'accentText' : TONE_COLORS[OUTCOME_TONES[outcome]].text}
      >
        {t(isLive ? 'schedule.card.live' : `statistics.outcomes.${outcome}`)}
      </AppText>
    </View>
  );
}
