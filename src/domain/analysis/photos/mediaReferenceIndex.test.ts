import { buildTree } from '@tests/builders/buildTree';

import { mediaReferenceIndex } from './mediaReferenceIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function listReferences(lines: string[], recordLines: string[] = []) {
  const tree = buildTree({ people: { ada: { lines } }, recordLines });
  return runTaskToCompletion(mediaReferenceIndex.load(tree));
}

test('lists the files of links at any depth and of records', () => {
  const lines = ['1 BIRT', '2 SOUR Register', '3 OBJE', '4 FILE page.pdf'];

  expect(listReferences(lines, ['0 @M1@ OBJE', '1 file ada.jpg'])).toEqual(['page.pdf', 'ada.jpg']);
});

test('lists a repeated value once', () => {
  expect(listReferences(['1 OBJE', '2 FILE a.jpg', '1 OBJE', '2 FILE a.jpg '])).toEqual(['a.jpg']);
});

test('joins a continued value', () => {
  expect(listReferences(['1 OBJE', '2 FILE media/a', '3 CONC da.jpg'])).toEqual(['media/ada.jpg']);
});

test('ignores an empty value and a FILE outside a multimedia structure', () => {
  expect(listReferences(['1 OBJE', '2 FILE ', '1 _TODO', '2 FILE tree.ged'])).toEqual([]);
});
