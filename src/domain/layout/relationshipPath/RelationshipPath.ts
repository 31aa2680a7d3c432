import type { Relationship } from '../../analysis/relationship/Relationship';
import type { Bounds, Point, Size } from '../../model/geometry';
import type { Person } from '../../model/records';
import type { LinkKind } from '../familyChart/FamilyChart';

export interface PathNode {
  /** Null for the unrecorded parents of two siblings. */
  readonly person: Person | null;
  /** What `person` is to the first person; null for the first person and without `person`. */
  readonly relationship: Relationship | null;
  /** Whether `person` is one of the two people whom the path connects. */
  readonly isEndpoint: boolean;
  readonly bounds: Bounds;
}

/** Connects adjacent nodes only, so that each link fits an `Svg` much smaller than the screen. */
export interface PathLink {
  readonly kind: LinkKind;
  /** A polyline of horizontal and vertical segments. */
  readonly points: readonly Point[];
}

/** The origin is the top left corner. */
export interface RelationshipPath extends Size {
  /** In path order, from the first person to the second. */
  readonly nodes: readonly PathNode[];
  readonly links: readonly PathLink[];
}
