import { xor } from 'es-toolkit/array';

import { getFrame } from '../../domain/board/boardQueries';
import { drawArrow } from '../../domain/board/drawArrow';
import {
  clampToPitch,
  getDragCurve,
  getMoveOffset,
  type Drag,
} from '../../domain/board/gestures/drags';
import {
  EMPTY_SELECTION,
  findNearestTarget,
  findZoneTarget,
  listHitTargets,
  type HitTarget,
  type Selection,
} from '../../domain/board/gestures/hitTargets';
import { getPointAtFeet, setMovement } from '../../domain/board/movementEdits';
import {
  addObject,
  measureZone,
  moveObjects,
  reshapeObject,
  type Stroke,
} from '../../domain/board/objectEdits';
import { toBoardPoint, type PitchLayout } from '../../domain/board/pitchLayout';
import {
  addPoints,
  computeBounds,
  containsPoint,
  measureDistance,
  subtractPoints,
} from '../../domain/board/points';
import { createToolObject, isArrowTool, type PlacementTool } from '../../domain/board/tools';
import type { Board, Point } from '../../schemas/board';
import { applyBoardEdit, type EditorSession } from './editorSession';

/** Canvas units. A shorter arrow or a thinner zone is a slip of the finger. */
const MIN_STROKE_LENGTH = 18;
/** Shrinks the reach of a tap while placing, so that objects can stand close together. */
const PLACEMENT_REACH_RATIO = 0.65;

export function createSelection(objectIds: readonly string[]): Selection {
  return { objectIds, isMovement: false };
}

/** Returns a selection of the objects that `board` has in addition to previousBoard. */
export function buildSelectionOfAdded(previousBoard: Board, board: Board): Selection {
  return createSelection(board.objects.slice(previousBoard.objects.length).map(({ id }) => id));
}

function listSessionTargets(session: EditorSession, layout: PitchLayout): HitTarget[] {
  const { board, frameIndex } = session.getState();
  return listHitTargets(board.objects, getFrame(board, frameIndex), layout);
}

function applySelection(session: EditorSession, { objectId, role }: HitTarget): void {
  const { objectIds } = session.getState().selection;
  const isMovement = role === 'movement';
  const isToggle = objectIds.length > 1 && !isMovement;
  session.setState({
    selection: { objectIds: isToggle ? xor(objectIds, [objectId]) : [objectId], isMovement },
  });
}

/** `point` is a board point. */
export function addToolObject(
  session: EditorSession,
  tool: PlacementTool,
  point: Point,
  label?: string,
): void {
  const { board, frameIndex } = session.getState();
  const object = { ...createToolObject(board.objects, tool), ...(label && { label }) };
  const isGoalInLowerHalf = (tool === 'goal' || tool === 'miniGoal') && point.y > 0.5;
  const result = addObject(board, frameIndex, object, {
    ...point,
    rotation: isGoalInLowerHalf ? 180 : 0,
  });
  const selection = tool === 'zone' ? buildSelectionOfAdded(board, result) : EMPTY_SELECTION;
  applyBoardEdit(session, () => result, { selection });
}

/**
 * Selects what is at a canvas point, or else applies the tool there. Returns the board point at
 * which the text tool needs its text, or null.
 */
export function applyTap(
  session: EditorSession,
  layout: PitchLayout,
  point: Point,
  radius: number,
): Point | null {
  const { tool, selection } = session.getState();
  const targets = listSessionTargets(session, layout);
  if (tool === 'move' || isArrowTool(tool)) {
    const target =
      findNearestTarget(targets, ['token', 'item'], point, radius) ??
      findNearestTarget(targets, ['arrow', 'movement'], point, radius) ??
      findZoneTarget(targets, point);
    const isSelectedZone = target?.role === 'zone' && selection.objectIds.length > 0;
    if (target && !isSelectedZone) applySelection(session, target);
    else session.setState({ selection: EMPTY_SELECTION });
    return null;
  }
  const target =
    findNearestTarget(targets, ['token', 'item'], point, radius * PLACEMENT_REACH_RATIO) ??
    (tool === 'zone' ? findZoneTarget(targets, point) : undefined);
  const isPlayer = session
    .getState()
    .board.objects.some(({ id, kind }) => id === target?.objectId && kind === 'player');
  const boardPoint = toBoardPoint(layout, target?.anchor ?? clampToPitch(layout, point));
  if (tool === 'ball' && isPlayer)
    addToolObject(session, tool, getPointAtFeet(layout, boardPoint, { x: 0.5, y: 0.499 }));
  else if (target) applySelection(session, target);
  else if (selection.objectIds.length > 0) session.setState({ selection: EMPTY_SELECTION });
  else if (tool === 'text') return boardPoint;
  else addToolObject(session, tool, boardPoint);
  return null;
}

function reshapeArrow(
  session: EditorSession,
  layout: PitchLayout,
  { objectId, role }: HitTarget,
  stroke: Stroke,
): void {
  applyBoardEdit(session, (board, frameIndex) => {
    const movement = getFrame(board, frameIndex).movements[objectId];
    return role === 'movement' && movement
      ? setMovement(board, frameIndex, layout, objectId, {
          ...movement,
          end: stroke.end,
          bend: stroke.bend,
        })
      : reshapeObject(board, frameIndex, objectId, stroke);
  });
}

/** Applies a finished drag as at most one edit. */
export function applyDrag(session: EditorSession, layout: PitchLayout, drag: Drag): void {
  const { board, frameIndex, selection } = session.getState();
  const { intent } = drag;
  const { start, end, bend } = getDragCurve(drag, layout);
  const stroke = { start: toBoardPoint(layout, start), end: toBoardPoint(layout, end), bend };
  const rectangle = computeBounds([start, end]);
  const isLongEnough = measureDistance(start, end) >= MIN_STROKE_LENGTH;
  const isWideEnough = Math.min(rectangle.width, rectangle.height) >= MIN_STROKE_LENGTH;
  switch (intent.type) {
    case 'move': {
      const objectIds = intent.targets.map(({ objectId }) => objectId);
      const movedStart = addPoints(start, getMoveOffset(drag, intent.targets, layout));
      const offset = subtractPoints(toBoardPoint(layout, movedStart), stroke.start);
      const isSelected = objectIds.every((id) => selection.objectIds.includes(id));
      applyBoardEdit(session, () => moveObjects(board, frameIndex, objectIds, offset), {
        selection: isSelected ? selection : EMPTY_SELECTION,
      });
      return;
    }
    case 'drawArrow': {
      if (!isLongEnough) return;
      const result = drawArrow(board, frameIndex, layout, { ...stroke, style: intent.style });
      applyBoardEdit(session, () => result.board, {
        frameIndex: result.frameIndex,
        selection: EMPTY_SELECTION,
      });
      return;
    }
    case 'drawZone': {
      if (!isWideEnough) return;
      const { center, ...size } = measureZone(stroke.start, stroke.end);
      const result = addObject(board, frameIndex, { kind: 'zone', ...size }, center);
      applyBoardEdit(session, () => result, { selection: buildSelectionOfAdded(board, result) });
      return;
    }
    case 'resizeZone':
      if (isWideEnough)
        applyBoardEdit(session, () => reshapeObject(board, frameIndex, intent.objectId, stroke));
      return;
    case 'reshapeArrow':
      if (isLongEnough) reshapeArrow(session, layout, intent.target, stroke);
      return;
    case 'select': {
      const enclosedTargets = listSessionTargets(session, layout).filter(
        ({ role, anchor, bounds }) => {
          const points =
            role === 'zone'
              ? [bounds, addPoints(bounds, { x: bounds.width, y: bounds.height })]
              : [anchor];
          return role !== 'movement' && points.every((point) => containsPoint(rectangle, point));
        },
      );
      session.setState({
        selection: createSelection(enclosedTargets.map(({ objectId }) => objectId)),
      });
    }
  }
}
