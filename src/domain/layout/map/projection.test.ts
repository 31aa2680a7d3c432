import { fitPoints, projectCoordinates, unprojectPoint, WORLD_BOUNDS } from './projection';

const VIEWPORT = { width: 400, height: 600 };

test('unprojecting a point gives its coordinates back', () => {
  const { latitude, longitude } = unprojectPoint(
    projectCoordinates({ latitude: 52.4, longitude: -2.7 }),
  );

  expect([latitude, longitude]).toEqual([expect.closeTo(52.4), expect.closeTo(-2.7)]);
});

test('the north pole is projected inside the world', () => {
  expect(projectCoordinates({ latitude: 90, longitude: 0 }).y).toBeGreaterThan(WORLD_BOUNDS.top);
});

test('fitting keeps the margin around the outermost points', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 3000, y: 100 },
  ];

  expect(fitPoints(points, VIEWPORT, 50, 1)).toEqual({ x: 1500, y: 50, scale: 0.1 });
});

test('a single point is fitted at the maximum scale', () => {
  expect(fitPoints([{ x: 5, y: 7 }], VIEWPORT, 50, 0.5)).toEqual({ x: 5, y: 7, scale: 0.5 });
});
