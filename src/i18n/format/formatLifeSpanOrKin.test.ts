import type { FamilySpec, PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatLifeSpanOrKin } from './formatLifeSpanOrKin';

function formatAda(families: FamilySpec[], ada: PersonSpec = {}) {
  const people = {
    ada: { sex: 'F', ...ada },
    tam: { name: 'Tam /Venn/' },
    unknown: { name: 'Unknown //' },
  };
  return formatLifeSpanOrKin(getPerson(buildTree({ people, families }), 'ada'));
}

test.each<[string, FamilySpec]>([
  ['Daughter of Tam Venn', { husband: 'tam', children: ['ada'] }],
  ['Wife of Tam Venn', { husband: 'tam', wife: 'ada' }],
  ['Former wife of Tam Venn', { husband: 'tam', wife: 'ada', lines: ['1 DIV Y'] }],
  ['Partner of Tam Venn', { husband: 'tam', wife: 'ada', lines: ['1 _NMR'] }],
  ['Mother of Tam Venn', { wife: 'ada', children: ['tam'] }],
  ['Sister of Tam Venn', { children: ['ada', 'tam'] }],
])('describes a person without dates as "%s"', (expected, family) => {
  expect(formatAda([family])).toBe(expected);
});

test('marks a link that is not by birth', () => {
  const lines = ['1 FAMC @F1@', '2 PEDI adopted'];

  expect(formatAda([{ husband: 'tam', children: ['ada'] }], { lines })).toMatch(
    /^Adopt\w+ daughter of Tam Venn$/,
  );
});

test('skips a relative with a placeholder name', () => {
  const families = [
    { husband: 'unknown', children: ['ada'] },
    { husband: 'tam', wife: 'ada' },
  ];

  expect(formatAda(families)).toBe('Wife of Tam Venn');
});

test('prefers the life span', () => {
  expect(formatAda([{ husband: 'tam', wife: 'ada' }], { birthDate: '1800' })).toBe('1800–?');
});

test('is empty for a person without dates and relatives', () => {
  expect(formatAda([])).toBe('');
});
