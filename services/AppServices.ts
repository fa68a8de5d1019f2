import type { Region } from '../schemas/region';
import type { AppLifecycle } from './appLifecycle';
import type { Auth } from './auth';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateInput } from './dateInput';
import type { FilePicker } from './filePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaStore } from './mediaStore';
import type { MessageComposer } from './messageComposer';
import type { PdfPrinter } from './pdfPrinter';
import type { RemoteStore } from './remoteStore';
import type { ServerFunctions } from './serverFunctions';
import type { ShareSheet } from './shareSheet';
import type { ViewCapture } from './viewCapture';

export type DeviceServices = {
  readonly storage: KeyValueStorage;
  readonly clock: Clock;
  /** Returns a random lower-case UUID. */
  readonly generateId: () => string;
  readonly readDeviceId: () => Promise<string>;
  readonly region: Region;
  readonly connectivity: Connectivity;
  readonly appLifecycle: AppLifecycle;
  readonly dateInput: DateInput;
  readonly filePicker: FilePicker;
  readonly pdfPrinter: PdfPrinter;
  readonly shareSheet: ShareSheet;
  readonly messageComposer: MessageComposer;
  readonly viewCapture: ViewCapture;
};

export type BackendServices = {
  readonly auth: Auth;
  readonly remoteStore: RemoteStore;
  readonly serverFunctions: ServerFunctions;
  readonly mediaStore: MediaStore;
};

/** Every capability outside the app's own code. An entry point creates it and passes it to App. */
export type AppServices = DeviceServices & BackendServices & { readonly billing: Billing };
