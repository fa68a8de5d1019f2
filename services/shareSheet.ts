import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export type SharedFile = {
  readonly name: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
};

export type ShareSheet = {
  shareFile(file: SharedFile): Promise<void>;
  shareText(message: string): Promise<void>;
};

export const shareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
