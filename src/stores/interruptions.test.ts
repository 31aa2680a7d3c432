import { buildExport } from '@tests/builders/buildExport';
import { readStoredAnnotations } from '@tests/support/annotatedFile';
import type { TestServices } from '@tests/support/createTestServices';
import { interruptRun, type Interruption } from '@tests/support/interruptRun';
import { launchStores, type LaunchedApp } from '@tests/support/launchStores';

const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880' };
const BEN = { name: 'Ben /Cole/', birthDate: '9 JUL 1882' };
const OLD_EXPORT = { people: { I1: ADA, I2: BEN } };
const NEW_EXPORT = { people: { I1: BEN, I2: ADA } };

async function createServicesWithEarlierRun() {
  const app = await launchStores();
  const file = await app.openContent(OLD_EXPORT, 'old.ged');
  await app.saveNote(file, 'I1', 'About Ada');
  await app.toggleBookmark(file, 'I2');
  return app.services;
}

/** Opens a newer export, accepts its carry-over offer and writes a note. */
async function runWorkflow(services: TestServices) {
  const app = await launchStores(services);
  await app.importContent(NEW_EXPORT, 'new.ged');
  if (app.getOpenFileName() !== 'new.ged') return;
  const openFile = app.getState().openFile!;
  await app.acceptMatches(openFile);
  await app.saveNote(openFile, 'I1', 'About Ben');
}

/** Returns the services after the run, or null when the workflow has no call at `callIndex`. */
async function interruptWorkflow(interruption: Interruption, callIndex: number) {
  const services = await createServicesWithEarlierRun();
  return (await interruptRun(services, interruption, callIndex, runWorkflow)) ? services : null;
}

async function listReopenableFileNames(app: LaunchedApp) {
  const fileNames = [];
  for (const file of app.getRecentFiles()) {
    await app.getState().reopenFile(file);
    if (!app.getState().importFailure) fileNames.push(file.fileName);
  }
  return fileNames;
}

describe.each<Interruption>(['failure', 'crash'])('a %s at any storage or file call', (kind) => {
  let interruptedRuns: TestServices[];

  beforeEach(async () => {
    expect.hasAssertions();
    interruptedRuns = [];
    let services = await interruptWorkflow(kind, 0);
    while (services) {
      interruptedRuns.push(services);
      services = await interruptWorkflow(kind, interruptedRuns.length);
    }
  });

  test('keeps the earlier annotations', async () => {
    for (const services of interruptedRuns) {
      expect(await readStoredAnnotations(services, buildExport(OLD_EXPORT))).toMatchObject({
        notes: { 'Ada Cole': 'About Ada' },
        bookmarks: ['Ben Cole'],
      });
    }
  });

  test('keeps the earlier file', async () => {
    for (const services of interruptedRuns) {
      expect(await listReopenableFileNames(await launchStores(services))).toContain('old.ged');
    }
  });

  test('lets a repetition reach the result of an uninterrupted run', async () => {
    for (const services of interruptedRuns) {
      await runWorkflow(services);

      expect(await readStoredAnnotations(services, buildExport(NEW_EXPORT))).toMatchObject({
        notes: { 'Ada Cole': 'About Ada', 'Ben Cole': 'About Ben' },
        bookmarks: ['Ben Cole'],
      });
    }
  });
});
