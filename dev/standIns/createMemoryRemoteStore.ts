import type { Account } from '../../schemas/account';
import { systemClock, type Clock } from '../../services/clock';
import {
  RemoteStoreError,
  type RemoteDocument,
  type RemotePage,
  type RemoteQuery,
  type RemoteStore,
  type RemoteWrite,
} from '../../services/remoteStore';

type DocumentData = Readonly<Record<string, unknown>>;
type StoredDocument = RemoteDocument & { readonly data: DocumentData };

export type MemoryRemoteStore = RemoteStore & {
  /** By path. */
  readonly documents: Map<string, StoredDocument>;
  /** Writes as the server does, without checks. */
  setDocument(path: string, data: object): void;
  /** Decides which further writes are refused. It stands in for the role and field rules. */
  isRefused: (write: RemoteWrite) => boolean;
};

function splitIntoPages(documents: readonly RemoteDocument[], pageSize: number): RemotePage {
  return {
    documents: documents.slice(0, pageSize),
    readNextPage:
      documents.length < pageSize
        ? null
        : async () => splitIntoPages(documents.slice(pageSize), pageSize),
  };
}

/**
 * Holds the memberships of `account`, and enforces the revision, owner and purge rules. A workspace
 * that it does not hold is unreachable, so that a scripted one is not taken for a removal.
 */
export function createMemoryRemoteStore(
  account: Account | null,
  clock: Clock = systemClock,
): MemoryRemoteStore {
  const documents = new Map<string, StoredDocument>();

  const listDocuments = ({
    collectionPath,
    filters,
    updatedAfter,
  }: RemoteQuery): StoredDocument[] =>
    [...documents]
      .filter(([path]) => path.startsWith(`${collectionPath}/`))
      .map(([, document]) => document)
      .filter(
        ({ data, updatedAt }) =>
          updatedAt > (updatedAfter ?? -Infinity) &&
          filters.every(({ field, values }) => values.includes(data[field] as string)),
      )
      .sort((left, right) => left.updatedAt - right.updatedAt);

  const isValidWrite = (write: RemoteWrite): boolean => {
    const data = write.data as DocumentData;
    const stored = documents.get(write.path)?.data ?? { ...data, revision: 0 };
    const original = documents.get(write.path.replace(/_[^/]*$/, ''))?.data;
    return (
      !original?.purgedAt &&
      data.revision === Number(stored.revision) + 1 &&
      ['ownerId', 'createdBy'].every((field) => data[field] === stored[field]) &&
      !remoteStore.isRefused(write)
    );
  };

  const remoteStore: MemoryRemoteStore = {
    documents,
    isRefused: () => false,
    setDocument(path, data) {
      documents.set(path, { data: data as DocumentData, updatedAt: clock.getTime() });
    },
    async getDocument(path) {
      const [workspacePath] = /^workspaces\/[^/]+/.exec(path) ?? [];
      if (workspacePath && !documents.has(workspacePath)) {
        throw new RemoteStoreError('unavailable', `${workspacePath} is not in the memory store`);
      }
      return documents.get(path)?.data ?? null;
    },
    queryDocuments: async (query, pageSize) => splitIntoPages(listDocuments(query), pageSize),
    countDocuments: async (query) => listDocuments(query).length,
    async commitWrites(writes) {
      if (!writes.every(isValidWrite)) throw new RemoteStoreError('refused', 'Invalid write');
      for (const { path, data } of writes) remoteStore.setDocument(path, data);
    },
  };

  for (const { workspace, member, colleagues } of account?.memberships ?? []) {
    remoteStore.setDocument(`workspaces/${workspace.id}`, workspace);
    for (const each of [member, ...colleagues]) {
      remoteStore.setDocument(`workspaces/${workspace.id}/members/${each.userId}`, each);
    }
  }
  return remoteStore;
}

/** Does what the registerTeam function does to the member document of userId. */
export function assignTeam(
  remoteStore: MemoryRemoteStore,
  userId: string,
  { workspaceId, teamId }: { readonly workspaceId: string; readonly teamId: string },
): void {
  const path = `workspaces/${workspaceId}/members/${userId}`;
  const member = remoteStore.documents.get(path)?.data;
  if (!member) return;
  remoteStore.setDocument(path, { ...member, teamIds: [...(member.teamIds as string[]), teamId] });
}
