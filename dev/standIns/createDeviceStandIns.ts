import type { Region } from '../../schemas/region';
import type { DeviceServices } from '../../services/AppServices';
import type { DateInput } from '../../services/dateInput';
import type { PickedFile } from '../../services/filePicker';
import type { PrintJob } from '../../services/pdfPrinter';
import type { SharedFile } from '../../services/shareSheet';
import { createManualClock, type ManualClock } from './createManualClock';
import { createMemoryStorage, type MemoryStorage } from './createMemoryStorage';
import { createSwitch, type Switch } from './createSwitch';

/** Device services that run in any JavaScript runtime, and record what the app hands to the system. */
export type DeviceStandIns = DeviceServices & {
  readonly storage: MemoryStorage;
  readonly clock: ManualClock;
  readonly connectivity: Switch;
  readonly appLifecycle: Switch;
  readonly printJobs: PrintJob[];
  readonly sharedFiles: SharedFile[];
  readonly sharedTexts: string[];
  readonly composedMessages: { phoneNumber: string; text: string }[];
  /** pickFile takes the first of these. While it is empty, the user cancels. */
  readonly filesToPick: PickedFile[];
};

export type DeviceStandInOptions = {
  readonly storage?: MemoryStorage;
  readonly clock?: ManualClock;
  readonly deviceId?: string;
  readonly isOnline?: boolean;
  readonly region?: Partial<Region>;
  readonly dateInput?: DateInput;
};

export function createPickedFile(name: string, text: string): PickedFile {
  return { name, byteCount: new TextEncoder().encode(text).length, readText: async () => text };
}

export function createDeviceStandIns(options: DeviceStandInOptions = {}): DeviceStandIns {
  const deviceId = options.deviceId ?? crypto.randomUUID().slice(-12);
  const standIns: DeviceStandIns = {
    storage: options.storage ?? createMemoryStorage(),
    clock: options.clock ?? createManualClock(),
    generateId: () => crypto.randomUUID(),
    readDeviceId: async () => deviceId,
    region: {
      locale: 'en-GB',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: true,
      firstWeekday: 1,
      paperSize: 'a4',
      ...options.region,
    },
    connectivity: createSwitch(options.isOnline ?? false),
    appLifecycle: createSwitch(true),
    dateInput: options.dateInput ?? { presentation: 'inline', Picker: () => null },
    printJobs: [],
    sharedFiles: [],
    sharedTexts: [],
    composedMessages: [],
    filesToPick: [],
    filePicker: { pickFile: async () => standIns.filesToPick.shift() ?? null },
    pdfPrinter: {
      async printPdf(job) {
        standIns.printJobs.push(job);
        return new TextEncoder().encode('%PDF-1.4\n%%EOF\n');
      },
    },
    shareSheet: {
      shareFile: async (file) => void standIns.sharedFiles.push(file),
      shareText: async (text) => void standIns.sharedTexts.push(text),
    },
    messageComposer: {
      async composeMessage(phoneNumber, text) {
        standIns.composedMessages.push({ phoneNumber, text });
        return 'sent';
      },
    },
    viewCapture: { capturePng: async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47) },
  };
  return standIns;
}
