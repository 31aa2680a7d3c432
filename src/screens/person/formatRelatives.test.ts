import { listRelativeEvents } from '@/domain/analysis/person/listRelativeEvents';
import { listRelativeGroups } from '@/domain/analysis/person/listRelativeGroups';
import { getUnionEvents } from '@/domain/model/unions';
import type { FamilySpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import {
  formatGroupTitle,
  formatRelativeEvent,
  formatRelativeRole,
  formatUnionEvent,
} from './formatRelatives';

const PEOPLE = { ada: { sex: 'F' }, tom: { sex: 'M' }, ben: { sex: 'M' }, mae: { sex: 'F' } };

/** Returns the title and the role labels of each group of Ada's relatives. */
function formatGroups(families: FamilySpec[]) {
  const ada = getPerson(buildTree({ people: PEOPLE, families }), 'ada');
  return listRelativeGroups(ada).map((group) => [
    formatGroupTitle(ada, group),
    ...group.relatives.map((relative) => formatRelativeRole(ada, relative)),
  ]);
}

test.each([
  [[], ['Spouse', 'Husband']],
  [['1 _CURRENT N'], ['Spouse', 'Former husband']],
  [['1 _SREL friend'], ['Partner', 'Partner']],
  [
    ['1 _NMR', '1 CHIL @ben@'],
    ['Partner and children', 'Partner', 'Son'],
  ],
])('names the family with %j', (lines, expectedTexts) => {
  expect(formatGroups([{ husband: 'tom', wife: 'ada', lines }])).toEqual([expectedTexts]);
});

test('lists both marriages of a couple and the divorce between them', () => {
  const lines = ['1 MARR', '2 DATE 1901', '1 MARR', '2 DATE 1909', '1 DIV', '2 DATE 1904'];
  const [family] = buildTree({ families: [{ husband: 'tom', wife: 'ada', lines }] }).families;

  expect(getUnionEvents(family).map(formatUnionEvent)).toEqual([
    expect.stringMatching(/^Marriage.*1901$/),
    expect.stringMatching(/^Divorce.*1904$/),
    expect.stringMatching(/^Marriage.*1909$/),
  ]);
});

test('marks only the parent who adopted', () => {
  const lines = ['1 CHIL @ada@', '2 _PEDI Adopted (father)'];

  expect(formatGroups([{ husband: 'tom', wife: 'mae', lines }])).toEqual([
    ['Parents', 'Mother', 'Adoptive father'],
  ]);
});

test('marks an adopted child', () => {
  const families = [{ wife: 'ada', children: ['ben'], lines: ['2 PEDI adopted'] }];

  expect(formatGroups(families)).toEqual([['Children', 'Adopted son']]);
});

test('lists a disproven parent apart, without their other children', () => {
  const families = [
    { husband: 'tom', children: ['ben', 'ada'], lines: ['2 STAT disproven'] },
    { wife: 'mae', children: ['ada'] },
  ];

  expect(formatGroups(families)).toEqual([
    ['Parents', 'Mother'],
    ['Disproven parents', 'Disproven father'],
  ]);
});

test('lists a disproven child apart', () => {
  const families = [{ wife: 'ada', children: ['ben'], lines: ['2 STAT disproven'] }];

  expect(formatGroups(families)).toEqual([['Disproven children', 'Disproven son']]);
});

test('names twins with a stepfather full siblings', () => {
  const lines = ['1 CHIL @ada@', '2 _FREL Step', '1 CHIL @ben@', '2 _FREL Step'];

  expect(formatGroups([{ husband: 'tom', wife: 'mae', lines }])[1]).toEqual([
    'Siblings',
    'Brother',
  ]);
});

test('names the dated start of an unmarried couple a partnership', () => {
  const lines = ['1 EVEN', '2 TYPE MYHERITAGE:REL_PARTNERS', '2 DATE 1970'];
  const [family] = buildTree({ families: [{ husband: 'tom', wife: 'ada', lines }] }).families;

  expect(getUnionEvents(family).map(formatUnionEvent)).toEqual([
    expect.stringMatching(/^Partnership.*1970$/),
  ]);
});

test.each([
  ['Arthur /Cole/', 'Son Arthur was born'],
  ['... /Cole/', 'Son was born'],
])('the birth of a son named %j reads %j', (name, expectedText) => {
  const tree = buildTree({
    people: { son: { name, sex: 'M', birthDate: '1901' } },
    families: [{ wife: 'ada', children: ['son'] }],
  });
  const ada = getPerson(tree, 'ada');

  const texts = listRelativeEvents(ada, 2026_06_15).map((event) => formatRelativeEvent(ada, event));

  expect(texts).toEqual([expectedText]);
});
