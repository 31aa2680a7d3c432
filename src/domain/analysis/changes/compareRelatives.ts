import type { Change, ParentLinkType } from './Change';
import type { Versions } from './Version';
import { getDisprovenParents } from '../../model/parents';
import type { Person } from '../../model/records';
import { getParentLinks } from '../../model/relatives';
import { RELATIVE_GETTERS, summarizePerson } from '../comparison/describePerson';

/** A renamed relative is still the same relative, and a namesake is another one. */
export function compareRelatives(
  kind: 'spouses' | 'children',
  before: Person,
  after: Person,
  versions: Versions,
): Change[] {
  const getRelatives = RELATIVE_GETTERS[kind];
  const { removed, added } = findDifference(getRelatives(before), getRelatives(after), versions);
  return [
    ...removed.map((person) => ({ kind, before: summarizePerson(person), after: null })),
    ...added.map((person) => ({ kind, before: null, after: summarizePerson(person) })),
  ];
}

/** Returns the replaced, removed and added parents, and the links that have a new type. */
export function compareParents(before: Person, after: Person, versions: Versions): Change[] {
  const typesBefore = getLinkTypes(before);
  const typesAfter = getLinkTypes(after);
  const { removed, added } = findDifference(
    [...typesBefore.keys()],
    [...typesAfter.keys()],
    versions,
  );

  const changes: Change[] = [];
  for (const parent of removed) {
    const index = added.findIndex(({ sex }) => sex === parent.sex);
    const [replacement] = index < 0 ? [] : added.splice(index, 1);
    const summary = replacement ? summarizePerson(replacement) : null;
    changes.push({ kind: 'parents', before: summarizePerson(parent), after: summary });
  }
  for (const parent of added) {
    changes.push({ kind: 'parents', before: null, after: summarizePerson(parent) });
  }
  for (const [parent, type] of typesAfter) {
    const previousParent = versions.current.getCounterpart(parent);
    const previousType = (previousParent && typesBefore.get(previousParent)) ?? null;
    if (type === (previousType ?? 'birth')) continue;
    changes.push({
      kind: 'parentLink',
      parentName: parent.fullName,
      before: previousType,
      after: type,
    });
  }
  return changes;
}

/** A parent who is linked twice has the type of the closer link. */
function getLinkTypes(person: Person): Map<Person, ParentLinkType> {
  const types = new Map<Person, ParentLinkType>();
  for (const parent of getDisprovenParents(person)) types.set(parent, 'disproven');
  for (const { parent, pedigree } of getParentLinks(person)) {
    if (types.get(parent) !== 'birth') types.set(parent, pedigree);
  }
  return types;
}

function findDifference(
  before: readonly Person[],
  after: readonly Person[],
  { previous, current }: Versions,
): { removed: Person[]; added: Person[] } {
  const peopleBefore = new Set<Person | undefined>(before);
  const peopleAfter = new Set<Person | undefined>(after);
  return {
    removed: before.filter((relative) => !peopleAfter.has(previous.getCounterpart(relative))),
    added: after.filter((relative) => !peopleBefore.has(current.getCounterpart(relative))),
  };
}
