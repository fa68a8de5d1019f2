import { range } from 'es-toolkit/math';
import type { Page } from 'playwright-core';

import type { MatchStat } from '../../../schemas/collections';
import {
  getRepository,
  loadMatchStats,
  updateRecord,
  writeRecords,
} from '../../../state/records/writeRecords';
import { endMatch, endPeriod, startMatch } from '../../../state/scorebook/clockActions';
import { enterResult } from '../../../state/scorebook/enterResult';
import { recordEvent } from '../../../state/scorebook/eventActions';
import { writeScorebookSetting } from '../../../state/scorebook/scorebookSettings';
import { UNTIMED } from '../../../state/scorebook/writeStats';
import { MATCH_IDS, U10_TEAM_ID, U16_TEAM_ID } from '../../seed/seedIds';
import { seedLiveMatch } from '../../seed/seedLiveMatch';
import type { TestStore } from '../../testing/createTestStore';
import { seedSchedule } from '../../testing/ScoredMatch';
import type { Scene } from '../Scene';

const matchId = MATCH_IDS.u16Next;
const LONG_NAME =
  'Wolverhampton Wanderers Community Foundation Development Centre Under Sixteens B';

function seedLargeSquad(store: TestStore): void {
  seedSchedule(store);
  const toId = (number: number): string => `u16-${number}`;
  const names = [
    'Featherstonehaugh-Cholmondeley',
    'Kim',
    'Sørensen',
    'Mensah',
    'O’Neill',
    'Rossi',
    'Haas',
  ];
  writeRecords(store, (transaction) => {
    names.forEach((lastName, index) => {
      const fields = {
        firstName: 'Alex',
        lastName,
        number: 17 + index,
        position: '',
        archivedAt: null,
      };
      transaction.create('players', { teamId: U16_TEAM_ID, ...fields }, toId(fields.number));
    });
    transaction.update('players', toId(3), { lastName: LONG_NAME });
    transaction.update('matches', matchId, { opponent: LONG_NAME, bench: range(12, 24).map(toId) });
  });
}

function seedEmptyTeam(store: TestStore): void {
  seedSchedule(store);
  writeRecords(store, (transaction) => {
    for (const id of store.getState().records.players.keys()) transaction.delete('players', id);
  });
}

async function playSecondHalf(store: TestStore): Promise<void> {
  await seedLiveMatch(store, matchId, 58 * 60 + 8);
  recordEvent(store, matchId, { type: 'redCard', playerId: 'u16-5' });
  recordEvent(store, matchId, { type: 'goal', playerId: 'u16-7' });
}

async function playToLevelScore(store: TestStore): Promise<void> {
  await seedLiveMatch(store, matchId, 95 * 60);
  const { goalsFor = 0, goalsAgainst = 0 } = store.getState().matchSummaries.get(matchId) ?? {};
  const type = goalsFor > goalsAgainst ? 'goalAgainst' : 'goal';
  range(Math.abs(goalsFor - goalsAgainst)).forEach(() => recordEvent(store, matchId, { type }));
}

async function playWholeMatch(store: TestStore): Promise<void> {
  await seedLiveMatch(store, matchId, 95 * 60);
  endMatch(store, matchId);
}

async function playRollingMatch(store: TestStore): Promise<void> {
  await seedLiveMatch(store, MATCH_IDS.u10Next, 17 * 60 + 20);
  const settings = { isEnabled: true, intervalMinutes: 6, isGoalkeeperFixed: true };
  await writeScorebookSetting(store, 'rotation', U10_TEAM_ID, settings);
}

function receiveDuplicate(store: TestStore, stat: MatchStat): void {
  const record = { ...stat, id: 'duplicate', createdBy: 'scorer-user', ownerId: 'scorer-user' };
  getRepository(store).putEntries([
    { collection: 'stats', entry: { record, isPending: false, revision: 1 } },
  ]);
}

function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

function createScene(name: string, scene: Partial<Scene> = {}): Scene {
  return {
    name: `scorebook-${name}`,
    routes: [{ name: 'Scorebook', params: { matchId } }],
    ...scene,
    store: { seed: seedSchedule, ...scene.store },
  };
}

const live = { prepare: playSecondHalf };
const rolling: Partial<Scene> = {
  prepare: playRollingMatch,
  routes: [{ name: 'Scorebook', params: { matchId: MATCH_IDS.u10Next } }],
};
const timeline: Partial<Scene> = {
  ...live,
  routes: [{ name: 'MatchTimeline', params: { matchId } }],
};
const resultForm: Partial<Scene> = { routes: [{ name: 'ResultForm', params: { matchId } }] };

export const scorebookScenes: readonly Scene[] = [
  createScene('kick-off', { store: { role: 'scorer' } }),
  createScene('kick-off-no-lineup', {
    ...rolling,
    prepare: (store) =>
      updateRecord(store, 'matches', MATCH_IDS.u10Next, {
        lineup: [],
        bench: [],
        goalkeeperId: null,
      }),
  }),
  createScene('kick-off-no-players', { store: { seed: seedEmptyTeam } }),
  createScene('live-11', live),
  createScene('live-7', rolling),
  createScene('live-23', { ...live, store: { seed: seedLargeSquad } }),
  createScene('live-scrolled', {
    ...live,
    interact: (page) =>
      page.getByRole('button', { name: 'Substitution, Okafor' }).scrollIntoViewIfNeeded(),
  }),
  createScene('live-scorer-offline', {
    store: { role: 'scorer', isOnline: false },
    prepare: (store) => seedLiveMatch(store, matchId, 5),
  }),
  createScene('live-no-players', {
    store: { seed: seedEmptyTeam },
    async prepare(store) {
      await loadMatchStats(store, matchId);
      startMatch(store, matchId, { lineup: [], bench: [], goalkeeperId: null });
      recordEvent(store, matchId, { type: 'goal' });
    },
  }),
  createScene('prompts', {
    async prepare(store) {
      await seedLiveMatch(store, matchId, 45 * 60 + 5);
      recordEvent(store, matchId, { type: 'redCard', playerId: 'u16-1' });
      recordEvent(store, matchId, { type: 'shotOnTarget', playerId: 'u16-9' });
      receiveDuplicate(store, recordEvent(store, matchId, { type: 'goal', playerId: 'u16-9' }));
    },
    interact: pressButtons('Pause the clock'),
  }),
  createScene('phase-half-time', {
    async prepare(store) {
      await seedLiveMatch(store, matchId, 45 * 60);
      endPeriod(store, matchId);
    },
  }),
  createScene('phase-full-time', { prepare: playToLevelScore }),
  createScene('phase-confirm-end', {
    prepare: playToLevelScore,
    interact: pressButtons('End match'),
  }),
  createScene('phase-final', { prepare: playWholeMatch }),
  createScene('sheet-shootout', {
    async prepare(store) {
      await playToLevelScore(store);
      for (const index of range(7)) {
        const type = index % 2 === 0 ? 'shootoutKick' : 'shootoutKickAgainst';
        recordEvent(store, matchId, { type, isScored: index !== 3 && index !== 4, ...UNTIMED });
      }
    },
    interact: pressButtons('Penalties'),
  }),
  createScene('sheet-assist', { ...live, interact: pressButtons('Add assist') }),
  createScene('sheet-player', { ...live, interact: pressButtons(/Minh Nguyen/) }),
  createScene('sheet-menu', { ...live, interact: pressButtons('More options') }),
  createScene('sheet-clock', { ...live, interact: pressButtons(/58:08/) }),
  createScene('sheet-bench-7', {
    ...rolling,
    interact: pressButtons(/^Bench/, /Noah Adeyemi/, /Ruby Walsh/),
  }),
  createScene('sheet-bench-23', {
    ...live,
    store: { seed: seedLargeSquad },
    interact: pressButtons(/^Bench/),
  }),
  createScene('sheet-rotation', {
    ...rolling,
    interact: pressButtons('More options', /Fair playing time/),
  }),
  createScene('timeline', timeline),
  createScene('timeline-final', { ...timeline, prepare: playWholeMatch }),
  createScene('timeline-empty', { ...timeline, prepare: undefined }),
  createScene('timeline-correct', { ...timeline, interact: pressButtons(/59′, Goal, Moreau/) }),
  createScene('timeline-add-error', {
    ...timeline,
    async interact(page) {
      await pressButtons('Add event')(page);
      await page.getByLabel('Minute', { exact: true }).fill('80');
      await pressButtons(/^Save$/)(page);
    },
  }),
  createScene('result', {
    ...resultForm,
    interact: pressButtons('Increase our goals', 'Increase our goals', 'Increase their goals'),
  }),
  createScene('result-final', {
    ...resultForm,
    async prepare(store) {
      await loadMatchStats(store, matchId);
      enterResult(store, matchId, {
        goals: [],
        goalsAgainst: 0,
        shootout: { goalsFor: 4, goalsAgainst: 3 },
      });
    },
  }),
];
