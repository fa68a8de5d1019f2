import type { BoardObject, PlayerObject, Point } from '../../../schemas/board';
import { shortenText } from '../../text/shortenText';
import {
  BALL_RADIUS,
  PITCH_WIDTH,
  PLAYER_RADIUS,
  type PitchLayout,
  type Size,
} from '../pitchLayout';
import type { Bounds } from '../points';

export const GOAL_SIZES = { goal: { width: 52, height: 14 }, miniGoal: { width: 28, height: 10 } };
const CONE_RADIUS = 8;
export const TEXT_FONT_SIZE = 12;
export const LABEL_FONT_SIZE = 9;
const MAX_PLAYER_LABEL_LENGTH = 13;
/** Offset of a label's centre below its player's centre. */
export const LABEL_OFFSET = PLAYER_RADIUS + 9;

/** Estimates the size, since exports cannot measure text. Wide scripts count as one em. */
export function measureCaption(text: string, fontSize: number): Size {
  const emCount = [...text].reduce((sum, character) => {
    if (character >= '\u2E80' || /[MWmw]/.test(character)) return sum + 0.95;
    if (/[ijlrtfI .,'’:-]/.test(character)) return sum + 0.33;
    return sum + (character === character.toLowerCase() ? 0.61 : 0.7);
  }, 0);
  return { width: (emCount + 0.9) * fontSize, height: 1.55 * fontSize };
}

export function getPlayerCaption({ label = '' }: PlayerObject): string {
  return shortenText(label, MAX_PLAYER_LABEL_LENGTH);
}

/** Returns the size of the object's body on the canvas, before its own rotation. */
export function measureObject(object: BoardObject, layout: PitchLayout): Size {
  switch (object.kind) {
    case 'player':
      return { width: 2 * PLAYER_RADIUS, height: 2 * PLAYER_RADIUS };
    case 'ball':
      return { width: 2 * BALL_RADIUS, height: 2 * BALL_RADIUS };
    case 'cone':
      return { width: 2 * CONE_RADIUS, height: 2 * CONE_RADIUS };
    case 'goal':
    case 'miniGoal':
      return GOAL_SIZES[object.kind];
    case 'text':
      return measureCaption(object.label ?? '', TEXT_FONT_SIZE);
    case 'zone': {
      const across = object.width * PITCH_WIDTH;
      const along = object.height * layout.pitchLength;
      return layout.isRotated ? { width: along, height: across } : { width: across, height: along };
    }
    case 'arrow':
      return { width: 0, height: 0 };
  }
}

/** Returns a size that contains all of the object's shapes, centred on it. */
export function measureSprite(object: BoardObject, layout: PitchLayout, rotation: number): Size {
  const { width, height } = measureObject(object, layout);
  if (object.kind === 'player' && object.label) {
    const caption = measureCaption(getPlayerCaption(object), LABEL_FONT_SIZE);
    return {
      width: Math.max(44, caption.width + 4),
      height: 2 * LABEL_OFFSET + caption.height + 2,
    };
  }
  if (object.kind === 'zone') {
    const captionWidth = measureCaption(object.label ?? '', LABEL_FONT_SIZE).width;
    return { width: Math.max(width, captionWidth) + 4, height: Math.max(height, 24) + 4 };
  }
  if (object.kind === 'text' && rotation === 0) return { width: width + 4, height: height + 4 };
  const diameter = Math.hypot(width, height) + 8;
  return { width: diameter, height: diameter };
}

export function centerBounds({ x, y }: Point, { width, height }: Size): Bounds {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Rotation on the canvas. Cones and text stay upright on a rotated pitch. */
export function getCanvasRotation(
  object: BoardObject,
  layout: PitchLayout,
  rotation: number,
): number {
  const isDirected =
    object.kind === 'goal' ||
    object.kind === 'miniGoal' ||
    (object.kind === 'player' && rotation > 0);
  return isDirected && layout.isRotated ? rotation + 90 : rotation;
}
