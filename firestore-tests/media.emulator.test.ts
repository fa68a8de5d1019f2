import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
} from 'firebase/firestore/lite';
import { randomBytes } from 'node:crypto';

import { getAdminFirestore } from '../dev/testing/emulators/adminServices';
import {
  createEmulatorStore,
  createUserStore,
  getIdentity,
} from '../dev/testing/emulators/createEmulatorStore';
import {
  getChunkId,
  MAX_MEDIA_BYTE_COUNT,
  MAX_MEDIA_CHUNK_COUNT,
  MEDIA_CHUNK_BYTE_COUNT,
} from '../schemas/media';

const DENIED = { code: 'permission-denied' };

// The SDK logs every denial that these tests expect.
setLogLevel('error');

let owner, stranger, ownerId;
beforeAll(async () => {
  [owner, stranger] = await Promise.all([createUserStore(), createUserStore()]);
  ownerId = getIdentity(owner).userId;
});

const getStoreFirestore = (store) => getFirestore(store.services.firebaseApp);
const createBytes = (byteCount) => Bytes.fromUint8Array(new Uint8Array(byteCount));

/** Writes a valid chunk of `owner`, apart from `changes`, as the user of `store`. Returns its path. */
async function writeChunk(store, changes = {}, chunkId = undefined) {
  const chunk = {
    ownerId,
    mediaId: crypto.randomUUID(),
    index: 0,
    chunkCount: 1,
    name: 'Report.pdf',
    mimeType: 'application/pdf',
    bytes: createBytes(10),
    createdAt: serverTimestamp(),
    ...changes,
  };
  const path = `media/${chunkId ?? getChunkId(chunk.ownerId, chunk.mediaId, chunk.index)}`;
  await setDoc(doc(getStoreFirestore(store), path), chunk);
  return path;
}

describe('the media rules', () => {
  it('let the owner create and read a chunk at the limits', async () => {
    const path = await writeChunk(owner, {
      index: MAX_MEDIA_CHUNK_COUNT - 1,
      chunkCount: MAX_MEDIA_CHUNK_COUNT,
      bytes: createBytes(MEDIA_CHUNK_BYTE_COUNT),
    });

    expect((await getDoc(doc(getStoreFirestore(owner), path))).exists()).toBe(true);
  });

  it.each([
    ['an unlisted field', { isPublic: true }],
    ['too many bytes', { bytes: createBytes(MEDIA_CHUNK_BYTE_COUNT + 1) }],
    ['text in place of bytes', { bytes: 'text' }],
    ['too many chunks', { chunkCount: MAX_MEDIA_CHUNK_COUNT + 1 }],
    ['an index beyond chunkCount', { index: 1 }],
    ['a type other than PDF', { mimeType: 'text/html' }],
    ['a createdAt that would evade the purge', { createdAt: Timestamp.fromMillis(4e12) }],
  ])('deny a chunk with %s', async (_name, changes) => {
    await expect(writeChunk(owner, changes)).rejects.toMatchObject(DENIED);
  });

  it('deny a chunk in the name of another user', async () => {
    await expect(writeChunk(stranger)).rejects.toMatchObject(DENIED);
  });

  it('deny a chunk under the id of another user’s chunk', async () => {
    const changes = { ownerId: getIdentity(stranger).userId, mediaId: 'file' };

    await expect(
      writeChunk(stranger, changes, getChunkId(ownerId, 'file', 0)),
    ).rejects.toMatchObject(DENIED);
  });

  it('deny a chunk without a sign-in', async () => {
    await expect(writeChunk(await createEmulatorStore())).rejects.toMatchObject(DENIED);
  });

  it('deny overwriting a chunk', async () => {
    await writeChunk(owner, { mediaId: 'written-once' });

    await expect(writeChunk(owner, { mediaId: 'written-once' })).rejects.toMatchObject(DENIED);
  });

  it.each([
    ['reading', getDoc],
    ['deleting', deleteDoc],
  ])('deny %s another user’s chunk', async (_name, accessDocument) => {
    const path = await writeChunk(owner);

    await expect(accessDocument(doc(getStoreFirestore(stranger), path))).rejects.toMatchObject(
      DENIED,
    );
  });
});

describe('the share link rules', () => {
  it('deny listing links', async () => {
    await expect(getDocs(collection(getStoreFirestore(owner), 'shareLinks'))).rejects.toMatchObject(
      DENIED,
    );
  });

  it('deny writing a link', async () => {
    await expect(
      setDoc(doc(getStoreFirestore(owner), 'shareLinks/token'), { ownerId }),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('the Firestore MediaStore', () => {
  const createFile = (byteCount) => ({
    name: 'Zieliński.pdf',
    mimeType: 'application/pdf',
    bytes: new Uint8Array(randomBytes(byteCount)),
  });

  it.each([0, MEDIA_CHUNK_BYTE_COUNT + 1, MAX_MEDIA_BYTE_COUNT])(
    'returns a file of %i bytes unchanged',
    async (byteCount) => {
      const { mediaStore } = owner.services;
      const file = createFile(byteCount);

      const { name, bytes } = await mediaStore.get(await mediaStore.put(file));

      expect([name, Buffer.compare(bytes, file.bytes)]).toEqual([file.name, 0]);
    },
  );

  it('refuses a file above the limit', async () => {
    await expect(
      owner.services.mediaStore.put(createFile(MAX_MEDIA_BYTE_COUNT + 1)),
    ).rejects.toMatchObject({ messageKey: 'sharing.errors.tooLarge' });
  });

  it('removes every chunk of a file', async () => {
    const mediaId = await owner.services.mediaStore.put(createFile(MEDIA_CHUNK_BYTE_COUNT + 1));

    await owner.services.mediaStore.remove(mediaId);

    expect(
      (await getAdminFirestore().collection('media').where('mediaId', '==', mediaId).get()).size,
    ).toBe(0);
  });

  it('returns null for another user’s file', async () => {
    const mediaId = await owner.services.mediaStore.put(createFile(10));

    expect(await stranger.services.mediaStore.get(mediaId)).toBeNull();
  });
});
