import { PITCH_COLORS } from '../../../constants/theme';
import type { Point } from '../../../schemas/board';
import {
  PITCH_DIMENSIONS,
  PITCH_WIDTH,
  toCanvasPoint,
  type PitchDimensions,
  type PitchLayout,
} from '../pitchLayout';
import type { Bounds } from '../points';
import {
  formatPoint,
  traceCircle,
  tracePolygon,
  tracePolyline,
  traceRectangle,
  type Shape,
} from './shapes';

/** Canvas units. */
const STRIPE_WIDTH = 37.5;
const GOAL_DEPTH = 10;
const CORNER_RADIUS = 7;
const SPOT_RADIUS = 2;

/** Maps metres from the middle of a goal line, across and into the pitch, to canvas units. */
type EndProjection = (across: number, depth: number) => Point;

function buildGrassShapes(layout: PitchLayout, bounds: Bounds): Shape[] {
  const axis = layout.isRotated ? 'x' : 'y';
  const extent = layout.isRotated ? 'width' : 'height';
  const origin = toCanvasPoint(layout, { x: 0, y: 0 })[axis];
  const period = 2 * STRIPE_WIDTH;
  const firstStart = origin + Math.floor((bounds[axis] - origin) / period) * period;
  let stripes = '';
  for (let start = firstStart; start < bounds[axis] + bounds[extent]; start += period) {
    stripes += traceRectangle({ ...bounds, [axis]: start, [extent]: STRIPE_WIDTH }, 0);
  }
  return [
    { type: 'path', d: traceRectangle(bounds, 0), fill: PITCH_COLORS.grass },
    { type: 'path', d: stripes, fill: PITCH_COLORS.grassStripe },
  ];
}

function traceArc(start: Point, end: Point, radius: number): string {
  return `M${formatPoint(start)}A${radius} ${radius} 0 0 0 ${formatPoint(end)}`;
}

function traceBox(project: EndProjection, width: number, depth: number): string {
  const half = width / 2;
  return tracePolyline([
    project(-half, 0),
    project(-half, depth),
    project(half, depth),
    project(half, 0),
  ]);
}

function traceEndLines(dimensions: PitchDimensions, project: EndProjection): string {
  const { width, penaltyArea, goalArea, penaltyDistance, circleRadius } = dimensions;
  const scale = PITCH_WIDTH / width;
  const corner = CORNER_RADIUS / scale;
  const arcHalfWidth = Math.sqrt(circleRadius ** 2 - (penaltyArea.depth - penaltyDistance) ** 2);
  return [
    traceBox(project, penaltyArea.width, penaltyArea.depth),
    traceArc(project(-width / 2, corner), project(corner - width / 2, 0), CORNER_RADIUS),
    traceArc(project(width / 2 - corner, 0), project(width / 2, corner), CORNER_RADIUS),
    // The formats without a goal area have no penalty arc either.
    ...(goalArea
      ? [
          traceBox(project, goalArea.width, goalArea.depth),
          traceArc(
            project(-arcHalfWidth, penaltyArea.depth),
            project(arcHalfWidth, penaltyArea.depth),
            circleRadius * scale,
          ),
        ]
      : []),
  ].join('');
}

function buildMarkingShapes(layout: PitchLayout, strokeWidth: number): Shape[] {
  const dimensions = PITCH_DIMENSIONS[layout.markings];
  const { width, length, circleRadius, goalWidth, penaltyDistance } = dimensions;
  const scale = PITCH_WIDTH / width;
  const visibleLength = layout.pitchLength / scale;
  const projectTop: EndProjection = (across, depth) =>
    toCanvasPoint(layout, { x: 0.5 + across / width, y: depth / visibleLength });
  const projectBottom: EndProjection = (across, depth) => projectTop(-across, length - depth);
  const ends = layout.pitch === 'full' ? [projectTop, projectBottom] : [projectTop];
  const hasHalfwayLine = layout.pitch !== 'third';

  const lines = ends.flatMap((project) => [
    traceBox(project, width, 0),
    ...[-width / 2, width / 2].map((across) =>
      tracePolyline([project(across, 0), project(across, Math.min(visibleLength, length / 2))]),
    ),
    traceEndLines(dimensions, project),
    hasHalfwayLine
      ? traceArc(
          project(circleRadius, length / 2),
          project(-circleRadius, length / 2),
          circleRadius * scale,
        )
      : '',
  ]);
  const spots = ends.map((project) => project(0, penaltyDistance));
  if (hasHalfwayLine) {
    lines.push(
      tracePolyline([projectTop(-width / 2, length / 2), projectTop(width / 2, length / 2)]),
    );
    spots.push(projectTop(0, length / 2));
  }
  const goals = ends.map((project) => traceBox(project, goalWidth, -GOAL_DEPTH / scale));
  const lineStyle = { stroke: PITCH_COLORS.line, strokeOpacity: 0.8, strokeWidth };
  return [
    { type: 'path', d: lines.join(''), ...lineStyle },
    { type: 'path', d: goals.join(''), ...lineStyle, fill: PITCH_COLORS.line, fillOpacity: 0.25 },
    {
      type: 'path',
      d: spots.map((spot) => traceCircle(spot, SPOT_RADIUS)).join(''),
      fill: PITCH_COLORS.line,
      fillOpacity: 0.8,
    },
  ];
}

/** Plain grass has only a faint outline, which shows where objects can stand. */
function buildBoundaryShape(layout: PitchLayout, strokeWidth: number): Shape {
  const corners = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];
  const d = tracePolygon(corners.map((corner) => toCanvasPoint(layout, corner)));
  return { type: 'path', d, stroke: PITCH_COLORS.line, strokeOpacity: 0.14, strokeWidth };
}

/** The grass fills `bounds`, which may be larger or smaller than the canvas. */
export function buildPitchShapes(layout: PitchLayout, bounds: Bounds, lineScale = 1): Shape[] {
  const strokeWidth = 1.4 * lineScale;
  return [
    ...buildGrassShapes(layout, bounds),
    ...(layout.markings === 'plain'
      ? [buildBoundaryShape(layout, strokeWidth)]
      : buildMarkingShapes(layout, strokeWidth)),
  ];
}
