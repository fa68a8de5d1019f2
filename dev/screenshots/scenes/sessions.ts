import { deleteRecord, updateRecord } from '../../../state/records/writeRecords';
import { saveSessionRun } from '../../../state/sessions/sessionRunActions';
import { seedClub } from '../../seed/seedClub';
import { SESSION_ID, TACTIC_IDS } from '../../seed/seedIds';
import type { TestStore } from '../../testing/createTestStore';
import type { Scene } from '../Scene';

const LONG_TITLE =
  'Winning the ball high up the pitch and scoring within six seconds of the regain';
const BREAKS_SESSION_ID = 'match-preparation';

const club = { seed: seedClub };
const sessionsRoute = { name: 'Tabs', params: { screen: 'Sessions' } } as const;
const plannerRoute = { name: 'SessionPlanner', params: { sessionId: SESSION_ID } } as const;
const runRoute = { name: 'RunSession', params: { sessionId: SESSION_ID } } as const;

function prepareRun(sessionId: string, blockNumber: number, remainingMs: number) {
  return (store: TestStore): void =>
    saveSessionRun(store, {
      sessionId,
      blockId: `${sessionId}-${blockNumber}`,
      remainingMs,
      changedAt: store.services.clock.getTime(),
      isPaused: false,
    });
}

export const sessionsScenes: readonly Scene[] = [
  { name: 'sessions-list', store: club, routes: [sessionsRoute] },
  { name: 'sessions-empty', routes: [sessionsRoute] },
  {
    name: 'sessions-no-results',
    store: club,
    routes: [sessionsRoute],
    interact: (page) => page.getByLabel('Search title, drill or notes').fill('heading'),
  },
  {
    name: 'sessions-form',
    store: club,
    routes: [{ name: 'SessionForm', params: { sessionId: SESSION_ID } }],
  },
  { name: 'sessions-planner', store: club, routes: [plannerRoute] },
  {
    name: 'sessions-planner-empty',
    store: club,
    prepare: (store) => updateRecord(store, 'sessions', SESSION_ID, { blocks: [] }),
    routes: [plannerRoute],
  },
  {
    name: 'sessions-planner-read-only',
    store: { ...club, role: 'coach' },
    routes: [{ name: 'SessionPlanner', params: { sessionId: BREAKS_SESSION_ID } }],
  },
  {
    name: 'sessions-planner-problems',
    store: club,
    prepare(store) {
      deleteRecord(store, 'tactics', TACTIC_IDS.rondo);
      updateRecord(store, 'sessions', SESSION_ID, {
        title: LONG_TITLE,
        plannedMinutes: 45,
        conflictOf: BREAKS_SESSION_ID,
      });
    },
    routes: [plannerRoute],
  },
  {
    name: 'sessions-planner-picker',
    store: club,
    routes: [plannerRoute],
    interact: (page) => page.getByRole('button', { name: 'Add block' }).click(),
  },
  {
    name: 'sessions-planner-block',
    store: club,
    routes: [plannerRoute],
    interact: (page) => page.getByText('Two touches. Swap on a win.').click(),
  },
  {
    name: 'sessions-run',
    store: club,
    prepare: prepareRun(SESSION_ID, 2, 1_025_000),
    routes: [runRoute],
  },
  {
    name: 'sessions-run-overtime',
    store: club,
    prepare: prepareRun(BREAKS_SESSION_ID, 3, -42_000),
    routes: [{ name: 'RunSession', params: { sessionId: BREAKS_SESSION_ID } }],
  },
];
