import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { findTreeOverlap } from './findTreeOverlap';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { matchTrees } from '../matching/matchTrees';

const NORA = { name: 'Nora /Voss/', sex: 'F', birthDate: '9 MAY 1821' };

function buildWithNora(
  nora: PersonSpec = {},
  families: FamilySpec[] = [],
  people: TreeSpec['people'] = {},
): TreeSpec {
  return { people: { nora: { ...NORA, ...nora }, ...people }, families };
}

function findOverlap(ours: TreeSpec, theirs: TreeSpec) {
  const match = runTaskToCompletion(matchTrees(buildTree(theirs), buildTree(ours)));
  return runTaskToCompletion(findTreeOverlap(match));
}

function listFindings(ours: TreeSpec, theirs: TreeSpec) {
  return findOverlap(ours, theirs).findings.map((finding) => [
    finding.kind,
    'relative' in finding ? finding.relative.fullName : finding.event.type,
  ]);
}

test('lists a person in common with the facts of the other tree', () => {
  const { people } = findOverlap(buildWithNora(), buildWithNora({ deathDate: '1889' }));

  expect(people).toMatchObject([
    { person: { xref: '@nora@' }, theirs: { deathDate: { year: 1889 } } },
  ]);
});

test('lists parents before a spouse, a child and an event', () => {
  const theirs = buildWithNora({ deathDate: '1889' }, [
    { husband: 'Piet', wife: 'nora', children: ['Jan'] },
    { husband: 'Abel', wife: 'Greet', children: ['nora'] },
  ]);

  expect(listFindings(buildWithNora(), theirs)).toEqual([
    ['father', 'Abel Test'],
    ['mother', 'Greet Test'],
    ['spouse', 'Piet Test'],
    ['child', 'Jan Test'],
    ['event', 'DEAT'],
  ]);
});

test('lists nothing that only the open tree has', () => {
  const ours = buildWithNora({ deathDate: '1889' }, [{ husband: 'Abel', children: ['nora'] }]);

  expect(listFindings(ours, buildWithNora())).toEqual([]);
});

test('lists a named father where the open tree has a placeholder', () => {
  const families = [{ husband: 'Abel', children: ['nora'] }];
  const ours = buildWithNora({}, families, { Abel: { name: 'Unknown //' } });

  expect(listFindings(ours, buildWithNora({}, families))).toEqual([['father', 'Abel Test']]);
});

test.each<[string, TreeSpec]>([
  [
    'a father with a placeholder name',
    buildWithNora({}, [{ husband: 'Abel', children: ['nora'] }], { Abel: { name: '? /Voss/' } }),
  ],
  [
    'an adoptive father',
    buildWithNora({ lines: ['1 FAMC @F1@', '2 PEDI adopted'] }, [
      { husband: 'Abel', children: ['nora'] },
    ]),
  ],
  ['an event without any fact', buildWithNora({ lines: ['1 BURI'] })],
])('does not list %s', (_description, theirs) => {
  expect(listFindings(buildWithNora(), theirs)).toEqual([]);
});

test.each<[string, PersonSpec]>([
  ['another birth year', { name: 'Hanna /Voss/', birthDate: '1846' }],
  ['another spelling', { name: 'Hannah /Voss/' }],
  ['her married name', { name: 'Hanna /Brandt/' }],
  ['another name and the same year', { name: 'Josephine /Voss/', birthDate: '1844' }],
])('does not list a child whom the open tree may have with %s', (_description, child) => {
  const families = [{ wife: 'nora', children: ['child'] }];
  const theirs = buildWithNora({}, families, {
    child: { name: 'Hanna /Voss/', birthDate: '1844' },
  });

  expect(listFindings(buildWithNora({}, families, { child }), theirs)).toEqual([]);
});

test.each<[string, PersonSpec, PersonSpec, string[][]]>([
  ['a missing date', { deathPlace: 'Ely' }, { deathDate: '1889' }, [['date', 'DEAT']]],
  ['a missing place', {}, { birthPlace: 'Ely' }, [['place', 'BIRT']]],
  ['an exact date', { deathDate: '1889' }, { deathDate: '2 MAY 1889' }, [['exactDate', 'DEAT']]],
  [
    'another census',
    { lines: ['1 CENS', '2 DATE 1851'] },
    { lines: ['1 CENS', '2 DATE 1851', '1 CENS', '2 DATE 1861'] },
    [['event', 'CENS']],
  ],
  [
    'no baptism that the open tree has under the other tag',
    { lines: ['1 CHR', '2 DATE 1821'] },
    { lines: ['1 BAPM', '2 DATE 1821'] },
    [],
  ],
])('lists %s', (_description, ours, theirs, expected) => {
  expect(listFindings(buildWithNora(ours), buildWithNora(theirs))).toEqual(expected);
});

test.each([
  ['the same time', '1819', []],
  ['another time', '1830', [['spouse', 'Piet Test']]],
])(
  'a spouse beside one of another name who was born at %s',
  (_description, birthDate, expected) => {
    const buildWithHusband = (husband: string, year: string) =>
      buildWithNora(
        {},
        [
          { husband, wife: 'nora' },
          { husband: 'Father', children: ['nora'] },
        ],
        { [husband]: { birthDate: year } },
      );

    expect(
      listFindings(buildWithHusband('Abel', birthDate), buildWithHusband('Piet', '1819')),
    ).toEqual(expected);
  },
);

test("lists a couple's marriage once", () => {
  const couple = { husband: 'Piet', wife: 'nora' };

  expect(
    listFindings(
      buildWithNora({}, [couple]),
      buildWithNora({}, [{ ...couple, marriageDate: '1842' }]),
    ),
  ).toEqual([['event', 'MARR']]);
});

test("lists a couple's child once", () => {
  const couple = { husband: 'Piet', wife: 'nora' };

  expect(
    listFindings(
      buildWithNora({}, [couple]),
      buildWithNora({}, [{ ...couple, children: ['Jan'] }]),
    ),
  ).toEqual([['child', 'Jan Test']]);
});

test('counts the shared surnames, whatever their case, and no placeholder', () => {
  const unknown = { name: 'Jan /Unknown/' };
  const theirs = { people: { a: { name: 'Abel /VOSS/' }, b: { name: 'Bram /VOSS/' }, unknown } };

  expect(findOverlap(buildWithNora({}, [], { unknown }), theirs).surnames).toEqual([
    { name: 'Voss', ourCount: 1, theirCount: 2 },
  ]);
});

test('lists the most specific shared place, whatever its outer levels', () => {
  const ours = buildWithNora({ birthPlace: 'Clun, Shropshire, England' });
  const theirs = { people: { Abel: { birthPlace: 'Clun, Shropshire, England, UK' } } };

  expect(findOverlap(ours, theirs).places).toEqual([
    { name: 'Clun, Shropshire, England', ourCount: 1, theirCount: 1 },
  ]);
});
