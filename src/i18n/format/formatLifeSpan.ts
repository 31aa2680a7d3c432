import { hasYear, type GedDate } from '@/domain/model/GedDate';
import {
  getLifeEnd,
  getLifeStart,
  hasDeathRecord,
  type LifeSpanBound,
} from '@/domain/model/lifeSpan';
import type { Person, Sex } from '@/domain/model/records';

import { getSexContext } from '../getSexContext';
import { i18n } from '../i18n';
import { formatDateYear } from './formatDate';

/** "1990–?" would imply a death, so a person born since this year is shown as "born 1990". */
const MIN_LIVING_BIRTH_YEAR = 1915;

/** Returns "1904–1989", "c. 1790–?" or "bap. 1702–bur. 1760"; empty when both ends are unknown. */
export function formatLifeSpan(person: Person): string {
  return formatBounds(getLifeStart(person), getLifeEnd(person), hasDeathRecord(person), person.sex);
}

/** Like `formatLifeSpan`, for a person of whom only these two dates are known. */
export function formatLifeSpanFromDates(
  birthDate: GedDate | null,
  deathDate: GedDate | null,
  sex: Sex,
): string {
  return formatBounds(
    hasYear(birthDate) ? { type: 'BIRT', date: birthDate } : null,
    hasYear(deathDate) ? { type: 'DEAT', date: deathDate } : null,
    deathDate !== null,
    sex,
  );
}

function formatBounds(
  start: LifeSpanBound | null,
  end: LifeSpanBound | null,
  isDeceased: boolean,
  sex: Sex,
): string {
  if (start === null && end === null) return '';
  if (start !== null && start.date.year >= MIN_LIVING_BIRTH_YEAR && !isDeceased) {
    const year = formatBound(start);
    if (start.type !== 'BIRT') return year;
    const key = start.date.qualifier === 'exact' ? 'born' : 'bornQualified';
    return i18n.t(`dates:lifeSpan.${key}`, { year, context: getSexContext(sex) });
  }
  return i18n.t('dates:yearRange', { start: formatBound(start), end: formatBound(end) });
}

function formatBound(bound: LifeSpanBound | null): string {
  if (bound === null) return i18n.t('dates:lifeSpan.unknown');
  return i18n.t(`dates:lifeSpan.${bound.type}`, { year: formatDateYear(bound.date) });
}
