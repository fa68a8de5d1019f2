import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export type ViewCapture = {
  capturePng(view: View): Promise<Uint8Array>;
};

export const viewCapture: ViewCapture = {
  async capturePng(view) {
    const file = new File(await captureRef(view, { format: 'png' }));
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
