import { concatBytes } from '@noble/hashes/utils.js';

import type { MediaChunk } from '../../schemas/media';

export type MediaFile = {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
};

/** Reassembles a file from its chunks in any order. Returns null when one is missing. */
export function joinChunks(chunks: readonly MediaChunk<Uint8Array>[]): MediaFile | null {
  const sortedChunks = [...chunks].sort((left, right) => left.index - right.index);
  const [firstChunk] = sortedChunks;
  if (firstChunk?.chunkCount !== chunks.length) return null;
  const bytes = concatBytes(...sortedChunks.map((chunk) => chunk.bytes));
  return { name: firstChunk.name, mimeType: firstChunk.mimeType, bytes };
}
