import { partition } from 'es-toolkit/array';

import type { Board, BoardObject, Frame } from '../../../schemas/board';
import { listVisibleObjects, type PositionedObject } from '../boardQueries';
import { toCanvasPoint } from '../pitchLayout';
import { buildArrowShapes, listArrows } from './arrowShapes';
import { buildObjectShapes, type DrawingStyle } from './objectShapes';
import type { Shape } from './shapes';

export function isBelowArrows({ kind }: BoardObject): boolean {
  return kind === 'zone' || kind === 'goal' || kind === 'miniGoal' || kind === 'cone';
}

/** Returns the objects and arrows of one frame in drawing order, without the pitch. */
export function buildFrameShapes(
  objects: Board['objects'],
  frame: Frame,
  style: DrawingStyle,
): Shape[] {
  const drawObject = ({ object, position }: PositionedObject): Shape[] =>
    buildObjectShapes(object, { ...position, ...toCanvasPoint(style.layout, position) }, style);
  const [lowerObjects, upperObjects] = partition(listVisibleObjects(objects, frame), ({ object }) =>
    isBelowArrows(object),
  );
  return [
    ...lowerObjects.flatMap(drawObject),
    ...listArrows(objects, frame, style.layout).flatMap((arrow) =>
      buildArrowShapes(arrow, style.tokenScale),
    ),
    ...upperObjects.flatMap(drawObject),
  ];
}
