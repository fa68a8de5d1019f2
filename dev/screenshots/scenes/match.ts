import type { Page } from 'playwright-core';

import { loadMatchStats, updateRecord } from '../../../state/records/writeRecords';
import { enterResult } from '../../../state/scorebook/enterResult';
import { seedClub } from '../../seed/seedClub';
import { MATCH_IDS, TACTIC_IDS, U10_TEAM_ID, U16_TEAM_ID } from '../../seed/seedIds';
import { seedTeams } from '../../seed/seedTeams';
import type { TestStore } from '../../testing/createTestStore';
import { seedSchedule } from '../../testing/ScoredMatch';
import type { Scene } from '../Scene';

const store = { seed: seedClub };
const nextMatch = { matchId: MATCH_IDS.u16Next };
const lastMatch = { matchId: MATCH_IDS.u16Last };
const unpickedMatch = { matchId: 'u10-match-15' };
const LONG_NAME = 'Borussia Mönchengladbach Jugendleistungszentrum Under-Sixteen Development Squad';

async function seedResults(appStore: TestStore): Promise<void> {
  seedSchedule(appStore);
  const goal = { playerId: 'u16-9', assistPlayerId: null, isOwnGoal: false };
  for (const matchId of [MATCH_IDS.u16Last, MATCH_IDS.u16Next]) {
    await loadMatchStats(appStore, matchId);
    const goals = [goal, goal, { ...goal, playerId: null }];
    enterResult(appStore, matchId, { goals, goalsAgainst: 2, shootout: null });
  }
}

const resultStore = { isSubscribed: false, seed: seedResults };

function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

function createSeasonScene(name: string, teamId: string, sectionTitle?: string): Scene {
  return {
    name: `match-season-${name}`,
    store,
    routes: [{ name: 'TeamDetail', params: { teamId } }],
    async interact(page) {
      await page.getByRole('tab', { name: 'Stats' }).click();
      if (sectionTitle) await scrollToText(page, sectionTitle);
    },
  };
}

export const matchScenes: readonly Scene[] = [
  { name: 'match-detail', store, routes: [{ name: 'MatchDetail', params: nextMatch }] },
  { name: 'match-detail-final', store, routes: [{ name: 'MatchDetail', params: lastMatch }] },
  {
    name: 'match-detail-scorer',
    store: { ...store, role: 'scorer' },
    routes: [{ name: 'MatchDetail', params: nextMatch }],
  },
  {
    name: 'match-detail-plan',
    store,
    prepare: (appStore) =>
      updateRecord(appStore, 'matches', MATCH_IDS.u16Last, {
        planNotes: 'Press their left back from goal kicks. Moreau takes corners.',
        planTacticIds: [TACTIC_IDS.highPress, TACTIC_IDS.corner, 'deleted'],
      }),
    routes: [{ name: 'MatchDetail', params: lastMatch }],
    interact: (page) => scrollToText(page, 'Match plan'),
  },
  { name: 'match-missing', routes: [{ name: 'MatchDetail', params: nextMatch }] },
  {
    name: 'match-notes',
    store,
    routes: [{ name: 'MatchNotes', params: { ...nextMatch, phase: 'plan' } }],
  },
  { name: 'match-lineup', store, routes: [{ name: 'Lineup', params: nextMatch }] },
  {
    name: 'match-lineup-five-across',
    store,
    prepare: (appStore) =>
      updateRecord(appStore, 'matches', MATCH_IDS.u16Next, {
        formationTacticId: 'standard-3-5-2',
        positionIdByPlayerId: {},
      }),
    routes: [{ name: 'Lineup', params: nextMatch }],
  },
  {
    name: 'match-lineup-half-pitch',
    store,
    prepare: (appStore) =>
      updateRecord(appStore, 'tactics', TACTIC_IDS.formation11v11, { pitch: 'half' }),
    routes: [{ name: 'Lineup', params: nextMatch }],
  },
  { name: 'match-lineup-empty', store, routes: [{ name: 'Lineup', params: unpickedMatch }] },
  {
    name: 'match-lineup-picker',
    store,
    routes: [{ name: 'Lineup', params: nextMatch }],
    interact: (page) => page.getByRole('button', { name: /^Goalkeeper/ }).click(),
  },
  {
    name: 'match-lineup-scorer',
    store: { ...store, role: 'scorer' },
    routes: [{ name: 'Lineup', params: nextMatch }],
  },
  { name: 'match-report', store, routes: [{ name: 'MatchReport', params: lastMatch }] },
  {
    name: 'match-report-timeline',
    store,
    routes: [{ name: 'MatchReport', params: lastMatch }],
    interact: (page) => scrollToText(page, 'Timeline'),
  },
  {
    name: 'match-report-legend',
    store,
    routes: [{ name: 'MatchReport', params: lastMatch }],
    interact: (page) => page.getByText(/Min:\sMinutes/).scrollIntoViewIfNeeded(),
  },
  { name: 'match-report-not-started', store, routes: [{ name: 'MatchReport', params: nextMatch }] },
  {
    name: 'match-report-long-name',
    store,
    prepare: (appStore) =>
      updateRecord(appStore, 'matches', MATCH_IDS.u10Last, { opponent: LONG_NAME }),
    routes: [{ name: 'MatchReport', params: { matchId: MATCH_IDS.u10Last } }],
  },
  {
    name: 'match-report-result',
    store: resultStore,
    routes: [{ name: 'MatchReport', params: lastMatch }],
  },
  { ...createSeasonScene('results-only', U16_TEAM_ID), store: resultStore },
  { ...createSeasonScene('results-only-players', U16_TEAM_ID, 'Leaders'), store: resultStore },
  createSeasonScene('record', U16_TEAM_ID),
  createSeasonScene('totals', U16_TEAM_ID, 'Team totals'),
  createSeasonScene('playing-time', U16_TEAM_ID, 'Playing time'),
  createSeasonScene('players', U10_TEAM_ID, 'Players'),
  { ...createSeasonScene('empty', U16_TEAM_ID), store: { seed: seedTeams } },
];
