import backup from '@tests/fixtures/storageFormat1/backup.json';
import device from '@tests/fixtures/storageFormat1/device.json';
import { createTestServices } from '@tests/support/createTestServices';
import { loadStores } from '@tests/support/launchStores';

import { getAnnotations } from './annotations/annotationStores';
import { restoreBackup } from './annotations/backup';
import { selectSettings } from './createSettingsStore';

// Release 1.0 wrote these fixtures. Never regenerate them: a later format needs a migration.
const { notes, bookmarks, dismissedDuplicates, homePeople } = backup;
const EXPECTED_ANNOTATIONS = { notes, bookmarks, dismissedDuplicates, homePeople };

function loadFixture() {
  const services = createTestServices();
  for (const [key, value] of Object.entries(device.storedValues))
    services.storedValues.set(key, value);
  for (const [path, text] of Object.entries(device.storedFiles))
    services.storedFiles.set(path, new TextEncoder().encode(text));
  return loadStores(services);
}

test('loads without a read problem', async () => {
  const { persistedStores } = await loadFixture();

  expect(persistedStores.map((store) => store.getState().readProblem).filter(Boolean)).toEqual([]);
});

test('loads every annotation with all of its fields', async () => {
  expect(getAnnotations(await loadFixture())).toMatchObject(EXPECTED_ANNOTATIONS);
});

test('loads the theme', async () => {
  expect(selectSettings((await loadFixture()).settings.getState()).theme).toBe('dark');
});

test('loads the file preferences', async () => {
  const { filePreferences } = await loadFixture();

  expect([...filePreferences.getState().records.values()]).toMatchObject(
    JSON.parse(device.storedValues.filePreferences).records,
  );
});

test('reopens the last file at its last focus', async () => {
  const { openFile, focus } = await loadFixture();

  await openFile.getState().handleLaunch();

  expect(openFile.getState().openFile?.fileName).toBe('Cole family.ged');
  expect(focus.getState().focusPerson?.fullName).toBe('Ida Cole');
});

test('restores the backup file', async () => {
  const services = createTestServices();
  const stores = await loadStores(services);
  services.setPickedFile(JSON.stringify(backup), 'backup.json');

  await restoreBackup(stores, services);

  expect(getAnnotations(stores)).toMatchObject(EXPECTED_ANNOTATIONS);
});
