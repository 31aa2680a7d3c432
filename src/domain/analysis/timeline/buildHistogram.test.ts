import * as fc from 'fast-check';

import { buildHistogram } from './buildHistogram';
import { DECADE_YEARS, getPeriodYears } from '../../model/yearPeriods';

function buildDecade(startYear: number, eventCount: number) {
  return { startYear, endYear: startYear + 9, eventCount };
}

function countEvents(bins: { eventCount: number }[]) {
  return bins.reduce((count, bin) => count + bin.eventCount, 0);
}

test('has no bins without decades', () => {
  expect(buildHistogram([])).toEqual([]);
});

test('fills a gap between decades with an empty bin', () => {
  const bins = buildHistogram([buildDecade(1900, 2), buildDecade(1920, 1)]);

  expect(bins).toMatchObject([buildDecade(1900, 2), buildDecade(1910, 0), buildDecade(1920, 1)]);
});

test('uses centuries for a span of 30 centuries', () => {
  const bins = buildHistogram([buildDecade(-999, 5), buildDecade(1990, 5)]);

  expect(bins).toHaveLength(30);
});

test('merges a mistyped year into the first bin', () => {
  const bins = buildHistogram([
    buildDecade(190, 1),
    buildDecade(1900, 100),
    buildDecade(1910, 100),
  ]);

  expect(bins).toMatchObject([
    { startYear: 190, endYear: 1909, eventCount: 101, hasOutliers: true },
    buildDecade(1910, 100),
  ]);
});

describe('for any decades', () => {
  const anyDecades = fc
    .uniqueArray(
      fc.tuple(fc.integer({ min: -1000, max: 999 }), fc.integer({ min: 1, max: 5000 })),
      {
        selector: ([decadeIndex]) => decadeIndex,
      },
    )
    .map((entries) =>
      entries
        .map(([decadeIndex, eventCount]) => ({
          ...getPeriodYears(decadeIndex, DECADE_YEARS),
          eventCount,
        }))
        .sort((first, second) => first.startYear - second.startYear),
    );

  test('counts every event once', async () => {
    await fc.assert(
      fc.property(
        anyDecades,
        (decades) => countEvents(buildHistogram(decades)) === countEvents(decades),
      ),
      { seed: 1904 },
    );
  });

  test('has at most 40 bins', async () => {
    await fc.assert(
      fc.property(anyDecades, (decades) => buildHistogram(decades).length <= 40),
      { seed: 1904 },
    );
  });
});
