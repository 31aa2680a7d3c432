import * as fc from 'fast-check';

import type { FamilySpec } from './buildGedcomText';

/**
 * Generates families among the people `p0` to `p<personCount - 1>`. With so few people,
 * remarriage, pedigree collapse and ancestor cycles are frequent.
 */
export function createFamiliesArbitrary(
  personCount: number,
  maxFamilyCount: number,
): fc.Arbitrary<FamilySpec[]> {
  const personId = fc.nat(personCount - 1).map((number) => `p${number}`);
  const family = fc.record({
    husband: fc.option(personId, { nil: undefined }),
    wife: fc.option(personId, { nil: undefined }),
    children: fc.uniqueArray(personId, { maxLength: 3 }),
    // These lines follow the last CHIL line.
    lines: fc.oneof(
      { weight: 5, arbitrary: fc.constant([]) },
      fc.constantFrom(['2 _FREL Adopted', '2 _MREL Adopted'], ['2 _FREL Step'], ['1 DIV Y']),
    ),
  });
  return fc.array(family, { maxLength: maxFamilyCount, size: 'max' });
}
