import { difference } from 'es-toolkit/array';

import type { RotationSettings } from '../../schemas/scorebookSettings';
import { getSecondsSinceLastStat, type LiveMatch } from './liveMatch';

type RotationSuggestion = {
  /** Clock time until the change is due, or 0 once it is. */
  readonly remainingSeconds: number;
  /** Most minutes first. Has the length of incomingIds. */
  readonly outgoingIds: readonly string[];
  /** Fewest minutes first. */
  readonly incomingIds: readonly string[];
};

/** Leaves out a player who went off without a replacement: a sin bin or an injury. */
export function listRotatingSubstitutes({ benchIds, statistics }: LiveMatch): string[] {
  return benchIds.filter((id) => !statistics.pitch.withdrawnIds.has(id));
}

/**
 * Suggests fielding the players with the fewest minutes, one interval after the latest
 * substitution, or the first multiple of it at which a substitute has played less than a player on
 * the pitch. Followed from kick-off, it keeps the rotating players within one interval.
 * Returns null when nobody can come on or go off.
 */
export function suggestRotation(
  liveMatch: LiveMatch,
  elapsedSeconds: number,
  { intervalMinutes, isGoalkeeperFixed }: Omit<RotationSettings, 'isEnabled'>,
  unavailableIds: readonly string[],
): RotationSuggestion | null {
  const { statisticsByPlayerId, pitch, durationSeconds, lastSubstitutionSeconds } =
    liveMatch.statistics;
  const getSeconds = (id: string): number => statisticsByPlayerId[id]?.secondsPlayed ?? 0;
  const benchIds = difference(listRotatingSubstitutes(liveMatch), unavailableIds);
  const onPitchIds = liveMatch.onPitchIds
    .filter((id) => !isGoalkeeperFixed || id !== pitch.goalkeeperId)
    .sort((left, right) => getSeconds(right) - getSeconds(left));
  if (benchIds.length === 0 || onPitchIds.length === 0) return null;

  /** Lists the substitutes who, at matchSeconds, have played less than the player they replace. */
  const listIncomingIds = (matchSeconds: number): string[] =>
    benchIds.filter((benchId, index) => {
      const onPitchId = onPitchIds[index];
      if (onPitchId === undefined) return false;
      return getSeconds(benchId) < getSeconds(onPitchId) + matchSeconds - durationSeconds;
    });

  const intervalSeconds = intervalMinutes * 60;
  let dueSeconds = lastSubstitutionSeconds + intervalSeconds;
  while (listIncomingIds(dueSeconds).length === 0) dueSeconds += intervalSeconds;

  const currentSeconds = durationSeconds + getSecondsSinceLastStat(liveMatch, elapsedSeconds);
  const incomingIds = listIncomingIds(Math.max(dueSeconds, currentSeconds));
  return {
    remainingSeconds: Math.max(0, dueSeconds - currentSeconds),
    outgoingIds: onPitchIds.slice(0, incomingIds.length),
    incomingIds,
  };
}
