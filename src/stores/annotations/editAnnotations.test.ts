import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { getPerson } from '@tests/builders/buildTree';
import { ADA, BEN, readStoredAnnotations } from '@tests/support/annotatedFile';
import { injectFailure } from '@tests/support/createTestServices';
import { launchStores, loadStores, type LaunchedApp } from '@tests/support/launchStores';

import type { OpenFile } from '../OpenFile';
import { countAllAnnotations } from './countAnnotations';
import { groupByTree } from './groupByTree';
import { removeNotesAndBookmarks } from './removeLinks';

let app: LaunchedApp;
let oldFile: OpenFile;
let newFile: OpenFile;

const getState = () => app.stores.annotations.getState();
const readAnnotations = (file: OpenFile) => readStoredAnnotations(app.services, file);
const deleteInFile = ({ fileHash }: OpenFile) =>
  getState().applyEdit((draft) => removeNotesAndBookmarks(draft, fileHash));

beforeEach(async () => {
  app = await launchStores();
  oldFile = await app.openContent({ people: { ada: ADA, ben: BEN } });
  const [ada, ben] = oldFile.tree.people;
  await app.saveNote(oldFile, 'ada', 'About Ada');
  await app.toggleBookmark(oldFile, 'ben');
  await getState().setHomePerson(oldFile, ada);
  await getState().dismissPair(oldFile, ada, ben);
  newFile = await app.openContent({ people: { ben: BEN, ada: ADA } });
  await app.acceptMatches(newFile);
});

test('an edit holds in every linked file', async () => {
  await app.saveNote(newFile, 'ada', 'Corrected');

  expect((await readAnnotations(oldFile)).notes).toEqual({ 'Ada Cole': 'Corrected' });
});

test('a deletion holds in every linked file', async () => {
  await app.toggleBookmark(newFile, 'ben');

  expect((await readAnnotations(oldFile)).bookmarks).toEqual([]);
});

test('a note that is cleared and typed again keeps its links', async () => {
  await app.saveNote(newFile, 'ada', '');
  await app.saveNote(newFile, 'ada', 'Rewritten');

  expect((await readAnnotations(oldFile)).notes).toEqual({ 'Ada Cole': 'Rewritten' });
});

test('a blank note is no note', async () => {
  await app.saveNote(newFile, 'ada', ' \n');

  expect(countAllAnnotations(getState().records).noteCount).toBe(0);
});

test('a pair is undismissed in either order', async () => {
  const [ben, ada] = newFile.tree.people;

  await getState().undismissPair(newFile, ben, ada);

  expect((await readAnnotations(oldFile)).pairs).toEqual([]);
});

test('a note that is written after a read error keeps the stored text', async () => {
  const restoreReads = injectFailure(app.services.keyValueStorage, 'getItems');
  const { annotations } = await loadStores(app.services);
  restoreReads();

  annotations.getState().editNote(newFile, getPerson(newFile.tree, 'ada'), 'Later');
  await annotations.getState().saveChanges();

  expect((await readAnnotations(newFile)).notes).toEqual({ 'Ada Cole': 'About Ada\n\nLater' });
});

test('an edit keeps the fields of a later release', async () => {
  const [person] = getState().records.values();
  await getState().putRecords([
    { ...person, color: 'red', note: { ...person.note, isDone: true } },
  ]);
  app = await launchStores(app.services);

  await app.saveNote(newFile, 'ada', 'Corrected');

  const { records } = (await loadStores(app.services)).annotations.getState();
  expect(records.get(person.id)).toMatchObject({ color: 'red', note: { isDone: true } });
});

test('linked files form one tree, and an unrelated file another', async () => {
  await app.toggleBookmark(await app.openContent({ people: { zoe: {} } }), 'zoe');

  const trees = runTaskToCompletion(groupByTree(getState().records));

  expect(trees.map(({ fileKeys, people }) => [fileKeys.length, people.length])).toEqual([
    [2, 2],
    [1, 1],
  ]);
});

describe('deleting the notes and bookmarks of one file', () => {
  test('keeps its home person and its dismissed pairs', async () => {
    await deleteInFile(newFile);

    expect(await readAnnotations(newFile)).toEqual({
      notes: {},
      bookmarks: [],
      home: 'Ada Cole',
      pairs: ['Ada Cole / Ben Cole'],
    });
  });

  test('changes no other file', async () => {
    const expectedAnnotations = await readAnnotations(oldFile);

    await deleteInFile(newFile);

    expect(await readAnnotations(oldFile)).toEqual(expectedAnnotations);
  });

  test('does not offer them there again', async () => {
    await deleteInFile(newFile);

    await app.acceptMatches(newFile);

    expect(await readAnnotations(newFile)).toMatchObject({ notes: {}, bookmarks: [] });
  });

  test('does not return them through a later export', async () => {
    await deleteInFile(newFile);

    await app.acceptMatches(await app.openContent({ people: { I1: ADA, I2: BEN } }));

    expect(await readAnnotations(newFile)).toMatchObject({ notes: {}, bookmarks: [] });
  });

  test('deletes them with their last link', async () => {
    await deleteInFile(newFile);
    await deleteInFile(oldFile);

    expect([...app.services.storedValues.values()].join()).not.toContain('About Ada');
  });
});
