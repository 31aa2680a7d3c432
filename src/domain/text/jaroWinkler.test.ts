import * as fc from 'fast-check';
import computeOracleSimilarity from 'talisman/metrics/jaro-winkler';

import { computeJaroWinkler } from './jaroWinkler';

// A small alphabet produces repeated characters and transpositions.
const textArbitrary = fc.string({
  unit: fc.constantFrom(...'abcdeя '),
  maxLength: 40,
  size: 'max',
});

test.each([
  ['martha', 'marhta', 0.961],
  ['dwayne', 'duane', 0.84],
  ['dixon', 'dicksonx', 0.813],
  ['abc', 'xyz', 0],
  ['', 'abc', 0],
  ['ann', 'ann', 1],
])('scores "%s" and "%s" as %d', (first, second, expectedSimilarity) => {
  expect(computeJaroWinkler(first, second)).toBeCloseTo(expectedSimilarity, 3);
});

test('equals the result of talisman for any two strings', async () => {
  await fc.assert(
    fc.property(textArbitrary, textArbitrary, (first, second) => {
      expect(computeJaroWinkler(first, second)).toBe(computeOracleSimilarity(first, second));
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('is symmetric', async () => {
  await fc.assert(
    fc.property(textArbitrary, textArbitrary, (first, second) => {
      expect(computeJaroWinkler(first, second)).toBe(computeJaroWinkler(second, first));
    }),
    { seed: 2, numRuns: 2000 },
  );
});
