import { buildImageCatalog, findImageUri, getFileName } from './imageCatalog';
import { runTaskToCompletion } from '../../task/ChunkedTask';

/** Returns the path of the entry that `filePath` matches. */
function findEntryPath(entryPaths: string[], filePath: string) {
  const images = entryPaths.map((entryPath) => ({ entryPath, uri: entryPath }));
  return findImageUri(runTaskToCompletion(buildImageCatalog(images)), filePath);
}

test.each([
  ['a relative path', 'media/ada.jpg', 'media/ada.jpg'],
  ['a path with dot segments', './media/ada.jpg', 'media/ada.jpg'],
  ['a path in another case', 'Media/ADA.JPG', 'media/ada.jpg'],
  ['a path below the top directory of the archive', 'media\\ada.jpg', 'export/media/ada.jpg'],
  ['a Windows path', 'C:\\Users\\Ada\\Tree Media\\ada.jpg', 'photos/ada.jpg'],
  ['a file URL', 'file:///Users/ada/My%20Photo.jpg', 'photos/My Photo.jpg'],
  ['a percent-encoded name', 'media/Bront%C3%AB.jpg', 'media/Brontë.jpg'],
  ['a name with a literal percent sign', '100%25.jpg', '100%25.jpg'],
  ['a name that macOS decomposed', 'Zoé.jpg', 'Zoe\u0301.jpg'],
])('matches %s', (_description, filePath, entryPath) => {
  expect(findEntryPath(['other.jpg', entryPath], filePath)).toBe(entryPath);
});

test('prefers the entry that shares the most directories', () => {
  expect(findEntryPath(['cole/1.jpg', 'roux/1.jpg'], 'D:\\tree\\roux\\1.jpg')).toBe('roux/1.jpg');
});

test('prefers the exact path to a longer one', () => {
  expect(findEntryPath(['thumbnails/ada.jpg', 'ada.jpg'], 'ada.jpg')).toBe('ada.jpg');
});

test('matches nothing when two entries fit equally', () => {
  expect(findEntryPath(['cole/1.jpg', 'roux/1.jpg'], 'D:\\tree\\1.jpg')).toBeNull();
});

test('does not match a relative path to a namesake in another directory', () => {
  expect(findEntryPath(['cole/portrait.jpg'], 'roux/portrait.jpg')).toBeNull();
});

test('does not match a web address', () => {
  expect(findEntryPath(['ada.jpg'], 'https://example.com/ada.jpg')).toBeNull();
});

test('tolerates percent-encoding that is not UTF-8', () => {
  expect(findEntryPath(['ada.jpg'], 'Zo%E9.jpg')).toBeNull();
});

test('getFileName returns the decoded last segment', () => {
  expect(getFileName('C:\\Tree Media\\Bront%C3%AB.jpg')).toBe('Brontë.jpg');
});
