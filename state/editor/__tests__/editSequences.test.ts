import fc from 'fast-check';

import { createEmptyBoard, parseBoard, serializeBoard } from '../../../domain/board/boardCodec';
import { drawArrow } from '../../../domain/board/drawArrow';
import { applyFormation, FORMATIONS, getDefaultFormation } from '../../../domain/board/formations';
import {
  addFrame,
  deleteFrame,
  duplicateFrame,
  moveFrame,
  setFrameDuration,
} from '../../../domain/board/frameEdits';
import { mirrorBoard } from '../../../domain/board/mirrorBoard';
import { clearMovement } from '../../../domain/board/movementEdits';
import {
  addObject,
  duplicateObjects,
  moveObjects,
  recolorObjects,
  removeObjects,
  reshapeObject,
  rotateObjects,
  setObjectsPinned,
} from '../../../domain/board/objectEdits';
import { createPitchLayout } from '../../../domain/board/pitchLayout';
import { createToolObject } from '../../../domain/board/tools';
import { AppError } from '../../../domain/errors/AppError';
import { ARROW_STYLES, storedBoardSchema } from '../../../schemas/board';
import {
  applyBoardEdit,
  createEditorSession,
  redoEdit,
  showFrame,
  undoEdit,
} from '../editorSession';

const SETTINGS = { pitch: 'full', markings: '11v11' };
const LAYOUT = createPitchLayout(SETTINGS);
const RUN_OPTIONS = { seed: 20270111, numRuns: 120 };

const pickItem = (items, index) => items[index % items.length];
const pickIds = (board, indexes) =>
  indexes.map((index) => pickItem(board.objects, index)?.id ?? '0');

const EDITS = {
  addObject: (board, frameIndex, { index, start }) => {
    const tool = pickItem(['home', 'awayKeeper', 'ball', 'cone', 'goal', 'zone'], index);
    return addObject(board, frameIndex, createToolObject(board.objects, tool), start);
  },
  drawFromObject: (board, frameIndex, { index, indexes, end, bend }) => {
    const start = board.frames[frameIndex].positions[pickIds(board, indexes)[0]] ?? end;
    return drawArrow(board, frameIndex, LAYOUT, {
      style: pickItem(ARROW_STYLES, index),
      start,
      end,
      bend,
    }).board;
  },
  drawAnywhere: (board, frameIndex, { index, ...stroke }) =>
    drawArrow(board, frameIndex, LAYOUT, { ...stroke, style: pickItem(ARROW_STYLES, index) }).board,
  move: (board, frameIndex, { indexes, start, end }) =>
    moveObjects(board, frameIndex, pickIds(board, indexes), {
      x: end.x - start.x,
      y: end.y - start.y,
    }),
  reshape: (board, frameIndex, { indexes, ...stroke }) =>
    reshapeObject(board, frameIndex, pickIds(board, indexes)[0], stroke),
  clearMovement: (board, frameIndex, { indexes }) =>
    clearMovement(board, frameIndex, pickIds(board, indexes)[0]),
  pin: (board, frameIndex, { index, indexes }) =>
    setObjectsPinned(board, frameIndex, pickIds(board, indexes), index % 3 > 0),
  rotate: (board, frameIndex, { indexes }) =>
    rotateObjects(board, frameIndex, pickIds(board, indexes)),
  recolor: (board, _frameIndex, { index, indexes }) =>
    recolorObjects(board, pickIds(board, indexes), pickItem(['#FFDD00', null], index)),
  duplicate: (board, frameIndex, { indexes }) =>
    duplicateObjects(board, frameIndex, pickIds(board, indexes)),
  remove: (board, frameIndex, { indexes }) =>
    removeObjects(board, frameIndex, pickIds(board, indexes)),
  formation: (board, frameIndex, { index }) =>
    applyFormation(
      board,
      frameIndex,
      pickItem(FORMATIONS, index),
      pickItem(['home', 'away', 'both'], index >> 5),
    ),
  moveFrame: (board, frameIndex, { index }) =>
    moveFrame(board, frameIndex, index % board.frames.length),
  setDuration: (board, frameIndex, { index }) => setFrameDuration(board, frameIndex, index * 7),
  addFrame,
  duplicateFrame,
  deleteFrame,
  mirrorBoard,
};

const indexArbitrary = fc.noBias(fc.nat(999));
const coordinateArbitrary = fc
  .noBias(fc.integer({ min: -500, max: 10_500 }))
  .map((value) => value / 10_000);
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });
const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  frameIndex: indexArbitrary,
  input: fc.record({
    index: indexArbitrary,
    indexes: fc.array(indexArbitrary, { minLength: 1, maxLength: 3 }),
    start: pointArbitrary,
    end: pointArbitrary,
    bend: fc.integer({ min: -100, max: 100 }).map((value) => value / 100),
  }),
});

/** Two objects and two frames short of the limits. */
function createCrowdedBoard() {
  const teams = applyFormation(createEmptyBoard(), 0, getDefaultFormation(11), 'both');
  const withCones = Array.from({ length: 35 }).reduce(
    (board, _item, index) => addObject(board, 0, { kind: 'cone' }, { x: index / 35, y: 0 }),
    teams,
  );
  return Array.from({ length: 27 }).reduce(addFrame, withCones);
}

const initialTextArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.constant(serializeBoard(createEmptyBoard())) },
  { weight: 1, arbitrary: fc.constant(serializeBoard(createCrowdedBoard())) },
);

/** Runs random edits in a session, and passes the session to `verify`. */
function checkProperty(verify) {
  fc.assert(
    fc.property(
      initialTextArbitrary,
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      (initialText, steps) => {
        const session = createEditorSession({ ...SETTINGS, board: initialText });
        for (const { name, frameIndex, input } of steps) {
          showFrame(session, frameIndex % session.getState().board.frames.length);
          try {
            applyBoardEdit(session, (board, index) => EDITS[name](board, index, input));
          } catch (error) {
            if (!(error instanceof AppError)) throw error;
          }
        }
        verify(session, initialText);
      },
    ),
    RUN_OPTIONS,
  );
}

function repeatUntilEmpty(session, stackName, replay) {
  while (session.getState()[stackName].length > 0) replay(session);
}

it('keeps 1 to 30 frames, 60 objects, and every position and duration in range', () => {
  checkProperty((session) => {
    expect(
      storedBoardSchema.safeParse(JSON.parse(session.getState().fields.board)).error,
    ).toBeUndefined();
  });
});

it('keeps a pinned object at one position on every frame', () => {
  checkProperty((session) => {
    const { objects, frames } = session.getState().board;
    for (const { id } of objects.filter(({ isPinned }) => isPinned)) {
      expect(frames[0].positions[id]).toBeDefined();
      expect(frames.map(({ positions }) => positions[id])).toEqual(
        frames.map(() => frames[0].positions[id]),
      );
    }
  });
});

it("ends every movement at the object's position on the next frame", () => {
  checkProperty((session) => {
    const { frames } = session.getState().board;
    frames.slice(0, -1).forEach(({ movements }, index) => {
      for (const [id, { end }] of Object.entries(movements))
        expect(frames[index + 1].positions[id]).toMatchObject(end);
    });
  });
});

it('reads back the board that it stored', () => {
  checkProperty((session) => {
    const { board, fields } = session.getState();
    // The trailing space avoids the cache of parseBoard.
    expect(parseBoard(`${fields.board} `)).toEqual(board);
  });
});

it('restores the board when it is mirrored twice', () => {
  checkProperty((session) => {
    const { board } = session.getState();
    expect(mirrorBoard(mirrorBoard(board))).toEqual(board);
  });
});

it('restores the start when every edit is undone', () => {
  checkProperty((session, initialText) => {
    repeatUntilEmpty(session, 'undoStack', undoEdit);
    expect(session.getState().fields.board).toBe(initialText);
  });
});

it('restores the end when every undo is redone', () => {
  checkProperty((session) => {
    const expectedText = session.getState().fields.board;
    repeatUntilEmpty(session, 'undoStack', undoEdit);
    repeatUntilEmpty(session, 'redoStack', redoEdit);
    expect(session.getState().fields.board).toBe(expectedText);
  });
});
