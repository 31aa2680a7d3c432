import { comparePedigrees, getWeakestPedigree } from '../../model/pedigrees';
import type { Pedigree, Person } from '../../model/records';
import {
  getBirthParents,
  getChildLinksInBirthOrder,
  getFamiliesInMarriageOrder,
  getPedigreeToParent,
} from '../../model/relatives';
import { getBloodSiblingKind, getPedigreePairs, getSharedLinks } from '../../model/siblings';

/** `birth` is a full sibling; the other pedigree types join two children of one family. */
type SiblingKind = Pedigree | 'half';

/**
 * Returns the other children of the families of `person`, then the birth children that a birth
 * parent has in other families. Each family is in birth order.
 */
export function findSiblings(person: Person): Person[] {
  const ownFamilies = person.familyAsChild.map((link) => link.family);
  const otherLinks = getBirthParents(person).flatMap((parent) =>
    getFamiliesInMarriageOrder(parent)
      .filter((family) => !ownFamilies.includes(family))
      .flatMap(getChildLinksInBirthOrder)
      .filter((link) => getPedigreeToParent(link, parent) === 'birth'),
  );
  const links = ownFamilies.flatMap(getChildLinksInBirthOrder).concat(otherLinks);
  const siblings = new Set(links.map((link) => link.child));
  siblings.delete(person);
  return [...siblings];
}

/** `sibling` is one of `findSiblings(person)`. */
export function getSiblingKind(person: Person, sibling: Person): SiblingKind {
  const bloodKind = getBloodSiblingKind(person, sibling);
  if (bloodKind) return bloodKind === 'full' ? 'birth' : 'half';
  const pedigrees = getSharedLinks(person, sibling)
    .flatMap(getPedigreePairs)
    .map(getWeakestPedigree);
  return pedigrees.sort(comparePedigrees)[0] ?? 'other';
}
