import type { FieldsOf } from '../../schemas/collections';
import type { AppStore } from '../../state/AppState';
import { loadMatchStats, updateRecord } from '../../state/records/writeRecords';
import { endMatch, startMatch } from '../../state/scorebook/clockActions';
import { recordEvent } from '../../state/scorebook/eventActions';
import type { StatDraft } from '../../state/scorebook/writeStats';
import type { ManualClock } from '../standIns/createManualClock';

const EVENT_INTERVAL_MS = 5 * 60_000;

/** Applies `fields` to a match, then plays it with its line-up and one event every 5 minutes. */
export async function playMatch(
  store: AppStore & { readonly services: { readonly clock: ManualClock } },
  matchId: string,
  events: readonly StatDraft[],
  fields: Partial<FieldsOf<'matches'>> = {},
): Promise<void> {
  await loadMatchStats(store, matchId);
  startMatch(store, matchId, updateRecord(store, 'matches', matchId, fields));
  for (const event of events) {
    store.services.clock.advance(EVENT_INTERVAL_MS);
    recordEvent(store, matchId, event);
  }
  endMatch(store, matchId);
}
