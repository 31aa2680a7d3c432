import { act, screen } from '@testing-library/react-native';

import * as totalsModule from '@/screens/statistics/Totals';
import { createTestServices } from '@tests/support/createTestServices';
import {
  pressButton,
  pressTab,
  renderApp,
  renderAppWithFile,
  waitForTreeTab,
} from '@tests/support/renderApp';

const ADA_TREE = { people: { ada: { name: 'Ada /Cole/' } } };

async function triggerRenderError() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(totalsModule, 'Totals').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await pressTab('More');
  await pressButton(/Statistics/);
  await screen.findByRole('heading', { name: 'Something went wrong' });
}

afterEach(() => jest.restoreAllMocks());

test('a render error offers a button that opens Home', async () => {
  await renderAppWithFile(ADA_TREE);
  await triggerRenderError();

  await pressButton('Go to Home');

  expect(await screen.findByText('Recent files')).toBeVisible();
});

test('the file stays open after a render error', async () => {
  await renderAppWithFile(ADA_TREE);
  await triggerRenderError();

  await pressButton('Go to Home');
  await pressTab('People');

  expect(await screen.findByText('Ada Cole')).toBeVisible();
});

test('the launch file is not imported again after a render error', async () => {
  const services = createTestServices();
  // The OS returns the same launch URL for the lifetime of the process.
  const launchFile = services.createExternalFile(ADA_TREE);
  jest.spyOn(services.incomingFiles, 'getLaunchFile').mockResolvedValue(launchFile);
  const openExternalFile = jest.spyOn(services.files, 'openExternalFile');
  await renderApp(services);
  await waitForTreeTab();
  await triggerRenderError();

  await pressButton('Go to Home');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(openExternalFile).toHaveBeenCalledTimes(1);
});
