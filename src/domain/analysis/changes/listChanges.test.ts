import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import type { Change } from './Change';
import { listChanges } from './listChanges';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { matchTrees } from '../matching/matchTrees';

const NO_CHANGES = { added: [], removed: [], changed: [] };

function buildVersion(ada: PersonSpec = {}, family: FamilySpec = {}): TreeSpec {
  return {
    people: { ada: { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace: 'Clun', ...ada } },
    families: [
      { husband: 'Hugh', wife: 'Ivy', children: ['ada'], marriageDate: '1878', ...family },
    ],
  };
}

function describeValue(value: Change['before']) {
  if (typeof value !== 'object' || value === null || 'isMarriage' in value) return value;
  const parts =
    'fullName' in value
      ? [value.fullName, value.birthDate?.raw]
      : [value.type, value.value, value.date?.raw, value.place, value.address, value.cause];
  return parts.filter(Boolean).join(' ');
}

function compareSpecs(previous: TreeSpec, current: TreeSpec, isOpenTreeOlder = false) {
  const [otherSpec, openSpec] = isOpenTreeOlder ? [current, previous] : [previous, current];
  const match = runTaskToCompletion(matchTrees(buildTree(otherSpec), buildTree(openSpec)));
  const { added, removed, changed } = runTaskToCompletion(listChanges(match, isOpenTreeOlder));
  return {
    added: added.map(({ fullName }) => fullName.split(' ')[0]),
    removed: removed.map(({ fullName }) => fullName.split(' ')[0]),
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

test('does not swap namesakes who differ only in a nickname', () => {
  const [tom, thom] = ['Tom', 'Thom'].map((nickname) => ({
    name: 'Thomas /Howard/',
    lines: [`1 NICK ${nickname}`],
  }));

  expect(
    compareSpecs({ people: { I1: tom, I2: thom } }, { people: { I1: thom, I2: tom } }),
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

test.each<[string, PersonSpec, PersonSpec, unknown[]]>([
  ['a further name', {}, { lines: ['1 NAME Ada /Lowe/'] }, ['otherNames', null, 'Ada Lowe']],
  ['a removed nickname', { lines: ['1 NICK Addy'] }, {}, ['otherNames', 'Addy', null]],
  ['a corrected sex', { sex: 'M' }, { sex: 'F' }, ['sex', 'M', 'F']],
  ['an undated death', {}, { lines: ['1 DEAT Y'] }, ['event', null, 'DEAT']],
  [
    'a changed value',
    { lines: ['1 OCCU Glover'] },
    { lines: ['1 OCCU Midwife'] },
    ['event', 'OCCU Glover', 'OCCU Midwife'],
  ],
  [
    "an event's address",
    { lines: ['1 RESI', '2 ADDR', '3 ADR1 2 Ford Lane'] },
    { lines: ['1 RESI', '2 ADDR', '3 ADR1 5 Kiln Road'] },
    ['event', 'RESI 2 Ford Lane', 'RESI 5 Kiln Road'],
  ],
  [
    'a cause of death',
    { lines: ['1 DEAT Y'] },
    { lines: ['1 DEAT Y', '2 CAUS Fever'] },
    ['event', 'DEAT', 'DEAT Fever'],
  ],
  ["a person's address", {}, { lines: ['1 ADDR 2 Ford Lane'] }, ['address', null, '2 Ford Lane']],
])('reports %s', (_description, before, after, expected) => {
  expect(compareSpecs(buildVersion(before), buildVersion(after)).changed).toEqual([
    ['Ada', ...expected],
  ]);
});

test('ignores text that another program moved from the place to the address', () => {
  const before = buildVersion({ lines: ['1 RESI', '2 PLAC 2 Ford Lane, Clun'] });
  const after = buildVersion({ lines: ['1 RESI', '2 ADDR', '3 ADR1 2 Ford Lane, Clun'] });

  expect(compareSpecs(before, after)).toEqual(NO_CHANGES);
});

test('ignores an empty birth', () => {
  const buildWithHugh = (lines: string[]) => {
    const version = buildVersion();
    return { ...version, people: { ...version.people, Hugh: { lines } } };
  };

  expect(compareSpecs(buildWithHugh([]), buildWithHugh(['1 BIRT']))).toEqual(NO_CHANGES);
});

test('pairs an edited residence with the one of the same date', () => {
  const buildResidences = (...places: string[]) => ({
    lines: places.flatMap((place) => ['1 RESI', `2 DATE ${place.slice(0, 4)}`, `2 PLAC ${place}`]),
  });

  expect(
    compareSpecs(
      buildVersion(buildResidences('1911 Bath')),
      buildVersion(buildResidences('1901 Ross', '1911 Wells')),
    ).changed,
  ).toEqual([
    ['Ada', 'event', 'RESI 1911 1911 Bath', 'RESI 1911 1911 Wells'],
    ['Ada', 'event', null, 'RESI 1901 1901 Ross'],
  ]);
});

test.each([
  ['2 PEDI adopted', 'adopted'],
  ['2 STAT disproven', 'disproven'],
])('reports the link type of %s for both parents', (line, expected) => {
  const { changed } = compareSpecs(buildVersion(), buildVersion({ lines: ['1 FAMC @F1@', line] }));

  expect(changed.filter(([name]) => name === 'Ada')).toEqual([
    ['Ada', 'parentLink', 'birth', expected],
    ['Ada', 'parentLink', 'birth', expected],
  ]);
});

test("reports a couple's new status", () => {
  const { changed } = compareSpecs(
    buildVersion(),
    buildVersion({}, { lines: ['1 _STAT Divorced'] }),
  );

  expect(changed).toContainEqual([
    'Ivy',
    'union',
    { isMarriage: true, hasEnded: false },
    { isMarriage: true, hasEnded: true },
  ]);
});

test('reports the marriage to an added spouse', () => {
  const previous = buildVersion();
  const marriage = { husband: 'Ben', wife: 'ada', marriageDate: '1902' };

  const { changed } = compareSpecs(previous, {
    ...previous,
    families: [...(previous.families ?? []), marriage],
  });

  expect(changed).toEqual([
    ['Ada', 'spouses', null, 'Ben Test'],
    ['Ada', 'event', null, 'MARR 1902'],
  ]);
});

test('reports a child who moved to a namesake of the father', () => {
  const buildWithFather = (father: string) => ({
    people: {
      elder: { name: 'Saul /Nash/', birthDate: '4 APR 1790' },
      younger: { name: 'Saul /Nash/', birthDate: '9 JUN 1794' },
      Ada: { birthDate: '2 MAY 1821' },
    },
    families: [{ husband: father, children: ['Ada'] }],
  });

  expect(compareSpecs(buildWithFather('elder'), buildWithFather('younger')).changed).toContainEqual(
    ['Ada', 'parents', 'Saul Nash 4 APR 1790', 'Saul Nash 9 JUN 1794'],
  );
});

test.each([
  ['a year', '1884', false],
  ['a day and another UID', '6 JUN 1884', true],
])('reports a twin who shares %s as removed and added', (_description, birthDate, hasUids) => {
  const buildWithTwin = (twin: string) => {
    const withUid = (id: string) => ({ lines: hasUids ? [`1 _UID UID-OF-${id}`] : [] });
    const version = buildVersion(withUid('ada'), { children: ['ada', twin] });
    return { ...version, people: { ...version.people, [twin]: { birthDate, ...withUid(twin) } } };
  };

  expect(compareSpecs(buildWithTwin('Edith'), buildWithTwin('Mabel'))).toMatchObject({
    removed: ['Edith'],
    added: ['Mabel'],
  });
});

test('reports a name given to an unknown wife as a change', () => {
  const buildWithWife = (name: string) => {
    const version = buildVersion();
    return { ...version, people: { ...version.people, Ivy: { name } } };
  };

  expect(compareSpecs(buildWithWife('Unknown //'), buildWithWife('Ivy /Lowe/'))).toEqual({
    ...NO_CHANGES,
    changed: [['Ivy', 'name', 'Unknown', 'Ivy Lowe']],
  });
});

test('the changes are the same when the open tree is the older export', () => {
  const previous = buildVersion({}, { children: ['ada', 'Ben'] });
  const current = buildVersion({ birthPlace: 'Ludlow' }, { children: ['ada', 'Zoe'] });

  expect(compareSpecs(previous, current, true)).toEqual(compareSpecs(previous, current));
});

test("a fact's only text is the same as its place and as its value", () => {
  const previous = buildVersion({ lines: ['1 OCCU', '2 PLAC Glover'] });

  expect(compareSpecs(previous, buildVersion({ lines: ['1 OCCU Glover'] }))).toEqual(NO_CHANGES);
});

test('ignores the spacing around commas in text that moved between place and value', () => {
  const previous = buildVersion({ lines: ['1 OCCU Glover ,  tanner,'] });
  const current = buildVersion({ lines: ['1 OCCU', '2 PLAC Glover ,  tanner,'] });

  expect(compareSpecs(previous, current)).toEqual(NO_CHANGES);
});
