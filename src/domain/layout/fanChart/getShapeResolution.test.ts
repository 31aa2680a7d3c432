import { FAN_GENERATION_COUNTS } from './FanChart';
import { getFanSegments } from './fanSegments';
import { getShapeBounds, getShapeResolution } from './getShapeResolution';
import { getSize } from '../../model/geometry';

const PIXEL_RATIO = 3;
const BYTES_PER_PIXEL = 4;

test.each(FAN_GENERATION_COUNTS)('keeps two whole fans of %i generations within 64 MB', (count) => {
  const segments = getFanSegments(count);

  const resolution = getShapeResolution(segments, 3, PIXEL_RATIO);

  const pixelCount = segments
    .map((segment) => getSize(getShapeBounds(segment)))
    .map(({ width, height }) => Math.ceil(width * resolution) * Math.ceil(height * resolution))
    .reduce((sum, area) => sum + area * PIXEL_RATIO ** 2, 0);
  expect(2 * pixelCount * BYTES_PER_PIXEL).toBeLessThan(64e6);
});

test('leaves a few segments sharp', () => {
  expect(getShapeResolution(getFanSegments(7).slice(-10), 3, PIXEL_RATIO)).toBe(3);
});
