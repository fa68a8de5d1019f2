import { CURSOR_OVERLAP_MS } from './cursors';
import type { SyncKind } from './SyncEngine';

/** Edits made within this long of the first one share its push. */
export const PUSH_DELAY_MS = 1000;
/** Equals the overlap, so that each pull can move the cursors past what the previous one read. */
export const PULL_INTERVAL_MS = CURSOR_OVERLAP_MS;
const FIRST_RETRY_DELAY_MS = 2000;
const PULLS_PER_FULL_SYNC = 10;

/** Doubles with each failure up to the pull interval. `jitter`, from 0 to 1, spreads out devices. */
export function computeRetryDelay(failureCount: number, jitter: number): number {
  const maxDelay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), PULL_INTERVAL_MS);
  return (maxDelay * (1 + jitter)) / 2;
}

/** Decides when to sync. It has no timer running while it is inactive. */
export class SyncScheduler {
  private isActive = false;
  private failureCount = 0;
  private pullCount = 0;
  private pushTimer: ReturnType<typeof setTimeout> | undefined;
  private pullTimer: ReturnType<typeof setTimeout> | undefined;

  /** runSync resolves to true on success. */
  constructor(private readonly runSync: (kind: SyncKind) => Promise<boolean>) {}

  /** Active means online and in the foreground. Becoming active starts a full sync. */
  setActive(isActive: boolean): void {
    if (isActive === this.isActive) return;
    this.isActive = isActive;
    this.failureCount = 0;
    clearTimeout(this.pushTimer);
    clearTimeout(this.pullTimer);
    this.pushTimer = undefined;
    if (isActive) void this.runAndReschedule('full');
  }

  /** After a failure the retry pushes instead, so that edits do not defeat the back-off. */
  schedulePush(): void {
    if (!this.isActive || this.failureCount > 0) return;
    this.pushTimer ??= setTimeout(() => {
      this.pushTimer = undefined;
      void this.runAndReschedule('push');
    }, PUSH_DELAY_MS);
  }

  /** Ends the back-off, because a sync that the user started has succeeded. */
  resetFailures(): void {
    this.failureCount = 0;
  }

  private async runAndReschedule(kind: SyncKind): Promise<void> {
    const isFailure = !(await this.runSync(kind));
    if (!this.isActive || (kind === 'push' && !isFailure)) return;
    this.failureCount = isFailure ? this.failureCount + 1 : 0;
    this.pullCount += 1;
    const nextKind = isFailure || this.pullCount % PULLS_PER_FULL_SYNC === 0 ? 'full' : 'periodic';
    const delayMs = isFailure
      ? computeRetryDelay(this.failureCount, Math.random())
      : PULL_INTERVAL_MS;
    clearTimeout(this.pullTimer);
    this.pullTimer = setTimeout(() => void this.runAndReschedule(nextKind), delayMs);
  }
}
