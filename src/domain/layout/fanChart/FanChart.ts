import type { Bounds, Point, Size } from '../../model/geometry';
import type { Ancestor } from '../ancestors/collectAncestors';
import type { Chart, ChartNode } from '../Chart';

export const FAN_GENERATION_COUNTS = [3, 4, 5, 6, 7] as const;

export type FanGenerationCount = (typeof FAN_GENERATION_COUNTS)[number];

export const DEFAULT_FAN_GENERATION_COUNT: FanGenerationCount = 4;

/** Angles are in radians, clockwise from the top. */
export interface Sector {
  readonly innerRadius: number;
  readonly outerRadius: number;
  readonly startAngle: number;
  readonly endAngle: number;
}

/** The area of one ancestor, known or not. */
export interface FanSegment {
  /** The Ahnentafel number: 1 for the focus person, 2n and 2n + 1 for the parents of n. */
  readonly id: number;
  /** 0 for the focus person. */
  readonly generation: number;
  readonly sector: Sector;
  /** SVG path data. */
  readonly path: string;
  readonly bounds: Bounds;
  /** The segment turned about the origin to point up, where its bounds are the tightest. */
  readonly uprightShape: UprightShape;
  /** The grandparent's line, from 0 to 3. A parent is in their father's, the focus person in none. */
  readonly lineIndex: number | null;
  readonly center: Point;
  readonly labelBox: LabelBox;
}

interface UprightShape {
  /** SVG path data. */
  readonly path: string;
  readonly bounds: Bounds;
  /** The clockwise rotation about the origin that returns the shape to its position. */
  readonly rotationDegrees: number;
}

/** A rectangle inside a segment, around its `center`. */
interface LabelBox extends Size {
  /** Clockwise, from -90 to 90, so that no text is upside down. */
  readonly rotationDegrees: number;
}

export type FanNode = FanSegment & ChartNode & Ancestor;

export interface FanChart extends Chart<FanNode> {
  readonly kind: 'fan';
  readonly generationCount: FanGenerationCount;
  /** The segments of unknown ancestors. */
  readonly gaps: readonly FanSegment[];
  /** The people inside the outer ring with a parent who is not drawn: each once, nearest first. */
  readonly lineEnds: readonly FanNode[];
}
