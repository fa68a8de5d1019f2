import { PITCH_COLORS } from '../../../constants/theme';
import type { BoardObject, PlayerObject, Point, Position } from '../../../schemas/board';
import { pickTextColor } from '../../colors/contrast';
import { BALL_RADIUS, PLAYER_RADIUS, type PitchLayout, type Size } from '../pitchLayout';
import {
  centerBounds,
  getCanvasRotation,
  getPlayerCaption,
  GOAL_SIZES,
  LABEL_FONT_SIZE,
  LABEL_OFFSET,
  measureCaption,
  measureObject,
  TEXT_FONT_SIZE,
} from './objectSizes';
import {
  formatPoint,
  traceCircle,
  tracePolygon,
  tracePolyline,
  traceRectangle,
  type Shape,
} from './shapes';

/** A tactic is a TeamColors. */
export type TeamColors = { readonly homeColor: string; readonly awayColor: string };
export type DrawingStyle = TeamColors & {
  readonly layout: PitchLayout;
  /** Enlarges tokens and omits text, for thumbnails. Absent at full detail. */
  readonly tokenScale?: number;
};

const INK_COLOR = '#12291E';
const ZONE_STYLE = { fillOpacity: 0.2, strokeWidth: 1.4, strokeDasharray: '4 4' } as const;
const ZONE_CORNER_RADIUS = 6;

export function getObjectColor(object: BoardObject, { homeColor, awayColor }: TeamColors): string {
  if (object.color) return object.color;
  switch (object.kind) {
    case 'player':
      if (object.team === 'neutral') return PITCH_COLORS.neutral;
      if (object.team === 'home') return object.isGoalkeeper ? PITCH_COLORS.goalkeeper : homeColor;
      return object.isGoalkeeper ? PITCH_COLORS.awayGoalkeeper : awayColor;
    case 'cone':
      return PITCH_COLORS.cone;
    case 'zone':
      return PITCH_COLORS.selection;
    case 'text':
      return INK_COLOR;
    case 'ball':
    case 'goal':
    case 'miniGoal':
    case 'arrow':
      return PITCH_COLORS.line;
  }
}

type Offset = readonly [x: number, y: number];

function transformOffsets(
  { x, y, rotation }: Position,
  scale: number,
  offsets: readonly Offset[],
): Point[] {
  const cosine = Math.cos((rotation * Math.PI) / 180) * scale;
  const sine = Math.sin((rotation * Math.PI) / 180) * scale;
  return offsets.map(([dx, dy]) => ({
    x: x + dx * cosine - dy * sine,
    y: y + dx * sine + dy * cosine,
  }));
}

function listPolygonOffsets(sideCount: number, radius: number): Offset[] {
  return Array.from({ length: sideCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / sideCount;
    return [Math.sin(angle) * radius, -Math.cos(angle) * radius];
  });
}

function buildCaptionShapes(
  text: string,
  center: Position,
  fontSize: number,
  fill: string,
): Shape[] {
  if (text === '') return [];
  const { width, height } = measureCaption(text, fontSize);
  const [dx, dy] = [width / 2 - 3, height / 2 - 3];
  const corners = transformOffsets(center, 1, [
    [-dx, -dy],
    [dx, -dy],
    [dx, dy],
    [-dx, dy],
  ]);
  return [
    // The stroke's round joins round the corners at any rotation.
    { type: 'path', d: tracePolygon(corners), fill, stroke: fill, strokeWidth: 6 },
    {
      type: 'text',
      text,
      font: 'semiBold',
      fontSize,
      fill: pickTextColor(fill),
      x: center.x,
      y: center.y + 0.36 * fontSize,
      ...(center.rotation !== 0 && {
        transform: `rotate(${center.rotation} ${formatPoint(center)})`,
      }),
    },
  ];
}

/** Home is a circle, away a rounded square and neutral a hexagon, so they differ without colour. */
function tracePlayer({ team }: PlayerObject, center: Point, scale: number): string {
  const radius = PLAYER_RADIUS * scale;
  if (team === 'home') return traceCircle(center, radius);
  if (team === 'away') {
    return traceRectangle(
      centerBounds(center, { width: 1.9 * radius, height: 1.9 * radius }),
      0.5 * radius,
    );
  }
  return tracePolygon(
    transformOffsets({ ...center, rotation: 0 }, 1, listPolygonOffsets(6, 1.1 * radius)),
  );
}

function buildPlayerShapes(
  player: PlayerObject,
  center: Position,
  fill: string,
  tokenScale: number | undefined,
): Shape[] {
  const scale = tokenScale ?? 1;
  const d = tracePlayer(player, center, scale);
  const body: Shape = {
    type: 'path',
    d,
    fill,
    stroke: PITCH_COLORS.line,
    strokeWidth: 1.7 * scale,
  };
  if (tokenScale) return [body];
  const pointer = tracePolygon(
    transformOffsets(center, 1, [
      [0, -21],
      [8, -11],
      [-8, -11],
    ]),
  );
  const labelCenter = { x: center.x, y: center.y + LABEL_OFFSET, rotation: 0 };
  return [
    ...(center.rotation > 0
      ? [{ type: 'path', d: pointer, fill: PITCH_COLORS.line } as const]
      : []),
    body,
    {
      type: 'text',
      text: String(player.number ?? ''),
      font: 'numeric',
      fontSize: 17,
      fill: pickTextColor(fill),
      x: center.x,
      y: center.y + 6,
    },
    ...buildCaptionShapes(getPlayerCaption(player), labelCenter, LABEL_FONT_SIZE, INK_COLOR),
  ];
}

function buildGoalShapes(
  { width, height }: Size,
  center: Position,
  color: string,
  scale: number,
): Shape[] {
  const [dx, dy] = [width / 2, height / 2];
  const d = tracePolyline(
    transformOffsets(center, 1, [
      [-dx, dy],
      [-dx, -dy],
      [dx, -dy],
      [dx, dy],
    ]),
  );
  return [
    { type: 'path', d, fill: color, fillOpacity: 0.3, stroke: color, strokeWidth: 2.4 * scale },
  ];
}

/** Draws the object around a canvas point. Arrows are drawn by buildArrowShapes instead. */
export function buildObjectShapes(
  object: BoardObject,
  position: Position,
  style: DrawingStyle,
): Shape[] {
  const { layout, tokenScale } = style;
  const scale = tokenScale ?? 1;
  const color = getObjectColor(object, style);
  const center = { ...position, rotation: getCanvasRotation(object, layout, position.rotation) };
  const caption = tokenScale ? '' : (object.label ?? '');
  switch (object.kind) {
    case 'player':
      return buildPlayerShapes(object, center, color, tokenScale);
    case 'ball': {
      const panel = tracePolygon(transformOffsets(center, scale, listPolygonOffsets(5, 3.4)));
      const d = traceCircle(center, BALL_RADIUS * scale);
      return [
        { type: 'path', d, fill: color, stroke: INK_COLOR, strokeWidth: 1.2 * scale },
        { type: 'path', d: panel, fill: INK_COLOR },
      ];
    }
    case 'cone': {
      const d = tracePolygon(
        transformOffsets(center, scale, [
          [0, -7.5],
          [7.5, 6],
          [-7.5, 6],
        ]),
      );
      return [{ type: 'path', d, fill: color, stroke: PITCH_COLORS.line, strokeWidth: scale }];
    }
    case 'goal':
    case 'miniGoal':
      return buildGoalShapes(GOAL_SIZES[object.kind], center, color, scale);
    case 'text':
      return buildCaptionShapes(caption, center, TEXT_FONT_SIZE, color);
    case 'zone': {
      const bounds = centerBounds(center, measureObject(object, layout));
      const labelCenter = { x: center.x, y: bounds.y + 12, rotation: 0 };
      const d = traceRectangle(bounds, ZONE_CORNER_RADIUS);
      return [
        { type: 'path', d, fill: color, stroke: color, ...ZONE_STYLE },
        ...buildCaptionShapes(caption, labelCenter, LABEL_FONT_SIZE, INK_COLOR),
      ];
    }
    case 'arrow':
      return [];
  }
}
