import { z } from 'zod';

import { MAX_SQUAD_SIZE } from '../constants/limits';
import { recordIdSchema, timestampSchema } from './primitives';

export const STAT_TYPES = [
  'goal',
  'goalAgainst',
  'shot',
  'shotOnTarget',
  'save',
  'tackle',
  'foul',
  'yellowCard',
  'redCard',
  'substitution',
  'goalkeeperChange',
  'shootoutKick',
  'shootoutKickAgainst',
  'periodStart',
  'periodEnd',
  'clockPause',
  'clockResume',
  'clockAdjustment',
  'matchEnd',
  'matchReopen',
] as const;
export type StatType = (typeof STAT_TYPES)[number];

export const MAX_ELAPSED_SECONDS = 130 * 60;

export const statFieldsSchema = z.object({
  teamId: recordIdSchema,
  matchId: recordIdSchema,
  type: z.enum(STAT_TYPES),
  /** Counts from 1. Null, like elapsedSeconds, for a result entered afterwards. */
  period: z.int().min(1).max(9).nullable(),
  elapsedSeconds: z.int().min(0).max(MAX_ELAPSED_SECONDS).nullable(),
  /** Wall time of the tap, raised above that of every stat that its device had seen. */
  recordedAt: timestampSchema,
  playerId: recordIdSchema.nullable(),
  assistPlayerId: recordIdSchema.nullable(),
  incomingPlayerId: recordIdSchema.nullable(),
  isOwnGoal: z.boolean(),
  isScored: z.boolean(),
  /** Shared by stats that one undo removes together. */
  groupId: recordIdSchema.nullable(),
  /** The starters, their substitutes and the goalkeeper, on the first periodStart or a result's matchEnd. */
  lineup: z.array(recordIdSchema).max(11).nullable(),
  bench: z.array(recordIdSchema).max(MAX_SQUAD_SIZE).nullable(),
  goalkeeperId: recordIdSchema.nullable(),
});
