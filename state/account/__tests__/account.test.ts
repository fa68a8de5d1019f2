import { createSampleAccount, SAMPLE_MEMBERS } from '../../../dev/seed/sampleAccounts';
import { seedFixtures } from '../../../dev/seed/seedFixtures';
import { WORKSPACE_ID } from '../../../dev/seed/seedIds';
import { seedMatchStats } from '../../../dev/seed/seedMatchStats';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { SAMPLE_PASSWORD } from '../../../dev/standIns/createFakeAuth';
import { createTestStore, launchTestStore } from '../../../dev/testing/createTestStore';
import { createSampleFields } from '../../../dev/testing/sync/sampleFields';
import { getUserPrefix } from '../../../repositories/storageKeys';
import { createRecord, flushRecords } from '../../records/writeRecords';
import { deleteAccount, signOut } from '../accountActions';
import { selectMembership } from '../accountSelectors';
import { saveMembership } from '../applyAccount';
import { exportUserData } from '../exportUserData';
import { signInWithPassword } from '../signIn';
import { countPendingRecords, listUnsyncedWorkspaces } from '../storedWorkspaces';
import { createWorkspace, leaveWorkspace, switchWorkspace } from '../workspaceActions';

const [CLUB] = createSampleAccount('admin').memberships;

function seedFolder(store) {
  createRecord(store, 'folders', { name: 'Pressing', parentId: null, sortIndex: 0 });
}

function signIn(store, role, memberships = createSampleAccount(role).memberships) {
  store.services.serverFunctions.handlers.listMemberships = () => ({ memberships });
  return signInWithPassword(store, {
    email: SAMPLE_MEMBERS[role].email,
    password: SAMPLE_PASSWORD,
  });
}

function addWorkspace(store) {
  store.services.serverFunctions.handlers.createWorkspace = ({ workspaceId }) => ({
    ...CLUB,
    workspace: { ...CLUB.workspace, id: workspaceId },
    member: { ...CLUB.member, workspaceId },
  });
  return createWorkspace(store, {
    workspaceId: 'second',
    name: 'Second',
    kind: 'club',
    displayName: 'Sam',
  });
}

describe('signing out', () => {
  it('keeps unsynced work for the next sign-in', async () => {
    const store = await createTestStore({ seed: seedFolder });
    await signOut(store);

    await signIn(store, 'admin');

    expect(await countPendingRecords(store, WORKSPACE_ID)).toBe(1);
  });

  it('hides that work from another account', async () => {
    const store = await createTestStore({ seed: seedFolder });
    await signOut(store);

    await signIn(store, 'coach');

    expect(store.getState().records.folders.size).toBe(0);
  });

  it('lasts across a relaunch', async () => {
    const store = await createTestStore();

    await signOut(store);

    expect((await launchTestStore(store.services)).getState().account).toBeNull();
  });

  it('is refused while edits exist only in memory', async () => {
    const store = await createTestStore();
    store.services.storage.isFull = true;
    seedFolder(store);

    await expect(signOut(store)).rejects.toThrow('Storage is full');

    expect(store.getState().records.folders.size).toBe(1);
  });
});

it('keeps the unsynced work of a workspace that removed the user while signed out', async () => {
  const store = await createTestStore({ seed: seedFolder });
  await signOut(store);

  await signIn(store, 'admin', []);

  expect(selectMembership(store.getState()).isRevoked).toBe(true);
  expect(await countPendingRecords(store, WORKSPACE_ID)).toBe(1);
});

describe('switching workspaces', () => {
  it('counts the unsynced work of a closed workspace', async () => {
    const store = await createTestStore({ seed: seedFolder });

    await addWorkspace(store);

    expect(await listUnsyncedWorkspaces(store)).toMatchObject([
      { id: WORKSPACE_ID, pendingCount: 1 },
    ]);
  });

  it('is not undone by a membership update that starts during it', async () => {
    const store = await createTestStore();
    await addWorkspace(store);
    const second = selectMembership(store.getState());

    await Promise.all([
      switchWorkspace(store, WORKSPACE_ID),
      saveMembership(store, { ...second, colleagues: [] }),
    ]);

    const { account } = (await launchTestStore(store.services)).getState();
    expect(account).toMatchObject({
      activeWorkspaceId: WORKSPACE_ID,
      memberships: [{ colleagues: [] }, CLUB],
    });
  });
});

describe('leaving a workspace', () => {
  async function leaveClub(seed) {
    const store = await createTestStore({ seed });
    store.services.serverFunctions.handlers.removeMember = () => ({});
    await leaveWorkspace(store, CLUB);
    return store;
  }

  it('removes it from the device when everything is synced', async () => {
    const store = await leaveClub();

    expect(store.getState().account).toMatchObject({ memberships: [], activeWorkspaceId: null });
  });

  it('keeps records that could not be synced', async () => {
    expect(await countPendingRecords(await leaveClub(seedFolder), WORKSPACE_ID)).toBe(1);
  });
});

describe('deleting the account', () => {
  it('removes every stored value of the user', async () => {
    const store = await createTestStore({ seed: seedFolder });
    store.services.serverFunctions.handlers.deleteUserAccount = () => ({});

    await deleteAccount(store);

    const keys = await store.services.storage.getAllKeys();
    expect(keys.filter((key) => key.startsWith(getUserPrefix(CLUB.member.userId)))).toEqual([]);
  });

  it('changes nothing when the server is unreachable', async () => {
    const store = await createTestStore({ seed: seedFolder });
    const values = new Map(store.services.storage.values);

    await expect(deleteAccount(store)).rejects.toMatchObject({
      messageKey: 'common.errors.offline',
    });

    expect(store.services.storage.values).toEqual(values);
  });
});

it('exports the records of a closed workspace, stats included', async () => {
  const store = await createTestStore({ seed: seedTeams });
  seedFixtures(store);
  await seedMatchStats(store);
  const expectedStatCount = store.getState().openWorkspace.repository.listEntries('stats').length;
  await addWorkspace(store);

  await exportUserData(store, () => {});

  const { workspaces } = JSON.parse(store.services.sharedFiles[0].content);
  const { records } = workspaces.find(({ id }) => id === WORKSPACE_ID);
  expect(records.players).toContainEqual(expect.objectContaining({ lastName: 'Zieliński' }));
  expect(records.stats).toHaveLength(expectedStatCount);
});

describe('a large export', () => {
  async function launchLargeStore() {
    const store = await createTestStore({ seed: seedTeams });
    seedFixtures(store);
    await seedMatchStats(store);
    const fields = { ...createSampleFields().reports, text: 'x'.repeat(5000) };
    for (let index = 0; index < 100; index += 1) createRecord(store, 'reports', fields);
    await flushRecords(store);
    return launchTestStore(store.services);
  }

  it('lets timers run before it ends', async () => {
    const store = await launchLargeStore();
    const handleTimer = jest.fn();
    setTimeout(handleTimer, 0);
    await exportUserData(store, () => {});
    expect(handleTimer).toHaveBeenCalled();
  });

  it('reports progress before it ends', async () => {
    const fractions = [];
    await exportUserData(await launchLargeStore(), (fraction) => fractions.push(fraction));
    expect([fractions[0] < 1, fractions.at(-1)]).toEqual([true, 1]);
  });

  it('leaves no stats in memory', async () => {
    const store = await launchLargeStore();
    await exportUserData(store, () => {});
    expect(store.getState().statsByMatchId.size).toBe(0);
  });
});
