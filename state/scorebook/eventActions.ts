import { AppError } from '../../domain/errors/AppError';
import { findUndoableStats } from '../../domain/matches/findUndoableStats';
import { getMatchStatistics } from '../../domain/matches/matchLog';
import type { Substitution } from '../../domain/matches/substitutions';
import type { MatchStat } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { writeOpenMatchStats, type StatDraft } from './writeStats';

function assertNotSentOff(stats: readonly MatchStat[], playerId?: string | null): void {
  if (!playerId || !getMatchStatistics(stats).pitch.sentOffIds.has(playerId)) return;
  throw new AppError(`playerId ${playerId} is sent off`, 'scorebook.errors.playerIsSentOff');
}

/** Records an event at the clock's current reading. */
export function recordEvent(store: AppStore, matchId: string, draft: StatDraft): MatchStat {
  return writeOpenMatchStats(store, matchId, ({ stats, addStat }) => {
    assertNotSentOff(stats, draft.playerId);
    return addStat(draft);
  });
}

/** Records substitutions that one undo removes together. */
export function substitutePlayers(
  store: AppStore,
  matchId: string,
  substitutions: readonly Substitution[],
): void {
  const groupId = store.services.generateId();
  writeOpenMatchStats(store, matchId, ({ stats, addStat }) => {
    for (const { playerId, incomingPlayerId } of substitutions) {
      assertNotSentOff(stats, incomingPlayerId);
      addStat({ type: 'substitution', playerId, incomingPlayerId, groupId });
    }
  });
}

/** Removes the user's latest event, and returns the removed stats. */
export function undoLastEvent(store: AppStore, matchId: string): MatchStat[] {
  return writeOpenMatchStats(store, matchId, ({ stats, transaction }) => {
    const undoableStats = findUndoableStats(stats, selectActor(store.getState()).userId);
    for (const stat of undoableStats) transaction.delete('stats', stat);
    return undoableStats;
  });
}
