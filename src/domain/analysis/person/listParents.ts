import type { Person } from '../../model/records';
import { getParentLinks, type ParentLink } from '../../model/relatives';

/** Returns one link for each parent of `person`, with the birth parents first. */
export function listParents(person: Person): ParentLink[] {
  const links = getParentLinks(person).sort(
    (first, second) => Number(second.pedigree === 'birth') - Number(first.pedigree === 'birth'),
  );
  const linksByParent = new Map<Person, ParentLink>();
  for (const link of links) {
    if (!linksByParent.has(link.parent)) linksByParent.set(link.parent, link);
  }
  return [...linksByParent.values()];
}
