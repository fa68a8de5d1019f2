import { range } from 'es-toolkit/math';

import type { Board, Frame, Point } from '../../../schemas/board';
import { listVisibleObjects } from '../boardQueries';
import { getCurvePoint, listArrows, type ArrowCurve } from '../drawing/arrowShapes';
import { centerBounds, getCanvasRotation, measureObject } from '../drawing/objectSizes';
import { toCanvasPoint, type PitchLayout } from '../pitchLayout';
import { computeBounds, containsPoint, measureDistance, type Bounds } from '../points';

/** Canvas units between the touchable points of a long object. */
const SAMPLE_SPACING = 12;

/** Something that a touch can select. All values are in canvas units. */
export type HitTarget = {
  readonly objectId: string;
  /** 'token' is a player or a ball, and 'movement' the arrow of a token's movement. */
  readonly role: 'token' | 'item' | 'zone' | 'arrow' | 'movement';
  /** The object's position. */
  readonly anchor: Point;
  readonly points: readonly Point[];
  readonly bounds: Bounds;
  readonly curve?: ArrowCurve;
};

/** With isMovement, the selection is the arrow of its one object, not the object itself. */
export type Selection = { readonly objectIds: readonly string[]; readonly isMovement: boolean };
export const EMPTY_SELECTION: Selection = { objectIds: [], isMovement: false };

function sampleLine(length: number, getPoint: (progress: number) => Point): Point[] {
  const segmentCount = Math.max(2, Math.ceil(length / SAMPLE_SPACING));
  return range(segmentCount + 1).map((index) => getPoint(index / segmentCount));
}

export function listHitTargets(
  objects: Board['objects'],
  frame: Frame,
  layout: PitchLayout,
): HitTarget[] {
  const objectTargets = listVisibleObjects(objects, frame).flatMap(
    ({ object, position }): HitTarget[] => {
      const anchor = toCanvasPoint(layout, position);
      const size = measureObject(object, layout);
      const target = {
        objectId: object.id,
        anchor,
        points: [anchor],
        bounds: centerBounds(anchor, size),
      };
      switch (object.kind) {
        case 'arrow':
          return [];
        case 'player':
        case 'ball':
          return [{ ...target, role: 'token' }];
        case 'cone':
          return [{ ...target, role: 'item' }];
        case 'zone':
          return [{ ...target, role: 'zone' }];
        case 'goal':
        case 'miniGoal':
        case 'text': {
          const angle = (getCanvasRotation(object, layout, position.rotation) * Math.PI) / 180;
          const points = sampleLine(size.width, (progress) => ({
            x: anchor.x + (progress - 0.5) * size.width * Math.cos(angle),
            y: anchor.y + (progress - 0.5) * size.width * Math.sin(angle),
          }));
          const { width, height } = computeBounds(points);
          const bounds = centerBounds(anchor, {
            width: Math.max(width, size.height),
            height: Math.max(height, size.height),
          });
          return [{ ...target, role: 'item', points, bounds }];
        }
      }
    },
  );
  const arrowTargets = listArrows(objects, frame, layout).map(
    ({ objectId, isMovement, start, end, bend }): HitTarget => {
      const curve = { start, end, bend };
      const points = sampleLine(measureDistance(start, end), (progress) =>
        getCurvePoint(curve, progress),
      );
      const role = isMovement ? 'movement' : 'arrow';
      return { objectId, role, anchor: start, points, bounds: computeBounds(points), curve };
    },
  );
  return [...objectTargets, ...arrowTargets];
}

export function filterSelectedTargets(
  targets: readonly HitTarget[],
  selection: Selection,
): HitTarget[] {
  return targets.filter(
    ({ objectId, role }) =>
      selection.objectIds.includes(objectId) && (role === 'movement') === selection.isMovement,
  );
}

export function findNearestTarget(
  targets: readonly HitTarget[],
  roles: readonly HitTarget['role'][],
  point: Point,
  radius: number,
): HitTarget | undefined {
  'worklet';
  let nearestTarget: HitTarget | undefined;
  let nearestDistance = radius;
  for (const target of targets) {
    if (!roles.includes(target.role)) continue;
    const distance = Math.min(...target.points.map((sample) => measureDistance(sample, point)));
    if (distance <= nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}

/** Returns the smallest zone that contains `point`. */
export function findZoneTarget(targets: readonly HitTarget[], point: Point): HitTarget | undefined {
  'worklet';
  return targets
    .filter(({ role, bounds }) => role === 'zone' && containsPoint(bounds, point))
    .sort(
      ({ bounds: left }, { bounds: right }) =>
        left.width * left.height - right.width * right.height,
    )[0];
}
