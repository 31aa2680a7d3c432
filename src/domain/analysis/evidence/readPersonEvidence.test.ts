import { buildTree, getPerson } from '@tests/builders/buildTree';

import { readPersonEvidence } from './readPersonEvidence';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function readEvidence(lines: string[], familyLines: string[] = []) {
  const tree = buildTree({
    people: { ada: { name: 'Ada /Cole/', lines }, friend: {} },
    families: [{ wife: 'ada', lines: familyLines }],
  });
  return runTaskToCompletion(readPersonEvidence(tree, getPerson(tree, 'ada')));
}

function describeAssociations(lines: string[], familyLines?: string[]) {
  return readEvidence(lines, familyLines).associations.map(({ person, name, role, event }) => [
    person?.xref ?? name,
    role,
    event?.type ?? null,
  ]);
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

test('reads an associate of the person', () => {
  expect(describeAssociations(['1 ASSO @friend@', '2 RELA Godmother'])).toEqual([
    ['@friend@', 'Godmother', null],
  ]);
});

test('reads a witness of a marriage who has no record', () => {
  const familyLines = ['1 MARR', '2 ASSO @VOID@', '3 PHRASE Mr Venn', '3 ROLE WITN'];

  expect(describeAssociations([], familyLines)).toEqual([['Mr Venn', 'WITN', 'MARR']]);
});

test('omits an associate with neither a record nor a name', () => {
  expect(describeAssociations(['1 ASSO @VOID@', '2 ROLE FRIEND'])).toEqual([]);
});

test('separates the citations of whole records from those of names and events', () => {
  const lines = ['2 SOUR name', '1 BIRT', '2 SOUR birth', '1 SOUR person'];

  const { recordCitations } = readEvidence(lines, ['1 SOUR family']);

  const nodes = recordCitations.flatMap(({ citationNodes }) => citationNodes);
  expect(nodes.map(({ value }) => value)).toEqual(['person', 'family']);
});
