import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';

import {
  firstFrameSchema,
  storedBoardSchema,
  type Board,
  type Frame,
  type Position,
  type StoredBoard,
  type StoredFrame,
} from '../../schemas/board';
import { isSamePosition } from './points';
import { reconcileBoard } from './reconcileBoard';

const DEFAULT_FRAME_DURATION_MS = 1200;
const MAX_CACHE_SIZE = 200;

/** By board text, in order of last use, oldest first. */
type BoardCache = Map<string, Board | null>;

const boardCache: BoardCache = new Map();
const firstFrameCache: BoardCache = new Map();

function cacheBoard(cache: BoardCache, text: string, board: Board | null): void {
  cache.delete(text);
  cache.set(text, board);
  for (const oldestText of cache.keys()) {
    if (cache.size <= MAX_CACHE_SIZE) break;
    cache.delete(oldestText);
  }
}

export function createEmptyBoard(): Board {
  return {
    objects: [],
    frames: [{ durationMs: DEFAULT_FRAME_DURATION_MS, positions: {}, movements: {} }],
  };
}

function decodeBoard(text: string, schema: z.ZodType<StoredBoard>): Board | null {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const { data } = schema.safeParse(json);
  if (!data) return null;
  let previousPositions: Frame['positions'] = {};
  const frames = data.frames.map((storedFrame): Frame => {
    const positions: Record<string, Position> = {};
    for (const { id } of data.objects) {
      const entry = storedFrame.positions[id];
      const heldPosition = previousPositions[id];
      if (entry) positions[id] = { x: entry[0], y: entry[1], rotation: entry[2] };
      else if (entry === undefined && heldPosition) positions[id] = heldPosition;
    }
    previousPositions = positions;
    return { ...storedFrame, positions };
  });
  return reconcileBoard({ objects: data.objects, frames });
}

function readBoard(cache: BoardCache, text: string, schema: z.ZodType<StoredBoard>): Board | null {
  const cachedBoard = cache.get(text);
  const board = cachedBoard === undefined ? decodeBoard(text, schema) : cachedBoard;
  cacheBoard(cache, text, board);
  return board;
}

/** Returns null when text is not a valid board. Recently used texts return the same object. */
export function parseBoard(text: string): Board | null {
  return readBoard(boardCache, text, storedBoardSchema);
}

const EMPTY_BOARD = createEmptyBoard();

/** For read-only views, which show the empty pitch in place of an unreadable board. */
export function parseBoardOrEmpty(text: string): Board {
  return parseBoard(text) ?? EMPTY_BOARD;
}

/** Like parseBoardOrEmpty, for views of frame 0 only: the result may lack the later frames. */
export function parseFirstFrame(text: string): Board {
  return boardCache.get(text) ?? readBoard(firstFrameCache, text, firstFrameSchema) ?? EMPTY_BOARD;
}

/** Stores a position only on the frames where it changes. */
export function serializeBoard(board: Board): string {
  const frames = board.frames.map((frame, frameIndex): StoredFrame => {
    const positions: StoredFrame['positions'] = {};
    for (const { id } of board.objects) {
      const position = frame.positions[id];
      const previous = board.frames[frameIndex - 1]?.positions[id];
      if (!position && previous) positions[id] = null;
      if (position && !(previous && isSamePosition(position, previous))) {
        positions[id] = [position.x, position.y, position.rotation];
      }
    }
    return { durationMs: frame.durationMs, positions, movements: frame.movements };
  });
  const text = JSON.stringify({ objects: board.objects, frames });
  // The editor reads back what it saves, and redraws only the frames whose identity changed.
  cacheBoard(boardCache, text, board);
  return text;
}
