import type { Bounds, Point, Size } from '../../model/geometry';
import type { ParentSet } from '../../model/parents';
import type { ParentStatus } from '../ancestors/collectAncestors';
import type { Chart, ChartNode } from '../Chart';
import type { FamilyLink } from '../familyChart/FamilyChart';

/** The rectangle of one ancestor, known or not. */
export interface PedigreeBox {
  /** The Ahnentafel (Sosa) number: 1 for the focus person, 2n and 2n + 1 for the parents of n. */
  readonly id: number;
  /** A large box has space for a portrait and a birthplace. */
  readonly isLarge: boolean;
  readonly center: Point;
  readonly size: Size;
  readonly bounds: Bounds;
}

export interface PedigreeNode extends PedigreeBox, ChartNode {
  /** Whether the person is in the last generation and has a parent beyond it. */
  readonly hasHiddenParents: boolean;
}

/** The empty box of a parent who is not drawn. */
export interface PedigreeGap extends PedigreeBox {
  readonly role: keyof ParentSet;
  readonly status: Exclude<ParentStatus, 'known'>;
}

/** `nodes` and `gaps` are in Ahnentafel order. */
export interface PedigreeChart extends Chart<PedigreeNode> {
  readonly kind: 'pedigree';
  readonly generationCount: number;
  readonly gaps: readonly PedigreeGap[];
  /** One to each box but the first. Its `rowIndex` is the child's `id`. */
  readonly links: readonly FamilyLink[];
}
