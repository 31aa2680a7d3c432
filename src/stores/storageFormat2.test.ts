import { parseBackup } from '@/storage/backupFile';
import { parseGedcomText } from '@tests/builders/buildTree';
import backup from '@tests/fixtures/storageFormat2/backup.json';
import device from '@tests/fixtures/storageFormat2/device.json';
import { readStoredAnnotations } from '@tests/support/annotatedFile';
import { computeSha256 } from '@tests/support/createTestFileServices';
import { createTestServices, type TestServices } from '@tests/support/createTestServices';
import { launchStores, loadStores } from '@tests/support/launchStores';
import { loadDeviceFixture } from '@tests/support/loadDeviceFixture';

import { restoreBackup } from './annotations/restoreBackup';

// The first release with format 2 wrote these fixtures. Never regenerate them. They hold two
// exports, a merged note, a manual link, a skipped person and a deleted bookmark.
const FILES = Object.values(device.storedFiles).map((text) => ({
  fileHash: computeSha256(text),
  tree: parseGedcomText(text),
}));
const MERGED_NOTE = { 'Hélène Marchand': 'Née à Lyon?\n\nAsk the archives.' };
const SHARED_FLAGS = { home: 'Ada Cole', pairs: ['Ada Cole / Ida Cole'] };
const EXPECTED_ANNOTATIONS = [
  {
    notes: { ...MERGED_NOTE, 'Tom Howard': 'A lodger in 1891.' },
    bookmarks: ['Hugh Cole', 'Zoe Roux'],
    ...SHARED_FLAGS,
  },
  {
    notes: { ...MERGED_NOTE, 'Thomas Howard': 'A lodger in 1891.' },
    bookmarks: ['Hugh Cole'],
    ...SHARED_FLAGS,
  },
];

function readBothExports(services: TestServices) {
  return Promise.all(FILES.map((file) => readStoredAnnotations(services, file)));
}

test('loads without a read problem', async () => {
  const { persistedStores } = await loadStores(loadDeviceFixture(device));

  expect(persistedStores.map((store) => store.getState().readProblem).filter(Boolean)).toEqual([]);
});

test('shows every annotation in each linked file', async () => {
  expect(await readBothExports(loadDeviceFixture(device))).toEqual(EXPECTED_ANNOTATIONS);
});

test('reopens the last file at its last focus', async () => {
  const { stores, getState } = await launchStores(loadDeviceFixture(device));

  expect(getState().openFile?.fileHash).toBe(FILES[1].fileHash);
  expect(stores.focus.getState().focusPerson?.fullName).toBe('Ada Cole');
});

test('keeps a skipped person skipped', async () => {
  const { planLinks, getState } = await launchStores(loadDeviceFixture(device));

  const items = await planLinks(getState().openFile!);

  expect(items.filter(({ status }) => status !== 'linked')).toMatchObject([
    { status: 'skipped', fingerprint: { fullName: 'Zoe Roux' } },
  ]);
});

test('restores the backup file', async () => {
  const services = createTestServices();
  const bytes = new TextEncoder().encode(JSON.stringify(backup));

  await restoreBackup(await loadStores(services), parseBackup(bytes));

  expect(await readBothExports(services)).toEqual(EXPECTED_ANNOTATIONS);
});
