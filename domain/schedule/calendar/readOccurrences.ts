import { addYears } from 'date-fns/addYears';
import { daysInWeek } from 'date-fns/constants';
import { attempt } from 'es-toolkit/util';
import ICAL from 'ical.js';

import {
  CALENDAR_DETAILS_PROPERTY,
  calendarDetailsSchema,
  type CalendarDetails,
} from '../../../schemas/calendarDetails';
import { AppError } from '../../errors/AppError';
import { buildAllDayTimes, countDaysBetween } from '../eventTimes';
import {
  getOccurrenceUid,
  MAX_OCCURRENCE_COUNT,
  type CalendarOccurrence,
} from './calendarOccurrence';

export type ReadContext = {
  readonly now: number;
  /** Called only for a time that names no zone, because it throws for an unknown X-WR-TIMEZONE. */
  readonly getDefaultTimeZone: () => ICAL.Timezone | null;
  /** True when the whole file is a cancellation notice. */
  readonly isCancellation: boolean;
};

type Instance = Pick<ICAL.Event, 'startDate' | 'endDate'> & { readonly item: ICAL.Event };

/** Also counts the occurrences that are too old to import. */
const MAX_ITERATION_COUNT = 5 * MAX_OCCURRENCE_COUNT;

function getDate(time: ICAL.Time): string {
  return time.toString().slice(0, 10);
}

function readText(event: ICAL.Event, propertyName: string): string {
  return String(event.component.getFirstPropertyValue(propertyName) ?? '').trim();
}

function toTime(time: ICAL.Time, { getDefaultTimeZone }: ReadContext): number {
  const isFloating = time.zone === ICAL.Timezone.localTimezone;
  const zone = isFloating ? getDefaultTimeZone() : null;
  return (zone ? time.convertToZone(zone) : time).toJSDate().getTime();
}

function readTimes(
  { startDate, endDate }: Instance,
  context: ReadContext,
): Pick<CalendarOccurrence, 'start' | 'end' | 'isAllDay'> {
  if (startDate.isDate) {
    const dayCount = countDaysBetween(getDate(startDate), getDate(endDate));
    const { start, end } = buildAllDayTimes(getDate(startDate), Math.max(dayCount, 1));
    return { start, end, isAllDay: true };
  }
  const start = toTime(startDate, context);
  return { start, end: Math.max(start, toTime(endDate, context)), isAllDay: false };
}

function readDetails(event: ICAL.Event): CalendarDetails | null {
  const text = readText(event, CALENDAR_DETAILS_PROPERTY);
  if (text === '') return null;
  const [, details] = attempt(() => calendarDetailsSchema.parse(JSON.parse(text)));
  return details;
}

function readOccurrence(
  instance: Instance,
  recurrenceId: ICAL.Time | null,
  context: ReadContext,
): CalendarOccurrence {
  const { item } = instance;
  const summary = readText(item, 'summary');
  const uid = readText(item, 'uid') || `${getDate(item.startDate)}/${summary}`;
  return {
    ...readTimes(instance, context),
    uid: recurrenceId ? getOccurrenceUid(uid, getDate(recurrenceId)) : uid,
    seriesUid: null,
    summary,
    location: readText(item, 'location'),
    description: readText(item, 'description'),
    isCancelled: context.isCancellation || readText(item, 'status').toUpperCase() === 'CANCELLED',
    details: readDetails(item),
  };
}

/** ical.js searches without end for the next occurrence of a daily or weekly rule that has none. */
function isSupportedRule({ freq, interval, parts }: ICAL.Recur): boolean {
  if (freq === 'MONTHLY' || freq === 'YEARLY') return true;
  const { BYDAY: weekdays, ...otherParts } = parts;
  if (Object.keys(otherParts).length > 0 || weekdays?.some((day) => /\d/.test(day))) return false;
  return freq === 'WEEKLY' || (freq === 'DAILY' && (!weekdays || interval % daysInWeek !== 0));
}

function createRecurrenceError(event: ICAL.Event): AppError {
  return new AppError(
    `RRULE of UID ${event.uid} is unsupported or exceeds ${MAX_ITERATION_COUNT} occurrences`,
    'calendarImport.errors.recurrence',
    { name: readText(event, 'summary') },
  );
}

/** Returns the occurrences that start between a year before and a year after context.now. */
function expandSeries(event: ICAL.Event, context: ReadContext): CalendarOccurrence[] {
  const rules = event.component
    .getAllProperties('rrule')
    .map((rule) => rule.getFirstValue() as ICAL.Recur);
  if (!rules.every(isSupportedRule)) throw createRecurrenceError(event);
  // Without an RRULE, ical.js yields the RDATEs but not DTSTART.
  if (rules.length === 0) event.component.addPropertyWithValue('rdate', event.startDate);
  const rangeStart = addYears(context.now, -1).getTime();
  const rangeEnd = addYears(context.now, 1).getTime();
  const occurrences: CalendarOccurrence[] = [];
  const iterator = event.iterator();
  for (let iterationCount = 0; iterationCount < MAX_ITERATION_COUNT; iterationCount += 1) {
    const recurrenceId: ICAL.Time | undefined = iterator.next();
    const time = recurrenceId ? toTime(recurrenceId, context) : Infinity;
    if (time > rangeEnd) return occurrences;
    if (time < rangeStart) continue;
    const instance = event.getOccurrenceDetails(recurrenceId);
    occurrences.push({ ...readOccurrence(instance, recurrenceId, context), seriesUid: event.uid });
  }
  throw createRecurrenceError(event);
}

/** ical.js would read 31 February as 3 March. */
function assertExistingStart({ component, startDate }: ICAL.Event): void {
  const [, , , text] = component.getFirstProperty('dtstart')?.toJSON() ?? [];
  if (!text.startsWith(getDate(startDate))) throw new RangeError(`DTSTART ${text} does not exist`);
}

/** `exceptions` are the components that override single occurrences of `component`. */
export function readOccurrences(
  component: ICAL.Component,
  exceptions: ICAL.Component[],
  context: ReadContext,
): CalendarOccurrence[] {
  try {
    const event = new ICAL.Event(component, {
      exceptions: exceptions.map((exception) => new ICAL.Event(exception)),
    });
    assertExistingStart(event);
    if (event.isRecurring()) return expandSeries(event, context);
    const { startDate, endDate, recurrenceId } = event;
    return [readOccurrence({ item: event, startDate, endDate }, recurrenceId, context)];
  } catch (error) {
    if (error instanceof AppError) throw error;
    const name = String(component.getFirstPropertyValue('summary') ?? '');
    throw new AppError(
      `Invalid times in VEVENT "${name}": ${String(error)}`,
      'calendarImport.errors.eventTime',
      { name },
    );
  }
}
