import { z } from 'zod';

import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  hexColorSchema,
  notesSchema,
  recordIdSchema,
  timestampSchema,
  userIdSchema,
} from './primitives';

export const MATCH_FORMAT_RANGES = {
  playersPerSide: { min: 3, max: 11 },
  periodCount: { min: 1, max: 4 },
  periodMinutes: { min: 5, max: 60 },
} as const;

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

export const matchFormatSchema = z.object({
  playersPerSide: createRangeSchema(MATCH_FORMAT_RANGES.playersPerSide),
  periodCount: createRangeSchema(MATCH_FORMAT_RANGES.periodCount),
  periodMinutes: createRangeSchema(MATCH_FORMAT_RANGES.periodMinutes),
});
export type MatchFormat = z.infer<typeof matchFormatSchema>;

export const teamFieldsSchema = z.object({
  /** Equals the record's id, so that rules and queries treat all team records alike. */
  teamId: recordIdSchema,
  name: createRequiredTextSchema(80),
  ageGroup: createOptionalTextSchema(30),
  level: createOptionalTextSchema(40),
  kitColor: hexColorSchema,
  ...matchFormatSchema.shape,
});

export const playerFieldsSchema = z.object({
  teamId: recordIdSchema,
  firstName: createOptionalTextSchema(80),
  lastName: createOptionalTextSchema(80),
  number: z.int().min(0).max(99).nullable(),
  position: createOptionalTextSchema(40),
  archivedAt: timestampSchema.nullable(),
});

/** Holds what scorers may not read. The record's id equals its player's id. */
export const playerDetailsFieldsSchema = z.object({
  teamId: recordIdSchema,
  birthDate: calendarDateSchema.nullable(),
});

export const contactFieldsSchema = z.object({
  teamId: recordIdSchema,
  playerId: recordIdSchema,
  name: createRequiredTextSchema(80),
  relation: createOptionalTextSchema(40),
  email: emailSchema.nullable(),
  phone: createRequiredTextSchema(30).nullable(),
  invitedAt: timestampSchema.nullable(),
});

export const REPORT_TYPES = ['match', 'training', 'season', 'general'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const EVALUATIONS = [1, 2, 3, 4, 5] as const;

export const reportFieldsSchema = z.object({
  teamId: recordIdSchema,
  playerId: recordIdSchema,
  type: z.enum(REPORT_TYPES),
  date: calendarDateSchema,
  evaluation: z.int().min(1).max(5),
  text: notesSchema,
  authorId: userIdSchema,
  authorName: createRequiredTextSchema(80),
  conflictOf: recordIdSchema.nullable(),
});
