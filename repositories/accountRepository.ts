import { accountSchema, type Account } from '../schemas/account';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJsonValue, writeJsonValue } from './jsonValues';
import { ACTIVE_USER_ID_KEY, getUserPrefix } from './storageKeys';

function getAccountKey(userId: string): string {
  return `${getUserPrefix(userId)}account`;
}

export function readAccount(storage: KeyValueStorage, userId: string): Promise<Account | null> {
  return readJsonValue(storage, getAccountKey(userId), accountSchema);
}

export async function readActiveAccount(storage: KeyValueStorage): Promise<Account | null> {
  const userId = await storage.getItem(ACTIVE_USER_ID_KEY);
  return userId === null ? null : readAccount(storage, userId);
}

export async function writeActiveAccount(
  storage: KeyValueStorage,
  account: Account,
): Promise<void> {
  await writeJsonValue(storage, getAccountKey(account.user.id), account);
  await storage.setItem(ACTIVE_USER_ID_KEY, account.user.id);
}

/** Keeps the user's account and records, so that unsynced work survives a sign-out. */
export function clearActiveAccount(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([ACTIVE_USER_ID_KEY]);
}
