import { expandBounds, getSize, ORIGIN, type Bounds, type Size } from '@/domain/model/geometry';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import type { Layer, Shape } from '../Page';
import type { PrintContent } from '../PrintDocument';
import { drawBox, drawDiamond } from '../shapes';
import { drawFooter } from './drawFooter';
import { drawHeading, type HeadingKind } from './drawHeading';

/** Beyond the edge that office printers leave blank. */
const OUTER_RULE_INSET = 19;
const INNER_RULE_INSET = 25;
const CORNER_DIAMOND_RADIUS = 7;
const MARGIN = 38;
const BODY_SIDE_MARGIN = 31;

interface FrameOptions {
  readonly size: Size;
  readonly headingKind: HeadingKind;
  /** Such as "Page 2 of 5". It takes one line. */
  readonly pageLabel?: string;
  /** Enlarges the frame and its text, for large paper. */
  readonly scale?: number;
}

export interface Frame {
  readonly layer: Layer;
  /** The space for the body, in points. A long heading can make its height negative. */
  readonly area: Bounds;
}

/** Draws everything on a page but its body: the gold rules, the heading and the footer. */
export function drawFrame(
  content: PrintContent,
  { size, headingKind, pageLabel, scale = 1 }: FrameOptions,
): Frame {
  const page = { left: 0, top: 0, right: size.width / scale, bottom: size.height / scale };
  const textArea = expandBounds(page, -MARGIN);
  const heading = drawHeading(content.heading, headingKind, textArea);
  const footer = drawFooter(content, pageLabel, textArea);
  const shapes = [...drawRules(page), ...heading.shapes, ...footer.shapes];
  return {
    layer: { shapes, scale, offset: ORIGIN },
    area: {
      left: BODY_SIDE_MARGIN * scale,
      top: heading.bounds.bottom * scale,
      right: size.width - BODY_SIDE_MARGIN * scale,
      bottom: footer.bounds.top * scale,
    },
  };
}

/** Returns the scale at which `bounds` fills the area of `frame`. */
export function getFittingScale(frame: Frame, bounds: Bounds): number {
  const areaSize = getSize(frame.area);
  const { width, height } = getSize(bounds);
  return Math.min(areaSize.width / width, areaSize.height / height);
}

function drawRules(page: Bounds): Shape[] {
  const ruleStyle = { fill: 'none', stroke: palette.goldLine };
  const inner = expandBounds(page, -INNER_RULE_INSET);
  const corners = [inner.left, inner.right].flatMap((x) =>
    [inner.top, inner.bottom].map((y) => ({ x, y })),
  );
  return [
    drawBox(expandBounds(page, -OUTER_RULE_INSET), 0, { ...ruleStyle, strokeWidth: 1.8 }),
    drawBox(inner, 0, { ...ruleStyle, strokeWidth: 0.5 }),
    ...corners.map((corner) =>
      drawDiamond(corner, CORNER_DIAMOND_RADIUS, { fill: palette.goldLine }),
    ),
  ];
}
