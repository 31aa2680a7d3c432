import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { measureLives } from './measureLives';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const ADA = { birthDate: '2 MAY 1810', deathDate: '1 MAY 1890' };

function measure(people: Record<string, PersonSpec>) {
  return runTaskToCompletion(measureLives(buildTree({ people }).people, TODAY_KEY));
}

test('sums the ages at death by century of birth', () => {
  const { centuries } = measure({ ada: ADA, ben: { birthDate: '1899', deathDate: '1909' } });

  expect(centuries).toMatchObject([{ startYear: 1800, lifeCount: 2, totalAgeYears: 89 }]);
});

test.each([undefined, '1790', '1990', 'BEF 1880', 'AFT 1820'])(
  'counts no life from 1810 to %j',
  (deathDate) => {
    expect(measure({ ben: { birthDate: '1810', deathDate } }).centuries[0].lifeCount).toBe(0);
  },
);

test('finds the longest life', () => {
  const { longestLife } = measure({ ben: { birthDate: '1899', deathDate: '1909' }, ada: ADA });

  expect(longestLife).toMatchObject({
    person: { xref: '@ada@' },
    ageYears: 79,
    isApproximate: false,
  });
});

test.each<[string, PersonSpec]>([
  ['an age above 105', { birthDate: '1869', deathDate: '1978' }],
  ['a centenarian born before 1800', { birthDate: '1457', deathDate: '1559' }],
  [
    'a death after the burial',
    { birthDate: '1890', deathDate: '1991', lines: ['1 BURI', '2 DATE 1891'] },
  ],
  [
    'a death that is not the preferred one',
    { birthDate: '1890', deathDate: '1891', lines: ['1 DEAT', '2 DATE 1991'] },
  ],
])('takes no record from %s', (_description, ben) => {
  expect(measure({ ben, ada: ADA }).longestLife?.person.xref).toBe('@ada@');
});

test('has no century for a birth in a future year', () => {
  const { centuries } = measure({ ada: ADA, ben: { birthDate: '2977' } });

  expect(centuries).toMatchObject([{ startYear: 1800 }]);
});

test('counts no life that ends in a future year', () => {
  expect(measure({ ben: { birthDate: '1960', deathDate: '2060' } }).longestLife).toBeNull();
});
