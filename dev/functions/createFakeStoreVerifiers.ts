import type { StoreVerifiers } from '../../functions/src/subscription/StoreVerifiers';

export function createFakeStoreVerifiers(): StoreVerifiers {
  return {};
}
