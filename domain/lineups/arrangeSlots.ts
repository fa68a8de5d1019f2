import { minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import type { Point } from '../../schemas/board';
import type { Size } from '../board/pitchLayout';

/** The height and the minimum width of a slot: a shirt number above a name. */
export const SLOT_SIZE = 52;
const MAX_SLOT_WIDTH = 88;

/** x and y are the centre of the slot. */
type SlotBox = Point & { readonly width: number };

function isInSameRow(left: Point, right: Point): boolean {
  return Math.abs(left.y - right.y) < SLOT_SIZE;
}

function isFree(point: Point, occupiedPoints: readonly Point[]): boolean {
  return !occupiedPoints.some(
    (other) => isInSameRow(point, other) && Math.abs(point.x - other.x) < SLOT_SIZE,
  );
}

/** Returns the nearest centre to `point` at which a slot is inside `size` and overlaps no other. */
function findFreePoint(point: Point, occupiedPoints: readonly Point[], size: Size): Point {
  const fitCoordinate = (value: number, length: number): number =>
    Math.round(clamp(value, SLOT_SIZE / 2, length - SLOT_SIZE / 2));
  const target = { x: fitCoordinate(point.x, size.width), y: fitCoordinate(point.y, size.height) };
  if (isFree(target, occupiedPoints)) return target;

  const listCoordinates = (axis: keyof Point, length: number): number[] =>
    occupiedPoints
      .flatMap((other) => [other[axis] - SLOT_SIZE, other[axis] + SLOT_SIZE])
      .map((value) => fitCoordinate(value, length))
      .concat(target[axis]);
  const yCoordinates = listCoordinates('y', size.height);
  const candidates = listCoordinates('x', size.width)
    .flatMap((x) => yCoordinates.map((y) => ({ x, y })))
    .filter((candidate) => isFree(candidate, occupiedPoints));
  return minBy(candidates, ({ x, y }) => Math.hypot(x - target.x, y - target.y)) ?? target;
}

/** Moves apart the `points` whose slots would overlap, and widens each slot up to its neighbours. */
export function arrangeSlots(points: readonly Point[], size: Size): SlotBox[] {
  const centers: Point[] = [];
  for (const point of points) centers.push(findFreePoint(point, centers, size));
  return centers.map((center) => {
    const distances = centers
      .filter((other) => other !== center && isInSameRow(center, other))
      .map((other) => Math.abs(center.x - other.x));
    const edgeDistance = Math.min(center.x, size.width - center.x);
    return { ...center, width: Math.min(MAX_SLOT_WIDTH, 2 * edgeDistance, ...distances) };
  });
}
