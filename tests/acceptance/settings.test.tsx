import { screen, waitFor } from '@testing-library/react-native';

import { parseBackup } from '@/storage/backupFile';
import { UNDO_PERIOD_MS } from '@/stores/fileImport/createRecentFileManager';
import { DARK_PALETTE } from '@/theme/palettes';
import { ADA, BEN, createServicesWithNotes, readStoredNotes } from '@tests/support/annotatedFile';
import {
  createTestServices,
  injectFailure,
  type TestServices,
} from '@tests/support/createTestServices';
import { openFile, pressButton, pressTab, renderApp, restartApp } from '@tests/support/renderApp';

const STORED_NOTES = [['Cole.ged', 'Ada Cole', 'About Ada']];

let services: TestServices;

beforeEach(async () => {
  services = await createServicesWithNotes({ ada: 'About Ada' });
});

async function openSettings(appServices = services) {
  await renderApp(appServices);
  await navigateToSettings();
}

async function navigateToSettings() {
  await pressTab('More');
  await pressButton(/Settings/);
}

test('the theme persists after a restart', async () => {
  await openSettings();

  await pressButton('Dark');
  await restartApp(services);

  expect(await screen.findByText('Recent files')).toHaveStyle({ color: DARK_PALETTE.primary });
});

test('the theme applies to the keyboard and the other native controls', async () => {
  await openSettings();

  await pressButton('Dark');

  expect(services.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('clearing the recent files deletes their copies and keeps the notes', async () => {
  await openSettings();

  await pressButton(/Clear recent files/);

  await waitFor(() => expect(services.storedFiles.size).toBe(0), {
    timeout: 2 * UNDO_PERIOD_MS,
    interval: 1000,
  });
  expect(screen.getByText('No recent files')).toBeOnTheScreen();
  expect(await readStoredNotes(services)).toEqual(STORED_NOTES);
});

test('deleting the bookmarks and notes of the current file names the files that keep them', async () => {
  await renderApp(services);
  await openFile(services, { people: { I1: BEN, I2: ADA } }, 'Cole 2.ged');
  await pressButton('Bring over');
  await navigateToSettings();

  await pressButton(/Delete all bookmarks and notes/);
  expect(screen.getByText(/This other file keeps 1 note and 1 bookmark/)).toBeOnTheScreen();
  await pressButton('Delete');

  await screen.findByText('None in Cole 2.ged');
  expect(await readStoredNotes(services)).toEqual(STORED_NOTES);
});

test('the space that trees and photos take is shown', async () => {
  const [gedcomPath] = services.storedFiles.keys();
  services.storedFiles.set(
    gedcomPath.replace('tree.ged', 'images/1.jpg'),
    new Uint8Array(2.5 * 2 ** 20),
  );

  await openSettings();

  expect(await screen.findByText('1 KB')).toBeOnTheScreen();
  expect(screen.getByText('2.5 MB')).toBeOnTheScreen();
});

describe('deleting all app data', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton(/Delete all app data/);
  });

  test('removes every stored value, imported copy and temporary file', async () => {
    jest.mocked(services.files.deleteTemporaryFiles).mockClear();

    await pressButton('Delete everything');

    await screen.findByText('All app data deleted');
    expect([...services.storedValues.keys(), ...services.storedFiles.keys()]).toEqual([]);
    expect(services.files.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('can be cancelled', async () => {
    await pressButton('Cancel');

    expect(await readStoredNotes(services)).toEqual(STORED_NOTES);
  });

  test('reports a failure and still shows what is left', async () => {
    injectFailure(services.keyValueStorage, 'removeItems');

    await pressButton('Delete everything');

    await screen.findByText('Could not delete everything');
    expect(screen.getByText('1 note and 1 bookmark')).toBeOnTheScreen();
  });
});

test('a backup restores the notes on a new phone', async () => {
  await openSettings();
  await pressButton(/Back up notes and bookmarks/);
  await screen.findByText(/^Saved as “Goldbough backup/);
  await screen.unmount();
  const newPhone = createTestServices();
  newPhone.setPickedFile(services.savedFiles[0].bytes);

  await openSettings(newPhone);
  await pressButton(/Restore/);

  await screen.findByText('Restored 1 note and 1 bookmark');
  expect(await readStoredNotes(newPhone)).toEqual(STORED_NOTES);
});

test('a restore whose write fails is saved by "Try again"', async () => {
  await openSettings();
  await pressButton(/Back up notes and bookmarks/);
  await screen.findByText(/^Saved as “Goldbough backup/);
  await screen.unmount();
  const newPhone = createTestServices();
  newPhone.setPickedFile(services.savedFiles[0].bytes);
  await openSettings(newPhone);
  const restoreStorage = injectFailure(newPhone.keyValueStorage, 'setItems');
  await pressButton(/Restore/);
  await screen.findByText('Could not save');
  restoreStorage();

  await pressButton('Try again');

  expect(await readStoredNotes(newPhone)).toEqual(STORED_NOTES);
});

test('a backup can be sent through the share sheet', async () => {
  await openSettings();

  await pressButton(/Send a backup/);

  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
  expect(parseBackup(services.sharedFiles[0].bytes).people).toHaveLength(2);
});

test('a backup that cannot be sent is reported', async () => {
  injectFailure(services.sharing, 'shareFile');
  await openSettings();

  await pressButton(/Send a backup/);

  expect(await screen.findByText('Could not send the backup')).toBeOnTheScreen();
});

test('Restore asks before it restores what was deleted after the backup', async () => {
  await openSettings();
  await pressButton(/Back up notes and bookmarks/);
  await screen.findByText(/^Saved as “Goldbough backup/);
  await pressButton(/Delete all bookmarks and notes/);
  await pressButton('Delete');
  services.setPickedFile(services.savedFiles[0].bytes);

  await pressButton(/Restore/);
  await screen.findByText('Also restore 1 note and 1 bookmark that you deleted?');
  expect(await readStoredNotes(services)).toEqual([]);
  await pressButton('Restore deleted items');

  await screen.findByText('Restored 1 note and 1 bookmark');
  expect(await readStoredNotes(services)).toEqual(STORED_NOTES);
});

test('a backup that cannot be written is reported', async () => {
  injectFailure(services.sharing, 'saveFile');
  await openSettings();

  await pressButton(/Back up notes and bookmarks/);

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
});

test('a double tap on Restore opens one picker', async () => {
  const pickFile = jest.spyOn(services.files, 'pickFile').mockReturnValue(new Promise(() => {}));
  await openSettings();

  await pressButton(/Restore/);
  await pressButton(/Restore/);

  expect(pickFile).toHaveBeenCalledTimes(1);
});

test('restoring a file that is not a backup shows the cause', async () => {
  services.setPickedFile('Dear Ada');
  await openSettings();

  await pressButton(/Restore/);

  expect(await screen.findByText(/not a Goldbough backup/)).toBeOnTheScreen();
});
