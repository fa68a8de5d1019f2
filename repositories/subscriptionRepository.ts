import { subscriptionCacheSchema, type SubscriptionCache } from '../schemas/entitlement';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readJsonValue, writeJsonValue } from './jsonValues';
import { getUserPrefix } from './storageKeys';

function getCacheKey(userId: string): string {
  return `${getUserPrefix(userId)}subscription`;
}

export function readSubscriptionCache(
  storage: KeyValueStorage,
  userId: string,
): Promise<SubscriptionCache | null> {
  return readJsonValue(storage, getCacheKey(userId), subscriptionCacheSchema);
}

export function writeSubscriptionCache(
  storage: KeyValueStorage,
  userId: string,
  cache: SubscriptionCache,
): Promise<void> {
  return writeJsonValue(storage, getCacheKey(userId), cache);
}
