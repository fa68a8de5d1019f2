import fc from 'fast-check';

import { createEmptyBoard } from '../boardCodec';
import { composeBoard } from '../composeBoard';
import { buildThumbnail } from '../drawing/buildThumbnail';
import { applyFormation, getDefaultFormation } from '../formations';
import { findMenuTop } from '../gestures/findMenuTop';
import { locateTouch, NO_ZOOM, scaleZoom } from '../gestures/zoom';
import { fitViewport, toBoardPoint, toCanvasPoint } from '../pitchLayout';
import { containsPoint } from '../points';

const SETTINGS = { pitch: 'full', markings: '11v11' };
const VIEWPORT = fitViewport(SETTINGS, { width: 390, height: 560 });
const THUMBNAIL_OPTIONS = {
  ...SETTINGS,
  homeColor: '#0000FF',
  awayColor: '#FF0000',
  width: 92,
  height: 68,
  isCropped: true,
};

it('draws the top goal on the right of a wide view', () => {
  const { layout } = fitViewport(SETTINGS, { width: 800, height: 400 });
  expect(toBoardPoint(layout, { x: layout.width - 17, y: layout.height / 2 })).toEqual({
    x: 0.5,
    y: 0,
  });
});

it('shows every player of a long drill in its thumbnail', () => {
  const { objects, frames } = composeBoard(SETTINGS, {
    home: { 2: [50, 22], 3: [80, 50], 4: [50, 78] },
    steps: [{ moves: [['h2', 'run', [60, 25]]] }],
  });
  const { bounds } = buildThumbnail(objects, frames[0], THUMBNAIL_OPTIONS);
  expect(containsPoint(bounds, toCanvasPoint(VIEWPORT.layout, { x: 0.5, y: 0.78 }))).toBe(true);
});

it('crops a thumbnail to the objects', () => {
  const { objects, frames } = composeBoard(SETTINGS, {
    cones: [
      [80, 5],
      [95, 15],
    ],
  });
  const { bounds } = buildThumbnail(objects, frames[0], THUMBNAIL_OPTIONS);
  expect(containsPoint(bounds, toCanvasPoint(VIEWPORT.layout, { x: 0.95, y: 0.15 }))).toBe(true);
  expect(containsPoint(bounds, toCanvasPoint(VIEWPORT.layout, { x: 0.5, y: 0.5 }))).toBe(false);
});

it('draws a thumbnail of 22 players with at most 12 paths', () => {
  const { objects, frames } = applyFormation(
    createEmptyBoard(),
    0,
    getDefaultFormation(11),
    'both',
  );
  expect(buildThumbnail(objects, frames[0], THUMBNAIL_OPTIONS).shapes.length).toBeLessThanOrEqual(
    12,
  );
});

it('keeps the point between the fingers fixed during a pinch', () => {
  const focus = { x: 300, y: 100 };
  const zoom = scaleZoom(NO_ZOOM, focus, 2, VIEWPORT.size);
  expect(zoom.scale).toBe(2);
  expect(locateTouch(VIEWPORT, zoom, focus)).toEqual(locateTouch(VIEWPORT, NO_ZOOM, focus));
});

it('never puts the menu over a selected player', () => {
  const menuHeight = 56;
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 533 }), (y) => {
      const bounds = { x: 100, y, width: 26, height: 26 };
      const top = findMenuTop([{ bounds }], VIEWPORT, NO_ZOOM, menuHeight);
      const playerTop = VIEWPORT.offset.y + y * VIEWPORT.scale;
      return top + menuHeight < playerTop || top > playerTop + 26 * VIEWPORT.scale;
    }),
    { seed: 7 },
  );
});

it('keeps the zoom when the pinch factor is NaN', () => {
  expect(scaleZoom(NO_ZOOM, { x: 10, y: 10 }, NaN, VIEWPORT.size)).toEqual(NO_ZOOM);
});
