import { parseBackup } from '@/storage/backupFile';
import { launchStores, loadStores, type LaunchedApp } from '@tests/support/launchStores';

import { createBackupFile } from './annotations/backup';
import { restoreBackup } from './annotations/restoreBackup';
import type { Stores } from './createStores';
import { deleteAllAppData } from './deleteAllAppData';

const CHOICE = { kind: 'town', town: { fullName: 'Clun', latitude: 52, longitude: -3 } } as const;

let app: LaunchedApp;

beforeEach(async () => {
  app = await launchStores();
  await app.stores.placeChoices.getState().savePlaceChoice('mill end', CHOICE);
});

function getChoice({ placeChoices }: Stores) {
  return placeChoices.getState().records.get('mill end')?.choice;
}

async function createBackup() {
  const { bytes } = await createBackupFile(app.stores, 'backup.json');
  app.services.setCurrentDate(new Date(2027, 0, 1));
  return parseBackup(bytes);
}

test('a choice persists across a restart', async () => {
  expect(getChoice(await loadStores(app.services))).toEqual(CHOICE);
});

test('a backup restores a choice on another device', async () => {
  const device = await launchStores();

  const report = await restoreBackup(device.stores, await createBackup());

  expect(report.added.placeChoiceCount).toBe(1);
  expect(getChoice(await loadStores(device.services))).toEqual(CHOICE);
});

test('a backup does not replace a newer choice', async () => {
  const backup = await createBackup();
  await app.stores.placeChoices.getState().savePlaceChoice('mill end', { kind: 'removed' });

  await restoreBackup(app.stores, backup, 'restoreDeleted');

  expect(getChoice(app.stores)).toEqual({ kind: 'removed' });
});

test('a restore reports an undone choice as left out', async () => {
  const backup = await createBackup();
  await app.stores.placeChoices.getState().savePlaceChoice('mill end', { kind: 'automatic' });

  const report = await restoreBackup(app.stores, backup);

  expect(report.omitted.placeChoiceCount).toBe(1);
});

test('deleting all app data deletes the choices', async () => {
  await deleteAllAppData(app.stores, app.services.keyValueStorage);

  expect(getChoice(await loadStores(app.services))).toBeUndefined();
});
