import type { Anniversaries } from '@/domain/analysis/anniversaries/findNextAnniversaries';
import { getEventCategory, getEventDate } from '@/domain/model/events';
import {
  countYearsBetweenKeys,
  createDateKey,
  hasYear,
  splitDateKey,
  type GedDate,
} from '@/domain/model/GedDate';
import type { GedEvent } from '@/domain/model/records';
import { getEventPeople } from '@/domain/model/relatives';

import { i18n } from '../i18n';
import { formatDateYear, formatDayAndMonth } from './formatDate';
import { formatEventPeople, formatEventType } from './formatEvent';
import { formatPersonName, formatShortPlace, joinDetails } from './formatText';

type AnniversaryDay = Pick<Anniversaries, 'dateKey' | 'daysAhead'>;

/** Returns "Clara Whitlock was born" or "Henri Marchand married Odile Roux". */
export function formatEventHeadline(event: GedEvent): string {
  const category = getEventCategory(event);
  const [first, second] = getEventPeople(event).map(formatPersonName);
  if (category === 'marriage' && first && second) {
    return i18n.t('today:headlines.couple', { first, second });
  }
  const values = { name: formatEventPeople(event), type: formatEventType(event) };
  return i18n.t(`today:headlines.${category}`, values);
}

/** Returns "1852 · Ludlow · 175 years ago". */
export function formatAnniversaryDetails(event: GedEvent, day: AnniversaryDay): string {
  const date = getEventDate(event);
  return joinDetails([
    formatDateYear(date),
    formatShortPlace(event.place),
    formatYearCount(date, day),
  ]);
}

export function formatNextAnniversaryNotice({ dateKey, daysAhead }: AnniversaryDay): string {
  return i18n.t('today:next', { count: daysAhead, date: formatDayAndMonth(splitDateKey(dateKey)) });
}

function formatYearCount(date: GedDate | null, day: AnniversaryDay): string | null {
  if (!hasYear(date)) return null;
  const count = countYearsBetweenKeys(createDateKey(date.year, 0, 0), day.dateKey);
  if (count <= 0) return null;
  return day.daysAhead === 0
    ? i18n.t('today:yearsAgo', { count })
    : i18n.t('today:anniversary', { count, ordinal: true });
}
