import { computeAgeAtDeath } from '@/domain/model/lifeSpan';
import type { Person } from '@/domain/model/records';
import { formatAgeAtDeath } from '@/i18n/format/formatAge';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

/** Returns "Female · 1904–1989 · aged 85". */
export function formatPersonHeaderCaption(person: Person): string {
  const ageAtDeath = computeAgeAtDeath(person);
  return joinDetails([
    i18n.t(`person:sex.${person.sex}`),
    formatLifeSpan(person),
    ageAtDeath && formatAgeAtDeath(ageAtDeath, person.sex),
  ]);
}
