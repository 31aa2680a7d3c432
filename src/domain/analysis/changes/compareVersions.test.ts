import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import type { EventFacts } from './Change';
import { compareVersions } from './compareVersions';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const NO_CHANGES = { added: [], removed: [], changed: [] };

function buildVersion(ada: PersonSpec = {}, family: FamilySpec = {}): TreeSpec {
  return {
    people: { ada: { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace: 'Clun', ...ada } },
    families: [
      { husband: 'Hugh', wife: 'Ivy', children: ['ada'], marriageDate: '1878', ...family },
    ],
  };
}

function describeValue(value: string | EventFacts | null) {
  return typeof value === 'object' && value
    ? [value.type, value.date?.raw, value.place].filter(Boolean).join(' ')
    : value;
}

function compareSpecs(previous: TreeSpec, current: TreeSpec) {
  const { added, removed, changed } = runTaskToCompletion(
    compareVersions(buildTree(previous), buildTree(current)),
  );
  return {
    added: added.map(({ givenName }) => givenName),
    removed: removed.map(({ givenName }) => givenName),
    changed: changed.flatMap(({ person, changes }) =>
      changes.map(({ kind, before, after }) => [
        person.givenName,
        kind,
        describeValue(before),
        describeValue(after),
      ]),
    ),
  };
}

function collectReachableObjects(root: object) {
  const objects = new Set([root]);
  for (const object of objects) {
    for (const value of Object.values(object)) {
      if (typeof value === 'object' && value !== null) objects.add(value);
    }
  }
  return objects;
}

test('reports a corrected birth date as a change of the same person', () => {
  expect(compareSpecs(buildVersion(), buildVersion({ birthDate: '3 MAY 1881' }))).toEqual({
    ...NO_CHANGES,
    changed: [['Ada', 'event', 'BIRT 2 MAY 1880 Clun', 'BIRT 3 MAY 1881 Clun']],
  });
});

test('reports a changed place', () => {
  expect(compareSpecs(buildVersion(), buildVersion({ birthPlace: 'Ludlow' })).changed).toEqual([
    ['Ada', 'event', 'BIRT 2 MAY 1880 Clun', 'BIRT 2 MAY 1880 Ludlow'],
  ]);
});

test('reports an added event', () => {
  expect(compareSpecs(buildVersion(), buildVersion({ deathDate: '1944' })).changed).toEqual([
    ['Ada', 'event', null, 'DEAT 1944'],
  ]);
});

test('reports a renamed person and none of their relatives', () => {
  expect(compareSpecs(buildVersion(), buildVersion({ name: 'Adah /Coles/' }))).toEqual({
    ...NO_CHANGES,
    changed: [['Adah', 'name', 'Ada Cole', 'Adah Coles']],
  });
});

test('reports a changed marriage for both partners', () => {
  expect(compareSpecs(buildVersion(), buildVersion({}, { marriageDate: '1879' })).changed).toEqual([
    ['Hugh', 'event', 'MARR 1878', 'MARR 1879'],
    ['Ivy', 'event', 'MARR 1878', 'MARR 1879'],
  ]);
});

test('reports an added person and the new child of their parents', () => {
  expect(compareSpecs(buildVersion(), buildVersion({}, { children: ['ada', 'Ben'] }))).toEqual({
    added: ['Ben'],
    removed: [],
    changed: [
      ['Hugh', 'children', null, 'Ben Test'],
      ['Ivy', 'children', null, 'Ben Test'],
    ],
  });
});

test('reports a removed person and the links that their relatives lost', () => {
  expect(compareSpecs(buildVersion(), buildVersion({}, { wife: undefined }))).toEqual({
    added: [],
    removed: ['Ivy'],
    changed: [
      ['Ada', 'parents', 'Ivy Test', null],
      ['Hugh', 'spouses', 'Ivy Test', null],
    ],
  });
});

test('ignores the notation of a date', () => {
  expect(compareSpecs(buildVersion(), buildVersion({ birthDate: '02 May 1880' }))).toEqual(
    NO_CHANGES,
  );
});

test('ignores the order of events', () => {
  const residence = ['1 RESI', '2 DATE 1901'];
  const census = ['1 CENS', '2 DATE 1911'];

  expect(
    compareSpecs(
      buildVersion({ lines: [...residence, ...census] }),
      buildVersion({ lines: [...census, ...residence] }),
    ),
  ).toEqual(NO_CHANGES);
});

test('does not report unedited namesakes whom matching cannot tell apart', () => {
  const thomas = { name: 'Thomas /Howard/' };

  expect(
    compareSpecs({ people: { I1: thomas, I2: thomas } }, { people: { I8: thomas, I9: thomas } }),
  ).toEqual(NO_CHANGES);
});

test('ignores the order of 5,000 children', () => {
  const children = Array.from({ length: 5000 }, (_, index) => `Ben${index}`);

  expect(
    compareSpecs(
      { families: [{ husband: 'Hugh', children }] },
      { families: [{ husband: 'Hugh', children: [...children].reverse() }] },
    ),
  ).toEqual(NO_CHANGES);
});

test('ignores the order of two marriages of one couple', () => {
  const couple = { husband: 'Hugh', wife: 'Ivy' };
  const families = ['1878', '1890'].map((marriageDate) => ({ ...couple, marriageDate }));

  expect(compareSpecs({ families }, { families: [...families].reverse() })).toEqual(NO_CHANGES);
});

test('holds no reference to a person of the previous tree, so that the tree can be released', () => {
  const previousTree = buildTree(buildVersion({}, { children: ['ada', 'Ben'] }));
  const tree = buildTree(buildVersion({ birthPlace: 'Ludlow' }, { marriageDate: '1879' }));

  const objects = collectReachableObjects(runTaskToCompletion(compareVersions(previousTree, tree)));

  expect(previousTree.people.some((person) => objects.has(person))).toBe(false);
});
