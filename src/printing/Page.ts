import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import type { Bounds, Point, Size } from '@/domain/model/geometry';
import type { ShapeStyle } from '@/theme/chartStyles';

import type { Paragraph } from './text/Paragraph';

// The description of printed pages, from which both the PDF and its preview are drawn.

export interface PathShape {
  readonly kind: 'path';
  /** SVG path data that starts with an absolute command. */
  readonly path: string;
  readonly style: ShapeStyle;
}

/** One line of text. */
export interface TextShape extends Paragraph {
  readonly kind: 'text';
  /** The point of the baseline that `anchor` names. The line is rotated about it. */
  readonly origin: Point;
  readonly anchor: 'start' | 'middle';
  readonly rotationDegrees: number;
}

/** A disc with the person's photo, or else a cameo. */
export interface PortraitShape {
  readonly kind: 'portrait';
  readonly person: PrintablePerson;
  readonly center: Point;
  readonly diameter: number;
}

export type Shape = PathShape | TextShape | PortraitShape;

/** A point `p` of `shapes` is at `p * scale + offset` on the page. */
export interface Layer {
  readonly shapes: readonly Shape[];
  readonly scale: number;
  readonly offset: Point;
  /** In the coordinates of `shapes`. Only paths extend beyond it. */
  readonly clip?: Bounds;
}

export interface Page {
  readonly layers: readonly Layer[];
}

export interface PageSet {
  /** In points. */
  readonly size: Size;
  readonly pages: readonly Page[];
  /** Whether the pages are parts of one chart. */
  readonly isTiled: boolean;
  /** The page on which the preview opens. It defaults to the first. */
  readonly startPageIndex?: number;
}
