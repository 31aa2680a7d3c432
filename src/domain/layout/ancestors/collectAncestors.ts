import {
  getFollowedParents,
  type ParentSetIndexes,
} from '../../analysis/lineage/getFollowedParents';
import type { ParentSet } from '../../model/parents';
import type { Person } from '../../model/records';
import { extendRelation, type ChartNode } from '../Chart';

export const PARENT_ROLES = ['father', 'mother'] as const;

/** `cycle` is a recorded parent who is the person or descends from them, and is not followed. */
export type ParentStatus = 'known' | 'unknown' | 'cycle';

export interface Ancestor extends Pick<ChartNode, 'person' | 'relation'> {
  readonly parentStatuses: Readonly<Record<keyof ParentSet, ParentStatus>>;
}

/** Keyed by Ahnentafel number: 1 for the focus person, 2n and 2n + 1 for the parents of n. */
export type Ancestors = ReadonlyMap<number, Ancestor>;

export function getParentId(childId: number, role: keyof ParentSet): number {
  return 2 * childId + PARENT_ROLES.indexOf(role);
}

/** Returns 0 for the focus person and 1 for their parents. */
export function getGeneration(id: number): number {
  return id.toString(2).length - 1;
}

/** Returns `focusPerson` and their known ancestors of up to `generationCount` generations. */
export function collectAncestors(
  focusPerson: Person,
  generationCount: number,
  parentSetIndexes?: ParentSetIndexes,
): Ancestors {
  const ancestors = new Map<number, Ancestor>();

  /** `descendants` is the line from the focus person up to the child of `node`. */
  function visitNode(
    id: number,
    node: Pick<ChartNode, 'person' | 'relation'>,
    descendants: readonly Person[],
  ): void {
    const line = [...descendants, node.person];
    const parents = getFollowedParents(node.person, parentSetIndexes);

    function visitParent(role: keyof ParentSet): ParentStatus {
      const link = parents[role];
      if (!link) return 'unknown';
      if (line.includes(link.parent)) return 'cycle';
      if (descendants.length < generationCount) {
        const relation = extendRelation(node, 'parent', link.pedigree);
        visitNode(getParentId(id, role), { person: link.parent, relation }, line);
      }
      return 'known';
    }

    const parentStatuses = { father: visitParent('father'), mother: visitParent('mother') };
    ancestors.set(id, { ...node, parentStatuses });
  }

  visitNode(1, { person: focusPerson, relation: null }, []);
  return ancestors;
}
