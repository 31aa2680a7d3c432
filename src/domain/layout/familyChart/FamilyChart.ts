import type { ParentSelector } from './createParentSelector';
import type { Bounds, Point, Size } from '../../model/geometry';
import type { Pedigree, Person } from '../../model/records';
import type { Chart, ChartNode } from '../Chart';

/** The size of a node's box. Its portrait and its tags extend beyond it. */
export const NODE_SIZE: Size = { width: 86, height: 76 };

/** A generation beyond the parents and the children is left out if it would exceed this total. */
export const MAX_NODE_COUNT = 1000;

export interface FamilyChartDepth {
  readonly generationsUp: number;
  readonly generationsDown: number;
}

export const DEFAULT_DEPTH: FamilyChartDepth = { generationsUp: 3, generationsDown: 2 };

export interface FamilyChartOptions extends FamilyChartDepth {
  readonly homePerson?: Person | null;
  /** The default selects each person's first set of parents. */
  readonly selectParents?: ParentSelector;
}

/** A word or two on the bottom edge of a node. */
export type NodeTag =
  | { readonly kind: 'homePerson' }
  /** The type of the link to the parents who are drawn. */
  | { readonly kind: 'pedigree'; readonly pedigree: Exclude<Pedigree, 'birth'> }
  /** The number of nodes that show this person. */
  | { readonly kind: 'occurrences'; readonly count: number }
  /** The number of children who are not drawn: all that the person has, or only some. */
  | { readonly kind: 'children' | 'moreChildren'; readonly count: number }
  | { readonly kind: 'otherParents' };

export interface FamilyNode extends ChartNode {
  /** Whether the chart reached the person as a spouse or partner. */
  readonly isMarriedIn: boolean;
  /** From top to bottom. */
  readonly tags: readonly NodeTag[];
  /** Present with the tag `otherParents`. */
  readonly parentSwitch: ParentSwitch | null;
}

/** The touch target, centred on a node's last tag, that offers the person's sets of parents. */
export interface ParentSwitch extends ChartNode {
  readonly isParentSwitch: true;
}

/** In drawing order. `homePath` retraces the links from the focus person to the home person. */
export const LINK_KINDS = ['birth', 'nonBirth', 'spouse', 'homePath'] as const;

export type LinkKind = (typeof LINK_KINDS)[number];

export interface FamilyLink {
  readonly kind: LinkKind;
  /** The row of the partners from whom the link starts, counted from the top. */
  readonly rowIndex: number;
  /** A polyline of horizontal and vertical segments. */
  readonly points: readonly Point[];
  readonly bounds: Bounds;
}

export interface FamilyChart extends Chart<FamilyNode> {
  readonly kind: 'family';
  readonly links: readonly FamilyLink[];
  /** Whether a requested generation is left out because of `MAX_NODE_COUNT`. */
  readonly isTruncated: boolean;
}
