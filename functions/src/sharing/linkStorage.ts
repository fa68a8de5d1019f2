import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { gunzipSync, gzipSync } from 'node:zlib';

import { AppError } from '../../../domain/errors/AppError';
import { joinChunks, type MediaFile } from '../../../domain/media/joinChunks';
import { listChunkIds, MEDIA_COLLECTION, type MediaChunk } from '../../../schemas/media';
import { sharedDocumentSchema, type SharedDocument } from '../../../schemas/sharedDocument';

const MAX_TEXT_LENGTH = 4_000_000;
/** Leaves room for the link's other fields within Firestore's 1 MiB per document. */
const MAX_COMPRESSED_BYTE_COUNT = 1_000_000;

export type MediaAddress = { readonly ownerId: string; readonly mediaId: string };

/** The document shareLinks/{token}. Only the server reads and writes it. */
export type StoredLink = MediaAddress &
  Pick<SharedDocument, 'kind' | 'title' | 'teamIds'> & {
    readonly workspaceId: string;
    readonly createdAt: number;
    readonly expiresAt: number;
    readonly compressedDocument: Uint8Array;
  };

export function getLinksReference(firestore: Firestore): CollectionReference<StoredLink> {
  return firestore.collection('shareLinks') as CollectionReference<StoredLink>;
}

export function compressDocument(document: SharedDocument): Uint8Array {
  const text = JSON.stringify(document);
  const bytes = text.length <= MAX_TEXT_LENGTH ? gzipSync(text) : null;
  if (bytes && bytes.length <= MAX_COMPRESSED_BYTE_COUNT) return bytes;
  throw new AppError(
    `document exceeds ${MAX_TEXT_LENGTH} characters or ${MAX_COMPRESSED_BYTE_COUNT} compressed bytes`,
    'sharing.errors.tooLarge',
  );
}

export function decompressDocument(bytes: Uint8Array): SharedDocument {
  return sharedDocumentSchema.parse(JSON.parse(gunzipSync(bytes).toString()));
}

/** Returns null unless the file is complete and starts with the PDF signature. */
export async function readPdf(
  firestore: Firestore,
  { ownerId, mediaId }: MediaAddress,
): Promise<MediaFile | null> {
  const { docs } = await firestore
    .collection(MEDIA_COLLECTION)
    .where('ownerId', '==', ownerId)
    .where('mediaId', '==', mediaId)
    .get();
  const file = joinChunks(docs.map((snapshot) => snapshot.data() as MediaChunk<Uint8Array>));
  return file && Buffer.from(file.bytes.subarray(0, 5)).toString() === '%PDF-' ? file : null;
}

/** Deletes the link and its PDF atomically. */
export async function deleteLink(
  firestore: Firestore,
  token: string,
  { ownerId, mediaId }: MediaAddress,
): Promise<void> {
  const batch = firestore.batch().delete(getLinksReference(firestore).doc(token));
  for (const chunkId of listChunkIds(ownerId, mediaId)) {
    batch.delete(firestore.collection(MEDIA_COLLECTION).doc(chunkId));
  }
  await batch.commit();
}
