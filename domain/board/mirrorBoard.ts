import { mapValues } from 'es-toolkit/object';

import type { Board, Point } from '../../schemas/board';
import { normalizePoint, roundCoordinate } from './points';

function mirrorPoint({ x, y }: Point): Point {
  return normalizePoint({ x: 1 - x, y });
}

/** Swaps left and right on every frame. */
export function mirrorBoard({ objects, frames }: Board): Board {
  return {
    objects: objects.map((object) =>
      object.kind === 'arrow'
        ? {
            ...object,
            vector: { ...object.vector, x: roundCoordinate(-object.vector.x) },
            bend: roundCoordinate(-object.bend),
          }
        : object,
    ),
    frames: frames.map(({ durationMs, positions, movements }) => ({
      durationMs,
      positions: mapValues(positions, ({ rotation, ...point }) => ({
        ...mirrorPoint(point),
        rotation: rotation % 360 === 0 ? rotation : 360 - rotation,
      })),
      movements: mapValues(movements, (movement) => ({
        ...movement,
        end: mirrorPoint(movement.end),
        bend: roundCoordinate(-movement.bend),
      })),
    })),
  };
}
