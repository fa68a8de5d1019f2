import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appLifecycle } from './appLifecycle';
import type { DeviceServices } from './AppServices';
import { systemClock } from './clock';
import { createConnectivity } from './connectivity';
import { dateInput } from './dateInput';
import { readDeviceId } from './deviceId';
import { filePicker } from './filePicker';
import { messageComposer } from './messageComposer';
import { pdfPrinter } from './pdfPrinter';
import { readRegion } from './region';
import { shareSheet } from './shareSheet';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    clock: systemClock,
    generateId: randomUUID,
    readDeviceId,
    region: readRegion(),
    connectivity: createConnectivity(),
    appLifecycle,
    dateInput,
    filePicker,
    pdfPrinter,
    shareSheet,
    messageComposer,
    viewCapture,
  };
}
