import type { KeyValueStorage } from '../../services/keyValueStorage';

type KeyValuePair = readonly [key: string, value: string | null];

/** Reads `keys`. One unreadable value rejects a whole multiGet, so it is isolated and read as null. */
export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<readonly KeyValuePair[]> {
  if (keys.length === 0) return [];
  try {
    return await storage.multiGet(keys);
  } catch {
    if (keys.length === 1) return keys.map((key) => [key, null]);
    const middleIndex = Math.floor(keys.length / 2);
    return [
      ...(await readValues(storage, keys.slice(0, middleIndex))),
      ...(await readValues(storage, keys.slice(middleIndex))),
    ];
  }
}
