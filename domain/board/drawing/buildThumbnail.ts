import type { Board, Frame, Point } from '../../../schemas/board';
import { listVisibleObjects } from '../boardQueries';
import {
  createPitchLayout,
  toCanvasPoint,
  type PitchLayout,
  type PitchSettings,
  type Size,
} from '../pitchLayout';
import { clampValue, computeBounds, getCenter, type Bounds } from '../points';
import { listArrows } from './arrowShapes';
import { buildFrameShapes } from './frameShapes';
import type { TeamColors } from './objectShapes';
import { centerBounds, measureObject } from './objectSizes';
import { buildPitchShapes } from './pitchShapes';
import { mergePaths, type Shape } from './shapes';

export type Thumbnail = { readonly bounds: Bounds; readonly shapes: readonly Shape[] };
export type ThumbnailOptions = PitchSettings &
  TeamColors &
  Size & {
    /** False shows the whole pitch. */
    readonly isCropped: boolean;
  };

/** Canvas units. */
const CROP_PADDING = 26;
const MIN_CROP_WIDTH = 230;
/** Crop width ÷ canvas width, above which the whole pitch on its side is larger. */
const MAX_CROP_RATIO = 1.45;
/** A board with more players shows team shapes, whose far side a thumbnail can omit. */
const MAX_DRILL_PLAYER_COUNT = 12;
/** Points per canvas unit from which numbers and labels are legible. */
const MIN_DETAIL_SCALE = 0.55;

function listContentPoints(objects: Board['objects'], frame: Frame, layout: PitchLayout): Point[] {
  return listVisibleObjects(objects, frame).flatMap(({ object, position }) => {
    const center = toCanvasPoint(layout, position);
    if (object.kind !== 'zone') return [center];
    const { x, y, width, height } = centerBounds(center, measureObject(object, layout));
    return [
      { x, y },
      { x: x + width, y: y + height },
    ];
  });
}

/** Returns the start of a range of `length` around `center`, within 0..limit where it fits. */
function computeRangeStart(center: number, length: number, limit: number): number {
  return length >= limit
    ? (limit - length) / 2
    : clampValue(center - length / 2, 0, limit - length);
}

function fitBounds(layout: PitchLayout, center: Point, width: number, aspectRatio: number): Bounds {
  const height = width / aspectRatio;
  return {
    x: computeRangeStart(center.x, width, layout.width),
    y: computeRangeStart(center.y, height, layout.height),
    width,
    height,
  };
}

function chooseView(
  objects: Board['objects'],
  frame: Frame,
  options: ThumbnailOptions,
): { readonly layout: PitchLayout; readonly bounds: Bounds } {
  const aspectRatio = options.width / options.height;
  const layout = createPitchLayout(options);
  const arrowPoints = listArrows(objects, frame, layout).flatMap(({ start, end }) => [start, end]);
  const points = [...listContentPoints(objects, frame, layout), ...arrowPoints];
  if (options.isCropped && points.length > 0) {
    const content = computeBounds(points);
    const contentWidth = Math.max(
      MIN_CROP_WIDTH,
      Math.min(layout.width, content.width + 2 * CROP_PADDING),
      (content.height + 2 * CROP_PADDING) * aspectRatio,
    );
    if (contentWidth <= layout.width * MAX_CROP_RATIO) {
      return { layout, bounds: fitBounds(layout, getCenter(content), contentWidth, aspectRatio) };
    }
    const playerCount = objects.filter(({ kind }) => kind === 'player').length;
    if (arrowPoints.length > 0 && playerCount > MAX_DRILL_PLAYER_COUNT) {
      const actionCenter = getCenter(computeBounds(arrowPoints));
      return { layout, bounds: fitBounds(layout, actionCenter, layout.width, aspectRatio) };
    }
  }
  const wholeLayout = createPitchLayout(options, options.pitch === 'full' && aspectRatio > 1);
  const width = Math.max(wholeLayout.width, wholeLayout.height * aspectRatio);
  return {
    layout: wholeLayout,
    bounds: fitBounds(wholeLayout, { x: 0, y: 0 }, width, aspectRatio),
  };
}

/** A cropped thumbnail shows all objects if they fit, else the arrows of a crowded board, else the whole pitch. */
export function buildThumbnail(
  objects: Board['objects'],
  frame: Frame,
  options: ThumbnailOptions,
): Thumbnail {
  const { layout, bounds } = chooseView(objects, frame, options);
  const scale = options.width / bounds.width;
  const tokenScale = scale < MIN_DETAIL_SCALE ? clampValue(0.28 / scale, 1, 1.45) : undefined;
  const { homeColor, awayColor } = options;
  const shapes = buildFrameShapes(objects, frame, { homeColor, awayColor, layout, tokenScale });
  return {
    bounds,
    shapes: [
      ...buildPitchShapes(layout, bounds, Math.max(1, 0.4 / scale)),
      ...(tokenScale ? mergePaths(shapes) : shapes),
    ],
  };
}
