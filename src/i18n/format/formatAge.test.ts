import type { Age } from '@/domain/model/age';

import { formatAge, formatAgeAtDeath, formatAgeText } from './formatAge';

test.each<[Age, string]>([
  [{ kind: 'exact', years: 23 }, 'age 23'],
  [{ kind: 'approximate', years: 23 }, 'age c. 23'],
  [{ kind: 'atLeast', years: 23 }, 'age 23+'],
  [{ kind: 'atMost', years: 23 }, 'age ≤ 23'],
  [{ kind: 'range', years: 23, maxYears: 31 }, 'age 23–31'],
  [{ kind: 'exact', years: 0 }, 'under 1'],
  [{ kind: 'approximate', years: 0 }, 'age c. 0'],
])('shows %j as "%s"', (age, expectedText) => {
  expect(formatAge(age)).toBe(expectedText);
});

test('shows an age at death', () => {
  expect(formatAgeAtDeath({ kind: 'exact', years: 85 })).toBe('aged 85');
});

test.each([
  ['72y 1m 5d', '72 years 1 month 5 days'],
  ['< 8y', '< 8 years'],
  ['STILLBORN', 'Stillborn'],
  ['of full age', 'of full age'],
])('shows the recorded age "%s" in full as "%s"', (ageText, expectedText) => {
  expect(formatAgeText(ageText)).toBe(expectedText);
});
