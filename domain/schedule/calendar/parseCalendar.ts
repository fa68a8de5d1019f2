import { groupBy, partition, uniqBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import ICAL from 'ical.js';

import { AppError } from '../../errors/AppError';
import { MAX_OCCURRENCE_COUNT, type CalendarOccurrence } from './calendarOccurrence';
import { getDefaultTimeZone, registerMissingTimeZones } from './calendarTimeZones';
import { readOccurrences, type ReadContext } from './readOccurrences';

// Accepts an all-day DTSTART that lacks VALUE=DATE, as many generators write it.
ICAL.design.strict = false;

/** Removes trailing spaces, except before a folded line, where they are part of the value. */
function trimLineEnds(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map((line, index, lines) => (/^[ \t]/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .join('\n');
}

function parseComponents(text: string): ICAL.Component[] {
  if (!/^BEGIN:VCALENDAR/i.test(text)) {
    throw new AppError('text lacks BEGIN:VCALENDAR', 'calendarImport.errors.notCalendar');
  }
  try {
    const data = ICAL.parse(trimLineEnds(text));
    const calendars: unknown[][] = typeof data[0] === 'string' ? [data] : data;
    return calendars.map((calendar) => new ICAL.Component(calendar));
  } catch (error) {
    throw new AppError(`ICAL.parse failed: ${String(error)}`, 'calendarImport.errors.damaged');
  }
}

function assertWithinLimit(occurrenceCount: number): void {
  if (occurrenceCount <= MAX_OCCURRENCE_COUNT) return;
  throw new AppError(
    `occurrenceCount ${occurrenceCount} exceeds ${MAX_OCCURRENCE_COUNT}`,
    'calendarImport.errors.tooManyEvents',
    { maximum: MAX_OCCURRENCE_COUNT },
  );
}

function getSequence(component: ICAL.Component): number {
  return Number(component.getFirstPropertyValue('sequence') ?? 0);
}

/** `components` share one UID. */
function readEventGroup(components: ICAL.Component[], context: ReadContext): CalendarOccurrence[] {
  const [exceptions, revisions] = partition(components, (component) =>
    component.hasProperty('recurrence-id'),
  );
  if (revisions.length === 0) {
    return exceptions.flatMap((exception) => readOccurrences(exception, [], context));
  }
  const latestSequence = Math.max(...revisions.map(getSequence));
  return revisions
    .filter((revision) => getSequence(revision) === latestSequence)
    .flatMap((revision) => readOccurrences(revision, exceptions, context));
}

function readCalendar(calendar: ICAL.Component, now: number): CalendarOccurrence[] {
  const components = calendar.getAllSubcomponents('vevent');
  assertWithinLimit(components.length);
  registerMissingTimeZones(calendar);
  const context: ReadContext = {
    now,
    getDefaultTimeZone: once(() => getDefaultTimeZone(calendar)),
    isCancellation: calendar.getFirstPropertyValue('method') === 'CANCEL',
  };
  const groups = groupBy(components, (component, index) =>
    component.hasProperty('uid') ? `uid:${component.getFirstPropertyValue('uid')}` : index,
  );
  const occurrences: CalendarOccurrence[] = [];
  for (const group of Object.values(groups)) {
    occurrences.push(...readEventGroup(group, context));
    assertWithinLimit(occurrences.length);
  }
  return occurrences;
}

/** Some generators give several events one UID. Exact repeats are dropped; the rest stay apart. */
function makeUidsUnique(occurrences: CalendarOccurrence[]): CalendarOccurrence[] {
  const getFullUid = ({ uid, start, summary }: CalendarOccurrence): string =>
    `${uid}#${start}#${summary}`;
  const groups = groupBy(uniqBy(occurrences, getFullUid), ({ uid }) => `uid:${uid}`);
  return Object.values(groups).flatMap((group) =>
    group.length === 1 ? group : group.map((member) => ({ ...member, uid: getFullUid(member) })),
  );
}

/** Returns the file's occurrences in start order. Throws an AppError that names what is wrong. */
export function parseCalendar(text: string, now: number): CalendarOccurrence[] {
  const occurrences = makeUidsUnique(
    parseComponents(text.trim()).flatMap((calendar) => readCalendar(calendar, now)),
  );
  assertWithinLimit(occurrences.length);
  if (occurrences.length === 0) {
    throw new AppError('text has no VEVENT in range', 'calendarImport.errors.noEvents');
  }
  return occurrences.sort((left, right) => left.start - right.start);
}
