import { ALL_YEARS, type MapData } from '@/domain/analysis/map/loadMapData';
import { formatYear } from '@/i18n/format/formatDate';
import { formatYearRange } from '@/i18n/format/formatYearRange';
import { i18n } from '@/i18n/i18n';

/** Names the years up to `endYear`. An outlier, such as the mistyped year 2977, is not named. */
export function formatMapYears({ bins, years }: MapData, endYear: number): string {
  if (!years) return i18n.t('map:undated');
  if (endYear === ALL_YEARS) {
    return bins.some((bin) => bin.hasOutliers) ? i18n.t('map:allYears') : formatYearRange(years);
  }
  return bins[0]?.hasOutliers || endYear <= years.startYear
    ? i18n.t('map:untilYear', { year: formatYear(endYear) })
    : formatYearRange({ startYear: years.startYear, endYear: Math.min(years.endYear, endYear) });
}
