import type { Board, BoardObject, BoardTeam, Point, Position } from '../../schemas/board';
import { findObject, getFrame } from './boardQueries';
import {
  editBoard,
  insertObject,
  removePositions,
  updatePosition,
  type BoardDraft,
  type NewBoardObject,
} from './editBoard';
import { listCarriedBallIds, normalizeBend } from './movementEdits';
import {
  addPoints,
  computeBounds,
  getCenter,
  isSamePoint,
  normalizePoint,
  roundCoordinate,
  subtractPoints,
} from './points';

const ROTATION_STEP = 45;
const DUPLICATE_OFFSET = 0.07;

/** Returns the team's lowest free number. Outfield players of a side start at 2. */
export function findFreeNumber(
  objects: readonly BoardObject[],
  team: BoardTeam,
  isGoalkeeper = false,
): number {
  const usedNumbers = new Set(
    objects.map((object) => object.kind === 'player' && object.team === team && object.number),
  );
  let number = isGoalkeeper || team === 'neutral' ? 1 : 2;
  while (usedNumbers.has(number)) number += 1;
  return number;
}

/** The new object is the last of the result's objects. */
export function addObject(
  board: Board,
  frameIndex: number,
  object: NewBoardObject,
  position: Point & Partial<Position>,
): Board {
  return editBoard(board, (draft) =>
    insertObject(draft, frameIndex, object, { rotation: 0, ...position }),
  );
}

/** An object that held its position until frameIndex gains an arrow on the frame before. */
export function moveObjects(
  board: Board,
  frameIndex: number,
  objectIds: readonly string[],
  offset: Point,
): Board {
  const { positions } = getFrame(board, frameIndex);
  const carriedIds = objectIds.flatMap((id) => listCarriedBallIds(board, frameIndex - 1, id));
  return editBoard(board, (draft) => {
    for (const id of new Set([...objectIds, ...carriedIds])) {
      const position = positions[id];
      if (!position) continue;
      const end = normalizePoint(addPoints(position, offset));
      updatePosition(draft, frameIndex, id, end);
      const previousFrame = draft.frames[frameIndex - 1];
      const start = previousFrame?.positions[id];
      if (start && isSamePoint(start, position)) {
        const style = findObject(board, id)?.kind === 'ball' ? 'pass' : 'run';
        previousFrame.movements[id] = { style, end, bend: 0 };
      }
    }
  });
}

function listDraftObjects(draft: BoardDraft, objectIds: readonly string[]): BoardDraft['objects'] {
  return draft.objects.filter(({ id }) => objectIds.includes(id));
}

/** A null color restores the colour of the object's team or kind. */
export function recolorObjects(
  board: Board,
  objectIds: readonly string[],
  color: string | null,
): Board {
  return editBoard(board, (draft) => {
    for (const object of listDraftObjects(draft, objectIds)) {
      if (color) object.color = color;
      else delete object.color;
    }
  });
}

export type ObjectLabel = { readonly label: string; readonly number: number | null };

/** `number` applies to players only. */
export function labelObjects(
  board: Board,
  labelsById: Readonly<Record<string, ObjectLabel>>,
): Board {
  return editBoard(board, (draft) => {
    for (const object of draft.objects) {
      const changes = labelsById[object.id];
      if (!changes) continue;
      if (changes.label) object.label = changes.label;
      else delete object.label;
      if (object.kind === 'player') object.number = changes.number;
    }
  });
}

/** Pinning applies the position on frameIndex to every frame. */
export function setObjectsPinned(
  board: Board,
  frameIndex: number,
  objectIds: readonly string[],
  isPinned: boolean,
): Board {
  const { positions } = getFrame(board, frameIndex);
  return editBoard(board, (draft) => {
    for (const object of listDraftObjects(draft, objectIds)) {
      const position = positions[object.id];
      if (isPinned && position) {
        object.isPinned = true;
        for (const frame of draft.frames) frame.positions[object.id] = position;
      } else {
        delete object.isPinned;
      }
    }
  });
}

export function canRotate({ kind }: BoardObject): boolean {
  return kind !== 'ball' && kind !== 'zone' && kind !== 'arrow';
}

/** A player faces up at 360, and shows no direction at 0. */
export function rotateObjects(
  board: Board,
  frameIndex: number,
  objectIds: readonly string[],
): Board {
  const { positions } = getFrame(board, frameIndex);
  return editBoard(board, (draft) => {
    for (const { id, kind } of listDraftObjects(draft, objectIds).filter(canRotate)) {
      const rotation = (positions[id]?.rotation ?? 0) + ROTATION_STEP;
      const isPastLastStep = kind === 'player' ? rotation > 360 : rotation >= 360;
      updatePosition(draft, frameIndex, id, { rotation: isPastLastStep ? 0 : rotation });
    }
  });
}

/** The copies are the last of the result's objects. A player's copy takes a free number. */
export function duplicateObjects(
  board: Board,
  frameIndex: number,
  objectIds: readonly string[],
): Board {
  const { positions } = getFrame(board, frameIndex);
  const isAtRightEdge = objectIds.some((id) => (positions[id]?.x ?? 0) > 1 - DUPLICATE_OFFSET);
  const offsetX = isAtRightEdge ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET;
  return editBoard(board, (draft) => {
    for (const object of board.objects.filter(({ id }) => objectIds.includes(id))) {
      const position = positions[object.id];
      if (!position) continue;
      const copy =
        object.kind === 'player'
          ? { ...object, number: findFreeNumber(draft.objects, object.team, object.isGoalkeeper) }
          : object;
      insertObject(draft, frameIndex, copy, { ...position, x: position.x + offsetX });
    }
  });
}

/** Removes the objects from frameIndex onward. From frame 0, that deletes them. */
export function removeObjects(
  board: Board,
  frameIndex: number,
  objectIds: readonly string[],
): Board {
  return editBoard(board, (draft) => {
    for (const id of objectIds) removePositions(draft, frameIndex, id);
  });
}

/** Returns the centre and size of the zone between two opposite corners. */
export function measureZone(
  firstCorner: Point,
  secondCorner: Point,
): { readonly center: Point; readonly width: number; readonly height: number } {
  const bounds = computeBounds([normalizePoint(firstCorner), normalizePoint(secondCorner)]);
  return {
    center: getCenter(bounds),
    width: roundCoordinate(bounds.width),
    height: roundCoordinate(bounds.height),
  };
}

export function measureVector(start: Point, end: Point): Point {
  const { x, y } = subtractPoints(normalizePoint(end), normalizePoint(start));
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

/** The ends and bend of an arrow, or two opposite corners of a zone. */
export type Stroke = { readonly start: Point; readonly end: Point; readonly bend: number };

export function reshapeObject(
  board: Board,
  frameIndex: number,
  objectId: string,
  { start, end, bend }: Stroke,
): Board {
  return editBoard(board, (draft) => {
    const [object] = listDraftObjects(draft, [objectId]);
    if (object?.kind === 'zone') {
      const { center, ...size } = measureZone(start, end);
      Object.assign(object, size);
      updatePosition(draft, frameIndex, objectId, center);
    } else if (object?.kind === 'arrow') {
      object.vector = measureVector(start, end);
      object.bend = normalizeBend(bend);
      updatePosition(draft, frameIndex, objectId, start);
    }
  });
}
