import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { PROJECT_ID, type EmulatorPorts } from './emulatorSettings';

type EmulatorAppOptions = {
  /** Each name has its own Firebase session. */
  readonly name: string;
  readonly host: string;
  readonly ports: EmulatorPorts;
  /** Defaults to memory. */
  readonly persistence?: Persistence;
};

export function createEmulatorApp({
  name,
  host,
  ports,
  persistence,
}: EmulatorAppOptions): FirebaseApp {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, name);
  connectAuthEmulator(initializeAuth(app, { persistence }), `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(app), host, ports.firestore);
  connectFunctionsEmulator(getFunctions(app), host, ports.functions);
  return app;
}
