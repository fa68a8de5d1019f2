import { filterEntriesInPeriod, type ScheduleEntry } from '../../domain/schedule/scheduleEntries';
import { createSelector } from '../createSelector';
import { selectScheduleEntries } from '../schedule/scheduleSelectors';

/** By team id, the first match from `today` on that is neither cancelled nor finished. */
export const selectNextMatches = createSelector(
  [
    (state) => selectScheduleEntries(state, null),
    (state) => state.matchSummaries,
    (_state, today: string) => today,
  ],
  (entries, matchSummaries, today): ReadonlyMap<string, ScheduleEntry> =>
    new Map(
      filterEntriesInPeriod(entries, 'upcoming', today)
        .filter(
          ({ event, match }) =>
            match && !event.isCancelled && matchSummaries.get(match.id)?.status !== 'final',
        )
        .reverse()
        .map((entry) => [entry.team.id, entry]),
    ),
);
