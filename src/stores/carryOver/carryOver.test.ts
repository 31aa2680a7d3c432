import * as fingerprintModule from '@/domain/analysis/matching/createFingerprint';
import { parseBackup } from '@/storage/backupFile';
import { buildGedcomText } from '@tests/builders/buildGedcomText';
import { getPerson } from '@tests/builders/buildTree';
import {
  ADA,
  BEN,
  readStoredAnnotations,
  readStoredNotes,
  THOMAS,
} from '@tests/support/annotatedFile';
import { launchStores, type LaunchedApp } from '@tests/support/launchStores';

import { createBackupFile } from '../annotations/backup';
import { restoreBackup } from '../annotations/restoreBackup';
import type { OpenFile } from '../OpenFile';

const EVE = { name: 'Eve /Cole/', birthDate: '1 JAN 1885' };
const FIRST_EXPORT = { people: { I1: ADA, I2: BEN, I3: THOMAS } };
const SECOND_EXPORT = {
  people: { I1: { ...THOMAS, birthPlace: 'Ely' }, I2: ADA, I3: BEN, I4: EVE },
};
const THIRD_EXPORT = {
  people: { I1: EVE, I2: BEN, I3: ADA, I4: { ...THOMAS, birthPlace: 'Hay' } },
};

let app: LaunchedApp;
let firstFile: OpenFile;

beforeEach(async () => {
  app = await launchStores();
  firstFile = await app.openContent(FIRST_EXPORT, 'first.ged');
  await app.saveNote(firstFile, 'I1', 'About Ada');
});

const readAnnotations = (file: OpenFile) => readStoredAnnotations(app.services, file);
const declineOffer = (file: OpenFile) => app.stores.carryOver.getState().closeOffer(file);

async function openAndAccept(content: object) {
  const file = await app.openContent(content);
  await app.acceptMatches(file);
  return file;
}

describe('accepting', () => {
  test('links notes, bookmarks, dismissed pairs and the home person', async () => {
    const [ada, ben] = firstFile.tree.people;
    await app.toggleBookmark(firstFile, 'I1');
    await app.stores.annotations.getState().setHomePerson(firstFile, ben);
    await app.stores.annotations.getState().dismissPair(firstFile, ada, ben);

    expect(await readAnnotations(await openAndAccept(SECOND_EXPORT))).toEqual({
      notes: { 'Ada Cole': 'About Ada' },
      bookmarks: ['Ada Cole'],
      home: 'Ben Cole',
      pairs: ['Ada Cole / Ben Cole'],
    });
  });

  test('keeps both texts where the person has a different note', async () => {
    const secondFile = await app.openContent(SECOND_EXPORT);
    app.services.setCurrentDate(new Date(2027, 0, 1));
    await app.saveNote(secondFile, 'I2', 'Ada');

    await app.acceptMatches(secondFile);

    expect((await readAnnotations(secondFile)).notes).toEqual({ 'Ada Cole': 'About Ada\n\nAda' });
  });

  test('gives a third export the latest state of both earlier ones', async () => {
    await app.toggleBookmark(firstFile, 'I1');
    const secondFile = await openAndAccept(SECOND_EXPORT);
    await app.saveNote(secondFile, 'I2', 'Corrected');
    await app.toggleBookmark(secondFile, 'I2');
    await app.toggleBookmark(firstFile, 'I2');

    expect(await readAnnotations(await openAndAccept(THIRD_EXPORT))).toMatchObject({
      notes: { 'Ada Cole': 'Corrected' },
      bookmarks: ['Ben Cole'],
    });
  });
});

describe('the offer', () => {
  test('adds no link by itself', async () => {
    const secondFile = await app.openContent(SECOND_EXPORT);

    expect((await readAnnotations(secondFile)).notes).toEqual({});
  });

  test('covers the notes of every related file', async () => {
    const secondFile = await app.openContent(SECOND_EXPORT);
    await declineOffer(secondFile);
    await app.saveNote(secondFile, 'I4', 'About Eve');

    await app.openContent(THIRD_EXPORT);

    expect(app.getOffer()).toMatchObject({
      counts: { noteCount: 2 },
      sourceFileKeys: { length: 2 },
    });
  });

  test('covers a note that a partial export in between lacked', async () => {
    await app.saveNote(firstFile, 'I2', 'About Ben');
    await openAndAccept({ people: { I1: ADA } });

    await app.openContent(THIRD_EXPORT);

    expect(app.getOffer()?.counts.noteCount).toBe(2);
  });

  test('covers an unmatched person of a related file', async () => {
    await app.saveNote(firstFile, 'I3', 'About Thomas');

    await app.openContent(SECOND_EXPORT);

    expect(app.getOffer()?.items.map(({ status }) => status)).toEqual(['matched', 'unmatched']);
  });

  test('is not made for an unrelated file', async () => {
    await app.openContent({ people: { I1: EVE } });

    expect(app.getOffer()).toBeNull();
  });

  test('reads no other file', async () => {
    const readFile = jest.spyOn(app.services.files, 'readFile');

    await app.openContent(SECOND_EXPORT);

    expect(readFile).not.toHaveBeenCalledWith(expect.stringContaining(firstFile.fileHash));
  });

  test('returns after a restart until it is answered', async () => {
    await app.openContent(SECOND_EXPORT);
    app = await launchStores(app.services);

    await app.openContent(SECOND_EXPORT);

    expect(app.getOffer()).not.toBeNull();
  });

  test('does not return once it is declined', async () => {
    await declineOffer(await app.openContent(SECOND_EXPORT));

    await app.openContent(SECOND_EXPORT);

    expect(app.getOffer()).toBeNull();
  });
});

describe('after an encoding correction', () => {
  /** The name is "Иван Петров" in windows-1251, and the file declares windows-1252. */
  function buildAnsiExport(id: string) {
    const people = { [id]: { name: 'Èâàí /Ïåòðîâ/', birthDate: '1 JAN 1900' } };
    const text = buildGedcomText({ people }).replace('UTF-8', 'ANSI');
    return new Uint8Array(Buffer.from(text, 'latin1'));
  }

  async function chooseCyrillic() {
    await app.getState().reopenWithEncoding('windows-1251');
    await app.stores.carryOver.getState().checkOpenFile();
  }

  beforeEach(async () => {
    await app.saveNote(await app.openContent(buildAnsiExport('I1'), 'ru.ged'), 'I1', 'About Ivan');
    await chooseCyrillic();
  });

  test('the stored name is readable', async () => {
    expect(await readStoredNotes(app.services)).toContainEqual([
      'ru.ged',
      'Иван Петров',
      'About Ivan',
    ]);
  });

  test('the offer is made again', async () => {
    await declineOffer(await app.openContent(buildAnsiExport('I2')));

    await chooseCyrillic();

    expect(app.getOffer()?.counts.noteCount).toBe(1);
  });

  test('the answered offer of another file is made again', async () => {
    await declineOffer(await app.openContent(SECOND_EXPORT));
    await app.openContent(buildAnsiExport('I2'));
    await chooseCyrillic();

    await app.openContent(SECOND_EXPORT);

    expect(app.getOffer()).not.toBeNull();
  });
});

test('a restore reports a note that only gains a link', async () => {
  const { stores } = await launchStores();
  const readBackup = async () => parseBackup((await createBackupFile(app.stores, 'b.json')).bytes);
  await restoreBackup(stores, await readBackup());
  await openAndAccept(SECOND_EXPORT);

  const { added } = await restoreBackup(stores, await readBackup());

  expect(added.noteCount).toBe(1);
});

describe('a fingerprint', () => {
  const RENAMED_EXPORT = { people: { I2: { ...ADA, name: 'Ada May /Cole/' } } };
  const getRecords = () => app.stores.annotations.getState().records;

  test('is refreshed when another linked file opens', async () => {
    await openAndAccept(RENAMED_EXPORT);

    await app.openContent(FIRST_EXPORT);

    expect([...getRecords().values()]).toMatchObject([{ fingerprint: { fullName: 'Ada Cole' } }]);
  });

  test('is not computed again when its own file opens', async () => {
    await openAndAccept(RENAMED_EXPORT);
    const createFingerprint = jest.spyOn(fingerprintModule, 'createFingerprint');

    await app.openContent(RENAMED_EXPORT);

    expect(createFingerprint).not.toHaveBeenCalled();
  });
});

describe('a manual link', () => {
  let secondFile: OpenFile;

  async function linkThomas(targetId: string | null) {
    const items = await app.planLinks(secondFile);
    const item = items.find(({ fingerprint }) => fingerprint.fullName === 'Thomas Howard')!;
    const target = targetId === null ? null : getPerson(secondFile.tree, targetId);
    await app.stores.carryOver.getState().setLink(secondFile, item.person.id, target);
  }

  beforeEach(async () => {
    app.services.setCurrentDate(new Date(2027, 0, 1));
    await app.saveNote(firstFile, 'I3', 'About Thomas');
    secondFile = await openAndAccept(SECOND_EXPORT);
    await linkThomas('I2');
  });

  test('to a person with a note shows both texts', async () => {
    expect((await readAnnotations(secondFile)).notes).toEqual({
      'Ada Cole': 'About Ada\n\nAbout Thomas',
    });
  });

  test('can be changed, which separates the two notes again', async () => {
    await linkThomas('I1');

    expect((await readAnnotations(secondFile)).notes).toEqual({
      'Ada Cole': 'About Ada',
      'Thomas Howard': 'About Thomas',
    });
  });

  test('that is removed does not lead to the wrong person in the next export', async () => {
    await linkThomas(null);

    expect((await readAnnotations(await openAndAccept(THIRD_EXPORT))).notes).toEqual({
      'Ada Cole': 'About Ada',
    });
  });

  test('is followed into the next export', async () => {
    await linkThomas('I4');

    expect((await readAnnotations(await openAndAccept(THIRD_EXPORT))).notes).toMatchObject({
      'Eve Cole': 'About Thomas',
    });
  });

  test('has both texts replaced by an edit', async () => {
    await app.saveNote(secondFile, 'I2', 'Edited');

    expect((await readAnnotations(secondFile)).notes).toEqual({ 'Ada Cole': 'Edited' });
  });
});
