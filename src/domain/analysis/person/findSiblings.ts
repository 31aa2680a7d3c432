import type { ChildLink, Pedigree, Person } from '../../model/records';
import {
  getBirthParents,
  getChildLinksInBirthOrder,
  getFamiliesInMarriageOrder,
  getPartners,
  getPedigreeToParent,
} from '../../model/relatives';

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
  const siblingParents = getBirthParents(sibling);
  const sharedParents = getBirthParents(person).filter((parent) => siblingParents.includes(parent));
  const familyKinds = person.familyAsChild.flatMap((link) =>
    sibling.familyAsChild
      .filter(({ family }) => family === link.family)
      .map((siblingLink) => getKindInFamily(link, siblingLink)),
  );
  if (sharedParents.length >= 2 || familyKinds.includes('birth')) return 'birth';
  return sharedParents.length === 1 ? 'half' : (familyKinds[0] ?? 'other');
}

function getKindInFamily(link: ChildLink, siblingLink: ChildLink): SiblingKind {
  const pedigree = findNonBirthPedigree(siblingLink) ?? findNonBirthPedigree(link);
  if (pedigree === null) return 'birth';
  const sharesUnrecordedParent =
    getPartners(link.family).length === 0 &&
    ((link.husbandPedigree === 'birth' && siblingLink.husbandPedigree === 'birth') ||
      (link.wifePedigree === 'birth' && siblingLink.wifePedigree === 'birth'));
  return sharesUnrecordedParent ? 'half' : pedigree;
}

function findNonBirthPedigree({ husbandPedigree, wifePedigree }: ChildLink): Pedigree | null {
  return [husbandPedigree, wifePedigree].find((pedigree) => pedigree !== 'birth') ?? null;
}
