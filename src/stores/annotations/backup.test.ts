import { parseBackup } from '@/storage/backupFile';
import { buildNote } from '@tests/builders/buildAnnotations';
import { ADA, BEN, readStoredAnnotations, readStoredNotes } from '@tests/support/annotatedFile';
import { injectFailure } from '@tests/support/createTestServices';
import { launchStores, loadStores, type LaunchedApp } from '@tests/support/launchStores';

import type { OpenFile } from '../OpenFile';
import { createBackupFile, pickBackup } from './backup';
import { countAllAnnotations } from './countAnnotations';
import { applyRestoredState, restoreBackup } from './restoreBackup';
import type { DeletedAnnotationPolicy } from './restorePeople';

const OLD_EXPORT = { people: { ada: ADA, ben: BEN } };
const NEW_EXPORT = { people: { I1: BEN, I2: ADA } };
const NO_COUNTS = { noteCount: 0, bookmarkCount: 0, pairCount: 0, homeCount: 0 };

let app: LaunchedApp;
let file: OpenFile;

beforeEach(async () => {
  app = await launchStores();
  file = await app.openContent(OLD_EXPORT, 'old.ged');
  await app.saveNote(file, 'ada', 'never married');
  await app.toggleBookmark(file, 'ben');
});

async function createBackup() {
  const { bytes } = await createBackupFile(app.stores, 'backup.json');
  app.services.setCurrentDate(new Date(2027, 0, 1));
  return parseBackup(bytes);
}

describe('on another device', () => {
  test('a backup restores the links and the names of their files', async () => {
    await app.acceptMatches(await app.openContent(NEW_EXPORT, 'new.ged'));
    const device = await launchStores();

    await restoreBackup(device.stores, await createBackup());

    expect(await readStoredNotes(device.services)).toEqual([
      ['old.ged', 'Ada Cole', 'never married'],
      ['new.ged', 'Ada Cole', 'never married'],
    ]);
  });

  test('a restored encoding applies to the open file', async () => {
    await app.getState().reopenWithEncoding('windows-1251');
    const device = await launchStores();
    await device.openContent(OLD_EXPORT);

    await restoreBackup(device.stores, await createBackup());
    await applyRestoredState(device.stores);

    expect(device.getState().openFile?.tree.encoding).toBe('windows-1251');
  });

  test('a restore repeats an offer that was answered', async () => {
    const device = await launchStores();
    await device.stores.carryOver.getState().closeOffer(await device.openContent(NEW_EXPORT));

    await restoreBackup(device.stores, await createBackup());
    await applyRestoredState(device.stores);

    expect(device.getOffer()?.counts).toMatchObject({ noteCount: 1, bookmarkCount: 1 });
  });

  test('a bookmark that both devices have is kept once', async () => {
    const device = await launchStores();
    device.services.setCurrentDate(new Date(2026, 0, 1));
    await device.toggleBookmark(await device.openContent(OLD_EXPORT), 'ben');

    const { added } = await restoreBackup(device.stores, await createBackup());

    expect(added).toEqual({ ...NO_COUNTS, noteCount: 1 });
    expect(countAllAnnotations(device.stores.annotations.getState().records).bookmarkCount).toBe(1);
  });
});

test('restoring an unchanged backup reports nothing as added', async () => {
  const report = await restoreBackup(app.stores, await createBackup());

  expect(report).toEqual({ added: NO_COUNTS, omitted: NO_COUNTS, isSaved: true });
});

test('restoring twice keeps both texts of a differing note, once each', async () => {
  const backup = await createBackup();
  await app.saveNote(file, 'ada', 'married');

  await restoreBackup(app.stores, backup);
  await restoreBackup(app.stores, backup);

  expect((await readStoredAnnotations(app.services, file)).notes).toEqual({
    'Ada Cole': 'never married\n\nmarried',
  });
});

describe('a bookmark that was deleted after the backup', () => {
  test('is left out and reported', async () => {
    const backup = await createBackup();
    await app.toggleBookmark(file, 'ben');

    const report = await restoreBackup(app.stores, backup);

    expect(report).toMatchObject({ added: NO_COUNTS, omitted: { bookmarkCount: 1 } });
  });

  test('returns on request', async () => {
    const backup = await createBackup();
    await app.toggleBookmark(file, 'ben');

    await restoreBackup(app.stores, backup, 'restoreDeleted');

    expect((await readStoredAnnotations(app.services, file)).bookmarks).toEqual(['Ben Cole']);
  });
});

test('a note that was deleted with its last link returns on request', async () => {
  const backup = await createBackup();
  await app.stores.carryOver.getState().setLink(file, backup.people[0].id, null);

  await restoreBackup(app.stores, backup, 'restoreDeleted');

  expect(await readStoredNotes(app.services)).toEqual([['old.ged', 'Ada Cole', 'never married']]);
});

describe('a link that was removed after the backup', () => {
  async function restoreAfterRemoval(policy: DeletedAnnotationPolicy) {
    const newFile = await app.openContent(NEW_EXPORT);
    await app.acceptMatches(newFile);
    const backup = await createBackup();
    await app.stores.carryOver.getState().setLink(newFile, backup.people[0].id, null);
    const report = await restoreBackup(app.stores, backup, policy);
    return { ...report, notes: (await readStoredAnnotations(app.services, newFile)).notes };
  }

  test('is left out and reported', async () => {
    const { omitted, notes } = await restoreAfterRemoval('keepDeleted');

    expect(notes).toEqual({});
    expect(omitted.noteCount).toBe(1);
  });

  test('returns on request', async () => {
    const { notes } = await restoreAfterRemoval('restoreDeleted');

    expect(notes).toEqual({ 'Ada Cole': 'never married' });
  });
});

test('no backup is created while the storage is unreadable', async () => {
  injectFailure(app.services.keyValueStorage, 'getItems');

  await expect(createBackupFile(await loadStores(app.services), 'backup.json')).rejects.toThrow(
    'unreadable',
  );
});

describe('pickBackup', () => {
  const NOTE = buildNote('@I1@', 'Запись о крещении');

  function buildBackupText(fields: object) {
    const content = { people: [NOTE], files: [], chosenEncodings: [], ...fields };
    return JSON.stringify({ format: 'goldbough-backup', version: 2, ...content });
  }

  function pickText(text: string) {
    app.services.setPickedFile(text, 'backup.json');
    return pickBackup(app.stores, app.services);
  }

  test('accepts a key of a later release', async () => {
    expect(await pickText(buildBackupText({ places: [] }))).toMatchObject({
      backup: { people: [NOTE] },
    });
  });

  test.each([
    ['a GEDCOM file', '0 HEAD\n0 TRLR', 'notABackup'],
    ['unrelated JSON', '{"version":1,"notes":[]}', 'notABackup'],
    ['a truncated backup', buildBackupText({}).slice(0, 90), 'corrupt'],
    ['one invalid record', buildBackupText({ people: [NOTE, { id: 3 }] }), 'corrupt'],
    ['a newer version', buildBackupText({ version: 3 }), 'newerVersion'],
  ])('refuses %s', async (_description, text, problem) => {
    expect(await pickText(text)).toEqual({ status: 'refused', problem });
  });

  test('reports a file that cannot be read', async () => {
    injectFailure(app.services.files, 'openExternalFile');

    expect(await pickText(buildBackupText({}))).toMatchObject({ problem: 'unreadable' });
  });
});
