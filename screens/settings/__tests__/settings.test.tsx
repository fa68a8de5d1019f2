import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleAccount, SAMPLE_MEMBERS } from '../../../dev/seed/sampleAccounts';
import { U10_TEAM_ID, U16_TEAM_ID, WORKSPACE_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  answerDialog,
  enterText,
  openTab,
  pressButton,
  pressText,
} from '../../../dev/testing/userActions';
import { AppError } from '../../../domain/errors/AppError';
import { saveAccount } from '../../../state/account/applyAccount';
import { createRecord } from '../../../state/records/writeRecords';
import { deleteTeam } from '../../../state/teams/teamActions';

const [CLUB] = createSampleAccount('admin').memberships;

function toggleTeam(name, value) {
  return act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', value));
}

afterEach(() => jest.useRealTimers());

describe('unsynced work in a closed workspace', () => {
  async function openSettingsOfOtherWorkspace() {
    const app = await renderApp({
      seed: (store) =>
        createRecord(store, 'folders', { name: 'Pressing', parentId: null, sortIndex: 0 }),
    });
    const other = {
      ...CLUB,
      workspace: { ...CLUB.workspace, id: 'other', name: 'County squad' },
      member: { ...CLUB.member, workspaceId: 'other' },
    };
    const { user } = app.store.getState().account;
    await act(() =>
      saveAccount(app.store, { user, memberships: [CLUB, other], activeWorkspaceId: 'other' }),
    );
    await openTab('Settings');
    return app;
  }

  it('is named in Settings', async () => {
    await openSettingsOfOtherWorkspace();

    expect(await screen.findByText(/^1 change in Riverside FC syncs/)).toBeOnTheScreen();
  });

  it('is opened from Settings', async () => {
    const app = await openSettingsOfOtherWorkspace();

    await pressButton('Open');

    expect(app.store.getState().openWorkspace.workspaceId).toBe(WORKSPACE_ID);
  });

  it('is named at sign-out', async () => {
    await openSettingsOfOtherWorkspace();

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change in Riverside FC hasn’t synced/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('says how many changes a sign-out leaves unsynced', async () => {
    await renderApp({
      seed: (store) =>
        createRecord(store, 'folders', { name: 'Pressing', parentId: null, sortIndex: 0 }),
    });
    await openTab('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('shows sign-in after signing out', async () => {
    const app = await renderApp();
    await openTab('Settings');

    await pressButton('Sign out');
    await answerDialog('Sign out');

    expect(app.getRouteName()).toBe('SignIn');
  });

  it('shares the export as one JSON file, offline', async () => {
    const { services } = await renderApp({ seed: seedTeams });
    await openTab('Settings');

    await pressText('Export my data');

    expect(services.sharedFiles).toMatchObject([
      { name: 'Rondobook data - 2027-01-11.json', mimeType: 'application/json' },
    ]);
  });

  it('names a workspace that the export lacks because it never synced here', async () => {
    await renderApp();
    await openTab('Settings');

    await pressText('Export my data');

    expect(await screen.findByText(/^Riverside FC hasn’t synced to this phone/)).toBeOnTheScreen();
  });

  it('switches to a workspace that was joined on another device', async () => {
    const app = await renderApp({ seed: seedTeams, isOnline: true });
    const other = {
      ...CLUB,
      workspace: { ...CLUB.workspace, id: 'other', name: 'County squad' },
      member: { ...CLUB.member, workspaceId: 'other' },
    };
    app.services.serverFunctions.handlers.listMemberships = () => ({ memberships: [CLUB, other] });
    await app.navigate('Workspaces');

    await pressText('County squad');

    expect(app.store.getState().openWorkspace.workspaceId).toBe('other');
    expect(app.getRouteName()).toBe('Library');
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(handler) {
    const app = await renderApp({ role: 'coach' });
    app.services.serverFunctions.handlers.deleteUserAccount = handler;
    await app.navigate('DeleteAccount');
    await pressButton('Delete my account');
    await answerDialog('Delete');
    return app;
  }

  it('ends on sign-in', async () => {
    expect((await confirmDeletion(() => ({}))).getRouteName()).toBe('SignIn');
  });

  it('asks for a sign-in when the session is old', async () => {
    const app = await confirmDeletion(() =>
      Promise.reject(new AppError('old', 'auth.errors.signInRequired')),
    );

    expect(app.getRouteName()).toBe('Reauthenticate');
  });

  it('is disabled for the last admin of a club with coaches', async () => {
    await (await renderApp()).navigate('DeleteAccount');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});

describe('Members', () => {
  async function renderMembers(role = 'admin') {
    const app = await renderApp({ role, seed: seedTeams, isOnline: true });
    const { handlers } = app.services.serverFunctions;
    handlers.getInviteCode = () => ({ code: 'K7QM-3XWD' });
    handlers.listMemberInvites = () => ({ invites: [] });
    await app.navigate('Members');
    return { app, handlers };
  }

  it('shares the invite code with the name of the club', async () => {
    const { app } = await renderMembers();

    await pressButton('Share');

    expect(app.services.sharedTexts).toEqual([expect.stringMatching(/Riverside FC.*K7QM-3XWD/)]);
  });

  it('shows the new code after a rotation', async () => {
    const { handlers } = await renderMembers();
    handlers.rotateInviteCode = () => {
      handlers.getInviteCode = () => ({ code: 'R4TB-9HNE' });
      return { code: 'R4TB-9HNE' };
    };

    await pressButton('New code');
    await answerDialog('Replace code');

    expect(screen.getByText('R4TB-9HNE')).toBeOnTheScreen();
  });

  it('keeps the typed name when a rename fails', async () => {
    await renderMembers();
    await pressButton('Rename workspace');
    await enterText('Name', 'Riverside United');

    await pressButton('Save');

    expect(screen.getByDisplayValue('Riverside United')).toBeOnTheScreen();
  });

  it('lists an invite after sending it', async () => {
    const { handlers } = await renderMembers();
    handlers.inviteMember = ({ email, role }) => {
      handlers.listMemberInvites = () => ({
        invites: [{ email, role, code: 'R4TB-9HNE', expiresAt: 0 }],
      });
      return {};
    };
    await pressButton('Invite a coach or scorer');
    await enterText('E-mail', 'Helen@rondobook.test');
    await pressText('Scorer');

    await pressButton('Send invite');

    expect(await screen.findByText('Scorer · code R4TB-9HNE')).toBeOnTheScreen();
  });

  it('invites to the only team by default', async () => {
    const { app, handlers } = await renderMembers();
    handlers.inviteMember = jest.fn(() => ({}));
    await act(async () => deleteTeam(app.store, U10_TEAM_ID));
    await pressButton('Invite a coach or scorer');
    await enterText('E-mail', 'helen@rondobook.test');

    await pressButton('Send invite');

    expect(handlers.inviteMember).toHaveBeenCalledWith(
      expect.objectContaining({ teamIds: [U16_TEAM_ID] }),
    );
  });

  it('shows a member who joins while the list is open', async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['queueMicrotask', 'setImmediate', 'nextTick'],
    });
    const { handlers } = await renderMembers();
    const newcomer = { ...SAMPLE_MEMBERS.scorer, userId: 'newcomer', displayName: 'Helen Brandt' };
    handlers.listMemberships = () => ({ memberships: [{ ...CLUB, colleagues: [newcomer] }] });

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Helen Brandt')).toBeOnTheScreen();
  });

  it('sends only the team changes that the admin made', async () => {
    const { handlers } = await renderMembers();
    handlers.updateMember = jest.fn(() => CLUB);
    await pressText('Priya Raman');
    await toggleTeam('Riverside U10', true);
    await toggleTeam('Riverside U16', false);

    await pressButton('Save');

    expect(handlers.updateMember).toHaveBeenCalledWith({
      workspaceId: WORKSPACE_ID,
      userId: SAMPLE_MEMBERS.coach.userId,
      role: 'coach',
      addedTeamIds: [U10_TEAM_ID],
      removedTeamIds: [U16_TEAM_ID],
    });
  });

  it('returns to the list without a removed member', async () => {
    const { app, handlers } = await renderMembers();
    handlers.removeMember = () => ({});
    await pressText('Tom Okafor');

    await pressButton('Remove from workspace');
    await answerDialog('Remove');

    expect(app.getRouteName()).toBe('Members');
    expect(screen.queryByText('Tom Okafor')).toBeNull();
  });

  it('offers a coach no admin action', async () => {
    await renderMembers('coach');

    expect(screen.getByText('K7QM-3XWD')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /New code|Rename|Invite a coach|Tom Okafor/ }),
    ).toBeNull();
  });

  it('lets a scorer leave', async () => {
    const { app, handlers } = await renderMembers('scorer');
    handlers.removeMember = () => ({});

    await pressButton('Leave this workspace');
    await answerDialog('Leave');

    expect(app.getRouteName()).toBe('FirstRun');
  });
});
