import { removeValues } from '../../repositories/removeValues';
import { getUserPrefix } from '../../repositories/storageKeys';
import type { AppStore } from '../AppState';
import { saveAccount, updateAccount } from './applyAccount';
import { requireAccount } from './requireAccount';

/** Keeps the user's records on the device, unsynced ones included, for their next sign-in. */
export async function signOut(store: AppStore): Promise<void> {
  await saveAccount(store, null);
  await store.services.auth.signOut();
}

export async function updateDisplayName(store: AppStore, displayName: string): Promise<void> {
  await store.services.serverFunctions.call('updateDisplayName', { displayName });
  await updateAccount(
    store,
    (account) =>
      account && {
        ...account,
        user: { ...account.user, displayName },
        memberships: account.memberships.map((membership) => ({
          ...membership,
          member: { ...membership.member, displayName },
        })),
      },
  );
}

export async function deleteAccount(store: AppStore): Promise<void> {
  const { serverFunctions, storage } = store.services;
  const userId = requireAccount(store).user.id;
  await serverFunctions.call('deleteUserAccount', { userId });
  await signOut(store);
  await removeValues(storage, getUserPrefix(userId));
}
