import { buildAccount } from '../../domain/accounts/buildAccount';
import { readAccount } from '../../repositories/accountRepository';
import type { FunctionInput } from '../../schemas/functions/contracts';
import type { AuthUser, Credentials } from '../../services/auth';
import type { AppStore } from '../AppState';
import { syncNow } from '../sync/syncActions';
import { saveAccount } from './applyAccount';

/** Local data changes only after every request has succeeded. */
async function completeSignIn(store: AppStore, user: AuthUser): Promise<void> {
  const { serverFunctions, storage } = store.services;
  const isReauthentication = store.getState().account?.user.id === user.id;
  if (isReauthentication) {
    void syncNow(store);
    return;
  }
  const { memberships } = await serverFunctions.call('listMemberships', {});
  await saveAccount(store, buildAccount(user, memberships, await readAccount(storage, user.id)));
}

export async function signUp(store: AppStore, credentials: Credentials): Promise<void> {
  const user = await store.services.auth.signUp(credentials);
  await saveAccount(store, buildAccount(user, [], null));
}

export async function signInWithPassword(store: AppStore, credentials: Credentials): Promise<void> {
  await completeSignIn(store, await store.services.auth.signIn(credentials));
}

export async function requestSignInCode(store: AppStore, email: string): Promise<void> {
  await store.services.serverFunctions.call('requestSignInCode', { email });
}

export async function signInWithCode(
  store: AppStore,
  input: FunctionInput<'redeemSignInCode'>,
): Promise<{ wasPasswordRemoved: boolean }> {
  const { auth, serverFunctions } = store.services;
  const { customToken, wasPasswordRemoved } = await serverFunctions.call('redeemSignInCode', input);
  await completeSignIn(store, await auth.signInWithToken(customToken));
  return { wasPasswordRemoved };
}

export function sendPasswordReset(store: AppStore, email: string): Promise<void> {
  return store.services.auth.sendPasswordReset(email);
}
