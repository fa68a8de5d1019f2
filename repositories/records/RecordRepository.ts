import { groupBy, uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import type { CollectionName } from '../../schemas/collections';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { CheckpointStore } from './CheckpointStore';
import { MatchStatTables } from './MatchStatTables';
import { decodePage } from './pageCodec';
import { PageTable } from './PageTable';
import { readValues } from './readValues';
import {
  getRecordAddress,
  type EntryChange,
  type RecordAddress,
  type RecordEntry,
} from './recordEntry';
import {
  applyRecordChanges,
  EMPTY_SNAPSHOT,
  RESIDENT_COLLECTIONS,
  type ResidentCollection,
  type WorkspaceSnapshot,
} from './workspaceSnapshot';
import { WriteQueue, type StorageChanges } from './WriteQueue';

type RecordRepositoryOptions = {
  readonly storage: KeyValueStorage;
  readonly keyPrefix: string;
  readonly generateId: () => string;
};

/**
 * One user's records of one workspace. A write changes `snapshot` at once and reaches storage in
 * the background. Keys under keyPrefix: {collection}/{pageId}, stats/{matchId}/{pageId},
 * summaries/{matchId} and checkpoint.
 */
export class RecordRepository {
  snapshot: WorkspaceSnapshot = EMPTY_SNAPSHOT;
  readonly checkpoint: CheckpointStore;

  private readonly tables: Record<ResidentCollection, PageTable>;
  private readonly statTables: MatchStatTables;
  private readonly statLoads = new Map<string, Promise<void>>();
  private storedStatKeys: Record<string, string[]> = {};
  private readonly listeners = new Set<() => void>();
  private readonly writeQueue: WriteQueue;

  private constructor(private readonly options: RecordRepositoryOptions) {
    this.tables = Object.fromEntries(
      RESIDENT_COLLECTIONS.map((name) => [name, this.createTable(name, name)]),
    ) as Record<ResidentCollection, PageTable>;
    this.statTables = new MatchStatTables(`${options.keyPrefix}summaries/`);
    this.writeQueue = new WriteQueue(options.storage, () => this.takeStorageChanges());
    this.checkpoint = new CheckpointStore(options.storage, `${options.keyPrefix}checkpoint`, () =>
      this.flush(),
    );
  }

  static async open(options: RecordRepositoryOptions): Promise<RecordRepository> {
    const repository = new RecordRepository(options);
    await repository.load();
    return repository;
  }

  /** Calls `listener` after each change to the snapshot or to an entry's sync state. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getEntry<Name extends CollectionName>(
    address: RecordAddress<Name>,
  ): RecordEntry<Name> | undefined {
    return this.getTable(address).get(address.id) as RecordEntry<Name> | undefined;
  }

  /** For stats, lists only the loaded matches. */
  listEntries<Name extends CollectionName>(collection: Name): RecordEntry<Name>[] {
    return this.listTables()
      .filter((table) => table.collection === collection)
      .flatMap((table) => table.list()) as RecordEntry<Name>[];
  }

  /** Includes the stats of matches that are not loaded. */
  countPending(): Record<CollectionName, number> {
    const counts = mapValues(this.tables, (table) => table.countPending());
    return { ...counts, stats: this.statTables.countPending() };
  }

  /** Loads the matches that have pending stats, and lists every pending entry. */
  async readPendingChanges(): Promise<EntryChange[]> {
    await Promise.all(
      this.statTables.listUnloadedPendingMatchIds().map((id) => this.loadStats(id)),
    );
    return this.listChanges((table) => table.listPending());
  }

  listRefusedChanges(): EntryChange[] {
    return this.listChanges((table) => table.listRefused());
  }

  /** Returns every match that may have stats on this device, loaded or not. */
  listStatMatchIds(): string[] {
    return uniq([...Object.keys(this.storedStatKeys), ...this.statLoads.keys()]);
  }

  putEntries(changes: readonly EntryChange[]): void {
    const addresses = changes.map(({ collection, entry }) => {
      const address = getRecordAddress(collection, entry.record);
      this.getTable(address).put(entry);
      return address;
    });
    this.publishChanges(addresses);
  }

  /** Removes records from this device without deleting them on the server. */
  removeEntries(addresses: readonly RecordAddress[]): void {
    for (const address of addresses) this.getTable(address).remove(address.id);
    this.publishChanges(addresses);
  }

  /** Must resolve before the stats of matchId are read or written. */
  loadStats(matchId: string): Promise<void> {
    const load = this.statLoads.get(matchId) ?? this.readStats(matchId);
    this.statLoads.set(matchId, load);
    return load;
  }

  /** Returns the stats of matchId without keeping them in memory or changing the snapshot. */
  async readStatEntries(matchId: string): Promise<RecordEntry[]> {
    if (this.statLoads.has(matchId)) {
      await this.loadStats(matchId);
      return this.statTables.getTable(matchId).list();
    }
    const pages = await readValues(this.options.storage, this.storedStatKeys[matchId] ?? []);
    return pages.flatMap(([, text]) => decodePage(text ?? '') ?? []);
  }

  /** Resolves once every earlier change is stored. After a failure, a later call retries. */
  async flush(): Promise<void> {
    try {
      await this.writeQueue.flush();
      if (this.snapshot.hasFailedWrite) this.publish({ hasFailedWrite: false });
    } catch (error) {
      this.publish({ hasFailedWrite: true });
      throw error;
    }
  }

  private async load(): Promise<void> {
    const { storage, keyPrefix } = this.options;
    const getSegment = (key: string, index: number): string =>
      key.slice(keyPrefix.length).split('/')[index] ?? '';
    const [allKeys] = await Promise.all([storage.getAllKeys(), this.checkpoint.load()]);
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    const keysByDirectory = groupBy(keys, (key) => getSegment(key, 0));

    await Promise.all(
      RESIDENT_COLLECTIONS.map(async (collection) => {
        const table = this.tables[collection];
        await this.loadPages(table, keysByDirectory[collection] ?? []);
        // flush() reports a failure through snapshot.hasFailedWrite.
        await table.resolveDuplicates(() => this.flush()).catch(() => {});
        const records = new Map(table.listRecords().map((record) => [record.id, record]));
        this.snapshot = applyRecordChanges(this.snapshot, collection, records);
      }),
    );
    this.updateUnregisteredTeamIds();
    this.storedStatKeys = groupBy(keysByDirectory.stats ?? [], (key) => getSegment(key, 1));
    const matchIds = await this.statTables.loadSummaries(storage, Object.keys(this.storedStatKeys));
    await Promise.all(matchIds.map((matchId) => this.loadStats(matchId)));
    this.statTables.markChanged(matchIds);
    this.publish();
  }

  private async readStats(matchId: string): Promise<void> {
    const table = this.createTable('stats', `stats/${matchId}`);
    await this.loadPages(table, this.storedStatKeys[matchId] ?? []);
    this.statTables.addTable(matchId, table);
    const flushTable = (): Promise<void> => {
      this.statTables.markChanged([matchId]);
      return this.flush();
    };
    await table.resolveDuplicates(flushTable).catch(() => {});
    this.publish();
  }

  private async loadPages(table: PageTable, keys: readonly string[]): Promise<void> {
    for (const [key, text] of await readValues(this.options.storage, keys))
      table.loadPage(key, text);
    const addedCount = this.checkpoint.trackPages(table.collection, keys, table.unreadableKeys);
    const unreadableKeyCount = this.snapshot.unreadableKeyCount + addedCount;
    this.snapshot = { ...this.snapshot, unreadableKeyCount };
  }

  private updateUnregisteredTeamIds(): void {
    const unregisteredTeamIds = this.tables.teams
      .listPending()
      .filter((entry) => entry.isUnregistered)
      .map((entry) => entry.record.id);
    if (isEqual(unregisteredTeamIds, this.snapshot.unregisteredTeamIds)) return;
    this.snapshot = { ...this.snapshot, unregisteredTeamIds };
  }

  private publishChanges(addresses: readonly RecordAddress[]): void {
    if (addresses.length === 0) return;
    const addressesByCollection = groupBy(addresses, (address) => address.collection);
    for (const collection of RESIDENT_COLLECTIONS) {
      const changes = addressesByCollection[collection]?.map(
        ({ id }) => [id, this.tables[collection].get(id)?.record ?? null] as const,
      );
      if (changes) this.snapshot = applyRecordChanges(this.snapshot, collection, new Map(changes));
    }
    if (addressesByCollection.teams) this.updateUnregisteredTeamIds();
    this.statTables.markChanged(uniq(addresses.flatMap(({ matchId }) => matchId ?? [])));
    this.publish();
    // flush() reports a failure through snapshot.hasFailedWrite.
    this.flush().catch(() => {});
  }

  private takeStorageChanges(): StorageChanges {
    const { values, cachedValues } = this.statTables.takeStorageChanges();
    const pages = Object.values(this.tables).flatMap((table) => table.takeChangedPages());
    return { values: [...pages, ...values], cachedValues };
  }

  private publish(changes: Partial<WorkspaceSnapshot> = {}): void {
    this.snapshot = { ...this.snapshot, ...this.statTables.views, ...changes };
    for (const listener of this.listeners) listener();
  }

  private createTable(collection: CollectionName, directory: string): PageTable {
    return new PageTable(
      collection,
      `${this.options.keyPrefix}${directory}/`,
      this.options.generateId,
    );
  }

  private getTable({ collection, matchId }: RecordAddress): PageTable {
    return collection === 'stats'
      ? this.statTables.getTable(matchId ?? '')
      : this.tables[collection];
  }

  private listTables(): PageTable[] {
    return [...Object.values(this.tables), ...this.statTables.listTables()];
  }

  private listChanges(listEntries: (table: PageTable) => RecordEntry[]): EntryChange[] {
    return this.listTables().flatMap((table) =>
      listEntries(table).map((entry) => ({ collection: table.collection, entry })),
    );
  }
}
