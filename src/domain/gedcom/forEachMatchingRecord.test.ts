import { parseBytes } from '@tests/builders/parseLines';

import { forEachMatchingRecord } from './forEachMatchingRecord';
import { runTaskToCompletion } from '../task/ChunkedTask';

const PERSON_COUNT = 100;

/** Returns the indices of the visited people, of whom those at `indices` have `line`. */
function listVisitedIndices(line: string, indices: number[], chunkSize?: number): number[] {
  const records = Array.from({ length: PERSON_COUNT }, (_, index) => [
    `0 @I${index}@ INDI`,
    '1 DEAT',
    ...(indices.includes(index) ? [line] : []),
  ]);
  const text = ['0 HEAD', ...records.flat(), '0 TRLR'].join('\n');
  const tree = parseBytes(new TextEncoder().encode(text), { chunkSize });
  const visitedIndices: number[] = [];
  runTaskToCompletion(
    forEachMatchingRecord(tree, tree.people, ['CAUS'], (_, { index }) =>
      visitedIndices.push(index),
    ),
  );
  return visitedIndices;
}

test('visits only the records of a chunk that have the tag', () => {
  expect(listVisitedIndices('2 CAUS Fever', [0, 40, 99])).toEqual([0, 40, 99]);
});

test('finds a line in a later chunk that starts like an earlier line', () => {
  expect(listVisitedIndices('2 CAUS Fever', [0, 40, 99], 1)).toEqual([0, 40, 99]);
});

test('finds a tag in lower case', () => {
  expect(listVisitedIndices('2 caus Fever', [40])).toEqual([40]);
});

test('skips a chunk that has the tag only in a value', () => {
  expect(listVisitedIndices('2 NOTE Unknown cause', [40])).toEqual([]);
});
