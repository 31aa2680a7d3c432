import type { HiddenNames } from './hiddenNames';
import type { HiddenPeople } from './hiddenPeopleIndex';
import { memoize } from '../../memoize';
import type { Family, Person } from '../../model/records';
import { getChildren, getParents, getPartners, getRecordPeople } from '../../model/relatives';

/** The given names of some hidden people. It is empty when none of them has one. */
type NameGroup = ReadonlySet<string>;

/**
 * Returns groups of the hidden people of whom a person, or a partner of a family, is a grandparent,
 * parent, partner, sibling or child. The result is empty exactly when there is nobody.
 */
export type HiddenRelativeFinder = (record: Person | Family) => NameGroup[];

export function createHiddenRelativeFinder(
  hiddenPeople: HiddenPeople,
  { getGivenNames }: HiddenNames,
): HiddenRelativeFinder {
  function groupHiddenPeople(people: readonly Person[]): NameGroup[] {
    const members = people.filter((person) => hiddenPeople.has(person));
    return members.length === 0 ? [] : [new Set(members.flatMap(getGivenNames))];
  }

  // Without the cache, a family would cost the square of its number of children.
  const groupChildren = memoize(({ childLinks }: Family) =>
    groupHiddenPeople(childLinks.map((link) => link.child)),
  );

  function groupRelatives(person: Person): NameGroup[] {
    const parents = getParents(person);
    const families = [person, ...parents, ...getChildren(person)]
      .flatMap((relative) => relative.familyAsSpouse)
      .concat(person.familyAsChild.map((link) => link.family));
    const partners = person.familyAsSpouse.flatMap(getPartners);
    return groupHiddenPeople(parents.concat(partners)).concat(families.flatMap(groupChildren));
  }

  return (record) => {
    const groups = getRecordPeople(record).flatMap(groupRelatives);
    return record.kind === 'family' ? groups.concat(groupChildren(record)) : groups;
  };
}
