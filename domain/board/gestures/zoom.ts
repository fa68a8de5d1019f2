import type { Point } from '../../../schemas/board';
import type { Size, Viewport } from '../pitchLayout';
import { clampValue } from '../points';

const MAX_ZOOM_SCALE = 3;

/** Screen point = (x, y) + view point × scale. */
export type Zoom = Point & { readonly scale: number };
export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Moves the content by `offset`, as far as it still fills a view of `size`. */
export function panZoom({ x, y, scale }: Zoom, offset: Point, size: Size): Zoom {
  'worklet';
  return {
    scale,
    x: clampValue(x + offset.x, size.width * (1 - scale), 0),
    y: clampValue(y + offset.y, size.height * (1 - scale), 0),
  };
}

/** Multiplies the scale by `factor`, and keeps the content that is under `focus` there. */
export function scaleZoom(zoom: Zoom, focus: Point, factor: number, size: Size): Zoom {
  'worklet';
  // Two touches at one point give a factor of 0 ÷ 0, which would corrupt every later touch.
  if (Number.isNaN(factor)) return zoom;
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = 1 - scale / zoom.scale;
  const offset = { x: (focus.x - zoom.x) * ratio, y: (focus.y - zoom.y) * ratio };
  return panZoom({ ...zoom, scale }, offset, size);
}

/** Converts a touch in the zoomed view to canvas units. */
export function locateTouch({ offset, scale }: Viewport, zoom: Zoom, touch: Point): Point {
  'worklet';
  return {
    x: ((touch.x - zoom.x) / zoom.scale - offset.x) / scale,
    y: ((touch.y - zoom.y) / zoom.scale - offset.y) / scale,
  };
}
