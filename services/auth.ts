export type AuthUser = { readonly id: string; readonly email: string };
export type Credentials = { readonly email: string; readonly password: string };

/** Each method rejects with an AppError when the server refuses, is unreachable or is slow. */
export type Auth = {
  /** Resolves to the user id of the Firebase session, or null when there is none or it has expired. */
  getSessionUserId(): Promise<string | null>;
  signUp(credentials: Credentials): Promise<AuthUser>;
  signIn(credentials: Credentials): Promise<AuthUser>;
  signInWithToken(customToken: string): Promise<AuthUser>;
  /** Resolves alike whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
};
