import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { buildToFindList, type ToFindRequest } from './buildToFindList';
import type { FamilyTree } from '../../model/FamilyTree';
import { createDateKey } from '../../model/GedDate';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { createEveryoneMembers, loadScopeMembers } from '../scope/ScopeMembers';

const EXACT_BIRTH = { birthDate: '1 MAY 1800', birthPlace: 'Ludlow, England' };
const ADOPTED_LINES = ['2 _FREL Adopted', '2 _MREL Adopted'];

function buildList(tree: FamilyTree, changes: Partial<ToFindRequest> = {}) {
  const request = {
    tree,
    people: tree.people,
    members: createEveryoneMembers(tree),
    noteTextsByXref: new Map(),
    todayKey: createDateKey(2026, 6, 15),
  };
  return runTaskToCompletion(buildToFindList({ ...request, ...changes }));
}

function listAdasGaps(spec: TreeSpec) {
  const tree = buildTree(spec);
  return buildList(tree, { people: [getPerson(tree, 'ada')] }).entries.flatMap(({ gaps }) => gaps);
}

function listKinds(fact: string, spec: TreeSpec) {
  return listAdasGaps(spec).flatMap((gap) => ('fact' in gap && gap.fact === fact ? gap.kind : []));
}

function listParentGaps(families: TreeSpec['families']) {
  return listAdasGaps({ people: { ada: {} }, families }).filter(({ kind }) => kind === 'parent');
}

describe('parents', () => {
  test.each([
    ['parents', {}],
    ['mother', { husband: 'tom' }],
    ['father', { wife: 'ann' }],
  ])('asks for the %s', (role, partners) => {
    expect(listParentGaps([{ ...partners, children: ['ada'] }])).toMatchObject([{ role }]);
  });

  test('asks for no parent whom another family holds', () => {
    const families = [
      { husband: 'tom', children: ['ada'] },
      { wife: 'ann', children: ['ada'] },
    ];

    expect(listParentGaps(families)).toEqual([]);
  });

  test('asks for the birth parents of an adopted child', () => {
    const families = [{ husband: 'tom', wife: 'ann', children: ['ada'], lines: ADOPTED_LINES }];

    expect(listParentGaps(families)).toMatchObject([{ role: 'parents', hasNonBirthParent: true }]);
  });
});

describe('birth', () => {
  test.each([
    [{}, []],
    [{ birthDate: undefined, birthPlace: undefined }, ['dateAndPlace']],
    [{ birthDate: undefined }, ['date']],
    [{ birthDate: 'MAY 1800' }, ['exactDate']],
    [{ birthDate: 'ABT 1 MAY 1800' }, ['exactDate']],
    [{ birthPlace: undefined }, ['place']],
    [{ birthPlace: 'Unknown' }, ['place']],
    [{ birthPlace: 'near Ludlow, England' }, ['exactPlace']],
    [{ birthPlace: 'England', deathPlace: 'Ludlow, Shropshire, England' }, ['exactPlace']],
    [{ birthPlace: 'Munich', deathPlace: 'Nymphenburg, Munich' }, []],
    [{ birthPlace: undefined, lines: ['1 BIRT', '2 PLAC Ludlow'] }, []],
  ])('an exact birth changed by %p lacks %p', (changes, expectedKinds) => {
    const people = { ada: { ...EXACT_BIRTH, ...changes } };

    expect(listKinds('birth', { people })).toEqual(expectedKinds);
  });

  test('is exact in a city that the file also names within a region', () => {
    const people = {
      ada: { ...EXACT_BIRTH, birthPlace: 'Caen' },
      tom: { birthPlace: 'Holy Trinity, Abbey, Caen', deathPlace: 'Caen, Normandy' },
    };

    expect(listKinds('birth', { people })).toEqual([]);
  });

  test('lacks a source if the file cites any', () => {
    const people = { ada: EXACT_BIRTH, tom: { lines: ['1 SOUR A letter'] } };

    expect(listKinds('birth', { people })).toEqual(['source']);
  });

  test('lacks no source if one version has a citation', () => {
    const people = { ada: { ...EXACT_BIRTH, lines: ['1 BIRT', '2 DATE 1800', '2 SOUR A letter'] } };

    expect(listKinds('birth', { people })).toEqual([]);
  });
});

describe('death', () => {
  test.each([
    ['born within 110 years', { birthDate: '1930' }],
    ['without any date', {}],
    ['who is restricted', { birthDate: '1990', lines: ['1 RESN privacy'] }],
  ])('is not asked of someone %s', (_, ada) => {
    expect(listKinds('death', { people: { ada } })).toEqual([]);
  });

  test.each([
    ['born over 110 years ago', { birthDate: '1900' }],
    ['known to have died', { birthDate: '1990', lines: ['1 DEAT Y'] }],
  ])('is asked of someone %s', (_, ada) => {
    expect(listKinds('death', { people: { ada } })).toEqual(['dateAndPlace']);
  });

  test('asks for the date of a burial that has only a place', () => {
    const people = { ada: { ...EXACT_BIRTH, lines: ['1 BURI', '2 PLAC Clun'] } };

    expect(listKinds('burial', { people })).toEqual(['date']);
  });
});

describe('marriage', () => {
  const couple = { husband: 'tom', wife: 'ada' };

  test('is asked of a couple', () => {
    expect(listKinds('marriage', { families: [couple] })).toEqual(['dateAndPlace']);
  });

  test.each([
    ['unmarried partners', [{ ...couple, lines: ['1 _NMR'] }]],
    [
      'a couple whom one of two records calls unmarried',
      [couple, { ...couple, lines: ['1 _NMR'] }],
    ],
    ['a single parent', [{ wife: 'ada', children: ['bea'] }]],
    [
      'a couple whose other record has it',
      [couple, { ...couple, marriageDate: '1 MAY 1820', marriagePlace: 'Clun' }],
    ],
  ])('is not asked of %s', (_, families) => {
    expect(listKinds('marriage', { families })).toEqual([]);
  });

  test('is listed under one partner only', () => {
    const gaps = buildList(buildTree({ families: [couple] })).entries.flatMap(({ gaps }) => gaps);

    expect(gaps.filter((gap) => 'fact' in gap && gap.fact === 'marriage')).toHaveLength(1);
  });
});

test('asks for the name of a dead person who has only a placeholder', () => {
  const people = { ada: { name: 'Unknown //', birthDate: '1800' } };

  expect(listAdasGaps({ people })).toContainEqual({ kind: 'name' });
});

test('counts a note as one item', () => {
  const tree = buildTree({ people: { ada: EXACT_BIRTH } });

  const list = buildList(tree, { noteTextsByXref: new Map([['@ada@', 'Ask the archive']]) });

  expect(list.itemCount).toBe(buildList(tree).itemCount + 1);
});

describe('in a line of ancestors', () => {
  const tree = buildTree({
    people: { grandfather: {}, father: {}, me: {} },
    families: [
      { husband: 'grandfather', children: ['father'] },
      { husband: 'father', children: ['me'] },
    ],
  });
  const members = runTaskToCompletion(loadScopeMembers(tree, 'ancestors', getPerson(tree, 'me')));
  const { entries } = buildList(tree, { members });

  test('the closest come first', () => {
    expect(entries.map(({ person }) => person.xref)).toEqual(['@me@', '@father@', '@grandfather@']);
  });

  test('the root lacks only parents', () => {
    expect(entries[0]?.gaps).toMatchObject([{ kind: 'parent', role: 'mother' }]);
  });
});
