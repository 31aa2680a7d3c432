import { findSectionIndex, layOutIndexBar } from './indexBarLayout';

test('labels every section when all initials fit', () => {
  expect(layOutIndexBar(3, 500).labeledIndices).toEqual([0, 1, 2]);
});

test('labels evenly spaced sections when the initials do not fit', () => {
  expect(layOutIndexBar(400, 64)).toEqual({ barHeight: 64, labeledIndices: [50, 150, 250, 350] });
});

test.each([
  ['above the bar', -0.3, 0],
  ['in the middle', 0.5, 13],
  ['below the bar', 1.4, 25],
])('selects the nearest section for a touch %s', (_description, fraction, expectedIndex) => {
  expect(findSectionIndex(fraction, 26)).toBe(expectedIndex);
});
