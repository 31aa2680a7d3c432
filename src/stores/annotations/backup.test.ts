import type { Annotations } from '@/storage/schemas';
import { buildAnnotations, buildBookmark, buildNote } from '@tests/builders/buildAnnotations';
import { createTestServices, injectFailure } from '@tests/support/createTestServices';
import { loadStores } from '@tests/support/launchStores';

import { addAnnotations, getAnnotations } from './annotationStores';
import { createBackupFile, restoreBackup } from './backup';

const NOTE = buildNote('@I1@', 'Запись о крещении');

async function createDevice(annotations: Partial<Annotations> = {}) {
  const services = createTestServices();
  const stores = await loadStores(services);
  await addAnnotations(stores, buildAnnotations(annotations));
  return {
    services,
    stores,
    restoreText(text: string) {
      services.setPickedFile(text, 'backup.json');
      return restoreBackup(stores, services);
    },
    readStoredAnnotations: async () => getAnnotations(await loadStores(services)),
  };
}

function buildBackupText(fields: object) {
  return JSON.stringify({
    format: 'goldbough-backup',
    version: 1,
    ...buildAnnotations({}),
    ...fields,
  });
}

test('a backup restores its annotations on another device', async () => {
  const annotations = buildAnnotations({ notes: [NOTE], bookmarks: [buildBookmark('@I2@')] });
  const oldDevice = await createDevice(annotations);
  const newDevice = await createDevice();

  const { bytes } = await createBackupFile(oldDevice.stores, 'backup.json');
  await newDevice.restoreText(new TextDecoder().decode(bytes));

  expect(await newDevice.readStoredAnnotations()).toEqual(annotations);
});

test('no backup is created while the storage is unreadable', async () => {
  const { services } = await createDevice({ notes: [NOTE] });
  injectFailure(services.keyValueStorage, 'getItems');

  await expect(createBackupFile(await loadStores(services), 'backup.json')).rejects.toThrow(
    'unreadable',
  );
});

test('restoring keeps the records that the backup lacks', async () => {
  const device = await createDevice({ notes: [NOTE] });
  const restoredNote = buildNote('@I2@', 'Restored');

  await device.restoreText(buildBackupText({ notes: [restoredNote] }));

  expect((await device.readStoredAnnotations()).notes).toEqual([NOTE, restoredNote]);
});

test('restoring twice keeps both texts of a differing note, once each', async () => {
  const device = await createDevice({ notes: [buildNote('@I1@', 'Current')] });
  const backupText = buildBackupText({ notes: [buildNote('@I1@', 'Restored')] });

  await device.restoreText(backupText);
  await device.restoreText(backupText);

  expect((await device.readStoredAnnotations()).notes).toMatchObject([
    { text: 'Current\n\nRestored' },
  ]);
});

test.each([
  ['a GEDCOM file', '0 HEAD\n0 TRLR', 'notABackup'],
  ['unrelated JSON', '{"version":1,"notes":[]}', 'notABackup'],
  ['a truncated backup', buildBackupText({ notes: [NOTE] }).slice(0, 90), 'corrupt'],
  ['one invalid record', buildBackupText({ notes: [NOTE, { text: 3 }] }), 'corrupt'],
  [
    'an id that contradicts its xref',
    buildBackupText({ notes: [{ ...NOTE, xref: '@I9@' }] }),
    'corrupt',
  ],
  ['a newer version', buildBackupText({ version: 2, notes: [NOTE] }), 'newerVersion'],
])('refuses %s and changes nothing', async (_description, text, problem) => {
  const device = await createDevice();

  expect(await device.restoreText(text)).toEqual({ status: 'refused', problem });
  expect(device.services.storedValues.size).toBe(0);
});

test('reports a backup file that cannot be read', async () => {
  const device = await createDevice();
  injectFailure(device.services.files, 'readExternalFile');

  expect(await device.restoreText(buildBackupText({}))).toEqual({
    status: 'refused',
    problem: 'unreadable',
  });
});
