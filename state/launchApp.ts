import { readActiveAccount } from '../repositories/accountRepository';
import { claimStorageFormat } from '../repositories/storageFormat';
import { applyAccount } from './account/applyAccount';
import type { AppStore } from './AppState';
import { watchSubscription } from './subscription/watchSubscription';
import { watchSync } from './sync/watchSync';

/** Opens the cached account and its active workspace from storage alone. */
export async function launchApp(store: AppStore): Promise<void> {
  const { storage, readDeviceId } = store.services;
  store.setState({ launchStatus: 'loading' });
  try {
    if (!(await claimStorageFormat(storage))) {
      store.setState({ launchStatus: 'updateRequired' });
      return;
    }
    const [deviceId, account] = await Promise.all([readDeviceId(), readActiveAccount(storage)]);
    store.setState({ deviceId });
    await applyAccount(store, account);
    store.setState({ launchStatus: 'ready' });
  } catch (error) {
    console.error(error);
    store.setState({ launchStatus: 'failed' });
  }
}

/** Starts the work that runs beside the screens. Returns the function that stops it. */
export function startBackgroundTasks(store: AppStore): () => void {
  const stopFunctions = [
    store.services.connectivity.subscribe((isOnline) => store.setState({ isOnline })),
    watchSync(store),
    watchSubscription(store),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
