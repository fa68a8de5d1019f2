import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSampleAccount, SAMPLE_MEMBERS } from '../../../dev/seed/sampleAccounts';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { SAMPLE_PASSWORD } from '../../../dev/standIns/createFakeAuth';
import { renderApp } from '../../../dev/testing/renderApp';
import { answerDialog, enterText, pressButton, pressText } from '../../../dev/testing/userActions';
import { AppError } from '../../../domain/errors/AppError';
import { selectMembership } from '../../../state/account/accountSelectors';
import { saveMembership } from '../../../state/account/applyAccount';

const { email } = SAMPLE_MEMBERS.admin;
const [CLUB] = createSampleAccount('admin').memberships;
const CODE = '48201937';
const LINK = `rondobook://sign-in?email=${encodeURIComponent(email)}&code=${CODE}`;

async function renderWithServer(options = { role: null }) {
  const app = await renderApp(options);
  const { handlers } = app.services.serverFunctions;
  handlers.listMemberships = () => ({ memberships: [CLUB] });
  handlers.requestSignInCode = () => ({});
  handlers.redeemSignInCode = (input) => {
    if (input.code !== CODE) throw new AppError('code differs', 'auth.errors.invalidCode');
    return { customToken: input.email, wasPasswordRemoved: false };
  };
  return app;
}

async function submitCredentials(buttonName, address, password) {
  await enterText('E-mail', address);
  await enterText('Password', password);
  await pressButton(buttonName);
}

async function requestLink() {
  await enterText('E-mail', email);
  await pressButton('E-mail me a sign-in link');
}

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  return act(async () => listener({ url }));
}

describe('with a password', () => {
  it('opens Library', async () => {
    const app = await renderWithServer();

    await submitCredentials('Sign in', ` ${email.toUpperCase()} `, SAMPLE_PASSWORD);

    expect(app.getRouteName()).toBe('Library');
  });

  it('shows a toast and touches no local data when refused', async () => {
    const { services } = await renderWithServer();
    const values = new Map(services.storage.values);

    await submitCredentials('Sign in', email, 'wrong-password');

    expect(await screen.findByText(/e-mail and password don’t match/)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(values);
  });

  it('hides the error of a wrong password when the next attempt succeeds', async () => {
    await renderWithServer();
    await submitCredentials('Sign in', email, 'wrong password');

    await submitCredentials('Sign in', email, SAMPLE_PASSWORD);

    expect(screen.queryByText(/e-mail and password don’t match/)).toBeNull();
  });

  it('shows each error of a sign-up beside its field', async () => {
    await renderWithServer();
    await pressText('Create account');

    await submitCredentials('Create account', 'alex@', 'short');

    expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('requests a reset for the typed address', async () => {
    const { services } = await renderWithServer();
    await enterText('E-mail', email);

    await pressButton('Forgot password?');

    expect(services.auth.passwordResetEmails).toEqual([email]);
  });
});

describe('with a magic link', () => {
  it('signs in as soon as the typed code is complete', async () => {
    const app = await renderWithServer();
    await requestLink();

    await enterText('Sign-in code', '4820 1937');

    expect(app.getRouteName()).toBe('Library');
  });

  it('explains a wrong code', async () => {
    await renderWithServer();
    await requestLink();

    await enterText('Sign-in code', '00000000');

    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('signs in when the requested link opens the app', async () => {
    const app = await renderWithServer();
    await requestLink();

    await openLink(LINK);

    expect(app.getRouteName()).toBe('Library');
  });

  it('waits for a tap when the link launches the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(LINK);
    const app = await renderWithServer();
    expect(screen.getByText(`You are signing in as ${email}.`)).toBeOnTheScreen();

    await pressButton('Sign in');

    expect(app.getRouteName()).toBe('Library');
  });

  it('returns to the app from a link for another account', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(LINK);
    const app = await renderWithServer({ role: 'coach' });
    expect(screen.getByText('This link is for another account')).toBeOnTheScreen();

    await pressButton('Back');

    expect(app.getRouteName()).toBe('Library');
  });
});

describe('first run', () => {
  async function renderFirstRun() {
    const app = await renderWithServer();
    await pressText('Create account');
    await submitCredentials('Create account', 'alex@rondobook.test', SAMPLE_PASSWORD);
    await enterText('Your name', 'Alex Reid');
    const member = { ...CLUB.member, userId: app.store.getState().account.user.id };
    const { handlers } = app.services.serverFunctions;
    handlers.createWorkspace = jest.fn(({ name, kind }) => ({
      ...CLUB,
      member,
      workspace: { ...CLUB.workspace, name, kind },
    }));
    handlers.joinWorkspace = jest.fn(() => ({
      ...CLUB,
      member: { ...member, role: 'scorer', teamIds: [] },
    }));
    return { app, handlers };
  }

  it('creates a personal workspace and lands on Library', async () => {
    const { app } = await renderFirstRun();

    await pressButton('Start coaching');

    expect(selectMembership(app.store.getState()).workspace).toMatchObject({
      kind: 'personal',
      name: 'Alex Reid',
    });
    expect(app.getRouteName()).toBe('Library');
  });

  it('retries a club with the same workspaceId after a timeout', async () => {
    const { handlers } = await renderFirstRun();
    handlers.createWorkspace.mockRejectedValueOnce(new AppError('slow', 'common.errors.timeout'));
    await pressText('Set up a club');
    await enterText('Club name', 'Hillside AFC');
    await pressButton('Create club');

    await pressButton('Create club');

    const [[firstInput], [secondInput]] = handlers.createWorkspace.mock.calls;
    expect(secondInput).toEqual({ ...firstInput, kind: 'club', name: 'Hillside AFC' });
  });

  it('tells a parent who joined by code what happens next', async () => {
    await renderFirstRun();
    await pressText('Join with a code');
    await enterText('Invite code', 'k7qm-3xwd');

    await pressButton('Join');

    expect(screen.getByText(/^An admin of Riverside FC now adds you to a team/)).toBeOnTheScreen();
  });
});

describe('signing in again', () => {
  async function renderReauthentication() {
    const app = await renderWithServer({ seed: seedTeams });
    app.services.auth.sessionUserId = null;
    await app.navigate('Reauthenticate');
    return app;
  }

  it('restores the session by password and keeps the records', async () => {
    const app = await renderReauthentication();
    await enterText('Password', SAMPLE_PASSWORD);

    await pressButton('Sign in');

    expect(app.services.auth.sessionUserId).toBe(CLUB.member.userId);
    expect(app.store.getState().records.teams.size).toBe(2);
  });

  it('returns to the previous screen after a code', async () => {
    const app = await renderReauthentication();
    await pressButton('E-mail me a sign-in link');

    await enterText('Sign-in code', CODE);

    expect(app.getRouteName()).toBe('Library');
  });
});

describe('a removed member', () => {
  async function renderRemoved() {
    const app = await renderApp({ seed: seedTeams });
    await act(() => saveMembership(app.store, { ...CLUB, isRevoked: true }));
    return app;
  }

  it('sees why the tabs are gone', async () => {
    await renderRemoved();

    expect(screen.getByText('You’re no longer in Riverside FC')).toBeOnTheScreen();
    expect(screen.queryByTestId('tab-Library')).toBeNull();
  });

  it('reaches first run after removing the only workspace from the phone', async () => {
    const app = await renderRemoved();

    await pressButton('Remove from this phone');
    await answerDialog('Remove');

    expect(app.getRouteName()).toBe('FirstRun');
  });
});
