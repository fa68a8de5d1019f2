import type { Board, BoardObject, Frame, Movement, Point } from '../../schemas/board';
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
  const findEnd = (id: string): Point | undefined => {
    const start = frame.positions[id];
    const end = nextFrame ? nextFrame.positions[id] : frame.movements[id]?.end;
    return start && end && movableIds.has(id) && !isSamePoint(start, end) ? end : undefined;
  };
  const movements: Record<string, Movement> = {};
  let isChanged = false;
  for (const [id, movement] of Object.entries(frame.movements)) {
    const end = findEnd(id);
    const { carrierId, bend } = movement;
    const hasLostCarrier =
      carrierId !== undefined && !(frame.movements[carrierId] && findEnd(carrierId));
    if (end && hasLostCarrier) movements[id] = { style: 'pass', end: { x: end.x, y: end.y }, bend };
    else if (end && isSamePoint(end, movement.end)) movements[id] = movement;
    else if (end) movements[id] = { ...movement, end: { x: end.x, y: end.y } };
    isChanged ||= movements[id] !== movement;
  }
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
