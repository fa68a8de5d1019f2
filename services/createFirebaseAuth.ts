import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth as FirebaseAuth,
  type UserCredential,
} from 'firebase/auth';
import type { ParseKeys } from 'i18next';

import { AppError } from '../domain/errors/AppError';
import type { Auth, AuthUser } from './auth';

const AUTH_TIMEOUT_MS = 20_000;

const MESSAGE_KEYS: Readonly<Record<string, ParseKeys>> = {
  'auth/invalid-credential': 'auth.errors.wrongCredentials',
  'auth/wrong-password': 'auth.errors.wrongCredentials',
  'auth/user-not-found': 'auth.errors.wrongCredentials',
  'auth/invalid-email': 'common.validation.email',
  'auth/email-already-in-use': 'auth.errors.emailInUse',
  'auth/weak-password': 'auth.errors.weakPassword',
  'auth/password-does-not-meet-requirements': 'auth.errors.weakPassword',
  'auth/user-disabled': 'auth.errors.disabled',
  'auth/too-many-requests': 'auth.errors.tooManyAttempts',
  'auth/network-request-failed': 'common.errors.offline',
};

const EXPIRED_SESSION_CODES = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
];

function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

export function createFirebaseAuth(auth: FirebaseAuth, timeoutMs = AUTH_TIMEOUT_MS): Auth {
  async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      return await withTimeout(request, timeoutMs);
    } catch (error) {
      if (error instanceof TimeoutError)
        throw new AppError(`Auth request exceeded ${timeoutMs} ms`, 'common.errors.timeout');
      if (!(error instanceof FirebaseError)) throw error;
      throw new AppError(error.message, MESSAGE_KEYS[error.code] ?? 'common.errors.unexpected');
    }
  }

  async function runSignIn(request: () => Promise<UserCredential>): Promise<AuthUser> {
    const { user } = await runRequest(request);
    return { id: user.uid, email: user.email ?? '' };
  }

  return {
    getSessionUserId: () =>
      runRequest(async () => {
        await auth.authStateReady();
        try {
          await auth.currentUser?.getIdToken();
        } catch (error) {
          if (hasErrorCode(error, EXPIRED_SESSION_CODES)) return null;
          throw error;
        }
        return auth.currentUser?.uid ?? null;
      }),
    signUp: ({ email, password }) =>
      runSignIn(() => createUserWithEmailAndPassword(auth, email, password)),
    signIn: ({ email, password }) =>
      runSignIn(() => signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: (customToken) => runSignIn(() => signInWithCustomToken(auth, customToken)),
    sendPasswordReset: (email) =>
      runRequest(() =>
        sendPasswordResetEmail(auth, email).catch((error: unknown) => {
          if (!hasErrorCode(error, ['auth/user-not-found'])) throw error;
        }),
      ),
    signOut: () => signOut(auth),
  };
}
