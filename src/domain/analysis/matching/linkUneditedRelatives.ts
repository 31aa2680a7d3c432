import { addLink, type Linkage } from './Linkage';
import { areUidsDisjoint, getUniqueUids } from './uidIndex';
import type { Person } from '../../model/records';
import { RELATIVE_GETTERS } from '../comparison/describePerson';

/** A longer list is left to `findCounterpart`, since searching it takes quadratic time. */
const MAX_RELATIVE_COUNT = 40;
const GETTERS = Object.values(RELATIVE_GETTERS);

export interface RelativeQueues {
  /** Linked people whose own relatives are still to be tried. */
  readonly linked: Person[];
  /** Unlinked relatives of linked people, whose evidence has to be weighed. */
  readonly pending: Person[];
}

/**
 * A shortcut for most people of two exports, which parses no date. A relative of the linked `person`
 * is linked at once if nobody else in that role has the name, and the dates are written alike.
 */
export function linkUneditedRelatives(
  linkage: Linkage,
  person: Person,
  { linked, pending }: RelativeQueues,
): void {
  const { source } = linkage;
  const counterpart = source.getCounterpart(person);
  if (!counterpart) return;
  for (const getRelatives of GETTERS) {
    const relatives = getRelatives(person);
    let others: Person[] | null = null;
    for (const relative of relatives) {
      if (source.getCounterpart(relative)) continue;
      others ??= getRelatives(counterpart);
      const other = findOnlyNamesake(relatives, relative) && findOnlyNamesake(others, relative);
      if (other && isUnedited(linkage, relative, other)) {
        addLink(linkage, relative, other);
        linked.push(relative);
      } else {
        pending.push(relative);
      }
    }
  }
}

function findOnlyNamesake(people: readonly Person[], { fullName }: Person): Person | null {
  if (people.length > MAX_RELATIVE_COUNT) return null;
  let namesake: Person | null = null;
  for (const person of people) {
    if (person.fullName !== fullName) continue;
    if (namesake) return null;
    namesake = person;
  }
  return namesake;
}

function isUnedited(
  { source, target, sharesUids }: Linkage,
  first: Person,
  second: Person,
): boolean {
  if (first.sex !== second.sex || !haveSameDateTexts(first, second)) return false;
  if (target.getCounterpart(second) || source.getIdentity(first).isPlaceholder) return false;
  return (
    !sharesUids ||
    !areUidsDisjoint(getUniqueUids(source.uids, first), getUniqueUids(target.uids, second))
  );
}

/** False for people without any date. */
function haveSameDateTexts(first: Person, second: Person): boolean {
  if (first.events.length !== second.events.length) return false;
  let isDated = false;
  let index = 0;
  for (const { type, dateText } of first.events) {
    const other = second.events[index++];
    if (type !== other?.type || dateText !== other.dateText) return false;
    if (dateText !== null) isDated = true;
  }
  return isDated;
}
