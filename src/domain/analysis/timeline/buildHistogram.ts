import { getPeriodIndex, getPeriodYears, type YearRange } from '../../model/yearPeriods';

const MAX_BIN_COUNT = 40;
const BIN_LENGTHS_YEARS = [10, 20, 50, 100, 200, 500];
const MAX_BIN_LENGTH_YEARS = 1000;
/** The fraction of the events, at each end, that may be merged into the outermost bin. */
const OUTLIER_RATIO = 0.01;

interface PeriodCount extends YearRange {
  readonly eventCount: number;
}

export interface HistogramBin extends PeriodCount {
  /** The bin is longer than the others, because it was extended to hold outliers. */
  readonly hasOutliers: boolean;
}

/**
 * Merges `decades` into consecutive bins of one length. Where a few outliers, such as the mistyped
 * year 190, would lengthen every bin, the first and last bins are extended to hold them instead.
 */
export function buildHistogram(decades: readonly PeriodCount[]): HistogramBin[] {
  const fullRange = findYearRange(decades, 0);
  const coreRange = findYearRange(decades, OUTLIER_RATIO);
  if (fullRange === null || coreRange === null) return [];
  const binLength = chooseBinLength(coreRange);
  const range = chooseBinLength(fullRange) === binLength ? fullRange : coreRange;
  const firstIndex = getPeriodIndex(range.startYear, binLength);
  const binCount = countBins(range, binLength);

  return Array.from({ length: binCount }, (_, binIndex) => {
    const years = getPeriodYears(firstIndex + binIndex, binLength);
    const startYear = binIndex === 0 ? fullRange.startYear : years.startYear;
    const endYear = binIndex === binCount - 1 ? fullRange.endYear : years.endYear;
    const binDecades = decades.filter(
      (decade) => decade.startYear >= startYear && decade.endYear <= endYear,
    );
    const hasOutliers = startYear < years.startYear || endYear > years.endYear;
    return { startYear, endYear, eventCount: countEvents(binDecades), hasOutliers };
  });
}

/** Returns the years that remain when `trimmedRatio` of the events is dropped at each end. */
function findYearRange(decades: readonly PeriodCount[], trimmedRatio: number): YearRange | null {
  const totalCount = countEvents(decades);
  const trimmedCount = totalCount * trimmedRatio;
  const first = findDecadeAfterEvents(decades, trimmedCount);
  const last = findDecadeAfterEvents([...decades].reverse(), trimmedCount);
  return first && last && { startYear: first.startYear, endYear: last.endYear };
}

function findDecadeAfterEvents(
  decades: readonly PeriodCount[],
  skippedCount: number,
): PeriodCount | null {
  let cumulativeCount = 0;
  for (const decade of decades) {
    cumulativeCount += decade.eventCount;
    if (cumulativeCount > skippedCount) return decade;
  }
  return null;
}

function chooseBinLength(range: YearRange): number {
  const binLength = BIN_LENGTHS_YEARS.find((length) => countBins(range, length) <= MAX_BIN_COUNT);
  return binLength ?? MAX_BIN_LENGTH_YEARS;
}

function countBins({ startYear, endYear }: YearRange, binLength: number): number {
  return getPeriodIndex(endYear, binLength) - getPeriodIndex(startYear, binLength) + 1;
}

function countEvents(decades: readonly PeriodCount[]): number {
  return decades.reduce((count, decade) => count + decade.eventCount, 0);
}
