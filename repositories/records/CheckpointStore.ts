import { xor } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';

import type { CollectionName } from '../../schemas/collections';
import { timestampSchema } from '../../schemas/primitives';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { readJsonValue } from '../jsonValues';

const checkpointSchema = z.object({
  /** By collection and scope, the server time up to which every document has been pulled. */
  cursors: z.record(z.string(), z.record(z.string(), timestampSchema)),
  /** The latest server time in any pulled document, and the device's time when it was pulled. */
  watermark: z.object({ updatedAt: timestampSchema, pulledAt: timestampSchema }).nullable(),
  /** The role and teams to which the stored records were last restricted. */
  accessKey: z.string().nullable(),
  /** The pages that could not be read when the cursors were last reset. */
  unreadableKeys: z.array(z.string()),
  lastSyncedAt: timestampSchema.nullable(),
});
export type Checkpoint = Readonly<z.infer<typeof checkpointSchema>>;

const EMPTY_CHECKPOINT: Checkpoint = {
  cursors: {},
  watermark: null,
  accessKey: null,
  unreadableKeys: [],
  lastSyncedAt: null,
};

/** How far a workspace has been pulled. Losing it only makes the next pull start over. */
export class CheckpointStore {
  value = EMPTY_CHECKPOINT;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly flushRecords: () => Promise<void>,
  ) {}

  async load(): Promise<void> {
    const stored = await readJsonValue(this.storage, this.key, checkpointSchema).catch(() => null);
    this.value = stored ?? EMPTY_CHECKPOINT;
  }

  update(changes: Partial<Checkpoint>): void {
    this.value = { ...this.value, ...changes };
  }

  /** Writes the records first, so that a stored cursor never passes an unstored record. */
  async save(): Promise<void> {
    const text = JSON.stringify(this.value);
    await this.flushRecords();
    await this.storage.setItem(this.key, text);
  }

  /**
   * Resets the collection's cursors when one of its pages became unreadable or readable again, since
   * the device then lacks records or holds stale ones. Returns the number of newly unreadable pages.
   */
  trackPages(
    collection: CollectionName,
    keys: readonly string[],
    unreadableKeys: readonly string[],
  ): number {
    const knownKeys = this.value.unreadableKeys.filter((key) => keys.includes(key));
    const changedKeys = xor(knownKeys, unreadableKeys);
    if (changedKeys.length === 0) return 0;
    this.update({
      cursors: omit(this.value.cursors, [collection]),
      accessKey: null,
      unreadableKeys: xor(this.value.unreadableKeys, changedKeys),
    });
    return unreadableKeys.filter((key) => !knownKeys.includes(key)).length;
  }
}
