import { PITCH_COLORS } from '../../../constants/theme';
import type { ArrowStyle, Board, Frame, Point } from '../../../schemas/board';
import { BALL_RADIUS, PLAYER_RADIUS, toCanvasPoint, type PitchLayout } from '../pitchLayout';
import { addPoints, interpolatePoint, measureDistance, normalizePoint } from '../points';
import { tracePolygon, tracePolyline, type PathShape } from './shapes';

/** In canvas units. */
export type Arrow = {
  /** The id of the arrow object, or of the object that this arrow moves. */
  readonly objectId: string;
  readonly isMovement: boolean;
  readonly style: ArrowStyle;
  readonly color: string;
  readonly start: Point;
  readonly end: Point;
  readonly bend: number;
  /** Length left undrawn at the start, where the moving object stands. */
  readonly startInset: number;
};
export type ArrowCurve = Pick<Arrow, 'start' | 'end' | 'bend'>;
export type ArrowOutline = ArrowCurve & Pick<Arrow, 'style' | 'startInset'>;

export const ARROW_STROKES: Readonly<
  Record<ArrowStyle, { readonly strokeWidth: number; readonly strokeDasharray?: string }>
> = {
  pass: { strokeWidth: 2.2 },
  run: { strokeWidth: 2.2, strokeDasharray: '5 6' },
  dribble: { strokeWidth: 2.2 },
  shot: { strokeWidth: 4.6 },
};
const WAVE_LENGTH = 14;
const WAVE_AMPLITUDE = 3;

/** Returns the point at `progress` (0 to 1) of the arrow's quadratic curve. */
export function getCurvePoint({ start, end, bend }: ArrowCurve, progress: number): Point {
  'worklet';
  const { x, y } = interpolatePoint(start, end, progress);
  const offset = 4 * progress * (1 - progress) * bend;
  return { x: x - (end.y - start.y) * offset, y: y + (end.x - start.x) * offset };
}

/** Returns the bend of the curve whose midpoint is as far from the chord as `point` is. */
export function measureBend(start: Point, end: Point, point: Point): number {
  'worklet';
  const crossProduct =
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return crossProduct / Math.max(1, measureDistance(start, end) ** 2);
}

/** Returns the path data of the arrow's line and of its head. */
export function traceArrow(
  arrow: ArrowOutline,
  headScale: number,
): { readonly line: string; readonly head: string } {
  'worklet';
  const { start, end, bend, style } = arrow;
  const length = Math.max(1, measureDistance(start, end));
  const headLength = (style === 'shot' ? 13 : 10) * headScale;
  // The curve's speed at both ends, per unit of progress.
  const endSpeed = length * Math.hypot(1, 4 * bend);
  const lastProgress = Math.max(0, 1 - (0.75 * headLength) / endSpeed);
  const firstProgress = Math.min(lastProgress, arrow.startInset / endSpeed);
  const isWavy = style === 'dribble';
  const smoothSegmentCount = bend === 0 ? 1 : 20;
  const segmentCount = isWavy ? Math.ceil(length / 1.75) : smoothSegmentCount;

  const points: Point[] = [];
  for (let index = 0; index <= segmentCount; index += 1) {
    const progress = firstProgress + ((lastProgress - firstProgress) * index) / segmentCount;
    const point = getCurvePoint(arrow, progress);
    if (isWavy) {
      const ahead = getCurvePoint(arrow, progress + 0.01);
      const damping = Math.min(1, ((lastProgress - progress) * length) / WAVE_LENGTH);
      const phase = (2 * Math.PI * (progress - firstProgress) * length) / WAVE_LENGTH;
      const ratio =
        (Math.sin(phase) * WAVE_AMPLITUDE * damping) /
        Math.max(1e-6, measureDistance(point, ahead));
      points.push({
        x: point.x - (ahead.y - point.y) * ratio,
        y: point.y + (ahead.x - point.x) * ratio,
      });
    } else {
      points.push(point);
    }
  }

  const neck = getCurvePoint(arrow, lastProgress);
  const angle = Math.atan2(end.y - neck.y, end.x - neck.x);
  const getBarb = (turn: number): Point => ({
    x: end.x - Math.cos(angle + turn) * headLength * 1.1,
    y: end.y - Math.sin(angle + turn) * headLength * 1.1,
  });
  return {
    line: tracePolyline(points),
    head: tracePolygon([end, getBarb(0.48), neck, getBarb(-0.48)]),
  };
}

export function buildArrowShapes(
  arrow: ArrowOutline & Pick<Arrow, 'color'>,
  scale = 1,
): PathShape[] {
  const { line, head } = traceArrow(arrow, scale);
  const { strokeWidth, strokeDasharray } = ARROW_STROKES[arrow.style];
  return [
    {
      type: 'path',
      d: line,
      stroke: arrow.color,
      strokeWidth: strokeWidth * scale,
      strokeDasharray,
    },
    { type: 'path', d: head, fill: arrow.color },
  ];
}

/** Lists the frame's arrow objects and the arrows of its movements. */
export function listArrows(objects: Board['objects'], frame: Frame, layout: PitchLayout): Arrow[] {
  return objects.flatMap((object): Arrow[] => {
    const position = frame.positions[object.id];
    const movement = frame.movements[object.id];
    if (!position) return [];
    const common = { objectId: object.id, start: toCanvasPoint(layout, position) };
    if (object.kind === 'arrow') {
      const { style, bend, color = PITCH_COLORS.line } = object;
      const end = toCanvasPoint(layout, normalizePoint(addPoints(position, object.vector)));
      return [{ ...common, isMovement: false, style, bend, color, end, startInset: 0 }];
    }
    if (!movement || movement.carrierId !== undefined) return [];
    return [
      {
        ...common,
        isMovement: true,
        style: movement.style,
        bend: movement.bend,
        color: PITCH_COLORS.line,
        end: toCanvasPoint(layout, movement.end),
        startInset: (object.kind === 'ball' ? BALL_RADIUS : PLAYER_RADIUS) + 3,
      },
    ];
  });
}
