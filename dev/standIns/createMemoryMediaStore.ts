import { AppError } from '../../domain/errors/AppError';
import type { MediaFile } from '../../domain/media/joinChunks';
import type { MediaStore } from '../../services/mediaStore';

export type MemoryMediaStore = MediaStore & {
  readonly files: Map<string, MediaFile>;
  /** While true, put rejects. */
  isFailing: boolean;
};

export function createMemoryMediaStore(): MemoryMediaStore {
  const files = new Map<string, MediaFile>();
  let fileCount = 0;
  const mediaStore: MemoryMediaStore = {
    files,
    isFailing: false,
    async put(file) {
      if (mediaStore.isFailing) throw new AppError('isFailing is true', 'common.errors.unexpected');
      fileCount += 1;
      files.set(`media-${fileCount}`, file);
      return `media-${fileCount}`;
    },
    get: async (id) => files.get(id) ?? null,
    remove: async (id) => void files.delete(id),
  };
  return mediaStore;
}
