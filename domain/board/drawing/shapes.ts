import type { Point } from '../../../schemas/board';
import type { Bounds } from '../points';

/** The properties are those of an SVG path, in canvas units. */
export type PathShape = {
  readonly type: 'path';
  readonly d: string;
  readonly fill?: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeOpacity?: number;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
};

/** Centred on x, with its baseline at y. */
export type TextShape = Point & {
  readonly type: 'text';
  readonly text: string;
  readonly font: 'numeric' | 'semiBold';
  readonly fontSize: number;
  readonly fill: string;
  readonly transform?: string;
};

/** The app draws shapes with react-native-svg, and exports write them as SVG text. */
export type Shape = PathShape | TextShape;

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function formatViewBox({ x, y, width, height }: Bounds): string {
  return `${formatPoint({ x, y })} ${formatPoint({ x: width, y: height })}`;
}

export function tracePolyline(points: readonly Point[]): string {
  'worklet';
  return `M${points.map((point) => formatPoint(point)).join('L')}`;
}

export function tracePolygon(points: readonly Point[]): string {
  'worklet';
  return `${tracePolyline(points)}Z`;
}

export function traceCircle({ x, y }: Point, radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function traceRectangle({ x, y, width, height }: Bounds, cornerRadius: number): string {
  'worklet';
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const traceCorner = (dx: number, dy: number, end: Point): string =>
    `L${formatPoint({ x: end.x - dx * radius, y: end.y - dy * radius })}A${radius} ${radius} 0 0 1 ${formatPoint(end)}`;
  return [
    `M${formatPoint({ x: x + radius, y })}`,
    traceCorner(1, 1, { x: x + width, y: y + radius }),
    traceCorner(-1, 1, { x: x + width - radius, y: y + height }),
    traceCorner(-1, -1, { x, y: y + height - radius }),
    traceCorner(1, -1, { x: x + radius, y }),
    'Z',
  ].join('');
}

/** Joins the paths of equal style into one, at the index of the last, for fewer native views. */
export function mergePaths(shapes: readonly Shape[]): PathShape[] {
  const pathsByStyle = new Map<string, PathShape>();
  for (const shape of shapes) {
    if (shape.type !== 'path') continue;
    const styleKey = [shape.fill, shape.stroke, shape.strokeWidth, shape.strokeDasharray].join();
    const d = (pathsByStyle.get(styleKey)?.d ?? '') + shape.d;
    pathsByStyle.delete(styleKey);
    pathsByStyle.set(styleKey, { ...shape, d });
  }
  return [...pathsByStyle.values()];
}
