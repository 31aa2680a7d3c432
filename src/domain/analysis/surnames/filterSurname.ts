import { findSurnameGroup } from './surnameIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { filterPeople, selectAndSort, type PeopleFilter } from '../search/filterPeople';

export interface SurnamePeople {
  /** The people with the surname who pass the filter. */
  readonly people: readonly Person[];
  /** The number of all people with the surname. */
  readonly totalCount: number;
}

/** `surname` is as for `findSurnameGroup`. */
export function* filterSurname(
  tree: FamilyTree,
  surname: string,
  filter: PeopleFilter,
): ChunkedTask<SurnamePeople> {
  const group = yield* scaleProgress(findSurnameGroup(tree, surname), 0, 0.4);
  const groupPeople = group?.people ?? [];
  const selectPeople =
    filter.query === ''
      ? selectAndSort(tree, groupPeople, filter)
      : searchWithin(tree, new Set(groupPeople), filter);
  return { people: yield* scaleProgress(selectPeople, 0.4, 1), totalCount: groupPeople.length };
}

function* searchWithin(
  tree: FamilyTree,
  people: ReadonlySet<Person>,
  filter: PeopleFilter,
): ChunkedTask<Person[]> {
  const matches = yield* scaleProgress(filterPeople(tree, filter), 0, 0.9);
  const selectPeople = filterInBatches(matches.people, (person) => people.has(person));
  return yield* scaleProgress(selectPeople, 0.9, 1);
}
