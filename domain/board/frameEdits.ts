import { mapValues } from 'es-toolkit/object';

import {
  MAX_FRAME_COUNT,
  MAX_FRAME_DURATION_MS,
  MIN_FRAME_DURATION_MS,
} from '../../constants/limits';
import type { Board, Frame } from '../../schemas/board';
import { AppError } from '../errors/AppError';
import { getFrame } from './boardQueries';
import { editBoard } from './editBoard';
import { clampValue } from './points';

/** Returns the frame on which every object stands at the end of its movement. */
export function advanceFrame({ durationMs, positions, movements }: Frame): Frame {
  return {
    durationMs,
    positions: mapValues(positions, (position, id) => {
      const movement = movements[id];
      return movement ? { ...position, ...movement.end } : position;
    }),
    movements: {},
  };
}

function insertFrame(board: Board, frameIndex: number, frame: Frame): Board {
  if (board.frames.length >= MAX_FRAME_COUNT) {
    throw new AppError(`frames.length would exceed ${MAX_FRAME_COUNT}`, 'board.errors.frameLimit', {
      maximum: MAX_FRAME_COUNT,
    });
  }
  return editBoard(board, ({ frames }) => frames.splice(frameIndex, 0, frame));
}

/** Appends a frame, with each object at the end of its arrow on the last frame. */
export function addFrame(board: Board): Board {
  const frameCount = board.frames.length;
  return insertFrame(board, frameCount, advanceFrame(getFrame(board, frameCount - 1)));
}

/** The copy follows the original and takes over its arrows, since nothing moves between the two. */
export function duplicateFrame(board: Board, frameIndex: number): Board {
  return insertFrame(board, frameIndex + 1, { ...getFrame(board, frameIndex) });
}

export function deleteFrame(board: Board, frameIndex: number): Board {
  if (board.frames.length === 1) {
    throw new AppError('frames.length would be 0', 'board.errors.onlyFrame');
  }
  return editBoard(board, ({ frames }) => frames.splice(frameIndex, 1));
}

export function moveFrame(board: Board, fromIndex: number, toIndex: number): Board {
  return editBoard(board, ({ frames }) =>
    frames.splice(toIndex, 0, ...frames.splice(fromIndex, 1)),
  );
}

export function setFrameDuration(board: Board, frameIndex: number, durationMs: number): Board {
  return editBoard(board, ({ frames }) => {
    frames[frameIndex] = {
      ...getFrame(board, frameIndex),
      durationMs: Math.round(clampValue(durationMs, MIN_FRAME_DURATION_MS, MAX_FRAME_DURATION_MS)),
    };
  });
}
