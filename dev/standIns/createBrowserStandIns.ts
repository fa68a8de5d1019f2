import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import type { DeviceServices } from '../../services/AppServices';
import { createDeviceStandIns } from './createDeviceStandIns';
import { textDateInput } from './TextDatePicker';

const DEVICE_ID_KEY = 'dev/deviceId';

function createObjectUrl(content: string | Uint8Array, type: string): string {
  return URL.createObjectURL(new Blob([content as BlobPart], { type }));
}

/** Replaces the device services that the browser preview lacks. */
export function createBrowserStandIns(): Partial<DeviceServices> {
  const standIns = createDeviceStandIns({
    deviceId: localStorage.getItem(DEVICE_ID_KEY) ?? undefined,
  });
  return {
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
    pdfPrinter: {
      /** A page cannot produce PDF bytes, so the document opens in a tab and the PDF is empty. */
      printPdf(job) {
        open(createObjectUrl(job.html, 'text/html;charset=utf-8'));
        return standIns.pdfPrinter.printPdf(job);
      },
    },
    shareSheet: {
      async shareFile({ name, mimeType, content }) {
        Object.assign(document.createElement('a'), {
          download: name,
          href: createObjectUrl(content, mimeType),
        }).click();
      },
      shareText: async (message) => void prompt('Share', message),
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
