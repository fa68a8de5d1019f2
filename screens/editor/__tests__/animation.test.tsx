import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  dragOnPitch,
  layOutStage,
  STAGE_VIEWPORT,
  startGesture,
  toStagePoint,
} from '../../../dev/testing/boardGestures';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { flushUpdates } from '../../../dev/testing/renderApp';
import { createEmptyBoard, serializeBoard } from '../../../domain/board/boardCodec';
import { listPlayerPositions } from '../../../domain/board/boardQueries';
import { composeBoard } from '../../../domain/board/composeBoard';
import { applyFormation, getDefaultFormation } from '../../../domain/board/formations';
import { toBoardPoint } from '../../../domain/board/pitchLayout';
import { AppRoot } from '../../../navigation/AppRoot';
import { createTactic } from '../../../state/library/tacticActions';

const DISPLAY_FRAME_MS = 16;
const SETTINGS = { pitch: 'full', markings: '11v11' };
/** Home 2 runs from y = 0.9 to 0.5 in one second, and on to 0.1 in another. */
const SPRINT = composeBoard(SETTINGS, {
  home: { 2: [50, 90] },
  steps: [50, 10].map((y) => ({ moves: [['h2', 'run', [50, y]]], durationMs: 1000 })),
});

function composeCrowdedBoard() {
  const numbers = range(2, 62);
  return composeBoard(SETTINGS, {
    home: Object.fromEntries(numbers.map((number) => [number, [number * 1.5, 90]])),
    steps: [70, 50, 30].map((y) => ({
      moves: numbers.map((number) => [`h${number}`, 'run', [number * 1.5, y]]),
      durationMs: 500,
    })),
  });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'setImmediate', 'nextTick'] }));
afterEach(async () => {
  // Reanimated releases its frame callbacks on a timer, which must run before the clock is swapped.
  await advanceTime(DISPLAY_FRAME_MS);
  jest.useRealTimers();
});

/** Advances one display frame at a time, so that React cannot batch commits across frames. */
async function advanceTime(durationMs) {
  for (let time = 0; time < durationMs; time += DISPLAY_FRAME_MS) {
    await act(() => jest.advanceTimersByTimeAsync(DISPLAY_FRAME_MS));
  }
}

/** Lets no time pass, unlike the shared user action, which waits for a timer. */
function pressButton(name) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

/** Returns the mock that receives each React commit of the whole app. */
async function openEditor(board) {
  const store = await createTestStore({
    seed: (admin) => createTactic(admin, { board: serializeBoard(board) }, 'tactic'),
  });
  const navigationRef = createNavigationContainerRef();
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <AppRoot store={store} navigationRef={navigationRef} />
    </Profiler>,
  );
  await flushUpdates();
  await act(async () => navigationRef.navigate('TacticEditor', { tacticId: 'tactic' }));
  await layOutStage();
  await advanceTime(600);
  return onCommit;
}

/** Returns the board point at which the sprite's centre is drawn. */
function locateSprite(label) {
  const sprite = screen.getAllByLabelText(label)[0];
  const [{ translateX }, { translateY }] = getAnimatedStyle(sprite).transform;
  const { width, height } = sprite.find(({ props }) => props.viewBox !== undefined).props;
  return toBoardPoint(STAGE_VIEWPORT.layout, {
    x: translateX + width / 2,
    y: translateY + height / 2,
  });
}

it('plays five runs and a pass after 6 strokes and 3 taps', async () => {
  const board = applyFormation(createEmptyBoard(), 0, getDefaultFormation(11), 'both');
  const [, passer, receiver, ...others] = listPlayerPositions(board);
  const runners = others.slice(0, 5);
  await openEditor(board);
  await pressButton('Run');
  for (const runner of runners) await dragOnPitch(runner, { x: runner.x, y: runner.y - 0.07 });
  await pressButton('Pass');
  await dragOnPitch(passer, receiver);
  await pressButton('Play');
  await advanceTime(1400);
  expect(runners.map(({ number }) => locateSprite(`Home ${number}`).y)).toEqual(
    runners.map(({ y }) => expect.closeTo(y - 0.07)),
  );
  expect(locateSprite('Ball')).toEqual({
    x: expect.closeTo(receiver.x - 0.05),
    y: expect.closeTo(receiver.y),
  });
});

it('follows a drag with 0 React commits', async () => {
  const onCommit = await openEditor(SPRINT);
  onCommit.mockClear();
  const drag = await startGesture('board-pan', toStagePoint({ x: 0.5, y: 0.9 }));
  for (const step of range(1, 21)) {
    await drag.update(toStagePoint({ x: 0.5 + step / 100, y: 0.9 }));
    await advanceTime(DISPLAY_FRAME_MS);
  }
  await advanceTime(3 * DISPLAY_FRAME_MS);
  expect(locateSprite('Home 2').x).toBeCloseTo(0.7);
  expect(onCommit).not.toHaveBeenCalled();
});

it('plays 60 objects with at most one React commit per frame change', async () => {
  const onCommit = await openEditor(composeCrowdedBoard());
  await pressButton('Play');
  onCommit.mockClear();
  await advanceTime(1700);
  expect(screen.getByText(/Frame 4 of 4/)).toBeOnTheScreen();
  expect(locateSprite('Home 61').y).toBeCloseTo(0.3);
  expect(onCommit.mock.calls.length).toBeLessThanOrEqual(3);
});

it('holds the position while paused', async () => {
  await openEditor(SPRINT);
  await pressButton('Play');
  await advanceTime(500);
  await pressButton('Pause');
  await advanceTime(1000);
  expect(locateSprite('Home 2').y).toBeCloseTo(0.7, 1);
});

it('covers twice the distance at speed 2', async () => {
  await openEditor(SPRINT);
  await pressButton('Speed 1×');
  await pressButton('Speed 1.5×');
  await pressButton('Play');
  await advanceTime(550);
  expect(locateSprite('Home 2').y).toBeCloseTo(0.5, 1);
});

it('returns to editing at the end', async () => {
  await openEditor(SPRINT);
  await pressButton('Play');
  await advanceTime(3400);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('starts again at the end while looping', async () => {
  await openEditor(SPRINT);
  await pressButton('Play');
  await pressButton('Loop');
  await advanceTime(3750);
  expect(locateSprite('Home 2').y).toBeCloseTo(0.7, 1);
});

it('shows the time that is scrubbed to', async () => {
  await openEditor(SPRINT);
  await pressButton('Play');
  fireEvent(screen.getByLabelText('Playback position'), 'layout', {
    nativeEvent: { layout: { width: 342 } },
  });
  await flushUpdates();
  await (await startGesture('scrubber', { x: 161 })).finish();
  await advanceTime(200);
  expect(locateSprite('Home 2').y).toBeCloseTo(0.3, 1);
});
