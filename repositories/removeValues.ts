import type { KeyValueStorage } from '../services/keyValueStorage';

export async function removeValues(storage: KeyValueStorage, keyPrefix: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  if (keys.length > 0) await storage.multiRemove(keys);
}
