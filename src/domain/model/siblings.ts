import type { ChildLink, Pedigree, Person } from './records';
import { getBirthParents, getPartners } from './relatives';

/** Returns how two children share their birth parents, or null if they share none. */
export function getBloodSiblingKind(first: Person, second: Person): 'full' | 'half' | null {
  const firstParents = getBirthParents(first);
  const secondParents = getBirthParents(second);
  const sharedParentCount = firstParents.filter((parent) => secondParents.includes(parent)).length;
  if (sharedParentCount >= 2) return 'full';

  const bloodLinkPairs = getSharedLinks(first, second).filter(shareBirthRole);
  const haveDifferentParents =
    firstParents.length > sharedParentCount && secondParents.length > sharedParentCount;
  if (!haveDifferentParents && bloodLinkPairs.some(haveSameBirthRoles)) return 'full';
  return sharedParentCount > 0 || bloodLinkPairs.length > 0 ? 'half' : null;
}

type LinkPair = readonly [ChildLink, ChildLink];

/** Returns the links of both people to each family of which both are children. */
export function getSharedLinks(first: Person, second: Person): LinkPair[] {
  return first.familyAsChild.flatMap((firstLink) =>
    second.familyAsChild
      .filter(({ family }) => family === firstLink.family)
      .map((secondLink): LinkPair => [firstLink, secondLink]),
  );
}

/** Returns the types of both links for each parent. A family without partners has two unnamed ones. */
export function getPedigreePairs([first, second]: LinkPair): Pedigree[][] {
  const { family } = first;
  const hasNoPartners = getPartners(family).length === 0;
  return [
    ...(family.husband || hasNoPartners ? [[first.husbandPedigree, second.husbandPedigree]] : []),
    ...(family.wife || hasNoPartners ? [[first.wifePedigree, second.wifePedigree]] : []),
  ];
}

function shareBirthRole(links: LinkPair): boolean {
  return getPedigreePairs(links).some(([first, second]) => first === 'birth' && second === 'birth');
}

function haveSameBirthRoles([first, second]: LinkPair): boolean {
  return (
    (first.husbandPedigree === 'birth') === (second.husbandPedigree === 'birth') &&
    (first.wifePedigree === 'birth') === (second.wifePedigree === 'birth')
  );
}
