import { getPeriodStartMinute } from '../../domain/matches/matchTime';
import { loadMatchStats } from '../../state/records/writeRecords';
import { endPeriod, startMatch, startNextPeriod } from '../../state/scorebook/clockActions';
import { recordEvent } from '../../state/scorebook/eventActions';
import type { TestStore } from '../testing/createTestStore';
import { simulateMatch } from './simulateMatch';

const SEED = 17;

/** Scores matchId through the actions until the clock shows stopSeconds, and leaves it running. */
export async function seedLiveMatch(
  store: TestStore,
  matchId: string,
  stopSeconds: number,
): Promise<void> {
  const match = store.getState().records.matches.get(matchId);
  if (!match) throw new Error(`matches/${matchId} does not exist`);
  await loadMatchStats(store, matchId);
  startMatch(store, matchId, match);

  let clockSeconds = 0;
  for (const { period, elapsedSeconds, ...draft } of simulateMatch(match, SEED).slice(1)) {
    const statSeconds = getPeriodStartMinute(period, match) * 60 + elapsedSeconds;
    if (draft.type === 'periodStart') clockSeconds = statSeconds;
    store.services.clock.advance((Math.min(statSeconds, stopSeconds) - clockSeconds) * 1000);
    if (statSeconds > stopSeconds) return;
    clockSeconds = statSeconds;
    if (draft.type === 'periodStart') startNextPeriod(store, matchId);
    else if (draft.type === 'periodEnd') endPeriod(store, matchId);
    else recordEvent(store, matchId, draft);
  }
}
