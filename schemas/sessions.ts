import { z } from 'zod';

import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  notesSchema,
  recordIdSchema,
} from './primitives';

export const MAX_SESSION_BLOCK_COUNT = 30;

export const sessionBlockSchema = z.object({
  id: recordIdSchema,
  tacticId: recordIdSchema.nullable(),
  /** Names a block that has no tactic, or whose tactic is no longer available. */
  title: createOptionalTextSchema(80),
  minutes: z.int().min(1).max(240),
  notes: z.string().max(1000),
});
export type SessionBlock = z.infer<typeof sessionBlockSchema>;

export const sessionFieldsSchema = z.object({
  teamId: recordIdSchema.nullable(),
  eventId: recordIdSchema.nullable(),
  title: createRequiredTextSchema(80),
  date: calendarDateSchema,
  plannedMinutes: z.int().min(5).max(480),
  notes: notesSchema,
  blocks: z.array(sessionBlockSchema).max(MAX_SESSION_BLOCK_COUNT),
  conflictOf: recordIdSchema.nullable(),
});
