import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { DeviceServices } from '../../services/AppServices';
import { createBrowserFileServices } from './createBrowserFileServices';
import { createDeviceStandIns } from './createDeviceStandIns';
import { textDateInput } from './TextDatePicker';

const DEVICE_ID_KEY = 'dev/deviceId';

/** Replaces the device services that the browser preview lacks. */
export function createBrowserStandIns(): Partial<DeviceServices> {
  const standIns = createDeviceStandIns({
    deviceId: localStorage.getItem(DEVICE_ID_KEY) ?? undefined,
  });
  return {
    ...createBrowserFileServices(),
    dateInput: textDateInput,
    async readDeviceId() {
      const deviceId = await standIns.readDeviceId();
      localStorage.setItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
    filePicker: {
      async pickFile() {
        const file = (await getDocumentAsync()).assets?.[0]?.file;
        return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
      },
    },
    messageComposer: {
      composeMessage: async (phoneNumber, text) =>
        confirm(`To ${phoneNumber}\n\n${text}`) ? 'sent' : 'cancelled',
    },
    viewCapture: {
      async capturePng(view) {
        const response = await fetch(await captureRef(view, { result: 'data-uri' }));
        return new Uint8Array(await response.arrayBuffer());
      },
    },
  };
}
