import type { Point } from '../../schemas/board';
import type { PitchArea, PitchMarkings } from '../../schemas/library';

/** Canvas units. Every pitch is this wide, so that tokens keep their size on all of them. */
export const PITCH_WIDTH = 340;
export const PLAYER_RADIUS = 13;
export const BALL_RADIUS = 6.5;
const SIDE_MARGIN = 20;
const END_MARGIN = 17;

type Box = { readonly width: number; readonly depth: number };

/** Metres. */
export type PitchDimensions = {
  readonly length: number;
  readonly width: number;
  readonly goalWidth: number;
  readonly penaltyArea: Box;
  readonly goalArea: Box | null;
  readonly penaltyDistance: number;
  readonly circleRadius: number;
};

const FULL_SIZE: PitchDimensions = {
  length: 105,
  width: 68,
  goalWidth: 7.32,
  penaltyArea: { width: 40.32, depth: 16.5 },
  goalArea: { width: 18.32, depth: 5.5 },
  penaltyDistance: 11,
  circleRadius: 9.15,
};

export const PITCH_DIMENSIONS: Readonly<Record<PitchMarkings, PitchDimensions>> = {
  '11v11': FULL_SIZE,
  '9v9': {
    length: 73,
    width: 46,
    goalWidth: 4.88,
    penaltyArea: { width: 29, depth: 12 },
    goalArea: { width: 12.8, depth: 3.7 },
    penaltyDistance: 8.2,
    circleRadius: 6.4,
  },
  '7v7': {
    length: 55,
    width: 37,
    goalWidth: 3.66,
    penaltyArea: { width: 16.5, depth: 9 },
    goalArea: null,
    penaltyDistance: 7.3,
    circleRadius: 5.5,
  },
  '5v5': {
    length: 37,
    width: 27,
    goalWidth: 3.66,
    penaltyArea: { width: 14.6, depth: 8.2 },
    goalArea: null,
    penaltyDistance: 6.4,
    circleRadius: 3,
  },
  plain: FULL_SIZE,
};

const LENGTH_FRACTIONS: Readonly<Record<PitchArea, number>> = {
  full: 1,
  half: 1 / 2,
  third: 1 / 3,
};

/** A tactic is a PitchSettings. */
export type PitchSettings = { readonly pitch: PitchArea; readonly markings: PitchMarkings };
export type Size = { readonly width: number; readonly height: number };

/** The canvas is the pitch and its margins. All lengths are in canvas units. */
export type PitchLayout = PitchSettings &
  Size & {
    readonly pitchLength: number;
    /** True when the top goal is drawn on the right. */
    readonly isRotated: boolean;
  };

export function createPitchLayout(
  { pitch, markings }: PitchSettings,
  isRotated = false,
): PitchLayout {
  const { length, width } = PITCH_DIMENSIONS[markings];
  const pitchLength = (PITCH_WIDTH / width) * length * LENGTH_FRACTIONS[pitch];
  const shortSide = PITCH_WIDTH + 2 * SIDE_MARGIN;
  const longSide = pitchLength + 2 * END_MARGIN;
  return {
    pitch,
    markings,
    pitchLength,
    isRotated,
    width: isRotated ? longSide : shortSide,
    height: isRotated ? shortSide : longSide,
  };
}

/** Converts a board point (0 to 1) to canvas units. */
export function toCanvasPoint(layout: PitchLayout, { x, y }: Point): Point {
  'worklet';
  const across = SIDE_MARGIN + x * PITCH_WIDTH;
  return layout.isRotated
    ? { x: END_MARGIN + (1 - y) * layout.pitchLength, y: across }
    : { x: across, y: END_MARGIN + y * layout.pitchLength };
}

/** The inverse of toCanvasPoint. The result is not clamped. */
export function toBoardPoint(layout: PitchLayout, { x, y }: Point): Point {
  'worklet';
  return layout.isRotated
    ? { x: (y - SIDE_MARGIN) / PITCH_WIDTH, y: 1 - (x - END_MARGIN) / layout.pitchLength }
    : { x: (x - SIDE_MARGIN) / PITCH_WIDTH, y: (y - END_MARGIN) / layout.pitchLength };
}

/** A canvas centred in a view of `size`: view point = offset + canvas point × scale. */
export type Viewport = {
  readonly layout: PitchLayout;
  readonly size: Size;
  readonly scale: number;
  readonly offset: Point;
};

/** A full pitch is rotated when the view is wider than it is high. */
export function fitViewport(settings: PitchSettings, size: Size): Viewport {
  const layout = createPitchLayout(settings, settings.pitch === 'full' && size.width > size.height);
  const scale = Math.min(size.width / layout.width, size.height / layout.height);
  const offset = {
    x: (size.width - layout.width * scale) / 2,
    y: (size.height - layout.height * scale) / 2,
  };
  return { layout, size, scale, offset };
}

/** Converts a board point (0 to 1) to points from the view's top left corner. */
export function toViewPoint({ layout, scale, offset }: Viewport, point: Point): Point {
  const { x, y } = toCanvasPoint(layout, point);
  return { x: offset.x + x * scale, y: offset.y + y * scale };
}
