import { buildTree, getPerson } from '@tests/builders/buildTree';

import { readPersonEvidence } from './readPersonEvidence';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function readEvidence(lines: string[], familyLines: string[] = [], recordLines: string[] = []) {
  const tree = buildTree({
    people: { ada: { name: 'Ada /Cole/', lines } },
    families: [{ wife: 'ada', lines: familyLines }],
    recordLines,
  });
  return runTaskToCompletion(readPersonEvidence(tree, getPerson(tree, 'ada')));
}

test('reads every name with its kind', () => {
  const { names } = readEvidence([
    '2 NICK Addie',
    '1 NAME Ada /Venn/',
    '2 TYPE MARRIED',
    '1 NAME //',
  ]);

  expect(names).toMatchObject([
    { text: 'Ada Cole', kind: 'primary' },
    { text: 'Addie', kind: 'nickname' },
    { text: 'Ada Venn', kind: 'married' },
  ]);
});

test('keeps the phrase of a name type', () => {
  const { names } = readEvidence(['1 NAME A. C.', '2 TYPE OTHER', '3 PHRASE Pen name']);

  expect(names[1]?.typeDescription).toBe('Pen name');
});

test('gives a name its note', () => {
  expect(readEvidence(['2 NOTE Also spelled Coal']).names).toMatchObject([
    { details: [{ label: 'note', text: 'Also spelled Coal' }] },
  ]);
});

test('lists only the name pieces that the name lacks', () => {
  expect(readEvidence(['2 GIVN Ada Beatrice', '2 SURN COLE']).names).toMatchObject([
    { details: [{ label: 'givenNames', text: 'Ada Beatrice' }] },
  ]);
});

test('gives a citation to the nested name that holds it', () => {
  const { names } = readEvidence(['2 ROMN Eida', '3 SOUR Passport']);

  expect(names.map(({ citationNodes }) => citationNodes.length)).toEqual([0, 1]);
});

test('reads the notes of the person, then those of their families', () => {
  const { records } = readEvidence(['1 NOTE Kept bees'], ['1 NOTE Eloped']);

  expect(records).toMatchObject([
    { notes: [{ text: 'Kept bees' }], details: [] },
    { notes: [{ text: 'Eloped' }], details: [] },
  ]);
});

test('reads the citation of a linked note', () => {
  const { records } = readEvidence(['1 NOTE @N1@'], [], ['0 @N1@ NOTE Bees', '1 SOUR Bible']);

  expect(records[0]).toMatchObject({
    notes: [{ text: 'Bees', citationNodes: [{ value: 'Bible' }] }],
    citationNodes: [{ value: 'Bible' }],
  });
});

test('separates the citations of whole records from those of names and events', () => {
  const lines = ['2 SOUR name', '1 BIRT', '2 DATE 1850', '2 SOUR birth', '1 SOUR person'];

  const { records } = readEvidence(lines, ['1 SOUR family']);

  const nodes = records.flatMap(({ citationNodes }) => citationNodes);
  expect(nodes.map(({ value }) => value)).toEqual(['person', 'family']);
});

test.each([
  ['Adopted', 0],
  ['Guardian', 1],
])('gives the link type %s %d details beside the row of the child', (type, detailCount) => {
  const familyLines = ['1 CHIL @kid@', `2 _MREL ${type}`];

  const { records } = readEvidence([], familyLines, ['0 @kid@ INDI']);

  expect(records.flatMap(({ details }) => details)).toHaveLength(detailCount);
});
