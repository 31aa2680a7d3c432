import { buildTree, getPerson } from '@tests/builders/buildTree';

import { parseRawLine, readRawLines } from './readRawLines';

const tree = buildTree({ people: { ada: { lines: [`1 NOTE ${'😀'.repeat(2500)}`] } } });

test('cuts a long line into segments of whole code points', () => {
  const noteSegments = readRawLines(tree, getPerson(tree, 'ada')).slice(2);

  expect(noteSegments.map((segment) => segment.isWellFormed())).toEqual([true, true, true]);
});

test.each([
  ['0 @NOTE1@ NOTE Text', { level: 0, prefix: '0 @NOTE1@ NOTE', value: ' Text' }],
  ['  2 plac Straße', { level: 2, prefix: '2 plac', value: ' Straße' }],
  ['text without a level', { level: null, prefix: '', value: 'text without a level' }],
  ['1 ASSO @ada@', { targetXref: '@ada@' }],
  ['1 ASSO @missing@', { targetXref: null }],
])('parses the line "%s"', (line, expected) => {
  expect(parseRawLine(tree, line)).toMatchObject(expected);
});
