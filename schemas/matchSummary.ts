import { z } from 'zod';

/** Cached per match on the device. A cached value that fails this schema is recomputed. */
export const matchSummarySchema = z.object({
  status: z.enum(['scheduled', 'live', 'final']),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
});
export type MatchSummary = z.infer<typeof matchSummarySchema>;
