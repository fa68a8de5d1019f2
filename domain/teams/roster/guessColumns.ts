import { phoneSchema } from '../../../schemas/teamForms';
import { readBirthDate } from './birthDates';
import {
  isCountingSequence,
  splitNameCell,
  isBlankCell,
  isNameText,
  isPositionText,
  parseShirtNumber,
} from './cellValues';
import { mapHeaderNames } from './headerNames';
import type { RosterTable } from './readRosterTable';
import { CONTACT_SLOTS, isNameField, type ColumnMapping, type RosterField } from './rosterFields';

const SAMPLE_ROW_COUNT = 30;

type ContentKind = 'number' | 'position' | 'birthDate' | 'Email' | 'Phone' | 'fullName' | 'word';

function classifyCell(text: string, today: string): ContentKind | null {
  if (parseShirtNumber(text) !== null) return 'number';
  if (text.includes('@')) return 'Email';
  if (isPositionText(text)) return 'position';
  const { name } = splitNameCell(text);
  if (isNameText(name)) return /[ ,]/.test(name) ? 'fullName' : 'word';
  const { dayFirst, monthFirst } = readBirthDate(text, today);
  // Digits alone are more often an id or a postcode than a date.
  if ((dayFirst ?? monthFirst) && /\D/.test(text)) return 'birthDate';
  return text.length >= 9 && phoneSchema.safeParse(text).success ? 'Phone' : null;
}

/** Returns the kind of most cells. Text that mostly repeats, such as a team's name, has none. */
function classifyColumn(cells: readonly string[], today: string): ContentKind | null {
  const texts = cells.filter((text) => !isBlankCell(text));
  const kinds = texts.map((text) => classifyCell(text, today));
  const isMajority = (...expected: (ContentKind | null)[]): boolean =>
    kinds.filter((kind) => expected.includes(kind)).length * 2 > texts.length;
  if (!isMajority('fullName', 'word')) return kinds.find((kind) => isMajority(kind)) ?? null;
  if (new Set(texts).size * 2 <= texts.length) return null;
  return isMajority('fullName') ? 'fullName' : 'word';
}

function assignNameColumns(
  mapping: (RosterField | null)[],
  kinds: readonly (ContentKind | null)[],
): void {
  const isText = (index: number): boolean =>
    mapping[index] === null && (kinds[index] === 'word' || kinds[index] === 'fullName');
  const index = kinds.findIndex((_kind, columnIndex) => isText(columnIndex));
  if (index < 0) return;
  if (kinds[index] === 'word' && isText(index + 1))
    mapping.splice(index, 2, 'firstName', 'lastName');
  else mapping[index] = 'fullName';
}

/** A name directly before an e-mail address or phone number belongs to that contact. */
function assignContactColumns(
  mapping: (RosterField | null)[],
  kinds: readonly (ContentKind | null)[],
): void {
  kinds.forEach((kind, index) => {
    if (kind !== 'Email' && kind !== 'Phone') return;
    const slot = CONTACT_SLOTS.find((candidate) => !mapping.includes(`contact${kind}${candidate}`));
    if (slot === undefined) return;
    mapping[index] = `contact${kind}${slot}`;
    if (kinds[index - 1] === 'fullName') mapping[index - 1] ??= `contactName${slot}`;
  });
}

/** Of several numeric columns, one that counts 1, 2, 3… is a row index and not the shirt number. */
function findNumberColumn(
  kinds: readonly (ContentKind | null)[],
  rows: RosterTable['rows'],
): number {
  const index = kinds.findIndex(
    (kind, columnIndex) =>
      kind === 'number' &&
      !isCountingSequence(rows.map(({ cells }) => parseShirtNumber(cells[columnIndex] ?? ''))),
  );
  return index >= 0 ? index : kinds.indexOf('number');
}

/** Maps columns by their header names and, where the header names no player, by their content. */
export function guessColumns(
  { header, rows, columnCount }: RosterTable,
  today: string,
): ColumnMapping {
  const headerMapping = mapHeaderNames(header?.cells ?? []);
  const mapping = Array.from({ length: columnCount }, (_, index) => headerMapping[index] ?? null);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const kinds = mapping.map((_field, index) =>
    classifyColumn(
      sampleRows.map(({ cells }) => cells[index] ?? ''),
      today,
    ),
  );
  if (mapping.some(isNameField)) {
    // A header such as "Parent", "Contact" or "Number" does not say what its column holds.
    return mapping.map((field, index) => {
      const kind = kinds[index];
      if (field === 'number' && kind === 'Phone' && !mapping.includes('contactPhone1'))
        return 'contactPhone1';
      const isAddress = kind === 'Email' || kind === 'Phone';
      return field && isAddress
        ? (field.replace('contactName', `contact${kind}`) as RosterField)
        : field;
    });
  }

  assignNameColumns(mapping, kinds);
  const unmappedKinds = kinds.map((kind, index) => (mapping[index] === null ? kind : null));
  for (const field of ['number', 'position', 'birthDate'] as const) {
    const index =
      field === 'number'
        ? findNumberColumn(unmappedKinds, sampleRows)
        : unmappedKinds.indexOf(field);
    if (index >= 0 && !mapping.includes(field)) mapping[index] = field;
  }
  assignContactColumns(mapping, unmappedKinds);
  return mapping;
}
