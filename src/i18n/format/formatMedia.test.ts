import { mediaIndex } from '@/domain/analysis/photos/mediaIndex';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { buildTree } from '@tests/builders/buildTree';

import { formatMediaDate, formatMediaTitle } from './formatMedia';

function readItem(lines: string[]) {
  return runTaskToCompletion(mediaIndex.load(buildTree({ people: { ada: { lines } } }))).items[0]!;
}

test('the title of an untitled file is its name', () => {
  expect(formatMediaTitle(readItem(['1 OBJE', '2 FILE C:\\Scans\\Ada%20Cole.jpg']))).toBe(
    'Ada Cole',
  );
});

test.each([
  [
    'the file itself',
    ['1 BURI', '2 DATE 1920', '2 OBJE', '3 FILE a.jpg', '3 _DATE ABT 1974'],
    'c. 1974',
  ],
  ['the event that links it', ['1 BURI', '2 DATE 1920', '2 OBJE', '3 FILE a.jpg'], 'Burial · 1920'],
  [
    'no event that only cites it',
    ['1 BIRT', '2 DATE 1850', '2 SOUR Census', '3 OBJE', '4 FILE a.jpg'],
    '',
  ],
])('the date comes from %s', (_description, lines, expectedText) => {
  const item = readItem(lines);

  expect(formatMediaDate(item, item)).toBe(expectedText);
});
