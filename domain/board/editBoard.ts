import { produce, type Draft } from 'immer';

import { MAX_BOARD_OBJECT_COUNT } from '../../constants/limits';
import type { Board, BoardObject, Position } from '../../schemas/board';
import { AppError } from '../errors/AppError';
import { isSamePosition, normalizePoint } from './points';
import { reconcileBoard } from './reconcileBoard';

export type BoardDraft = Draft<Board>;

type OmitId<Value> = Value extends unknown ? Omit<Value, 'id'> : never;
export type NewBoardObject = OmitId<BoardObject>;

/** Every edit goes through this function, so that the result keeps the board's invariants. */
export function editBoard(board: Board, recipe: (draft: BoardDraft) => void): Board {
  return reconcileBoard(produce(board, (draft) => void recipe(draft)));
}

/** Adds the object to frameIndex and the frames after it, and returns its id. */
export function insertObject(
  draft: BoardDraft,
  frameIndex: number,
  object: NewBoardObject,
  position: Position,
): string {
  if (draft.objects.length >= MAX_BOARD_OBJECT_COUNT) {
    throw new AppError(
      `objects.length would exceed ${MAX_BOARD_OBJECT_COUNT}`,
      'board.errors.objectLimit',
      { maximum: MAX_BOARD_OBJECT_COUNT },
    );
  }
  const id = String(Math.max(0, ...draft.objects.map((other) => Number(other.id))) + 1);
  draft.objects.push({ ...object, id });
  const storedPosition = { ...normalizePoint(position), rotation: position.rotation };
  for (const frame of draft.frames.slice(frameIndex)) frame.positions[id] = storedPosition;
  return id;
}

/** Changes the position on frameIndex and on the later frames that hold it; on all if pinned. */
export function updatePosition(
  draft: BoardDraft,
  frameIndex: number,
  objectId: string,
  changes: Partial<Position>,
): void {
  const current = draft.frames[frameIndex]?.positions[objectId];
  if (!current) return;
  const previous = { ...current };
  const merged = { ...previous, ...changes };
  const next = { ...normalizePoint(merged), rotation: merged.rotation };
  const isPinned = draft.objects.some(({ id, isPinned }) => id === objectId && isPinned);
  for (const { positions } of draft.frames.slice(isPinned ? 0 : frameIndex)) {
    const position = positions[objectId];
    if (!position || !isSamePosition(position, previous)) break;
    positions[objectId] = next;
  }
}

/** Removes the object from frameIndex onward. From frame 0, that deletes it. */
export function removePositions(draft: BoardDraft, frameIndex: number, objectId: string): void {
  const object = draft.objects.find(({ id }) => id === objectId);
  if (object) delete object.isPinned;
  for (const { positions } of draft.frames.slice(frameIndex)) delete positions[objectId];
}
