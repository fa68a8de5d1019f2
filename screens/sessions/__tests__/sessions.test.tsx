import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SESSION_ID, TACTIC_IDS, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedLibrary } from '../../../dev/seed/seedLibrary';
import { seedSessions } from '../../../dev/seed/seedSessions';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { listTrainings, seedTraining } from '../../../dev/seed/seedTraining';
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
import { deleteRecord, updateRecord } from '../../../state/records/writeRecords';

const MINUTE_MS = 60_000;

async function seedPlans(store) {
  seedTeams(store);
  await seedLibrary(store);
  seedTraining(store);
  seedSessions(store);
}

async function openPlanner(options = {}) {
  const app = await renderApp({ seed: seedPlans, ...options });
  await app.navigate('SessionPlanner', { sessionId: SESSION_ID });
  return app;
}

async function openNewSession() {
  const app = await renderApp();
  await openTab('Sessions');
  await pressButton('New session');
  await enterText('Title', 'Finishing');
  return app;
}

function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  return act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

afterEach(resetTimeZone);

describe('the session form', () => {
  it.each([
    ['Pacific/Auckland', 'America/Los_Angeles'],
    ['America/Los_Angeles', 'Pacific/Auckland'],
  ])('keeps a date chosen in %s on the same day in %s', async (firstZone, secondZone) => {
    setTimeZone(firstZone);
    const app = await openNewSession();
    await pickDate('Date', '2027-03-02');
    await pressButton('Create');

    setTimeZone(secondZone);
    Object.assign(app.services.region, { timeZone: secondZone });
    await app.relaunch();
    await openTab('Sessions');
    expect(screen.getByText(/Tue 2 Mar/)).toBeOnTheScreen();
  });

  it('asks before it drops typed text', async () => {
    await openNewSession();
    await pressButton('Back');
    await answerDialog('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Finishing');
  });

  it('takes the team, date and duration of the training that it plans', async () => {
    const app = await renderApp({ seed: seedPlans });
    await app.navigate('EventDetail', { eventId: listTrainings(app.store, U16_TEAM_ID).at(-1).id });
    await pressButton('Plan a session');
    await enterText('Title', 'Finishing');
    await pressButton('Create');
    expect(screen.getByText('Thu 25 Feb · Riverside U16')).toBeOnTheScreen();
    expect(screen.getByText('75 min left of 75')).toBeOnTheScreen();
  });
});

describe('the planner', () => {
  it('adds a tactic from the picker', async () => {
    await openPlanner();
    await pressButton('Add block');
    await enterText('Search name, tag or notes', 'High press 4-4-2');
    await pressButton('High press 4-4-2');
    expect(screen.getByText('60–75 · 15 min')).toBeOnTheScreen();
  });

  it('shows by how much a break exceeds the planned duration', async () => {
    await openPlanner();
    await pressButton('Add block');
    await pressButton('Block without a tactic');
    await enterText('Name', 'Water break');
    await pressButton('20');
    await pressButton('Done');
    expect(screen.getByText('5 min over 75')).toBeOnTheScreen();
  });

  it('lists the most equipment that one block needs', async () => {
    await openPlanner();
    expect(screen.getByText('4 cones · 1 ball')).toBeOnTheScreen();
  });

  it('recomputes the start times after a block is dragged', async () => {
    await openPlanner();
    await act(async () =>
      fireGestureHandler(getByGestureTestId(`reorder-${SESSION_ID}-3`), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationY: -112 },
        { state: State.END, translationY: -112 },
      ]),
    );
    expect(await screen.findByText('0–20 · 20 min')).toBeOnTheScreen();
  });

  it('asks before it drops the notes typed for a block', async () => {
    await openPlanner();
    await pressText('Both sides, five each.');
    await enterText('Coaching points', 'Attack the near post');
    await pressButton('Close');
    await answerDialog('Keep editing');
    expect(screen.getByLabelText('Coaching points')).toHaveDisplayValue('Attack the near post');
  });

  it('keeps notes that synced while the block’s minutes were being edited', async () => {
    const app = await openPlanner();
    await pressText('Both sides, five each.');
    const blocks = app.store
      .getState()
      .records.sessions.get(SESSION_ID)
      .blocks.map((block) => ({ ...block, notes: 'From the tablet' }));
    await act(async () => updateRecord(app.store, 'sessions', SESSION_ID, { blocks }));
    await pressButton('30');
    await pressButton('Done');
    expect(app.store.getState().records.sessions.get(SESSION_ID).blocks.at(-1)).toMatchObject({
      minutes: 30,
      notes: 'From the tablet',
    });
  });

  it('makes one copy for a double tap on Duplicate', async () => {
    const app = await openPlanner();
    const sessionCount = app.store.getState().records.sessions.size;
    await pressTwice('Duplicate');
    expect(app.store.getState().records.sessions.size).toBe(sessionCount + 1);
  });

  it('restores a removed block at its index', async () => {
    await openPlanner();
    await pressText('Go on the pass to the full-back.');
    await pressButton('Remove block');
    expect(screen.queryByText('15–40 · 25 min')).toBeNull();
    await pressText('Undo');
    expect(screen.getByText('15–40 · 25 min')).toBeOnTheScreen();
  });

  it('keeps the notes of a block whose tactic was deleted', async () => {
    const app = await openPlanner();
    await act(async () => deleteRecord(app.store, 'tactics', TACTIC_IDS.rondo));
    expect(screen.getByText('Its tactic was deleted')).toBeOnTheScreen();
    expect(screen.getByText('Two touches. Swap on a win.')).toBeOnTheScreen();
  });

  it('labels a conflict copy', async () => {
    const app = await openPlanner();
    await act(async () => updateRecord(app.store, 'sessions', SESSION_ID, { conflictOf: 'other' }));
    expect(screen.getByText('Winning it high (conflict copy)')).toBeOnTheScreen();
  });

  it('makes a colleague’s session editable only as a duplicate', async () => {
    await openPlanner({ role: 'coach' });
    expect(screen.queryByRole('button', { name: 'Add block' })).toBeNull();
    await pressButton('Duplicate');
    expect(screen.getByText('Winning it high (copy)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add block' })).toBeOnTheScreen();
  });
});

describe('running a session', () => {
  async function startRun() {
    const app = await openPlanner();
    await pressButton('Run session');
    return app;
  }

  function lockPhone({ services }, durationMs) {
    return act(async () => {
      services.appLifecycle.set(false);
      services.clock.advance(durationMs);
      services.appLifecycle.set(true);
    });
  }

  it('counts down while the phone is locked', async () => {
    await lockPhone(await startRun(), 6 * MINUTE_MS);
    expect(screen.getByText('9:00')).toBeOnTheScreen();
  });

  it('holds the time while it is paused', async () => {
    const app = await startRun();
    await pressButton('Pause timer');
    await lockPhone(app, 6 * MINUTE_MS);
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  it('shows how far a block has run over', async () => {
    await lockPhone(await startRun(), 17 * MINUTE_MS);
    expect(screen.getByText('+2:00')).toBeOnTheScreen();
  });

  it('skips no block for a double tap on Next', async () => {
    await startRun();
    await pressButton(/^Next/);
    await pressButton(/^Next/);
    expect(screen.getByText('Block 2 of 3')).toBeOnTheScreen();
  });

  it('resumes its block after the app was killed', async () => {
    const app = await startRun();
    await pressButton('Next: High press 4-4-2');
    app.services.clock.advance(5 * MINUTE_MS);
    await (await app.relaunch()).navigate('RunSession', { sessionId: SESSION_ID });
    expect(await screen.findByText('20:00')).toBeOnTheScreen();
  });

  it('starts from the first block after it was finished', async () => {
    const { services } = await startRun();
    for (const name of [/^Next/, /^Next/, 'Finish session']) {
      services.clock.advance(MINUTE_MS);
      await pressButton(name);
    }
    await pressButton('Run session');
    expect(screen.getByText('Block 1 of 3')).toBeOnTheScreen();
  });
});
