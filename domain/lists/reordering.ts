/** Returns the index that the item at fromIndex takes after a vertical drag of `offset` points. */
export function findDropIndex(
  heights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  'worklet';
  const step = offset < 0 ? -1 : 1;
  let index = fromIndex;
  let remainingDistance = Math.abs(offset);
  let neighborHeight = heights[index + step];
  while (neighborHeight !== undefined && remainingDistance > neighborHeight / 2) {
    remainingDistance -= neighborHeight;
    index += step;
    neighborHeight = heights[index + step];
  }
  return index;
}

/** Returns the direction in which the item at `index` shifts when fromIndex moves to toIndex. */
export function getShiftDirection(index: number, fromIndex: number, toIndex: number): -1 | 0 | 1 {
  'worklet';
  if (index > fromIndex && index <= toIndex) return -1;
  if (index < fromIndex && index >= toIndex) return 1;
  return 0;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

type Extent = { readonly top: number; readonly bottom: number };

/** Window coordinates at the start of a drag. */
export type DragLayout = { readonly row: Extent; readonly list: Extent; readonly viewport: Extent };

const SCROLL_POINTS_PER_MS = 0.45;
const SCROLL_EDGE_MARGIN = 24;

/**
 * Returns scrolledDistance after elapsedMs more of a drag by `translation` points. It changes while
 * the row is dragged to an edge of the viewport, until that end of the list is visible.
 */
export function advanceAutoScroll(
  { row, list, viewport }: DragLayout,
  translation: number,
  scrolledDistance: number,
  elapsedMs: number,
): number {
  'worklet';
  const step = elapsedMs * SCROLL_POINTS_PER_MS;
  if (translation < 0 && row.top + translation < viewport.top + SCROLL_EDGE_MARGIN)
    return Math.min(scrolledDistance, Math.max(scrolledDistance - step, list.top - viewport.top));
  if (translation > 0 && row.bottom + translation > viewport.bottom - SCROLL_EDGE_MARGIN)
    return Math.max(
      scrolledDistance,
      Math.min(scrolledDistance + step, list.bottom - viewport.bottom),
    );
  return scrolledDistance;
}
