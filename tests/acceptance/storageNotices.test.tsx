import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createTestServices, injectFailure } from '@tests/support/createTestServices';
import { loadStores } from '@tests/support/launchStores';
import { pressButton, pressTab, renderApp, renderAppWithFile } from '@tests/support/renderApp';
import { changeAppState } from '@tests/support/systemEvents';

test('corrupt JSON gives a notice, and the app starts empty', async () => {
  const services = createTestServices();
  services.storedValues.set('recentFiles', '{broken');

  await renderApp(services);

  expect(screen.getByText('Some saved data was damaged and could not be read.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open a GEDCOM file' })).toBeOnTheScreen();
});

test('the notice of a read error disappears after a successful retry', async () => {
  const services = createTestServices();
  const restoreReads = injectFailure(services.keyValueStorage, 'getItems');
  await renderApp(services);
  await screen.findByText(/could not be read/);
  restoreReads();

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText(/could not be read/)).toBeNull());
});

test('a bookmark beyond the size limit of a value gives the cause', async () => {
  const uidLines = Array.from({ length: 2000 }, (_, index) => `1 _UID ${'X'.repeat(1000)}${index}`);
  await renderAppWithFile(
    ['0 HEAD', '0 @I1@ INDI', '1 NAME Ada /Cole/', ...uidLines, '0 TRLR'].join('\n'),
  );
  await pressTab('People');

  await pressButton('Bookmark Ada Cole');

  expect(await screen.findByText(/^Could not save.+too large/)).toBeOnTheScreen();
});

test('a failed write is reported above a modal', async () => {
  const services = await renderAppWithFile({ people: { ada: { name: 'Ada /Cole/' } } });
  await pressButton('Find a person');
  injectFailure(services.keyValueStorage, 'setItems');

  await pressButton('Bookmark Ada Cole');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
});

test('a failed write is repeated when the app goes to the background', async () => {
  const services = await renderAppWithFile({ people: { ada: { name: 'Ada /Cole/' } } });
  await pressTab('People');
  const restoreWrites = injectFailure(services.keyValueStorage, 'setItems');
  await pressButton('Bookmark Ada Cole');
  await screen.findByText('Could not save');
  restoreWrites();

  await changeAppState('background');

  expect((await loadStores(services)).annotations.getState().records.size).toBe(1);
});

if (Platform.OS === 'ios') {
  test('VoiceOver announces a notice', async () => {
    const services = createTestServices();
    injectFailure(services.keyValueStorage, 'getItems');

    await renderApp(services);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Some saved data could not be read. Nothing has been deleted.',
      { queue: true },
    );
  });
}
