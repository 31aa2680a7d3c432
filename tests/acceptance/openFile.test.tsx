import { act, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { createTestServices, injectFailure } from '@tests/support/createTestServices';
import {
  openFile,
  pickFile,
  pressButton,
  pressTab,
  renderApp,
  renderAppWithFile,
  waitForTreeTab,
} from '@tests/support/renderApp';

const ADA_TREE: TreeSpec = { people: { I1: { name: 'Ada /Cole/' } } };
const BEN_TREE: TreeSpec = { people: { I1: { name: 'Ben /Roux/' } } };

test('acceptance check 1: a fresh install shows the open-file button and no recents', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Open a GEDCOM file' })).toBeVisible();
  expect(screen.getByText('What is a .ged file?')).toBeVisible();
  expect(screen.queryByText('Recent files')).toBeNull();
});

test('acceptance check 2: an opened file shows the Tree and is listed on Home', async () => {
  const children = Array.from({ length: 48 }, (_, index) => `child${index}`);

  await renderAppWithFile({ families: [{ husband: 'father', wife: 'mother', children }] });

  expect(screen.getByRole('heading', { name: 'Family' })).toBeVisible();
  await pressTab('Home');
  expect(screen.getByText('family.ged')).toBeVisible();
  expect(screen.getByText('50 people · GEDCOM 5.5.1 · Just now')).toBeVisible();
});

test('acceptance check 3: a 7.0 file shows its version and lists its people', async () => {
  await renderAppWithFile({ ...ADA_TREE, version: '7.0.14' });

  await pressTab('Home');
  expect(screen.getByText('1 person · GEDCOM 7.0 · Just now')).toBeVisible();
  await pressTab('People');
  expect(await screen.findByText('Ada Cole')).toBeVisible();
});

test('acceptance check 12: a file that is not GEDCOM shows an error and is not listed', async () => {
  const services = await renderAppWithFile(ADA_TREE);
  await pressTab('Home');

  await pickFile(services, 'Milk, eggs, flour', 'shopping.txt');

  expect(await screen.findByText('This is not a GEDCOM file')).toBeVisible();
  await pressButton('Close');
  expect(screen.getByText('family.ged')).toBeVisible();
  expect(screen.queryByText('shopping.txt')).toBeNull();
});

test('a file without people is refused, with the offer to choose another', async () => {
  const services = await renderApp();
  await pickFile(services, { people: {} });
  expect(await screen.findByText('No people found in this file')).toBeVisible();

  services.setPickedFile(ADA_TREE);
  await pressButton('Choose another file');

  expect(await screen.findByRole('heading', { name: 'Family' })).toBeVisible();
});

test('the sample tree is imported like any other file', async () => {
  await renderApp();

  await pressButton('Explore a sample tree');

  await waitForTreeTab();
  await pressTab('Home');
  expect(screen.getByText('Ashby family.gdz')).toBeVisible();
});

test('the help shows the export steps of the chosen program', async () => {
  await renderApp();
  await pressButton('How to get yours');

  await pressButton(/Gramps/);

  expect(screen.getByText(/Open the Family Trees menu/)).toBeVisible();
});

test('the progress screen can be cancelled', async () => {
  const services = await renderApp();
  jest.spyOn(services.files, 'openExternalFile').mockReturnValue(new Promise(() => {}));
  await pickFile(services, ADA_TREE, 'slow.ged');
  expect(await screen.findByText('Opening slow.ged…')).toBeVisible();

  await pressButton('Cancel');

  expect(screen.getByText('What is a .ged file?')).toBeVisible();
});

test('a file opens although its row cannot be saved', async () => {
  const services = await renderApp();
  injectFailure(services.keyValueStorage, 'setItems');

  await openFile(services, ADA_TREE);

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
});

describe('the picker', () => {
  test('offers all files after a cancel', async () => {
    const services = await renderApp();
    const showPicker = jest.spyOn(services.files, 'pickFile');
    await pressButton('Open a GEDCOM file');

    await pressButton('Show all files');

    expect(showPicker.mock.calls).toEqual([['gedcomTypes'], ['anyType']]);
  });

  test('falls back to any type when the filter fails', async () => {
    const services = await renderApp();
    const showPicker = jest.spyOn(services.files, 'pickFile');
    showPicker.mockRejectedValueOnce(new Error('Unsupported type'));

    await openFile(services, ADA_TREE);

    expect(showPicker).toHaveBeenLastCalledWith('anyType');
  });

  test('reports that it cannot open', async () => {
    const services = await renderApp();
    injectFailure(services.files, 'pickFile');

    await pressButton('Open a GEDCOM file');

    expect(await screen.findByText(/Could not open the file picker/)).toBeOnTheScreen();
  });
});

describe('an incoming file', () => {
  test('opens on a cold start', async () => {
    const services = createTestServices();
    services.setLaunchFile(ADA_TREE);

    await renderApp(services);

    await waitForTreeTab();
    await pressTab('People');
    expect(await screen.findByText('Ada Cole')).toBeVisible();
  });

  test('replaces the open file and closes its detail screens', async () => {
    const services = await renderAppWithFile(ADA_TREE);
    await pressTab('People');
    await pressButton(/(?<!Bookmark )Ada Cole/);

    await act(() => services.sendIncomingFile(BEN_TREE));

    await waitForTreeTab();
    expect(screen.queryByText('Ada Cole', { includeHiddenElements: true })).toBeNull();
    await pressTab('People');
    expect(await screen.findByText('Ben Roux')).toBeVisible();
  });
});
