import { toCalendarDate } from '../dates/calendarDates';
import { guessColumns } from './roster/guessColumns';
import { readRosterPlayers, type RosterReading } from './roster/readRosterPlayers';
import { readRosterTable, type RosterTable } from './roster/readRosterTable';
import type { ColumnMapping } from './roster/rosterFields';

export type ParsedRoster = RosterReading & {
  readonly table: RosterTable;
  readonly mapping: ColumnMapping;
};

/**
 * Reads CSV text or pasted spreadsheet rows under the guessed column mapping. Pass the returned
 * table to readRosterPlayers for another mapping. Throws an AppError when csvText is not a table.
 */
export function parseRoster(csvText: string, today = toCalendarDate(new Date())): ParsedRoster {
  const table = readRosterTable(csvText);
  const mapping = guessColumns(table, today);
  return { table, mapping, ...readRosterPlayers(table, { mapping, dateOrder: null, today }) };
}
