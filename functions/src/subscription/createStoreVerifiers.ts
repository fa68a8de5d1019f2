import type { defineSecret } from 'firebase-functions/params';

import type { StoreVerifiers } from './StoreVerifiers';

export const STORE_SECRETS: readonly ReturnType<typeof defineSecret>[] = [];

export function createStoreVerifiers(): StoreVerifiers {
  return {};
}
