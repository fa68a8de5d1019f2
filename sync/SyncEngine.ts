import { isEqual } from 'es-toolkit/predicate';

import { AppError } from '../domain/errors/AppError';
import type { Actor } from '../domain/permissions/permissions';
import type { RecordAddress } from '../repositories/records/recordEntry';
import { isRemoteFailure, readAllDocuments } from '../services/remoteStore';
import { applyDocuments, parseDocuments } from './applyDocuments';
import { discardChange } from './discardChange';
import { buildMatchStatsQuery, pullRecords, type PullProgress } from './pullRecords';
import { pushRecords } from './pushRecords';
import { getServerActor, refreshMembership } from './refreshMembership';
import { removeInaccessibleRecords, removeMovedSessions } from './removeInaccessibleRecords';
import { assertSignedIn, type SyncContext } from './SyncContext';

/**
 * 'push' sends pending records. 'periodic' also reads the member document and pulls. 'full' also
 * reads the workspace and the colleagues, retries refused records and checks for moved sessions.
 */
export type SyncKind = 'push' | 'periodic' | 'full';

export type SyncStatus = 'idle' | 'syncing' | 'failed' | 'signInRequired';

type SyncListener = {
  onStatus(status: SyncStatus): void;
  onProgress(progress: PullProgress): void;
};

const MIN_SIZE_FACTOR = 1 / 32;

/** Syncs one open workspace. Its operations run one at a time, in the order of their calls. */
export class SyncEngine {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly queuedSyncs = new Map<SyncKind, Promise<boolean>>();
  private status: SyncStatus = 'idle';
  /** Halved by each timeout, so that a slow connection still makes progress. */
  private sizeFactor = 1;

  constructor(
    private readonly context: SyncContext,
    private readonly listener: SyncListener,
  ) {}

  /** Resolves to true on success, and never rejects. Calls made before it starts share one sync. */
  runSync(kind: SyncKind): Promise<boolean> {
    const sync =
      this.queuedSyncs.get(kind) ??
      this.enqueue(async () => {
        this.queuedSyncs.delete(kind);
        await this.runReportedSync(kind);
        return this.status === 'idle';
      });
    this.queuedSyncs.set(kind, sync);
    return sync;
  }

  pullMatchStats(matchId: string): Promise<void> {
    const { context } = this;
    return this.enqueue(async () => {
      const query = buildMatchStatsQuery(context, getServerActor(context.getMembership()), matchId);
      if (!query) return;
      const values = await readAllDocuments(context.remoteStore, query);
      await applyDocuments(context, 'stats', parseDocuments('stats', values));
    });
  }

  discardChanges(addresses: readonly RecordAddress[]): Promise<void> {
    return this.enqueue(async () => {
      for (const address of addresses) await discardChange(this.context, address);
    });
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => {});
    return result;
  }

  private async runReportedSync(kind: SyncKind): Promise<void> {
    // A failure stays on show until a retry succeeds.
    if (this.status === 'idle') this.setStatus('syncing');
    try {
      await assertSignedIn(this.context);
      if (this.status === 'signInRequired') this.setStatus('syncing');
      await (kind === 'push' ? this.push(false) : this.pushAndPull(kind === 'full'));
      this.sizeFactor = 1;
      this.setStatus('idle');
    } catch (error) {
      if (isRemoteFailure(error, 'timeout')) {
        this.sizeFactor = Math.max(this.sizeFactor / 2, MIN_SIZE_FACTOR);
      }
      const isSignedOut =
        error instanceof AppError && error.messageKey === 'auth.errors.signInRequired';
      this.setStatus(isSignedOut ? 'signInRequired' : 'failed');
    }
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
    this.listener.onStatus(status);
  }

  private push(includesRefused: boolean): Promise<void> {
    return pushRecords(this.context, { includesRefused, sizeFactor: this.sizeFactor });
  }

  private pull(actor: Actor): Promise<void> {
    return pullRecords(this.context, actor, {
      sizeFactor: this.sizeFactor,
      onProgress: (progress) => this.listener.onProgress(progress),
    });
  }

  /** True on a workspace's first sync, unless pending records are to be pushed before the pull. */
  private canPullEarly(): boolean {
    const { repository } = this.context;
    const { accessKey, lastSyncedAt } = repository.checkpoint.value;
    const hasPending = Object.values(repository.countPending()).some((count) => count > 0);
    return accessKey === null && lastSyncedAt === null && !hasPending;
  }

  /**
   * An early pull uses the cached access and does not wait for the member document. When it fails or
   * that access is stale, isPulled is false, and removeInaccessibleRecords drops any excess.
   */
  private async readAccess(isFull: boolean): Promise<{ actor: Actor; isPulled: boolean }> {
    const { context } = this;
    const cachedActor = getServerActor(context.getMembership());
    const earlyPull = this.canPullEarly()
      ? this.pull(cachedActor).then(
          () => true,
          () => false,
        )
      : false;
    // The pull must not outlive this sync when the refresh fails.
    const actor = await refreshMembership(context, isFull).finally(() => earlyPull);
    return { actor, isPulled: (await earlyPull) && isEqual(actor, cachedActor) };
  }

  private async pushAndPull(isFull: boolean): Promise<void> {
    const { context } = this;
    const { actor, isPulled } = await this.readAccess(isFull);
    const isAccessChanged = await removeInaccessibleRecords(context, actor);
    try {
      await this.push(isFull || isAccessChanged);
    } finally {
      if (!isPulled) await this.pull(actor);
    }
    if (isFull) await removeMovedSessions(context, actor);
    // The pull may have made conflict copies.
    await this.push(false);
    context.repository.checkpoint.update({ lastSyncedAt: context.clock.getTime() });
    await context.repository.checkpoint.save();
  }
}
