import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { seedFixtures } from '../../../dev/seed/seedFixtures';
import { MATCH_IDS, TACTIC_IDS, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedLibrary } from '../../../dev/seed/seedLibrary';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { playMatch } from '../../../dev/testing/playMatch';
import { renderApp } from '../../../dev/testing/renderApp';
import { answerDialog, enterText, pressButton } from '../../../dev/testing/userActions';
import { loadMatchStats } from '../../../state/records/writeRecords';
import { enterResult } from '../../../state/scorebook/enterResult';

const UNPICKED_MATCH_ID = 'u16-match-15';
const createGoal = (number) => ({ type: 'goal', playerId: `u16-${number}` });

function renderClub(seedMore = () => {}, options = {}) {
  return renderApp({
    ...options,
    async seed(store) {
      seedTeams(store);
      seedFixtures(store);
      await seedMore(store);
    },
  });
}

const getMatch = (app, matchId) => app.store.getState().records.matches.get(matchId);

describe('line-up', () => {
  it('stores the player tapped for the goalkeeper position', async () => {
    const app = await renderClub();
    await app.navigate('Lineup', { matchId: UNPICKED_MATCH_ID });

    await pressButton('Goalkeeper: Empty');
    await pressButton('Oskar Zieliński');

    expect(getMatch(app, UNPICKED_MATCH_ID)).toMatchObject({
      lineup: ['u16-13'],
      goalkeeperId: 'u16-13',
    });
  });

  it('names each position after its line and side', async () => {
    const app = await renderClub(seedLibrary);

    await app.navigate('Lineup', { matchId: MATCH_IDS.u16Next });

    for (const name of [
      'Left back: Tiago Costa',
      'Centre midfield: Karim Haddad',
      'Right forward: Luc Moreau',
    ])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('copies the last line-up', async () => {
    const app = await renderClub(seedLibrary);
    await app.navigate('Lineup', { matchId: UNPICKED_MATCH_ID });

    await pressButton('Use last line-up');

    expect(screen.getByText(/11 of 11 picked/)).toBeOnTheScreen();
    expect(getMatch(app, UNPICKED_MATCH_ID).formationTacticId).toBe(TACTIC_IDS.formation11v11);
  });

  it('keeps every starter when the formation changes', async () => {
    const app = await renderClub(seedLibrary);
    await app.navigate('Lineup', { matchId: MATCH_IDS.u16Next });

    await pressButton(/4-3-3/);
    await pressButton('3-5-2');

    expect(screen.getByRole('button', { name: '3-5-2' })).toBeOnTheScreen();
    expect(getMatch(app, MATCH_IDS.u16Next).lineup).toHaveLength(11);
  });

  it('shows a scorer the starters without controls', async () => {
    const app = await renderClub(undefined, { role: 'scorer' });

    await app.navigate('Lineup', { matchId: MATCH_IDS.u16Next });

    expect(screen.getByText('Daniel Okafor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Goalkeeper/ })).toBeNull();
  });
});

describe('match plan', () => {
  async function startTypingNotes() {
    const app = await renderClub();
    await app.navigate('MatchDetail', { matchId: MATCH_IDS.u16Next });
    await pressButton('Add notes');
    await enterText('Notes', 'Press their left back');
  }

  it('shows saved notes on the match', async () => {
    await startTypingNotes();

    await pressButton('Save');

    expect(screen.getByText('Press their left back')).toBeOnTheScreen();
  });

  it('keeps unsaved notes when the user declines to discard them', async () => {
    await startTypingNotes();

    await pressButton('Back');
    await answerDialog('Keep editing');

    expect(screen.getByDisplayValue('Press their left back')).toBeOnTheScreen();
  });

  it('attaches a tactic from the library', async () => {
    const app = await renderClub(seedLibrary);
    await app.navigate('MatchDetail', { matchId: MATCH_IDS.u16Next });

    await pressButton('Attach a tactic');
    await enterText(/^Search/, 'rondo 4v2');
    await act(async () =>
      fireEvent.press((await screen.findAllByRole('button', { name: 'Rondo 4v2' }))[0]),
    );

    expect(getMatch(app, MATCH_IDS.u16Next).planTacticIds).toEqual([TACTIC_IDS.rondo]);
  });
});

describe('match report', () => {
  async function openReport() {
    const events = [
      createGoal(9),
      { type: 'tackle', playerId: 'u16-4' },
      { type: 'goalAgainst' },
      createGoal(9),
    ];
    const app = await renderClub((store) => playMatch(store, MATCH_IDS.u16Last, events));
    await app.navigate('MatchReport', { matchId: MATCH_IDS.u16Last });
  }

  it('shows the score and the scorers with their minutes', async () => {
    await openReport();

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
    expect(screen.getByText('Álvarez 6′, 21′')).toBeOnTheScreen();
  });

  it('omits a column in which nothing was recorded', async () => {
    await openReport();

    expect(screen.queryByRole('button', { name: 'Sort by Fouls' })).toBeNull();
  });

  it('shows no running score for a result entered afterwards', async () => {
    const app = await renderClub(async (store) => {
      await loadMatchStats(store, MATCH_IDS.u16Last);
      enterResult(store, MATCH_IDS.u16Last, { goals: [], goalsAgainst: 1, shootout: null });
    });

    await app.navigate('MatchReport', { matchId: MATCH_IDS.u16Last });

    expect(screen.getByLabelText('–, Their goal')).toBeOnTheScreen();
  });

  it('sorts the players by the tapped column', async () => {
    await openReport();

    await pressButton('Sort by Tackles');

    expect(
      within(screen.getAllByTestId('player-table-name')[0]).getByText('Nguyen'),
    ).toBeOnTheScreen();
  });
});

it("acceptance check 8: season stats filtered to League show only that match's totals", async () => {
  const app = await renderClub(async (store) => {
    await playMatch(store, MATCH_IDS.u16Last, [createGoal(9), createGoal(7)], {
      season: '2024/25',
      competition: 'League',
    });
    await playMatch(store, MATCH_IDS.u16Next, [createGoal(9), createGoal(9), createGoal(9)], {
      season: '2024/25',
      competition: 'Cup',
    });
  });
  await app.navigate('TeamDetail', { teamId: U16_TEAM_ID });
  fireEvent.press(screen.getByRole('tab', { name: 'Stats' }));
  expect(await screen.findByLabelText('Scored: 5')).toBeOnTheScreen();

  await pressButton('League');

  expect(screen.getByLabelText('Played: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scored: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mateo Álvarez, Goals: 1')).toBeOnTheScreen();
});
