import type { KeyValueStorage } from '../../services/keyValueStorage';

export type StorageChanges = {
  /** New text by key; null removes the key. */
  readonly values: readonly (readonly [string, string | null])[];
  /** Values derived from `values`. Each is absent while `values` are written, so none is stale. */
  readonly cachedValues: readonly (readonly [string, string])[];
};

/** Writes changes one batch at a time, and keeps a failed batch for the next attempt. */
export class WriteQueue {
  private readonly values = new Map<string, string | null>();
  private readonly cachedValues = new Map<string, string>();
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly takeChanges: () => StorageChanges,
  ) {}

  /** Resolves once every change made before the call is stored. */
  flush(): Promise<void> {
    const writeBatch = (): Promise<void> => this.writeBatch();
    this.lastWrite = this.lastWrite.then(writeBatch, writeBatch);
    return this.lastWrite;
  }

  private async writeBatch(): Promise<void> {
    const changes = this.takeChanges();
    for (const [key, text] of changes.values) this.values.set(key, text);
    for (const [key, text] of changes.cachedValues) this.cachedValues.set(key, text);

    const writtenValues = [...this.values].filter(
      (pair): pair is [string, string] => pair[1] !== null,
    );
    const removedKeys = [...this.values].filter(([, text]) => text === null).map(([key]) => key);
    if (this.cachedValues.size > 0) await this.storage.multiRemove([...this.cachedValues.keys()]);
    if (writtenValues.length > 0) await this.storage.multiSet(writtenValues);
    if (removedKeys.length > 0) await this.storage.multiRemove(removedKeys);
    if (this.cachedValues.size > 0) await this.storage.multiSet([...this.cachedValues]);
    this.values.clear();
    this.cachedValues.clear();
  }
}
