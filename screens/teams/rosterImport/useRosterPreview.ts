import { groupBy, xor } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParsedRoster } from '../../../domain/teams/parseRoster';
import {
  getAdditionKind,
  planRosterAdditions,
  type RosterAddition,
} from '../../../domain/teams/planRosterAdditions';
import type { DateOrder } from '../../../domain/teams/roster/birthDates';
import {
  convertToProfile,
  type ImportedProfile,
} from '../../../domain/teams/roster/convertToProfile';
import {
  readRosterPlayers,
  type RosterReading,
} from '../../../domain/teams/roster/readRosterPlayers';
import type { ColumnMapping, RosterProblem } from '../../../domain/teams/roster/rosterFields';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { selectPlayerProfiles } from '../../../state/teams/playerSelectors';

export type PreviewRow = {
  readonly rowNumber: number;
  /** Null for a row that is skipped. */
  readonly addition: RosterAddition<ImportedProfile> | null;
  readonly problems: readonly RosterProblem[];
};

type RosterPreviewModel = {
  readonly mapping: ColumnMapping;
  readonly setMapping: (mapping: ColumnMapping) => void;
  readonly ambiguousDate: RosterReading['ambiguousDate'];
  readonly dateOrder: DateOrder | null;
  readonly setDateOrder: (dateOrder: DateOrder) => void;
  readonly isNumberedList: boolean;
  readonly keepsListNumbers: boolean;
  readonly setKeepsListNumbers: (keepsListNumbers: boolean) => void;
  readonly rows: readonly PreviewRow[];
  readonly excludedRowNumbers: readonly number[];
  readonly toggleRow: (rowNumber: number) => void;
  /** Includes unchanged players, so that the import pairs namesakes as the preview did. */
  readonly includedProfiles: readonly ImportedProfile[];
  readonly changeCount: number;
};

export function useRosterPreview(teamId: string, roster: ParsedRoster): RosterPreviewModel {
  const today = useToday();
  const { t } = useTranslation();
  const storedProfiles = useAppState((state) => selectPlayerProfiles(state, teamId));
  const [mapping, setMapping] = useState(roster.mapping);
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const [keepsListNumbers, setKeepsListNumbers] = useState(true);
  const [excludedRowNumbers, setExcludedRowNumbers] = useState<number[]>([]);

  const { ambiguousDate, isNumberedList, rows } = useMemo(() => {
    const isGuess = mapping === roster.mapping && dateOrder === null;
    const reading = isGuess
      ? roster
      : readRosterPlayers(roster.table, { mapping, dateOrder, today });
    const dropsNumbers = reading.isNumberedList && !keepsListNumbers;
    const profiles = reading.players.map((player) =>
      convertToProfile(t, dropsNumbers ? { ...player, number: null } : player),
    );
    const additions = new Map(
      planRosterAdditions(profiles, storedProfiles).map((addition) => [
        addition.profile.rowNumber,
        addition,
      ]),
    );
    const problemsByRow = groupBy(reading.problems, (problem) => problem.rowNumber);
    return {
      ambiguousDate: reading.ambiguousDate,
      isNumberedList: reading.isNumberedList,
      rows: roster.table.rows
        .filter(({ rowNumber }) => additions.has(rowNumber) || rowNumber in problemsByRow)
        .map(({ rowNumber }) => ({
          rowNumber,
          addition: additions.get(rowNumber) ?? null,
          problems: problemsByRow[rowNumber] ?? [],
        })),
    };
  }, [roster, mapping, dateOrder, keepsListNumbers, today, storedProfiles, t]);

  const includedAdditions = rows.flatMap(({ rowNumber, addition }) =>
    addition && !excludedRowNumbers.includes(rowNumber) ? [addition] : [],
  );
  return {
    mapping,
    setMapping,
    ambiguousDate,
    dateOrder,
    setDateOrder,
    isNumberedList,
    keepsListNumbers,
    setKeepsListNumbers,
    rows,
    excludedRowNumbers,
    toggleRow: (rowNumber) => setExcludedRowNumbers(xor(excludedRowNumbers, [rowNumber])),
    includedProfiles: includedAdditions.map(({ profile }) => profile),
    changeCount: includedAdditions.filter((addition) => getAdditionKind(addition) !== 'unchanged')
      .length,
  };
}
