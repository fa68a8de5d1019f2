import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';

import type { KeyValueStorage } from '../services/keyValueStorage';

/** Returns null when `text` is not JSON that matches `schema`. */
export function parseJsonValue<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  const [, value] = attempt(() => schema.parse(JSON.parse(text)));
  return value;
}

/** Returns null for an absent or invalid value. Use it only for values that can be rebuilt. */
export async function readJsonValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : parseJsonValue(text, schema);
}

export function writeJsonValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
