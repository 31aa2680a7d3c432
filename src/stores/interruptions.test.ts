import type { TestServices } from '@tests/support/createTestServices';
import { launchStores, loadStores, type LaunchedApp } from '@tests/support/launchStores';

import { getAnnotations } from './annotations/annotationStores';
import { applyCarryOver } from './carryOver/applyCarryOver';
import { findCarryOverOffer } from './carryOver/findCarryOverOffer';

const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880' };
const BEN = { name: 'Ben /Cole/', birthDate: '9 JUL 1882' };
const EARLIER_ANNOTATIONS = ['old.ged, Ada Cole: About Ada', 'old.ged, Ben Cole: bookmark'];
const ALL_ANNOTATIONS = [
  'new.ged, Ada Cole: About Ada',
  'new.ged, Ben Cole: About Ben',
  'new.ged, Ben Cole: bookmark',
  ...EARLIER_ANNOTATIONS,
];

async function createServicesWithEarlierRun() {
  const app = await launchStores();
  const file = await app.openContent({ people: { I1: ADA, I2: BEN } }, 'old.ged');
  await app.saveNote(file, 'I1', 'About Ada');
  await app.toggleBookmark(file, 'I2');
  return app.services;
}

/** Opens a newer export, accepts its carry-over offer and writes a note. */
async function runWorkflow(services: TestServices) {
  const { stores, getState, getOpenFileName, importContent, saveNote } =
    await launchStores(services);
  await importContent({ people: { I1: BEN, I2: ADA } }, 'new.ged');
  if (getOpenFileName() !== 'new.ged') return;
  const openFile = getState().openFile!;
  const offer = await findCarryOverOffer(stores, services, openFile);
  if (offer) await applyCarryOver({ stores, clock: services.clock, openFile }, offer.plan);
  await saveNote(openFile, 'I1', 'About Ben');
}

/** Returns services that call `beforeCall` ahead of each storage and file call. */
function interceptCalls(services: TestServices, beforeCall: () => Promise<void>): TestServices {
  function interceptMethods<Service extends object>(service: Service) {
    const methods = Object.entries(service).map(([name, method]) => [
      name,
      (...parameters: unknown[]) => beforeCall().then(() => method(...parameters)),
    ]);
    return { ...service, ...Object.fromEntries(methods) };
  }
  return {
    ...services,
    files: interceptMethods(services.files),
    keyValueStorage: interceptMethods(services.keyValueStorage),
  };
}

type Interruption = 'failure' | 'crash';

/** Returns the services after the run, or null when the workflow has no call at `callIndex`. */
async function interruptWorkflow(interruption: Interruption, callIndex: number) {
  const services = await createServicesWithEarlierRun();
  const crash = Promise.withResolvers<void>();
  let callCount = 0;

  async function interruptCall() {
    const index = callCount++;
    if (interruption === 'failure' && index === callIndex) throw new Error('Injected failure');
    if (interruption === 'crash' && index >= callIndex) await new Promise(() => crash.resolve());
  }

  await Promise.race([runWorkflow(interceptCalls(services, interruptCall)), crash.promise]);
  return callCount > callIndex ? services : null;
}

async function readStoredAnnotations(services: TestServices) {
  const { notes, bookmarks } = getAnnotations(await loadStores(services));
  return [...notes, ...bookmarks.map((bookmark) => ({ ...bookmark, text: 'bookmark' }))]
    .map(({ fileName, fingerprint, text }) => `${fileName}, ${fingerprint.fullName}: ${text}`)
    .sort();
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
      expect(await readStoredAnnotations(services)).toEqual(
        expect.arrayContaining(EARLIER_ANNOTATIONS),
      );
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

      expect(await readStoredAnnotations(services)).toEqual(ALL_ANNOTATIONS);
    }
  });
});
