import { z } from 'zod';

import { MAX_SQUAD_SIZE } from '../constants/limits';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  notesSchema,
  recordIdSchema,
} from './primitives';
import { matchFormatSchema } from './teams';

export const MAX_MATCH_TACTIC_COUNT = 20;
export const MATCH_VENUES = ['home', 'away'] as const;
export type MatchVenue = (typeof MATCH_VENUES)[number];

/** The record's id equals its event's id. Status and score are computed from the stats. */
export const matchFieldsSchema = z.object({
  teamId: recordIdSchema,
  opponent: createRequiredTextSchema(80),
  competition: createOptionalTextSchema(80),
  season: createOptionalTextSchema(30),
  homeAway: z.enum(MATCH_VENUES),
  ...matchFormatSchema.shape,
  formationTacticId: recordIdSchema.nullable(),
  /** Player ids of the starters. */
  lineup: z.array(recordIdSchema).max(11),
  /** For each starter, the id of the formation position that the player fills. */
  positionIdByPlayerId: z.record(recordIdSchema, z.string().max(100)),
  goalkeeperId: recordIdSchema.nullable(),
  bench: z.array(recordIdSchema).max(MAX_SQUAD_SIZE),
  planNotes: notesSchema,
  planTacticIds: z.array(recordIdSchema).max(MAX_MATCH_TACTIC_COUNT),
  reviewNotes: notesSchema,
  reviewTacticIds: z.array(recordIdSchema).max(MAX_MATCH_TACTIC_COUNT),
});
