import { maxBy } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';
import Papa from 'papaparse';

import { AppError } from '../../errors/AppError';
import { isNameText, parseShirtNumber } from './cellValues';
import { mapHeaderNames } from './headerNames';

export const MAX_ROSTER_MEGABYTES = 1;
export const MAX_ROSTER_ROW_COUNT = 500;
const MAX_COLUMN_COUNT = 100;
const MAX_TEXT_LENGTH = MAX_ROSTER_MEGABYTES * 1_000_000;
/** Longer than any field, and bounds the work that one cell causes. */
const MAX_CELL_LENGTH = 1000;
const SAMPLE_ROW_COUNT = 20;
const SAMPLE_TEXT_LENGTH = 20_000;
/** In order of preference. A tab also stands for a single column. */
const DELIMITERS = ['\t', ';', ',', '|', ' - ', ' – '] as const;

/** rowNumber counts from 1 and includes empty rows, as a spreadsheet does. */
export type RosterRow = { readonly rowNumber: number; readonly cells: readonly string[] };

export type RosterTable = {
  readonly header: RosterRow | null;
  /** The non-empty rows below the header. */
  readonly rows: readonly RosterRow[];
  readonly columnCount: number;
};

/** Also removes a list bullet, and the ="07" and '07 guards that make a spreadsheet keep leading zeros. */
function cleanCell(text: string): string {
  return text
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])|^[-–•*] /, '$1');
}

function parseCells(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  // Papa Parse recognises a quote only directly after the delimiter.
  const spacedQuotePattern = new RegExp(`(^|${escapeRegExp(delimiter)}) +"(?!"\\w)`, 'gm');
  return Papa.parse<string[]>(text.replace(spacedQuotePattern, '$1"'), { delimiter, preview });
}

function listFilledRows(data: readonly string[][]): RosterRow[] {
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some((text) => text.trim() !== ''));
}

function cleanRow({ rowNumber, cells }: RosterRow): RosterRow {
  return { rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell) };
}

export function countFilledCells({ cells }: RosterRow): number {
  return cells.filter((text) => text !== '').length;
}

function countHeaderNames({ cells }: RosterRow): number {
  if (cells.some((text) => text.includes('@') || parseShirtNumber(text) !== null)) return 0;
  return mapHeaderNames(cells).filter((field) => field !== null).length;
}

function isMultiColumn(rows: readonly RosterRow[]): boolean {
  return rows.filter((row) => countFilledCells(row) > 1).length * 2 >= rows.length;
}

/** True for lines such as "Ruiz, Ana", whose comma is part of the name. */
function isLastFirstList(rows: readonly RosterRow[]): boolean {
  const splitRows = rows.filter(({ cells }) => cells.length > 1);
  return splitRows.every(
    ({ cells: [, secondCell = '', ...rest] }) =>
      rest.length === 0 && secondCell.startsWith(' ') && isNameText(secondCell.trim()),
  );
}

/** Papa Parse's own guess fails on a title row and on a single column. */
function chooseDelimiter(text: string): string {
  const samples = DELIMITERS.map((delimiter) => {
    const rawRows = listFilledRows(parseCells(text, delimiter, SAMPLE_ROW_COUNT).data);
    const rows = rawRows.map(cleanRow);
    return {
      delimiter,
      rawRows,
      rows,
      headerNameCount: Math.max(0, ...rows.map(countHeaderNames)),
    };
  });
  const sampleWithHeader = maxBy(samples, (sample) => sample.headerNameCount);
  if (sampleWithHeader && sampleWithHeader.headerNameCount > 1) return sampleWithHeader.delimiter;
  const sample = samples.find(({ rows }) => isMultiColumn(rows));
  return sample && !(sample.delimiter === ',' && isLastFirstList(sample.rawRows))
    ? sample.delimiter
    : '\t';
}

/** A header in unknown words is text above a column of shirt numbers. */
function isUnknownHeader(row: RosterRow, nextRows: readonly RosterRow[]): boolean {
  const hasNumbersBelow = (index: number): boolean =>
    nextRows.length > 1 && nextRows.every(({ cells }) => /^#?\d+$/.test(cells[index] ?? ''));
  return (
    row.cells.every((text) => text === '' || isNameText(text)) &&
    row.cells.some((text, index) => text !== '' && hasNumbersBelow(index))
  );
}

function findHeader(rows: readonly RosterRow[]): RosterRow | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const candidates = isMultiColumn(sampleRows)
    ? sampleRows.filter((row) => countFilledCells(row) > 1)
    : sampleRows;
  const [firstRow, ...nextRows] = candidates;
  const bestRow = maxBy(candidates, countHeaderNames);
  if (!firstRow || !bestRow) return null;
  const hasPlayerField = mapHeaderNames(bestRow.cells).some(
    (field) => field && !field.startsWith('contact'),
  );
  if (countHeaderNames(bestRow) > 0 && hasPlayerField) return bestRow;
  return isUnknownHeader(firstRow, nextRows.slice(0, 3)) ? firstRow : null;
}

/** Gives each name its own row when the whole text is one line such as "Ana Ruiz, Li Wei". */
function splitInlineList(rows: readonly RosterRow[]): readonly RosterRow[] {
  const names = rows.length === 1 ? (rows[0]?.cells ?? []) : [];
  // Two or three single words may be one player's names and position.
  const isList =
    names.length > 1 &&
    names.every((text) => isNameText(text) && (names.length > 3 || text.includes(' ')));
  return isList ? names.map((name, index) => ({ rowNumber: index + 1, cells: [name] })) : rows;
}

function assertPlainText(text: string): void {
  if (text.length > MAX_TEXT_LENGTH)
    throw new AppError(
      `text.length ${text.length} exceeds ${MAX_TEXT_LENGTH}`,
      'common.errors.fileTooLarge',
      {
        maxMegabytes: MAX_ROSTER_MEGABYTES,
      },
    );
  // Read as UTF-8, a workbook or UTF-16 text has U+0000, and Windows-1252 accents become U+FFFD.
  if (text.includes('\0') || text.includes('\ufffd'))
    throw new AppError('text contains U+0000 or U+FFFD', 'rosterImport.errors.notUtf8');
}

/** Splits pasted or saved spreadsheet text into rows. Throws an AppError that names the cause. */
export function readRosterTable(csvText: string): RosterTable {
  assertPlainText(csvText);
  const text = csvText
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .trimEnd();
  const { data, errors } = parseCells(text, chooseDelimiter(text.slice(0, SAMPLE_TEXT_LENGTH)), 0);
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError)
    throw new AppError(quoteError.message, 'rosterImport.errors.unclosedQuote', {
      rowNumber: (quoteError.row ?? 0) + 1,
    });

  const filledRows = listFilledRows(data);
  if (filledRows.length > MAX_ROSTER_ROW_COUNT)
    throw new AppError(
      `rowCount ${filledRows.length} exceeds ${MAX_ROSTER_ROW_COUNT}`,
      'rosterImport.errors.tooManyRows',
      { maxRowCount: MAX_ROSTER_ROW_COUNT },
    );
  const allRows = splitInlineList(filledRows.map(cleanRow));
  const header = findHeader(allRows);
  const rows = allRows.filter(({ rowNumber }) => rowNumber > (header?.rowNumber ?? 0));
  if (rows.length === 0) throw new AppError('csvText has no data row', 'rosterImport.errors.empty');
  return {
    header,
    rows,
    columnCount: Math.max(...[header, ...rows].map((row) => row?.cells.length ?? 0)),
  };
}
