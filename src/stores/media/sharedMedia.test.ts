import { strToU8 } from 'fflate';

import { buildMediaArchive } from '@tests/builders/buildPhotoArchive';
import { launchStores, type LaunchedApp } from '@tests/support/launchStores';
import {
  buildMediaTree,
  listStoredMediaTexts,
  readCatalogTexts,
  waitForMedia,
} from '@tests/support/storedMedia';

import { UNDO_PERIOD_MS } from '../fileImport/createRecentFileManager';
import { measureUsedSpace } from '../fileImport/measureUsedSpace';

const TEXTS = { 'media/ada.jpg': 'Ada', 'media/will.pdf': 'Will' };
const OLD_ARCHIVE = buildMediaArchive(buildMediaTree(Object.keys(TEXTS)), TEXTS);
const NEW_TREE = buildMediaTree(['D:\\New\\ada.jpg', 'D:\\New\\ben.jpg']);

async function launchWithNewerExport(content: Parameters<LaunchedApp['openContent']>[0]) {
  const app = await launchStores();
  await app.openContent(OLD_ARCHIVE, 'old.zip');
  await app.openContent(content, 'new.ged');
  return app;
}

async function launchWithKeptMedia() {
  const app = await launchWithNewerExport(NEW_TREE);
  await waitForMedia(app);
  await app.stores.media.getState().keepEarlierMedia();
  return app;
}

/** Marks the row as removed and restarts, which deletes the copy as the end of the Undo period does. */
async function removeTree(app: LaunchedApp, fileName: string) {
  const row = app.getRecentFiles().find((file) => file.fileName === fileName)!;
  await app.stores.recents.getState().saveRecentFile({ ...row, isRemoved: true });
  return launchStores(app.services);
}

describe('a newer export', () => {
  test('is offered the media of the earlier one', async () => {
    const { earlierExport } = await waitForMedia(await launchWithNewerExport(NEW_TREE));

    expect(earlierExport).toMatchObject({ fileName: 'old.zip', matchedCount: 1 });
  });

  test('shows the kept media', async () => {
    expect(await readCatalogTexts(await launchWithKeptMedia())).toEqual({
      'D:\\New\\ada.jpg': 'Ada',
    });
  });

  test("keeps no second export's media after a double tap", async () => {
    const app = await launchStores();
    await app.openContent(OLD_ARCHIVE, 'old.zip');
    await waitForMedia(app);
    await app.openContent(buildMediaArchive(buildMediaTree(['ben.jpg']), { 'ben.jpg': 'Ben' }));
    await waitForMedia(app);
    await app.openContent(NEW_TREE, 'new.ged');
    await waitForMedia(app);
    const { keepEarlierMedia } = app.stores.media.getState();

    await Promise.all([keepEarlierMedia(), keepEarlierMedia()]);

    expect(app.stores.media.getState().catalog.size).toBe(1);
  });

  test('takes no space for the kept media', async () => {
    expect(listStoredMediaTexts(await launchWithKeptMedia())).toEqual(['Ada', 'Will']);
  });

  test('stores only the changed entries of its archive', async () => {
    const texts = { 'export/ada.jpg': 'Ada', 'export/ben.jpg': 'Ben' };

    const app = await launchWithNewerExport(buildMediaArchive(NEW_TREE, texts));

    expect(listStoredMediaTexts(app)).toEqual(['Ada', 'Ben', 'Will']);
  });
});

test('a tree that shares few file names is offered nothing', async () => {
  const texts = { '1.jpg': 'A', '2.jpg': 'B', '3.jpg': 'C' };
  const app = await launchStores();
  await app.openContent(buildMediaArchive(buildMediaTree(Object.keys(texts)), texts));

  await app.openContent(buildMediaTree(['1.jpg', 'x.jpg', 'y.jpg']));

  expect((await waitForMedia(app)).earlierExport).toBeNull();
});

describe('removing the earlier tree', () => {
  test('keeps the media that the newer one uses', async () => {
    const app = await removeTree(await launchWithKeptMedia(), 'old.zip');

    expect(await readCatalogTexts(app)).toEqual({ 'D:\\New\\ada.jpg': 'Ada' });
  });

  test('deletes its other media', async () => {
    const app = await removeTree(await launchWithKeptMedia(), 'old.zip');

    expect(listStoredMediaTexts(app)).toEqual(['Ada']);
  });

  test('still counts the shared media as used space', async () => {
    const { services } = await removeTree(await launchWithKeptMedia(), 'old.zip');

    expect((await measureUsedSpace(services.files)).photoByteCount).toBeGreaterThan(0);
  });

  test('and then the newer one deletes everything', async () => {
    const app = await removeTree(await launchWithKeptMedia(), 'old.zip');

    expect((await removeTree(app, 'new.ged')).services.storedFiles).toEqual(new Map());
  });
});

test('an Undo period that ends during an import keeps the files that the import shares', async () => {
  const app = await launchStores();
  await app.openContent(OLD_ARCHIVE, 'old.zip');
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  app.getState().removeRecentFile(app.getRecentFiles()[0]!, { onDeleteFailure: jest.fn() });
  const timerIndex = setTimeoutSpy.mock.calls.findIndex(([, delay]) => delay === UNDO_PERIOD_MS);
  const [endUndoPeriod] = setTimeoutSpy.mock.calls[timerIndex]!;
  clearTimeout(setTimeoutSpy.mock.results[timerIndex]!.value);
  setTimeoutSpy.mockRestore();
  const { writeFile } = app.services.files;
  jest.spyOn(app.services.files, 'writeFile').mockImplementation(async (path, bytes) => {
    if (path.endsWith('manifest.json')) {
      endUndoPeriod();
      await new Promise((resolve) => setTimeout(resolve));
    }
    return writeFile(path, bytes);
  });

  await app.openContent(buildMediaArchive(NEW_TREE, { 'ada.jpg': 'Ada' }), 'new.zip');

  expect(await readCatalogTexts(app)).toEqual({ 'D:\\New\\ada.jpg': 'Ada' });
});

test('removing the newer tree keeps all media of the earlier one', async () => {
  const app = await removeTree(await launchWithKeptMedia(), 'new.ged');

  expect(listStoredMediaTexts(app)).toEqual(['Ada', 'Will']);
});

describe('photos that release 1.0.1 stored', () => {
  async function launchWithEarlierStorage() {
    const { services, openContent } = await launchStores();
    const { fileHash } = await openContent(buildMediaTree(['C:\\Tree\\ada.jpg']), 'old.zip');
    const manifest = [{ entryPath: 'export/media/ada.jpg', fileName: '0a1b.jpg' }];
    const directory = `imports/${fileHash}/images`;
    services.storedFiles.set(`${directory}/0a1b.jpg`, strToU8('Ada'));
    services.storedFiles.set(`${directory}/manifest.json`, strToU8(JSON.stringify(manifest)));
    return launchStores(services);
  }

  test('still show', async () => {
    expect(await readCatalogTexts(await launchWithEarlierStorage())).toEqual({
      'C:\\Tree\\ada.jpg': 'Ada',
    });
  });

  test('outlast a later import', async () => {
    const app = await launchWithEarlierStorage();
    app.services.setPickedFiles({ 'other.jpg': 'Other' });

    await app.stores.media.getState().addFiles();

    expect(await readCatalogTexts(app)).toEqual({ 'C:\\Tree\\ada.jpg': 'Ada' });
  });

  test('can be kept by a newer export', async () => {
    const app = await launchWithEarlierStorage();
    await app.openContent(NEW_TREE);
    await waitForMedia(app);

    await app.stores.media.getState().keepEarlierMedia();

    expect(await readCatalogTexts(await removeTree(app, 'old.zip'))).toEqual({
      'D:\\New\\ada.jpg': 'Ada',
    });
  });
});
