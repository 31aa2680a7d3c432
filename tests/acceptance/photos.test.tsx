import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildPhotoArchive } from '@tests/builders/buildPhotoArchive';
import { type FileContent } from '@tests/support/createTestFileServices';
import type { TestServices } from '@tests/support/createTestServices';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';
import { readStoredText } from '@tests/support/storedMedia';

const INCLUDING_DECORATIVE = { includeHiddenElements: true };
const PORTRAIT_LINES = ['1 OBJE', '2 FILE C:\\Tree\\portrait.jpg', '2 TITL Portrait, 1921'];
const WEDDING_LINES = ['1 OBJE', '2 FILE media/wedding%20day.jpg', '2 TITL The wedding'];
const WILL_LINES = ['1 OBJE', '2 FILE will.pdf', '2 TITL Her will'];
const ENTRY_PATHS = ['media/portrait.jpg', 'media/wedding day.jpg', 'will.pdf', 'scan.jpg'];

function buildAdaArchive(lines: string[], spec = {}) {
  return buildPhotoArchive(
    { people: { ada: { name: 'Ada /Cole/', lines } }, ...spec },
    ENTRY_PATHS,
  );
}

function queryImages() {
  return screen.queryAllByTestId('photo', INCLUDING_DECORATIVE);
}

function findImages() {
  return screen.findAllByTestId('photo', INCLUDING_DECORATIVE);
}

/** Each image of `buildPhotoArchive` holds its own path. */
function listShownImagePaths(services: TestServices) {
  const uris = new Set<string>(queryImages().map((image) => image.props.source[0].uri));
  return [...uris].map((uri) => readStoredText(services, uri));
}

async function failToDecodeImages() {
  for (const image of await findImages())
    await fireEvent(image, 'error', { nativeEvent: { error: 'Cannot decode' } });
}

async function renderPersonDetails(content: FileContent) {
  const services = await renderAppWithFile(content);
  await pressTab('People');
  await pressButton(/(?<!Bookmark )Ada Cole/);
  return services;
}

test('the tree, the list and Person details show the stored photo instead of a cameo', async () => {
  const services = await renderPersonDetails(buildAdaArchive(PORTRAIT_LINES));

  await findImages();

  expect(listShownImagePaths(services)).toEqual(['media/portrait.jpg']);
  expect(screen.queryAllByTestId('cameo', INCLUDING_DECORATIVE)).toHaveLength(0);
});

test('a remote photo is never loaded', async () => {
  await renderPersonDetails(buildAdaArchive(['1 OBJE', '2 FILE https://example.com/portrait.jpg']));

  await screen.findByText(/example\.com/);

  expect(queryImages()).toHaveLength(0);
});

test('a portrait that cannot be decoded falls back to the next one', async () => {
  const services = await renderAppWithFile(buildAdaArchive([...PORTRAIT_LINES, ...WEDDING_LINES]));

  await failToDecodeImages();

  expect(listShownImagePaths(services)).toEqual(['media/wedding day.jpg']);
});

test('the only portrait falls back to a cameo when it cannot be decoded', async () => {
  await renderAppWithFile(buildAdaArchive(PORTRAIT_LINES));
  const imageCount = (await findImages()).length;

  await failToDecodeImages();

  expect(screen.queryAllByTestId('cameo', INCLUDING_DECORATIVE)).toHaveLength(imageCount);
});

test('a thumbnail shows the region that CROP selects', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(400, 200));
  const cropLines = ['2 CROP', '3 LEFT 100', '3 TOP 10', '3 WIDTH 44', '3 HEIGHT 44'];

  await renderPersonDetails(buildAdaArchive([...PORTRAIT_LINES, ...cropLines]));

  expect(await screen.findByTestId('photo')).toHaveStyle({
    left: -200,
    top: -20,
    width: 800,
    height: 400,
  });
});

test("the viewer moves to the next photo of a person's gallery", async () => {
  await renderPersonDetails(buildAdaArchive([...PORTRAIT_LINES, ...WEDDING_LINES]));
  await pressButton(/Open gallery/);
  await pressButton('Portrait, 1921');

  await pressButton('Next');

  expect(screen.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test("a family's photo is on the details of a partner", async () => {
  await renderPersonDetails(
    buildAdaArchive([], { families: [{ wife: 'ada', lines: WEDDING_LINES }] }),
  );

  expect(await screen.findByRole('button', { name: 'The wedding' })).toBeVisible();
});

test("a citation's scan is on the evidence of its event", async () => {
  const scanLines = ['3 OBJE', '4 FILE scan.jpg', '4 TITL Page 12'];
  await renderPersonDetails(
    buildAdaArchive(['1 BIRT', '2 DATE 1900', '2 SOUR Register', ...scanLines]),
  );

  await pressButton(/^(?!.*Register).*Birth/);

  await screen.findByRole('heading', { name: 'Birth' });
  expect(screen.getByRole('button', { name: 'Page 12' })).toBeVisible();
});

test("a source's scan is on its screen", async () => {
  const recordLines = [
    '0 @S1@ SOUR',
    '1 TITL Bible',
    '1 OBJE',
    '2 FILE scan.jpg',
    '2 TITL Flyleaf',
  ];
  await renderAppWithFile(buildAdaArchive([], { recordLines }));
  await pressTab('More');
  await pressButton(/Sources/);

  await pressButton(/Bible/);

  expect(await screen.findByRole('button', { name: 'Flyleaf' })).toBeVisible();
});

test('a PDF opens in the system viewer', async () => {
  const services = await renderPersonDetails(buildAdaArchive(WILL_LINES));

  await pressButton('Her will, document');

  expect(services.openedDocuments).toMatchObject([{ fileName: 'will.pdf' }]);
});

test('a PDF that no app opens gets a message', async () => {
  const services = await renderPersonDetails(buildAdaArchive(WILL_LINES));
  jest.spyOn(services.sharing, 'openDocument').mockRejectedValue(new Error('No viewer'));

  await pressButton('Her will, document');

  expect(await screen.findByText(/No app on this phone could open/)).toBeOnTheScreen();
});
