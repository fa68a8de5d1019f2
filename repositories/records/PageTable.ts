import { COLLECTIONS, type CollectionName, type SyncedRecord } from '../../schemas/collections';
import { mergeDuplicates } from './mergeDuplicates';
import { decodePage, encodePage } from './pageCodec';
import type { RecordEntry } from './recordEntry';

type Page = { readonly key: string; readonly entries: Map<string, RecordEntry> };

/**
 * The entries of one collection, or of one match's stats, grouped into storage pages.
 * A new page gets a random key, so a page that failed to load is never overwritten.
 */
export class PageTable {
  readonly unreadableKeys: string[] = [];

  private readonly pageByRecordId = new Map<string, Page>();
  private readonly pendingEntries = new Map<string, RecordEntry>();
  private readonly refusedEntries = new Map<string, RecordEntry>();
  private readonly dirtyPages = new Set<Page>();
  private duplicates: { readonly page: Page; readonly entry: RecordEntry }[] = [];
  private lastPage: Page | null = null;

  constructor(
    readonly collection: CollectionName,
    private readonly keyPrefix: string,
    private readonly generateId: () => string,
  ) {}

  loadPage(key: string, text: string | null): void {
    const entries = text === null ? null : decodePage(text);
    if (entries === null) {
      this.unreadableKeys.push(key);
      return;
    }
    const page: Page = { key, entries: new Map() };
    for (const entry of entries) {
      if (this.pageByRecordId.has(entry.record.id)) {
        page.entries.set(entry.record.id, entry);
        this.duplicates.push({ page, entry });
      } else {
        this.setEntry(page, entry);
      }
    }
    if (!this.lastPage || page.entries.size < this.lastPage.entries.size) this.lastPage = page;
  }

  /** Merges records that were loaded twice. Each step is stored before the one that drops data. */
  async resolveDuplicates(flush: () => Promise<void>): Promise<void> {
    for (const { page, entry } of this.duplicates.splice(0)) {
      const { id } = entry.record;
      const { merged, copy } = mergeDuplicates(this.collection, this.get(id) as RecordEntry, entry);
      if (copy && !this.get(copy.record.id)) {
        this.put(copy);
        await flush();
      }
      this.put(merged);
      await flush();
      page.entries.delete(id);
      this.dirtyPages.add(page);
    }
  }

  get(id: string): RecordEntry | undefined {
    return this.pageByRecordId.get(id)?.entries.get(id);
  }

  list(): RecordEntry[] {
    return Array.from(this.pageByRecordId, ([id, page]) => page.entries.get(id) as RecordEntry);
  }

  listPending(): RecordEntry[] {
    return [...this.pendingEntries.values()];
  }

  countPending(): number {
    return this.pendingEntries.size;
  }

  listRefused(): RecordEntry[] {
    return [...this.refusedEntries.values()];
  }

  listRecords(): SyncedRecord[] {
    return this.list().map((entry) => entry.record);
  }

  put(entry: RecordEntry): void {
    const page = this.pageByRecordId.get(entry.record.id) ?? this.getOpenPage();
    this.setEntry(page, entry);
    this.dirtyPages.add(page);
  }

  remove(id: string): void {
    const page = this.pageByRecordId.get(id);
    if (!page) return;
    page.entries.delete(id);
    this.pageByRecordId.delete(id);
    this.pendingEntries.delete(id);
    this.refusedEntries.delete(id);
    this.dirtyPages.add(page);
  }

  /** Returns the new text of each page changed since the last call, or null for an emptied page. */
  takeChangedPages(): [key: string, text: string | null][] {
    const pages = [...this.dirtyPages];
    this.dirtyPages.clear();
    return pages.map(({ key, entries }) => [
      key,
      entries.size === 0 ? null : encodePage(this.collection, [...entries.values()]),
    ]);
  }

  private setEntry(page: Page, entry: RecordEntry): void {
    const { id } = entry.record;
    page.entries.set(id, entry);
    this.pageByRecordId.set(id, page);
    if (entry.isPending) this.pendingEntries.set(id, entry);
    else this.pendingEntries.delete(id);
    if (entry.refusal) this.refusedEntries.set(id, entry);
    else this.refusedEntries.delete(id);
  }

  private getOpenPage(): Page {
    if (!this.lastPage || this.lastPage.entries.size >= COLLECTIONS[this.collection].pageSize) {
      this.lastPage = { key: `${this.keyPrefix}${this.generateId()}`, entries: new Map() };
    }
    return this.lastPage;
  }
}
