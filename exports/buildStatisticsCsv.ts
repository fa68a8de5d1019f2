import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import type { PlayerRow } from '../domain/statistics/playerRows';
import {
  formatColumn,
  readColumn,
  type StatisticColumn,
} from '../domain/statistics/statisticColumns';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's default pattern misses a formula that holds a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

type StatisticsTable = {
  readonly rows: readonly PlayerRow[];
  readonly columns: readonly StatisticColumn[];
};

/** Spreadsheets expect semicolons in the regions that write a decimal comma. */
function getDelimiter(locale: string): string {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ';' : ',';
}

function readCell({ totals }: PlayerRow, column: StatisticColumn): number | string | null {
  const value = readColumn(totals, column);
  return column === 'saveRate' && value !== null ? formatColumn(totals, column) : value;
}

/** Returns one line per player. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function buildStatisticsCsv(
  { rows, columns }: StatisticsTable,
  locale: string,
  t: TFunction,
): string {
  const fields = [
    t('statistics.shirtNumber'),
    t('documents.columns.player'),
    ...columns.map((column) => t(`statistics.columns.${column}.name`)),
  ];
  const data = rows.map((row) => [
    row.number,
    row.name,
    ...columns.map((column) => readCell(row, column)),
  ]);
  const text = Papa.unparse(
    { fields, data },
    {
      delimiter: getDelimiter(locale),
      escapeFormulae: FORMULA_PATTERN,
      // Quoted text stays in one cell when a spreadsheet assumes the other delimiter.
      quotes: (value: unknown) => typeof value === 'string',
    },
  );
  return BYTE_ORDER_MARK + text;
}
