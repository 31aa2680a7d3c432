import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { findNextAnniversaries } from './findNextAnniversaries';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function findAnniversaries(ada: PersonSpec, todayKey: number) {
  return runTaskToCompletion(findNextAnniversaries(buildTree({ people: { ada } }), todayKey));
}

test.each([
  '6 APR 1904',
  '6 APR',
  '@#DJULIAN@ 6 APR 1702',
  '@#DHEBREW@ 3 NSN 5600',
  '@#DFRENCH R@ 17 GERM 5',
])('"%s" matches 6 April', (birthDate) => {
  expect(findAnniversaries({ birthDate }, 2026_04_06)?.daysAhead).toBe(0);
});

test.each([
  '1904',
  'APR 1904',
  'ABT 6 APR 1904',
  'BEF 6 APR 1904',
  'BET 6 APR 1904 AND 1910',
  '06/04/1904',
])('"%s" has no anniversary', (birthDate) => {
  expect(findAnniversaries({ birthDate }, 2026_04_06)).toBeNull();
});

test('finds the next anniversary across the end of the year', () => {
  const result = findAnniversaries(
    { birthDate: '29 DEC 1904', deathDate: '2 JAN 1989' },
    2026_12_30,
  );

  expect([result?.dateKey, result?.daysAhead]).toEqual([2027_01_02, 3]);
});

test('puts the anniversary of a leap day in the next leap year', () => {
  expect(findAnniversaries({ birthDate: '29 FEB 1904' }, 2026_02_28)?.dateKey).toBe(2028_02_29);
});

test('puts the most recent birth or death first, and other events last', () => {
  const lines = ['1 CENS', '2 DATE 6 APR 1911', '1 BIRT', '2 DATE 6 APR 1904'];

  const result = findAnniversaries({ deathDate: '6 APR 1989', lines }, 2026_04_06);

  expect(result?.events.map((event) => event.type)).toEqual(['DEAT', 'BIRT', 'CENS']);
});

test('skips a birth date that is not the preferred one', () => {
  const ada = { birthDate: '8 APR 1904', lines: ['1 BIRT', '2 DATE 6 APR 1904'] };

  expect(findAnniversaries(ada, 2026_04_06)?.daysAhead).toBe(2);
});
