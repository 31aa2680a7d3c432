import type { Age } from '@/domain/model/age';
import { AGE_UNITS, parseRecordedAge, type RecordedAge } from '@/domain/model/recordedAge';

import { i18n } from '../i18n';

/** Returns "age 23", "age c. 23", "age 23+", "under 1", "3 months" or "Stillborn". */
export function formatAge(age: RecordedAge): string {
  const amount = formatAgeAmount(age);
  return 'years' in age && !isUnderOne(age) ? i18n.t('dates:age.atEvent', { age: amount }) : amount;
}

/** Returns "aged 85", "aged c. 85", "aged 3 months" or "Stillborn". */
export function formatAgeAtDeath(age: RecordedAge): string {
  if (age.kind === 'stillborn') return formatAgeAmount(age);
  if (age.kind === 'infant' || age.kind === 'child') return i18n.t(`dates:age.diedAs.${age.kind}`);
  return i18n.t('dates:age.atDeath', { age: formatAgeAmount(age) });
}

/** Returns an AGE value in full: "72 years 3 months 5 days" for "72y 3m 5d". */
export function formatAgeText(ageText: string): string {
  const age = parseRecordedAge(ageText);
  if (age === null) return ageText;
  if (!/\d/.test(ageText)) return formatAgeAmount(age);
  return Object.entries(AGE_UNITS).reduce(
    (text, [letter, unit]) =>
      text.replace(new RegExp(`(\\d+) ?${letter}\\b`, 'i'), (_match, count: string) =>
        i18n.t(`dates:age.${unit}`, { count: Number(count) }),
      ),
    ageText,
  );
}

function formatAgeAmount(age: RecordedAge): string {
  if ('count' in age) return i18n.t(`dates:age.${age.kind}`, { count: age.count });
  if (!('years' in age)) return i18n.t(`dates:age.${age.kind}`);
  if (isUnderOne(age)) return i18n.t('dates:age.underOne');
  if (age.kind === 'range') return i18n.t('dates:age.range', age);
  return i18n.t(`dates:age.${age.kind}`, age);
}

function isUnderOne(age: Age): boolean {
  return age.years === 0 && (age.kind === 'exact' || age.kind === 'atMost');
}
