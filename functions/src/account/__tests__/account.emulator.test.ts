import { getAdminAuth, getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import { createFakeReceipt } from '../../../../dev/standIns/createFakeBilling';
import {
  addMember,
  createAdminStore,
  createEmulatorStore,
  createMemberStore,
  createSecondDeviceStore,
  generateCredentials,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';
import { computeAccountToken } from '../../../../domain/subscriptions/computeAccountToken';
import { deleteAccount, updateDisplayName } from '../../../../state/account/accountActions';
import { sendPasswordReset, signInWithPassword, signUp } from '../../../../state/account/signIn';
import { redeemReceipt } from '../../../../state/subscription/subscriptionActions';
import { deleteUserAccount } from '../accountHandlers';

/** Returns the path of every document whose path or data contains `text`. */
async function findDocuments(text, workspaceId) {
  const firestore = getAdminFirestore();
  const collections = [
    ...(await firestore.listCollections()),
    ...(await firestore.doc(`workspaces/${workspaceId}`).listCollections()),
  ];
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => (snapshot.ref.path + JSON.stringify(snapshot.data())).includes(text))
    .map(({ ref }) => ref.path);
}

describe('password sign-in', () => {
  it.each([
    ['a wrong password', (credentials) => ({ ...credentials, password: 'not-the-password' })],
    ['an unknown address', generateCredentials],
  ])('gives one message for %s', async (_name, getAttempt) => {
    const credentials = generateCredentials();
    await signUp(await createEmulatorStore(), credentials);

    await expect(
      signInWithPassword(await createEmulatorStore(), getAttempt(credentials)),
    ).rejects.toMatchObject({ messageKey: 'auth.errors.wrongCredentials' });
  });

  it('refuses a second sign-up with the same address', async () => {
    const credentials = generateCredentials();
    await signUp(await createEmulatorStore(), credentials);

    await expect(signUp(await createEmulatorStore(), credentials)).rejects.toMatchObject({
      messageKey: 'auth.errors.emailInUse',
    });
  });

  it('does not reveal an unknown address in a password reset', async () => {
    await expect(
      sendPasswordReset(await createEmulatorStore(), generateCredentials().email),
    ).resolves.toBeUndefined();
  });
});

it('changes the display name in every workspace', async () => {
  const store = await createAdminStore();
  await addMember(await createAdminStore(), store, {
    role: 'coach',
    teamIds: [],
    displayName: 'Sam',
  });

  await updateDisplayName(store, 'Samuel');

  const { memberships } = (await createSecondDeviceStore(store)).getState().account;
  expect(memberships.map(({ member }) => member.displayName)).toEqual(['Samuel', 'Samuel']);
});

describe('deleteUserAccount', () => {
  it('leaves no document that names the user', async () => {
    const store = await createAdminStore();
    const { userId, workspaceId } = getIdentity(store);
    await redeemReceipt(store, createFakeReceipt('active', computeAccountToken(userId)));
    await store.services.mediaStore.put({
      name: 'Report.pdf',
      mimeType: 'application/pdf',
      bytes: Uint8Array.of(1),
    });
    await store.services.serverFunctions.call('registerTeam', { workspaceId, teamId: 'u16' });
    expect((await findDocuments(userId, workspaceId)).length).toBeGreaterThanOrEqual(6);

    await deleteAccount(store);

    expect(await findDocuments(userId, workspaceId)).toEqual([]);
  });

  it('deletes a workspace in which only scorers remain', async () => {
    const store = await createAdminStore();
    const { workspaceId } = getIdentity(store);
    await createMemberStore(store, 'scorer');
    await getAdminFirestore()
      .doc(`workspaces/${workspaceId}/players/player`)
      .set({ firstName: 'Maya' });

    await deleteAccount(store);

    expect(await findDocuments(workspaceId, workspaceId)).toEqual([]);
  });

  it('deletes the sign-in', async () => {
    const store = await createAdminStore();
    const { userId } = getIdentity(store);

    await deleteAccount(store);

    await expect(getAdminAuth().getUser(userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('hands the tactics of a coach to the admin', async () => {
    const admin = await createAdminStore();
    const coach = await createMemberStore(admin, 'coach');
    const tactic = getAdminFirestore().doc(
      `workspaces/${getIdentity(admin).workspaceId}/tactics/tactic`,
    );
    await tactic.set({ ownerId: getIdentity(coach).userId, revision: 1 });

    await deleteAccount(coach);

    expect((await tactic.get()).get('ownerId')).toBe(getIdentity(admin).userId);
  });

  it('deletes nothing while a club with coaches would have no admin', async () => {
    const store = await createAdminStore();
    await createMemberStore(store, 'coach');
    await addMember(await createAdminStore(), store, {
      role: 'coach',
      teamIds: [],
      displayName: 'Sam',
    });

    await expect(deleteAccount(store)).rejects.toMatchObject({
      messageKey: 'club.errors.lastAdmin',
    });

    expect(
      (await store.services.serverFunctions.call('listMemberships', {})).memberships,
    ).toHaveLength(2);
  });

  it('refuses when the session belongs to another user than the open account', async () => {
    const store = await createAdminStore();
    await store.services.auth.signUp(generateCredentials());

    await expect(deleteAccount(store)).rejects.toMatchObject({
      messageKey: 'auth.errors.signInRequired',
    });
  });

  it('requires a sign-in within the last 10 minutes', async () => {
    const dependencies = {
      auth: getAdminAuth(),
      firestore: getAdminFirestore(),
      clock: { getTime: () => 600_001 },
    };
    const caller = { ...getIdentity(await createAdminStore()), signedInAt: 0 };

    await expect(
      deleteUserAccount(dependencies, { userId: caller.userId }, caller),
    ).rejects.toMatchObject({ messageKey: 'auth.errors.signInRequired' });
  });
});
