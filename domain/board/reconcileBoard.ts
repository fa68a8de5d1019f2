import type { Board, BoardObject, Frame, Movement } from '../../schemas/board';
import { isSamePoint, isSamePosition } from './points';

export function canHaveMovement({ kind, isPinned }: BoardObject): boolean {
  return (kind === 'player' || kind === 'ball') && !isPinned;
}

/** Gives each pinned object its first position on every frame. */
function applyPins({ objects, frames }: Board): readonly Frame[] {
  const pins = objects.flatMap(({ id, isPinned }) => {
    const position = isPinned && frames.find(({ positions }) => positions[id])?.positions[id];
    return position ? [[id, position] as const] : [];
  });
  return frames.map((frame) => {
    const isCurrent = pins.every(([id, pinnedPosition]) => {
      const position = frame.positions[id];
      return position && isSamePosition(position, pinnedPosition);
    });
    return isCurrent
      ? frame
      : { ...frame, positions: { ...frame.positions, ...Object.fromEntries(pins) } };
  });
}

/**
 * Ends each movement at the next frame's position, and drops those that lead nowhere. A ball that
 * moves without its carrier becomes a pass.
 */
function alignMovements(
  frame: Frame,
  nextFrame: Frame | undefined,
  movableIds: ReadonlySet<string>,
): Frame {
  const movements: Record<string, Movement> = {};
  for (const [id, movement] of Object.entries(frame.movements)) {
    const start = frame.positions[id];
    const end = nextFrame ? nextFrame.positions[id] : movement.end;
    if (start && end && movableIds.has(id) && !isSamePoint(start, end)) {
      movements[id] = isSamePoint(end, movement.end)
        ? movement
        : { ...movement, end: { x: end.x, y: end.y } };
    }
  }
  for (const [id, { carrierId, ...movement }] of Object.entries(movements)) {
    if (carrierId !== undefined && !movements[carrierId])
      movements[id] = { ...movement, style: 'pass' };
  }
  const isChanged = Object.keys(frame.movements).some(
    (id) => movements[id] !== frame.movements[id],
  );
  return isChanged ? { ...frame, movements } : frame;
}

/** Restores the invariants listed in docs/board-format.md. Unchanged parts keep their identity. */
export function reconcileBoard(board: Board): Board {
  const frames = applyPins(board);
  const objects = board.objects.filter(({ id }) => frames.some(({ positions }) => positions[id]));
  const movableIds = new Set(objects.filter(canHaveMovement).map(({ id }) => id));
  return {
    objects: objects.length === board.objects.length ? board.objects : objects,
    frames: frames.map((frame, index) => alignMovements(frame, frames[index + 1], movableIds)),
  };
}
