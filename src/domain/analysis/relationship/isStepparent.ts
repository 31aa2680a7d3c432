import { getBirthDate, getDeathDate, getEventDate, getMarriageDate } from '../../model/events';
import { hasYear, type GedDate } from '../../model/GedDate';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { Family, Person } from '../../model/records';
import { getParentLinks, getPartners, type ParentLink } from '../../model/relatives';
import { findFinalDissolution, getCoupleFamilies, getUnionStatus } from '../../model/unions';

/**
 * Returns whether `spouse` married `parent`, a birth or adoptive parent of `child`, in a marriage
 * that had not ended before the birth of `child`.
 */
export function isStepparent(spouse: Person, child: Person, parent: Person): boolean {
  const link = getParentLinks(child).find(
    (link) => link.parent === parent && (link.pedigree === 'birth' || link.pedigree === 'adopted'),
  );
  return (
    link !== undefined &&
    getCoupleFamilies(parent, spouse).some(
      (family) => getUnionStatus(family).isMarriage && !endedBeforeBirth(family, child, link),
    )
  );
}

function endedBeforeBirth(family: Family, child: Person, link: ParentLink): boolean {
  const startDate = getMarriageDate(family);
  const parentsMarriageDate = link.family === family ? null : getMarriageDate(link.family);
  const childBirthDate = getBirthDate(child);
  const birthDate = hasYear(childBirthDate) ? childBirthDate : parentsMarriageDate;
  if (isCertainlyBefore(birthDate, startDate)) return false;

  const deathDates = getPartners(family).map(getDeathDate);
  if (deathDates.some((deathDate) => isCertainlyBefore(deathDate, birthDate))) return true;
  if (getUnionStatus(family).hasEnded) return !wasDissolvedAfter(family, birthDate);
  // The file gives no end, but the parent went on to marry the child's other parent.
  return (
    isCertainlyBefore(startDate, parentsMarriageDate) &&
    !isCertainlyBefore(birthDate, parentsMarriageDate)
  );
}

/** Returns false for an undated divorce, which can precede any birth after the wedding. */
function wasDissolvedAfter(family: Family, date: GedDate | null): boolean {
  return isCertainlyBefore(date, getEventDate(findFinalDissolution(family)));
}
