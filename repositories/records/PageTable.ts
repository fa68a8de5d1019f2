import { getEditTime } from '../../domain/records/versions';
import { COLLECTIONS, type CollectionName, type SyncedRecord } from '../../schemas/collections';
import { decodePage, encodePage } from './pageCodec';
import type { RecordEntry } from './recordEntry';

type Page = { readonly key: string; readonly entries: Map<string, RecordEntry> };

/**
 * The entries of one collection, or of one match's stats, grouped into storage pages.
 * A new page gets a random key, so a page that failed to load is never overwritten.
 */
export class PageTable {
  private readonly pageByRecordId = new Map<string, Page>();
  private readonly dirtyPages = new Set<Page>();
  private lastPage: Page | null = null;

  constructor(
    private readonly collection: CollectionName,
    private readonly keyPrefix: string,
    private readonly generateId: () => string,
  ) {}

  /** Returns false when `text` is unreadable. */
  loadPage(key: string, text: string | null): boolean {
    const entries = text === null ? null : decodePage(text);
    if (entries === null) return false;
    const page: Page = { key, entries: new Map() };
    for (const entry of entries) {
      // A record is in two pages when it was pulled again while its first page was unreadable.
      const duplicate = this.get(entry.record.id);
      if (duplicate && getEditTime(duplicate.record) >= getEditTime(entry.record)) continue;
      if (duplicate) this.remove(entry.record.id);
      page.entries.set(entry.record.id, entry);
      this.pageByRecordId.set(entry.record.id, page);
    }
    if (!this.lastPage || page.entries.size < this.lastPage.entries.size) this.lastPage = page;
    return true;
  }

  get(id: string): RecordEntry | undefined {
    return this.pageByRecordId.get(id)?.entries.get(id);
  }

  list(): RecordEntry[] {
    return Array.from(this.pageByRecordId, ([id, page]) => page.entries.get(id) as RecordEntry);
  }

  listRecords(): SyncedRecord[] {
    return this.list().map((entry) => entry.record);
  }

  put(entry: RecordEntry): void {
    const page = this.pageByRecordId.get(entry.record.id) ?? this.getOpenPage();
    page.entries.set(entry.record.id, entry);
    this.pageByRecordId.set(entry.record.id, page);
    this.dirtyPages.add(page);
  }

  remove(id: string): void {
    const page = this.pageByRecordId.get(id);
    if (!page) return;
    page.entries.delete(id);
    this.pageByRecordId.delete(id);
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

  private getOpenPage(): Page {
    if (!this.lastPage || this.lastPage.entries.size >= COLLECTIONS[this.collection].pageSize) {
      this.lastPage = { key: `${this.keyPrefix}${this.generateId()}`, entries: new Map() };
    }
    return this.lastPage;
  }
}
