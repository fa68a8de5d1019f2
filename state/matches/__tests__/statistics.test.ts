import { sumBy } from 'es-toolkit/math';

import { seedFixtures } from '../../../dev/seed/seedFixtures';
import { MATCH_IDS, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedMatchStats } from '../../../dev/seed/seedMatchStats';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { createTestStore, launchTestStore } from '../../../dev/testing/createTestStore';
import { playMatch } from '../../../dev/testing/playMatch';
import { ScoredMatch } from '../../../dev/testing/ScoredMatch';
import { describeTimelineEntry } from '../../../domain/matches/describeTimelineEntry';
import { buildMatchReport } from '../../../domain/statistics/buildMatchReport';
import { deleteRecord, flushRecords, loadMatchStats } from '../../records/writeRecords';
import { startMatch } from '../../scorebook/clockActions';
import {
  selectPlayedSeasons,
  selectPlayerCareer,
  selectSeasonReport,
} from '../statisticsSelectors';

const GOAL = { type: 'goal', playerId: 'u16-9' };
let store;

beforeEach(async () => {
  store = await createTestStore();
  seedTeams(store);
  seedFixtures(store);
});

const getSeasonReport = (source = store) =>
  selectSeasonReport(source.getState(), U16_TEAM_ID, '2026/27', null, source.i18n.t);

function getMatchReport(matchId) {
  const { records, statsByMatchId } = store.getState();
  return buildMatchReport(
    records.matches.get(matchId),
    statsByMatchId.get(matchId),
    records.players,
    store.i18n.t,
  );
}

it('groups the seasons "2024/25" and "2024/25 " as one', async () => {
  await playMatch(store, MATCH_IDS.u16Last, [], { season: '2024/25' });
  await playMatch(store, MATCH_IDS.u16Next, [], { season: '2024/25 ' });

  expect(selectPlayedSeasons(store.getState(), U16_TEAM_ID)).toEqual(['2024/25']);
});

it('excludes a live match from the season', async () => {
  await loadMatchStats(store, MATCH_IDS.u16Next);
  startMatch(store, MATCH_IDS.u16Next, { lineup: [], bench: [], goalkeeperId: null });

  expect(getSeasonReport().results).toEqual([]);
});

it('computes the save rate from saves and goals conceded', async () => {
  const save = { type: 'save', playerId: 'u16-1' };
  await playMatch(store, MATCH_IDS.u16Last, [save, save, save, { type: 'goalAgainst' }]);

  expect(getSeasonReport().figures).toContainEqual({ label: 'Save rate', value: '75%' });
});

it("keeps a deleted player's goals in the table", async () => {
  await playMatch(store, MATCH_IDS.u16Last, [GOAL]);

  deleteRecord(store, 'players', 'u16-9');

  expect(getSeasonReport().rows.find((row) => row.totals.goalCount === 1).name).toBe(
    'Deleted player',
  );
});

it('marks the players who never came on as short of minutes', async () => {
  await playMatch(store, MATCH_IDS.u16Next, [GOAL]);

  const lowBars = getSeasonReport().playingTime.bars.filter((bar) => bar.isLow);

  expect(lowBars.map((bar) => bar.name)).toEqual([
    'Reid',
    'Zieliński',
    'Patel',
    'Gallagher',
    'Demir',
  ]);
});

it("adds a player's seasons up to the career", async () => {
  await playMatch(store, MATCH_IDS.u16Last, [GOAL], { season: '2025/26' });
  await playMatch(store, MATCH_IDS.u16Next, [GOAL, GOAL]);

  const { career, seasons } = selectPlayerCareer(store.getState(), 'u16-9');

  expect(seasons.map(({ season, totals }) => [season, totals.goalCount])).toEqual([
    ['2026/27', 2],
    ['2025/26', 1],
  ]);
  expect(career).toMatchObject({ goalCount: 3, appearanceCount: 2 });
});

it('gives the same season after a relaunch', async () => {
  await playMatch(store, MATCH_IDS.u16Last, [GOAL]);
  await flushRecords(store);

  expect(getSeasonReport(await launchTestStore(store.services)).rows).toEqual(
    getSeasonReport().rows,
  );
});

it("counts every shot of a match in its chart's intervals", async () => {
  await seedMatchStats(store);

  const { shotIntervals, summary } = getMatchReport(MATCH_IDS.u16Last);

  expect(sumBy(shotIntervals, (interval) => interval.shotCount)).toBe(summary.totals.shotCount);
});

it('lists their own goal without a scorer or a shot', async () => {
  await playMatch(store, MATCH_IDS.u16Last, [{ type: 'goal', isOwnGoal: true }]);

  expect(getMatchReport(MATCH_IDS.u16Last)).toMatchObject({
    scorersFor: ['Own goal 6′'],
    shotIntervals: [],
  });
});

it('reports simultaneous substitutions in one entry', async () => {
  const match = await ScoredMatch.kickOff(store);
  match.substitutePlayer(7, 12);
  match.substitutePlayer(9, 14);
  const { players } = store.getState().records;

  const entry = getMatchReport(match.id).keyEntries.at(-1);

  expect(describeTimelineEntry(entry, { t: store.i18n.t, players, format: match.record })).toEqual({
    minute: '1′',
    title: '2 substitutions',
    detail: 'Reid on for Moreau · Patel on for Álvarez',
  });
});
