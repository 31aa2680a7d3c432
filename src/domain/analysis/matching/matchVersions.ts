import { identityIndex } from './identityIndex';
import { matchIdentities } from './matchIdentities';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

export interface VersionMatch {
  readonly previousTree: FamilyTree;
  readonly tree: FamilyTree;
  /** From the people of `previousTree` to those of `tree`. */
  readonly matches: ReadonlyMap<Person, Person>;
  /** Whether most people of the smaller file are matched. */
  readonly isSameTree: boolean;
}

export function* matchVersions(
  previousTree: FamilyTree,
  tree: FamilyTree,
): ChunkedTask<VersionMatch> {
  const sources = yield* scaleProgress(identityIndex.load(previousTree), 0, 0.15);
  const targets = yield* scaleProgress(identityIndex.load(tree), 0.15, 0.3);
  const matches = yield* scaleProgress(matchIdentities(sources, targets), 0.3, 1);
  const smallerCount = Math.min(previousTree.people.length, tree.people.length);
  return { previousTree, tree, matches, isSameTree: matches.size > smallerCount / 2 };
}

/** Returns the matched people of the current tree, keyed by their xrefs in the previous one. */
export function* indexPeopleByPreviousXref({
  previousTree,
  matches,
}: VersionMatch): ChunkedTask<Map<string, Person>> {
  const peopleByXref = new Map<string, Person>();
  yield* forEachInBatches(previousTree.people, (previousPerson) => {
    const person = matches.get(previousPerson);
    if (person) peopleByXref.set(previousPerson.xref, person);
  });
  return peopleByXref;
}
