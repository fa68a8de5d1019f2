import type { KeyValueStorage } from '../services/keyValueStorage';
import { FORMAT_VERSION_KEY } from './storageKeys';

const STORAGE_FORMAT_VERSION = 1;

/** Marks empty storage with the current format. Returns false when storage holds a newer format. */
export async function claimStorageFormat(storage: KeyValueStorage): Promise<boolean> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION));
    return true;
  }
  return Number(storedVersion) <= STORAGE_FORMAT_VERSION;
}
