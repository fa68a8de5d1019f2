import { z } from 'zod';

import { matchSummarySchema, type MatchSummary } from '../../schemas/matchSummary';
import { parseJsonValue } from '../jsonValues';
import type { PageTable } from './PageTable';

const cachedSummarySchema = z.object({
  /** Null when every stat of the match is deleted. */
  summary: matchSummarySchema.nullable(),
  hasPendingStats: z.boolean(),
});

export function encodeSummary(summary: MatchSummary | undefined, table: PageTable): string {
  // An unreadable page may hold pending stats, so it is tried again on each launch.
  const hasPendingStats = table.listPending().length > 0 || table.unreadableKeys.length > 0;
  return JSON.stringify({ summary: summary ?? null, hasPendingStats });
}

export function decodeSummary(text: string): z.infer<typeof cachedSummarySchema> | null {
  return parseJsonValue(text, cachedSummarySchema);
}
