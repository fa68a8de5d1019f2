import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type SharedFile = {
  /** A file name with its extension, from which iOS derives the type. See buildFileName. */
  readonly name: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
};

/** Both methods resolve whether the user completes or dismisses the sheet. */
export type ShareSheet = {
  shareFile(file: SharedFile): Promise<void>;
  shareText(message: string): Promise<void>;
};

/** expo-file-system leaves these unencoded in a file URI, and Android's java.net.URI rejects them. */
const INVALID_URI_CHARACTERS = /[[\]^|]/g;

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, name.replace(INVALID_URI_CHARACTERS, '-'));
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
