import { parseBackup } from '@/storage/backupFile';
import { parseGedcomText } from '@tests/builders/buildTree';
import backup from '@tests/fixtures/storageFormat1/backup.json';
import device from '@tests/fixtures/storageFormat1/device.json';
import { readStoredAnnotations } from '@tests/support/annotatedFile';
import { computeSha256 } from '@tests/support/createTestFileServices';
import { createTestServices, injectFailure } from '@tests/support/createTestServices';
import { interruptRun, type Interruption } from '@tests/support/interruptRun';
import { launchStores, loadStores } from '@tests/support/launchStores';
import { loadDeviceFixture } from '@tests/support/loadDeviceFixture';

import { countAllAnnotations } from './annotations/countAnnotations';
import { restoreBackup } from './annotations/restoreBackup';
import { selectSettings } from './createSettingsStore';

// Release 1.0 wrote these fixtures. Never regenerate them.
const [GEDCOM_TEXT] = Object.values(device.storedFiles);
const FILE = { fileHash: computeSha256(GEDCOM_TEXT), tree: parseGedcomText(GEDCOM_TEXT) };
const BACKUP = parseBackup(new TextEncoder().encode(JSON.stringify(backup)));
const EXPECTED_ANNOTATIONS = {
  notes: {
    'Hélène Marchand': 'Née à Lyon?\nAsk the archives.',
    'Ada Cole': 'Order the birth certificate.',
  },
  bookmarks: ['Hugh Cole'],
  home: 'Ada Cole',
  pairs: ['Ada Cole / Ida Cole'],
};

const loadFixture = () => loadStores(loadDeviceFixture(device));
const createLaterExport = (number: number) => `${GEDCOM_TEXT}${'\n'.repeat(number)}`;

test('loads without a read problem', async () => {
  const { persistedStores } = await loadFixture();

  expect(persistedStores.map((store) => store.getState().readProblem).filter(Boolean)).toEqual([]);
});

test('shows every annotation in its file', async () => {
  expect(await readStoredAnnotations(loadDeviceFixture(device), FILE)).toEqual(
    EXPECTED_ANNOTATIONS,
  );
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
  const { stores, getOpenFileName } = await launchStores(loadDeviceFixture(device));

  expect(getOpenFileName()).toBe('Cole family.ged');
  expect(stores.focus.getState().focusPerson?.fullName).toBe('Ida Cole');
});

test('restores the backup file', async () => {
  const services = createTestServices();

  await restoreBackup(await loadStores(services), BACKUP);

  expect(await readStoredAnnotations(services, FILE)).toEqual(EXPECTED_ANNOTATIONS);
});

test('adds nothing from the backup file to the migrated data', async () => {
  const { added } = await restoreBackup(await loadFixture(), BACKUP);

  expect(added).toEqual({ noteCount: 0, bookmarkCount: 0, pairCount: 0, homeCount: 0 });
});

describe('the migration', () => {
  test('removes the annotation keys of format 1', async () => {
    const services = loadDeviceFixture(device);

    await loadStores(services);

    const keyNames = [...services.storedValues.keys()].map((key) => key.split(':')[0]);
    expect(new Set(keyNames)).toEqual(
      new Set(['settings', 'recentFiles', 'filePreferences', 'knownFiles', 'person']),
    );
  });

  test.each<Interruption>(['failure', 'crash'])('resumes after a %s at any call', async (kind) => {
    const expectedServices = loadDeviceFixture(device);
    await loadStores(expectedServices);

    for (let callIndex = 0, isInterrupted = true; isInterrupted; callIndex += 1) {
      const services = loadDeviceFixture(device);
      isInterrupted = await interruptRun(services, kind, callIndex, loadStores);
      await loadStores(services);

      expect(services.storedValues).toEqual(expectedServices.storedValues);
    }
  });

  test('is a read error when it cannot write, and keeps the values of format 1', async () => {
    const services = loadDeviceFixture(device);
    injectFailure(services.keyValueStorage, 'setItems');

    const { annotations } = await loadStores(services);

    expect(annotations.getState().readProblem).toBe('readError');
    expect(Object.fromEntries(services.storedValues)).toEqual(device.storedValues);
  });

  test('moves a corrupt value to a backup key and reports it', async () => {
    const services = loadDeviceFixture(device);
    services.storedValues.set('bookmarks', '{broken');

    const { annotations } = await loadStores(services);

    expect(annotations.getState().readProblem).toBe('corrupt');
    expect([...services.storedValues]).toContainEqual([
      expect.stringMatching(/^backup:.+:bookmarks$/),
      '{broken',
    ]);
  });
});

describe('with a copy of each annotation for a second export', () => {
  /** Adds the annotations of the fixture again, as its carry-over to another file stored them. */
  async function launchWithCopies() {
    const services = loadDeviceFixture(device);
    const copyHash = computeSha256(createLaterExport(1));
    for (const [key, value] of Object.entries(device.storedValues)) {
      if (['settings', 'recentFiles', 'filePreferences'].includes(key)) continue;
      const copyKey = key.replace(FILE.fileHash, copyHash);
      const records = [
        ...(copyKey === key ? JSON.parse(value).records : []),
        ...JSON.parse(value.replaceAll(FILE.fileHash, copyHash)).records,
      ];
      services.storedValues.set(copyKey, JSON.stringify({ version: 1, records }));
    }
    return launchStores(services);
  }

  test('a third export is offered each note once', async () => {
    const app = await launchWithCopies();

    await app.openContent(createLaterExport(2));

    expect(app.getOffer()?.counts).toMatchObject({ noteCount: 2, pairCount: 1, homeCount: 1 });
  });

  test('the copies collapse when they meet', async () => {
    const app = await launchWithCopies();
    const file = await app.openContent(createLaterExport(2));

    await app.acceptMatches(file);

    const { records } = (await loadStores(app.services)).annotations.getState();
    expect(countAllAnnotations(records)).toMatchObject({ noteCount: 2, pairCount: 1 });
    expect((await readStoredAnnotations(app.services, file)).notes).toEqual(
      EXPECTED_ANNOTATIONS.notes,
    );
  });
});

test('a manual assignment counts as a match', async () => {
  const services = loadDeviceFixture(device);
  const [bookmark] = backup.bookmarks;
  const fingerprint = { ...bookmark.fingerprint, fullName: 'Unknown', spouseNames: [] };
  const records = [{ ...bookmark, fileHash: 'ab'.repeat(32), xref: '@I9@', fingerprint }];
  services.storedValues.set('bookmarks', JSON.stringify({ version: 1, records }));
  const app = await launchStores(services);

  const items = await app.planLinks(app.getState().openFile!);

  expect(items.find(({ status }) => status === 'matched')?.target?.xref).toBe('@I1@');
});
