import type { ChildLink, Pedigree, Person } from './records';
import { getParents, getPartners, holdsForParent, type ParentLink } from './relatives';

/** Two parents that a chart draws together. They can come from different families. */
export interface ParentSet {
  /** The first position. For a couple of one sex, it holds the HUSB partner. */
  readonly father: ParentLink | null;
  readonly mother: ParentLink | null;
}

const NO_PARENTS: ParentSet = { father: null, mother: null };

/**
 * Returns the parents that ancestor views follow: the birth father and the birth mother, from
 * whichever families hold them. A missing one is replaced by an adoptive or foster parent of the
 * other's family. Without any birth parent, the result is the adoptive or else the foster parents.
 */
export function getMainParents(person: Person): ParentSet {
  const sets = person.familyAsChild
    .map(getFamilyParents)
    .sort((first, second) => rankParentSet(second) - rankParentSet(first));
  const bestSet = sets[0] ?? NO_PARENTS;

  function selectParent(role: keyof ParentSet, otherParent: ParentLink | null): ParentLink | null {
    const birthLink = sets
      .map((set) => set[role])
      .find((link) => link?.pedigree === 'birth' && link.parent !== otherParent?.parent);
    const link = birthLink ?? bestSet[role];
    return rankParent(link) > 0 ? link : null;
  }

  const father = selectParent('father', bestSet.mother);
  return { father, mother: selectParent('mother', father) };
}

/** Returns the main parents, then the parents of each family that adds somebody. None is empty. */
export function getParentSets(person: Person): ParentSet[] {
  const listedParents = new Set<Person>();
  return [getMainParents(person), ...person.familyAsChild.map(getValidParents)].filter((set) => {
    const previousCount = listedParents.size;
    for (const { parent } of getSetLinks(set)) listedParents.add(parent);
    return listedParents.size > previousCount;
  });
}

export function getSetLinks({ father, mother }: ParentSet): ParentLink[] {
  return [father, mother].filter((link) => link !== null);
}

/** Returns the type that names `set`: that of its first parent who is no birth parent. */
export function getSetPedigree(set: ParentSet): Pedigree {
  return getSetLinks(set).find(({ pedigree }) => pedigree !== 'birth')?.pedigree ?? 'birth';
}

/** Returns the people whose every link as a parent of `person` is marked as disproven. */
export function getDisprovenParents(person: Person): Person[] {
  const parents = getParents(person);
  const partners = [
    ...person.disprovenFamilyAsChild.flatMap(({ family }) => getPartners(family)),
    ...person.familyAsChild.flatMap(({ disprovenParent }) => disprovenParent ?? []),
  ];
  return [...new Set(partners)].filter((partner) => !parents.includes(partner));
}

/** Returns the partners of the link's family, each in the position that their sex suggests. */
export function getFamilyParents({ family, husbandPedigree, wifePedigree }: ChildLink): ParentSet {
  const { husband, wife } = family;
  const husbandLink = husband && { parent: husband, family, pedigree: husbandPedigree };
  const wifeLink = wife && { parent: wife, family, pedigree: wifePedigree };
  const areRolesSwapped = husband?.sex !== wife?.sex && (husband?.sex === 'F' || wife?.sex === 'M');
  return areRolesSwapped
    ? { father: wifeLink, mother: husbandLink }
    : { father: husbandLink, mother: wifeLink };
}

function getValidParents(link: ChildLink): ParentSet {
  const { father, mother } = getFamilyParents(link);
  return {
    father: father && holdsForParent(link, father.parent) ? father : null,
    mother: mother && holdsForParent(link, mother.parent) ? mother : null,
  };
}

/** One parent of a type outranks two of the next type. Ancestor views never follow rank 0. */
const RANKS_BY_PEDIGREE: Record<Pedigree, number> = {
  birth: 9,
  adopted: 3,
  foster: 1,
  step: 0,
  other: 0,
};

function rankParent(link: ParentLink | null): number {
  return link ? RANKS_BY_PEDIGREE[link.pedigree] : 0;
}

function rankParentSet({ father, mother }: ParentSet): number {
  return rankParent(father) + rankParent(mother);
}
