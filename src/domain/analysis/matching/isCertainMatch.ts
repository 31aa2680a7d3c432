import { MISTYPED_DAY_POINTS } from './weighDates';
import type { Evidence } from './weighEvidence';

/** A full date reaches this, and so do two named parents. Two years alone do not. */
const MIN_POINTS = 13;
const FACT_CONFLICT_POINTS = 16;
const RELATIVE_CONFLICT_POINTS = 4;

/**
 * Returns whether `evidence` identifies a person even between unrelated trees. A common name has
 * more chances to agree by accident: `namesakePairCount` is the product of its counts in the two.
 */
export function isCertainMatch(evidence: Evidence, namesakePairCount: number): boolean {
  const { nameAgreement, points, datePoints, factConflictCount, hasRelativeConflict } = evidence;
  if (nameAgreement === 'different' || factConflictCount > 1) return false;

  const isDoubtful =
    nameAgreement === 'variant' ||
    evidence.hasPlaceholderName ||
    factConflictCount > 0 ||
    hasRelativeConflict;
  const hasCommonRelative = points > datePoints;
  if (isDoubtful && !(hasCommonRelative && excludesSiblings(evidence))) return false;
  if (nameAgreement === 'variant' && factConflictCount > 0) return false;

  const requiredPoints =
    MIN_POINTS +
    (evidence.hasMatchedRelative ? 0 : Math.log2(namesakePairCount)) +
    factConflictCount * FACT_CONFLICT_POINTS +
    (hasRelativeConflict ? RELATIVE_CONFLICT_POINTS : 0);
  return points >= requiredPoints;
}

/** A sibling has the same parents, and a second wife the same husband, so it takes two facts. */
function excludesSiblings({ datePoints, ownFamilyCount }: Evidence): boolean {
  return datePoints >= MISTYPED_DAY_POINTS || ownFamilyCount >= (datePoints > 0 ? 1 : 2);
}
