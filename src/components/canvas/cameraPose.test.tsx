import {
  convertFromViewport,
  getFittingPose,
  getFocusPose,
  getRestingPose,
  MIN_SCALE,
  zoomPose,
} from './cameraPose';

const VIEWPORT = { width: 400, height: 600 };
const POSE = { x: 30, y: -20, scale: 1 };

test.each([
  [100, 3],
  [0.01, 0.3],
])('a zoom to %f stops at scale %f', (targetScale, expectedScale) => {
  expect(zoomPose(POSE, targetScale, POSE, MIN_SCALE).scale).toBe(expectedScale);
});

test('a zoom keeps the point under the fingers in place', () => {
  const fingerPoint = { x: 80, y: 500 };
  const focalPoint = convertFromViewport(fingerPoint, POSE, VIEWPORT);

  const pose = zoomPose(POSE, 2, focalPoint, MIN_SCALE);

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

test('the focus pose centres the origin of a chart that overflows both edges', () => {
  const bounds = { left: -200, top: -900, right: 200, bottom: 400 };

  expect(getFocusPose(bounds, VIEWPORT, 1)).toEqual({ x: 0, y: 0, scale: 1 });
});

test('the focus pose leaves no empty space below a chart that overflows the top edge', () => {
  const bounds = { left: -200, top: -900, right: 200, bottom: 50 };

  const pose = getFocusPose(bounds, VIEWPORT, 1);

  expect(convertFromViewport({ x: 0, y: 590 }, pose, VIEWPORT).y).toBe(bounds.bottom);
});

test('the camera rests where it shows an anchor', () => {
  expect(
    getRestingPose(
      POSE,
      [
        { x: 5000, y: 0 },
        { x: 100, y: 100 },
      ],
      VIEWPORT,
    ),
  ).toEqual(POSE);
});

test('the camera leaves an empty area for the nearest anchor', () => {
  const nearestAnchor = { x: 1000, y: 0 };

  const pose = getRestingPose(POSE, [{ x: -3000, y: 0 }, nearestAnchor], VIEWPORT);

  expect(Math.abs(nearestAnchor.x - pose.x)).toBeLessThan(VIEWPORT.width / 2);
});
