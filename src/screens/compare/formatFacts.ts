import type { PersonSummary } from '@/domain/analysis/comparison/describePerson';
import type { EventFacts } from '@/domain/analysis/comparison/EventFacts';
import { formatDate } from '@/i18n/format/formatDate';
import { formatLifeSpanFromDates } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';

/** Returns "John Reed · 1800–1871", which tells namesakes apart. */
export function formatNameAndLifeSpan(person: PersonSummary): string {
  const lifeSpan = formatLifeSpanFromDates(person.birthDate, person.deathDate, person.sex);
  return joinDetails([formatPersonName(person), lifeSpan]);
}

export function formatEventFacts({ value, date, place }: EventFacts): string {
  return joinDetails([value, formatDate(date), place]);
}
