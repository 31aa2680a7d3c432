import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { getPerson } from '@tests/builders/buildTree';
import { injectFailure, type TestServices } from '@tests/support/createTestServices';
import { launchStores, loadStores, type LaunchedApp } from '@tests/support/launchStores';

import { getAnnotations } from '../annotations/annotationStores';
import { groupAnnotationsByFile } from '../annotations/groupAnnotationsByFile';
import type { Stores } from '../createStores';
import type { OpenFile } from '../OpenFile';
import { applyCarryOver, assignItem } from './applyCarryOver';
import { claimCarryOverOffer } from './claimCarryOverOffer';
import { findCarryOverOffer } from './findCarryOverOffer';
import { needsDecision, selectAutomaticPart } from './planCarryOver';

const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880' };
const BEN = { name: 'Ben /Cole/', birthDate: '9 JUL 1882' };
const THOMAS = { name: 'Thomas /Howard/' };
const OLD_EXPORT: TreeSpec = { people: { I1: ADA, I2: BEN, I3: THOMAS } };
const NEW_EXPORT: TreeSpec = { people: { I1: THOMAS, I2: ADA, I3: BEN } };

let app: LaunchedApp;
let services: TestServices;
let stores: Stores;
let oldFile: OpenFile;
let newFile: OpenFile;

beforeEach(async () => {
  app = await launchStores();
  ({ services, stores } = app);
  oldFile = await app.openContent(OLD_EXPORT);
  const [ada, ben] = [getPerson(oldFile.tree, 'I1'), getPerson(oldFile.tree, 'I2')];
  await app.saveNote(oldFile, 'I1', 'About Ada');
  await app.toggleBookmark(oldFile, 'I1');
  await stores.homePeople.getState().setHomePerson(oldFile, ben);
  await stores.dismissedDuplicates.getState().dismissPair(oldFile, ada, ben);
  newFile = await app.openContent(NEW_EXPORT);
});

const getContext = () => ({ stores, clock: services.clock, openFile: newFile });

async function acceptOffer() {
  const offer = await findCarryOverOffer(stores, services, newFile);
  if (offer) await applyCarryOver(getContext(), selectAutomaticPart(offer.plan));
  return offer?.plan.items.filter(needsDecision) ?? [];
}

async function readStoredAnnotations({ fileHash }: OpenFile) {
  const files = groupAnnotationsByFile(getAnnotations(await loadStores(services)));
  return files.find((file) => file.fileHash === fileHash);
}

const EXPECTED_COPIES = {
  people: [
    { xref: '@I2@', noteText: 'About Ada', isBookmarked: true },
    { xref: '@I3@', isHomePerson: true },
  ],
  dismissedDuplicates: [{ xrefA: '@I2@', xrefB: '@I3@' }],
};

test('copies notes, bookmarks, dismissed duplicates and the home person', async () => {
  await acceptOffer();

  expect(await readStoredAnnotations(newFile)).toMatchObject(EXPECTED_COPIES);
});

test('copies from a file that is gone', async () => {
  await stores.recents.getState().removeRecords([oldFile.fileHash]);

  await acceptOffer();

  expect(await readStoredAnnotations(newFile)).toMatchObject(EXPECTED_COPIES);
});

test('copies from a recent file whose copy is unreadable', async () => {
  injectFailure(services.files, 'readFile');

  await acceptOffer();

  expect(await readStoredAnnotations(newFile)).toMatchObject(EXPECTED_COPIES);
});

test('leaves the originals untouched', async () => {
  const originals = await readStoredAnnotations(oldFile);

  await acceptOffer();

  expect(await readStoredAnnotations(oldFile)).toEqual(originals);
});

test('never overwrites an existing note', async () => {
  await app.saveNote(newFile, 'I2', 'Newer');

  const undecidedItems = await acceptOffer();

  expect((await readStoredAnnotations(newFile))?.people[0]?.noteText).toBe('Newer');
  expect(undecidedItems.map((item) => item.source.noteText)).toEqual(['About Ada']);
});

test('offers nothing once everything is copied', async () => {
  await acceptOffer();

  expect(await findCarryOverOffer(stores, services, newFile)).toBeNull();
});

test('offers nothing for an unrelated file', async () => {
  const unrelatedFile = await app.openContent({ people: { I1: {}, I2: {} } });

  expect(await findCarryOverOffer(stores, services, unrelatedFile)).toBeNull();
});

test('completes a carry-over that a restart interrupted', async () => {
  jest.spyOn(services.keyValueStorage, 'setItems').mockRejectedValueOnce(new Error('Interrupted'));
  await acceptOffer();
  expect(await readStoredAnnotations(newFile)).not.toMatchObject(EXPECTED_COPIES);
  ({ stores } = await launchStores(services));

  await acceptOffer();

  expect(await readStoredAnnotations(newFile)).toMatchObject(EXPECTED_COPIES);
});

test('remembers a manual assignment after a restart', async () => {
  await app.saveNote(oldFile, 'I3', 'About Thomas');
  const [unmatchedItem] = await acceptOffer();

  await assignItem(getContext(), unmatchedItem, getPerson(newFile.tree, 'I1'));

  expect(await findCarryOverOffer(await loadStores(services), services, newFile)).toBeNull();
});

describe('the search for an offer', () => {
  async function isOfferClosedInStorage() {
    const { filePreferences } = await loadStores(services);
    return filePreferences.getState().records.get(newFile.fileHash)?.isCarryOverOfferClosed;
  }

  test('is not repeated after a crash while it runs', async () => {
    const readStart = Promise.withResolvers<void>();
    jest.spyOn(services.files, 'readFile').mockImplementation(() => {
      readStart.resolve();
      return new Promise(() => {});
    });

    void claimCarryOverOffer(stores, services, newFile);
    await readStart.promise;

    expect(await isOfferClosedInStorage()).toBe(true);
  });

  test('is repeated when the file was closed while it ran', async () => {
    jest.spyOn(services.files, 'readFile').mockImplementation(async (path) => {
      stores.openFile.getState().closeFile();
      return services.storedFiles.get(path);
    });

    expect(await claimCarryOverOffer(stores, services, newFile)).toBeNull();
    expect(await isOfferClosedInStorage()).toBe(false);
  });
});
