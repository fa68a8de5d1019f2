import { getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import {
  createAdminStore,
  createEmulatorStore,
  createMemberStore,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';

const NOT_ALLOWED = { messageKey: 'common.errors.notAllowed' };
const LAST_ADMIN = {
  messageKey: 'club.errors.lastAdmin',
  messageValues: { workspace: 'Riverside FC' },
};

let admin, coach, workspaceId;
beforeEach(async () => {
  admin = await createAdminStore();
  coach = await createMemberStore(admin, 'coach', ['u16']);
  ({ workspaceId } = getIdentity(admin));
});

const getUserId = (store) => getIdentity(store).userId;
const callFunction = (store, name, input = {}) =>
  store.services.serverFunctions.call(name, { workspaceId, ...input });
const getDocument = (path) => getAdminFirestore().doc(`workspaces/${workspaceId}/${path}`);
const readDocument = async (path) => (await getDocument(path).get()).data();
const readMember = (store) => readDocument(`members/${getUserId(store)}`);
const removeMember = (caller, store) =>
  callFunction(caller, 'removeMember', { userId: getUserId(store) });
const updateMember = (caller, store, changes) =>
  callFunction(caller, 'updateMember', {
    userId: getUserId(store),
    addedTeamIds: [],
    removedTeamIds: [],
    ...changes,
  });

describe('createWorkspace', () => {
  const input = { name: 'Another name', kind: 'club', displayName: 'Sam' };

  it('returns the existing workspace to a retry', async () => {
    expect((await callFunction(admin, 'createWorkspace', input)).workspace.name).toBe(
      'Riverside FC',
    );
  });

  it('refuses the id of a workspace of someone else', async () => {
    await expect(
      callFunction(await createAdminStore(), 'createWorkspace', input),
    ).rejects.toMatchObject(NOT_ALLOWED);
  });

  it('refuses a signed-out caller', async () => {
    await expect(
      callFunction(await createEmulatorStore(), 'createWorkspace', input),
    ).rejects.toMatchObject({ messageKey: 'auth.errors.signInRequired' });
  });

  it('refuses a name of 81 characters', async () => {
    await expect(
      callFunction(admin, 'createWorkspace', { ...input, name: 'x'.repeat(81) }),
    ).rejects.toMatchObject({ messageKey: 'common.errors.invalidValue' });
  });
});

describe('registerTeam', () => {
  it('assigns a new team to its creator', async () => {
    await callFunction(coach, 'registerTeam', { teamId: 'u12' });

    expect((await readMember(coach)).teamIds).toEqual(['u16', 'u12']);
  });

  it('does not assign a team that an admin registered', async () => {
    await callFunction(admin, 'registerTeam', { teamId: 'u12' });

    await callFunction(coach, 'registerTeam', { teamId: 'u12' });

    expect((await readMember(coach)).teamIds).toEqual(['u16']);
  });

  it('does not give back a team that was taken away', async () => {
    await callFunction(coach, 'registerTeam', { teamId: 'u12' });
    await updateMember(admin, coach, { role: 'coach', removedTeamIds: ['u12'] });

    await callFunction(coach, 'registerTeam', { teamId: 'u12' });

    expect((await readMember(coach)).teamIds).toEqual(['u16']);
  });

  it('refuses a scorer', async () => {
    await expect(
      callFunction(await createMemberStore(admin, 'scorer'), 'registerTeam', { teamId: 'u12' }),
    ).rejects.toMatchObject(NOT_ALLOWED);
  });
});

describe('updateMember', () => {
  it('changes the role and only the named teams', async () => {
    await updateMember(admin, coach, { role: 'scorer', addedTeamIds: ['u10'] });

    expect(await readMember(coach)).toMatchObject({ role: 'scorer', teamIds: ['u16', 'u10'] });
  });

  it('refuses a non-admin', async () => {
    await expect(updateMember(coach, coach, { role: 'admin' })).rejects.toMatchObject(NOT_ALLOWED);
  });

  it('refuses the admin of another workspace', async () => {
    await expect(
      updateMember(await createAdminStore(), coach, { role: 'admin' }),
    ).rejects.toMatchObject(NOT_ALLOWED);
  });

  it('refuses to demote the last admin', async () => {
    await expect(updateMember(admin, admin, { role: 'coach' })).rejects.toMatchObject(LAST_ADMIN);
  });

  it('keeps one admin when two step down at once', async () => {
    await updateMember(admin, coach, { role: 'admin' });

    await Promise.allSettled(
      [admin, coach].map((store) => updateMember(store, store, { role: 'coach' })),
    );

    const members = await Promise.all([admin, coach].map(readMember));
    expect(members.map(({ role }) => role).sort()).toEqual(['admin', 'coach']);
  });

  it('cancels the invites of a demoted admin', async () => {
    await updateMember(admin, coach, { role: 'admin' });
    await callFunction(coach, 'inviteMember', {
      email: `${workspaceId}@rondobook.test`,
      role: 'coach',
      teamIds: [],
    });

    await updateMember(admin, coach, { role: 'scorer' });

    expect((await callFunction(admin, 'listMemberInvites')).invites).toEqual([]);
  });
});

describe('removeMember', () => {
  it('deletes the membership', async () => {
    await removeMember(admin, coach);

    expect((await callFunction(coach, 'listMemberships')).memberships).toEqual([]);
  });

  it('refuses a non-admin who removes someone else', async () => {
    await expect(
      removeMember(coach, await createMemberStore(admin, 'scorer')),
    ).rejects.toMatchObject(NOT_ALLOWED);
  });

  it('does not let the last admin leave', async () => {
    await expect(removeMember(admin, admin)).rejects.toMatchObject(LAST_ADMIN);
  });

  it('passes ownership of the workspace to another admin', async () => {
    await updateMember(admin, coach, { role: 'admin' });

    await removeMember(admin, admin);

    expect((await callFunction(coach, 'listMemberships')).memberships[0].workspace.ownerId).toBe(
      getUserId(coach),
    );
  });

  it.each(['folders', 'tactics', 'sessions', 'reports'])(
    'hands the %s of a leaving coach to an admin',
    async (collection) => {
      const createdBy = getUserId(coach);
      await getDocument(`${collection}/record`).set({ createdBy, ownerId: createdBy, revision: 1 });

      await removeMember(coach, coach);

      expect(await readDocument(`${collection}/record`)).toEqual({
        createdBy,
        ownerId: getUserId(admin),
        revision: 2,
        updatedAt: expect.anything(),
      });
    },
  );

  it('leaves team records unchanged', async () => {
    const player = { ownerId: getUserId(coach), revision: 1 };
    await getDocument('players/record').set(player);

    await removeMember(admin, coach);

    expect(await readDocument('players/record')).toEqual(player);
  });
});
