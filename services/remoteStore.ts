import { AppError } from '../domain/errors/AppError';

/** Matches the documents whose `field` equals one of `values`, of which there are 1 to 30. */
type RemoteFilter = { readonly field: string; readonly values: readonly (string | null)[] };

export type RemoteQuery = {
  readonly collectionPath: string;
  readonly filters: readonly RemoteFilter[];
  /** When set, selects the documents with a later updatedAt, in that order. */
  readonly updatedAfter?: number;
};

export type RemoteDocument = {
  /** Unvalidated. */
  readonly data: unknown;
  /** Server time in milliseconds, rounded up. 0 for a document without the field. */
  readonly updatedAt: number;
};

export type RemotePage = {
  readonly documents: readonly RemoteDocument[];
  /** Null on the last page. */
  readonly readNextPage: (() => Promise<RemotePage>) | null;
};

export type RemoteWrite = { readonly path: string; readonly data: object };

/** Every method rejects with a RemoteStoreError, and has a timeout. */
export type RemoteStore = {
  /** Resolves to the unvalidated data of the document at `path`, or null when it does not exist. */
  getDocument(path: string): Promise<unknown>;
  queryDocuments(query: RemoteQuery, pageSize: number): Promise<RemotePage>;
  countDocuments(query: RemoteQuery): Promise<number>;
  /** Replaces the documents atomically, and sets each one's updatedAt to the server's time. */
  commitWrites(writes: readonly RemoteWrite[]): Promise<void>;
};

const MESSAGE_KEYS = {
  refused: 'common.errors.notAllowed',
  unauthenticated: 'auth.errors.signInRequired',
  unavailable: 'common.errors.offline',
  timeout: 'common.errors.timeout',
} as const;

/** After 'unavailable' or 'timeout', a write may or may not have been applied. */
export type RemoteFailure = keyof typeof MESSAGE_KEYS;

export class RemoteStoreError extends AppError {
  constructor(
    readonly failure: RemoteFailure,
    message: string,
  ) {
    super(message, MESSAGE_KEYS[failure]);
    this.name = 'RemoteStoreError';
  }
}

export function isRemoteFailure(error: unknown, failure: RemoteFailure): boolean {
  return error instanceof RemoteStoreError && error.failure === failure;
}

export const DEFAULT_PAGE_SIZE = 500;

/** Resolves to the unvalidated data of every document that matches `query`. */
export async function readAllDocuments(
  remoteStore: RemoteStore,
  query: RemoteQuery,
): Promise<unknown[]> {
  let page = await remoteStore.queryDocuments(query, DEFAULT_PAGE_SIZE);
  const documents = [...page.documents];
  while (page.readNextPage) {
    page = await page.readNextPage();
    documents.push(...page.documents);
  }
  return documents.map(({ data }) => data);
}

/** Resolves to null when the server refuses `request`. */
export function catchRefusal<Result>(request: Promise<Result>): Promise<Result | null> {
  return request.catch((error) => {
    if (isRemoteFailure(error, 'refused')) return null;
    throw error;
  });
}
