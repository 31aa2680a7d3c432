import type { Pedigree } from './records';

const PEDIGREES_STRONGEST_FIRST: readonly Pedigree[] = [
  'birth',
  'adopted',
  'step',
  'foster',
  'other',
];

/** Sorts the stronger type first. */
export function comparePedigrees(first: Pedigree, second: Pedigree): number {
  return PEDIGREES_STRONGEST_FIRST.indexOf(first) - PEDIGREES_STRONGEST_FIRST.indexOf(second);
}

/** Returns the type that names a path over links of the types `pedigrees`. */
export function getWeakestPedigree(pedigrees: readonly Pedigree[]): Pedigree {
  return pedigrees.reduce(
    (weakest, pedigree) => (comparePedigrees(pedigree, weakest) > 0 ? pedigree : weakest),
    'birth',
  );
}
