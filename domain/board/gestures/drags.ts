import { MAX_ARROW_BEND, type ArrowStyle, type Point } from '../../../schemas/board';
import type { DragPreview } from '../dragPreview';
import { getCurvePoint, measureBend, type ArrowCurve } from '../drawing/arrowShapes';
import { toBoardPoint, toCanvasPoint, type PitchLayout } from '../pitchLayout';
import {
  addPoints,
  clampValue,
  computeBounds,
  measureDistance,
  normalizePoint,
  subtractPoints,
} from '../points';
import { isArrowTool, type Tool } from '../tools';
import { findNearestTarget, findZoneTarget, type HitTarget } from './hitTargets';

/** A drawn stroke with less bend than this is a straight arrow. */
const MIN_STROKE_BEND = 0.06;

/** What a drag does. All points are in canvas units. */
export type DragIntent =
  | { readonly type: 'move'; readonly targets: readonly HitTarget[] }
  | { readonly type: 'drawArrow'; readonly style: ArrowStyle; readonly start: Point }
  | { readonly type: 'drawZone' | 'select'; readonly start: Point }
  | { readonly type: 'resizeZone'; readonly objectId: string; readonly start: Point }
  | {
      readonly type: 'reshapeArrow';
      readonly target: HitTarget;
      readonly curve: ArrowCurve;
      readonly part: keyof ArrowCurve;
    };

export type Handle = { readonly point: Point; readonly intent: DragIntent };

export type Drag = {
  readonly intent: DragIntent;
  readonly origin: Point;
  readonly point: Point;
  /** Twice the signed area between the finger's path and the line from origin to point. */
  readonly doubleArea: number;
};

/** The state of the editor that a touch is interpreted against. */
export type TouchContext = {
  readonly tool: Tool;
  readonly layout: PitchLayout;
  readonly targets: readonly HitTarget[];
  readonly selectedTargets: readonly HitTarget[];
  readonly handles: readonly Handle[];
};

/** One selected arrow or zone has handles. */
export function listHandles(selectedTargets: readonly HitTarget[]): Handle[] {
  const [target] = selectedTargets;
  if (!target || selectedTargets.length > 1) return [];
  const { curve, objectId, role, bounds } = target;
  if (curve) {
    const parts =
      role === 'arrow' ? (['start', 'bend', 'end'] as const) : (['bend', 'end'] as const);
    return parts.map((part) => ({
      point: part === 'bend' ? getCurvePoint(curve, 0.5) : curve[part],
      intent: { type: 'reshapeArrow', target, curve, part },
    }));
  }
  if (role !== 'zone') return [];
  const getCorner = (column: number, row: number): Point => ({
    x: bounds.x + column * bounds.width,
    y: bounds.y + row * bounds.height,
  });
  return [0, 1].flatMap((column) =>
    [0, 1].map((row): Handle => ({
      point: getCorner(column, row),
      intent: { type: 'resizeZone', objectId, start: getCorner(1 - column, 1 - row) },
    })),
  );
}

export function clampToPitch(layout: PitchLayout, point: Point): Point {
  'worklet';
  return toCanvasPoint(layout, normalizePoint(toBoardPoint(layout, point)));
}

/** `radius` is the reach of a finger, in canvas units. */
export function resolveDragIntent(context: TouchContext, point: Point, radius: number): DragIntent {
  'worklet';
  const { tool, layout, targets, selectedTargets, handles } = context;
  const [handle] = handles
    .filter((candidate) => measureDistance(candidate.point, point) <= radius)
    .sort(
      (left, right) => measureDistance(left.point, point) - measureDistance(right.point, point),
    );
  if (handle) return handle.intent;

  const start = clampToPitch(layout, point);
  if (isArrowTool(tool)) {
    const token = findNearestTarget(targets, ['token'], point, radius);
    return { type: 'drawArrow', style: tool, start: token?.anchor ?? start };
  }
  const candidates = tool === 'zone' ? selectedTargets : targets;
  const target =
    findNearestTarget(candidates, ['token', 'item'], point, radius) ??
    findNearestTarget(candidates, ['arrow'], point, radius) ??
    // An unselected zone is not dragged, so that the players inside it can be boxed in.
    findZoneTarget(selectedTargets, point);
  if (!target) return { type: tool === 'zone' ? 'drawZone' : 'select', start };
  const isSelected = selectedTargets.some(
    ({ objectId, role }) => objectId === target.objectId && role === target.role,
  );
  return { type: 'move', targets: isSelected ? selectedTargets : [target] };
}

export function extendDrag(drag: Drag, point: Point): Drag {
  'worklet';
  const previous = subtractPoints(drag.point, drag.origin);
  const next = subtractPoints(point, drag.origin);
  return {
    ...drag,
    point,
    doubleArea: drag.doubleArea + next.x * previous.y - next.y * previous.x,
  };
}

/** Returns the offset of a move, limited so that every target stays on the pitch. */
export function getMoveOffset(
  drag: Drag,
  targets: readonly HitTarget[],
  layout: PitchLayout,
): Point {
  'worklet';
  const pitch = computeBounds([
    toCanvasPoint(layout, { x: 0, y: 0 }),
    toCanvasPoint(layout, { x: 1, y: 1 }),
  ]);
  const moved = computeBounds(
    targets.flatMap(({ anchor, curve }) => [anchor, curve?.end ?? anchor]),
  );
  const { x, y } = subtractPoints(drag.point, drag.origin);
  return {
    x: clampValue(x, pitch.x - moved.x, pitch.x + pitch.width - moved.x - moved.width),
    y: clampValue(y, pitch.y - moved.y, pitch.y + pitch.height - moved.y - moved.height),
  };
}

/** Returns the arrow, or the diagonal of the rectangle, that the drag describes so far. */
export function getDragCurve(drag: Drag, layout: PitchLayout): ArrowCurve {
  'worklet';
  const { intent } = drag;
  const point = clampToPitch(layout, drag.point);
  switch (intent.type) {
    case 'reshapeArrow': {
      const { curve, part } = intent;
      if (part !== 'bend') return { ...curve, [part]: point };
      const bend = measureBend(curve.start, curve.end, drag.point);
      return { ...curve, bend: clampValue(bend, -MAX_ARROW_BEND, MAX_ARROW_BEND) };
    }
    case 'drawArrow': {
      // A parabola's height is 3/2 of its area ÷ its chord. The area averages out a shaky hand.
      const bend =
        (0.75 * drag.doubleArea) / Math.max(1, measureDistance(drag.origin, drag.point) ** 2);
      const keptBend = Math.abs(bend) < MIN_STROKE_BEND ? 0 : bend;
      return {
        start: intent.start,
        end: point,
        bend: clampValue(keptBend, -MAX_ARROW_BEND, MAX_ARROW_BEND),
      };
    }
    case 'drawZone':
    case 'resizeZone':
    case 'select':
      return { start: intent.start, end: point, bend: 0 };
    case 'move':
      return { start: drag.origin, end: point, bend: 0 };
  }
}

export function buildDragPreview(drag: Drag, layout: PitchLayout): DragPreview | null {
  'worklet';
  const { intent } = drag;
  if (intent.type === 'reshapeArrow') {
    const curvesByObjectId = { [intent.target.objectId]: getDragCurve(drag, layout) };
    return { pointsByObjectId: {}, curvesByObjectId };
  }
  if (intent.type !== 'move') return null;
  const offset = getMoveOffset(drag, intent.targets, layout);
  const pointsByObjectId: Record<string, Point> = {};
  for (const { objectId, anchor } of intent.targets)
    pointsByObjectId[objectId] = addPoints(anchor, offset);
  return { pointsByObjectId, curvesByObjectId: {} };
}
