import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedClub } from '../../../dev/seed/seedClub';
import { seedFixtures } from '../../../dev/seed/seedFixtures';
import { MATCH_IDS, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { listTrainings } from '../../../dev/seed/seedTraining';
import { createPickedFile } from '../../../dev/standIns/createDeviceStandIns';
import { createManualClock } from '../../../dev/standIns/createManualClock';
import { buildCalendarText } from '../../../dev/testing/buildCalendarText';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  answerDialog,
  enterText,
  openTab,
  pickDate,
  pressButton,
  pressText,
} from '../../../dev/testing/userActions';
import { createEvents, getNewEventValues } from '../../../state/schedule/saveEvent';

const listRecords = (app, collection) => [...app.store.getState().records[collection].values()];
const toggleSwitch = (label) =>
  act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', true));

function seedSeries(store, values = {}) {
  seedTeams(store);
  const defaults = getNewEventValues(store, { teamId: U16_TEAM_ID });
  createEvents(store, { ...defaults, date: '2027-01-12', repeatUntil: '2027-01-26', ...values });
}

function seedMatches(store) {
  seedTeams(store);
  seedFixtures(store);
}

async function openSchedule(options = {}) {
  const app = await renderApp({ role: 'coach', seed: seedTeams, ...options });
  await openTab('Schedule');
  return app;
}

async function openNewEvent(kind, options?) {
  const app = await openSchedule(options);
  await pressButton('Add event');
  await pressText(kind);
  return app;
}

async function openSecondTraining(options = {}) {
  const app = await openSchedule({ seed: seedSeries, ...options });
  await act(async () => fireEvent.press(screen.getAllByText('U16 training')[1]));
  return app;
}

describe('the event form', () => {
  it('adds a match with the format of its team to the list', async () => {
    const app = await openNewEvent('Match');
    await enterText('Opponent', 'Oak Park');
    await pressText('Away');
    await pickDate('Kick-off', '15:00');
    await pressButton('Save');

    expect(screen.getByText('U16 at Oak Park')).toBeOnTheScreen();
    expect(screen.getByText('15:00')).toBeOnTheScreen();
    expect(listRecords(app, 'matches')).toMatchObject([
      { id: listRecords(app, 'events')[0].id, playersPerSide: 11, season: '2026/27' },
    ]);
  });

  it('offers the competitions in use', async () => {
    await openNewEvent('Match', { seed: seedMatches });
    await pressButton('County Cup');
    expect(screen.getByLabelText('Competition')).toHaveDisplayValue('County Cup');
  });

  it('takes the format of a newly chosen team and keeps the typed text', async () => {
    const app = await openNewEvent('Match', { role: 'admin' });
    await enterText('Opponent', 'Oak Park');
    await pressButton('Team');
    await pressText('Riverside U16');
    await pressButton('Save');
    expect(listRecords(app, 'matches')).toMatchObject([
      { teamId: U16_TEAM_ID, opponent: 'Oak Park', playersPerSide: 11 },
    ]);
  });

  it('proposes the next season for a date after the summer', async () => {
    await openNewEvent('Match', { seed: seedMatches });
    await pickDate('Date', '2027-09-04');
    expect(screen.getByLabelText('Season')).toHaveDisplayValue('2027/28');
  });

  it('keeps a typed season when the date changes', async () => {
    await openNewEvent('Match', { seed: seedMatches });
    await enterText('Season', 'Summer tour');
    await pickDate('Date', '2027-09-04');
    expect(screen.getByLabelText('Season')).toHaveDisplayValue('Summer tour');
  });

  it('requires an opponent', async () => {
    await openNewEvent('Match');
    await pressButton('Save');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  });

  it('refuses an end before the start', async () => {
    await openNewEvent('Training');
    await pickDate('End', '17:00');
    await pressButton('Save');
    expect(screen.getByText('End after the start.')).toBeOnTheScreen();
  });

  it('adds weekly training until a date', async () => {
    await openNewEvent('Training');
    await toggleSwitch('Repeat weekly');
    await pickDate('Until', '2027-02-01');
    await pressButton('Save');
    expect(screen.getAllByText('U16 training')).toHaveLength(4);
  });

  it('applies an edit to this and the following trainings', async () => {
    const app = await openSecondTraining();
    await pressButton('More options');
    await pressText('Edit');
    await pressText('This and following');
    await enterText('Location', 'Sports hall');
    await pressButton('Save');
    expect(listTrainings(app.store, U16_TEAM_ID).map(({ location }) => location)).toEqual([
      '',
      'Sports hall',
      'Sports hall',
    ]);
  });

  it('asks before it drops typed text', async () => {
    await openNewEvent('Training');
    await enterText('Notes', 'Bring bibs');
    await pressButton('Back');
    await answerDialog('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring bibs');
  });
});

describe('an event', () => {
  it('stays in the list once it is cancelled', async () => {
    await openSecondTraining();
    await pressButton('More options');
    await pressText('Mark as cancelled');
    await pressButton('Back');
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('returns when its deletion is undone', async () => {
    await openSecondTraining();
    await pressButton('More options');
    await pressText('Delete this and the following');
    expect(screen.getAllByText('U16 training')).toHaveLength(1);
    await pressText('Undo');
    expect(screen.getAllByText('U16 training')).toHaveLength(3);
  });

  it('takes attendance with one tap and then the exceptions', async () => {
    await openSecondTraining();
    await pressText('Attendance');
    await pressButton('Everyone is here');
    await pressButton('Ren Ito: Here');
    await pressButton('Choose a status for Luc Moreau');
    await pressText('Late');
    await pressButton('Done');
    expect(screen.getByText('15 of 16 here')).toBeOnTheScreen();
  });

  it('has no attendance once a mistaken mark is cleared', async () => {
    await openSecondTraining();
    await pressText('Attendance');
    await pressButton('Ren Ito: Not set');
    await pressButton('Choose a status for Ren Ito');
    await pressText('Not set');
    expect(screen.getByRole('button', { name: 'Everyone is here' })).toBeOnTheScreen();
  });
});

describe('the list and the month', () => {
  it('filters by team', async () => {
    await openSchedule({ role: 'admin', seed: seedMatches });
    await pressButton('Choose a team');
    await pressText('Riverside U10');
    expect(screen.getByText('U10 at Northgate United')).toBeOnTheScreen();
    expect(screen.queryByText('U16 at Northgate United')).toBeNull();
  });

  it('shows the events of the selected day', async () => {
    await openSchedule({ seed: seedMatches });
    await pressText('Month');
    await pressButton('Saturday 16 January, 1 match');
    expect(screen.getByRole('button', { name: 'Line-up 11/11' })).toBeOnTheScreen();
  });

  it('shows the score of a final match', async () => {
    const app = await openSchedule({ seed: seedClub });
    await pressButton('Past');
    const { goalsFor, goalsAgainst } = app.store.getState().matchSummaries.get(MATCH_IDS.u16Last);
    expect(screen.getAllByText(/^\d+–\d+$/)[0]).toHaveTextContent(`${goalsFor}–${goalsAgainst}`);
  });

  it('renders only the visible part of a long schedule', async () => {
    await openSchedule({ seed: (store) => seedSeries(store, { repeatUntil: '2028-01-11' }) });
    expect(screen.getAllByText('U16 training').length).toBeLessThan(40);
  });
});

describe('a scorer', () => {
  it('launches on the one Scorebook button, that of today’s match', async () => {
    const clock = createManualClock();
    const seed = (store) => {
      seedMatches(store);
      clock.advance(5 * 24 * 60 * 60 * 1000);
    };
    const app = await renderApp({ role: 'scorer', clock, seed });
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Scorebook' })));
    expect(app.getRouteName()).toBe('Scorebook');
  });

  it('cannot add an event', async () => {
    await openSchedule({ role: 'scorer', seed: seedSeries });
    expect(screen.queryByRole('button', { name: 'Add event' })).toBeNull();
  });

  it('sees a training without its menu or attendance', async () => {
    await openSecondTraining({ role: 'scorer' });
    expect(screen.getByText('18:00 – 19:30')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /More options|Attendance/ })).toBeNull();
  });
});

describe('fixture import', () => {
  const LEAGUE_TEXT = buildCalendarText([
    ['UID:1', 'SUMMARY:Division 2 - Hill - RFC Juniors', 'DTSTART:20270306T103000Z'],
    ['UID:2', 'SUMMARY:Division 2 - Vale - Dale', 'DTSTART:20270306T130000Z'],
  ]);

  async function openFile(text) {
    const app = await openNewEvent('Import fixtures');
    app.services.filesToPick.push(createPickedFile('league.ics', text));
    await pressButton('Choose a file');
    return app;
  }

  async function openLeagueFile() {
    const app = await openFile(LEAGUE_TEXT);
    await pressButton('Your team in this file');
    await pressText('RFC Juniors');
    return app;
  }

  it('imports only the matches of the chosen side', async () => {
    const app = await openLeagueFile();
    await pressButton('Import 1 event');
    expect(listRecords(app, 'matches')).toMatchObject([
      { opponent: 'Hill', homeAway: 'away', competition: 'Division 2' },
    ]);
  });

  it('imports once for a double tap', async () => {
    const app = await openLeagueFile();
    const button = screen.getByRole('button', { name: 'Import 1 event' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(listRecords(app, 'matches')).toHaveLength(1);
  });

  it('applies a correction from the preview', async () => {
    await openLeagueFile();
    await pressText('at Hill');
    await enterText('Opponent', 'Hillcrest Rovers');
    await pressText('Home');
    await pressButton('Done');
    await pressButton('Import 1 event');
    expect(screen.getByText('U16 vs Hillcrest Rovers')).toBeOnTheScreen();
  });

  it('applies the season from the preview', async () => {
    const app = await openLeagueFile();
    await pressButton('Competition and season');
    await enterText('Season', 'Spring 2027');
    await pressButton('Done');
    await pressButton('Import 1 event');
    expect(listRecords(app, 'matches')).toMatchObject([{ season: 'Spring 2027' }]);
  });

  it('says which correction a second import would replace', async () => {
    const app = await openLeagueFile();
    await pressText('at Hill');
    await enterText('Opponent', 'Hillcrest Rovers');
    await pressButton('Done');
    await pressButton('Import 1 event');

    await app.navigate('CalendarImport');
    app.services.filesToPick.push(createPickedFile('league.ics', LEAGUE_TEXT));
    await pressButton('Choose a file');
    await pressButton('Your team in this file');
    await pressText('RFC Juniors');
    expect(screen.getByText(/Was at Hillcrest Rovers/)).toBeOnTheScreen();
  });

  it('names the cause when a file is cut off', async () => {
    await openFile(LEAGUE_TEXT.slice(0, -20));
    expect(screen.getByText(/incomplete or damaged/)).toBeOnTheScreen();
  });
});
