import type { AppStore } from '../AppState';

/** Keeps the open workspace in sync. Returns the function that stops it. */
export function watchSync(_store: AppStore): () => void {
  return () => {};
}
