import { act, screen } from '@testing-library/react-native';

import { createBackupFile } from '@/stores/annotations/backup';
import { launchStores } from '@tests/support/launchStores';
import { pressButton, renderApp } from '@tests/support/renderApp';

async function createBackupBytes() {
  const app = await launchStores();
  await app.saveNote(await app.openContent({ people: { ada: {} } }), 'ada', 'Ask Ben');
  return (await createBackupFile(app.stores, 'backup.json')).bytes;
}

async function receiveAndRestore(bytes: Uint8Array) {
  const services = await renderApp();
  await act(async () => services.sendIncomingFile(bytes, 'backup.json'));
  await screen.findByText('Restore this backup?');
  await pressButton('Restore');
}

test('an incoming backup is restored on request', async () => {
  await receiveAndRestore(await createBackupBytes());

  expect(await screen.findByText('Restored 1 note')).toBeOnTheScreen();
});

test('a truncated incoming backup is reported as a damaged backup', async () => {
  await receiveAndRestore((await createBackupBytes()).slice(0, -10));

  expect(await screen.findByText(/This backup is damaged/)).toBeOnTheScreen();
});
