import { findSiblings } from './findSiblings';
import { getMainParents, getSetLinks } from '../../model/parents';
import type { Person } from '../../model/records';
import { getBirthChildren, getSpouses } from '../../model/relatives';
import { isPlaceholderName } from '../../text/isPlaceholderName';
import {
  getLinealKinship,
  getSiblingKinship,
  getSpouseKinship,
  type Kinship,
} from '../relationship/kinship';

export interface IdentifyingKin {
  readonly relative: Person;
  /** What the person is to `relative`. */
  readonly kinship: Kinship;
}

/** Returns the first parent, else spouse, else child, else sibling of `person` who has a name. */
export function findIdentifyingKin(person: Person): IdentifyingKin | null {
  const link = getSetLinks(getMainParents(person)).find(({ parent }) => isNamed(parent));
  if (link) {
    return { relative: link.parent, kinship: getLinealKinship(person, 'child', link.pedigree) };
  }
  const spouse = getSpouses(person).find(isNamed);
  if (spouse) return { relative: spouse, kinship: getSpouseKinship(spouse, person) };
  const child = getBirthChildren(person).find(isNamed);
  if (child) return { relative: child, kinship: getLinealKinship(person, 'parent', 'birth') };
  const sibling = findSiblings(person).find(isNamed);
  return sibling ? { relative: sibling, kinship: getSiblingKinship(sibling, person) } : null;
}

function isNamed(person: Person): boolean {
  return !isPlaceholderName(person);
}
