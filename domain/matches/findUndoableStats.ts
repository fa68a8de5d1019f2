import type { MatchStat } from '../../schemas/collections';
import { isControlStat } from './matchLog';
import { compareRecordingOrder } from './orderStats';

/** Returns userId's latest event, with the stats that were recorded together with it. */
export function findUndoableStats(stats: readonly MatchStat[], userId: string): MatchStat[] {
  const ownEvents = stats.filter((stat) => stat.createdBy === userId && !isControlStat(stat));
  const latest = ownEvents.sort(compareRecordingOrder).at(-1);
  if (!latest) return [];
  if (latest.groupId === null) return [latest];
  return ownEvents.filter((stat) => stat.groupId === latest.groupId);
}
