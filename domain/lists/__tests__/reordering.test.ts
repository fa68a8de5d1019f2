import { findDropIndex, getAutoScrollDirection, getShiftDirection, moveItem } from '../reordering';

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

describe('getAutoScrollDirection', () => {
  const viewport = { top: 100, bottom: 700 };

  it.each([
    { pointerY: 50, list: { top: -200, bottom: 900 }, expectedDirection: -1 },
    { pointerY: 750, list: { top: -200, bottom: 900 }, expectedDirection: 1 },
    { pointerY: 400, list: { top: -200, bottom: 900 }, expectedDirection: 0 },
    { pointerY: 50, list: { top: 100, bottom: 900 }, expectedDirection: 0 },
  ])(
    'returns $expectedDirection for pointerY $pointerY and list $list',
    ({ pointerY, list, expectedDirection }) => {
      expect(getAutoScrollDirection(pointerY, list, viewport)).toBe(expectedDirection);
    },
  );
});

describe('moveItem', () => {
  it('puts the item at toIndex', () => {
    expect(moveItem(['a', 'b', 'c'], 2, 0)).toEqual(['c', 'a', 'b']);
  });
});
