import { sessionRunSchema, type SessionRun } from '../schemas/sessions';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJsonValue, writeJsonValue } from './jsonValues';
import { getUserPrefix } from './storageKeys';

function getSessionRunKey(userId: string): string {
  return `${getUserPrefix(userId)}sessionRun`;
}

export function readSessionRun(
  storage: KeyValueStorage,
  userId: string,
): Promise<SessionRun | null> {
  return readJsonValue(storage, getSessionRunKey(userId), sessionRunSchema);
}

export function writeSessionRun(
  storage: KeyValueStorage,
  userId: string,
  run: SessionRun | null,
): Promise<void> {
  const key = getSessionRunKey(userId);
  return run ? writeJsonValue(storage, key, run) : storage.multiRemove([key]);
}
