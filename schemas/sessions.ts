import { z } from 'zod';

import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  notesSchema,
  recordIdSchema,
  timestampSchema,
} from './primitives';

export const MAX_SESSION_BLOCK_COUNT = 30;
export const MAX_TITLE_LENGTH = 80;

export const PLANNED_MINUTE_RANGE = { min: 5, max: 480 } as const;

const sessionBlockSchema = z.object({
  id: recordIdSchema,
  tacticId: recordIdSchema.nullable(),
  /** Names a block that has no tactic, or whose tactic is no longer available. */
  title: createOptionalTextSchema(MAX_TITLE_LENGTH),
  minutes: z.int().min(1).max(240),
  notes: z.string().max(1000),
});
export type SessionBlock = z.infer<typeof sessionBlockSchema>;

export const sessionFieldsSchema = z.object({
  teamId: recordIdSchema.nullable(),
  eventId: recordIdSchema.nullable(),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  date: calendarDateSchema,
  plannedMinutes: z.int().min(PLANNED_MINUTE_RANGE.min).max(PLANNED_MINUTE_RANGE.max),
  notes: notesSchema,
  blocks: z.array(sessionBlockSchema).max(MAX_SESSION_BLOCK_COUNT),
  conflictOf: recordIdSchema.nullable(),
});

export const sessionFormSchema = sessionFieldsSchema.omit({ blocks: true, conflictOf: true });
export type SessionFormValues = z.infer<typeof sessionFormSchema>;

export const blockFormSchema = sessionBlockSchema.extend({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
});

/** The timer of the session that is being run. It stays on the device. */
export const sessionRunSchema = z.object({
  sessionId: recordIdSchema,
  blockId: recordIdSchema,
  /** The countdown's value at changedAt. It is negative once the block has run over. */
  remainingMs: z.int(),
  changedAt: timestampSchema,
  isPaused: z.boolean(),
});
export type SessionRun = z.infer<typeof sessionRunSchema>;
