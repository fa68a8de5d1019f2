import { FirebaseAuthError } from 'firebase-admin/auth';

/** The rejection handler of an Auth lookup. Returns null for an unknown user, and rethrows the rest. */
export function ignoreMissingUser(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}
