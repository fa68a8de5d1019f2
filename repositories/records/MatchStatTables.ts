import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';

import { summarizeMatch } from '../../domain/matches/summarizeMatch';
import type { MatchStat } from '../../schemas/collections';
import { matchSummarySchema, type MatchSummary } from '../../schemas/matchSummary';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { parseJsonValue } from '../jsonValues';
import type { PageTable } from './PageTable';
import { readValues } from './readValues';
import type { WorkspaceSnapshot } from './workspaceSnapshot';
import type { StorageChanges } from './WriteQueue';

const cachedSummarySchema = z.object({
  /** Null when every stat of the match is deleted. */
  summary: matchSummarySchema.nullable(),
  pendingStatCount: z.int(),
  /** True while the match has a refused stat to show, or an unreadable page to try again. */
  isReadAtLaunch: z.boolean(),
});

type StatViews = Pick<WorkspaceSnapshot, 'statsByMatchId' | 'matchSummaries'>;

function haveSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** One table per loaded match. A cached summary stands for each match that is not loaded. */
export class MatchStatTables {
  views: StatViews = { statsByMatchId: new Map(), matchSummaries: new Map() };

  private readonly tables = new Map<string, PageTable>();
  private readonly unloadedPendingCounts = new Map<string, number>();
  private readonly changedMatchIds = new Set<string>();

  constructor(private readonly summaryKeyPrefix: string) {}

  /** Returns those of matchIds whose stats must be read at launch. */
  async loadSummaries(storage: KeyValueStorage, matchIds: readonly string[]): Promise<string[]> {
    const keys = matchIds.map((matchId) => this.summaryKeyPrefix + matchId);
    const texts = new Map(await readValues(storage, keys));
    const matchSummaries = new Map<string, MatchSummary>();
    const matchIdsToRead: string[] = [];
    for (const matchId of matchIds) {
      const text = texts.get(this.summaryKeyPrefix + matchId) ?? '';
      const cached = parseJsonValue(text, cachedSummarySchema);
      if (!cached || cached.isReadAtLaunch) matchIdsToRead.push(matchId);
      if (cached?.summary) matchSummaries.set(matchId, cached.summary);
      if (cached?.pendingStatCount)
        this.unloadedPendingCounts.set(matchId, cached.pendingStatCount);
    }
    this.views = { ...this.views, matchSummaries };
    return matchIdsToRead;
  }

  addTable(matchId: string, table: PageTable): void {
    this.tables.set(matchId, table);
    this.unloadedPendingCounts.delete(matchId);
    this.updateViews([matchId]);
  }

  getTable(matchId: string): PageTable {
    const table = this.tables.get(matchId);
    if (table) return table;
    throw new Error(`Stats of matchId "${matchId}" are not loaded; await loadStats first`);
  }

  listTables(): PageTable[] {
    return [...this.tables.values()];
  }

  listUnloadedPendingMatchIds(): string[] {
    return [...this.unloadedPendingCounts.keys()];
  }

  countPending(): number {
    return (
      sumBy(this.listTables(), (table) => table.countPending()) +
      sumBy([...this.unloadedPendingCounts.values()], (count) => count)
    );
  }

  /** Updates the views of matchIds, and includes them in the next storage write. */
  markChanged(matchIds: readonly string[]): void {
    for (const matchId of matchIds) this.changedMatchIds.add(matchId);
    this.updateViews(matchIds);
  }

  takeStorageChanges(): StorageChanges {
    const matchIds = [...this.changedMatchIds];
    this.changedMatchIds.clear();
    return {
      values: matchIds.flatMap((matchId) => this.getTable(matchId).takeChangedPages()),
      cachedValues: matchIds.map((id) => [this.summaryKeyPrefix + id, this.encodeSummary(id)]),
    };
  }

  private encodeSummary(matchId: string): string {
    const table = this.getTable(matchId);
    return JSON.stringify({
      summary: this.views.matchSummaries.get(matchId) ?? null,
      pendingStatCount: table.countPending(),
      isReadAtLaunch: table.listRefused().length > 0 || table.unreadableKeys.length > 0,
    } satisfies z.infer<typeof cachedSummarySchema>);
  }

  /** A change of sync state alone leaves the views as they are, so that no screen renders for it. */
  private updateViews(matchIds: readonly string[]): void {
    const changes = matchIds.flatMap((matchId) => {
      const records = this.getTable(matchId).listRecords() as MatchStat[];
      const stats = records.filter(({ deletedAt }) => deletedAt === null);
      const currentStats = this.views.statsByMatchId.get(matchId);
      return currentStats && haveSameItems(currentStats, stats) ? [] : { matchId, stats };
    });
    if (changes.length === 0) return;
    const statsByMatchId = new Map(this.views.statsByMatchId);
    const matchSummaries = new Map(this.views.matchSummaries);
    for (const { matchId, stats } of changes) {
      statsByMatchId.set(matchId, stats);
      if (stats.length > 0) matchSummaries.set(matchId, summarizeMatch(stats));
      else matchSummaries.delete(matchId);
    }
    this.views = { statsByMatchId, matchSummaries };
  }
}
