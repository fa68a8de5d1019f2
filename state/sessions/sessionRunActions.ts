import { isRunExpired } from '../../domain/sessions/sessionRun';
import { readSessionRun, writeSessionRun } from '../../repositories/sessionRunRepository';
import type { SessionRun } from '../../schemas/sessions';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';

/** Resolves to the run of sessionId that is in progress, or to null. It never rejects. */
export async function loadSessionRun(
  store: AppStore,
  sessionId: string,
): Promise<SessionRun | null> {
  const { storage, clock } = store.services;
  const run = await readSessionRun(storage, selectActor(store.getState()).userId).catch(() => null);
  return run?.sessionId === sessionId && !isRunExpired(run, clock.getTime()) ? run : null;
}

/** Stores the run for a relaunch. The timer works from memory, so a failed write is ignored. */
export function saveSessionRun(store: AppStore, run: SessionRun | null): void {
  const { userId } = selectActor(store.getState());
  writeSessionRun(store.services.storage, userId, run).catch(() => {});
}
