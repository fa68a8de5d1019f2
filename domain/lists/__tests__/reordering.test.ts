import { advanceAutoScroll, findDropIndex, getShiftDirection, moveItem } from '../reordering';

describe('findDropIndex', () => {
  const heights = [50, 100, 50, 200];

  it.each([
    { fromIndex: 0, offset: 50, expectedIndex: 0 },
    { fromIndex: 0, offset: 51, expectedIndex: 1 },
    { fromIndex: 0, offset: 126, expectedIndex: 2 },
    { fromIndex: 3, offset: -26, expectedIndex: 2 },
    { fromIndex: 2, offset: -5000, expectedIndex: 0 },
    { fromIndex: 2, offset: 5000, expectedIndex: 3 },
  ])(
    'returns $expectedIndex for fromIndex $fromIndex and offset $offset',
    ({ fromIndex, offset, expectedIndex }) => {
      expect(findDropIndex(heights, fromIndex, offset)).toBe(expectedIndex);
    },
  );
});

describe('getShiftDirection', () => {
  it('shifts the items between the indexes up when an item moves down', () => {
    expect([0, 1, 2, 3, 4].map((index) => getShiftDirection(index, 1, 3))).toEqual([
      0, 0, -1, -1, 0,
    ]);
  });

  it('shifts the items between the indexes down when an item moves up', () => {
    expect([0, 1, 2, 3, 4].map((index) => getShiftDirection(index, 3, 1))).toEqual([0, 1, 1, 0, 0]);
  });
});

describe('advanceAutoScroll', () => {
  const layout = {
    row: { top: 300, bottom: 400 },
    list: { top: -200, bottom: 900 },
    viewport: { top: 100, bottom: 700 },
  };

  it.each([
    ['scrolls up past the top edge', -250, 0, -45],
    ['scrolls down past the bottom edge', 350, 0, 45],
    ['keeps the distance between the edges', 100, 80, 80],
    ['stops at the top of the list', -250, -290, -300],
    ['stops at the bottom of the list', 350, 190, 200],
  ])('%s', (_behaviour, translation, scrolledDistance, expectedDistance) => {
    expect(advanceAutoScroll(layout, translation, scrolledDistance, 100)).toBe(expectedDistance);
  });

  it('does not scroll a list that is wholly visible', () => {
    expect(advanceAutoScroll({ ...layout, list: { top: 200, bottom: 600 } }, 350, 0, 100)).toBe(0);
  });

  it('does not scroll while a partly hidden row is dragged away from its edge', () => {
    expect(advanceAutoScroll({ ...layout, row: { top: 50, bottom: 150 } }, 10, 0, 100)).toBe(0);
  });
});

describe('moveItem', () => {
  it('puts the item at toIndex', () => {
    expect(moveItem(['a', 'b', 'c'], 2, 0)).toEqual(['c', 'a', 'b']);
  });
});
