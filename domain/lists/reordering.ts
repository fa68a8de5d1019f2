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

/** Returns the direction to scroll while pointerY is past an edge of `viewport` that hides rows. */
export function getAutoScrollDirection(
  pointerY: number,
  list: Extent,
  viewport: Extent,
): -1 | 0 | 1 {
  'worklet';
  if (pointerY < viewport.top && list.top < viewport.top) return -1;
  if (pointerY > viewport.bottom && list.bottom > viewport.bottom) return 1;
  return 0;
}
