import { buildAccount } from '../../domain/accounts/buildAccount';
import { readAccount } from '../../repositories/accountRepository';
import type { AuthUser, Credentials } from '../../services/auth';
import type { AppStore } from '../AppState';
import { saveAccount } from './applyAccount';

/** Local data changes only after every request has succeeded. */
async function completeSignIn(store: AppStore, user: AuthUser): Promise<void> {
  const { serverFunctions, storage } = store.services;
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
