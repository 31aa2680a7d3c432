import { buildGedcomText } from '@tests/builders/buildGedcomText';
import { parseBytes, parseLines } from '@tests/builders/parseLines';

import { forEachRecord, readRecord, readRecordText, resolveNode } from './readRecord';
import { createPointerNode } from '../model/editNodes';
import { getChildValue } from '../model/GedNode';
import { runTaskToCompletion } from '../task/ChunkedTask';

test('readRecord keeps unknown tags', () => {
  const tree = parseLines('0 @I1@ INDI', '1 _PET Cat', '2 _NAME Moss');

  expect(readRecord(tree, tree.people[0]).children).toMatchObject([
    { tag: '_PET', value: 'Cat', children: [{ tag: '_NAME', value: 'Moss' }] },
  ]);
});

test('nodeIndex distinguishes events of one type', () => {
  const tree = parseLines('0 @I1@ INDI', 'stray text', '1 OCCU Smith', '1 _UID 1', '1 OCCU Miller');

  const { owner, nodeIndex } = tree.people[0].events[1];

  expect(readRecord(tree, owner).children[nodeIndex].value).toBe('Miller');
});

test('resolveNode returns null for a missing record', () => {
  expect(resolveNode(parseLines('0 @I1@ INDI'), createPointerNode('SOUR', '@S1@'))).toBeNull();
});

test('readRecordText returns the lines of one record as written', () => {
  const tree = parseLines('0 @I1@ INDI', '1 note a@@b', '2 CONC c', '0 @I2@ INDI');

  expect(readRecordText(tree, tree.people[0])).toBe('0 @I1@ INDI\n1 note a@@b\n2 CONC c');
});

test('forEachRecord visits the records in chunk order', () => {
  const names = Array.from({ length: 40 }, (_, index) => `Tam${index}`);
  const people = Object.fromEntries(names.map((name) => [name, { name }]));
  const tree = parseBytes(Buffer.from(buildGedcomText({ people })), { chunkSize: 1 });
  const visitedNames: (string | null)[] = [];

  runTaskToCompletion(
    forEachRecord(tree, [...tree.people].reverse(), (node) =>
      visitedNames.push(getChildValue(node, 'NAME')),
    ),
  );

  expect(visitedNames).toEqual(names);
});
