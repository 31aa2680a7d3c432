import { render, screen } from '@testing-library/react-native';
import { Image, PixelRatio, StyleSheet } from 'react-native';

import type { Crop } from '@/domain/analysis/photos/crop';
import type { Photo } from '@/domain/analysis/photos/readPortraits';

import { PhotoImage } from './PhotoImage';

const FACE_CROP = { left: 4000, top: 1000, width: 100, height: 100 };

/** Shows a scan of 8000 × 6000 pixels in a frame of 50 points. */
async function renderScan(crop: Crop | null) {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(8000, 6000));
  const photo = { uri: 'file:///scan.jpg', crop } as Photo;
  await render(<PhotoImage photo={photo} size={{ width: 50, height: 50 }} fallback={null} />);
  return screen.getByTestId('photo');
}

test('a face crop limits the image view, whose size sets the decoded size, to 2 megapixels', async () => {
  const { width, height } = StyleSheet.flatten((await renderScan(FACE_CROP)).props.style);

  expect(Math.round(width * height * PixelRatio.get() ** 2)).toBe(2_000_000);
});

test('a limited image view is scaled back to the position of the face', async () => {
  const { left, top, width, height, transform } = StyleSheet.flatten(
    (await renderScan(FACE_CROP)).props.style,
  );

  const [{ scale }] = transform;
  expect({
    left: left - (width * (scale - 1)) / 2,
    top: top - (height * (scale - 1)) / 2,
    width: width * scale,
  }).toEqual({
    left: expect.closeTo(-2000),
    top: expect.closeTo(-500),
    width: expect.closeTo(4000),
  });
});

test('iOS is told to decode an uncropped scan at the size of its view', async () => {
  expect(await renderScan(null)).toHaveProp('enforceEarlyResizing', true);
});
