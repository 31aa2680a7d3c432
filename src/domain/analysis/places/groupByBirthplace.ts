import { getBirthPlace } from '../../model/events';
import type { Person } from '../../model/records';
import { foldText } from '../../text/foldText';
import { splitPlaceParts } from '../../text/placeNames';

/** Fewer groups than this are uninformative, as when all were born in one country. */
const MIN_GROUP_COUNT = 3;

export interface BirthplaceGroup {
  /** The most specific part of the place that the group shares. */
  readonly name: string;
  readonly people: Person[];
}

/**
 * Groups the people who have a birthplace, largest group first. The groups are countries, or the
 * next level of the place hierarchy that tells the people apart.
 */
export function groupByBirthplace(people: readonly Person[]): BirthplaceGroup[] {
  const births = people
    .map((person) => ({ person, parts: splitPlaceParts(getBirthPlace(person)) }))
    .filter(({ parts }) => parts.length > 0);
  const maxDepth = Math.max(0, ...births.map(({ parts }) => parts.length));

  const groups = new Map<string, BirthplaceGroup>();
  for (let depth = 1; depth <= maxDepth && groups.size < MIN_GROUP_COUNT; depth++) {
    groups.clear();
    for (const { person, parts } of births) {
      const sharedParts = parts.slice(-depth);
      const key = foldText(sharedParts.join());
      const group = groups.get(key) ?? { name: sharedParts[0] ?? '', people: [] };
      group.people.push(person);
      groups.set(key, group);
    }
  }
  return [...groups.values()].sort((first, second) => second.people.length - first.people.length);
}
