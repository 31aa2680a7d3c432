import { buildBookmark, buildNote } from '@tests/builders/buildAnnotations';
import {
  createTestServices,
  injectFailure,
  type TestServices,
} from '@tests/support/createTestServices';
import { loadStores } from '@tests/support/launchStores';

import { getAnnotations } from './annotations/annotationStores';
import { selectSettings } from './createSettingsStore';
import type { Stores } from './createStores';

const NOTE_KEY = 'note:hash:@I1@';
const BOOKMARKS_KEY = 'bookmarks';
const NEWER_VALUE = JSON.stringify({ version: 2, entries: {} });

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

const saveBookmark = (stores: Stores, xref: string) =>
  stores.bookmarks.getState().putRecords([buildBookmark(xref)]);
const saveNote = (stores: Stores, xref: string, text: string) =>
  stores.notes.getState().putRecords([buildNote(xref, text)]);
const getBookmarkedXrefs = (stores: Stores) =>
  getAnnotations(stores).bookmarks.map(({ xref }) => xref);
const getNoteTexts = (stores: Stores) => getAnnotations(stores).notes.map(({ text }) => text);
const getBackupValues = () =>
  [...services.storedValues].filter(([key]) => key.startsWith('backup:')).map(([, value]) => value);

describe('a read error at launch', () => {
  async function loadStoresWithReadError(methodName: 'getItems' | 'listKeys' = 'getItems') {
    const earlierStores = await loadStores(services);
    await saveBookmark(earlierStores, '@I1@');
    await saveNote(earlierStores, '@I1@', 'Earlier');
    await earlierStores.settings.getState().updateSettings({ theme: 'dark' });
    const restoreReads = injectFailure(services.keyValueStorage, methodName);
    return { stores: await loadStores(services), restoreReads };
  }

  test.each(['getItems', 'listKeys'] as const)(
    'of %s starts empty and is reported',
    async (methodName) => {
      const { stores } = await loadStoresWithReadError(methodName);

      expect(stores.notes.getState()).toMatchObject({
        records: new Map(),
        readProblem: 'readError',
      });
    },
  );

  test('is followed by a merge before the next write', async () => {
    const { stores, restoreReads } = await loadStoresWithReadError();
    restoreReads();

    await saveBookmark(stores, '@I2@');

    expect(getBookmarkedXrefs(await loadStores(services))).toEqual(['@I1@', '@I2@']);
  });

  test('keeps the stored text of a note that is written again', async () => {
    const { stores, restoreReads } = await loadStoresWithReadError();
    restoreReads();

    await saveNote(stores, '@I1@', 'Later');

    expect(getNoteTexts(await loadStores(services))).toEqual(['Earlier\n\nLater']);
  });

  test('keeps the stored settings that are not changed', async () => {
    const { stores, restoreReads } = await loadStoresWithReadError();
    restoreReads();

    await stores.settings.getState().updateSettings({ lastFileId: 'hash' });

    const { settings } = await loadStores(services);
    expect(selectSettings(settings.getState())).toMatchObject({
      theme: 'dark',
      lastFileId: 'hash',
    });
  });

  test('that persists makes the write fail and leaves the storage unchanged', async () => {
    const { stores } = await loadStoresWithReadError();
    const valuesBefore = new Map(services.storedValues);

    expect(await saveBookmark(stores, '@I2@')).toBe(false);
    expect(services.storedValues).toEqual(valuesBefore);
  });
});

describe('a corrupt value', () => {
  test.each(['{"version":1,"rec', 'null', '[]', '{"version":1}'])(
    '%s starts empty and is reported',
    async (value) => {
      services.storedValues.set(BOOKMARKS_KEY, value);

      const { bookmarks } = await loadStores(services);

      expect(bookmarks.getState()).toMatchObject({ records: new Map(), readProblem: 'corrupt' });
    },
  );

  test('is copied to a backup key before the next write', async () => {
    services.storedValues.set(BOOKMARKS_KEY, '{broken');

    await saveBookmark(await loadStores(services), '@I1@');

    expect(getBackupValues()).toEqual(['{broken']);
    expect(getBookmarkedXrefs(await loadStores(services))).toEqual(['@I1@']);
  });

  test('is not replaced when its backup fails', async () => {
    services.storedValues.set(BOOKMARKS_KEY, '{broken');
    jest.spyOn(services.keyValueStorage, 'setItems').mockRejectedValueOnce(new Error('Disk full'));

    expect(await saveBookmark(await loadStores(services), '@I1@')).toBe(false);
    expect(services.storedValues.get(BOOKMARKS_KEY)).toBe('{broken');
  });

  test('with one invalid record still gives the valid ones', async () => {
    const records = [buildBookmark('@I1@'), { id: 7 }, buildBookmark('@I3@')];
    services.storedValues.set(BOOKMARKS_KEY, JSON.stringify({ version: 1, records }));

    const stores = await loadStores(services);

    expect(getBookmarkedXrefs(stores)).toEqual(['@I1@', '@I3@']);
    expect(stores.bookmarks.getState().readProblem).toBe('corrupt');
  });

  test('of one note moves to a backup key when any note is saved', async () => {
    services.storedValues.set(NOTE_KEY, '{broken');

    await saveNote(await loadStores(services), '@I2@', 'Other');

    expect(getBackupValues()).toEqual(['{broken']);
    expect((await loadStores(services)).notes.getState().readProblem).toBeNull();
  });
});

describe('a value of a newer format version', () => {
  test('is reported', async () => {
    services.storedValues.set(BOOKMARKS_KEY, NEWER_VALUE);

    expect((await loadStores(services)).bookmarks.getState().readProblem).toBe('newerVersion');
  });

  test('is never replaced', async () => {
    services.storedValues.set(BOOKMARKS_KEY, NEWER_VALUE);

    expect(await saveBookmark(await loadStores(services), '@I1@')).toBe(false);
    expect(services.storedValues.get(BOOKMARKS_KEY)).toBe(NEWER_VALUE);
  });

  test('in one note does not block the other notes', async () => {
    services.storedValues.set(NOTE_KEY, NEWER_VALUE);
    const stores = await loadStores(services);

    await saveNote(stores, '@I1@', 'Refused');
    await saveNote(stores, '@I2@', 'Saved');

    expect(services.storedValues.get(NOTE_KEY)).toBe(NEWER_VALUE);
    expect(getNoteTexts(await loadStores(services))).toEqual(['Saved']);
  });
});

describe('a failed write', () => {
  async function failNoteEdit() {
    const stores = await loadStores(services);
    await saveNote(stores, '@I1@', 'Earlier');
    const restoreWrites = injectFailure(services.keyValueStorage, 'setItems');
    await saveNote(stores, '@I1@', 'Edited');
    restoreWrites();
    return stores;
  }

  test('keeps the edit in memory and the earlier text in the storage', async () => {
    const stores = await failNoteEdit();

    expect(getNoteTexts(stores)).toEqual(['Edited']);
    expect(getNoteTexts(await loadStores(services))).toEqual(['Earlier']);
  });

  test('is repeated with the next edit of another note', async () => {
    const stores = await failNoteEdit();

    await saveNote(stores, '@I2@', 'Other');

    expect(getNoteTexts(await loadStores(services))).toEqual(['Edited', 'Other']);
  });

  test('of a removal can be retried', async () => {
    const stores = await loadStores(services);
    await saveNote(stores, '@I1@', 'Earlier');
    const restoreRemovals = injectFailure(services.keyValueStorage, 'removeItems');
    expect(await stores.notes.getState().removeRecords(['hash:@I1@'])).toBe(false);
    restoreRemovals();

    await stores.notes.getState().saveChanges();

    expect(getNoteTexts(await loadStores(services))).toEqual([]);
  });
});

test('a slow write does not overwrite a later edit', async () => {
  const stores = await loadStores(services);
  const writeStart = Promise.withResolvers<void>();
  jest
    .spyOn(services.keyValueStorage, 'setItems')
    .mockImplementationOnce(async ([[key, value]]) => {
      writeStart.resolve();
      await new Promise((resolve) => setTimeout(resolve, 10));
      services.storedValues.set(key, value);
    });

  const slowSave = saveNote(stores, '@I1@', 'First');
  await writeStart.promise;
  await Promise.all([slowSave, saveNote(stores, '@I1@', 'Second')]);

  expect(getNoteTexts(await loadStores(services))).toEqual(['Second']);
});

test('concurrent edits of one key are all saved', async () => {
  const stores = await loadStores(services);
  const xrefs = Array.from({ length: 50 }, (_, index) => `@I${index}@`);

  await Promise.all(xrefs.map((xref) => saveBookmark(stores, xref)));

  expect(getBookmarkedXrefs(await loadStores(services))).toEqual(xrefs);
});

test('2,000 full-length notes save and load', async () => {
  const notes = Array.from({ length: 2000 }, (_, index) =>
    buildNote(`@I${index}@`, String(index).padEnd(5000, '家')),
  );

  await (await loadStores(services)).notes.getState().putRecords(notes);

  expect(getAnnotations(await loadStores(services)).notes).toEqual(notes);
});

describe('a value that Android could not read back', () => {
  async function exceedValueLimit() {
    const stores = await loadStores(services);
    await saveBookmark(stores, '@I1@');
    const bookmarks = Array.from({ length: 10_000 }, (_, index) => buildBookmark(`@X${index}@`));
    await stores.bookmarks.getState().putRecords(bookmarks);
    return stores;
  }

  test('is not written', async () => {
    await exceedValueLimit();

    expect(getBookmarkedXrefs(await loadStores(services))).toEqual(['@I1@']);
  });

  test('is written once enough of its records are removed', async () => {
    const stores = await exceedValueLimit();
    const excessIds = [...stores.bookmarks.getState().records.keys()].slice(2);

    await stores.bookmarks.getState().removeRecords(excessIds);

    expect(getBookmarkedXrefs(await loadStores(services))).toEqual(['@I1@', '@X0@']);
  });
});
