import type { FirebaseApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { BackendServices } from './AppServices';
import { createCallableFunctions } from './createCallableFunctions';
import { createFirebaseAuth } from './createFirebaseAuth';
import { createFirestoreRemoteStore } from './createFirestoreRemoteStore';
import { createFirestoreMediaStore } from './mediaStore';

/** The entry point calls initializeAuth on `app` first, which chooses how the session persists. */
export function createBackendServices(app: FirebaseApp, generateId: () => string): BackendServices {
  const auth = createFirebaseAuth(getAuth(app));
  return {
    auth,
    remoteStore: createFirestoreRemoteStore(getFirestore(app)),
    serverFunctions: createCallableFunctions(getFunctions(app)),
    mediaStore: createFirestoreMediaStore(getFirestore(app), auth, generateId),
  };
}
