import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { State } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { MATCH_IDS, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import {
  dragOnPitch,
  layOutStage,
  startGesture,
  tapPitch,
  toStagePoint,
} from '../../../dev/testing/boardGestures';
import { renderApp } from '../../../dev/testing/renderApp';
import { answerDialog, enterText, pressButton, pressText } from '../../../dev/testing/userActions';
import { parseBoard, serializeBoard } from '../../../domain/board/boardCodec';
import { composeBoard } from '../../../domain/board/composeBoard';
import { PITCH_WIDTH } from '../../../domain/board/pitchLayout';
import { createTactic } from '../../../state/library/tacticActions';
import { updateRecord } from '../../../state/records/writeRecords';

const SETTINGS = { pitch: 'full', markings: '11v11' };
const TACTIC_ID = 'tactic';
const CENTER = { x: 0.5, y: 0.5 };
const CORNER = { x: 0.2, y: 0.2 };
const ONE_PLAYER = { home: { 6: [50, 50] } };

const composeText = (script) => serializeBoard(composeBoard(SETTINGS, script));
const listTactics = (app) => [...app.store.getState().records.tactics.values()];
const readTactic = (app) => app.store.getState().records.tactics.get(TACTIC_ID);
const readBoard = (app) => parseBoard(readTactic(app).board);
const listPositions = (app, id = '1') =>
  readBoard(app).frames.map(({ positions }) => positions[id]);
const getFill = (label) => screen.getByLabelText(label).findAllByType(Path)[0].props.fill;

async function openRoute(app, name = 'TacticEditor', params = { tacticId: TACTIC_ID }) {
  await app.navigate(name, params);
  await layOutStage();
  return app;
}

async function openEditor(script, { fields, seed, ...options } = {}) {
  const app = await renderApp({
    ...options,
    seed(store) {
      seed?.(store);
      createTactic(store, { name: 'Press', board: composeText(script), ...fields }, TACTIC_ID);
    },
  });
  return openRoute(app);
}

function receiveEdit(app, changes) {
  return act(async () => updateRecord(app.store, 'tactics', TACTIC_ID, changes));
}

function startPinch(focus) {
  const { x, y } = toStagePoint(focus);
  return startGesture('board-pinch', { focalX: x, focalY: y, scale: 1, numberOfPointers: 2 });
}

async function chooseMenuAction(title) {
  await pressButton('More options');
  await pressText(title);
}

it('acceptance check 2: a cone pinned and moved on frame 2 has that position on every frame', async () => {
  const app = await openEditor({ cones: [[50, 50]], steps: [{ moves: [] }, { moves: [] }] });
  await pressButton('Frame 2');
  await tapPitch(CENTER);
  await pressButton('Pin');
  await dragOnPitch(CENTER, CORNER);
  await pressButton('Add frame');
  expect(listPositions(app)).toEqual(Array(4).fill({ ...CORNER, rotation: 0 }));
});

it('acceptance check 3: away players render in yellow, also after a relaunch', async () => {
  const app = await openEditor({ away: { 4: [50, 30] } }, { fields: { type: 'matchTactic' } });
  await chooseMenuAction('Pitch and team colours');
  await pressText('Away colour');
  await pressButton('Yellow');
  expect(getFill('Away 4')).toBe('#FFDD00');
  await openRoute(await app.relaunch());
  expect(getFill('Away 4')).toBe('#FFDD00');
});

it('goes from the Library to 22 players in 4 taps', async () => {
  await renderApp();
  await pressButton('New tactic');
  await pressButton('Create');
  await layOutStage();
  await pressButton('Start with a formation');
  await pressButton('4-4-2');
  expect(screen.getAllByLabelText(/^(Home|Away) \d+$/)).toHaveLength(22);
});

describe('gestures', () => {
  it('numbers placed players automatically', async () => {
    await openEditor({});
    await pressButton('Home');
    await tapPitch(CENTER);
    await tapPitch(CORNER);
    expect(
      screen.getAllByLabelText(/^Home \d$/).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Home 2', 'Home 3']);
  });

  it('keeps a drag when the app is killed without Save', async () => {
    const app = await openEditor(ONE_PLAYER);
    await dragOnPitch(CENTER, CORNER);
    expect(listPositions(await app.relaunch())).toMatchObject([CORNER]);
  });

  it('undoes a whole drag in one step', async () => {
    const app = await openEditor(ONE_PLAYER);
    await dragOnPitch(CENTER, { x: 0.4, y: 0.4 }, CORNER);
    await pressButton('Undo');
    expect(listPositions(app)).toMatchObject([CENTER]);
  });

  it('leaves no undo step after a cancelled drag', async () => {
    await openEditor(ONE_PLAYER);
    const drag = await startGesture('board-pan', toStagePoint(CENTER));
    await drag.update(toStagePoint(CORNER));
    await drag.finish(State.CANCELLED);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('moves the objects inside a dragged box together', async () => {
    const app = await openEditor({ home: { 2: [40, 50], 3: [60, 50], 4: [50, 80] } });
    await dragOnPitch({ x: 0.3, y: 0.4 }, { x: 0.7, y: 0.6 });
    await dragOnPitch({ x: 0.4, y: 0.5 }, { x: 0.4, y: 0.3 });
    expect(Object.values(readBoard(app).frames[0].positions).map(({ y }) => y)).toEqual([
      0.3, 0.3, 0.8,
    ]);
  });

  it('bends an arrow to the side that the stroke curved to', async () => {
    const app = await openEditor(ONE_PLAYER);
    await pressButton('Run');
    await dragOnPitch(CENTER, { x: 0.65, y: 0.35 }, { x: 0.5, y: 0.2 });
    expect(readBoard(app).frames[0].movements['1'].bend).toBeCloseTo(0.24, 1);
  });

  it('moves the end of a selected movement by its handle', async () => {
    const app = await openEditor({ ...ONE_PLAYER, steps: [{ moves: [['h6', 'run', [50, 20]]] }] });
    await tapPitch({ x: 0.5, y: 0.3 });
    await dragOnPitch({ x: 0.5, y: 0.2 }, CORNER);
    expect(listPositions(app)).toMatchObject([CENTER, CORNER]);
  });

  it('resizes a zone by its corner', async () => {
    const app = await openEditor({});
    await pressButton('Zone');
    await dragOnPitch(CORNER, CENTER);
    await dragOnPitch(CENTER, { x: 0.8, y: 0.4 });
    expect(readBoard(app).objects).toMatchObject([{ kind: 'zone', width: 0.6, height: 0.2 }]);
  });

  it('places an object under the finger after a pinch', async () => {
    const app = await openEditor({});
    const pinch = await startPinch({ x: 0, y: 0 });
    await pinch.update({ scale: 2 });
    await pinch.finish();
    await pressButton('Cone');
    await tapPitch({ x: 0.4, y: 0.4 });
    expect(listPositions(app)).toMatchObject([CORNER]);
  });

  it('moves nothing when the first finger of a pinch lands on a player', async () => {
    const app = await openEditor(ONE_PLAYER);
    const drag = await startGesture('board-pan', toStagePoint(CENTER));
    await drag.update(toStagePoint(CORNER));
    const pinch = await startPinch(CENTER);
    await pinch.update({ scale: 2 });
    await pinch.finish();
    await drag.finish();
    expect(listPositions(app)).toMatchObject([CENTER]);
  });

  it('pans the zoomed pitch with two fingers', async () => {
    const app = await openEditor({});
    const pinch = await startPinch({ x: 0, y: 0 });
    await pinch.update({ scale: 2 });
    await pinch.finish();
    const pan = await startGesture('board-zoom-pan', {
      numberOfPointers: 2,
      translationX: 0,
      translationY: 0,
    });
    await pan.update({ translationX: -PITCH_WIDTH / 5 });
    await pan.finish();
    await pressButton('Cone');
    await tapPitch({ x: 0.4, y: 0.4 });
    expect(listPositions(app)).toMatchObject([{ x: 0.3, y: 0.2 }]);
  });

  it('moves an object through a screen-reader action', async () => {
    const app = await openEditor(ONE_PLAYER);
    await act(async () =>
      fireEvent(screen.getByLabelText('Home 6'), 'accessibilityAction', {
        nativeEvent: { actionName: 'left' },
      }),
    );
    expect(listPositions(app)).toMatchObject([{ x: 0.441, y: 0.5 }]);
  });
});

describe('sheets', () => {
  it('edits the name, type, tags and notes from the title', async () => {
    const app = await openEditor({});
    await pressButton(/Edit name and details/);
    await enterText('Name', 'High press');
    await pressButton('Strategy');
    await enterText('Tags', ' U16, press,, u16 ');
    await enterText('Notes', 'Go on the back pass.');
    await pressButton('Done');
    expect(readTactic(app)).toMatchObject({
      name: 'High press',
      type: 'strategy',
      tags: ['U16', 'press'],
      notes: 'Go on the back pass.',
    });
  });

  it('explains a tag that is too long', async () => {
    await openEditor({});
    await pressButton(/Edit name and details/);
    await enterText('Tags', 'x'.repeat(31));
    await pressButton('Done');
    expect(screen.getByText('Use up to 20 tags of at most 30 characters each.')).toBeOnTheScreen();
  });

  it('labels and renumbers a player', async () => {
    await openEditor(ONE_PLAYER);
    await tapPitch(CENTER);
    await pressButton('Label');
    await enterText('Name or role', 'Pivot');
    await enterText('Shirt number', '16');
    await pressButton('Done');
    expect(screen.getByLabelText('Home 16 Pivot')).toBeOnTheScreen();
  });

  it('removes an object from the frame on show onward', async () => {
    const app = await openEditor({ ...ONE_PLAYER, steps: [{ moves: [] }] });
    await pressButton('Frame 2');
    await tapPitch(CENTER);
    await pressButton('Delete');
    await pressText('Remove from frame 2 onward');
    expect(listPositions(app)).toMatchObject([CENTER, undefined]);
  });

  it("sets a frame's duration", async () => {
    const app = await openEditor({});
    await pressButton('Frame 1');
    await act(async () =>
      fireEvent(screen.getByTestId('duration-slider'), 'slidingComplete', 2500),
    );
    expect(readBoard(app).frames[0].durationMs).toBe(2500);
  });

  it("fills a formation with a team's names", async () => {
    await openEditor({}, { seed: seedTeams });
    await pressButton('Start with a formation');
    await pressButton('Riverside U16');
    await pressButton('4-3-3');
    expect(screen.getAllByLabelText(/^Home \d+ \S+/)).toHaveLength(11);
  });

  it('mirrors a left corner to the right', async () => {
    const app = await openEditor({ balls: [[0, 0]] });
    await chooseMenuAction('Mirror left and right');
    expect(listPositions(app)).toMatchObject([{ x: 1, y: 0 }]);
  });
});

describe('limits', () => {
  it('explains the limit of 60 objects', async () => {
    await openEditor({ cones: range(60).map((index) => [index, 0]) });
    await pressButton('Cone');
    await tapPitch(CENTER);
    expect(screen.getByText(/holds up to 60 objects/)).toBeOnTheScreen();
  });

  it('explains the limit of 30 frames', async () => {
    await openEditor({ steps: Array(29).fill({ moves: [] }) });
    await pressButton('Add frame');
    expect(screen.getByText(/holds up to 30 frames/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('returns to the Library on Save', async () => {
    const app = await openEditor({});
    await pressButton('Save');
    expect(app.getRouteName()).toBe('Library');
  });

  it('reopens a drawn rondo offline after a relaunch', async () => {
    const players = [CORNER, { x: 0.8, y: 0.2 }, { x: 0.8, y: 0.6 }, { x: 0.2, y: 0.6 }];
    const app = await openEditor({}, { isOnline: false });
    await pressButton('Home');
    for (const player of players) await tapPitch(player);
    await pressButton('Pass');
    for (const index of range(3)) await dragOnPitch(players[index], players[index + 1]);
    const expectedBoard = readBoard(app);
    const relaunchedApp = await openRoute(await app.relaunch());
    expect(screen.getByText(/Frame 1 of 3/)).toBeOnTheScreen();
    // The trailing space bypasses the parser's cache, which outlives a relaunch in a test.
    expect(parseBoard(`${readTactic(relaunchedApp).board} `)).toEqual(expectedBoard);
  });

  it('restores the tactic as it was opened on Discard changes', async () => {
    const app = await openEditor(ONE_PLAYER);
    await dragOnPitch(CENTER, CORNER);
    await chooseMenuAction('Discard changes');
    await answerDialog('Discard');
    expect(readTactic(app).board).toBe(composeText(ONE_PLAYER));
  });

  it("saves every edit of a colleague's tactic to one own copy", async () => {
    const app = await openEditor(ONE_PLAYER, { role: 'coach' });
    await dragOnPitch(CENTER, CORNER);
    await pressButton('Add frame');
    expect(listTactics(app).map(({ board }) => parseBoard(board).frames.length)).toEqual([1, 2]);
  });

  it('opens Subscription instead of copying a starter drill past the free limit', async () => {
    const seed = (store) => range(10).forEach(() => createTactic(store));
    const app = await openRoute(await renderApp({ isSubscribed: false, seed }), 'TacticEditor', {
      tacticId: 'starter-rondo',
    });
    await pressButton('Add frame');
    expect([app.getRouteName(), listTactics(app).length]).toEqual(['Subscription', 10]);
  });

  it('shows an error for an unreadable board, and keeps its text', async () => {
    const app = await renderApp({
      seed: (store) => createTactic(store, { board: '{"v":2' }, TACTIC_ID),
    });
    await app.navigate('TacticEditor', { tacticId: TACTIC_ID });
    expect(screen.getByText('This board can’t be opened')).toBeOnTheScreen();
    await pressButton('Close');
    expect(readTactic(app).board).toBe('{"v":2');
  });
});

describe('an edit from another device', () => {
  const RECEIVED_BOARD = composeText({ away: { 9: [50, 50] } });

  it('appears on the pitch', async () => {
    const app = await openEditor(ONE_PLAYER);
    await receiveEdit(app, { board: RECEIVED_BOARD });
    expect(screen.getByLabelText('Away 9')).toBeOnTheScreen();
  });

  it('cannot be erased by Undo', async () => {
    const app = await openEditor(ONE_PLAYER);
    await dragOnPitch(CENTER, CORNER);
    await receiveEdit(app, { board: RECEIVED_BOARD });
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('leaves the edits of other fields undoable', async () => {
    const app = await openEditor(ONE_PLAYER);
    await dragOnPitch(CENTER, CORNER);
    await receiveEdit(app, { name: 'Renamed' });
    await pressButton('Undo');
    expect(readTactic(app)).toMatchObject({ name: 'Renamed', board: composeText(ONE_PLAYER) });
  });

  it('is all that remains after Discard changes', async () => {
    const app = await openEditor(ONE_PLAYER);
    await dragOnPitch(CENTER, CORNER);
    await receiveEdit(app, { notes: 'From the tablet' });
    await chooseMenuAction('Discard changes');
    await answerDialog('Discard');
    expect(readTactic(app)).toMatchObject({
      notes: 'From the tablet',
      board: composeText(ONE_PLAYER),
    });
  });

  it('survives a details form that was open when it arrived', async () => {
    const app = await openEditor(ONE_PLAYER);
    await pressButton(/Edit name and details/);
    await enterText('Name', 'High press');
    await receiveEdit(app, { notes: 'From the tablet' });
    await pressButton('Done');
    expect(readTactic(app)).toMatchObject({ name: 'High press', notes: 'From the tablet' });
  });

  it('closes the sheet of an object on the replaced board', async () => {
    const app = await openEditor(ONE_PLAYER);
    await tapPitch(CENTER);
    await pressButton('Label');
    await receiveEdit(app, { board: RECEIVED_BOARD });
    await tapPitch(CENTER);
    expect(screen.queryByLabelText('Name or role')).toBeNull();
  });
});

describe('Present', () => {
  async function openPresenter() {
    const board = composeText({ ...ONE_PLAYER, steps: [{ moves: [['h6', 'run', [50, 20]]] }] });
    const app = await renderApp({
      seed: (store) => createTactic(store, { name: 'Press', board }, TACTIC_ID),
    });
    return openRoute(app, 'TacticPresenter');
  }

  it('saves nothing of a sketch over a player', async () => {
    const app = await openPresenter();
    const expectedTactic = readTactic(app);
    const stroke = await startGesture('sketch-pan', toStagePoint(CENTER));
    await stroke.update(toStagePoint(CORNER));
    await stroke.finish();
    expect(readTactic(app)).toBe(expectedTactic);
  });

  it('steps to the next frame', async () => {
    await openPresenter();
    await pressButton('Next frame');
    expect(await screen.findByLabelText('Frame 2 of 2')).toBeOnTheScreen();
  });

  it('shares the frame as a PNG image', async () => {
    const app = await openPresenter();
    await pressButton('Share as image');
    expect(app.services.sharedFiles).toMatchObject([
      { name: 'Press - Frame 1.png', mimeType: 'image/png' },
    ]);
  });
});

describe('sideline board', () => {
  const lineup = {
    teamId: U16_TEAM_ID,
    matchId: MATCH_IDS.u16Next,
    playerIds: ['u16-1', 'u16-4', 'u16-9'],
    goalkeeperId: 'u16-1',
  };
  const openSideline = async () =>
    openRoute(await renderApp({ seed: seedTeams }), 'SidelineBoard', lineup);

  it('changes nothing in the library once its edits are discarded', async () => {
    const app = await openSideline();
    await pressButton('Add frame');
    await pressButton('Back');
    await answerDialog('Discard');
    expect(listTactics(app)).toEqual([]);
  });

  it('closes an unchanged board without a question', async () => {
    const app = await openSideline();
    await pressButton('Back');
    expect(app.getRouteName()).toBe('Library');
  });

  it('saves one tactic on a double tap', async () => {
    const app = await openSideline();
    await pressButton('Add frame');
    const button = screen.getByRole('button', { name: 'Save as new' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect([app.getRouteName(), listTactics(app).length]).toEqual(['Library', 1]);
  });

  it('saves the players on the pitch as a new tactic', async () => {
    const app = await openSideline();
    await pressButton('Save as new');
    expect(parseBoard(listTactics(app)[0].board).objects.map(({ number }) => number)).toEqual([
      1, 4, 9,
    ]);
  });
});
