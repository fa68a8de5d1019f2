import { compact } from 'es-toolkit/array';
import { useMemo, useState } from 'react';

import { toCalendarDate } from '../../../domain/dates/calendarDates';
import { planImport, type PlannedRow } from '../../../domain/schedule/calendar/planImport';
import { guessOwnSide, listSides } from '../../../domain/schedule/calendar/readFixture';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import type { Team } from '../../../schemas/collections';
import type { ImportChoice, ImportDefaults } from '../../../schemas/eventForm';
import type { CalendarFile } from '../../../state/schedule/importCalendar';
import {
  selectDefaultSeason,
  selectScheduleEntries,
} from '../../../state/schedule/scheduleSelectors';

type ImportPlan = {
  readonly rows: readonly PlannedRow[];
  readonly sideNames: readonly string[];
  readonly ownSide: string | null;
  readonly defaults: ImportDefaults;
  readonly hasEdits: boolean;
  readonly setOwnSide: (name: string | null) => void;
  readonly setDefaults: (defaults: ImportDefaults) => void;
  readonly setChoice: (uid: string, choice: ImportChoice) => void;
};

/** Combines the file, the team's schedule and the user's corrections into the preview's rows. */
export function useImportPlan({ occurrences }: CalendarFile, team: Team): ImportPlan {
  const { clock } = useAppStore().services;
  const [now] = useState(() => clock.getTime());
  const [chosenSide, setOwnSide] = useState<string | null>(null);
  const [chosenDefaults, setDefaults] = useState<ImportDefaults | null>(null);
  const [choices, setChoices] = useState<ReadonlyMap<string, ImportChoice>>(new Map());
  const entries = useAppState((state) => selectScheduleEntries(state, team.id));

  const { sideNames, guessedSide } = useMemo(() => {
    const fixtures = compact(occurrences.map(({ fixture }) => fixture));
    return {
      sideNames: listSides(fixtures).map(({ name }) => name),
      guessedSide: guessOwnSide(fixtures, team.name),
    };
  }, [occurrences, team.name]);
  const ownSide = chosenSide ?? guessedSide;
  const rows = useMemo(
    () => planImport(occurrences, { team, entries, ownSide, choices, now }),
    [occurrences, team, entries, ownSide, choices, now],
  );
  const firstNewMatch = rows.find(({ status, kind }) => status === 'new' && kind === 'match');
  const firstDate = toCalendarDate(firstNewMatch?.eventFields.start ?? now);
  const season = useAppState((state) => selectDefaultSeason(state, team.id, firstDate));
  return {
    rows,
    sideNames,
    ownSide,
    defaults: chosenDefaults ?? { competition: '', season },
    hasEdits: choices.size > 0 || chosenDefaults !== null,
    setOwnSide,
    setDefaults,
    setChoice: (uid, choice) => setChoices(new Map(choices).set(uid, choice)),
  };
}
