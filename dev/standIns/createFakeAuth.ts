import { AppError } from '../../domain/errors/AppError';
import type { Account } from '../../schemas/account';
import type { Auth, AuthUser } from '../../services/auth';
import { SAMPLE_MEMBERS } from '../seed/sampleAccounts';

export const SAMPLE_PASSWORD = 'touchline';

export type FakeAuth = Auth & {
  /** Set it to null to expire the session. */
  sessionUserId: string | null;
  readonly passwordResetEmails: string[];
};

/** Knows the sample club's members, who all have SAMPLE_PASSWORD. A custom token is an address. */
export function createFakeAuth(account: Account | null): FakeAuth {
  const userIds = new Map(
    Object.values(SAMPLE_MEMBERS).map(({ email, userId }) => [email, userId]),
  );
  const passwords = new Map([...userIds.keys()].map((email) => [email, SAMPLE_PASSWORD]));

  function startSession(email: string): AuthUser {
    auth.sessionUserId = userIds.get(email) ?? `user-${email}`;
    return { id: auth.sessionUserId, email };
  }

  const auth: FakeAuth = {
    sessionUserId: account?.user.id ?? null,
    passwordResetEmails: [],
    getSessionUserId: async () => auth.sessionUserId,
    async signUp({ email, password }) {
      if (passwords.has(email)) throw new AppError(`${email} exists`, 'auth.errors.emailInUse');
      passwords.set(email, password);
      return startSession(email);
    },
    async signIn({ email, password }) {
      if (passwords.get(email) === password) return startSession(email);
      throw new AppError(`password of ${email} differs`, 'auth.errors.wrongCredentials');
    },
    signInWithToken: async (email) => startSession(email),
    sendPasswordReset: async (email) => void auth.passwordResetEmails.push(email),
    async signOut() {
      auth.sessionUserId = null;
    },
  };
  return auth;
}
