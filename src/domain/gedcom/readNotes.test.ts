import { parseLines } from '@tests/builders/parseLines';

import { readNotes } from './readNotes';
import { readRecord } from './readRecord';

function readPersonNotes(...lines: string[]) {
  const tree = parseLines('0 @I1@ INDI', ...lines);
  return readNotes(tree, readRecord(tree, tree.people[0]));
}

test.each(['NOTE', 'SNOTE'])('resolves a pointer to a %s record', (tag) => {
  expect(readPersonNotes(`1 ${tag} @N1@`, `0 @N1@ ${tag} One`, '1 CONT Two')).toEqual(['One\nTwo']);
});

test('omits empty and missing notes', () => {
  expect(readPersonNotes('1 NOTE', '1 NOTE @N9@', '1 NOTE Kept')).toEqual(['Kept']);
});

test('converts markup after joining CONC', () => {
  expect(readPersonNotes('1 NOTE One&amp;l', '2 CONC t;br&amp;gt;Two')).toEqual(['One\nTwo']);
});
