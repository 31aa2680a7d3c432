import { DECADE_YEARS, type YearRange } from '@/domain/model/yearPeriods';

import { i18n } from '../i18n';
import { getDateGrammar } from './dateGrammar';
import { formatYear } from './formatDate';

/** Returns "1702–2020", "70 BCE–1918" or "99–1 BCE". */
export function formatYearRange({ startYear, endYear }: YearRange): string {
  if (startYear === endYear) return formatYear(startYear);
  const start = endYear < 0 ? String(-startYear) : formatYear(startYear);
  return i18n.t('dates:yearRange', { start, end: formatYear(endYear) });
}

/**
 * Returns "1900s" or "70s BCE". A period without such a name shows a range: those next to year 1,
 * and a century in most languages.
 */
export function formatDecadeOrCentury(period: YearRange): string {
  const { startYear, endYear } = period;
  const isDecade = endYear - startYear < DECADE_YEARS;
  const hasName = isDecade || getDateGrammar().namesCenturyByFirstYear;
  if (!hasName || startYear === 1 || endYear === -1) return formatYearRange(period);
  if (startYear > 0) return i18n.t('dates:decadeOrCentury', { year: startYear });
  return i18n.t('dates:bceYear', { year: i18n.t('dates:decadeOrCentury', { year: -endYear }) });
}
