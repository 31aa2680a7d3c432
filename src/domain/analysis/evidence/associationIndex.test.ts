import { buildTree, getPerson } from '@tests/builders/buildTree';

import { associationIndex } from './associationIndex';
import { findSharedEvents, listAssociates, listRolesForOthers } from './listAssociations';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function buildIndex({ ada = [], ben = [], family = [] }: Record<string, string[]>) {
  const tree = buildTree({
    people: { ada: { lines: ada }, ben: { lines: ben } },
    families: [{ wife: 'ada', lines: family }],
  });
  const index = runTaskToCompletion(associationIndex.load(tree));
  return { index, ada: getPerson(tree, 'ada'), ben: getPerson(tree, 'ben') };
}

function describeAssociatesOfAda(lines: Record<string, string[]>) {
  const { index, ada } = buildIndex(lines);
  return listAssociates(index, ada).map(({ associate, role, event }) => [
    typeof associate === 'string' ? associate : associate.xref,
    role.text ?? role.kind,
    event?.type ?? null,
  ]);
}

const MARRIAGE_LINES = ['1 MARR', '2 DATE 1880'];

test('reads an associate of the person', () => {
  expect(describeAssociatesOfAda({ ada: ['1 ASSO @ben@', '2 RELA Tutor'] })).toEqual([
    ['@ben@', 'Tutor', null],
  ]);
});

test.each([
  [['1 ASSO @ben@', '2 RELA GODF'], 'godfather'],
  [['1 ASSO @ben@', '2 RELA Godmother'], 'godmother'],
  [['1 ASSO @ben@', '2 ROLE NGHBR'], 'neighbor'],
  [['1 ASSO @ben@', '2 ROLE OTHER', '3 PHRASE Landlord'], 'Landlord'],
  [['1 ASSO @ben@'], 'associate'],
  [['1 _WITN @ben@'], 'witness'],
])('reads the role in %j as %s', (ada, expectedRole) => {
  expect(describeAssociatesOfAda({ ada })).toEqual([['@ben@', expectedRole, null]]);
});

test.each([
  [['2 ASSO @VOID@', '3 PHRASE Ivo Venn', '3 ROLE WITN']],
  [['2 _SHAN Ivo Venn', '3 ROLE Witness']],
  [['2 _SHAR', '3 NAME Ivo /Venn/', '3 ROLE Witness']],
])('reads a witness without a record from %j', (lines) => {
  expect(describeAssociatesOfAda({ family: [...MARRIAGE_LINES, ...lines] })).toEqual([
    ['Ivo Venn', 'witness', 'MARR'],
  ]);
});

test('omits an associate with neither a record nor a name', () => {
  expect(describeAssociatesOfAda({ ada: ['1 ASSO @VOID@', '2 ROLE FRIEND'] })).toEqual([]);
});

test('makes a person who points to a family as a witness the witness of its marriage', () => {
  const ben = ['1 ASSO @F1@', '2 TYPE FAM', '2 RELA witness'];

  expect(describeAssociatesOfAda({ ben, family: MARRIAGE_LINES })).toEqual([
    ['@ben@', 'witness', 'MARR'],
  ]);
});

test('does not tie another role in a family to its marriage', () => {
  const ben = ['1 ASSO @F1@', '2 RELA Lodger'];

  expect(describeAssociatesOfAda({ ben, family: MARRIAGE_LINES })).toEqual([
    ['@ben@', 'Lodger', null],
  ]);
});

test('lists a witness once when both records state the role', () => {
  const ben = ['1 ASSO @F1@', '2 RELA witness'];
  const family = [...MARRIAGE_LINES, '2 ASSO @ben@', '3 RELA Witness'];

  expect(describeAssociatesOfAda({ ben, family })).toHaveLength(1);
});

test('gives a role with an event path to the person whose record holds it', () => {
  const ben = ['1 ASSO @ada@', '2 RELA Informant@@INDI:DEAT'];

  expect(describeAssociatesOfAda({ ada: ['1 DEAT', '2 DATE 1900'], ben })).toEqual([
    ['@ben@', 'Informant', 'DEAT'],
  ]);
});

test('gives a sharer the event with each of their roles', () => {
  const { index, ada, ben } = buildIndex({
    ada: [
      '1 CENS',
      '2 DATE 1881',
      '2 _SHAR @ben@',
      '3 ROLE Nephew',
      '2 _SHAR @ben@',
      '3 ROLE Groom',
    ],
  });

  const roles = findSharedEvents(index, ben).get(ada.events[0]);

  expect(roles?.map(({ text }) => text)).toEqual(['Nephew', 'Groom']);
});

test('does not share an event with its own person', () => {
  const { index, ada } = buildIndex({ ada: ['1 CENS', '2 DATE 1881', '2 _SHAR @ada@'] });

  expect(findSharedEvents(index, ada).size).toBe(0);
});

test('gives an associate their role outside any event', () => {
  const { index, ben } = buildIndex({ ada: ['1 ASSO @ben@', '2 RELA GODF'] });

  expect(listRolesForOthers(index, ben).map(({ subject }) => subject.xref)).toEqual(['@ada@']);
});
