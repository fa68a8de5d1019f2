import type { KeyValueStorage } from '../../services/keyValueStorage';

export type MemoryStorage = KeyValueStorage & {
  readonly values: Map<string, string>;
  /** While true, every write rejects, as on a full disk. */
  isFull: boolean;
};

export function createMemoryStorage(
  initialValues: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const values = new Map(initialValues);
  const storage: MemoryStorage = {
    values,
    isFull: false,
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('Storage is full');
      for (const [key, value] of pairs) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
