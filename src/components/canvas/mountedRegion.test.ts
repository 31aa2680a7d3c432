import { CHART_REGION_FACTORS, getMountedRegion, isNearRegionEdge } from './mountedRegion';

const VIEWPORT = { width: 400, height: 600 };
const POSE = { x: 0, y: 0, scale: 1 };

test('a short pan keeps the region', () => {
  expect(isNearRegionEdge({ ...POSE, x: 150, y: 200 }, POSE, VIEWPORT, CHART_REGION_FACTORS)).toBe(
    false,
  );
});

test('a pan renews the region before the viewport reaches its edge', () => {
  const x = getMountedRegion(POSE, VIEWPORT).right - VIEWPORT.width / 2 - 50;

  expect(isNearRegionEdge({ ...POSE, x }, POSE, VIEWPORT, CHART_REGION_FACTORS)).toBe(true);
});

test('zooming out renews the region', () => {
  expect(isNearRegionEdge({ ...POSE, scale: 0.5 }, POSE, VIEWPORT, CHART_REGION_FACTORS)).toBe(
    true,
  );
});
