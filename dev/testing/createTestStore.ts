import { getWorkspacePrefix } from '../../repositories/storageKeys';
import type { Account, Role } from '../../schemas/account';
import { saveAccount } from '../../state/account/applyAccount';
import type { AppStore } from '../../state/AppState';
import { createAppStore } from '../../state/createAppStore';
import { launchApp } from '../../state/launchApp';
import { flushRecords } from '../../state/records/writeRecords';
import { createSampleAccount } from '../seed/sampleAccounts';
import { WORKSPACE_ID } from '../seed/seedIds';
import type { DeviceStandInOptions } from '../standIns/createDeviceStandIns';
import { createStandInServices, type StandInServices } from '../standIns/createStandInServices';
import { setSubscriptionActive } from './setSubscriptionActive';

export type TestStore = AppStore & { readonly services: StandInServices };

export type TestStoreOptions = DeviceStandInOptions & {
  /** The member of the sample club who is signed in, or null for nobody. Defaults to 'admin'. */
  readonly role?: Role | null;
  /** Defaults to true. */
  readonly isSubscribed?: boolean;
  /** Runs as the club's admin. Any other role then holds the same records, as after a sync. */
  readonly seed?: (store: TestStore) => unknown;
};

export async function launchTestStore(services: StandInServices): Promise<TestStore> {
  const store = createAppStore(services) as TestStore;
  store.setState({ isOnline: services.connectivity.get() });
  await launchApp(store);
  return store;
}

async function switchUser(
  store: TestStore,
  previousAccount: Account,
  account: Account,
): Promise<void> {
  const { values } = store.services.storage;
  const previousPrefix = getWorkspacePrefix(previousAccount.user.id, WORKSPACE_ID);
  const prefix = getWorkspacePrefix(account.user.id, WORKSPACE_ID);
  for (const [key, text] of [...values].filter(([storedKey]) =>
    storedKey.startsWith(previousPrefix),
  )) {
    values.set(
      key.replace(previousPrefix, prefix),
      text
        .replaceAll('"isPending":true', '"isPending":false')
        .replace(/"pendingStatCount":\d+/, '"pendingStatCount":0'),
    );
  }
  await saveAccount(store, account);
}

/** Returns a launched store on stand-in services. It is offline unless isOnline is true. */
export async function createTestStore({
  role = 'admin',
  isSubscribed = true,
  seed,
  ...options
}: TestStoreOptions = {}): Promise<TestStore> {
  const account = role && createSampleAccount(role);
  const store = await launchTestStore(createStandInServices(account, options));
  if (!account) return store;

  const adminAccount = createSampleAccount('admin');
  await saveAccount(store, adminAccount);
  await setSubscriptionActive(store, true);
  await seed?.(store);
  await flushRecords(store);
  if (role !== 'admin') await switchUser(store, adminAccount, account);
  await setSubscriptionActive(store, isSubscribed);
  return store;
}
