import type { Point, Position } from '../../schemas/board';

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function addPoints(left: Point, right: Point): Point {
  'worklet';
  return { x: left.x + right.x, y: left.y + right.y };
}

export function subtractPoints(left: Point, right: Point): Point {
  'worklet';
  return { x: left.x - right.x, y: left.y - right.y };
}

export function measureDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, progress: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress };
}

/** Rounds to the stored precision of 3 decimals. Adding 0 turns -0 into 0. */
export function roundCoordinate(value: number): number {
  'worklet';
  return Math.round(value * 1000) / 1000 + 0;
}

/** Returns the nearest storable point, with x and y from 0 to 1. */
export function normalizePoint({ x, y }: Point): Point {
  'worklet';
  return { x: roundCoordinate(clampValue(x, 0, 1)), y: roundCoordinate(clampValue(y, 0, 1)) };
}

export function isSamePoint(left: Point, right: Point): boolean {
  return left.x === right.x && left.y === right.y;
}

export function isSamePosition(left: Position, right: Position): boolean {
  return isSamePoint(left, right) && left.rotation === right.rotation;
}

export type Bounds = Point & { readonly width: number; readonly height: number };

/** `points` must not be empty. */
export function computeBounds(points: readonly Point[]): Bounds {
  'worklet';
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getCenter({ x, y, width, height }: Bounds): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  'worklet';
  return (
    x >= bounds.x && x <= bounds.x + bounds.width && y >= bounds.y && y <= bounds.y + bounds.height
  );
}
