import type { Age } from '@/domain/model/age';

import { i18n } from '../i18n';

/** Returns "age 23", "age c. 23", "age 23+" or "under 1". */
export function formatAge(age: Age): string {
  const years = formatAgeYears(age);
  return isInfant(age) ? years : i18n.t('dates:age.atEvent', { age: years });
}

/** Returns "aged 85" or "aged c. 85". */
export function formatAgeAtDeath(age: Age): string {
  return i18n.t('dates:age.atDeath', { age: formatAgeYears(age) });
}

function formatAgeYears(age: Age): string {
  if (isInfant(age)) return i18n.t('dates:age.infant');
  if (age.kind === 'range') return i18n.t('dates:age.range', age);
  return i18n.t(`dates:age.${age.kind}`, age);
}

function isInfant(age: Age): boolean {
  return age.years === 0 && (age.kind === 'exact' || age.kind === 'atMost');
}
