import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from './photoTransform';

const VIEWPORT = { width: 400, height: 600 };

test('zooms about the focal point', () => {
  const transform = zoomTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 100 }, VIEWPORT);

  expect(transform).toEqual({ x: -100, y: 200, scale: 2 });
});

test.each([
  [0.1, 1],
  [100, 6],
])('limits a zoom by %d to the scale %d', (factor, expectedScale) => {
  expect(zoomTransform(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(
    expectedScale,
  );
});

test('stops a pan at the edges', () => {
  const transform = panTransform({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, VIEWPORT);

  expect(transform).toEqual({ x: 200, y: -300, scale: 2 });
});
