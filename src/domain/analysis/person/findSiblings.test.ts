import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { findSiblings, getSiblingKind } from './findSiblings';

function listSiblingsOfAda(spec: TreeSpec) {
  const ada = getPerson(buildTree(spec), 'ada');
  return findSiblings(ada).map((sibling) => [sibling.xref, getSiblingKind(ada, sibling)]);
}

test('lists the other children of the family in birth order', () => {
  const people = { bea: { birthDate: '1905' }, cal: { birthDate: '1901' } };
  const families = [{ husband: 'father', wife: 'mother', children: ['ada', 'bea', 'cal'] }];

  expect(listSiblingsOfAda({ people, families })).toEqual([
    ['@cal@', 'birth'],
    ['@bea@', 'birth'],
  ]);
});

test.each([
  ['one recorded parent', { wife: 'mother' }],
  ['no recorded parent', {}],
])('treats the children of a family with %s as full siblings', (_description, parents) => {
  const families = [{ ...parents, children: ['ada', 'bea'] }];

  expect(listSiblingsOfAda({ families })).toEqual([['@bea@', 'birth']]);
});

test('treats a child of one parent in another family as a half-sibling', () => {
  const families = [
    { husband: 'father', wife: 'mother', children: ['ada'] },
    { husband: 'father', wife: 'secondWife', children: ['bea'] },
  ];

  expect(listSiblingsOfAda({ families })).toEqual([['@bea@', 'half']]);
});

test('treats a child of both parents in another family as a full sibling', () => {
  const families = [
    { husband: 'father', wife: 'mother', children: ['ada'] },
    { husband: 'father', wife: 'mother', children: ['bea'] },
  ];

  expect(listSiblingsOfAda({ families })).toEqual([['@bea@', 'birth']]);
});

test('treats a child of the family with one birth parent in it as a half-sibling', () => {
  const lines = ['1 CHIL @bea@', '2 _FREL Step', '2 _MREL Natural'];
  const families = [{ husband: 'father', wife: 'mother', children: ['ada'], lines }];

  expect(listSiblingsOfAda({ people: { bea: {} }, families })).toEqual([['@bea@', 'half']]);
});

test('treats a birth child of one unrecorded parent as a half-sibling', () => {
  const families = [{ children: ['ada'], lines: ['1 CHIL @bea@', '2 _FREL Step'] }];

  expect(listSiblingsOfAda({ people: { bea: {} }, families })).toEqual([['@bea@', 'half']]);
});

test.each(['ada', 'bea'])('names an adoptive sibling when %s is adopted', (adoptedId) => {
  const people = { [adoptedId]: { lines: ['1 FAMC @F1@', '2 PEDI adopted'] } };
  const families = [{ husband: 'father', wife: 'mother', children: ['ada', 'bea'] }];

  expect(listSiblingsOfAda({ people, families })).toEqual([['@bea@', 'adopted']]);
});

test('omits a child whom a parent adopted in another family', () => {
  const people = { bea: { lines: ['1 FAMC @F2@', '2 PEDI adopted'] } };
  const families = [
    { husband: 'father', children: ['ada'] },
    { husband: 'father', children: ['bea'] },
  ];

  expect(listSiblingsOfAda({ people, families })).toEqual([]);
});
