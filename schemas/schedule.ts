import { z } from 'zod';

import {
  createOptionalTextSchema,
  notesSchema,
  recordIdSchema,
  timestampSchema,
} from './primitives';

export const EVENT_KINDS = ['training', 'match'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const eventFieldsSchema = z.object({
  teamId: recordIdSchema,
  kind: z.enum(EVENT_KINDS),
  title: createOptionalTextSchema(80),
  start: timestampSchema,
  end: timestampSchema,
  meetingTime: timestampSchema.nullable(),
  isAllDay: z.boolean(),
  location: createOptionalTextSchema(200),
  notes: notesSchema,
  isCancelled: z.boolean(),
  /** Shared by the occurrences of one weekly training. */
  seriesId: recordIdSchema.nullable(),
  /** Identifies the iCalendar occurrence that this event was imported from. */
  importUid: z.string().max(500).nullable(),
});

export const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

/** The record's id equals its event's id. */
export const attendanceFieldsSchema = z.object({
  teamId: recordIdSchema,
  statusByPlayerId: z.record(recordIdSchema, z.enum(ATTENDANCE_STATUSES)),
  /** When each player was last marked or cleared individually. Entries are never removed. */
  markedAtByPlayerId: z.record(recordIdSchema, timestampSchema),
});
export type AttendanceMarks = Omit<z.infer<typeof attendanceFieldsSchema>, 'teamId'>;
