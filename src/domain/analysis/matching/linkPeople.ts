import { findCounterpart } from './findCounterpart';
import { addLink, type Linkage, type LinkRule } from './Linkage';
import { linkUneditedRelatives, type RelativeQueues } from './linkUneditedRelatives';
import type { Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';

// The relative cost of handling one person in each way, and the total of one step.
const SKIP_COST = 1;
const SHORTCUT_COST = 20;
const COMPARISON_COST = 200;
const STEP_COST = 2000;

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
  const queues: RelativeQueues = { linked: [], pending: [] };
  let startIndex = 0;

  /** Returns the cost, which is 0 when nobody is left. */
  function handleNextPerson(): number {
    const linkedPerson = queues.linked.pop();
    if (linkedPerson) {
      linkUneditedRelatives(linkage, linkedPerson, queues);
      return SHORTCUT_COST;
    }
    const person = queues.pending.pop() ?? people[startIndex++];
    if (!person) return 0;
    if (source.getCounterpart(person)) return SKIP_COST;
    const counterpart = findCounterpart(linkage, person, rule);
    if (counterpart) {
      addLink(linkage, person, counterpart);
      queues.linked.push(person);
    }
    return COMPARISON_COST;
  }

  let stepCost = 0;
  for (let cost = handleNextPerson(); cost > 0; cost = handleNextPerson()) {
    stepCost += cost;
    if (stepCost < STEP_COST) continue;
    stepCost = 0;
    yield Math.max(startIndex / people.length, linkage.matchCount / source.tree.people.length);
  }
}
