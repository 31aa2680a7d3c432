import { i18n } from '../i18n';
import { formatDayAndMonth } from './formatDate';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MS_PER_DAY = 86_400_000;
const MAX_RELATIVE_DAY_COUNT = 6;

/** Hermes has no Intl.RelativeTimeFormat, so the phrases come from the locale files. */
export function formatOpenedAt(openedAt: Date, currentDate: Date): string {
  const minuteCount = Math.trunc((currentDate.getTime() - openedAt.getTime()) / MS_PER_MINUTE);
  const dayCount = getLocalDayNumber(currentDate) - getLocalDayNumber(openedAt);
  if (minuteCount < 0 || dayCount > MAX_RELATIVE_DAY_COUNT) {
    return formatCalendarDate(openedAt);
  }
  if (minuteCount === 0) return i18n.t('home:openedAt.justNow');
  if (minuteCount < MINUTES_PER_HOUR)
    return i18n.t('home:openedAt.minutesAgo', { count: minuteCount });
  if (dayCount === 0) {
    return i18n.t('home:openedAt.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  return i18n.t('home:openedAt.daysAgo', { count: dayCount });
}

function formatCalendarDate(date: Date): string {
  const dayAndMonth = formatDayAndMonth(
    { day: date.getDate(), month: date.getMonth() + 1 },
    'shortMonths',
  );
  return i18n.t('home:openedAt.date', { dayAndMonth, year: date.getFullYear() });
}

function getLocalDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}
