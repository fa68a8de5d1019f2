import { millisecondsInDay } from 'date-fns/constants';

import { calendarDateSchema } from '../../../schemas/primitives';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
/** The YYYY-MM-DD date that a cell means under each order, or null where it is not a birth date. */
export type DateReadings = Readonly<Record<DateOrder, string | null>>;

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME_PATTERN = /(?:t|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const EARLIEST_DATE = '1900-01-01';

type DateParts = readonly [year: string, month: string, day: string];

/** Returns the parts under each order. Both are equal when the spelling fixes the order. */
function splitDateText(text: string): Record<DateOrder, DateParts> | null {
  const toFixedOrder = (...parts: DateParts): Record<DateOrder, DateParts> => ({
    dayFirst: parts,
    monthFirst: parts,
  });
  const dateText = text.toLowerCase().replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  if (/^\d{5}$/.test(dateText)) {
    const date = new Date(SPREADSHEET_EPOCH + Number(dateText) * millisecondsInDay);
    return splitDateText(date.toISOString());
  }
  if (/^\d{8}$/.test(dateText))
    return toFixedOrder(dateText.slice(0, 4), dateText.slice(4, 6), dateText.slice(6));

  const [first = '', second = '', third = '', ...rest] = dateText.match(/\d+/g) ?? [];
  const monthName = dateText.match(/[a-z]{3,}/)?.[0];
  if (monthName !== undefined) {
    if (third !== '') return null;
    const month = String(MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1);
    return first.length === 4
      ? toFixedOrder(first, month, second)
      : toFixedOrder(second, month, first);
  }
  if (rest.length > 0) return null;
  if (first.length === 4) return toFixedOrder(first, second, third);
  return { dayFirst: [third, second, first], monthFirst: [third, first, second] };
}

/** A two-digit year is the latest one that is not after `today`. */
function buildBirthDate([year, month, day]: DateParts, today: string): string | null {
  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const years = year.length === 2 ? [`20${year}`, `19${year}`] : [year];
  const date = years.map((fullYear) => `${fullYear}-${monthAndDay}`).find((text) => text <= today);
  return date && date >= EARLIEST_DATE && calendarDateSchema.safeParse(date).success ? date : null;
}

/** Reads numeric dates, English month names and spreadsheet serial numbers. */
export function readBirthDate(text: string, today: string): DateReadings {
  const parts = splitDateText(text);
  return {
    dayFirst: parts && buildBirthDate(parts.dayFirst, today),
    monthFirst: parts && buildBirthDate(parts.monthFirst, today),
  };
}

export function isAmbiguousDate({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Returns the order that dates such as 25/03/2012 prove, or null for no or conflicting evidence. */
export function inferDateOrder(readings: readonly DateReadings[]): DateOrder | null {
  const provesOrder = (date: string | null, otherDate: string | null): boolean =>
    date !== null && otherDate === null && Number(date.slice(8)) > MONTH_PREFIXES.length;
  const hasDayFirst = readings.some(({ dayFirst, monthFirst }) =>
    provesOrder(dayFirst, monthFirst),
  );
  const hasMonthFirst = readings.some(({ dayFirst, monthFirst }) =>
    provesOrder(monthFirst, dayFirst),
  );
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}
