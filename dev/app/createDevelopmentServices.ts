import AsyncStorage from '@react-native-async-storage/async-storage';
import { mapValues } from 'es-toolkit/object';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { AppError } from '../../domain/errors/AppError';
import type { AppServices } from '../../services/AppServices';
import { createBackendServices } from '../../services/createBackendServices';
import { createDeviceServices } from '../../services/createDeviceServices';
import { RemoteStoreError } from '../../services/remoteStore';
import { createEmulatorApp } from '../emulators/createEmulatorApp';
import { DEVELOPMENT_PORTS } from '../emulators/emulatorSettings';
import { createBrowserStandIns } from '../standIns/createBrowserStandIns';
import { createFakeBilling, type FakeBilling } from '../standIns/createFakeBilling';
import { createSwitch, type Switch } from '../standIns/createSwitch';

export type DevelopmentServices = AppServices & {
  readonly billing: FakeBilling;
  readonly offlineSwitch: Switch;
  readonly mediaFailureSwitch: Switch;
};

/** Returns `service` with methods that reject with `error` while failureSwitch is on. */
function addFailureSwitch<Service extends object>(
  service: Service,
  failureSwitch: Switch,
  error: Error,
): Service {
  return mapValues(
    service,
    (method) =>
      (...parameters: unknown[]) =>
        failureSwitch.get()
          ? Promise.reject(error)
          : (method as (...values: unknown[]) => unknown)(...parameters),
  ) as Service;
}

/** A phone cannot reach 127.0.0.1, so the emulators are addressed like the bundler. */
function getEmulatorHost(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

/** The real services on the emulators. Expo Go lacks store billing, and a browser lacks more. */
export function createDevelopmentServices(): DevelopmentServices {
  const isBrowser = Platform.OS === 'web';
  const device = { ...createDeviceServices(), ...(isBrowser && createBrowserStandIns()) };
  const firebaseApp = createEmulatorApp({
    name: 'development',
    host: getEmulatorHost(),
    ports: DEVELOPMENT_PORTS,
    persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  });
  const backend = createBackendServices(firebaseApp, device.generateId);

  const offlineSwitch = createSwitch(false);
  const mediaFailureSwitch = createSwitch(false);
  const connectivity = createSwitch(true);
  let isConnected = true;
  const updateConnectivity = (): void => connectivity.set(isConnected && !offlineSwitch.get());
  offlineSwitch.subscribe(updateConnectivity);
  device.connectivity.subscribe((isOnline) => {
    isConnected = isOnline;
    updateConnectivity();
  });

  const offlineError = new RemoteStoreError('unavailable', 'offlineSwitch is on');
  const mediaError = new AppError('mediaFailureSwitch is on', 'common.errors.unexpected');
  const mediaStore = addFailureSwitch(backend.mediaStore, mediaFailureSwitch, mediaError);
  return {
    ...device,
    connectivity,
    auth: {
      ...addFailureSwitch(backend.auth, offlineSwitch, offlineError),
      signOut: backend.auth.signOut,
    },
    remoteStore: addFailureSwitch(backend.remoteStore, offlineSwitch, offlineError),
    serverFunctions: addFailureSwitch(backend.serverFunctions, offlineSwitch, offlineError),
    mediaStore: addFailureSwitch(mediaStore, offlineSwitch, offlineError),
    billing: createFakeBilling(),
    offlineSwitch,
    mediaFailureSwitch,
  };
}
