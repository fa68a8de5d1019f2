import type { ReadScope } from '../domain/records/readScopes';
import type { Checkpoint, CheckpointStore } from '../repositories/records/CheckpointStore';
import type { CollectionName } from '../schemas/collections';

/** Server times do not arrive in commit order, but a write is visible within this long of its time. */
export const CURSOR_OVERLAP_MS = 60_000;

export function getScopeKey({ field, value }: ReadScope): string {
  return field === null ? 'all' : `${field}=${value}`;
}

export function getCursor(
  { cursors }: Checkpoint,
  collection: CollectionName,
  scope: ReadScope,
): number {
  return cursors[collection]?.[getScopeKey(scope)] ?? 0;
}

/**
 * Returns the server time up to which a query that starts at `now` misses nothing. It trails the
 * watermark by the overlap, and catches up once that has passed, so an idle pull returns nothing.
 */
export function getSettledTime({ watermark }: Checkpoint, now: number): number {
  if (!watermark) return 0;
  // The absolute value keeps a clock that was set back from delaying the catch-up.
  const isSettled = Math.abs(now - watermark.pulledAt) >= CURSOR_OVERLAP_MS;
  return watermark.updatedAt - (isSettled ? 0 : CURSOR_OVERLAP_MS);
}

export function advanceWatermark(
  checkpoint: CheckpointStore,
  updatedAt: number,
  now: number,
): void {
  if (updatedAt <= (checkpoint.value.watermark?.updatedAt ?? 0)) return;
  checkpoint.update({ watermark: { updatedAt, pulledAt: now } });
}

/** Moves the cursors from previousCursor to `cursor`. One that was reset meanwhile stays reset. */
export function advanceCursors(
  checkpoint: CheckpointStore,
  collection: CollectionName,
  scopes: readonly ReadScope[],
  previousCursor: number,
  cursor: number,
): void {
  const { cursors } = checkpoint.value;
  const advancedCursors = scopes
    .filter((scope) => getCursor(checkpoint.value, collection, scope) === previousCursor)
    .map((scope) => [getScopeKey(scope), cursor]);
  checkpoint.update({
    cursors: {
      ...cursors,
      [collection]: { ...cursors[collection], ...Object.fromEntries(advancedCursors) },
    },
  });
}
