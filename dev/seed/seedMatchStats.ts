import type { AppStore } from '../../state/AppState';
import { loadMatchStats } from '../../state/records/writeRecords';
import { UNTIMED, writeStats } from '../../state/scorebook/writeStats';
import { simulateMatch } from './simulateMatch';

const FIRST_SEED = 4;

/** Gives every past match that has a line-up a full log and a final score, equal on every run. */
export async function seedMatchStats(store: AppStore): Promise<void> {
  const { matches, events } = store.getState().records;
  const now = store.services.clock.getTime();
  const pastMatches = [...matches.values()].filter(
    ({ id, lineup }) => lineup.length > 0 && (events.get(id)?.end ?? now) < now,
  );
  for (const [index, match] of pastMatches.entries()) {
    await loadMatchStats(store, match.id);
    writeStats(store, match.id, ({ addStat }) => {
      simulateMatch(match, index + FIRST_SEED).forEach(addStat);
      addStat({ type: 'matchEnd', ...UNTIMED });
    });
  }
}
