import type { Change } from './Change';
import { compareEvents } from './compareEvents';
import { compareParents, compareRelatives } from './compareRelatives';
import { compareUnions } from './compareUnions';
import { haveSameFamilies } from './haveSameFamilies';
import type { Versions } from './Version';
import type { Person } from '../../model/records';

/** Returns the differences between two exports' records of one person, in display order. */
export function comparePerson(before: Person, after: Person, versions: Versions): Change[] {
  const { previous, current } = versions;
  const changes: Change[] = [];
  if (before.fullName !== after.fullName) {
    changes.push({ kind: 'name', before: before.fullName, after: after.fullName });
  }

  const namesBefore = previous.details.otherNames.get(before) ?? [];
  const namesAfter = current.details.otherNames.get(after) ?? [];
  for (const name of namesBefore) {
    if (!namesAfter.includes(name)) changes.push({ kind: 'otherNames', before: name, after: null });
  }
  for (const name of namesAfter) {
    if (!namesBefore.includes(name))
      changes.push({ kind: 'otherNames', before: null, after: name });
  }

  if (before.sex !== after.sex) changes.push({ kind: 'sex', before: before.sex, after: after.sex });
  const addressBefore = previous.details.addresses.get(before) ?? null;
  const addressAfter = current.details.addresses.get(after) ?? null;
  if (addressBefore !== addressAfter) {
    changes.push({ kind: 'address', before: addressBefore, after: addressAfter });
  }

  changes.push(...compareEvents(before.events, after.events, versions));
  if (haveSameFamilies(before, after, versions)) return changes;
  return changes.concat(
    compareParents(before, after, versions),
    compareRelatives('spouses', before, after, versions),
    compareUnions(before, after, versions),
    compareRelatives('children', before, after, versions),
  );
}
