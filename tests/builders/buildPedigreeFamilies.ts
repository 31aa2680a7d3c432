import type { FamilySpec } from './buildGedcomText';

/** Returns the complete ancestry of `p1`. The parents of `p<n>` are `p<2n>` and `p<2n + 1>`. */
export function buildPedigreeFamilies(generationCount: number): FamilySpec[] {
  return Array.from({ length: 2 ** generationCount - 1 }, (_, index) => {
    const number = index + 1;
    return { husband: `p${2 * number}`, wife: `p${2 * number + 1}`, children: [`p${number}`] };
  });
}
