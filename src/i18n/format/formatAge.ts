import type { Age } from '@/domain/model/age';
import { AGE_UNITS, parseRecordedAge, type RecordedAge } from '@/domain/model/recordedAge';
import type { Sex } from '@/domain/model/records';

import { getSexContext } from '../getSexContext';
import { i18n } from '../i18n';

/** Returns "age 23", "age c. 23", "age 23+", "under 1", "3 months" or "Stillborn". */
export function formatAge(age: RecordedAge, sex: Sex = 'U'): string {
  if ('count' in age) return i18n.t(`dates:age.${age.kind}`, { count: age.count });
  return formatYearsOrWord('atEvent', age, sex);
}

/** Returns "aged 85", "aged c. 85", "aged 3 months" or "Stillborn". */
export function formatAgeAtDeath(age: RecordedAge, sex: Sex = 'U'): string {
  if ('count' in age) return i18n.t(`dates:age.atDeath.${age.kind}`, { count: age.count });
  return formatYearsOrWord('atDeath', age, sex);
}

/** Returns an AGE value in full: "72 years 3 months 5 days" for "72y 3m 5d". */
export function formatAgeText(ageText: string): string {
  const age = parseRecordedAge(ageText);
  if (age === null) return ageText;
  if (!/\d/.test(ageText)) return formatAge(age);
  return Object.entries(AGE_UNITS).reduce(
    (text, [letter, unit]) =>
      text.replace(new RegExp(`(\\d+) ?${letter}\\b`, 'i'), (_match, count: string) =>
        i18n.t(`dates:age.${unit}`, { count: Number(count) }),
      ),
    ageText,
  );
}

function formatYearsOrWord(
  occasion: 'atEvent' | 'atDeath',
  age: Exclude<RecordedAge, { count: number }>,
  sex: Sex,
): string {
  const group = `dates:age.${occasion}` as const;
  if (!('years' in age)) return i18n.t(`${group}.${age.kind}`, { context: getSexContext(sex) });
  if (isUnderOne(age)) return i18n.t(`${group}.underOne`);
  if (age.kind === 'range') {
    return i18n.t(`${group}.range`, { minYears: age.years, count: age.maxYears });
  }
  return i18n.t(`${group}.${age.kind}`, { count: age.years });
}

function isUnderOne(age: Age): boolean {
  return age.years === 0 && (age.kind === 'exact' || age.kind === 'atMost');
}
