import type { Bounds, Point, Size } from '../../model/geometry';
import type { Chart, ChartNode } from '../Chart';

export const NODE_SIZE: Size = { width: 84, height: 88 };

export interface FamilyChartDepth {
  readonly generationsUp: number;
  readonly generationsDown: number;
}

export const DEFAULT_DEPTH: FamilyChartDepth = { generationsUp: 3, generationsDown: 2 };

export interface FamilyNode extends ChartNode {
  /** The number of nodes in the chart that show this person. */
  readonly occurrenceCount: number;
  readonly hasHiddenParents: boolean;
  /** False for an ancestor, whose line to the next generation is drawn. */
  readonly hasHiddenChildren: boolean;
}

export const LINK_KINDS = ['birth', 'nonBirth', 'spouse'] as const;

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
}
