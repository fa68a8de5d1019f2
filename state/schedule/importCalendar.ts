import { memoize } from 'es-toolkit/function';

import { MAX_CALENDAR_MEGABYTES } from '../../domain/schedule/calendar/calendarOccurrence';
import {
  attachFixture,
  MAX_NAME_LENGTH,
  type FixtureOccurrence,
} from '../../domain/schedule/calendar/importRows';
import { parseCalendar } from '../../domain/schedule/calendar/parseCalendar';
import type { PlannedRow } from '../../domain/schedule/calendar/planImport';
import {
  EMPTY_MATCH_PLAN,
  pickMatchFormat,
  resolveName,
} from '../../domain/schedule/eventFormValues';
import { shortenText } from '../../domain/text/shortenText';
import type { Team } from '../../schemas/collections';
import type { ImportDefaults } from '../../schemas/eventForm';
import type { AppStore } from '../AppState';
import { pickTextFile } from '../files/pickTextFile';
import { selectCompetitions, selectSeasons } from '../matches/seasonSelectors';
import { writeRecords } from '../records/writeRecords';
import { moveLinkedSessions } from '../sessions/moveLinkedSessions';

export type CalendarFile = {
  readonly name: string;
  readonly occurrences: readonly FixtureOccurrence[];
};

/** Resolves to null when the user cancels. */
export async function pickCalendarFile(store: AppStore): Promise<CalendarFile | null> {
  const file = await pickTextFile(store, MAX_CALENDAR_MEGABYTES);
  if (!file) return null;
  const occurrences = parseCalendar(file.text, store.services.clock.getTime());
  return { name: file.name, occurrences: occurrences.map(attachFixture) };
}

type ImportTarget = ImportDefaults & { readonly team: Team };

/** Writes the new and changed rows, all or none. */
export function importRows(
  store: AppStore,
  rows: readonly PlannedRow[],
  target: ImportTarget,
): void {
  const { team } = target;
  const state = store.getState();
  const season = resolveName(target.season, selectSeasons(state, team.id));
  const competitions = selectCompetitions(state, team.id);
  const resolveCompetition = memoize((name: string) =>
    resolveName(shortenText(name, MAX_NAME_LENGTH) || target.competition, competitions),
  );
  const seriesIds = new Map(
    rows.flatMap(({ occurrence, existing }) =>
      existing?.event.seriesId ? [[occurrence.seriesUid, existing.event.seriesId] as const] : [],
    ),
  );
  const getSeriesId = memoize(
    (seriesUid: string) => seriesIds.get(seriesUid) ?? store.services.generateId(),
  );

  writeRecords(store, (transaction) => {
    for (const row of rows) {
      if (row.status !== 'new' && row.status !== 'changed') continue;
      const { existing, eventFields, importUid, opponent, homeAway, kind } = row;
      const { seriesUid, fixture } = row.occurrence;
      if (existing) {
        const { id } = existing.event;
        transaction.update('events', id, { ...eventFields, importUid });
        if (existing.match) transaction.update('matches', id, { opponent, homeAway });
        moveLinkedSessions(transaction, state, existing.event, eventFields.start);
        continue;
      }
      const seriesId = seriesUid !== null && kind === 'training' ? getSeriesId(seriesUid) : null;
      const { id } = transaction.create('events', { ...eventFields, importUid, seriesId });
      if (kind === 'match') {
        const competition = resolveCompetition(fixture?.competition ?? '');
        const matchFields = { teamId: team.id, opponent, homeAway, competition, season };
        transaction.create(
          'matches',
          { ...matchFields, ...pickMatchFormat(team), ...EMPTY_MATCH_PLAN },
          id,
        );
      }
    }
  });
}
