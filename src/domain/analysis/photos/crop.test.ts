import { computeCropLayout, computePortraitRegion } from './crop';

const IMAGE_SIZE = { width: 400, height: 200 };
const FRAME_SIZE = { width: 100, height: 100 };
const CROP = { left: 300, top: 20, width: 50, height: 100 };

test('covers the frame with the region', () => {
  expect(computeCropLayout(CROP, IMAGE_SIZE, FRAME_SIZE, 'cover')).toEqual({
    regionSize: { width: 100, height: 200 },
    imageRectangle: { left: -600, top: -40, width: 800, height: 400 },
  });
});

test('fits the region inside the frame', () => {
  const { regionSize } = computeCropLayout(CROP, IMAGE_SIZE, FRAME_SIZE, 'contain');

  expect(regionSize).toEqual({ width: 50, height: 100 });
});

test.each([
  ['without a size', null],
  ['that is too large', 9000],
])('ends a region %s at the edges of the image', (_description, length) => {
  const crop = { left: 300, top: 150, width: length, height: length };

  const { regionSize } = computeCropLayout(crop, IMAGE_SIZE, FRAME_SIZE, 'contain');

  expect(regionSize).toEqual({ width: 100, height: 50 });
});

test('shows the whole image for a region outside it', () => {
  const { imageRectangle } = computeCropLayout(
    { ...CROP, left: 400 },
    IMAGE_SIZE,
    FRAME_SIZE,
    'contain',
  );

  expect(imageRectangle).toMatchObject({ width: 100, height: 50 });
});

test('a portrait shows the middle square of a crop', () => {
  expect(computePortraitRegion(CROP, IMAGE_SIZE)).toEqual({
    left: 300 / 400,
    top: 45 / 200,
    width: 50 / 400,
    height: 50 / 200,
  });
});

test('a portrait shows the upper part of a tall image', () => {
  expect(computePortraitRegion(null, { width: 100, height: 200 }).top).toBe(15 / 200);
});

test('reads the size of a native image, whose properties are inherited', () => {
  expect(computePortraitRegion(null, Object.create(IMAGE_SIZE))).toMatchObject({ width: 0.5 });
});
