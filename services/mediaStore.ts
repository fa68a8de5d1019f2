import { range } from 'es-toolkit/math';
import {
  Bytes,
  collection,
  doc,
  getDocs,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';

import { AppError } from '../domain/errors/AppError';
import { joinChunks, type MediaFile } from '../domain/media/joinChunks';
import {
  getChunkId,
  listChunkIds,
  MAX_MEDIA_BYTE_COUNT,
  MEDIA_CHUNK_BYTE_COUNT,
  MEDIA_COLLECTION,
  type MediaChunk,
} from '../schemas/media';
import type { Auth } from './auth';
import { sendRequest } from './createFirestoreRemoteStore';
import { RemoteStoreError } from './remoteStore';

/** Holds the signed-in user's files. No user can read another user's file. */
export type MediaStore = {
  /** Resolves to the id of the stored file. Rejects above MAX_MEDIA_BYTE_COUNT. */
  put(file: MediaFile): Promise<string>;
  get(id: string): Promise<MediaFile | null>;
  remove(id: string): Promise<void>;
};

/** Stores a file as chunks, in one atomic batch, so a failed upload leaves no partial file. */
export function createFirestoreMediaStore(
  firestore: Firestore,
  auth: Pick<Auth, 'getSessionUserId'>,
  generateId: () => string,
): MediaStore {
  const chunks = collection(firestore, MEDIA_COLLECTION);

  async function getOwnerId(): Promise<string> {
    const userId = await auth.getSessionUserId();
    if (userId === null) throw new RemoteStoreError('unauthenticated', 'The session has no user');
    return userId;
  }

  return {
    async put({ name, mimeType, bytes }) {
      if (bytes.length > MAX_MEDIA_BYTE_COUNT) {
        throw new AppError(
          `bytes.length ${bytes.length} exceeds ${MAX_MEDIA_BYTE_COUNT}`,
          'sharing.errors.tooLarge',
        );
      }
      const ownerId = await getOwnerId();
      const mediaId = generateId();
      const chunkCount = Math.max(1, Math.ceil(bytes.length / MEDIA_CHUNK_BYTE_COUNT));
      const batch = writeBatch(firestore);
      for (const index of range(chunkCount)) {
        const offset = index * MEDIA_CHUNK_BYTE_COUNT;
        const chunk: MediaChunk<Bytes> = {
          ownerId,
          mediaId,
          index,
          chunkCount,
          name,
          mimeType,
          bytes: Bytes.fromUint8Array(bytes.subarray(offset, offset + MEDIA_CHUNK_BYTE_COUNT)),
        };
        const reference = doc(chunks, getChunkId(ownerId, mediaId, index));
        batch.set(reference, { ...chunk, createdAt: serverTimestamp() });
      }
      await sendRequest(() => batch.commit());
      return mediaId;
    },

    async get(id) {
      const filters = [where('ownerId', '==', await getOwnerId()), where('mediaId', '==', id)];
      const { docs } = await sendRequest(() => getDocs(query(chunks, ...filters)));
      return joinChunks(
        docs.map((snapshot) => {
          const chunk = snapshot.data() as MediaChunk<Bytes>;
          return { ...chunk, bytes: chunk.bytes.toUint8Array() };
        }),
      );
    },

    async remove(id) {
      const batch = writeBatch(firestore);
      for (const chunkId of listChunkIds(await getOwnerId(), id))
        batch.delete(doc(chunks, chunkId));
      await sendRequest(() => batch.commit());
    },
  };
}
