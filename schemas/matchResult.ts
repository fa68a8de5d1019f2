import { z } from 'zod';

import { statFieldsSchema } from './stats';

export const MAX_RESULT_GOAL_COUNT = 50;

const goalCountSchema = z.int().min(0).max(MAX_RESULT_GOAL_COUNT);

const goalSchema = statFieldsSchema
  .pick({ playerId: true, assistPlayerId: true, isOwnGoal: true })
  .refine(({ playerId, assistPlayerId }) => playerId === null || playerId !== assistPlayerId, {
    path: ['assistPlayerId'],
    params: { messageKey: 'scorebook.errors.samePlayer' },
  });

/** A result entered afterwards. */
export const matchResultSchema = z.object({
  goals: z.array(goalSchema).max(MAX_RESULT_GOAL_COUNT),
  goalsAgainst: goalCountSchema,
  shootout: z
    .object({ goalsFor: goalCountSchema, goalsAgainst: goalCountSchema })
    .nullable()
    .refine((score) => score === null || score.goalsFor !== score.goalsAgainst, {
      params: { messageKey: 'scorebook.errors.shootoutIsLevel' },
    }),
});
export type MatchResult = z.infer<typeof matchResultSchema>;
