import { uniq } from 'es-toolkit/array';

import {
  createConflictCopy,
  hasConflictCopies,
  losesEditInMerge,
  losesEditInPurge,
} from '../domain/records/conflicts';
import { includesAllVersions, mergeRecords } from '../domain/records/mergeRecords';
import { convertToRecord, isLiveDocument } from '../domain/records/recordDocuments';
import {
  getRecordAddress,
  type RecordAddress,
  type RecordEntry,
} from '../repositories/records/recordEntry';
import { COLLECTIONS, type CollectionName, type SyncedRecord } from '../schemas/collections';
import {
  parseRecordDocument,
  type LiveDocument,
  type RecordDocument,
} from '../schemas/recordDocument';
import { assertOpen, type SyncContext } from './SyncContext';

/** Omits missing and invalid documents, so that one cannot block the rest. */
export function parseDocuments(
  collection: CollectionName,
  values: readonly unknown[],
): RecordDocument[] {
  return values.flatMap((data) => parseRecordDocument(collection, data) ?? []);
}

function listLosingSides(
  collection: CollectionName,
  local: SyncedRecord,
  document: RecordDocument,
): SyncedRecord[] {
  if (!isLiveDocument(document))
    return losesEditInPurge(collection, local, document) ? [local] : [];
  const remote = convertToRecord(collection, document);
  return [
    ...(losesEditInMerge(collection, local, remote) ? [local] : []),
    ...(losesEditInMerge(collection, remote, local) ? [remote] : []),
  ];
}

function listConflictCopies(
  { repository, userId }: SyncContext,
  collection: CollectionName,
  documents: readonly RecordDocument[],
): SyncedRecord[] {
  if (!hasConflictCopies(collection)) return [];
  return documents.flatMap((document) => {
    const entry = repository.getEntry({ collection, id: document.id });
    const sides = entry ? listLosingSides(collection, entry.record, document) : [];
    return sides.map((side) => createConflictCopy(collection, side, userId));
  });
}

/** Returns `entry` itself when `document` adds nothing to it. */
function mergeEntry(
  collection: CollectionName,
  entry: RecordEntry | undefined,
  document: LiveDocument,
  userId: string,
): RecordEntry {
  const remote = convertToRecord(collection, document);
  const isOwnDocument =
    COLLECTIONS[collection].ownership === 'creator' || document.ownerId === userId;
  const revision = isOwnDocument ? document.revision : (entry?.revision ?? 0);
  if (!entry) return { record: remote, isPending: false, revision };

  const local = entry.record;
  const isCurrent =
    includesAllVersions(collection, local, remote) &&
    local.createdBy === remote.createdBy &&
    local.ownerId === remote.ownerId;
  const isPending = entry.isPending && !includesAllVersions(collection, remote, local);
  if (isCurrent && isPending === entry.isPending && revision === entry.revision) return entry;
  const record = isCurrent ? local : mergeRecords(collection, local, remote);
  return isPending ? { ...entry, record, revision } : { record, isPending, revision };
}

function mergeIntoRepository(
  { repository, userId }: SyncContext,
  collection: CollectionName,
  documents: readonly RecordDocument[],
): void {
  const changedEntries = new Map<string, RecordEntry>();
  const purgedAddresses: RecordAddress[] = [];
  for (const document of documents) {
    const address = getRecordAddress(collection, document);
    const entry = changedEntries.get(document.id) ?? repository.getEntry(address);
    if (isLiveDocument(document)) {
      const mergedEntry = mergeEntry(collection, entry, document, userId);
      if (mergedEntry !== entry) changedEntries.set(document.id, mergedEntry);
    } else if (entry) {
      purgedAddresses.push(address);
    }
  }
  repository.putEntries(Array.from(changedEntries.values(), (entry) => ({ collection, entry })));
  repository.removeEntries(purgedAddresses);
}

/** Merges the server's `documents` into the device's records. Pull and push both use it. */
export async function applyDocuments(
  context: SyncContext,
  collection: CollectionName,
  documents: readonly RecordDocument[],
): Promise<void> {
  const { repository } = context;
  const matchIds = documents.flatMap((item) => getRecordAddress(collection, item).matchId ?? []);
  await Promise.all(uniq(matchIds).map((matchId) => repository.loadStats(matchId)));

  // Copies are stored before the merge drops their values. An edit made meanwhile needs another.
  const storedCopyIds = new Set<string>();
  for (;;) {
    assertOpen(context);
    const copies = listConflictCopies(context, collection, documents);
    if (copies.every(({ id }) => storedCopyIds.has(id))) break;
    repository.putEntries(
      copies
        .filter(({ id }) => !repository.getEntry({ collection, id }))
        .map((record) => ({ collection, entry: { record, isPending: true, revision: 0 } })),
    );
    await repository.flush();
    for (const { id } of copies) storedCopyIds.add(id);
  }
  mergeIntoRepository(context, collection, documents);
}

/** Sets the record at `address` to the merge of its `documents` alone, which drops local edits. */
export function replaceWithDocuments(
  { repository, userId }: SyncContext,
  address: RecordAddress,
  documents: readonly RecordDocument[],
): void {
  const { collection } = address;
  let entry: RecordEntry | undefined;
  for (const document of documents) {
    if (isLiveDocument(document)) entry = mergeEntry(collection, entry, document, userId);
  }
  if (entry) repository.putEntries([{ collection, entry }]);
  else repository.removeEntries([address]);
}
