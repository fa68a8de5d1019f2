import { kebabCase, escape } from 'es-toolkit/string';
import type { TFunction } from 'i18next';

import { THEME_COLORS } from '../../constants/theme';
import { parseBoardOrEmpty } from '../../domain/board/boardCodec';
import { getFrame, sortByZIndex } from '../../domain/board/boardQueries';
import { buildArrowShapes, listArrows } from '../../domain/board/drawing/arrowShapes';
import { buildFrameShapes, isBelowArrows } from '../../domain/board/drawing/frameShapes';
import { buildObjectShapes, type DrawingStyle } from '../../domain/board/drawing/objectShapes';
import { buildPitchShapes } from '../../domain/board/drawing/pitchShapes';
import { formatPoint, formatViewBox, type Shape } from '../../domain/board/drawing/shapes';
import type { TacticDrawing } from '../../domain/board/TacticDrawing';
import { createPitchLayout, type Size } from '../../domain/board/pitchLayout';
import { buildTimeline, buildTrack, type Timeline } from '../../domain/board/timeline';
import { ARROW_STYLES, type BoardObject } from '../../schemas/board';

const FONT_ATTRIBUTES = {
  numeric: { fontFamily: "'Barlow Condensed', 'Arial Narrow', sans-serif", fontWeight: 700 },
  semiBold: { fontFamily: 'Inter, Arial, sans-serif', fontWeight: 600 },
};
const LEGEND_ITEM_SIZE: Size = { width: 100, height: 18 };

function formatAttributes(
  attributes: Readonly<Record<string, string | number | undefined>>,
): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${kebabCase(name)}="${escape(String(value))}"`)
    .join(' ');
}

function formatShape(shape: Shape): string {
  if (shape.type === 'path') return `<path ${formatAttributes({ ...shape, type: undefined })}/>`;
  const { text, font, x, y, fontSize, fill, transform } = shape;
  const attributes = {
    x: x.toFixed(1),
    y: y.toFixed(1),
    fontSize,
    fill,
    transform,
    ...FONT_ATTRIBUTES[font],
  };
  return `<text ${formatAttributes(attributes)}>${escape(text)}</text>`;
}

function formatShapes(shapes: readonly Shape[]): string {
  return shapes.map(formatShape).join('');
}

/** The element has no width or height, so that CSS sizes it. */
function wrapSvg({ width, height }: Size, content: string): string {
  const viewBox = formatViewBox({ x: 0, y: 0, width, height });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle">${content}</svg>`;
}

function wrapPitch({ layout }: DrawingStyle, content: string): string {
  const bounds = { x: 0, y: 0, width: layout.width, height: layout.height };
  return wrapSvg(layout, formatShapes(buildPitchShapes(layout, bounds)) + content);
}

export type BoardSvgOptions = {
  /** Draws a full pitch with its top goal on the right. */
  readonly isLandscape?: boolean;
};

function createStyle(
  tactic: TacticDrawing,
  { isLandscape = false }: BoardSvgOptions,
): DrawingStyle {
  const layout = createPitchLayout(tactic, isLandscape && tactic.pitch === 'full');
  return { homeColor: tactic.homeColor, awayColor: tactic.awayColor, layout };
}

/** Returns one frame as SVG text. An unreadable board gives the empty pitch. */
export function buildBoardSvg(
  tactic: TacticDrawing,
  frameIndex = 0,
  options: BoardSvgOptions = {},
): string {
  const board = parseBoardOrEmpty(tactic.board);
  const style = createStyle(tactic, options);
  const frame = getFrame(board, Math.min(frameIndex, board.frames.length - 1));
  return wrapPitch(style, formatShapes(buildFrameShapes(board.objects, frame, style)));
}

/** `values` has one entry per frame. The last one holds until the loop restarts. */
function formatTiming({ startTimes, durationMs }: Timeline, values: readonly string[]): string {
  const keyTimes = [...startTimes.map((time) => (time / durationMs).toFixed(5)), 1].join(';');
  return `values="${[...values, values.at(-1)].join(';')}" keyTimes="${keyTimes}" dur="${durationMs}ms" repeatCount="indefinite"`;
}

/** Shows each distinct content on the frames that have it. */
function formatFrameContents(timeline: Timeline, contents: readonly string[]): string {
  const distinctContents = [...new Set(contents)];
  if (distinctContents.length === 1) return distinctContents.join('');
  return distinctContents
    .filter((content) => content !== '')
    .map((content) => {
      const opacities = contents.map((other) => (other === content ? '1' : '0'));
      return `<g opacity="${opacities[0]}"><animate attributeName="opacity" calcMode="discrete" ${formatTiming(timeline, opacities)}/>${content}</g>`;
    })
    .join('');
}

function formatAnimatedObject(
  object: BoardObject,
  timeline: Timeline,
  style: DrawingStyle,
): string {
  const track = buildTrack(timeline, style.layout, object.id);
  let heldPoint = track.find((point) => point !== null) ?? { x: 0, y: 0 };
  const translations = track.map((point) => formatPoint((heldPoint = point ?? heldPoint)));
  const animation =
    new Set(translations).size > 1
      ? `<animateTransform attributeName="transform" type="translate" ${formatTiming(timeline, translations)}/>`
      : '';
  const contents = timeline.frames.map(({ positions }) => {
    const position = positions[object.id];
    return position
      ? formatShapes(buildObjectShapes(object, { ...position, x: 0, y: 0 }, style))
      : '';
  });
  return `<g transform="translate(${translations[0]})">${animation}${formatFrameContents(timeline, contents)}</g>`;
}

/** Returns SVG text that loops through the frames with SMIL, and needs no script. */
export function buildAnimatedBoardSvg(
  tactic: TacticDrawing,
  options: BoardSvgOptions = {},
): string {
  const board = parseBoardOrEmpty(tactic.board);
  const style = createStyle(tactic, options);
  const timeline = buildTimeline(board);
  const objects = sortByZIndex(board.objects).filter(({ kind }) => kind !== 'arrow');
  const formatObjects = (layerObjects: readonly BoardObject[]): string =>
    layerObjects.map((object) => formatAnimatedObject(object, timeline, style)).join('');
  const arrowsByFrame = timeline.frames.map((frame) =>
    formatShapes(
      listArrows(board.objects, frame, style.layout).flatMap((arrow) => buildArrowShapes(arrow)),
    ),
  );
  return wrapPitch(
    style,
    formatObjects(objects.filter(isBelowArrows)) +
      formatFrameContents(timeline, arrowsByFrame) +
      formatObjects(objects.filter((object) => !isBelowArrows(object))),
  );
}

/** Returns the key to the four arrow styles as one row of SVG text, 400 × 18 units. */
export function buildLegendSvg(
  t: TFunction,
  color: string = THEME_COLORS.light.textPrimary,
): string {
  const { width, height } = LEGEND_ITEM_SIZE;
  const items = ARROW_STYLES.map((style, index) => {
    const start = { x: index * width + 4, y: height / 2 };
    const end = { ...start, x: start.x + 42 };
    const label = formatShape({
      type: 'text',
      text: t(`board.arrows.${style}`),
      font: 'semiBold',
      fontSize: 10,
      fill: color,
      x: end.x + 6,
      y: end.y + 3.6,
    });
    const arrow = buildArrowShapes({ style, color, start, end, bend: 0, startInset: 0 });
    return `${formatShapes(arrow)}<g text-anchor="start">${label}</g>`;
  });
  return wrapSvg({ width: width * ARROW_STYLES.length, height }, items.join(''));
}
