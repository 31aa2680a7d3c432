import { getDetailLevel } from './detailLevel';

test.each([
  [0.49, 1, 'overview'],
  [0.59, 1, 'compact'],
  [0.6, 1, 'standard'],
  [1.6, 1, 'full'],
  [2, 2, 'standard'],
  [3, 2, 'full'],
])('scale %f at font scale %f is %s', (scale, fontScale, expectedLevel) => {
  expect(getDetailLevel(scale, fontScale)).toBe(expectedLevel);
});
