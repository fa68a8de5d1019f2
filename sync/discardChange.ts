import { getTeamId, isInScope, listReadScopes } from '../domain/records/readScopes';
import { getCollectionPath } from '../domain/records/recordDocuments';
import type { RecordAddress } from '../repositories/records/recordEntry';
import { COLLECTIONS, type CollectionName, type SyncedRecord } from '../schemas/collections';
import { catchRefusal, readAllDocuments } from '../services/remoteStore';
import { parseDocuments, replaceWithDocuments } from './applyDocuments';
import { getServerActor } from './refreshMembership';
import { assertOpen, assertSignedIn, type SyncContext } from './SyncContext';

/** Resolves to no documents when the user may not read `record`. */
async function readServerDocuments(
  context: SyncContext,
  collection: CollectionName,
  record: SyncedRecord,
): Promise<unknown[]> {
  const { remoteStore, workspaceId } = context;
  const scopes = listReadScopes(getServerActor(context.getMembership()), collection);
  if (!scopes.some((scope) => isInScope(record, scope))) return [];

  await assertSignedIn(context);
  const collectionPath = getCollectionPath(workspaceId, collection);
  if (COLLECTIONS[collection].ownership === 'creator') {
    return [await catchRefusal(remoteStore.getDocument(`${collectionPath}/${record.id}`))];
  }
  const filters = [
    { field: 'teamId', values: [getTeamId(record)] },
    { field: 'id', values: [record.id] },
  ];
  return (await catchRefusal(readAllDocuments(remoteStore, { collectionPath, filters }))) ?? [];
}

/** Replaces a refused record with the server's version, or removes it when there is none to read. */
export async function discardChange(context: SyncContext, address: RecordAddress): Promise<void> {
  const entry = context.repository.getEntry(address);
  if (!entry?.refusal) return;
  const values = await readServerDocuments(context, address.collection, entry.record);
  assertOpen(context);
  // An edit made during the read was not part of what the user discarded.
  if (context.repository.getEntry(address) !== entry) return;
  replaceWithDocuments(context, address, parseDocuments(address.collection, values));
}
