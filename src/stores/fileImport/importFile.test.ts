import { strToU8, zipSync } from 'fflate';

import { searchIndex } from '@/domain/analysis/search/searchIndex';
import { MAX_FILE_BYTES } from '@/domain/gedcom/limits';
import { openBytes } from '@/services/FileService';
import { buildGedcomText, type TreeSpec } from '@tests/builders/buildGedcomText';
import { buildPhotoArchive } from '@tests/builders/buildPhotoArchive';
import { computeSha256 } from '@tests/support/createTestFileServices';
import { injectFailure } from '@tests/support/createTestServices';
import { launchStores, type LaunchedApp } from '@tests/support/launchStores';
import { shortenTimeSlices } from '@tests/support/shortenTimeSlices';

const ADA_TREE: TreeSpec = { people: { ada: {} } };
const BEN_TREE: TreeSpec = { people: { ben: {} } };
const ADA_HASH = computeSha256(buildGedcomText(ADA_TREE));

async function launchWithAdaFile() {
  const app = await launchStores();
  await app.importContent(ADA_TREE, 'ada.ged');
  return app;
}

describe('a valid file', () => {
  test('is copied under its content hash and listed with a relative path', async () => {
    const { services, getRecentFiles } = await launchWithAdaFile();

    const sourceUri = `imports/${ADA_HASH}/tree.ged`;
    expect([...services.storedFiles.keys()]).toEqual([sourceUri]);
    expect(getRecentFiles()).toMatchObject([{ contentHash: ADA_HASH, sourceUri }]);
  });

  test('keeps one row when it is imported again under another name', async () => {
    const app = await launchWithAdaFile();

    await app.importContent(ADA_TREE, 'renamed.ged');

    expect(app.getRecentFiles()).toMatchObject([{ fileName: 'renamed.ged' }]);
  });

  test('starts its search index', async () => {
    const loadIndex = jest.spyOn(searchIndex, 'load');

    const app = await launchWithAdaFile();

    expect(loadIndex.mock.lastCall?.[0]).toBe(app.getState().openFile?.tree);
  });

  test('does not load its existing copy into memory', async () => {
    const app = await launchWithAdaFile();
    const readFile = jest.spyOn(app.services.files, 'readFile');

    await app.importContent(ADA_TREE, 'ada.ged');

    expect(readFile).not.toHaveBeenCalledWith(`imports/${ADA_HASH}/tree.ged`);
  });

  test('replaces a corrupt copy', async () => {
    const app = await launchWithAdaFile();
    app.services.storedFiles.set(`imports/${ADA_HASH}/tree.ged`, strToU8('0 HEAD'));

    await app.importContent(ADA_TREE, 'ada.ged');

    expect((await launchStores(app.services)).getOpenFileName()).toBe('ada.ged');
  });
});

describe('an archive', () => {
  test('has the hash of the GEDCOM inside', async () => {
    const app = await launchStores();

    await app.importContent(zipSync({ 'My Tree.ged': strToU8(buildGedcomText(ADA_TREE)) }));

    expect(app.getState().openFile?.fileHash).toBe(ADA_HASH);
  });

  test('that the system does not name takes the name of its GEDCOM', async () => {
    const app = await launchStores();
    const bytes = zipSync({ 'export/Cole.ged': strToU8(buildGedcomText(ADA_TREE)) });
    const source = { ...openBytes({ fileName: '', bytes }), fileName: null };
    jest.spyOn(app.services.files, 'openExternalFile').mockResolvedValue(source);

    await app.importContent(bytes);

    expect(app.getOpenFileName()).toBe('Cole.ged');
  });
});

describe('a failed import', () => {
  test.each([
    ['notGedcom', 'Milk, eggs, flour'],
    ['empty', ''],
    ['noPeople', {}],
    ['tooLarge', new Uint8Array(MAX_FILE_BYTES + 1)],
    ['archiveWithoutGedcom', zipSync({ 'notes.txt': strToU8('Milk') })],
    ['archiveCorrupt', buildPhotoArchive(BEN_TREE).subarray(0, 60)],
  ])('reports %s and changes nothing', async (reason, content) => {
    const app = await launchWithAdaFile();
    const expectedValues = new Map(app.services.storedValues);

    await app.importContent(content, 'bad.ged');

    expect(app.getState().importFailure).toEqual({ fileName: 'bad.ged', reason });
    expect(app.getOpenFileName()).toBe('ada.ged');
    expect(app.services.storedValues).toEqual(expectedValues);
    expect(app.services.storedFiles.size).toBe(1);
  });

  test.each([
    ['openExternalFile', 'unreadable'],
    ['writeFile', 'copyNotSaved'],
  ] as const)('keeps the earlier data when %s fails', async (methodName, reason) => {
    const app = await launchWithAdaFile();
    injectFailure(app.services.files, methodName);

    await app.importContent(BEN_TREE, 'ben.ged');

    expect(app.getState().importFailure?.reason).toBe(reason);
    const restartedApp = await launchStores(app.services);
    expect(restartedApp.getRecentFiles()).toMatchObject([{ fileName: 'ada.ged' }]);
    expect(restartedApp.getOpenFileName()).toBe('ada.ged');
  });

  test('reports a hashing failure as a storage failure', async () => {
    const app = await launchStores();
    injectFailure(app.services.hashing, 'computeSha256');

    await app.importContent(ADA_TREE);

    expect(app.getState().importFailure?.reason).toBe('copyNotSaved');
  });

  test('closes its source', async () => {
    const app = await launchStores();

    await app.importContent('Milk, eggs, flour');

    expect(app.services.retainedUris).toEqual(new Set());
  });
});

test.each(['readFile', 'getFileUri', 'listDirectory'] as const)(
  'opens the file although %s fails',
  async (methodName) => {
    const app = await launchStores();
    injectFailure(app.services.files, methodName);

    await app.importContent(buildPhotoArchive(ADA_TREE, ['ada.jpg']), 'ada.gdz');

    expect(app.getOpenFileName()).toBe('ada.gdz');
  },
);

describe('during a parse', () => {
  const LARGE_FILE = `0 HEAD\n${'0 INDI\n1 NAME Ada /Cole/\n'.repeat(20_000)}0 TRLR\n`;

  /** Starts an import and resolves at its first progress report. */
  async function startLargeImport(app: LaunchedApp) {
    shortenTimeSlices();
    const completion = app.importContent(LARGE_FILE, 'large.ged');
    await new Promise<void>((resolve) => {
      app.stores.openFile.subscribe(({ activeImport }) => activeImport?.progress && resolve());
    });
    return { completion };
  }

  afterEach(() => jest.restoreAllMocks());

  test('cancelling keeps the open file and reports no failure', async () => {
    const app = await launchWithAdaFile();
    const { completion } = await startLargeImport(app);

    app.getState().cancelImport();
    await completion;

    expect(app.getState()).toMatchObject({ activeImport: null, importFailure: null });
    expect(app.getOpenFileName()).toBe('ada.ged');
    expect(app.getRecentFiles()).toHaveLength(1);
  });

  test('a second file replaces the first', async () => {
    const app = await launchStores();
    const { completion } = await startLargeImport(app);

    await Promise.all([app.importContent(BEN_TREE, 'ben.ged'), completion]);

    expect(app.getOpenFileName()).toBe('ben.ged');
    expect(app.getRecentFiles()).toMatchObject([{ fileName: 'ben.ged' }]);
    expect(app.services.storedFiles.size).toBe(1);
  });
});
