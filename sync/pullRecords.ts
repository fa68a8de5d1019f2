import { chunk, groupBy } from 'es-toolkit/array';

import type { Actor } from '../domain/permissions/permissions';
import { isInScope, listReadScopes, type ReadScope } from '../domain/records/readScopes';
import { getCollectionPath } from '../domain/records/recordDocuments';
import { COLLECTION_NAMES, type CollectionName } from '../schemas/collections';
import { DEFAULT_PAGE_SIZE, type RemoteQuery } from '../services/remoteStore';
import { applyDocuments, parseDocuments } from './applyDocuments';
import {
  advanceCursors,
  advanceWatermark,
  CURSOR_OVERLAP_MS,
  getCursor,
  getSettledTime,
} from './cursors';
import { runConcurrently } from './runConcurrently';
import type { SyncContext } from './SyncContext';

const MAX_FILTER_VALUE_COUNT = 30;
const MAX_CONCURRENT_QUERY_COUNT = 13;
/** Keeps a page of long animations within a phone's memory. */
const TACTIC_PAGE_SIZE = 250;

/** One query, which covers scopes that share a field and a cursor. */
type PullQuery = {
  readonly collection: CollectionName;
  readonly scopes: readonly ReadScope[];
  readonly cursor: number;
};

export type PullProgress = {
  /** The share of the queries that have ended, from 0 to 1. */
  readonly fraction: number;
  readonly documentCount: number;
};

type PullOptions = {
  /** Scales the size of requests, from 0 to 1. */
  readonly sizeFactor: number;
  readonly onProgress: (progress: PullProgress) => void;
};

function planQueries({ repository }: SyncContext, actor: Actor): PullQuery[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const getScopeCursor = (scope: ReadScope): number =>
      getCursor(repository.checkpoint.value, collection, scope);
    const groups = groupBy(
      listReadScopes(actor, collection),
      (scope) => `${scope.field} ${getScopeCursor(scope)}`,
    );
    return Object.values(groups)
      .flatMap((scopes) => chunk(scopes, MAX_FILTER_VALUE_COUNT))
      .map((scopes) => ({ collection, scopes, cursor: getScopeCursor(scopes[0] as ReadScope) }));
  });
}

function buildRemoteQuery(
  workspaceId: string,
  { collection, scopes, cursor }: PullQuery,
): RemoteQuery {
  const field = scopes[0]?.field;
  return {
    collectionPath: getCollectionPath(workspaceId, collection),
    filters: field ? [{ field, values: scopes.map(({ value }) => value) }] : [],
    updatedAfter: cursor,
  };
}

async function pullQuery(
  context: SyncContext,
  query: PullQuery,
  sizeFactor: number,
  settledTime: number,
  onPage: (documentCount: number) => void,
): Promise<void> {
  const { remoteStore, clock, workspaceId } = context;
  const { checkpoint } = context.repository;
  const { collection, scopes } = query;
  const fullPageSize = collection === 'tactics' ? TACTIC_PAGE_SIZE : DEFAULT_PAGE_SIZE;
  const startTime = clock.getTime();
  let { cursor } = query;
  let page = await remoteStore.queryDocuments(
    buildRemoteQuery(workspaceId, query),
    Math.ceil(fullPageSize * sizeFactor),
  );
  for (;;) {
    // The next page downloads while this one is merged. Its rejection is awaited below.
    const nextPage = page.readNextPage?.();
    nextPage?.catch(() => {});
    const values = page.documents.map(({ data }) => data);
    await applyDocuments(context, collection, parseDocuments(collection, values));
    onPage(values.length);

    const updatedAt = page.documents.at(-1)?.updatedAt ?? 0;
    const now = clock.getTime();
    // Subtracting the query's duration covers a late commit that belonged on an earlier page.
    const pulledTime = updatedAt - CURSOR_OVERLAP_MS - Math.abs(now - startTime);
    const nextCursor = Math.max(cursor, pulledTime, nextPage ? 0 : settledTime);
    advanceWatermark(checkpoint, updatedAt, now);
    advanceCursors(checkpoint, collection, scopes, cursor, nextCursor);
    cursor = nextCursor;
    if (!nextPage) return;
    await checkpoint.save();
    page = await nextPage;
  }
}

/** Merges every document that `actor` may read and that changed since its cursor. */
export async function pullRecords(
  context: SyncContext,
  actor: Actor,
  { sizeFactor, onProgress }: PullOptions,
): Promise<void> {
  const queries = planQueries(context, actor);
  const settledTime = getSettledTime(context.repository.checkpoint.value, context.clock.getTime());
  let endedCount = 0;
  let documentCount = 0;
  const reportProgress = (addedCount: number): void => {
    documentCount += addedCount;
    onProgress({ fraction: endedCount / queries.length, documentCount });
  };
  await runConcurrently(queries, MAX_CONCURRENT_QUERY_COUNT, async (query) => {
    await pullQuery(context, query, sizeFactor, settledTime, reportProgress);
    endedCount += 1;
    reportProgress(0);
  });
}

/** Returns the query for one match's stats since the last pull, or null when they are unreadable. */
export function buildMatchStatsQuery(
  { repository, workspaceId }: SyncContext,
  actor: Actor,
  matchId: string,
): RemoteQuery | null {
  const match = repository.getEntry({ collection: 'matches', id: matchId })?.record;
  const scope = match && listReadScopes(actor, 'stats').find((item) => isInScope(match, item));
  if (!match || !scope) return null;
  return {
    collectionPath: getCollectionPath(workspaceId, 'stats'),
    filters: [
      { field: 'teamId', values: [match.teamId] },
      { field: 'matchId', values: [matchId] },
    ],
    updatedAfter: getCursor(repository.checkpoint.value, 'stats', scope),
  };
}
