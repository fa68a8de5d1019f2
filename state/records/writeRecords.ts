import type { RecordRepository } from '../../repositories/records/RecordRepository';
import type { CollectionName, FieldsOf, RecordOf } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { assertWithinPlan } from '../subscription/assertWithinPlan';
import { RecordTransaction, type RecordReference } from './RecordTransaction';

export function getRepository(store: AppStore): RecordRepository {
  const { openWorkspace } = store.getState();
  if (!openWorkspace) throw new Error('openWorkspace is null');
  return openWorkspace.repository;
}

/**
 * The one path of every local edit. It checks schemas, the role and the plan limits, then updates
 * the state once and synchronously. Storage and sync follow in the background.
 */
export function writeRecords<Result>(
  store: AppStore,
  applyEdits: (transaction: RecordTransaction) => Result,
): Result {
  const state = store.getState();
  const repository = getRepository(store);
  const actor = selectActor(state);
  const context = {
    userId: actor.userId,
    deviceId: state.deviceId,
    now: store.services.clock.getTime(),
  };
  const transaction = new RecordTransaction(repository, actor, context, store.services.generateId);
  const result = applyEdits(transaction);
  const changes = transaction.listChanges();

  for (const limitedCollection of ['tactics', 'teams'] as const) {
    const addedCount = changes.filter(
      ({ collection, entry: { record } }) =>
        collection === limitedCollection &&
        record.deletedAt === null &&
        !state.records[collection].has(record.id),
    ).length;
    if (addedCount > 0) assertWithinPlan(store, limitedCollection, addedCount);
  }
  repository.putEntries(changes);
  return result;
}

export function createRecord<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  fields: FieldsOf<Name>,
  id?: string,
): RecordOf<Name> {
  return writeRecords(store, (transaction) => transaction.create(collection, fields, id));
}

export function updateRecord<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  reference: RecordReference<Name>,
  changes: Partial<FieldsOf<Name>>,
): RecordOf<Name> {
  return writeRecords(store, (transaction) => transaction.update(collection, reference, changes));
}

export function deleteRecord<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  reference: RecordReference<Name>,
): void {
  writeRecords(store, (transaction) => transaction.delete(collection, reference));
}

export function restoreRecord<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  reference: RecordReference<Name>,
): void {
  writeRecords(store, (transaction) => transaction.restore(collection, reference));
}

/** Must resolve before the stats of matchId are read from the state or written. */
export function loadMatchStats(store: AppStore, matchId: string): Promise<void> {
  return getRepository(store).loadStats(matchId);
}

/** Resolves once every earlier edit is in storage. It also retries a failed write. */
export function flushRecords(store: AppStore): Promise<void> {
  return getRepository(store).flush();
}
