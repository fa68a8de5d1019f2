import { AppError } from '../../domain/errors/AppError';
import type { AppStore } from '../AppState';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Resolves to null when the user cancels. A file above maxMegabytes is refused before it is read. */
export async function pickTextFile(
  store: AppStore,
  maxMegabytes: number,
): Promise<{ name: string; text: string } | null> {
  const file = await store.services.filePicker.pickFile();
  if (!file) return null;
  if (file.byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new AppError(
      `byteCount ${file.byteCount} exceeds maxMegabytes ${maxMegabytes}`,
      'common.errors.fileTooLarge',
      { maxMegabytes },
    );
  }
  const text = await file.readText().catch((error: unknown) => {
    throw new AppError(
      `readText failed for "${file.name}": ${String(error)}`,
      'common.errors.fileUnreadable',
    );
  });
  return { name: file.name, text };
}
