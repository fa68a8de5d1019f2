import { computeAccountToken } from '../../domain/subscriptions/computeAccountToken';
import type { Member } from '../../schemas/account';
import { signInWithPassword } from '../../state/account/signIn';
import { createWorkspace } from '../../state/account/workspaceActions';
import { redeemReceipt } from '../../state/subscription/subscriptionActions';
import { syncNow } from '../../state/sync/syncActions';
import { SAMPLE_MEMBERS } from '../seed/sampleAccounts';
import { seedClub } from '../seed/seedClub';
import { WORKSPACE_ID } from '../seed/seedIds';
import { SAMPLE_PASSWORD } from '../standIns/createFakeAuth';
import { createFakeReceipt } from '../standIns/createFakeBilling';
import { getAdminAuth } from '../testing/emulators/adminServices';
import {
  addMember,
  createEmulatorStore,
  type EmulatorStore,
} from '../testing/emulators/createEmulatorStore';

async function createSampleUser({ userId, email }: Member): Promise<EmulatorStore> {
  const credentials = { email, password: SAMPLE_PASSWORD };
  // A verified address keeps its password after a sign-in by code.
  await getAdminAuth().createUser({ ...credentials, uid: userId, emailVerified: true });
  const store = await createEmulatorStore();
  await signInWithPassword(store, credentials);
  return store;
}

/** Creates the sample club and its three logins through the app's own actions, functions and sync. */
export async function seedEmulators(): Promise<void> {
  const { admin, coach, scorer } = SAMPLE_MEMBERS;
  const store = await createSampleUser(admin);
  await Promise.all([
    createWorkspace(store, {
      workspaceId: WORKSPACE_ID,
      name: 'Riverside FC',
      kind: 'club',
      displayName: admin.displayName,
    }),
    redeemReceipt(store, createFakeReceipt('active', computeAccountToken(admin.userId))),
  ]);
  await seedClub(store);
  await syncNow(store);
  const { pendingCount } = store.getState().sync;
  if (pendingCount > 0)
    throw new Error(
      `${pendingCount} seed records did not sync: ${JSON.stringify(store.getState().sync)}`,
    );
  for (const member of [coach, scorer])
    await addMember(store, await createSampleUser(member), member);
}
