import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { Linking, Platform } from 'react-native';

import { U10_TEAM_ID, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { createPickedFile } from '../../../dev/standIns/createDeviceStandIns';
import { renderApp } from '../../../dev/testing/renderApp';
import { resetTimeZone, setTimeZone } from '../../../dev/testing/setTimeZone';
import {
  answerDialog,
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressText,
} from '../../../dev/testing/userActions';
import { AppError } from '../../../domain/errors/AppError';
import { deleteRecord } from '../../../state/records/writeRecords';
import { createContact } from '../../../state/teams/contactActions';
import { updatePlayer } from '../../../state/teams/playerActions';
import { selectPlayerProfiles } from '../../../state/teams/playerSelectors';
import { createReport } from '../../../state/teams/reportActions';
import { selectRoster, selectTeams } from '../../../state/teams/teamSelectors';

const TEAM = { teamId: U16_TEAM_ID };
const PLAYER = { playerId: 'u16-9' };

/** Opens a route in the sample club. `seedPlayer` adds records to the player Mateo Álvarez. */
async function openRoute(name, params, { seedPlayer, ...options } = {}) {
  const app = await renderApp({
    seed(store) {
      seedTeams(store);
      seedPlayer?.(store, store.getState().records.players.get(PLAYER.playerId));
    },
    ...options,
  });
  await app.navigate(name, params);
  return app;
}

function findProfile({ store }, firstName) {
  return selectPlayerProfiles(store.getState(), U16_TEAM_ID).find(
    (profile) => profile.firstName === firstName,
  );
}

function listRecords({ store }, collection) {
  return [...store.getState().records[collection].values()];
}

afterEach(resetTimeZone);

describe('teams', () => {
  it('creates a team and opens its empty roster', async () => {
    const app = await renderApp();
    await openTab('Teams');
    await pressButton('New team');
    await enterText('Team name', 'Hillside U9');
    await pressButton('Decrease Players per side');

    await pressButton('Create team');

    expect(await screen.findByText('No players yet')).toBeOnTheScreen();
    expect(listRecords(app, 'teams')).toMatchObject([{ name: 'Hillside U9', playersPerSide: 10 }]);
  });

  it('saves a changed match format', async () => {
    const app = await openRoute('TeamForm', TEAM);
    await pressButton('Decrease Minutes per period');

    await pressButton('Save');

    expect(app.store.getState().records.teams.get(U16_TEAM_ID).periodMinutes).toBe(44);
  });

  it('opens the subscription in place of the form at the free limit', async () => {
    const app = await renderApp({ seed: seedTeams, isSubscribed: false });
    await openTab('Teams');

    await pressButton('New team');

    expect(app.getRouteName()).toBe('Subscription');
  });

  it('lists only the teams of a coach', async () => {
    await renderApp({ seed: seedTeams, role: 'coach' });

    await openTab('Teams');

    expect(screen.getAllByRole('button', { name: /^Riverside U/ })).toHaveLength(1);
  });

  it('deletes a team after a confirmation', async () => {
    const app = await openRoute('TeamDetail', TEAM);
    await pressButton('More options');
    await pressButton('Delete team');

    await answerDialog('Delete team');

    expect(selectTeams(app.store.getState()).map(({ name }) => name)).toEqual(['Riverside U10']);
  });

  it('copies the chosen players into a team that is created on the way', async () => {
    const app = await openRoute('PlayerSelection', { ...TEAM, purpose: 'copy' });
    await pressText('Daniel Okafor');
    await pressButton('Copy to');
    await pressText('New team…');
    await enterText('Team name', 'Riverside U17');
    await pressButton('Create team');

    await pressButton('Copy 15 players');

    const { id } = listRecords(app, 'teams').find(({ name }) => name === 'Riverside U17');
    expect(selectRoster(app.store.getState(), id)).toHaveLength(15);
  });

  it('fills the match format from a preset', async () => {
    const { store } = await openRoute('TeamForm', TEAM);
    await pressButton('7v7');

    await pressButton('Save');

    expect(store.getState().records.teams.get(U16_TEAM_ID)).toMatchObject({
      playersPerSide: 7,
      periodCount: 2,
      periodMinutes: 25,
    });
  });

  it('opens the target team after copying players', async () => {
    await openRoute('PlayerSelection', { ...TEAM, purpose: 'copy', targetTeamId: U10_TEAM_ID });

    await pressButton('Copy 16 players');

    expect(await screen.findByText('26 players')).toBeOnTheScreen();
  });

  it('starts the team for copied players with the format of their team', async () => {
    await openRoute('TeamForm', { copySourceTeamId: U10_TEAM_ID });

    expect(screen.getByRole('button', { name: '7v7' })).toBeSelected();
  });

  it('drops a checked player whom a sync deletes from the selection', async () => {
    const { store } = await openRoute('PlayerSelection', { ...TEAM, purpose: 'archive' });
    await pressText('Mateo Álvarez');

    await act(async () => deleteRecord(store, 'players', PLAYER.playerId));

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('copies no players into a deleted team', async () => {
    await openRoute('PlayerSelection', { ...TEAM, purpose: 'copy', targetTeamId: 'deleted-team' });

    expect(screen.getByRole('button', { name: 'Copy 16 players' })).toBeDisabled();
  });

  it('moves archived players below the roster', async () => {
    await openRoute('TeamDetail', TEAM);
    await pressButton('More options');
    await pressButton(/^Archive players/);
    await pressText('Daniel Okafor');

    await pressButton('Archive 1 player');

    expect(await screen.findByRole('button', { name: '1 archived player' })).toBeOnTheScreen();
    expect(screen.queryByText('Daniel Okafor')).toBeNull();
  });
});

describe('players', () => {
  it('asks for a name', async () => {
    await openRoute('PlayerForm', TEAM);

    await pressButton('Save');

    expect(await screen.findByText('Enter a first or last name.')).toBeOnTheScreen();
  });

  it('adds one player for a double tap on Save and add another', async () => {
    const { store } = await openRoute('PlayerForm', TEAM);
    await enterText('First name', 'Marta');
    const button = screen.getByRole('button', { name: 'Save and add another' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(selectRoster(store.getState(), U16_TEAM_ID)).toHaveLength(17);
  });

  it('points out a duplicate shirt number and saves it', async () => {
    const app = await openRoute('PlayerForm', TEAM);
    await enterText('First name', 'Marta');
    await enterText('Shirt number', '9');
    expect(screen.getByText('Mateo Álvarez also wears 9.')).toBeOnTheScreen();

    await pressButton('Save');

    expect(findProfile(app, 'Marta')).toMatchObject({ lastName: '', number: 9 });
  });

  it('starts the next player from an empty form', async () => {
    const app = await openRoute('PlayerForm', TEAM);
    await enterText('First name', 'Marta');
    await enterText('Shirt number', '20');
    await pressButton('Save and add another');
    await enterText('First name', 'Formiga');

    await pressButton('Save');

    expect([findProfile(app, 'Marta').number, findProfile(app, 'Formiga').number]).toEqual([
      20,
      null,
    ]);
  });

  it('saves one player after a double tap', async () => {
    const app = await openRoute('PlayerForm', TEAM);
    await enterText('First name', 'Marta');
    const button = screen.getByRole('button', { name: 'Save' });

    await act(async () => range(2).forEach(() => fireEvent.press(button)));

    expect(selectRoster(app.store.getState(), U16_TEAM_ID)).toHaveLength(17);
  });

  it('keeps an edit that arrives while the form is open', async () => {
    const app = await openRoute('PlayerForm', { ...TEAM, ...PLAYER });
    await enterText('Shirt number', '19');
    await act(async () => updatePlayer(app.store, PLAYER.playerId, { position: 'LW' }));

    await pressButton('Save');

    expect(findProfile(app, 'Mateo')).toMatchObject({ number: 19, position: 'LW' });
  });

  it.each([
    ['Pacific/Auckland', 'America/Los_Angeles'],
    ['America/Los_Angeles', 'Pacific/Auckland'],
  ])('shows a birth date entered in %s as the same day in %s', async (entryZone, displayZone) => {
    setTimeZone(entryZone);
    const app = await openRoute('PlayerForm', { ...TEAM, ...PLAYER });
    await pickDate('Date of birth', '2011-01-01');
    await pressButton('Save');

    setTimeZone(displayZone);
    app.services.region.timeZone = displayZone;
    await (await app.relaunch()).navigate('PlayerDetail', PLAYER);

    expect(screen.getByText(/Born 1 Jan 2011/)).toBeOnTheScreen();
  });

  it('keeps a player whose deletion is cancelled', async () => {
    const app = await openRoute('PlayerDetail', PLAYER);
    await pressButton('More options');
    await pressButton('Delete player');

    await answerDialog('Cancel');

    expect(findProfile(app, 'Mateo')).toBeDefined();
  });
});

it.each([
  ['TeamForm', undefined, 'Team name'],
  ['PlayerForm', TEAM, 'Last name'],
  ['ContactForm', PLAYER, 'Phone'],
  ['PlayerReport', PLAYER, 'Notes'],
  ['RosterImport', TEAM, 'Or paste rows from a spreadsheet'],
])('asks before it leaves a half-filled %s', async (routeName, params, label) => {
  await openRoute(routeName, params);
  await enterText(label, 'Half');

  await pressButton('Back');
  await answerDialog('Keep editing');

  expect(screen.getByLabelText(label)).toHaveDisplayValue('Half');
});

describe('reports', () => {
  function seedReports(evaluations) {
    return (store, player) =>
      evaluations.forEach((evaluation, index) =>
        createReport(store, player, {
          type: 'match',
          date: `${2026 - index}-10-01`,
          evaluation,
          text: 'Pressed well.',
        }),
      );
  }

  function listEvaluations() {
    return screen
      .getAllByTestId('report-row')
      .map((row) => within(row).getByLabelText(/of 5$/).props.children);
  }

  it('lists the newest report first', async () => {
    await openRoute('PlayerDetail', PLAYER, { seedPlayer: seedReports([3, 2, 5]) });

    expect(listEvaluations()).toEqual([3, 2, 5]);
  });

  it('acceptance check 9: lists reports from highest to lowest evaluation', async () => {
    await openRoute('PlayerDetail', PLAYER, { seedPlayer: seedReports([3, 2, 5]) });

    if (Platform.OS === 'ios') await pressButton('Sort reports');
    await act(async () =>
      fireEvent(screen.getByTestId('sort-picker'), 'valueChange', 'evaluation'),
    );
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(listEvaluations()).toEqual([5, 3, 2]);
  });

  it('renders only the first rows of 500 reports', async () => {
    await openRoute('TeamDetail', TEAM, { seedPlayer: seedReports(Array(500).fill(3)) });

    await pressText('Reports');

    expect(screen.getAllByTestId('report-row').length).toBeLessThan(50);
  });

  it('saves a report under the signed-in author', async () => {
    const app = await openRoute('PlayerReport', PLAYER, { role: 'coach' });
    await pressText('Season');
    await pressText('4');
    await enterText('Notes', 'A strong autumn.');

    await pressButton('Save');

    expect(listRecords(app, 'reports')).toMatchObject([
      {
        type: 'season',
        date: '2027-01-11',
        evaluation: 4,
        text: 'A strong autumn.',
        authorName: 'Priya Raman',
      },
    ]);
  });

  it('saves one report when it is exported and then edited', async () => {
    const app = await openRoute('PlayerReport', PLAYER);
    await enterText('Notes', 'First draft');
    await pressButton('Export PDF');
    expect(app.getRouteName()).toBe('Share');
    await pressButton('Back');
    await enterText('Notes', 'Second draft');

    await pressButton('Save');

    expect(listRecords(app, 'reports')).toMatchObject([{ text: 'Second draft' }]);
  });

  it("shows a colleague's report read-only", async () => {
    await openRoute('PlayerDetail', PLAYER, { role: 'coach', seedPlayer: seedReports([3]) });

    await pressText('Match report');

    expect(screen.getByText('Only its author can change this report.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('restores a deleted report with Undo', async () => {
    const app = await openRoute('PlayerDetail', PLAYER, { seedPlayer: seedReports([3]) });
    await pressText('Match report');
    await pressButton('Delete report');
    expect(listRecords(app, 'reports')).toEqual([]);

    await pressButton('Undo');

    expect(listEvaluations()).toEqual([3]);
  });
});

describe('contacts', () => {
  const PHONE = '07700 900123';
  const MESSAGE_INVITE = { channel: 'message', phone: '07700900123', text: 'Join us' };

  function openContact(address, isOnline = true) {
    return openRoute('PlayerDetail', PLAYER, {
      isOnline,
      seedPlayer: (store, player) =>
        createContact(store, player, {
          name: 'Eva',
          relation: '',
          email: null,
          phone: null,
          ...address,
        }),
    });
  }

  it('acceptance check 11: disables Invite for a contact with no e-mail and no phone', async () => {
    await openRoute('PlayerDetail', PLAYER);
    await pressButton('Add contact');
    await enterText('Name', 'Eva');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Invite' })).toBeDisabled();
  });

  it.each([
    ['Call Eva', 'tel:07700900123'],
    ['E-mail Eva', 'mailto:eva@mail.test'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openContact({ email: 'eva@mail.test', phone: PHONE }, false);

    await pressButton(label);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('invites a phone-only contact through the message composer, and can send again', async () => {
    const { services } = await openContact({ phone: PHONE });
    services.serverFunctions.handlers.sendPlayerInvite = () => MESSAGE_INVITE;

    await pressButton('Invite');
    await pressButton('Invited');
    await answerDialog('Send again');

    expect(services.composedMessages).toEqual(
      Array(2).fill({ phoneNumber: '07700900123', text: 'Join us' }),
    );
  });

  it.each(['cancelled', 'unavailable'])('marks nothing when the composer is %s', async (result) => {
    const app = await openContact({ phone: PHONE });
    app.services.serverFunctions.handlers.sendPlayerInvite = () => MESSAGE_INVITE;
    const composeMessage = jest
      .spyOn(app.services.messageComposer, 'composeMessage')
      .mockResolvedValue(result);

    await pressButton('Invite');

    expect(composeMessage).toHaveBeenCalledTimes(1);
    expect(listRecords(app, 'contacts')[0].invitedAt).toBeNull();
  });

  it('says so and marks nothing while offline', async () => {
    const app = await openContact({ phone: PHONE }, false);

    await pressButton('Invite');

    expect(await screen.findByText('Connect to send an invite.')).toBeOnTheScreen();
    expect(listRecords(app, 'contacts')[0].invitedAt).toBeNull();
  });

  it('says so when the server cannot send the mail', async () => {
    const { services } = await openContact({ email: 'eva@mail.test' });
    services.serverFunctions.handlers.sendPlayerInvite = () =>
      Promise.reject(new AppError('SMTP delivery failed', 'mail.errors.notSent'));

    await pressButton('Invite');

    expect(await screen.findByText(/^The e-mail could not be sent/)).toBeOnTheScreen();
  });
});

describe('roster import', () => {
  async function previewText(text) {
    const app = await openRoute('RosterImport', TEAM);
    await enterText('Or paste rows from a spreadsheet', text);
    await pressButton('Check players');
    return app;
  }

  it('imports a file with its parent contacts', async () => {
    const app = await openRoute('RosterImport', TEAM);
    app.services.filesToPick.push(
      createPickedFile('squad.csv', 'Name;No;Parent e-mail\nRuiz, Ana;#20;eva@mail.test'),
    );
    await pressButton(/^Choose a CSV file/);

    await pressButton('Import 1 player');

    expect(findProfile(app, 'Ana')).toMatchObject({
      lastName: 'Ruiz',
      number: 20,
      contacts: [{ name: 'Parent', email: 'eva@mail.test' }],
    });
  });

  it('says that shirt 00 is saved as 0', async () => {
    await previewText('00,Ana Ruiz');

    expect(screen.getByText('Row 1: shirt “00” is saved as 0.')).toBeOnTheScreen();
  });

  it('imports ambiguous dates only after the question is answered', async () => {
    const app = await previewText('Name,DOB\nAna Ruiz,03/04/2012');
    expect(screen.getByRole('button', { name: 'Answer the date question first' })).toBeDisabled();

    await pressButton('4 Mar 2012');
    await pressButton('Import 1 player');

    expect(findProfile(app, 'Ana').birthDate).toBe('2012-03-04');
  });

  it('says that the numbers of a numbered list are saved as shirt numbers', async () => {
    await previewText('1. Ana Ruiz\n2. Li Wei');

    expect(screen.getByText(/Its numbers are saved as shirt numbers/)).toBeOnTheScreen();
  });

  it('imports a numbered list without its numbers on request', async () => {
    const app = await previewText('1. Ana Ruiz\n2. Li Wei');
    await pressButton('Just a list');

    await pressButton('Import 2 players');

    expect(findProfile(app, 'Ana').number).toBeNull();
  });

  it('names the encoding for a Windows-1252 file', async () => {
    const app = await openRoute('RosterImport', TEAM);
    app.services.filesToPick.push(
      createPickedFile('squad.csv', Buffer.from('Name\nZoë', 'latin1').toString()),
    );

    await pressButton(/^Choose a CSV file/);

    expect(screen.getByText(/isn’t a UTF-8 CSV file/)).toBeOnTheScreen();
  });

  it('imports a remapped column', async () => {
    const app = await previewText('Name,Plays\nAna Ruiz,Sweeper');
    await pressButton('Plays');
    await pressText('Position');

    await pressButton('Import 1 player');

    expect(findProfile(app, 'Ana').position).toBe('Sweeper');
  });

  it('leaves out a row that is unticked', async () => {
    const app = await previewText('20,Ana Ruiz\n21,Li Wei');
    fireEvent.press(screen.getByRole('checkbox', { name: /Li Wei/ }));

    await pressButton('Import 1 player');

    expect(findProfile(app, 'Li')).toBeUndefined();
  });

  it('has nothing to import the second time', async () => {
    const text = 'Name,No,Parent,Phone\nAna Ruiz,20,Eva Ruiz,07700 900123';
    const app = await previewText(text);
    await pressButton('Import 1 player');

    await app.navigate('RosterImport', TEAM);
    await enterText('Or paste rows from a spreadsheet', text);
    await pressButton('Check players');

    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('names the limit for a file that is too large', async () => {
    const app = await openRoute('RosterImport', TEAM);
    app.services.filesToPick.push(createPickedFile('squad.csv', 'A'.repeat(1_000_001)));

    await pressButton(/^Choose a CSV file/);

    expect(await screen.findByText('That file is larger than 1 MB.')).toBeOnTheScreen();
  });
});
