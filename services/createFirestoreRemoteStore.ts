import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setLogLevel,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type FirestoreError,
  type FirestoreErrorCode,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import {
  RemoteStoreError,
  type RemoteDocument,
  type RemoteFailure,
  type RemotePage,
  type RemoteQuery,
  type RemoteStore,
} from './remoteStore';

export const REQUEST_TIMEOUT_MS = 45_000;

/** The lite SDK reports a network failure as 'unknown', so every other code is 'unavailable'. */
const FAILURE_BY_CODE: Partial<Record<FirestoreErrorCode, RemoteFailure>> = {
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  unauthenticated: 'unauthenticated',
};

/** Adds the timeout that the lite SDK lacks, and converts its errors. */
export function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RemoteStoreError('timeout', `No response in ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    Promise.resolve()
      .then(request)
      .then(resolve, ({ code, message }: FirestoreError) =>
        reject(new RemoteStoreError(FAILURE_BY_CODE[code] ?? 'unavailable', message)),
      )
      .finally(() => clearTimeout(timer));
  });
}

function buildQuery(
  firestore: Firestore,
  { collectionPath, filters, updatedAfter }: RemoteQuery,
): Query {
  const filteredQuery = query(
    collection(firestore, collectionPath),
    ...filters.map(({ field, values }) =>
      values.length === 1 ? where(field, '==', values[0]) : where(field, 'in', values),
    ),
  );
  if (updatedAfter === undefined) return filteredQuery;
  return query(
    filteredQuery,
    where('updatedAt', '>', Timestamp.fromMillis(updatedAfter)),
    orderBy('updatedAt'),
  );
}

function convertSnapshot(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const data = snapshot.data();
  const updatedAt = data.updatedAt instanceof Timestamp ? Math.ceil(data.updatedAt.toMillis()) : 0;
  return { data, updatedAt };
}

async function readPage(
  baseQuery: Query,
  pageSize: number,
  previousSnapshot?: QueryDocumentSnapshot,
): Promise<RemotePage> {
  const start = previousSnapshot ? [startAfter(previousSnapshot)] : [];
  const { docs } = await sendRequest(() => getDocs(query(baseQuery, ...start, limit(pageSize))));
  const lastSnapshot = docs[pageSize - 1];
  return {
    documents: docs.map(convertSnapshot),
    readNextPage: lastSnapshot ? () => readPage(baseQuery, pageSize, lastSnapshot) : null,
  };
}

/** `firestore` comes from firebase/firestore/lite, which has no cache or write queue of its own. */
export function createFirestoreRemoteStore(firestore: Firestore): RemoteStore {
  // The SDK warns of each refused request with its content. A refusal is a normal step of a merge.
  setLogLevel('error');
  return {
    getDocument: (path) =>
      sendRequest(async () => (await getDoc(doc(firestore, path))).data() ?? null),
    queryDocuments: (remoteQuery, pageSize) =>
      readPage(buildQuery(firestore, remoteQuery), pageSize),
    countDocuments: (remoteQuery) =>
      sendRequest(async () => (await getCount(buildQuery(firestore, remoteQuery))).data().count),
    commitWrites: (writes) =>
      sendRequest(() => {
        const batch = writeBatch(firestore);
        for (const { path, data } of writes) {
          batch.set(doc(firestore, path), { ...data, updatedAt: serverTimestamp() });
        }
        return batch.commit();
      }),
  };
}
