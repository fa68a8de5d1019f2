import type { Board, Frame, Point } from '../../schemas/board';
import { getFrame } from './boardQueries';
import { advanceFrame } from './frameEdits';
import { toCanvasPoint, type PitchLayout } from './pitchLayout';
import { interpolatePoint } from './points';

export type Timeline = {
  /** The board's frames, plus one for the outcome of any arrows on its last frame. */
  readonly frames: readonly Frame[];
  /** Start of each frame, in milliseconds. */
  readonly startTimes: readonly number[];
  /** The last frame stands still for its own duration. */
  readonly durationMs: number;
};

/** An object's canvas point on each frame of a timeline; null where it is not visible. */
export type Track = readonly (Point | null)[];

export function buildTimeline(board: Board): Timeline {
  const lastFrame = getFrame(board, board.frames.length - 1);
  const hasOutcomeFrame = Object.keys(lastFrame.movements).length > 0;
  const frames = hasOutcomeFrame ? [...board.frames, advanceFrame(lastFrame)] : board.frames;
  const startTimes: number[] = [];
  let durationMs = 0;
  for (const frame of frames) {
    startTimes.push(durationMs);
    durationMs += frame.durationMs;
  }
  return { frames, startTimes, durationMs };
}

export function isAnimated(board: Board): boolean {
  return buildTimeline(board).frames.length > 1;
}

export function buildTrack({ frames }: Timeline, layout: PitchLayout, objectId: string): Track {
  return frames.map(({ positions }) => {
    const position = positions[objectId];
    return position ? toCanvasPoint(layout, position) : null;
  });
}

/** Returns the frame index at timeMs, plus the elapsed fraction of the transition to the next. */
export function computePlayhead(startTimes: readonly number[], timeMs: number): number {
  'worklet';
  for (let index = 1; index < startTimes.length; index += 1) {
    const start = startTimes[index - 1] ?? 0;
    const end = startTimes[index] ?? 0;
    if (timeMs < end) return index - 1 + Math.max(0, timeMs - start) / (end - start);
  }
  return startTimes.length - 1;
}

/** Interpolates linearly between consecutive frames. Returns null while the object is hidden. */
export function sampleTrack(track: Track, playhead: number): Point | null {
  'worklet';
  const frameIndex = Math.min(Math.floor(playhead), track.length - 1);
  const start = track[frameIndex];
  const end = track[frameIndex + 1];
  if (!start) return null;
  return end ? interpolatePoint(start, end, playhead - frameIndex) : start;
}
