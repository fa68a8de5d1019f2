import type { Point } from '../../schemas/board';
import type { Arrow, ArrowCurve } from './drawing/arrowShapes';
import { addPoints, subtractPoints } from './points';

/** What a gesture in progress shows in place of the saved board, in canvas units. */
export type DragPreview = {
  readonly pointsByObjectId: Readonly<Record<string, Point>>;
  readonly curvesByObjectId: Readonly<Record<string, ArrowCurve>>;
};

/** A movement keeps its end while its object is dragged; an arrow object moves whole. */
export function previewArrow(arrow: Arrow, preview: DragPreview | null): Arrow {
  'worklet';
  const curve = preview?.curvesByObjectId[arrow.objectId];
  if (curve) return { ...arrow, ...curve };
  const start = preview?.pointsByObjectId[arrow.objectId];
  if (!start) return arrow;
  const end = arrow.isMovement
    ? arrow.end
    : addPoints(arrow.end, subtractPoints(start, arrow.start));
  return { ...arrow, start, end };
}
