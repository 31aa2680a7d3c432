import { convertFromViewport, getFittingPose, getFocusPose, zoomPose } from './cameraPose';

const VIEWPORT = { width: 400, height: 600, bottomInset: 0 };
const POSE = { x: 30, y: -20, scale: 1 };

test.each([
  [100, 3],
  [0.01, 0.3],
])('a zoom to %f stops at scale %f', (targetScale, expectedScale) => {
  expect(zoomPose(POSE, targetScale, POSE).scale).toBe(expectedScale);
});

test('a zoom keeps the point under the fingers in place', () => {
  const fingerPoint = { x: 80, y: 500 };
  const focalPoint = convertFromViewport(fingerPoint, POSE, VIEWPORT);

  const pose = zoomPose(POSE, 2, focalPoint);

  expect(convertFromViewport(fingerPoint, pose, VIEWPORT)).toEqual(focalPoint);
});

test('fitting centres a chart that fits', () => {
  const bounds = { left: -60, top: -100, right: 700, bottom: 300 };

  expect(getFittingPose(bounds, VIEWPORT)).toEqual({ x: 320, y: 100, scale: 0.5 });
});

test('fitting keeps the focus node in view when the chart is too wide', () => {
  const bounds = { left: -2000, top: -100, right: 9000, bottom: 100 };

  expect(getFittingPose(bounds, VIEWPORT)).toEqual({ x: 0, y: 0, scale: 0.3 });
});

test('the focus node stays above the bottom inset of a low viewport', () => {
  const viewport = { width: 800, height: 240, bottomInset: 76 };
  const bounds = { left: -200, top: -400, right: 200, bottom: 44 };

  const pose = getFocusPose(bounds, viewport, 1);

  const insetEdge = convertFromViewport({ x: 0, y: 240 - 76 }, pose, viewport);
  expect(insetEdge.y).toBeGreaterThan(bounds.bottom);
});
