import { uniq } from 'es-toolkit/array';

import {
  convertToDocument,
  getCollectionPath,
  getDocumentId,
} from '../domain/records/recordDocuments';
import {
  getRecordAddress,
  type EntryChange,
  type RecordEntry,
  type RefusalReason,
} from '../repositories/records/recordEntry';
import { catchRefusal, RemoteStoreError, type RemoteWrite } from '../services/remoteStore';
import { applyDocuments, parseDocuments } from './applyDocuments';
import { runConcurrently } from './runConcurrently';
import { assertOpen, assertSignedIn, type SyncContext } from './SyncContext';

const MAX_CONCURRENT_READ_COUNT = 10;
const MAX_MERGE_COUNT = 5;

function getCurrentEntry(
  { repository }: SyncContext,
  { collection, entry }: EntryChange,
): RecordEntry | undefined {
  return repository.getEntry(getRecordAddress(collection, entry.record));
}

/** Returns the current state of those `changes` that are still pending. */
function listCurrentChanges(context: SyncContext, changes: readonly EntryChange[]): EntryChange[] {
  return changes.flatMap((change) => {
    const entry = getCurrentEntry(context, change);
    return entry?.isPending ? { collection: change.collection, entry } : [];
  });
}

function buildWrite(
  { workspaceId, userId }: SyncContext,
  { collection, entry: { record, revision } }: EntryChange,
): RemoteWrite {
  return {
    path: `${getCollectionPath(workspaceId, collection)}/${getDocumentId(collection, record, userId)}`,
    data: convertToDocument(record, userId, revision + 1),
  };
}

/** Returns false when the server refuses the batch. */
async function commitBatch(
  context: SyncContext,
  changes: readonly EntryChange[],
): Promise<boolean> {
  // The server must not hold a version that this device could forget when it is killed.
  await context.repository.flush();
  assertOpen(context);
  const writes = changes.map((change) => buildWrite(context, change));
  if ((await catchRefusal(context.remoteStore.commitWrites(writes))) === null) return false;

  assertOpen(context);
  context.repository.putEntries(
    changes.map((change) => {
      const { record } = getCurrentEntry(context, change) ?? change.entry;
      // A record that was edited during its push stays pending.
      const isPending = record !== change.entry.record;
      return { ...change, entry: { record, isPending, revision: change.entry.revision + 1 } };
    }),
  );
  return true;
}

/** Merges the original and the user's replica of each record. Returns true when a write changed. */
async function mergeServerDocuments(
  context: SyncContext,
  changes: readonly EntryChange[],
): Promise<boolean> {
  const { remoteStore, workspaceId, userId } = context;
  await runConcurrently(changes, MAX_CONCURRENT_READ_COUNT, async ({ collection, entry }) => {
    const paths = uniq([entry.record.id, getDocumentId(collection, entry.record, userId)]).map(
      (documentId) => `${getCollectionPath(workspaceId, collection)}/${documentId}`,
    );
    const values = await Promise.all(
      paths.map((path) => catchRefusal(remoteStore.getDocument(path))),
    );
    await applyDocuments(context, collection, parseDocuments(collection, values));
  });
  return changes.some((change) => {
    const entry = getCurrentEntry(context, change);
    return (
      !entry?.isPending ||
      entry.revision !== change.entry.revision ||
      entry.record.createdBy !== change.entry.record.createdBy
    );
  });
}

/** A record that was edited since `changes` were listed is left for the next push. */
export function markRefused(
  context: SyncContext,
  changes: readonly EntryChange[],
  refusal: RefusalReason,
): void {
  assertOpen(context);
  context.repository.putEntries(
    changes.flatMap((change) => {
      const entry = getCurrentEntry(context, change);
      const isChanged = entry?.record !== change.entry.record || entry.refusal === refusal;
      return isChanged ? [] : { ...change, entry: { ...entry, refusal } };
    }),
  );
}

async function splitBatch(context: SyncContext, changes: readonly EntryChange[]): Promise<void> {
  const middleIndex = Math.ceil(changes.length / 2);
  for (const half of [changes.slice(0, middleIndex), changes.slice(middleIndex)]) {
    // The documents were just read, so only a single record is worth reading again.
    if (half.length === 1) await pushBatch(context, half);
    else if (!(await commitBatch(context, half))) await splitBatch(context, half);
  }
}

/**
 * Writes `batch`. After a refusal it merges the server's documents and tries again. When that changes
 * nothing, it splits the batch until each record is written or marked as refused.
 */
export async function pushBatch(
  context: SyncContext,
  batch: readonly EntryChange[],
): Promise<void> {
  for (let mergeCount = 0; mergeCount < MAX_MERGE_COUNT; mergeCount += 1) {
    const changes = listCurrentChanges(context, batch);
    if (changes.length === 0 || (await commitBatch(context, changes))) return;
    // A request without a session is refused like any other.
    await assertSignedIn(context);
    if (await mergeServerDocuments(context, changes)) continue;
    if (changes.length === 1) markRefused(context, changes, 'rejected');
    else await splitBatch(context, listCurrentChanges(context, changes));
    return;
  }
  throw new RemoteStoreError('unavailable', `Documents changed in ${MAX_MERGE_COUNT} attempts`);
}
