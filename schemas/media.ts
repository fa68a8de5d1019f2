/** firestore.rules enforces both limits. A whole file fits one 4 MiB gRPC message. */
export const MEDIA_CHUNK_BYTE_COUNT = 500_000;
export const MAX_MEDIA_CHUNK_COUNT = 8;
export const MAX_MEDIA_BYTE_COUNT = MEDIA_CHUNK_BYTE_COUNT * MAX_MEDIA_CHUNK_COUNT;

export const MEDIA_COLLECTION = 'media';
export const PDF_MIME_TYPE = 'application/pdf';

/** One document of the media collection. Every chunk repeats its file's metadata. */
export type MediaChunk<Bytes> = {
  readonly ownerId: string;
  readonly mediaId: string;
  readonly index: number;
  readonly chunkCount: number;
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Bytes;
};

/** The id holds ownerId, so no user can occupy the id of another user's chunk. */
export function getChunkId(ownerId: string, mediaId: string, index: number): string {
  return `${ownerId}_${mediaId}_${index}`;
}

/** Returns the id of every chunk that the file can have, so that deleting it needs no read. */
export function listChunkIds(ownerId: string, mediaId: string): string[] {
  return Array.from({ length: MAX_MEDIA_CHUNK_COUNT }, (_, index) =>
    getChunkId(ownerId, mediaId, index),
  );
}
