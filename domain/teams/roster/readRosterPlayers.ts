import { uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { getNameKey } from '../planRosterAdditions';
import { getFullName } from '../playerNames';
import {
  inferDateOrder,
  isAmbiguousDate,
  readBirthDate,
  type DateOrder,
  type DateReadings,
} from './birthDates';
import { isCountingSequence, isPositionText } from './cellValues';
import { getContactRelation } from './headerNames';
import { countFilledCells, type RosterRow, type RosterTable } from './readRosterTable';
import { CONTACT_SLOTS, isNameField, type ColumnMapping, type RosterProblem } from './rosterFields';
import { RosterRowReader, type RosterPlayer, type RowContext } from './RosterRowReader';

const SUMMARY_PATTERN = /^(?:totals?|count|average)\b/i;
const LIST_ITEM_PATTERN = /^\d{1,2}[.)]\D+$/;
const CAPTION_PATTERN =
  /\d{4}|[:=]|\b(?:roster|squad|team|players|coaches|staff|season|fc|u ?\d+)\b/i;

export type RosterReadOptions = {
  readonly mapping: ColumnMapping;
  /** The user's answer for dates such as 03/04/2012. */
  readonly dateOrder: DateOrder | null;
  /** YYYY-MM-DD text. No birth date is later. */
  readonly today: string;
};

export type RosterReading = {
  readonly players: readonly RosterPlayer[];
  readonly problems: readonly RosterProblem[];
  /** The first date with two readings, when the other dates do not prove their order. */
  readonly ambiguousDate: (DateReadings & { readonly text: string }) | null;
  /** True when the shirt numbers may be the indexes of a numbered list. */
  readonly isNumberedList: boolean;
};

/** True for a repeated header, a title, a group heading such as "Defenders", and a total. */
function isCaptionRow(row: RosterRow, name: string, { header }: RosterTable): boolean {
  if (isEqual(row.cells, header?.cells) || SUMMARY_PATTERN.test(name)) return true;
  return countFilledCells(row) === 1 && (CAPTION_PATTERN.test(name) || isPositionText(name));
}

function getRowText({ cells }: RosterRow): string {
  return cells.filter((text) => text !== '').join(', ');
}

function getRelationBySlot(
  { header }: RosterTable,
  mapping: ColumnMapping,
): RowContext['relationBySlot'] {
  return new Map(
    CONTACT_SLOTS.flatMap((slot) => {
      const index = mapping.findIndex((field) => field?.endsWith(String(slot)));
      return index < 0 ? [] : [[slot, getContactRelation(header?.cells[index] ?? '')] as const];
    }),
  );
}

export function readRosterPlayers(
  table: RosterTable,
  { mapping, dateOrder, today }: RosterReadOptions,
): RosterReading {
  const dateIndex = mapping.indexOf('birthDate');
  const dates = table.rows.flatMap(({ cells }) => {
    const text = cells[dateIndex];
    return text ? [{ text, ...readBirthDate(text, today) }] : [];
  });
  const provenOrder = inferDateOrder(dates);
  const context = {
    mapping,
    today,
    dateOrder: provenOrder ?? dateOrder,
    relationBySlot: getRelationBySlot(table, mapping),
  };

  const playersByKey = new Map<string, RosterPlayer>();
  const problems: RosterProblem[] = [];
  for (const row of mapping.some(isNameField) ? table.rows : []) {
    const { rowNumber, cells } = row;
    const reader = new RosterRowReader(row, context);
    const player = reader.readPlayer();
    const name = getFullName(player);
    if (name === '' || isCaptionRow(row, name, table)) {
      problems.push({
        rowNumber,
        kind: name ? 'notPlayer' : 'missingName',
        value: getRowText(row),
      });
      continue;
    }
    const extraText = cells
      .slice(table.header?.cells.length ?? cells.length)
      .join(' ')
      .trim();
    if (extraText) problems.push({ rowNumber, kind: 'extraCells', value: extraText });
    problems.push(...reader.problems);

    // Some exports repeat a player's row for each parent.
    const key = [getNameKey(player), player.number, cells[dateIndex]].join('\n');
    const earlierPlayer = playersByKey.get(key);
    if (earlierPlayer) problems.push({ rowNumber, kind: 'repeatedRow', value: name });
    playersByKey.set(key, {
      ...(earlierPlayer ?? player),
      contacts: uniqWith([...(earlierPlayer?.contacts ?? []), ...player.contacts], isEqual),
    });
  }
  const players = [...playersByKey.values()];
  const nameIndex = mapping.indexOf('fullName');
  const hasListMarkers =
    !mapping.includes('number') &&
    table.rows.some(({ cells }) => LIST_ITEM_PATTERN.test(cells[nameIndex] ?? ''));
  return {
    players,
    problems,
    isNumberedList: hasListMarkers || isCountingSequence(players.map(({ number }) => number)),
    ambiguousDate: provenOrder ? null : (dates.find(isAmbiguousDate) ?? null),
  };
}
