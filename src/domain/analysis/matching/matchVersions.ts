import { matchTrees, type TreeMatch } from './matchTrees';
import type { Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

export const matchVersions = matchTrees;

/** Returns the matched people of the current tree, keyed by their xrefs in the previous one. */
export function* indexPeopleByPreviousXref({
  source,
}: TreeMatch): ChunkedTask<Map<string, Person>> {
  const peopleByXref = new Map<string, Person>();
  yield* forEachInBatches(source.tree.people, (previousPerson) => {
    const person = source.getCounterpart(previousPerson);
    if (person) peopleByXref.set(previousPerson.xref, person);
  });
  return peopleByXref;
}
