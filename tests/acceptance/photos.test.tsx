import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildPhotoArchive } from '@tests/builders/buildPhotoArchive';
import type { FileContent } from '@tests/support/createTestFileServices';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

const INCLUDING_DECORATIVE = { includeHiddenElements: true };
const PORTRAIT_LINES = ['1 OBJE', '2 FILE C:\\Tree\\portrait.jpg', '2 TITL Portrait, 1921'];
const WEDDING_LINES = ['1 OBJE', '2 FILE media/wedding%20day.jpg', '2 TITL The wedding'];
const REMOTE_LINES = ['1 OBJE', '2 FILE https://example.com/portrait.jpg'];

function buildAdaTree(lines: string[]) {
  return { people: { ada: { name: 'Ada /Cole/', lines } } };
}

function buildAdaArchive(lines: string[]) {
  return buildPhotoArchive(buildAdaTree(lines), ['media/portrait.jpg', 'media/wedding day.jpg']);
}

function queryImages() {
  return screen.queryAllByTestId('photo', INCLUDING_DECORATIVE);
}

function queryCameos() {
  return screen.queryAllByTestId('cameo', INCLUDING_DECORATIVE);
}

async function renderPersonDetails(content: FileContent) {
  await renderAppWithFile(content);
  await pressTab('People');
  await pressButton(/(?<!Bookmark )Ada Cole/);
}

test('the tree, the list and Person details show the extracted photo instead of a cameo', async () => {
  await renderPersonDetails(buildAdaArchive(PORTRAIT_LINES));

  const uris = new Set(queryImages().map((image) => image.props.source[0].uri));
  expect([...uris]).toEqual([expect.stringMatching(/^file:\/\/\/storage\/imports\/.+\.jpg$/)]);
  expect(queryCameos()).toHaveLength(0);
});

test('a remote photo is never loaded', async () => {
  await renderPersonDetails(buildAdaArchive(REMOTE_LINES));

  await pressButton(/1 photo is not in this file/);

  expect(screen.getByText(/Goldbough never goes online/)).toBeVisible();
  expect(queryImages()).toHaveLength(0);
});

test('a corrupt photo falls back to a cameo', async () => {
  await renderAppWithFile(buildAdaArchive(PORTRAIT_LINES));
  const images = queryImages();
  expect(images).not.toHaveLength(0);

  for (const image of images)
    await fireEvent(image, 'error', { nativeEvent: { error: 'Cannot decode' } });

  expect(queryCameos()).toHaveLength(images.length);
});

test('a thumbnail shows the region that CROP selects', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(400, 200));
  const cropLines = ['2 CROP', '3 LEFT 100', '3 TOP 10', '3 WIDTH 44', '3 HEIGHT 44'];

  await renderPersonDetails(buildAdaArchive([...PORTRAIT_LINES, ...cropLines]));

  expect(screen.getByTestId('photo')).toHaveStyle({
    left: -200,
    top: -20,
    width: 800,
    height: 400,
  });
});

test('the gallery opens a photo in the viewer, which moves to the next one', async () => {
  await renderPersonDetails(buildAdaArchive([...PORTRAIT_LINES, ...WEDDING_LINES]));
  await pressButton(/Open gallery/);
  await pressButton('Portrait, 1921');
  expect(screen.getByText('1 of 2')).toBeVisible();

  await pressButton('Next photo');

  expect(screen.getByText('2 of 2')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('the gallery explains that a plain file holds no photos', async () => {
  await renderPersonDetails(buildAdaTree(PORTRAIT_LINES));

  await pressButton(/1 photo is not in this file/);

  expect(screen.getByText(/A plain \.ged file holds no photos/)).toBeVisible();
});
