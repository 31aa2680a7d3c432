import type { Century } from '@/domain/analysis/statistics/measureLives';

/** A few ancient or mistyped years would otherwise push the other charts off the screen. */
const MAX_CENTURY_COUNT = 8;

/** Returns the consecutive centuries that have the most births, without empty ones at either end. */
export function selectPeakCenturies(centuries: readonly Century[]): readonly Century[] {
  let bestRange = centuries.slice(0, MAX_CENTURY_COUNT);
  for (let index = 1; index + MAX_CENTURY_COUNT <= centuries.length; index++) {
    const range = centuries.slice(index, index + MAX_CENTURY_COUNT);
    if (countBirths(range) >= countBirths(bestRange)) bestRange = range;
  }
  const hasBirths = bestRange.map(({ birthCount }) => birthCount > 0);
  return bestRange.length === centuries.length
    ? centuries
    : bestRange.slice(hasBirths.indexOf(true), hasBirths.lastIndexOf(true) + 1);
}

function countBirths(centuries: readonly Century[]): number {
  return centuries.reduce((total, { birthCount }) => total + birthCount, 0);
}
