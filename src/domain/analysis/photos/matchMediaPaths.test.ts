import { matchMediaPaths } from './matchMediaPaths';
import { runTaskToCompletion } from '../../task/ChunkedTask';

/** Returns the path of the entry that each of `references` matches, or null. */
function matchEntryPaths(entryPaths: string[], references: string[], baseDirectory?: string) {
  const candidates = entryPaths.map((entryPath) => ({ paths: [entryPath] }));
  const matches = runTaskToCompletion(matchMediaPaths(references, candidates, baseDirectory));
  return references.map((reference) => matches.get(reference)?.paths[0] ?? null);
}

function findEntryPath(entryPaths: string[], reference: string, baseDirectory?: string) {
  return matchEntryPaths(entryPaths, [reference], baseDirectory)[0];
}

test.each([
  ['a relative path', 'media/ada.jpg', 'media/ada.jpg'],
  ['a path with dot segments', './media/ada.jpg', 'media/ada.jpg'],
  ['a path in another case', 'Media/ADA.JPG', 'media/ada.jpg'],
  ['a path below the top directory of the archive', 'media\\ada.jpg', 'export/media/ada.jpg'],
  ['a path whose directory was flattened', 'Media\\ada.jpg', 'export/ada.jpg'],
  ['a Windows path', 'C:\\Users\\Ada\\Tree Media\\ada.jpg', 'photos/ada.jpg'],
  ['a file URL', 'file:///Users/ada/My%20Photo.jpg', 'photos/My Photo.jpg'],
  ['a percent-encoded name', 'media/Bront%C3%AB.jpg', 'media/Brontë.jpg'],
  ['a name with a literal percent sign', '100%25.jpg', '100%25.jpg'],
  ['a name that macOS decomposed', 'Zoé.jpg', 'Zoe\u0301.jpg'],
])('matches %s', (_description, reference, entryPath) => {
  expect(findEntryPath(['other.jpg', entryPath], reference)).toBe(entryPath);
});

test('prefers the entry that shares the most directories', () => {
  expect(findEntryPath(['cole/1.jpg', 'roux/1.jpg'], 'D:\\tree\\roux\\1.jpg')).toBe('roux/1.jpg');
});

test('prefers the exact path from the directory of the GEDCOM file', () => {
  expect(findEntryPath(['tree/small/ada.jpg', 'tree/ada.jpg'], 'ada.jpg', 'tree')).toBe(
    'tree/ada.jpg',
  );
});

test('matches nothing when two entries fit equally', () => {
  expect(findEntryPath(['cole/1.jpg', 'roux/1.jpg'], 'D:\\tree\\1.jpg')).toBeNull();
});

test('does not match by a file name that several references have', () => {
  const references = ['C:\\Ada\\portrait.jpg', 'C:\\Ben\\portrait.jpg'];

  expect(matchEntryPaths(['export/Ben/portrait.jpg'], references)).toEqual([
    null,
    'export/Ben/portrait.jpg',
  ]);
});

test("does not match an entry whose directory is another reference's", () => {
  const references = ['C:\\Ada\\Photos\\1.jpg', 'C:\\Ben\\Photos\\1.jpg'];

  expect(matchEntryPaths(['Ben/Photos/1.jpg'], references)).toEqual([null, 'Ben/Photos/1.jpg']);
});

test('matches the relative and the absolute path of one entry', () => {
  const entryPath = 'Tree/Media/ada.jpg';

  expect(matchEntryPaths([entryPath], ['Media/ada.jpg', 'C:/Tree/Media/ada.jpg'])).toEqual([
    entryPath,
    entryPath,
  ]);
});

test('treats two spellings of one path as one reference', () => {
  expect(matchEntryPaths(['ada.jpg'], ['Media\\Ada.jpg', 'media/ada.jpg'])).toEqual([
    'ada.jpg',
    'ada.jpg',
  ]);
});

test('compares whole segments', () => {
  expect(findEntryPath(['grenada.jpg'], 'ada.jpg')).toBeNull();
});

test('matches any reading of an entry name', () => {
  const candidate = { paths: ['tree/M\ufffdller.jpg', 'tree/Müller.jpg'] };

  const matches = runTaskToCompletion(matchMediaPaths(['Müller.jpg'], [candidate]));

  expect(matches.get('Müller.jpg')).toBe(candidate);
});

test('does not match a web address', () => {
  expect(findEntryPath(['ada.jpg'], 'https://example.com/ada.jpg')).toBeNull();
});

test('tolerates percent-encoding that is not UTF-8', () => {
  expect(findEntryPath(['ada.jpg'], 'Zo%E9.jpg')).toBeNull();
});
