import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import { MAX_NOTES_LENGTH } from '../../../constants/limits';
import type { FieldsOf, ScheduleEvent, Team } from '../../../schemas/collections';
import type { ImportChoice } from '../../../schemas/eventForm';
import { shortenText } from '../../text/shortenText';
import { estimateDurationMinutes } from '../eventFormValues';
import type { ScheduleEntry } from '../scheduleEntries';
import { getExportUid, getSeriesUid } from './calendarOccurrence';
import {
  MAX_NAME_LENGTH,
  proposeChoice,
  type FixtureOccurrence,
  type ImportRow,
} from './importRows';
import { getSideKey } from './readFixture';

export const ROW_STATUSES = ['new', 'changed', 'unchanged', 'excluded'] as const;
const MAX_LOCATION_LENGTH = 200;
const MAX_UID_LENGTH = 500;

type ImportedEventFields = Omit<FieldsOf<'events'>, 'seriesId' | 'importUid'>;

export type PlannedRow = ImportRow & {
  readonly status: (typeof ROW_STATUSES)[number];
  /** The event that this row updates. */
  readonly existing: ScheduleEntry | null;
  readonly importUid: string;
  readonly eventFields: ImportedEventFields;
};

type ImportOptions = {
  readonly team: Team;
  /** The team's events. */
  readonly entries: readonly ScheduleEntry[];
  readonly ownSide: string | null;
  /** The user's corrections, by occurrence uid. */
  readonly choices: ReadonlyMap<string, ImportChoice>;
  readonly now: number;
};

function toImportUid(uid: string): string {
  return uid.slice(0, MAX_UID_LENGTH);
}

/** Identifies an event that was typed in, or came from a file whose UIDs change. */
function getContentKey(start: number, opponent: string | null): string {
  return opponent === null ? `${start}` : `${startOfDay(start).getTime()}/${getSideKey(opponent)}`;
}

/** A coming occurrence that was imported earlier and has left its series is a cancellation. */
function listRemovedOccurrences(
  occurrences: readonly FixtureOccurrence[],
  { entries, now }: ImportOptions,
): FixtureOccurrence[] {
  const uids = new Set(occurrences.map(({ uid }) => toImportUid(uid)));
  const seriesMembers = new Map(occurrences.map((member) => [member.seriesUid, member]));
  return entries.flatMap(({ event: { importUid, start, end, isAllDay } }) => {
    if (importUid === null || uids.has(importUid) || start < now) return [];
    const member = seriesMembers.get(getSeriesUid(importUid));
    return member ? [{ ...member, uid: importUid, start, end, isAllDay, isCancelled: true }] : [];
  });
}

/**
 * The file decides times and status. A re-import keeps the coach's notes and meeting lead, a
 * duration that the file lacks, and the cancellation of a past event that has not moved.
 */
function buildEventFields(
  { occurrence, kind }: ImportRow,
  event: ScheduleEvent | undefined,
  { team, now }: ImportOptions,
): ImportedEventFields {
  const { start, isAllDay, details } = occurrence;
  const staysCancelled = event?.isCancelled === true && event.start === start && start < now;
  const defaultDurationMs =
    event && !event.isAllDay
      ? event.end - event.start
      : estimateDurationMinutes(kind, team) * millisecondsInMinute;
  const hasEnd = isAllDay || occurrence.end > start;
  const shiftedMeetingTime =
    event?.meetingTime && !isAllDay ? event.meetingTime + start - event.start : null;
  const title = details?.title ?? shortenText(occurrence.summary, MAX_NAME_LENGTH);
  return {
    teamId: team.id,
    kind,
    title: kind === 'training' ? title : '',
    start,
    end: hasEnd ? occurrence.end : start + defaultDurationMs,
    isAllDay,
    isCancelled: occurrence.isCancelled || staysCancelled,
    meetingTime: details?.meetingTime ?? shiftedMeetingTime,
    location: shortenText(occurrence.location, MAX_LOCATION_LENGTH) || (event?.location ?? ''),
    notes:
      event?.notes || (details?.notes ?? shortenText(occurrence.description, MAX_NOTES_LENGTH)),
  };
}

function getStatus(
  row: ImportRow,
  eventFields: ImportedEventFields,
  existing: ScheduleEntry | null,
): PlannedRow['status'] {
  if (!row.isIncluded) return 'excluded';
  if (!existing) return 'new';
  const { event, match } = existing;
  const fieldNames = Object.keys(eventFields) as (keyof ImportedEventFields)[];
  const isEventEqual = fieldNames.every((name) => eventFields[name] === event[name]);
  const isMatchEqual =
    !match || (match.opponent === row.opponent && match.homeAway === row.homeAway);
  return isEventEqual && isMatchEqual ? 'unchanged' : 'changed';
}

/** An event keeps its kind, so that a re-import never detaches a line-up or a score. */
function keepStoredKind(choice: ImportChoice, { event, match }: ScheduleEntry): ImportChoice {
  if (choice.kind === event.kind) return choice;
  const { opponent, homeAway } = match ?? choice;
  return { ...choice, kind: event.kind, opponent, homeAway };
}

/** Decides what importing does with each occurrence. It changes nothing. */
export function planImport(
  fileOccurrences: readonly FixtureOccurrence[],
  options: ImportOptions,
): PlannedRow[] {
  const { entries, ownSide, choices } = options;
  const occurrences = [...fileOccurrences, ...listRemovedOccurrences(fileOccurrences, options)];
  const uids = new Set(occurrences.map(({ uid }) => toImportUid(uid)));
  const entriesByUid = new Map<string, ScheduleEntry>();
  const entriesByContent = new Map<string, ScheduleEntry>();
  for (const entry of entries) {
    const { id, importUid, start } = entry.event;
    const uid = [importUid, getExportUid(id)].find((value) => value !== null && uids.has(value));
    if (uid) entriesByUid.set(uid, entry);
    else entriesByContent.set(getContentKey(start, entry.match?.opponent ?? null), entry);
  }

  const takeByContent = (start: number, choice: ImportChoice): ScheduleEntry | undefined => {
    if (!choice.isIncluded) return undefined;
    const key = getContentKey(start, choice.kind === 'match' ? choice.opponent : null);
    const entry = entriesByContent.get(key);
    entriesByContent.delete(key);
    return entry;
  };

  const rows = occurrences.map((occurrence): PlannedRow => {
    const importUid = toImportUid(occurrence.uid);
    const choice = choices.get(occurrence.uid) ?? proposeChoice(occurrence.fixture, ownSide);
    const existing = entriesByUid.get(importUid) ?? takeByContent(occurrence.start, choice) ?? null;
    const row = { ...(existing ? keepStoredKind(choice, existing) : choice), occurrence };
    const eventFields = buildEventFields(row, existing?.event, options);
    return {
      ...row,
      existing,
      importUid,
      eventFields,
      status: getStatus(row, eventFields, existing),
    };
  });
  return rows.sort((left, right) => left.occurrence.start - right.occurrence.start);
}
