import type { ArrowStyle, Board, Point } from '../../schemas/board';
import { getFrame, type PositionedObject } from './boardQueries';
import { editBoard, updatePosition } from './editBoard';
import { addFrame, advanceFrame } from './frameEdits';
import {
  findNearestToken,
  getPointAtFeet,
  normalizeBend,
  POSSESSION_RADIUS,
  setMovement,
} from './movementEdits';
import { addObject, measureVector, type Stroke } from './objectEdits';
import type { PitchLayout } from './pitchLayout';

/** Canvas units within which an end of a stroke attaches to a player or a ball. */
const SNAP_RADIUS = 20;

export type ArrowStroke = Stroke & { readonly style: ArrowStyle };
type StrokeSource = { readonly player?: PositionedObject; readonly ball?: PositionedObject };

function isKick(style: ArrowStyle): boolean {
  return style === 'pass' || style === 'shot';
}

/** Returns the token at `point`, with the ball at that player's feet or the player at that ball. */
function findSource(
  board: Board,
  frameIndex: number,
  layout: PitchLayout,
  point: Point,
): StrokeSource {
  const frame = getFrame(board, frameIndex);
  const token = findNearestToken(board, frame, layout, { point, radius: SNAP_RADIUS });
  if (!token) return {};
  const findPartner = (kind: 'player' | 'ball'): PositionedObject | undefined =>
    findNearestToken(board, frame, layout, {
      point: token.position,
      radius: POSSESSION_RADIUS,
      kind,
    });
  return token.object.kind === 'ball'
    ? { ball: token, player: findPartner('player') }
    : { player: token, ball: findPartner('ball') };
}

/** True when the stroke starts where the object that it would move arrives on the next frame. */
function continuesMovement(
  board: Board,
  frameIndex: number,
  layout: PitchLayout,
  { style, start }: ArrowStroke,
): boolean {
  const { player, ball } = findSource(board, frameIndex, layout, start);
  if (style === 'run' ? player : ball) return false;
  const frame = getFrame(board, frameIndex);
  const query =
    style === 'run'
      ? ({ point: start, radius: SNAP_RADIUS, kind: 'player' } as const)
      : ({ point: start, radius: POSSESSION_RADIUS, kind: 'ball' } as const);
  const arrivingToken = findNearestToken(board, advanceFrame(frame), layout, query);
  return arrivingToken !== undefined && arrivingToken.object.id in frame.movements;
}

/** Gives a passer without a ball the board's only ball if that never moves, or the first ball. */
function supplyBall(
  board: Board,
  frameIndex: number,
  layout: PitchLayout,
  { start, end }: Stroke,
): Board {
  const { player, ball } = findSource(board, frameIndex, layout, start);
  if (!player || ball) return board;
  const point = getPointAtFeet(layout, player.position, end);
  const [firstBall, secondBall] = board.objects.filter(({ kind }) => kind === 'ball');
  if (!firstBall) return addObject(board, frameIndex, { kind: 'ball' }, point);
  const isIdle =
    board.frames.length === 1 && !firstBall.isPinned && !getFrame(board, 0).movements[firstBall.id];
  return isIdle && !secondBall
    ? editBoard(board, (draft) => updatePosition(draft, frameIndex, firstBall.id, point))
    : board;
}

/** Moves the end of a pass to the feet of the player who will stand there. */
function snapToReceiver(
  board: Board,
  frameIndex: number,
  layout: PitchLayout,
  { start, end }: Stroke,
): Point {
  const nextFrame = board.frames[frameIndex + 1] ?? advanceFrame(getFrame(board, frameIndex));
  const query = { point: end, radius: SNAP_RADIUS, kind: 'player' } as const;
  const receiver = findNearestToken(board, nextFrame, layout, query);
  return receiver ? getPointAtFeet(layout, receiver.position, start) : end;
}

function drawOnFrame(
  initialBoard: Board,
  frameIndex: number,
  layout: PitchLayout,
  stroke: ArrowStroke,
): Board {
  const { style, start, bend } = stroke;
  const board =
    style === 'run' ? initialBoard : supplyBall(initialBoard, frameIndex, layout, stroke);
  const { player, ball } = findSource(board, frameIndex, layout, start);
  const mover = isKick(style) ? ball : (player ?? ball);
  if (!mover) {
    const vector = measureVector(start, stroke.end);
    return addObject(
      board,
      frameIndex,
      { kind: 'arrow', style, vector, bend: normalizeBend(bend) },
      start,
    );
  }
  const end = style === 'pass' ? snapToReceiver(board, frameIndex, layout, stroke) : stroke.end;
  return setMovement(board, frameIndex, layout, mover.object.id, { style, end, bend });
}

/**
 * A stroke from a player or a ball becomes its movement, and any other stroke an arrow object. A
 * stroke that continues a movement is drawn on the next frame, whose index is then returned.
 */
export function drawArrow(
  board: Board,
  frameIndex: number,
  layout: PitchLayout,
  stroke: ArrowStroke,
): { readonly board: Board; readonly frameIndex: number } {
  if (!continuesMovement(board, frameIndex, layout, stroke)) {
    return { board: drawOnFrame(board, frameIndex, layout, stroke), frameIndex };
  }
  const nextIndex = frameIndex + 1;
  const extendedBoard = nextIndex < board.frames.length ? board : addFrame(board);
  return { board: drawOnFrame(extendedBoard, nextIndex, layout, stroke), frameIndex: nextIndex };
}
