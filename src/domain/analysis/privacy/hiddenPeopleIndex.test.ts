import type { PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildLine } from '@tests/builders/buildRelationships';
import { buildTree, getPerson } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { getHiddenPeopleIndex } from './hiddenPeopleIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const EARLIEST_LIVING_BIRTH_YEAR = 1916;

function getHiddenReason(spec: TreeSpec) {
  const tree = buildTree(spec);
  const hiddenPeople = runTaskToCompletion(getHiddenPeopleIndex(TODAY_KEY).load(tree));
  return hiddenPeople.get(getPerson(tree, 'subject')) ?? null;
}

function getReasonForPerson(subject: PersonSpec) {
  return getHiddenReason({ people: { subject } });
}

test('treats a person without any date as living', () => {
  expect(getReasonForPerson({})).toBe('living');
});

test('shows a person with evidence of death', () => {
  expect(getReasonForPerson({ birthDate: '1990', lines: ['1 DEAT Y'] })).toBeNull();
});

test.each([
  [['1 DEAT']],
  [['1 DEAT N']],
  [['1 DEAT', '2 DATE Living']],
  [['1 DEAT', '2 DATE 16 JUN 2026']],
  [['1 BURI', '2 PLAC Family plot']],
])('does not take %j for a death', (lines) => {
  expect(getReasonForPerson({ birthDate: '1990', lines })).toBe('living');
});

test.each(['AFT 1800', 'ABT 1914', 'BET 1900 AND 1920'])(
  'uses the upper bound of %s',
  (birthDate) => {
    expect(getReasonForPerson({ birthDate })).toBe('living');
  },
);

describe.each<[string, number, (date: string) => TreeSpec]>([
  ['their birth', 0, (birthDate) => ({ people: { subject: { birthDate } } })],
  [
    'another event',
    0,
    (date) => ({ people: { subject: { lines: ['1 CENS', `2 DATE ${date}`] } } }),
  ],
  ['a marriage', -12, (marriageDate) => ({ families: [{ wife: 'subject', marriageDate }] })],
  [
    'a child’s birth',
    -12,
    (birthDate) => ({
      people: { child: { birthDate } },
      families: [{ wife: 'subject', children: ['child'] }],
    }),
  ],
  [
    'the mother’s birth',
    60,
    (birthDate) => ({
      people: { mother: { birthDate, sex: 'F' } },
      families: [{ wife: 'mother', children: ['subject'] }],
    }),
  ],
  [
    'the father’s birth',
    80,
    (birthDate) => ({
      people: { father: { birthDate, sex: 'M' } },
      families: [{ husband: 'father', children: ['subject'] }],
    }),
  ],
  [
    'a parent’s death',
    1,
    (deathDate) => ({
      people: { father: { deathDate } },
      families: [{ husband: 'father', children: ['subject'] }],
    }),
  ],
  [
    'a spouse’s birth',
    50,
    (birthDate) => ({
      people: { spouse: { birthDate } },
      families: [{ husband: 'spouse', wife: 'subject' }],
    }),
  ],
  [
    'a sibling’s birth, through undated parents',
    -12 + 60,
    (birthDate) => ({
      people: { subject: {}, mother: { sex: 'F' }, sibling: { birthDate } },
      families: [{ husband: 'father', wife: 'mother', children: ['subject', 'sibling'] }],
    }),
  ],
])('the latest birth from %s', (_description, offsetYears, buildSpec) => {
  const boundaryYear = EARLIEST_LIVING_BIRTH_YEAR - offsetYears;

  test('hides a person who may be 110', () => {
    expect(getHiddenReason(buildSpec(`${boundaryYear}`))).toBe('living');
  });

  test('shows a person who must be 111', () => {
    expect(getHiddenReason(buildSpec(`${boundaryYear - 1}`))).toBeNull();
  });
});

test('ignores a birth over 110 years before that of a spouse', () => {
  const reason = getHiddenReason({
    people: { subject: { birthDate: '12 MAR 198' }, spouse: { birthDate: '1980' } },
    families: [{ husband: 'spouse', wife: 'subject' }],
  });

  expect(reason).toBe('living');
});

test('takes no bound from a stepchild', () => {
  const reason = getHiddenReason({
    people: { stepchild: { birthDate: '1920' } },
    families: [{ wife: 'subject', lines: ['1 CHIL @stepchild@', '2 _MREL Step'] }],
  });

  expect(reason).toBe('living');
});

test('keeps a recorded birth that a wrongly linked parent contradicts', () => {
  const reason = getHiddenReason({
    people: { subject: { birthDate: '1990' }, father: { birthDate: '1700' } },
    families: [{ husband: 'father', children: ['subject'] }],
  });

  expect(reason).toBe('living');
});

describe('a mistyped year', () => {
  const MISTYPED = { birthDate: '1790' };

  test.each<[string, TreeSpec]>([
    [
      'a parent’s birth',
      {
        people: { subject: MISTYPED, mother: { birthDate: '1950' } },
        families: [{ wife: 'mother', children: ['subject'] }],
      },
    ],
    [
      'a marriage',
      { people: { subject: MISTYPED }, families: [{ husband: 'subject', marriageDate: '1998' }] },
    ],
    [
      'a child’s birth',
      {
        people: { subject: MISTYPED, child: { birthDate: '2000' } },
        families: [{ husband: 'subject', children: ['child'] }],
      },
    ],
    ['a life event', { people: { subject: { ...MISTYPED, lines: ['1 GRAD', '2 DATE 1992'] } } }],
    [
      'another birth',
      { people: { subject: { birthDate: '1890', lines: ['1 BIRT', '2 DATE 1990'] } } },
    ],
  ])('is ignored when %s contradicts it', (_description, spec) => {
    expect(getHiddenReason(spec)).toBe('living');
  });

  test.each<[string, Record<string, PersonSpec>]>([
    ['the mother’s birth', { father: MISTYPED, mother: { birthDate: '1972' } }],
    ['the child’s own event', { father: MISTYPED, subject: { lines: ['1 GRAD', '2 DATE 2022'] } }],
    ['the father’s death', { father: { ...MISTYPED, deathDate: '2020' } }],
  ])('of a father gives no bound when %s contradicts it', (_description, people) => {
    const families = [{ husband: 'father', wife: 'mother', children: ['subject'] }];

    expect(getHiddenReason({ people, families })).toBe('living');
  });

  test('is not assumed from an ordinance after death', () => {
    expect(getReasonForPerson({ birthDate: '1790', lines: ['1 BAPL', '2 DATE 1995'] })).toBeNull();
  });
});

test.each([
  ['subject', 'father', 'grandfather'],
  ['father', 'grandfather', 'subject'],
  ['grandfather', 'subject', 'father'],
])('takes no bound through an ancestor cycle in the record order %s, %s, %s', (...ids) => {
  const reason = getHiddenReason({
    people: Object.fromEntries(
      ids.map((id) => [id, id === 'grandfather' ? { birthDate: '1900' } : {}]),
    ),
    families: [
      ...buildLine('subject', 'father', 1),
      ...buildLine('father', 'grandfather', 1),
      ...buildLine('grandfather', 'subject', 1),
    ],
  });

  expect(reason).toBe('living');
});

test('does not age a person repeatedly around an ancestor cycle', () => {
  const reason = getHiddenReason({
    people: { child: { birthDate: '1930' } },
    families: [
      { husband: 'subject', children: ['child', 'father'] },
      { husband: 'father', children: ['subject'] },
    ],
  });

  expect(reason).toBe('living');
});

test('does not age a person repeatedly through a marriage to a distant ancestor', () => {
  const reason = getHiddenReason({
    people: { child: { birthDate: '1990' } },
    families: [
      ...buildLine('subject', 'ancestor', 6),
      { husband: 'ancestor', wife: 'subject' },
      { wife: 'subject', children: ['child'] },
    ],
  });

  expect(reason).toBe('living');
});

test.each(['15 MAR 85', 'MAR 85', 'ABT 85'])(
  'takes "%s" for a year without its century',
  (birthDate) => {
    expect(getReasonForPerson({ birthDate })).toBe('living');
  },
);

test('propagates a bound through 20,000 generations', () => {
  const families = Array.from({ length: 20_000 }, (_, index) => ({
    husband: index === 0 ? 'subject' : `P${index}`,
    children: [`P${index + 1}`],
  }));

  expect(getHiddenReason({ people: { P20000: { birthDate: '2020' } }, families })).toBeNull();
});

test.each([
  '1 RESN confidential',
  '1 RESN privacy',
  '1 RESN LOCKED, PRIVACY',
  '1 _PRIV Y',
  '1 _HID Y',
  '1 _FLGS\n2 __PRIVATE Private',
])('treats a dead person with %s as private', (line) => {
  expect(getReasonForPerson({ deathDate: '1900', lines: [line] })).toBe('private');
});

test('shows a person who is only locked', () => {
  expect(getReasonForPerson({ deathDate: '1900', lines: ['1 RESN locked'] })).toBeNull();
});

test('shows a person of whom only one fact is restricted', () => {
  expect(getReasonForPerson({ lines: ['1 DEAT Y', '2 RESN privacy'] })).toBeNull();
});

test.each(['BIRT', 'DEAT'])('a disproven %s does not make a person look old', (tag) => {
  const lines = [`1 ${tag}`, '2 DATE 1850', '2 _PROOF disproven'];

  expect(getReasonForPerson({ lines })).toBe('living');
});

test("a child's disproven birth still counts against an early birth of the parent", () => {
  const child = { lines: ['1 BIRT', '2 DATE 1990', '2 _PROOF disproven'] };
  const families = [{ wife: 'subject', children: ['child'] }];

  expect(getHiddenReason({ people: { subject: { birthDate: '1860' }, child }, families })).toBe(
    'living',
  );
});
