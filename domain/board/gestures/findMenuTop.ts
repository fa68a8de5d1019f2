import { minBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { Viewport } from '../pitchLayout';
import type { HitTarget } from './hitTargets';
import type { Zoom } from './zoom';

/** Points. */
const EDGE_MARGIN = 12;
const TARGET_CLEARANCE = 28;
const SEARCH_STEP = 8;

/** Returns the top, in points, at which a menu of menuHeight covers the least of the selection. */
export function findMenuTop(
  selectedTargets: readonly HitTarget[],
  { size, scale, offset }: Viewport,
  zoom: Zoom,
  menuHeight: number,
): number {
  const toScreenY = (y: number): number => zoom.y + (offset.y + y * scale) * zoom.scale;
  const measureOverlap = (top: number): number =>
    selectedTargets.reduce((sum, { bounds }) => {
      const start = Math.max(top, toScreenY(bounds.y) - TARGET_CLEARANCE);
      const end = Math.min(
        top + menuHeight,
        toScreenY(bounds.y + bounds.height) + TARGET_CLEARANCE,
      );
      return sum + Math.max(0, end - start);
    }, 0);
  const lowestTop = size.height - menuHeight - EDGE_MARGIN;
  const candidates = [lowestTop, ...range(EDGE_MARGIN, lowestTop, SEARCH_STEP)];
  return minBy(candidates, measureOverlap) ?? lowestTop;
}
