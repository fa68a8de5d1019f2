import { minBy } from 'es-toolkit/array';

import {
  MAX_ARROW_BEND,
  type Board,
  type Frame,
  type Movement,
  type Point,
} from '../../schemas/board';
import { getFrame, listVisibleObjects, type PositionedObject } from './boardQueries';
import { editBoard, updatePosition, type BoardDraft } from './editBoard';
import {
  BALL_RADIUS,
  PLAYER_RADIUS,
  toBoardPoint,
  toCanvasPoint,
  type PitchLayout,
} from './pitchLayout';
import {
  clampValue,
  interpolatePoint,
  measureDistance,
  normalizePoint,
  roundCoordinate,
} from './points';
import { canHaveMovement } from './reconcileBoard';

/** Canvas units from a player's centre to a ball at the player's feet. */
const BALL_OFFSET = PLAYER_RADIUS + BALL_RADIUS - 2;
/** Canvas units within which a ball counts as a player's. */
export const POSSESSION_RADIUS = 32;

type TokenQuery = {
  readonly point: Point;
  readonly radius: number;
  readonly kind?: 'player' | 'ball';
};

export function normalizeBend(bend: number): number {
  return roundCoordinate(clampValue(bend, -MAX_ARROW_BEND, MAX_ARROW_BEND));
}

/** Returns the board point at the feet of a player who faces `target`; behind, for direction -1. */
export function getPointAtFeet(
  layout: PitchLayout,
  player: Point,
  target: Point,
  direction: 1 | -1 = 1,
): Point {
  const start = toCanvasPoint(layout, player);
  const end = toCanvasPoint(layout, target);
  const progress = (direction * BALL_OFFSET) / Math.max(1, measureDistance(start, end));
  return normalizePoint(toBoardPoint(layout, interpolatePoint(start, end, progress)));
}

/** Returns the nearest unpinned player or ball within `radius` canvas units of a board point. */
export function findNearestToken(
  board: Pick<Board, 'objects'>,
  frame: Frame,
  layout: PitchLayout,
  { point, radius, kind }: TokenQuery,
): PositionedObject | undefined {
  const center = toCanvasPoint(layout, point);
  const measure = ({ position }: PositionedObject): number =>
    measureDistance(center, toCanvasPoint(layout, position));
  const tokens = listVisibleObjects(board.objects, frame).filter(
    ({ object }) => canHaveMovement(object) && object.kind === (kind ?? object.kind),
  );
  return minBy(
    tokens.filter((token) => measure(token) <= radius),
    measure,
  );
}

export function listCarriedBallIds(board: Board, frameIndex: number, playerId: string): string[] {
  return Object.entries(board.frames[frameIndex]?.movements ?? {})
    .filter(([, { carrierId }]) => carrierId === playerId)
    .map(([ballId]) => ballId);
}

function writeMovement(
  draft: BoardDraft,
  frameIndex: number,
  objectId: string,
  movement: Movement,
): void {
  const frame = draft.frames[frameIndex];
  if (!frame) return;
  const end = normalizePoint(movement.end);
  frame.movements[objectId] = { ...movement, end, bend: normalizeBend(movement.bend) };
  updatePosition(draft, frameIndex + 1, objectId, end);
}

/** Makes the object hold its position into the next frame. */
function cancelMovement(draft: BoardDraft, frameIndex: number, objectId: string): void {
  const frame = draft.frames[frameIndex];
  const start = frame?.positions[objectId];
  if (!start || !frame.movements[objectId]) return;
  delete frame.movements[objectId];
  updatePosition(draft, frameIndex + 1, objectId, { x: start.x, y: start.y });
}

/** Replaces the object's movement on frameIndex. A dribble takes the player's ball along. */
export function setMovement(
  board: Board,
  frameIndex: number,
  layout: PitchLayout,
  objectId: string,
  movement: Movement,
): Board {
  const frame = getFrame(board, frameIndex);
  const start = frame.positions[objectId];
  if (!start) return board;
  const ballQuery = { point: start, radius: POSSESSION_RADIUS, kind: 'ball' } as const;
  const ballId =
    movement.style === 'dribble'
      ? findNearestToken(board, frame, layout, ballQuery)?.object.id
      : undefined;
  return editBoard(board, (draft) => {
    for (const carriedId of listCarriedBallIds(board, frameIndex, objectId)) {
      if (carriedId !== ballId) cancelMovement(draft, frameIndex, carriedId);
    }
    writeMovement(draft, frameIndex, objectId, movement);
    if (ballId === undefined || ballId === objectId) return;
    const end = getPointAtFeet(layout, movement.end, start, -1);
    writeMovement(draft, frameIndex, ballId, { ...movement, end, carrierId: objectId });
  });
}

export function clearMovement(board: Board, frameIndex: number, objectId: string): Board {
  return editBoard(board, (draft) => {
    for (const id of [objectId, ...listCarriedBallIds(board, frameIndex, objectId)]) {
      cancelMovement(draft, frameIndex, id);
    }
  });
}
