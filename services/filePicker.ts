import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type PickedFile = {
  readonly name: string;
  readonly byteCount: number;
  readText(): Promise<string>;
};

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

export const filePicker: FilePicker = {
  async pickFile() {
    // Providers label CSV and iCalendar files inconsistently, so no MIME type is filtered out.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },
};
