import type { Point } from '../../../schemas/board';
import type { Size, Viewport } from '../pitchLayout';
import { clampValue } from '../points';

const MAX_ZOOM_SCALE = 3;

/** Screen point = (x, y) + view point × scale. */
export type Zoom = Point & { readonly scale: number };
export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Keeps the content under startFocus under `focus`, and the view filled. */
export function applyPinch(
  startZoom: Zoom,
  startFocus: Point,
  focus: Point,
  pinchScale: number,
  size: Size,
): Zoom {
  'worklet';
  const scale = clampValue(startZoom.scale * pinchScale, 1, MAX_ZOOM_SCALE);
  const ratio = scale / startZoom.scale;
  return {
    scale,
    x: clampValue(focus.x - (startFocus.x - startZoom.x) * ratio, size.width * (1 - scale), 0),
    y: clampValue(focus.y - (startFocus.y - startZoom.y) * ratio, size.height * (1 - scale), 0),
  };
}

/** Converts a touch in the zoomed view to canvas units. */
export function locateTouch({ offset, scale }: Viewport, zoom: Zoom, touch: Point): Point {
  'worklet';
  return {
    x: ((touch.x - zoom.x) / zoom.scale - offset.x) / scale,
    y: ((touch.y - zoom.y) / zoom.scale - offset.y) / scale,
  };
}
