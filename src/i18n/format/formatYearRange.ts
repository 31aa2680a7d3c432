import type { YearRange } from '@/domain/model/yearPeriods';

import { i18n } from '../i18n';
import { formatYear } from './formatDate';

/** Returns "1702–2020", "70 BCE–1918" or "99–1 BCE". */
export function formatYearRange({ startYear, endYear }: YearRange): string {
  if (startYear === endYear) return formatYear(startYear);
  const start = endYear < 0 ? String(-startYear) : formatYear(startYear);
  return i18n.t('dates:yearRange', { start, end: formatYear(endYear) });
}

/** Returns "1900s" or "70s BCE". The periods next to year 1 have no such name and show a range. */
export function formatDecadeOrCentury(period: YearRange): string {
  const { startYear, endYear } = period;
  if (startYear === 1 || endYear === -1) return formatYearRange(period);
  if (startYear > 0) return i18n.t('dates:decadeOrCentury', { year: startYear });
  return i18n.t('dates:bceYear', { year: i18n.t('dates:decadeOrCentury', { year: -endYear }) });
}
