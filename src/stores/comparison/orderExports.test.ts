import { parseGedcomText } from '@tests/builders/buildTree';

import { orderExports } from './orderExports';

const JANUARY = '2026-01-01T00:00:00.000Z';
const JUNE = '2026-06-01T00:00:00.000Z';

function buildDatedExport(headerLines: string[], addedAt?: string) {
  const lines = ['0 HEAD', ...headerLines, '0 @I1@ INDI', '1 NAME Ada /Cole/', '0 TRLR'];
  return { tree: parseGedcomText(lines.join('\n')), addedAt };
}

describe.each([
  [
    "the header's date, whatever was opened first",
    buildDatedExport(['1 DATE 28 Jan 2024'], JUNE),
    buildDatedExport(['1 DATE 2 NOV 2025'], JANUARY),
  ],
  [
    "the header's time on one day",
    buildDatedExport(['1 DATE 2 NOV 2025', '2 TIME 9:05'], JUNE),
    buildDatedExport(['1 DATE 2 NOV 2025', '2 TIME 15:43:20.48Z'], JANUARY),
  ],
  [
    'the first opening when the headers have one date',
    buildDatedExport(['1 DATE 2 NOV 2025', '2 TIME 9:05'], JANUARY),
    buildDatedExport(['1 DATE 2 NOV 2025'], JUNE),
  ],
  [
    'the first opening when a header has no date',
    buildDatedExport(['1 DATE 2 NOV 2025'], JANUARY),
    buildDatedExport([], JUNE),
  ],
])('by %s', (_, olderFile, newerFile) => {
  test('finds an older open file', () => {
    expect(orderExports(olderFile, newerFile).isOpenFileOlder).toBe(true);
  });

  test('finds a newer open file', () => {
    expect(orderExports(newerFile, olderFile).isOpenFileOlder).toBe(false);
  });
});

test('an undated file that was never opened counts as the older one', () => {
  const order = orderExports(buildDatedExport([], JUNE), buildDatedExport([]));

  expect(order.isOpenFileOlder).toBe(false);
});
