import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image } from 'react-native';

import { createTextFile } from '@tests/support/mockFileSystem';

import { renderPortrait } from './renderPortrait';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const RESULT_URI = `${Paths.cache.uri}ImageManipulator/result.jpg`;
const PHOTO = { uri: 'file:///scan.jpg', crop: { left: 1000, top: 500, width: 400, height: 400 } };

const context = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
  renderAsync: async () => ({
    width: 2000,
    height: 1000,
    release: jest.fn(),
    saveAsync: async () => ({ uri: RESULT_URI, base64: 'JPEG' }),
  }),
};

beforeEach(async () => {
  await createTextFile(RESULT_URI, 'JPEG');
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  jest.spyOn(Image, 'getSize').mockImplementation(async () => ({ width: 4000, height: 2000 }));
});

test('scales the crop to the size at which the image was decoded', async () => {
  await renderPortrait(PHOTO, 100);

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 250,
    width: 200,
    height: 200,
  });
});

test('returns a data URI', async () => {
  expect(await renderPortrait(PHOTO, 100)).toBe('data:image/jpeg;base64,JPEG');
});

test('leaves no file behind', async () => {
  await renderPortrait(PHOTO, 100);

  expect(new File(RESULT_URI).exists).toBe(false);
});
