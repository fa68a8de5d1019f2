import { groupBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { summarizeMatch } from '../../domain/matches/summarizeMatch';
import type { CollectionName, MatchStat } from '../../schemas/collections';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { CheckpointStore } from './CheckpointStore';
import { PageTable } from './PageTable';
import { readValues } from './readValues';
import {
  getRecordAddress,
  type EntryChange,
  type RecordAddress,
  type RecordEntry,
} from './recordEntry';
import { decodeSummary, encodeSummary } from './summaryCodec';
import {
  applyRecordChanges,
  EMPTY_SNAPSHOT,
  RESIDENT_COLLECTIONS,
  type ResidentCollection,
  type WorkspaceSnapshot,
} from './workspaceSnapshot';
import { WriteQueue, type StorageChanges } from './WriteQueue';

export type RecordRepositoryOptions = {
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
  private readonly statTables = new Map<string, PageTable>();
  private readonly statLoads = new Map<string, Promise<void>>();
  private storedStatKeys: Record<string, string[]> = {};
  private readonly changedMatchIds = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private readonly writeQueue: WriteQueue;

  private constructor(private readonly options: RecordRepositoryOptions) {
    this.tables = Object.fromEntries(
      RESIDENT_COLLECTIONS.map((name) => [name, this.createTable(name, name)]),
    ) as Record<ResidentCollection, PageTable>;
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

  /** For stats, lists the loaded matches, which include every match with a pending stat. */
  listEntries<Name extends CollectionName>(collection: Name): RecordEntry<Name>[] {
    const tables =
      collection === 'stats'
        ? [...this.statTables.values()]
        : [this.tables[collection as ResidentCollection]];
    return tables.flatMap((table) => table.list()) as RecordEntry<Name>[];
  }

  listPendingChanges(): EntryChange[] {
    return [...Object.values(this.tables), ...this.statTables.values()].flatMap((table) =>
      table.listPending().map((entry) => ({ collection: table.collection, entry })),
    );
  }

  /** Returns every match that may have stats on this device, loaded or not. */
  listStatMatchIds(): string[] {
    return [...new Set([...Object.keys(this.storedStatKeys), ...this.statTables.keys()])];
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
    await this.loadSummaries(Object.keys(this.storedStatKeys));
  }

  /** Reads the stats only of matches whose summary is missing or whose stats await a push. */
  private async loadSummaries(matchIds: readonly string[]): Promise<void> {
    const texts = new Map(
      await readValues(
        this.options.storage,
        matchIds.map((id) => this.getSummaryKey(id)),
      ),
    );
    const matchSummaries = new Map(this.snapshot.matchSummaries);
    const matchIdsToLoad: string[] = [];
    for (const matchId of matchIds) {
      const cached = decodeSummary(texts.get(this.getSummaryKey(matchId)) ?? '');
      if (!cached || cached.hasPendingStats) matchIdsToLoad.push(matchId);
      else if (cached.summary) matchSummaries.set(matchId, cached.summary);
    }
    this.snapshot = { ...this.snapshot, matchSummaries };
    await Promise.all(matchIdsToLoad.map((matchId) => this.loadStats(matchId)));
    for (const matchId of matchIdsToLoad) this.changedMatchIds.add(matchId);
  }

  private async readStats(matchId: string): Promise<void> {
    const table = this.createTable('stats', `stats/${matchId}`);
    await this.loadPages(table, this.storedStatKeys[matchId] ?? []);
    this.statTables.set(matchId, table);
    const flushTable = (): Promise<void> => {
      this.changedMatchIds.add(matchId);
      this.publish(this.computeStatChanges([matchId]));
      return this.flush();
    };
    await table.resolveDuplicates(flushTable).catch(() => {});
    this.publish(this.computeStatChanges([matchId]));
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
    const matchIds = new Set(addressesByCollection.stats?.map(({ matchId }) => matchId as string));
    for (const matchId of matchIds) this.changedMatchIds.add(matchId);
    this.publish(matchIds.size > 0 ? this.computeStatChanges(matchIds) : {});
    // flush() reports a failure through snapshot.hasFailedWrite.
    this.flush().catch(() => {});
  }

  private computeStatChanges(matchIds: Iterable<string>): Partial<WorkspaceSnapshot> {
    const statsByMatchId = new Map(this.snapshot.statsByMatchId);
    const matchSummaries = new Map(this.snapshot.matchSummaries);
    for (const matchId of matchIds) {
      const stats = this.getStatTable(matchId)
        .listRecords()
        .filter((record) => record.deletedAt === null) as MatchStat[];
      statsByMatchId.set(matchId, stats);
      if (stats.length > 0) matchSummaries.set(matchId, summarizeMatch(stats));
      else matchSummaries.delete(matchId);
    }
    return { statsByMatchId, matchSummaries };
  }

  private takeStorageChanges(): StorageChanges {
    const matchIds = [...this.changedMatchIds];
    this.changedMatchIds.clear();
    const tables = [
      ...Object.values(this.tables),
      ...matchIds.map((matchId) => this.getStatTable(matchId)),
    ];
    return {
      values: tables.flatMap((table) => table.takeChangedPages()),
      cachedValues: matchIds.map((matchId) => [
        this.getSummaryKey(matchId),
        encodeSummary(this.snapshot.matchSummaries.get(matchId), this.getStatTable(matchId)),
      ]),
    };
  }

  private publish(changes: Partial<WorkspaceSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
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
    return collection === 'stats' ? this.getStatTable(matchId ?? '') : this.tables[collection];
  }

  private getStatTable(matchId: string): PageTable {
    const table = this.statTables.get(matchId);
    if (!table)
      throw new Error(`Stats of matchId "${matchId}" are not loaded; await loadStats first`);
    return table;
  }

  private getSummaryKey(matchId: string): string {
    return `${this.options.keyPrefix}summaries/${matchId}`;
  }
}
