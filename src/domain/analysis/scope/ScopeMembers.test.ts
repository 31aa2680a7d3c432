import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import type { ScopeKind } from './PersonScope';
import { loadScopeMembers, selectMembers } from './ScopeMembers';
import { sortByBirth, sortByCloseness } from './sortPeople';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const FAMILY: TreeSpec = {
  families: [
    { husband: 'grandfather', children: ['father', 'aunt'] },
    { husband: 'uncle', wife: 'aunt', children: ['cousin'], marriageDate: '1950' },
    { husband: 'father', wife: 'mother', children: ['me'] },
    { husband: 'me', wife: 'wife', children: ['son'] },
    { husband: 'stranger', marriageDate: '1960' },
  ],
};

function loadScope(spec: TreeSpec, kind: ScopeKind, rootId: string) {
  const tree = buildTree(spec);
  const root = tree.peopleByXref.get(`@${rootId}@`) ?? null;
  return { tree, members: runTaskToCompletion(loadScopeMembers(tree, kind, root)) };
}

function listIds(people) {
  return people.map((person) => person.xref.replaceAll('@', ''));
}

function listMembers(spec: TreeSpec, kind: ScopeKind, rootId = 'me') {
  const { tree, members } = loadScope(spec, kind, rootId);
  return listIds(runTaskToCompletion(selectMembers(tree.people, members))).sort();
}

describe('loadScopeMembers', () => {
  test.each<[ScopeKind, string, string[]]>([
    ['myAncestors', 'me', ['father', 'grandfather', 'mother']],
    ['ancestors', 'cousin', ['aunt', 'grandfather', 'uncle']],
    ['descendants', 'father', ['me', 'son']],
    ['bloodRelatives', 'me', ['aunt', 'cousin', 'father', 'grandfather', 'mother', 'son']],
  ])('lists the %s of %s', (kind, rootId, expectedIds) => {
    expect(listMembers(FAMILY, kind, rootId)).toEqual(expectedIds);
  });

  test('holds everyone without a root', () => {
    expect(loadScope(FAMILY, 'myAncestors', 'missing').members.isEveryone).toBe(true);
  });

  test('leaves the root out of an ancestor cycle', () => {
    const families = [
      { husband: 'father', children: ['me'] },
      { husband: 'me', children: ['father'] },
    ];

    expect(listMembers({ families }, 'ancestors')).toEqual(['father']);
  });

  test.each<[string, ScopeKind, string, string[]]>([
    ['adopted', 'ancestors', 'me', ['parent']],
    ['adopted', 'descendants', 'parent', ['me']],
    ['adopted', 'bloodRelatives', 'me', []],
    ['step', 'ancestors', 'me', []],
    ['foster', 'descendants', 'parent', []],
  ])('treats a link of type %s in %s like the charts', (pedigree, kind, rootId, expectedIds) => {
    const people = { me: { lines: ['1 FAMC @F@', `2 PEDI ${pedigree}`] }, parent: {} };
    const recordLines = ['0 @F@ FAM', '1 HUSB @parent@', '1 CHIL @me@'];

    expect(listMembers({ people, recordLines }, kind, rootId)).toEqual(expectedIds);
  });

  test('holds the event of a family with one member as a partner', () => {
    const { tree, members } = loadScope(FAMILY, 'bloodRelatives', 'me');

    const events = tree.families.flatMap((family) => family.events).filter(members.hasEvent);

    expect(events.map((event) => event.dateText)).toEqual(['1950']);
  });
});

describe('sortByCloseness', () => {
  function sortIds(kind: ScopeKind, ids: string[]) {
    const { tree, members } = loadScope(FAMILY, kind, 'me');
    const people = ids.map((id) => tree.peopleByXref.get(`@${id}@`));
    return listIds(runTaskToCompletion(sortByCloseness(people, members)));
  }

  test('orders ancestors by generation, and keeps the order within one', () => {
    const sortedIds = sortIds('myAncestors', ['grandfather', 'mother', 'father']);

    expect(sortedIds).toEqual(['mother', 'father', 'grandfather']);
  });

  test('orders everyone from the home person to the unrelated', () => {
    const sortedIds = sortIds('everyone', ['stranger', 'cousin', 'aunt', 'wife', 'me']);

    expect(sortedIds).toEqual(['me', 'wife', 'aunt', 'cousin', 'stranger']);
  });
});

test('sortByBirth puts the undated last', () => {
  const people = { undated: {}, late: { birthDate: '1900' }, early: { birthDate: '44 BC' } };

  const sortedPeople = runTaskToCompletion(sortByBirth(buildTree({ people }).people));

  expect(listIds(sortedPeople)).toEqual(['early', 'late', 'undated']);
});
