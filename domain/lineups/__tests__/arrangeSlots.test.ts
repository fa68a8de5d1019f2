import fc from 'fast-check';

import { arrangeSlots, SLOT_SIZE } from '../arrangeSlots';

const SMALL_PITCH_SIZE = { width: 320, height: 420 };

function isOverlapping(left, right) {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 &&
    Math.abs(left.y - right.y) < SLOT_SIZE
  );
}

it('keeps a line of five where it is, with narrower slots', () => {
  const points = [48, 104, 160, 216, 272].map((x) => ({ x, y: 200 }));

  expect(arrangeSlots(points, SMALL_PITCH_SIZE)).toEqual(
    points.map((point) => ({ ...point, width: 56 })),
  );
});

it('separates any 11 positions on a small phone', () => {
  const pointArbitrary = fc.record({ x: fc.nat(320), y: fc.nat(420) });
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 11, maxLength: 11 }), (points) => {
      const boxes = arrangeSlots(points, SMALL_PITCH_SIZE);

      expect(
        boxes.filter((box) => boxes.some((other) => other !== box && isOverlapping(box, other))),
      ).toEqual([]);
    }),
    { seed: 20270111 },
  );
});
