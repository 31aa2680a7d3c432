import * as fc from 'fast-check';
import computeOracleSimilarity from 'talisman/metrics/jaro-winkler';

import { createMaskedName, normalizeName } from './MaskedName';
import { matchNames } from './matchNames';

// The codes of "a" and "с", and of "q" and "1", share a mask bit.
const characterArbitrary = fc.constantFrom(...'aaeennrstlmoq1ся文 ');
const editArbitrary = fc.tuple(
  fc.nat(),
  fc.nat(2),
  fc.string({ unit: characterArbitrary, maxLength: 2 }),
);

/** A name and an edited copy, so that many pairs fall just above or below the threshold. */
const similarNamesArbitrary = fc
  .tuple(
    fc.string({ unit: characterArbitrary, minLength: 1, maxLength: 40, size: 'max' }),
    fc.array(editArbitrary, { maxLength: 8 }),
  )
  .map(([name, edits]) => {
    const editedName = edits.reduce((text, [seed, deletedCount, insertedText]) => {
      const offset = seed % (text.length + 1);
      return text.slice(0, offset) + insertedText + text.slice(offset + deletedCount);
    }, name);
    return [createMaskedName(name), createMaskedName(editedName)];
  });

test('normalises case, accents and punctuation', () => {
  expect(normalizeName(' Hélène of_Hesse- DARMSTADT, Jr. ')).toBe('helene of hesse darmstadt jr');
});

test('the upper bound rejects no pair that reaches 0.88', async () => {
  await fc.assert(
    fc.property(similarNamesArbitrary, ([first, second]) => {
      const similarity = computeOracleSimilarity(first.text, second.text);

      expect(matchNames(first, second)).toBe(similarity >= 0.88 ? similarity : null);
    }),
    { seed: 5, numRuns: 10_000 },
  );
});

test('compares at most 255 characters of a name', () => {
  expect(createMaskedName('a'.repeat(1_000_000)).text).toHaveLength(255);
});
