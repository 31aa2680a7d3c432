import * as fc from 'fast-check';

import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { findSpans, type Interval } from './findSpans';

const RANGE = { start: 0, end: 1000 };
const MAX_LENGTH = 100;

const itemsArbitrary = fc.array(
  fc
    .tuple(fc.integer({ min: 0, max: 960 }), fc.integer({ min: 1, max: 40 }))
    .map(([start, length]) => ({ start, end: start + length })),
  { maxLength: 200, size: 'max' },
);

function listSpans(items: Interval[], range: Interval) {
  return runTaskToCompletion(findSpans(items, range, MAX_LENGTH));
}

test('no span is longer than maxLength', async () => {
  await fc.assert(
    fc.property(itemsArbitrary, (items) =>
      listSpans(items, RANGE)!.every(({ start, end }) => end - start <= MAX_LENGTH),
    ),
  );
});

test('a span holds the whole of each item that reaches its cell', async () => {
  await fc.assert(
    fc.property(itemsArbitrary, (items) =>
      listSpans(items, RANGE)!.every(({ start, end, cell }) =>
        items
          .filter((item) => item.start < cell.end && item.end > cell.start)
          .every((item) => item.start >= start && item.end <= end),
      ),
    ),
  );
});

test('a seam moves back into a gap between items', () => {
  const items = [
    { start: 85, end: 99 },
    { start: 95, end: 120 },
  ];

  expect(listSpans(items, { start: 0, end: 150 })?.[0]?.end).toBe(85);
});

test('returns null when an item is too long to overlap', () => {
  expect(listSpans([{ start: 0, end: 60 }], RANGE)).toBeNull();
});
