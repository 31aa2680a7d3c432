import { compareEvents } from './compareEvents';
import { isSameStatus } from './compareUnions';
import type { Versions } from './Version';
import type { Family, Person } from '../../model/records';
import { getUnionStatus } from '../../model/unions';

/** A quick test that passes for most people. It fails for families that are only reordered. */
export function haveSameFamilies(before: Person, after: Person, versions: Versions): boolean {
  const { getCounterpart } = versions.previous;
  const isSamePerson = (first: Person | null, second: Person | null): boolean =>
    first === null ? second === null : getCounterpart(first) === second;
  const isSameCouple = (first: Family, second: Family): boolean =>
    isSamePerson(first.husband, second.husband) && isSamePerson(first.wife, second.wife);

  return (
    before.disprovenFamilyAsChild.length + after.disprovenFamilyAsChild.length === 0 &&
    areListsEqual(
      before.familyAsChild,
      after.familyAsChild,
      (first, second) =>
        first.husbandPedigree === second.husbandPedigree &&
        first.wifePedigree === second.wifePedigree &&
        isSameCouple(first.family, second.family),
    ) &&
    areListsEqual(
      before.familyAsSpouse,
      after.familyAsSpouse,
      (first, second) =>
        isSameCouple(first, second) &&
        areListsEqual(first.childLinks, second.childLinks, (firstLink, secondLink) =>
          isSamePerson(firstLink.child, secondLink.child),
        ) &&
        isSameStatus(getUnionStatus(first), getUnionStatus(second)) &&
        compareEvents(first.events, second.events, versions).length === 0,
    )
  );
}

function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isEqual: (first: Item, second: Item) => boolean,
): boolean {
  if (first.length !== second.length) return false;
  let index = 0;
  for (const item of first) {
    const other = second[index++];
    if (other === undefined || !isEqual(item, other)) return false;
  }
  return true;
}
