import type { Page } from 'playwright-core';

import type { Membership } from '../../../schemas/account';
import { selectMembership } from '../../../state/account/accountSelectors';
import { saveMembership, updateAccount } from '../../../state/account/applyAccount';
import { signUp } from '../../../state/account/signIn';
import { switchWorkspace } from '../../../state/account/workspaceActions';
import { SAMPLE_MEMBERS } from '../../seed/sampleAccounts';
import { seedTeams } from '../../seed/seedTeams';
import { SAMPLE_PASSWORD } from '../../standIns/createFakeAuth';
import type { TestStore } from '../../testing/createTestStore';
import type { Scene } from '../Scene';

const LONG_NAME = 'Borussia Mönchengladbach and District Youth Development Academy (Northern Area)';
const SIGNED_OUT = { role: null } as const;
const CLUB = { seed: seedTeams } as const;
const SETTINGS = { name: 'Tabs', params: { screen: 'Settings' } } as const;
const EMAIL = 'alex.morgan@rondobook.test';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function signUpNewUser(store: TestStore): Promise<void> {
  return signUp(store, { email: EMAIL, password: SAMPLE_PASSWORD });
}

/** Changes the open membership on the device and in the remote store, from which sync reads it again. */
async function changeMembership(
  store: TestStore,
  getChanges: (membership: Membership) => Partial<Membership>,
): Promise<void> {
  const current = selectMembership(store.getState());
  if (!current) return;
  const membership = { ...current, ...getChanges(current) };
  const { remoteStore } = store.services;
  const path = `workspaces/${membership.workspace.id}`;
  remoteStore.setDocument(path, membership.workspace);
  for (const member of membership.colleagues)
    remoteStore.setDocument(`${path}/members/${member.userId}`, member);
  await saveMembership(store, membership);
}

function addPersonalWorkspace(store: TestStore): Promise<void> {
  return updateAccount(store, (account) => {
    const club = account?.memberships[0];
    if (!club) return account;
    const personal: Membership = {
      ...club,
      workspace: {
        ...club.workspace,
        id: 'personal',
        name: account.user.displayName,
        kind: 'personal',
      },
      member: { ...club.member, workspaceId: 'personal', role: 'admin' },
      colleagues: [],
    };
    return { ...account, memberships: [club, personal] };
  });
}

async function leaveClubUnsynced(store: TestStore): Promise<void> {
  await addPersonalWorkspace(store);
  await switchWorkspace(store, 'personal');
}

function scriptInvites(store: TestStore, newcomerName = 'Helen Brandt'): Promise<void> {
  const { handlers } = store.services.serverFunctions;
  handlers.getInviteCode = () => ({ code: 'K7QM-3XWD' });
  handlers.listMemberInvites = () => ({
    invites: [{ code: 'R4TB-9HNE', email: EMAIL, role: 'coach', expiresAt: 0 }],
  });
  const newcomer = {
    ...SAMPLE_MEMBERS.scorer,
    userId: 'newcomer',
    displayName: newcomerName,
    teamIds: [],
  };
  return changeMembership(store, ({ colleagues }) => ({ colleagues: [...colleagues, newcomer] }));
}

async function applyLongNames(store: TestStore): Promise<void> {
  await scriptInvites(store, LONG_NAME);
  await changeMembership(store, ({ workspace }) => ({
    workspace: { ...workspace, name: LONG_NAME },
  }));
  await updateAccount(
    store,
    (account) => account && { ...account, user: { ...account.user, displayName: LONG_NAME } },
  );
}

export const accountScenes: readonly Scene[] = [
  { name: 'auth-sign-in', store: SIGNED_OUT },
  { name: 'auth-sign-in-offline', store: { ...SIGNED_OUT, isOnline: false } },
  {
    name: 'auth-sign-up-errors',
    store: SIGNED_OUT,
    async interact(page) {
      await page.getByRole('tab', { name: 'Create account' }).click();
      await page.getByLabel('E-mail', { exact: true }).fill('alex@');
      await page.getByLabel('Password', { exact: true }).fill('short');
      await pressButton(page, 'Create account');
    },
  },
  {
    name: 'auth-code',
    store: SIGNED_OUT,
    routes: [{ name: 'SignInCode', params: { email: EMAIL } }],
  },
  {
    name: 'auth-code-link',
    store: SIGNED_OUT,
    routes: [{ name: 'SignInCode', params: { email: EMAIL, code: '48201937' } }],
  },
  { name: 'auth-code-other-account', routes: [{ name: 'SignInCode', params: { email: EMAIL } }] },
  { name: 'auth-first-run', store: SIGNED_OUT, prepare: signUpNewUser },
  {
    name: 'auth-first-run-join',
    store: SIGNED_OUT,
    prepare: signUpNewUser,
    async interact(page) {
      await page.getByText('Join with a code').click();
      await page.getByLabel('Invite code').fill('K7QM');
      await pressButton(page, 'Join');
    },
  },
  { name: 'auth-reauthenticate', routes: [{ name: 'Reauthenticate' }] },
  {
    name: 'auth-removed',
    store: { ...CLUB, isOnline: false },
    async prepare(store) {
      await addPersonalWorkspace(store);
      await changeMembership(store, () => ({ isRevoked: true }));
    },
  },
  { name: 'settings', routes: [SETTINGS] },
  { name: 'settings-long-names', prepare: applyLongNames, routes: [SETTINGS] },
  {
    name: 'settings-session-expired',
    store: { role: 'scorer', isSubscribed: false },
    prepare(store) {
      store.services.auth.sessionUserId = null;
    },
    routes: [SETTINGS],
  },
  {
    name: 'settings-sign-out',
    store: { ...CLUB, isOnline: false },
    routes: [SETTINGS],
    interact: (page) => pressButton(page, 'Sign out'),
  },
  {
    name: 'settings-other-workspace',
    store: { ...CLUB, isOnline: false },
    prepare: leaveClubUnsynced,
    routes: [SETTINGS],
  },
  {
    name: 'settings-other-workspace-sign-out',
    store: { ...CLUB, isOnline: false },
    prepare: leaveClubUnsynced,
    routes: [SETTINGS],
    interact: (page) => pressButton(page, 'Sign out'),
  },
  { name: 'settings-account', routes: [{ name: 'Account' }] },
  {
    name: 'settings-delete-account',
    store: { role: 'coach' },
    prepare: addPersonalWorkspace,
    routes: [{ name: 'DeleteAccount' }],
  },
  { name: 'settings-delete-account-blocked', routes: [{ name: 'DeleteAccount' }] },
  { name: 'settings-workspaces', prepare: addPersonalWorkspace, routes: [{ name: 'Workspaces' }] },
  { name: 'settings-add-workspace', routes: [{ name: 'AddWorkspace' }] },
  { name: 'club-members', store: CLUB, prepare: scriptInvites, routes: [{ name: 'Members' }] },
  {
    name: 'club-members-long-names',
    store: CLUB,
    prepare: applyLongNames,
    routes: [{ name: 'Members' }],
  },
  {
    name: 'club-members-offline',
    store: { ...CLUB, isOnline: false },
    routes: [{ name: 'Members' }],
  },
  { name: 'club-members-error', store: CLUB, routes: [{ name: 'Members' }] },
  {
    name: 'club-members-scorer',
    store: { ...CLUB, role: 'scorer' },
    routes: [{ name: 'Members' }],
  },
  {
    name: 'club-rename',
    store: CLUB,
    prepare: scriptInvites,
    routes: [{ name: 'Members' }],
    interact: (page) => pressButton(page, 'Rename workspace'),
  },
  {
    name: 'club-member',
    store: CLUB,
    routes: [{ name: 'Member', params: { userId: SAMPLE_MEMBERS.coach.userId } }],
  },
  { name: 'club-invite', store: CLUB, routes: [{ name: 'InviteMember' }] },
];
