import { buildNote } from '@tests/builders/buildAnnotations';
import {
  createTestServices,
  injectFailure,
  type TestServices,
} from '@tests/support/createTestServices';
import { loadStores } from '@tests/support/launchStores';

import { selectSettings } from './createSettingsStore';
import type { Stores } from './createStores';

const NOTE_KEY = 'person:hash:@I1@';
const PREFERENCES_KEY = 'filePreferences';
const NEWER_VALUE = JSON.stringify({ version: 3, entries: {} });

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

const buildFocus = (xref: string) => ({ id: `hash of ${xref}`, lastFocusXref: xref });
const saveFocus = (stores: Stores, xref: string) =>
  stores.filePreferences.getState().putRecords([buildFocus(xref)]);
const saveNote = (stores: Stores, xref: string, text: string) =>
  stores.annotations.getState().putRecords([buildNote(xref, text)]);
const getFocusXrefs = (stores: Stores) =>
  [...stores.filePreferences.getState().records.values()].map(({ lastFocusXref }) => lastFocusXref);
const getPeople = (stores: Stores) => [...stores.annotations.getState().records.values()];
const getNoteTexts = (stores: Stores) => getPeople(stores).map(({ note }) => note?.text);
const getBackupValues = () =>
  [...services.storedValues].filter(([key]) => key.startsWith('backup:')).map(([, value]) => value);

describe('a read error at launch', () => {
  async function loadStoresWithReadError(methodName: 'getItems' | 'listKeys' = 'getItems') {
    const earlierStores = await loadStores(services);
    await saveFocus(earlierStores, '@I1@');
    await saveNote(earlierStores, '@I1@', 'Earlier');
    await earlierStores.settings.getState().updateSettings({ theme: 'dark' });
    const restoreReads = injectFailure(services.keyValueStorage, methodName);
    return { stores: await loadStores(services), restoreReads };
  }

  test.each(['getItems', 'listKeys'] as const)(
    'of %s starts empty and is reported',
    async (methodName) => {
      const { stores } = await loadStoresWithReadError(methodName);

      expect(stores.annotations.getState()).toMatchObject({
        records: new Map(),
        readProblem: 'readError',
      });
    },
  );

  test('is followed by a merge before the next write', async () => {
    const { stores, restoreReads } = await loadStoresWithReadError();
    restoreReads();

    await saveFocus(stores, '@I2@');

    expect(getFocusXrefs(await loadStores(services))).toEqual(['@I1@', '@I2@']);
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

    expect(await saveFocus(stores, '@I2@')).toBe(false);
    expect(services.storedValues).toEqual(valuesBefore);
  });
});

describe('a corrupt value', () => {
  test.each(['{"version":1,"rec', 'null', '[]', '{"version":1}'])(
    '%s starts empty and is reported',
    async (value) => {
      services.storedValues.set(PREFERENCES_KEY, value);

      const { filePreferences } = await loadStores(services);

      expect(filePreferences.getState()).toMatchObject({
        records: new Map(),
        readProblem: 'corrupt',
      });
    },
  );

  test('is copied to a backup key before the next write', async () => {
    services.storedValues.set(PREFERENCES_KEY, '{broken');

    await saveFocus(await loadStores(services), '@I1@');

    expect(getBackupValues()).toEqual(['{broken']);
    expect(getFocusXrefs(await loadStores(services))).toEqual(['@I1@']);
  });

  test('is not replaced when its backup fails', async () => {
    services.storedValues.set(PREFERENCES_KEY, '{broken');
    jest.spyOn(services.keyValueStorage, 'setItems').mockRejectedValueOnce(new Error('Disk full'));

    expect(await saveFocus(await loadStores(services), '@I1@')).toBe(false);
    expect(services.storedValues.get(PREFERENCES_KEY)).toBe('{broken');
  });

  test('with one invalid record still gives the valid ones', async () => {
    const records = [buildFocus('@I1@'), { id: 7 }, buildFocus('@I3@')];
    services.storedValues.set(PREFERENCES_KEY, JSON.stringify({ version: 1, records }));

    const stores = await loadStores(services);

    expect(getFocusXrefs(stores)).toEqual(['@I1@', '@I3@']);
    expect(stores.filePreferences.getState().readProblem).toBe('corrupt');
  });

  test('of one note moves to a backup key when any note is saved', async () => {
    services.storedValues.set(NOTE_KEY, '{broken');

    await saveNote(await loadStores(services), '@I2@', 'Other');

    expect(getBackupValues()).toEqual(['{broken']);
    expect((await loadStores(services)).annotations.getState().readProblem).toBeNull();
  });
});

describe('a value of a newer format version', () => {
  test('is reported', async () => {
    services.storedValues.set(PREFERENCES_KEY, NEWER_VALUE);

    expect((await loadStores(services)).filePreferences.getState().readProblem).toBe(
      'newerVersion',
    );
  });

  test('is never replaced', async () => {
    services.storedValues.set(PREFERENCES_KEY, NEWER_VALUE);

    expect(await saveFocus(await loadStores(services), '@I1@')).toBe(false);
    expect(services.storedValues.get(PREFERENCES_KEY)).toBe(NEWER_VALUE);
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
    expect(await stores.annotations.getState().removeRecords(['hash:@I1@'])).toBe(false);
    restoreRemovals();

    await stores.annotations.getState().saveChanges();

    expect(getNoteTexts(await loadStores(services))).toEqual([]);
  });
});

test('a field of a later release is kept when its record is changed', async () => {
  const records = [{ id: 'app', language: 'fr' }];
  services.storedValues.set('settings', JSON.stringify({ version: 2, records }));

  await (await loadStores(services)).settings.getState().updateSettings({ theme: 'dark' });

  expect(JSON.parse(services.storedValues.get('settings')!).records).toEqual([
    { id: 'app', language: 'fr', theme: 'dark' },
  ]);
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

  await Promise.all(xrefs.map((xref) => saveFocus(stores, xref)));

  expect(getFocusXrefs(await loadStores(services))).toEqual(xrefs);
});

test('2,000 full-length notes save and load', async () => {
  const notes = Array.from({ length: 2000 }, (_, index) =>
    buildNote(`@I${index}@`, String(index).padEnd(5000, '家')),
  );

  await (await loadStores(services)).annotations.getState().putRecords(notes);

  expect(getPeople(await loadStores(services))).toEqual(notes);
});

describe('a value that Android could not read back', () => {
  async function exceedValueLimit() {
    const stores = await loadStores(services);
    await saveFocus(stores, '@I1@');
    const records = Array.from({ length: 50_000 }, (_, index) => buildFocus(`@X${index}@`));
    await stores.filePreferences.getState().putRecords(records);
    return stores;
  }

  test('is not written', async () => {
    await exceedValueLimit();

    expect(getFocusXrefs(await loadStores(services))).toEqual(['@I1@']);
  });

  test('is written once enough of its records are removed', async () => {
    const stores = await exceedValueLimit();
    const excessIds = [...stores.filePreferences.getState().records.keys()].slice(2);

    await stores.filePreferences.getState().removeRecords(excessIds);

    expect(getFocusXrefs(await loadStores(services))).toEqual(['@I1@', '@X0@']);
  });
});
