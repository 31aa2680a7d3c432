import { strToU8, zipSync } from 'fflate';

import { RESERVED_BYTE_COUNT } from '@/services/FileService';
import { buildGedcomText } from '@tests/builders/buildGedcomText';
import { buildMediaArchive } from '@tests/builders/buildPhotoArchive';
import { computeSha256 } from '@tests/support/createTestFileServices';
import { injectFailure } from '@tests/support/createTestServices';
import { launchStores, type LaunchedApp } from '@tests/support/launchStores';
import {
  buildMediaTree,
  listStoredMediaTexts,
  readCatalogTexts,
  waitForMedia,
} from '@tests/support/storedMedia';

const TEXTS = { 'media/ada.jpg': 'Ada', 'media/will.pdf': 'Will' };
const TREE = buildMediaTree(Object.keys(TEXTS));
const ARCHIVE = buildMediaArchive(TREE, TEXTS);

async function launchWithContent(content: Parameters<LaunchedApp['openContent']>[0]) {
  const app = await launchStores();
  await app.openContent(content);
  return { ...app, getMedia: app.stores.media.getState };
}

/** Imports `ARCHIVE`, and calls `interrupt` when its second file is about to be written. */
async function interruptImport(interrupt: (app: LaunchedApp) => void) {
  const app = await launchStores();
  const { files } = app.services;
  const { writeFileInParts } = files;
  jest
    .spyOn(files, 'writeFileInParts')
    .mockImplementationOnce(writeFileInParts)
    .mockImplementationOnce((...parameters) => {
      interrupt(app);
      return writeFileInParts(...parameters);
    });
  await app.importContent(ARCHIVE);
  return app;
}

const cancelImport = (app: LaunchedApp) => app.stores.media.getState().cancelImport();

describe('an archive', () => {
  test('has its images and documents after a restart', async () => {
    const { services } = await launchWithContent(ARCHIVE);

    expect(await readCatalogTexts(await launchStores(services))).toEqual(TEXTS);
  });

  test('opens its tree before any media file is written', async () => {
    const app = await launchStores();
    jest.spyOn(app.services.files, 'writeFileInParts').mockReturnValue(new Promise(() => {}));

    void app.importContent(ARCHIVE, 'ada.gdz');
    await new Promise<void>((resolve) => {
      app.stores.media.subscribe(({ activeImport }) => activeImport?.totalCount && resolve());
    });

    expect(app.getOpenFileName()).toBe('ada.gdz');
    expect(app.stores.media.getState().activeImport).toEqual({ storedCount: 0, totalCount: 2 });
  });

  test('keeps only the entries that the tree refers to', async () => {
    const app = await launchWithContent(buildMediaArchive(TREE, { ...TEXTS, 'b.jpg': 'Ben' }));

    expect(listStoredMediaTexts(app)).toEqual(['Ada', 'Will']);
  });

  test('is closed after the import', async () => {
    expect((await launchWithContent(ARCHIVE)).services.retainedUris).toEqual(new Set());
  });

  test('has its entries stored under generated names, whatever their paths', async () => {
    const path = '../../outside.JPG';
    const app = await launchWithContent(buildMediaArchive(buildMediaTree([path]), { [path]: 'A' }));

    expect(app.getMedia().catalog.get(path)).toMatch(/\/imports\/\w+\/images\/[\da-f-]+\.jpg$/);
  });

  test('stores an entry that takes several reads whole', async () => {
    const text = Array.from({ length: 30_000 }, (_, index) => computeSha256(`${index}`)).join('');
    const app = await launchWithContent(buildMediaArchive(TREE, { 'ada.jpg': text }));

    expect(listStoredMediaTexts(app).map(computeSha256)).toEqual([computeSha256(text)]);
  });

  test('skips and counts an entry that expands beyond its stated size', async () => {
    const archive = Buffer.from(ARCHIVE);
    const unpackedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(1, unpackedSizeOffset);

    const app = await launchWithContent(new Uint8Array(archive));

    expect(listStoredMediaTexts(app)).toEqual(['Ada']);
    expect(app.getMedia().failure).toEqual({
      reason: 'filesSkipped',
      skippedCounts: new Map([['archiveCorrupt', 1]]),
    });
  });

  test('reports an encrypted entry as unsupported', async () => {
    const archive = Buffer.from(ARCHIVE);
    const flagsOffset = archive.lastIndexOf('PK\x01\x02') + 8;
    archive.writeUInt16LE(1, flagsOffset);

    const app = await launchWithContent(new Uint8Array(archive));

    expect(app.getMedia().failure).toEqual({
      reason: 'filesSkipped',
      skippedCounts: new Map([['archiveUnsupported', 1]]),
    });
  });

  test('keeps its media when the same GEDCOM is opened without them', async () => {
    const app = await launchWithContent(ARCHIVE);

    await app.importContent(TREE);

    expect(await readCatalogTexts(app)).toEqual(TEXTS);
  });

  test('replaces a changed photo when it is zipped again', async () => {
    const app = await launchWithContent(ARCHIVE);

    await app.importContent(buildMediaArchive(TREE, { 'media/ada.jpg': 'Restored' }));

    expect(listStoredMediaTexts(app)).toEqual(['Restored', 'Will']);
  });

  test('keeps its photo when a later directory has only an equal file name', async () => {
    const app = await launchWithContent(ARCHIVE);
    app.services.setPickedDirectory({ 'holiday/ada.jpg': 'Someone else' });

    await app.getMedia().addDirectory();

    expect(await readCatalogTexts(app)).toEqual(TEXTS);
  });

  test('resolves relative paths from the directory of its GEDCOM', async () => {
    const archive = zipSync({
      'tree/tree.ged': strToU8(buildGedcomText(buildMediaTree(['ada.jpg']))),
      'tree/ada.jpg': strToU8('Large'),
      'tree/small/ada.jpg': strToU8('Small'),
    });

    expect(listStoredMediaTexts(await launchWithContent(archive))).toEqual(['Large']);
  });
});

describe('an interrupted import', () => {
  test('keeps what was stored, and counts the rest as unfinished after a restart', async () => {
    const { services } = await interruptImport(cancelImport);

    const { summary } = await waitForMedia(await launchStores(services));

    expect(summary).toMatchObject({ matchedCount: 1, unfinishedCount: 1 });
  });

  test('is finished without writing a stored file again', async () => {
    const app = await interruptImport(cancelImport);
    const writeFileInParts = jest.mocked(app.services.files.writeFileInParts).mockClear();
    app.services.setPickedFile(ARCHIVE);

    await app.stores.media.getState().finishImport();

    expect(await readCatalogTexts(app)).toEqual(TEXTS);
    expect(writeFileInParts).toHaveBeenCalledTimes(1);
  });

  test("takes no photo from another tree's archive that is picked to finish it", async () => {
    const app = await interruptImport(cancelImport);
    const otherTree = buildMediaTree(['media/will.pdf'], 'Ben /Roux/');
    app.services.setPickedFile(buildMediaArchive(otherTree, { 'media/will.pdf': 'Other' }));

    await app.stores.media.getState().finishImport();
    await app.openContent(TREE);

    expect(await readCatalogTexts(app)).toEqual({ 'media/ada.jpg': 'Ada' });
  });

  test('reports a disk that fills up', async () => {
    const app = await interruptImport(({ services }) => services.setFreeByteCount(0));

    expect(app.stores.media.getState()).toMatchObject({
      failure: { reason: 'notEnoughSpace' },
      summary: { matchedCount: 1, unfinishedCount: 1 },
    });
  });

  test('shows nothing in the tree that replaced it', async () => {
    let importing: Promise<void> | undefined;
    const app = await interruptImport(({ importContent }) => {
      importing = importContent(buildMediaTree(['media/ada.jpg'], 'Ben /Roux/'));
    });
    await importing;

    expect(await readCatalogTexts(app)).toEqual({});
  });

  test('does not outlast the deletion of all files', async () => {
    let deletion: Promise<void> | undefined;
    const { services } = await interruptImport(({ getState }) => {
      deletion = getState().deleteAllFiles();
    });
    await deletion;

    expect(services.storedFiles).toEqual(new Map());
  });
});

test('too little space is reported before any media file is written', async () => {
  const app = await launchStores();
  jest.spyOn(app.services.files, 'getFreeByteCount').mockResolvedValue(RESERVED_BYTE_COUNT + 5);

  await app.openContent(ARCHIVE);

  expect(app.stores.media.getState().failure).toEqual({
    reason: 'notEnoughSpace',
    requiredByteCount: 2,
  });
  expect(listStoredMediaTexts(app)).toEqual([]);
});

describe('a plain file', () => {
  test('counts its matched, missing and remote references', async () => {
    const references = [
      'C:\\Tree\\Ada\\1.jpg',
      'C:\\Tree\\Ben\\1.jpg',
      'https://example.com/1.jpg',
    ];
    const app = await launchWithContent(buildMediaTree(references));
    app.services.setPickedDirectory({ 'Ben/1.jpg': 'Ben' });

    await app.getMedia().addDirectory();

    expect(app.getMedia().summary).toEqual({
      localCount: 2,
      matchedCount: 1,
      missingPaths: ['C:\\Tree\\Ada\\1.jpg'],
      remoteCount: 1,
      unfinishedCount: 0,
    });
  });

  test('keeps apart the namesakes of a directory that have the same size and time', async () => {
    const texts = { 'Ada/1.jpg': 'Ada', 'Ben/1.jpg': 'Ben' };
    const app = await launchWithContent(buildMediaTree(Object.keys(texts)));
    app.services.setPickedDirectory(texts);

    await app.getMedia().addDirectory();

    expect(await readCatalogTexts(app)).toEqual(texts);
  });

  test('collects picked files from several selections', async () => {
    const app = await launchWithContent(TREE);
    app.services.setPickedFiles({ 'ada.jpg': 'Ada' });
    app.services.setPickedFiles({ 'will.pdf': 'Will' });

    await app.getMedia().addFiles();
    await app.getMedia().addFiles();

    expect(await readCatalogTexts(app)).toEqual(TEXTS);
  });

  test('releases every picked file', async () => {
    const app = await launchWithContent(TREE);
    app.services.setPickedFiles({ 'ada.jpg': 'Ada', 'other.jpg': 'Other' });

    await app.getMedia().addFiles();

    expect(app.services.retainedUris).toEqual(new Set());
  });

  test('changes nothing when the picker is cancelled', async () => {
    const app = await launchWithContent(TREE);

    expect(await app.getMedia().addDirectory()).toBe(false);
    expect(app.services.storedFiles.size).toBe(1);
  });

  test.each(['pickDirectory', 'listExternalDirectory'] as const)(
    'reports the directory as unreadable when %s fails',
    async (methodName) => {
      const app = await launchWithContent(TREE);
      app.services.setPickedDirectory(TEXTS);
      injectFailure(app.services.files, methodName);

      await app.getMedia().addDirectory();

      expect(app.getMedia().failure).toEqual({ reason: 'unreadable' });
    },
  );
});
