import type { Family, Person } from '../../model/records';
import { getFamiliesInMarriageOrder, getPartners } from '../../model/relatives';

/**
 * Returns the records whose content the details of `person` show: their own, their families as a
 * partner, and their families as a child that have no partner to show them.
 */
export function listDetailRecords(person: Person): (Person | Family)[] {
  const parentlessFamilies = [...person.familyAsChild, ...person.disprovenFamilyAsChild]
    .map(({ family }) => family)
    .filter((family) => getPartners(family).length === 0);
  return [person, ...getFamiliesInMarriageOrder(person), ...parentlessFamilies];
}
