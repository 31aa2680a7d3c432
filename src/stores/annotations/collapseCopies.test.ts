import { createFingerprint } from '@/domain/analysis/matching/createFingerprint';
import { parseBackup } from '@/storage/backupFile';
import { buildExport } from '@tests/builders/buildExport';
import { getPerson } from '@tests/builders/buildTree';
import { ADA, BEN, readStoredAnnotations, THOMAS } from '@tests/support/annotatedFile';
import { createTestServices } from '@tests/support/createTestServices';
import { interruptRun } from '@tests/support/interruptRun';
import { launchStores, loadStores } from '@tests/support/launchStores';

import { countAllAnnotations } from './countAnnotations';
import { restoreBackup } from './restoreBackup';

const FIRST = buildExport({ people: { I1: ADA, I2: BEN, I3: THOMAS } });
const SECOND_SPEC = { people: { I1: THOMAS, I2: ADA, I3: BEN } };
const SECOND = buildExport(SECOND_SPEC);
const TIMESTAMP = '2026-01-01T00:00:00.000Z';

type Export = typeof FIRST;

function buildBookmark({ fileHash, tree }: Export, personId: string) {
  const person = getPerson(tree, personId);
  const { xref } = person;
  const fingerprint = createFingerprint(tree, person);
  const id = `${fileHash}:${xref}`;
  return { id, fileHash, fileName: 'Cole.ged', xref, fingerprint, createdAt: TIMESTAMP };
}

function buildNote(file: Export, personId: string, text = 'About Ada') {
  return { ...buildBookmark(file, personId), text, updatedAt: TIMESTAMP };
}

function buildPair(file: Export, firstId: string, secondId: string) {
  const [first, second] = [firstId, secondId].map((id) => buildBookmark(file, id));
  const fingerprints = { fingerprintA: first.fingerprint, fingerprintB: second.fingerprint };
  return { ...first, xrefA: first.xref, xrefB: second.xref, ...fingerprints };
}

const COPIED_NOTES = [buildNote(FIRST, 'I1'), buildNote(SECOND, 'I2')];

function createFormat1Device({ notes = COPIED_NOTES, ...lists }: Record<string, { id: string }[]>) {
  const services = createTestServices();
  const values = [...notes.map((note) => [`note:${note.id}`, [note]]), ...Object.entries(lists)];
  for (const [key, records] of values)
    services.storedValues.set(String(key), JSON.stringify({ version: 1, records }));
  return services;
}

async function countAtLaunch(services: ReturnType<typeof createTestServices>) {
  return countAllAnnotations((await loadStores(services)).annotations.getState().records);
}

test('the copies of a note count once after the upgrade', async () => {
  expect((await countAtLaunch(createFormat1Device({}))).noteCount).toBe(1);
});

test('a note that is deleted after the upgrade is not offered from its copy', async () => {
  const app = await launchStores(createFormat1Device({}));
  await app.saveNote(await app.openContent(SECOND_SPEC), 'I2', '');

  await app.openContent({ people: { I9: ADA } });

  expect(app.getOffer()).toBeNull();
});

test('both files keep the note after a crash at any call', async () => {
  for (let callIndex = 0, isInterrupted = true; isInterrupted; callIndex += 1) {
    const services = createFormat1Device({});
    isInterrupted = await interruptRun(services, 'crash', callIndex, async (crashingServices) =>
      (await loadStores(crashingServices)).savePersistedState(),
    );

    for (const file of [FIRST, SECOND]) {
      const { notes } = await readStoredAnnotations(services, file);
      expect(notes).toEqual({ 'Ada Cole': 'About Ada' });
    }
  }
});

test('a restore reports the copies of a note once', async () => {
  const lists = { notes: COPIED_NOTES, bookmarks: [], dismissedDuplicates: [], homePeople: [] };
  const json = JSON.stringify({ format: 'goldbough-backup', version: 1, ...lists });
  const stores = await loadStores(createTestServices());

  const { added } = await restoreBackup(stores, parseBackup(new TextEncoder().encode(json)));

  expect(added.noteCount).toBe(1);
});

test('a file keeps its own text of a note', async () => {
  const notes = [buildNote(FIRST, 'I1'), buildNote(SECOND, 'I2', 'Corrected')];

  const annotations = await readStoredAnnotations(createFormat1Device({ notes }), SECOND);

  expect(annotations.notes).toEqual({ 'Ada Cole': 'Corrected' });
});

test("a file does not gain another file's bookmark", async () => {
  const services = createFormat1Device({ bookmarks: [buildBookmark(FIRST, 'I1')] });

  expect((await readStoredAnnotations(services, SECOND)).bookmarks).toEqual([]);
});

test("a file does not gain another file's dismissed pair", async () => {
  const services = createFormat1Device({
    bookmarks: [buildBookmark(FIRST, 'I2'), buildBookmark(SECOND, 'I3')],
    dismissedDuplicates: [buildPair(FIRST, 'I1', 'I2')],
  });

  expect((await readStoredAnnotations(services, SECOND)).pairs).toEqual([]);
});

test('bookmarks on a name without dates or relatives stay separate', async () => {
  const bookmarks = [buildBookmark(FIRST, 'I3'), buildBookmark(SECOND, 'I1')];

  expect((await countAtLaunch(createFormat1Device({ bookmarks }))).bookmarkCount).toBe(2);
});

test('a copy stays separate from two namesakes with its note', async () => {
  const namesakes = buildExport({ people: { I1: ADA, I2: ADA } });
  const notes = [buildNote(namesakes, 'I1'), buildNote(namesakes, 'I2'), buildNote(SECOND, 'I2')];

  expect((await countAtLaunch(createFormat1Device({ notes }))).noteCount).toBe(3);
});
