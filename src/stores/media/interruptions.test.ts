import { buildMediaArchive } from '@tests/builders/buildPhotoArchive';
import type { TestServices } from '@tests/support/createTestServices';
import { interruptRun, type Interruption } from '@tests/support/interruptRun';
import { launchStores } from '@tests/support/launchStores';
import { buildMediaTree, listStoredMediaTexts, readCatalogTexts } from '@tests/support/storedMedia';

const KEPT_TEXTS = { 'ada.jpg': 'Ada' };
const OLD_TEXTS = { ...KEPT_TEXTS, 'old.jpg': 'Old' };
const NEW_TEXTS = { ...KEPT_TEXTS, 'ben.jpg': 'Ben', 'will.pdf': 'Will' };
const OLD_TREE = buildMediaTree(Object.keys(OLD_TEXTS));
const NEW_TREE = buildMediaTree(Object.keys(NEW_TEXTS));

async function createServicesWithOldTree() {
  const app = await launchStores();
  await app.openContent(buildMediaArchive(OLD_TREE, OLD_TEXTS), 'old.zip');
  return app.services;
}

/** Imports a newer archive that shares one photo and lacks a document, then adds the document. */
async function runImports(services: TestServices) {
  const app = await launchStores(services);
  await app.importContent(buildMediaArchive(NEW_TREE, { ...KEPT_TEXTS, 'ben.jpg': 'Ben' }));
  services.setPickedDirectory({ 'will.pdf': 'Will' });
  await app.stores.media.getState().addDirectory();
  return app;
}

async function reimportOldTree(services: TestServices) {
  const app = await launchStores(services);
  await app.importContent(buildMediaArchive(OLD_TREE, KEPT_TEXTS));
  services.setPickedDirectory(KEPT_TEXTS);
  await app.stores.media.getState().addDirectory();
}

async function createServicesWithRemovedTree() {
  const app = await runImports(await createServicesWithOldTree());
  const row = app.getRecentFiles().find(({ fileName }) => fileName === 'old.zip')!;
  await app.stores.recents.getState().saveRecentFile({ ...row, isRemoved: true });
  return app.services;
}

/** Returns the services after `run` was interrupted at each of its calls. */
async function interruptAtEachCall(
  interruption: Interruption,
  createServices: () => Promise<TestServices>,
  run: (services: TestServices) => Promise<unknown>,
) {
  const runs: TestServices[] = [];
  let services = await createServices();
  while (await interruptRun(services, interruption, runs.length, run)) {
    runs.push(services);
    services = await createServices();
  }
  return runs;
}

async function openAndReadTexts(services: TestServices, tree: typeof OLD_TREE) {
  const app = await launchStores(services);
  await app.openContent(tree);
  return readCatalogTexts(app);
}

beforeEach(() => expect.hasAssertions());

describe.each<Interruption>(['failure', 'crash'])('a %s at any call', (kind) => {
  test("of an import keeps the earlier tree's media", async () => {
    for (const services of await interruptAtEachCall(kind, createServicesWithOldTree, runImports))
      expect(await openAndReadTexts(services, OLD_TREE)).toEqual(OLD_TEXTS);
  });

  test('of an import lets a repetition store each file once', async () => {
    for (const services of await interruptAtEachCall(kind, createServicesWithOldTree, runImports)) {
      const app = await runImports(services);

      expect(await readCatalogTexts(app)).toEqual(NEW_TEXTS);
      expect(listStoredMediaTexts(app)).toEqual(['Ada', 'Ben', 'Old', 'Will']);
    }
  });

  test("of a further import keeps the tree's own media", async () => {
    for (const services of await interruptAtEachCall(
      kind,
      createServicesWithOldTree,
      reimportOldTree,
    ))
      expect(await openAndReadTexts(services, OLD_TREE)).toEqual(OLD_TEXTS);
  });

  test('of a removal keeps the media that another tree uses', async () => {
    for (const services of await interruptAtEachCall(
      kind,
      createServicesWithRemovedTree,
      launchStores,
    ))
      expect(await openAndReadTexts(services, NEW_TREE)).toEqual(NEW_TEXTS);
  });
});

test('a disk that is full at any point lets a repetition finish', async () => {
  for (let freeByteCount = 0; freeByteCount < 1000; freeByteCount += 20) {
    const services = await createServicesWithOldTree();
    services.setFreeByteCount(freeByteCount);
    // Other apps can use up the space after it is checked.
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(Infinity);
    await runImports(services);
    services.setFreeByteCount(Infinity);

    expect(await readCatalogTexts(await runImports(services))).toEqual(NEW_TEXTS);
    expect(await openAndReadTexts(services, OLD_TREE)).toEqual(OLD_TEXTS);
  }
});
