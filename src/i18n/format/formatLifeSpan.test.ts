import { parseDate } from '@/domain/gedcom/date/parseDate';
import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildPerson } from '@tests/builders/buildTree';

import { formatLifeSpan, formatLifeSpanFromDates } from './formatLifeSpan';

test.each<[string, PersonSpec]>([
  ['1904–1989', { birthDate: '12 MAR 1904', deathDate: '2 NOV 1989' }],
  ['c. 1790–?', { birthDate: 'ABT 1790' }],
  ['?–bef. 1851', { deathDate: 'BEF 1851' }],
  ['born 1990', { birthDate: '1990' }],
  ['1990–?', { birthDate: '1990', lines: ['1 DEAT Y'] }],
  ['', { birthPlace: 'Clun' }],
])('shows "%s" for %j', (expectedText, spec) => {
  expect(formatLifeSpan(buildPerson(spec))).toBe(expectedText);
});

test('labels a baptism and a burial that stand in for an undated birth and death', () => {
  const lines = ['1 CHR', '2 DATE 3 MAR 1702', '1 BURI', '2 DATE 1760'];

  expect(formatLifeSpan(buildPerson({ birthPlace: 'Clun', lines }))).toBe('bap. 1702–bur. 1760');
});

test('prefers a dated birth to a baptism', () => {
  const person = buildPerson({ birthDate: '1701', lines: ['1 BAPM', '2 DATE 1702'] });

  expect(formatLifeSpan(person)).toBe('1701–?');
});

test('formats two dates without a person', () => {
  expect(formatLifeSpanFromDates(parseDate('ABT 1790'), parseDate('1851'), 'U')).toBe(
    'c. 1790–1851',
  );
});
