import { estimateLatestBirthYears } from './estimateLatestBirthYears';
import { findRestrictedRecords } from './restrictions';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasDeathRecord } from '../../model/lifeSpan';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';

const MAX_LIVING_AGE_YEARS = 110;

export type HiddenReason = 'living' | 'private';

/** The people whose details must not leave the phone. A person who is absent is visible. */
export type HiddenPeople = ReadonlyMap<Person, HiddenReason>;

export const getHiddenPeopleIndex = defineKeyedTreeIndex(findHiddenPeople);

function* findHiddenPeople(tree: FamilyTree, currentYear: number): ChunkedTask<HiddenPeople> {
  const latestBirthYears = yield* scaleProgress(estimateLatestBirthYears(tree), 0, 0.7);
  const privatePeople = yield* scaleProgress(findRestrictedRecords(tree, tree.people), 0.7, 0.95);

  const hiddenPeople = new Map<Person, HiddenReason>();
  const classification = forEachInBatches(tree.people, (person) => {
    const minAgeYears = currentYear - (latestBirthYears[person.index] ?? Infinity);
    if (privatePeople.has(person)) {
      hiddenPeople.set(person, 'private');
    } else if (minAgeYears <= MAX_LIVING_AGE_YEARS && !hasDeathRecord(person)) {
      hiddenPeople.set(person, 'living');
    }
  });
  yield* scaleProgress(classification, 0.95, 1);
  return hiddenPeople;
}
