import type { NodeTag } from './FamilyChart';
import type { Row, RowNode } from './Row';
import { getParentSets } from '../../model/parents';
import type { Pedigree, Person } from '../../model/records';
import { getChildren } from '../../model/relatives';

interface TagContext {
  readonly homePerson: Person | null;
  readonly occurrenceCounts: ReadonlyMap<Person, number>;
  /** Has an entry for each node whose parents are drawn. */
  readonly pedigrees: ReadonlyMap<RowNode, Pedigree>;
}

/** Returns the tags of each node of `rows`. */
export function listNodeTags(
  rows: readonly Row[],
  homePerson: Person | null,
): ReadonlyMap<RowNode, readonly NodeTag[]> {
  const nodes = rows.flatMap((row) => row.nodes);
  const occurrenceCounts = new Map<Person, number>();
  for (const { person } of nodes) {
    occurrenceCounts.set(person, (occurrenceCounts.get(person) ?? 0) + 1);
  }
  const rowChildren = rows.flatMap((row) => row.families).flatMap((family) => family.children);
  const pedigrees = new Map(rowChildren.map(({ node, pedigree }) => [node, pedigree]));
  const context = { homePerson, occurrenceCounts, pedigrees };
  return new Map(nodes.map((node) => [node, createTags(node, context)]));
}

function createTags(node: RowNode, context: TagContext): NodeTag[] {
  const { person, relation } = node;
  const pedigree = context.pedigrees.get(node);
  const occurrenceCount = context.occurrenceCounts.get(person) ?? 1;
  const tags: NodeTag[] = [];
  if (person === context.homePerson) tags.push({ kind: 'homePerson' });
  if (pedigree && pedigree !== 'birth') tags.push({ kind: 'pedigree', pedigree });
  if (occurrenceCount > 1) tags.push({ kind: 'occurrences', count: occurrenceCount });

  // An ancestor's line is drawn, and a spouse's children are counted under their partner.
  if (relation?.kind !== 'parent' && relation?.kind !== 'spouse') {
    const children = getChildren(person);
    const count = children.filter((child) => !context.occurrenceCounts.has(child)).length;
    if (count > 0)
      tags.push({ kind: count < children.length ? 'moreChildren' : 'children', count });
  }

  // The parents of anybody else are those from whom the chart descends to them.
  const canSwitchParents = pedigree !== undefined && (!relation || relation.kind === 'parent');
  if (canSwitchParents && getParentSets(person).length > 1) tags.push({ kind: 'otherParents' });
  return tags;
}
