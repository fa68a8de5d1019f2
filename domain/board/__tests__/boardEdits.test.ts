import { createEmptyBoard, parseBoard, parseFirstFrame, serializeBoard } from '../boardCodec';
import { countEquipment } from '../boardQueries';
import { composeBoard } from '../composeBoard';
import { drawArrow } from '../drawArrow';
import { addFrame, deleteFrame, duplicateFrame, moveFrame, setFrameDuration } from '../frameEdits';
import { mirrorBoard } from '../mirrorBoard';
import { clearMovement } from '../movementEdits';
import {
  addObject,
  duplicateObjects,
  moveObjects,
  removeObjects,
  setObjectsPinned,
} from '../objectEdits';
import { createPitchLayout, toCanvasPoint } from '../pitchLayout';
import { measureDistance } from '../points';
import { buildTimeline, buildTrack, computePlayhead, sampleTrack } from '../timeline';

const SETTINGS = { pitch: 'full', markings: '11v11' };
const LAYOUT = createPitchLayout(SETTINGS);
const [PASSER, RECEIVER, BALL] = ['1', '2', '3'];
const LEFT = { x: 0.2, y: 0.5 };
const RIGHT = { x: 0.8, y: 0.5 };
const TOP = { x: 0.2, y: 0.2 };

const createPair = (script = {}) =>
  composeBoard(SETTINGS, { home: { 2: [20, 50], 3: [80, 50] }, balls: ['h2'], ...script });
const createThreeFrames = () =>
  createPair({
    steps: [{ moves: [['h2', 'run', [20, 40]]] }, { moves: [['h2', 'run', [20, 20]]] }],
  });
const draw = (board, style, start, end, frameIndex = 0) =>
  drawArrow(board, frameIndex, LAYOUT, { style, start, end, bend: 0 });
const listYValues = (board, id) => board.frames.map(({ positions }) => positions[id]?.y);
const measureGap = (first, second) =>
  measureDistance(toCanvasPoint(LAYOUT, first), toCanvasPoint(LAYOUT, second));

describe('drawArrow', () => {
  it('stores a run from a player as a movement, not as an object', () => {
    const { board } = draw(createPair(), 'run', LEFT, TOP);
    expect(board.objects).toHaveLength(3);
    expect(board.frames[0].movements).toEqual({ [PASSER]: { style: 'run', end: TOP, bend: 0 } });
  });

  it("moves the ball, not the passer, to the receiver's feet", () => {
    const { movements } = draw(createPair(), 'pass', LEFT, RIGHT).board.frames[0];
    expect(Object.keys(movements)).toEqual([BALL]);
    expect(measureGap(movements[BALL].end, RIGHT)).toBeCloseTo(17.5, 0);
  });

  it('takes the ball along on a dribble', () => {
    const { positions } = addFrame(draw(createPair(), 'dribble', LEFT, TOP).board).frames[1];
    expect(measureGap(positions[BALL], TOP)).toBeCloseTo(17.5, 0);
  });

  it('leaves the ball behind when a run replaces a dribble', () => {
    const { board } = draw(draw(createPair(), 'dribble', LEFT, TOP).board, 'run', LEFT, TOP);
    expect(Object.keys(board.frames[0].movements)).toEqual([PASSER]);
  });

  it('draws a pass from the receiver on the next frame', () => {
    const result = draw(draw(createPair(), 'pass', LEFT, RIGHT).board, 'pass', RIGHT, TOP);
    expect(result.frameIndex).toBe(1);
    expect(result.board.frames[1].movements[BALL].end).toEqual(TOP);
  });

  it('adds a ball for the first pass on a board without one', () => {
    const { board } = draw(createPair({ balls: [] }), 'pass', LEFT, RIGHT);
    expect(board.objects[2].kind).toBe('ball');
    expect(board.frames[0].movements[BALL].style).toBe('pass');
  });

  it('stores a stroke from open grass as an arrow object', () => {
    const { board } = draw(createPair(), 'run', TOP, { x: 0.5, y: 0.1 });
    expect(board.objects[3]).toMatchObject({ kind: 'arrow', vector: { x: 0.3, y: -0.1 } });
  });

  it('moves the object on the next frame when that frame exists', () => {
    const { board } = draw(addFrame(addFrame(createPair())), 'run', LEFT, TOP);
    expect(listYValues(board, PASSER)).toEqual([0.5, 0.2, 0.2]);
  });
});

describe('moving objects', () => {
  it("moves the previous frame's arrow with the object", () => {
    const board = moveObjects(createThreeFrames(), 1, [PASSER], { x: 0.1, y: 0 });
    expect(board.frames[0].movements[PASSER].end).toEqual({ x: 0.3, y: 0.4 });
  });

  it('adds a run to the previous frame when a standing player is dragged', () => {
    const board = moveObjects(createThreeFrames(), 1, [RECEIVER], { x: 0, y: -0.1 });
    expect(board.frames[0].movements[RECEIVER]).toEqual({
      style: 'run',
      end: { x: 0.8, y: 0.4 },
      bend: 0,
    });
  });

  it('moves the later frames that hold the position', () => {
    const board = moveObjects(createThreeFrames(), 1, [RECEIVER], { x: 0, y: -0.1 });
    expect(listYValues(board, RECEIVER)).toEqual([0.5, 0.4, 0.4]);
  });

  it('keeps the ball with a dribbler who is dragged on the next frame', () => {
    const dribbled = addFrame(draw(createPair(), 'dribble', LEFT, TOP).board);
    const { positions } = moveObjects(dribbled, 1, [PASSER], { x: 0.3, y: 0 }).frames[1];
    expect(measureGap(positions[BALL], positions[PASSER])).toBeCloseTo(17.5, 0);
  });

  it('holds the position when the movement is cleared', () => {
    expect(listYValues(clearMovement(createThreeFrames(), 0, PASSER), PASSER)).toEqual([
      0.5, 0.5, 0.2,
    ]);
  });

  it('applies the position of the pinned frame to every frame', () => {
    const board = setObjectsPinned(createThreeFrames(), 1, [PASSER], true);
    expect(listYValues(board, PASSER)).toEqual([0.4, 0.4, 0.4]);
  });
});

describe('frames', () => {
  it('moves nothing on the remaining frames when one is deleted', () => {
    const board = moveObjects(createThreeFrames(), 1, [RECEIVER], { x: 0, y: -0.1 });
    expect(deleteFrame(board, 1).frames.map(({ positions }) => positions)).toEqual([
      board.frames[0].positions,
      board.frames[2].positions,
    ]);
  });

  it('reorders frames with their positions', () => {
    expect(listYValues(moveFrame(createThreeFrames(), 2, 0), PASSER)).toEqual([0.2, 0.5, 0.4]);
  });

  it('inserts a duplicate after its original', () => {
    expect(listYValues(duplicateFrame(createThreeFrames(), 1), PASSER)).toEqual([
      0.5, 0.4, 0.4, 0.2,
    ]);
  });

  it('shows an object from the frame that it was added on', () => {
    expect(listYValues(addObject(createThreeFrames(), 1, { kind: 'cone' }, TOP), '4')).toEqual([
      undefined,
      0.2,
      0.2,
    ]);
  });

  it('removes an object from a frame onward', () => {
    expect(listYValues(removeObjects(createThreeFrames(), 1, [RECEIVER]), RECEIVER)).toEqual([
      0.5,
      undefined,
      undefined,
    ]);
  });

  it('refuses a 31st frame', () => {
    const board = Array.from({ length: 29 }).reduce(addFrame, createEmptyBoard());
    expect(() => addFrame(board)).toThrow('frames.length would exceed 30');
  });

  it('refuses to delete the only frame', () => {
    expect(() => deleteFrame(createEmptyBoard(), 0)).toThrow('frames.length would be 0');
  });
});

describe('playback', () => {
  const sampleY = (board, timeMs) => {
    const timeline = buildTimeline(board);
    return sampleTrack(
      buildTrack(timeline, LAYOUT, PASSER),
      computePlayhead(timeline.startTimes, timeMs),
    ).y;
  };
  const toCanvasY = (y) => toCanvasPoint(LAYOUT, { x: 0, y }).y;

  it("interpolates linearly over each frame's duration", () => {
    const board = setFrameDuration(setFrameDuration(createThreeFrames(), 0, 1000), 1, 4000);
    expect(sampleY(board, 500)).toBeCloseTo(toCanvasY(0.45));
    expect(sampleY(board, 2000)).toBeCloseTo(toCanvasY(0.35));
  });

  it('plays the arrows of the last frame without another frame', () => {
    expect(sampleY(draw(createPair(), 'run', LEFT, TOP).board, 1200)).toBeCloseTo(toCanvasY(0.2));
  });
});

describe('stored text', () => {
  it('yields the first frame alone, with its arrows', () => {
    const board = createThreeFrames();
    // The trailing space makes a text that is not in the cache.
    expect(parseFirstFrame(`${serializeBoard(board)} `).frames).toEqual([board.frames[0]]);
  });

  it('holds the previous position of an object that a frame omits', () => {
    const frame = { durationMs: 1000, movements: {} };
    const text = JSON.stringify({
      objects: [{ id: '1', kind: 'cone' }],
      frames: [
        { ...frame, positions: { 1: [0.1, 0.2, 0] } },
        { ...frame, positions: {} },
      ],
    });
    expect(listYValues(parseBoard(text), '1')).toEqual([0.2, 0.2]);
  });

  it('stores one position for a pinned object', () => {
    const { frames } = JSON.parse(
      serializeBoard(setObjectsPinned(createThreeFrames(), 1, [PASSER], true)),
    );
    expect(frames.map(({ positions }) => positions[PASSER])).toEqual([
      [0.2, 0.4, 0],
      undefined,
      undefined,
    ]);
  });

  it.each([
    ['empty text', ''],
    ['truncated JSON', '{"objects":['],
    ['no frames', '{"objects":[],"frames":[]}'],
    ['an unknown kind', serializeBoard(createPair()).replace('"ball"', '"ladder"')],
    ['a repeated id', serializeBoard(createPair()).replace('"id":"2"', '"id":"1"')],
    ['a position off the pitch', serializeBoard(createPair()).replace('0.8', '1.8')],
  ])('parses %s as null', (_name, text) => {
    expect(parseBoard(text)).toBeNull();
  });
});

it('mirrors positions, arrows and their bend', () => {
  const { frames } = mirrorBoard(
    createPair({ steps: [{ moves: [['h2', 'run', [10, 20], 0.2]] }] }),
  );
  expect(frames[0].positions[PASSER].x).toBe(0.8);
  expect(frames[0].movements[PASSER]).toEqual({
    style: 'run',
    end: { x: 0.9, y: 0.2 },
    bend: -0.2,
  });
});

it("gives a player's copy the next free number", () => {
  expect(duplicateObjects(createPair(), 0, [PASSER]).objects[3].number).toBe(4);
});

it('counts equipment by kind', () => {
  const board = createPair({
    cones: [
      [0, 0],
      [5, 5],
    ],
    miniGoals: [[50, 0, 0]],
  });
  expect(countEquipment(board)).toEqual({ cone: 2, ball: 1, goal: 0, miniGoal: 1 });
});
