import { z } from 'zod';

export const STATISTIC_NAMES = [
  'secondsPlayed',
  'secondsInGoal',
  'goalCount',
  'ownGoalCount',
  'assistCount',
  'shotCount',
  'shotOnTargetCount',
  'saveCount',
  'concededGoalCount',
  'tackleCount',
  'foulCount',
  'yellowCardCount',
  'redCardCount',
] as const;
export type PlayerStatistics = Record<(typeof STATISTIC_NAMES)[number], number>;
/** Omits the values that are 0. sumStatistics restores them. */
export type SparseStatistics = Partial<PlayerStatistics>;

const scoreSchema = z.object({ goalsFor: z.int(), goalsAgainst: z.int() });
export type Score = z.infer<typeof scoreSchema>;

/** Checks no member: launch reads every summary, and only summarizeMatch writes them. */
function createUncheckedSchema<Value extends object>(): z.ZodType<Value> {
  return z.custom<Value>((value) => typeof value === 'object' && value !== null);
}

/** Cached per match on the device. A cached value that fails this schema is recomputed. */
export const matchSummarySchema = z.object({
  /** Increment when summarizeMatch changes, which invalidates the cached values. */
  version: z.literal(1),
  status: z.enum(['scheduled', 'live', 'final']),
  ...scoreSchema.shape,
  shootout: scoreSchema.nullable(),
  /** False for a result entered afterwards, which has no minutes, shots or saves. */
  hasMinutes: z.boolean(),
  durationSeconds: z.int(),
  starterIds: createUncheckedSchema<readonly string[]>(),
  /** The players who came on and had not started. */
  substituteIds: createUncheckedSchema<readonly string[]>(),
  totals: createUncheckedSchema<SparseStatistics>(),
  statisticsByPlayerId: createUncheckedSchema<Readonly<Record<string, SparseStatistics>>>(),
});
export type MatchSummary = z.infer<typeof matchSummarySchema>;
