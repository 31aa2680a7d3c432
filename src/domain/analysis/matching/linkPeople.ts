import { findCounterpart } from './findCounterpart';
import { addLink, type Linkage, type LinkRule } from './Linkage';
import type { Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** The people to pass over and the people to compare in one step. */
const SCAN_BATCH_SIZE = 500;
const COMPARISON_BATCH_SIZE = 10;

/**
 * Links each of `people` to the person of the target tree for whom both are each other's best
 * candidate under `rule`. Each link is evidence for the relatives, who are tried next.
 */
export function* linkPeople(
  linkage: Linkage,
  rule: LinkRule,
  people: readonly Person[] = linkage.source.tree.people,
): ChunkedTask<void> {
  const { source } = linkage;
  const pendingPeople: Person[] = [];
  let startIndex = 0;
  let comparisonCount = 0;

  while (startIndex < people.length || pendingPeople.length > 0) {
    const pendingPerson = pendingPeople.pop();
    const person = pendingPerson ?? people[startIndex++];
    if (!pendingPerson && startIndex % SCAN_BATCH_SIZE === 0) yield getProgress();
    if (!person || source.getCounterpart(person)) continue;
    if (++comparisonCount % COMPARISON_BATCH_SIZE === 0) yield getProgress();

    const profile = source.getProfile(person);
    const counterpart = findCounterpart(linkage, profile, rule);
    if (!counterpart) continue;
    addLink(linkage, person, counterpart);
    for (const relative of profile.children.concat(profile.spouses, profile.parents)) {
      if (!relative.counterpart) pendingPeople.push(relative.person);
    }
  }

  function getProgress(): number {
    return Math.max(startIndex / people.length, linkage.matchCount / source.tree.people.length);
  }
}
