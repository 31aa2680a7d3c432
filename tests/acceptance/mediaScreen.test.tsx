import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhotoArchive } from '@tests/builders/buildPhotoArchive';
import type { FileContent } from '@tests/support/createTestFileServices';
import { createTestServices } from '@tests/support/createTestServices';
import {
  openFile,
  pressButton,
  pressTab,
  renderAppWithFile,
  restartApp,
} from '@tests/support/renderApp';

const PEOPLE = {
  ada: {
    name: 'Ada /Cole/',
    lines: ['1 OBJE', '2 FILE ada.jpg', '2 TITL At school', '2 _DATE 1910'],
  },
  ben: { name: 'Ben /Dale/', lines: ['1 OBJE', '2 FILE will.pdf', '2 TITL His will'] },
};
const TREE = { people: PEOPLE };
const ARCHIVE = buildPhotoArchive(TREE, ['ada.jpg', 'will.pdf']);

async function openMediaScreen() {
  await pressTab('More');
  await pressButton(/Photos and documents/);
}

async function renderMediaScreen(content: FileContent, services = createTestServices()) {
  await renderAppWithFile(content, services);
  await openMediaScreen();
  return services;
}

async function waitForTiles(expectedLabels: string[]) {
  await waitFor(() => {
    const tiles = screen.queryAllByRole('button', { name: /^(At school|His will)/ });
    expect(tiles.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
  });
}

test('the Documents filter leaves only the documents', async () => {
  await renderMediaScreen(ARCHIVE);

  await pressButton('Documents');

  await waitForTiles(['His will, document']);
});

test("a search finds a photo by its person's name", async () => {
  await renderMediaScreen(ARCHIVE);
  await pressButton('Search');

  await fireEvent.changeText(screen.getByLabelText('Title, person or file name'), 'cole');

  await waitForTiles(['At school']);
});

test('the viewer shows the date', async () => {
  await renderMediaScreen(ARCHIVE);

  await pressButton('At school');

  expect(await screen.findByText('1910')).toBeVisible();
});

test('the viewer opens a linked person', async () => {
  await renderMediaScreen(ARCHIVE);
  await pressButton('At school');

  await pressButton('Ada Cole');

  expect(await screen.findByRole('heading', { name: 'Ada Cole' })).toBeVisible();
});

test('adding a photo folder reports how many files matched', async () => {
  const services = await renderMediaScreen(TREE);
  services.setPickedDirectory({ 'Photos/ada.jpg': 'image' });

  await pressButton('Add a photo folder');

  expect(await screen.findByText('1 of 2 matched')).toBeOnTheScreen();
});

test('a double tap on "Add a photo folder" opens one picker', async () => {
  const { files } = await renderMediaScreen(TREE);
  const pickDirectory = jest.spyOn(files, 'pickDirectory').mockReturnValue(new Promise(() => {}));

  await pressButton('Add a photo folder');
  await pressButton('Add a photo folder');

  expect(pickDirectory).toHaveBeenCalledTimes(1);
});

test('chosen files appear in the grid', async () => {
  const services = await renderMediaScreen(TREE);
  services.setPickedFiles({ 'ada.jpg': 'image' });

  await pressButton(/Choose files instead/);

  await waitForTiles(['At school']);
});

test('the missing list names the person and the path of a missing file', async () => {
  await renderMediaScreen(buildPhotoArchive(TREE, ['ada.jpg']));
  await screen.findByText('1 of 2 on this phone');

  await pressButton('See missing');

  expect(await screen.findByText('Ben Dale\nwill.pdf')).toBeVisible();
});

test('a newer export keeps the media of the earlier one', async () => {
  const services = await renderAppWithFile(ARCHIVE);
  await screen.findAllByTestId('photo', { includeHiddenElements: true });
  await pressTab('Home');
  await openFile(services, { people: { ...PEOPLE, cy: { name: 'Cy /Cole/' } } }, 'Newer.ged');
  await openMediaScreen();

  await pressButton('Keep these files');

  await waitForTiles(['At school', 'His will, document']);
});

test('an import that lacked space can be finished', async () => {
  const services = await renderMediaScreen(TREE);
  services.setFreeByteCount(1000);
  services.setPickedDirectory({ 'Photos/ada.jpg': 'x'.repeat(2000) });
  await pressButton('Add a photo folder');
  await screen.findByText(/more space/);
  services.setFreeByteCount(Infinity);
  services.setPickedDirectory({ 'Photos/ada.jpg': 'x'.repeat(2000) });

  await pressButton('Finish importing');

  await waitForTiles(['At school']);
});

test('a tree with only web addresses gets the steps to replace them', async () => {
  await renderMediaScreen({
    people: { ada: { lines: ['1 OBJE', '2 FILE https://example.com/a.jpg'] } },
  });

  expect(await screen.findByText('Download the tree with its photos')).toBeVisible();
});

test('the notice on Home about missing media stays dismissed after a restart', async () => {
  const services = await renderAppWithFile(TREE);
  await pressTab('Home');
  await screen.findByText(/^2 photos and documents of this tree are not/);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Dismiss' })[0]!);

  await restartApp(services);
  await openMediaScreen();
  await screen.findByText('0 of 2 on this phone');

  expect(screen.queryByText(/of this tree are not/, { includeHiddenElements: true })).toBeNull();
});

test('a cancelled import can be finished later', async () => {
  const services = await renderMediaScreen(TREE);
  const copy = Promise.withResolvers<void>();
  jest.spyOn(services.files, 'copyExternalFile').mockReturnValueOnce(copy.promise);
  services.setPickedDirectory({ 'Photos/ada.jpg': 'image', 'Photos/will.pdf': 'text' });
  await pressButton('Add a photo folder');
  await screen.findByText(/^Adding \d of 2 files/);

  await pressButton('Cancel');
  copy.reject(new Error('Interrupted'));

  expect(await screen.findByRole('button', { name: 'Finish importing' })).toBeVisible();
});
