import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { injectFailure } from '@tests/support/createTestServices';
import {
  openFile,
  pressButton,
  pressTab,
  renderAppWithFile,
  restartApp,
  waitForTreeTab,
} from '@tests/support/renderApp';

const ADA_TREE: TreeSpec = { people: { ada: { name: 'Ada /Cole/' } } };
const FILE_ROW = /family\.ged/;
const UNAVAILABLE_TEXT = 'File unavailable — choose again';

async function renderHomeWithFile() {
  const services = await renderAppWithFile(ADA_TREE);
  await pressTab('Home');
  return services;
}

test('a restart stays on Home and reopens the last file in the background', async () => {
  const services = await renderHomeWithFile();

  await restartApp(services);

  expect(await screen.findByRole('button', { name: FILE_ROW, selected: true })).toBeVisible();
});

test('the last-opened time advances while Home stays open', async () => {
  const services = await renderHomeWithFile();
  expect(screen.getByText(/Just now/)).toBeVisible();

  services.setCurrentDate(new Date(2026, 5, 15, 12, 7));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText(/7 min ago/)).toBeVisible();
});

test('tapping a row reopens its file', async () => {
  const services = await renderHomeWithFile();
  await openFile(services, { people: { ben: {} } }, 'other.ged');
  await pressTab('Home');

  await pressButton(FILE_ROW);

  await waitForTreeTab();
  await pressTab('People');
  expect(await screen.findByText('Ada Cole')).toBeVisible();
});

test('a row whose copy is missing is unavailable until the file is chosen again', async () => {
  const services = await renderHomeWithFile();
  services.storedFiles.clear();
  await restartApp(services);
  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeVisible();

  services.setPickedFile(ADA_TREE);
  await pressButton(FILE_ROW);

  await waitForTreeTab();
  await pressTab('Home');
  expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
});

describe('removal', () => {
  async function removeRow(name = FILE_ROW) {
    await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
  }

  test('lasts across a restart', async () => {
    const services = await renderHomeWithFile();

    await removeRow();

    await restartApp(services);
    expect(screen.getByText('What is a .ged file?')).toBeVisible();
  });

  test('can be undone, which reopens the file', async () => {
    await renderHomeWithFile();
    await removeRow();

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: FILE_ROW, selected: true })).toBeVisible();
  });

  test('of two files in a row is undone together', async () => {
    const services = await renderHomeWithFile();
    await openFile(services, { people: { ben: {} } }, 'other.ged');
    await pressTab('Home');
    await removeRow();
    await removeRow(/other\.ged/);
    expect(screen.getByText('Removed 2 files. Your notes are kept.')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /other\.ged/, selected: true })).toBeVisible();
    expect(screen.getByRole('button', { name: FILE_ROW })).toBeVisible();
  });

  test('keeps the bookmarks of the file', async () => {
    const services = await renderHomeWithFile();
    await pressTab('People');
    await pressButton('Bookmark Ada Cole');
    await pressTab('Home');

    await removeRow();

    await openFile(services, ADA_TREE);
    await pressTab('People');
    expect(
      await screen.findByRole('button', { name: 'Remove bookmark from Ada Cole' }),
    ).toBeVisible();
  });

  test('reports a failed save', async () => {
    const services = await renderHomeWithFile();
    injectFailure(services.keyValueStorage, 'setItems');
    injectFailure(services.keyValueStorage, 'removeItems');

    await removeRow();

    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  });
});
