import type { Bounds, Point } from '../model/geometry';
import type { Pedigree, Person } from '../model/records';

type RelationKind = 'parent' | 'child' | 'sibling' | 'spouse';

/** What a node's person is to the focus person, or to `relative` where no single term exists. */
export interface ChartRelation {
  readonly kind: RelationKind;
  readonly pedigree: Pedigree;
  /** The number of consecutive birth links of `kind`: 2 for a grandparent or a grandchild. */
  readonly linkCount: number;
  /** Null when the relation is to the focus person. */
  readonly relative: Person | null;
}

export interface ChartNode {
  /** Unique in the chart, also for a person who appears twice. */
  readonly id: number;
  readonly person: Person;
  /** Null for the focus node. */
  readonly relation: ChartRelation | null;
  readonly center: Point;
}

/** The focus node is centred on the origin. One unit is one point at scale 1. */
export interface Chart<Node extends ChartNode = ChartNode> {
  readonly focusPerson: Person;
  /** In reading order. */
  readonly nodes: readonly Node[];
  readonly bounds: Bounds;
}

/** Returns the relation of the person who is reached from `node` over one link of `kind`. */
export function extendRelation(
  { person, relation }: Pick<ChartNode, 'person' | 'relation'>,
  kind: RelationKind,
  pedigree: Pedigree = 'birth',
): ChartRelation {
  if (relation === null) return { kind, pedigree, linkCount: 1, relative: null };
  const continuesBirthLine =
    relation.kind === kind && relation.pedigree === 'birth' && pedigree === 'birth';
  return continuesBirthLine
    ? { kind, pedigree, linkCount: relation.linkCount + 1, relative: relation.relative }
    : { kind, pedigree, linkCount: 1, relative: person };
}
