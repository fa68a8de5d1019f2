import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../emulators/emulatorSettings';
import { readEmulatorPorts } from './readEmulatorPorts';

function getAdminApp(): App {
  // Throws outside an emulator run, where the Admin SDK would contact Google.
  readEmulatorPorts();
  return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
}

/** Bypasses the rules. For tests in Node only. */
export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}
