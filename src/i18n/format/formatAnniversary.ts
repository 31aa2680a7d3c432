import type { Anniversary } from '@/domain/analysis/anniversaries/Anniversary';
import { getEventCategory, getEventDate } from '@/domain/model/events';
import { splitDateKey } from '@/domain/model/GedDate';
import type { GedEvent, Person } from '@/domain/model/records';
import { getEventPeople } from '@/domain/model/relatives';

import { getSexContext } from '../getSexContext';
import { i18n } from '../i18n';
import { formatDateYear, formatDayAndMonth } from './formatDate';
import { formatEventPeople, formatEventType } from './formatEvent';
import { formatList, formatPersonName, formatShortPlace, joinDetails } from './formatText';

const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

export interface AnniversaryText {
  readonly title: string;
  readonly details: string;
}

/** Returns "Clara Whitlock was born" above "1852 · Ludlow · 175 years ago". */
export function formatTodayAnniversary(anniversary: Anniversary): AnniversaryText {
  const { event, yearCount, isCelebrated } = anniversary;
  return {
    title: isCelebrated ? formatCountedHeadline(anniversary) : formatEventHeadline(event),
    details: joinDetails([
      formatDateYear(getEventDate(event)),
      formatShortPlace(event.place),
      yearCount && !isCelebrated ? i18n.t('today:yearsAgo', { count: yearCount }) : null,
    ]),
  };
}

/**
 * Returns "Claire Ashby’s 66th birthday" or "Ann Pryce, born 210 years ago", above "Tuesday".
 * Neither says that the person is alive, since a file may omit a death.
 */
export function formatUpcomingAnniversary(
  anniversary: Anniversary,
  todayKey: number,
): AnniversaryText {
  return {
    title: formatCountedHeadline(anniversary),
    details: formatUpcomingDay(anniversary.dateKey, todayKey),
  };
}

function formatCountedHeadline({ event, yearCount, isCelebrated }: Anniversary): string {
  const category = getEventCategory(event);
  if (!yearCount || category === 'other') return formatEventHeadline(event);
  const people = getEventPeople(event);
  if (people.length === 0) return formatEventHeadline(event);
  const name = formatList(people.map(formatPersonName));
  const values = { name, count: yearCount, context: getSharedSexContext(people) };
  if (!isCelebrated) return i18n.t(`today:past.${people.length > 1 ? 'couple' : category}`, values);
  return category === 'birth'
    ? i18n.t('today:birthday', { name, count: yearCount, ordinal: true })
    : i18n.t('today:weddingAnniversary', { name, count: yearCount, ordinal: true });
}

function formatEventHeadline(event: GedEvent): string {
  const category = getEventCategory(event);
  const people = getEventPeople(event);
  const context = getSharedSexContext(people);
  const [first, second] = people.map(formatPersonName);
  if (category === 'marriage' && first && second) {
    return i18n.t('today:headlines.couple', { first, second, context });
  }
  const name = formatEventPeople(event);
  if (category === 'other' || people.length !== 1) {
    return i18n.t('today:headlines.other', { name, type: formatEventType(event) });
  }
  return i18n.t(`today:headlines.${category}`, { name, context });
}

/** Returns undefined unless all `people` have the same sex. */
function getSharedSexContext([first, ...others]: readonly Person[]): 'M' | 'F' | undefined {
  const isShared = first !== undefined && others.every(({ sex }) => sex === first.sex);
  return isShared ? getSexContext(first.sex) : undefined;
}

/** Returns "Today", "Tomorrow", a weekday within a week, or else "21 January". */
function formatUpcomingDay(dateKey: number, todayKey: number): string {
  const date = createUtcDate(dateKey);
  const dayCount = (date.getTime() - createUtcDate(todayKey).getTime()) / MS_PER_DAY;
  const parts = splitDateKey(dateKey);
  // 29 February of a common year has no weekday.
  const isRealDay = date.getUTCDate() === parts.day;
  if (dayCount >= DAYS_PER_WEEK || !isRealDay) return formatDayAndMonth(parts);
  if (dayCount <= 1) return i18n.t(dayCount === 0 ? 'today:days.today' : 'today:days.tomorrow');
  return i18n.t(`today:days.weekdays.${date.getUTCDay()}`, { defaultValue: '' });
}

function createUtcDate(dateKey: number): Date {
  const { year, month, day } = splitDateKey(dateKey);
  return new Date(Date.UTC(year, month - 1, day));
}
