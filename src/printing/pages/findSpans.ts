import type { ChunkedTask } from '@/domain/task/ChunkedTask';

export interface Interval {
  readonly start: number;
  readonly end: number;
}

/** The part of one axis that a row or a column of sheets shows. */
export interface Span extends Interval {
  /** From seam to seam. The span extends beyond it, to hold the items that cross a seam. */
  readonly cell: Interval;
}

/** A seam moves back by up to this fraction of a sheet, to cross fewer items. */
const SEAM_SEARCH_RATIO = 0.15;
/** A longer item could leave no space for the next seam. */
const MAX_ITEM_LENGTH_RATIO = 0.4;

/**
 * Divides `range` into spans of at most `maxLength`. An item that crosses a seam is whole in the
 * spans on both sides. Returns null when an item is too long for that.
 */
export function* findSpans(
  items: readonly Interval[],
  range: Interval,
  maxLength: number,
): ChunkedTask<Span[] | null> {
  if (range.end - range.start <= maxLength) return [{ ...range, cell: range }];
  if (items.some(({ start, end }) => end - start > maxLength * MAX_ITEM_LENGTH_RATIO)) return null;

  const spans: Span[] = [];
  let { start } = range;
  let cellStart = start;
  while (range.end - start > maxLength) {
    const seam = findSeam(items, start + maxLength, maxLength * SEAM_SEARCH_RATIO);
    const crossingItems = listCrossingItems(items, seam);
    const end = Math.max(seam, ...crossingItems.map((item) => item.end));
    spans.push({ start, end, cell: { start: cellStart, end: seam } });
    start = Math.min(seam, ...crossingItems.map((item) => item.start));
    cellStart = seam;
    yield (seam - range.start) / (range.end - range.start);
  }
  return [...spans, { start, end: range.end, cell: { start: cellStart, end: range.end } }];
}

/** Returns the last of the positions that cross the fewest items, none of which passes `limit`. */
function findSeam(items: readonly Interval[], limit: number, searchLength: number): number {
  const lastSeam = Math.min(limit, ...listCrossingItems(items, limit).map((item) => item.start));
  const firstSeam = lastSeam - searchLength;
  const nearbyItems = items.filter(({ start, end }) => end > firstSeam && start < lastSeam);
  const candidates = new Set(nearbyItems.map(({ start }) => start).filter((x) => x > firstSeam));
  const rankedSeams = [lastSeam, ...candidates]
    .map((seam) => ({ seam, crossingCount: listCrossingItems(nearbyItems, seam).length }))
    .sort(
      (first, second) => first.crossingCount - second.crossingCount || second.seam - first.seam,
    );
  return rankedSeams[0]?.seam ?? lastSeam;
}

function listCrossingItems(items: readonly Interval[], position: number): Interval[] {
  return items.filter(({ start, end }) => start < position && position < end);
}
