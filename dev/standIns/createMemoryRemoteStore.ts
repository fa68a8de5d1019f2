import type { Account } from '../../schemas/account';
import type { RemoteStore } from '../../services/remoteStore';

export function createMemoryRemoteStore(_account: Account | null): RemoteStore {
  return {
    getDocument: async () => null,
    queryDocuments: async () => ({ documents: [], readNextPage: null }),
    countDocuments: async () => 0,
    commitWrites: async () => {},
  };
}
