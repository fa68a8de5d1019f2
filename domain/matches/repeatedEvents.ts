import { uniqWith } from 'es-toolkit/array';

import type { MatchStat } from '../../schemas/collections';
import type { StatType } from '../../schemas/stats';
import { compareRecordingOrder } from './orderStats';

const SAME_ATTEMPT_SECONDS = 10;
const DUPLICATE_SECONDS = 60;
const DUPLICATE_TYPES: readonly StatType[] = ['goal', 'goalAgainst', 'yellowCard', 'redCard'];

function isWithinSeconds(left: MatchStat, right: MatchStat, maxSeconds: number): boolean {
  if (left.elapsedSeconds === null || right.elapsedSeconds === null) return false;
  return (
    left.period === right.period &&
    Math.abs(left.elapsedSeconds - right.elapsedSeconds) <= maxSeconds
  );
}

/** Returns the shot that was probably the same attempt as `goal`, by the same player and user. */
export function findReplaceableShot(
  stats: readonly MatchStat[],
  goal: MatchStat,
): MatchStat | undefined {
  if (goal.type !== 'goal' || goal.playerId === null) return undefined;
  return stats
    .filter(
      (stat) =>
        (stat.type === 'shot' || stat.type === 'shotOnTarget') &&
        stat.playerId === goal.playerId &&
        stat.createdBy === goal.createdBy &&
        isWithinSeconds(stat, goal, SAME_ATTEMPT_SECONDS),
    )
    .sort(compareRecordingOrder)
    .at(-1);
}

/** Two records of what is probably one event. `redundant` has no more detail than `original`. */
export type DuplicatePair = { readonly original: MatchStat; readonly redundant: MatchStat };

function isSameRecorder(left: MatchStat, right: MatchStat): boolean {
  return (
    left.createdBy === right.createdBy &&
    left.creationVersion.deviceId === right.creationVersion.deviceId
  );
}

function isSameEvent(left: MatchStat, right: MatchStat): boolean {
  if (isSameRecorder(left, right) || left.type !== right.type) return false;
  const isSamePlayer = !left.playerId || !right.playerId || left.playerId === right.playerId;
  // An untimed stat can repeat any other: a result may be entered before the live log has synced.
  const isUntimed = left.period === null || right.period === null;
  return isSamePlayer && (isUntimed || isWithinSeconds(left, right, DUPLICATE_SECONDS));
}

function countDetails({ period, playerId, assistPlayerId, isOwnGoal }: MatchStat): number {
  return [period, playerId, assistPlayerId, isOwnGoal].filter(Boolean).length;
}

/** Pairs the goals and cards that two devices both recorded. A stat is in at most one pair. */
export function findDuplicatePairs(stats: readonly MatchStat[]): DuplicatePair[] {
  const candidates = stats.filter(({ type }) => DUPLICATE_TYPES.includes(type));
  if (uniqWith(candidates, isSameRecorder).length < 2) return [];
  const unpairedStats: MatchStat[] = [];
  const pairs: DuplicatePair[] = [];
  for (const stat of candidates.sort(compareRecordingOrder)) {
    const earlier = unpairedStats.find((other) => isSameEvent(other, stat));
    if (!earlier) {
      unpairedStats.push(stat);
      continue;
    }
    unpairedStats.splice(unpairedStats.indexOf(earlier), 1);
    pairs.push(
      countDetails(stat) > countDetails(earlier)
        ? { original: stat, redundant: earlier }
        : { original: earlier, redundant: stat },
    );
  }
  return pairs;
}
