import type { MapPose } from './projection';
import {
  containsPoint,
  createBounds,
  expandBounds,
  intersectsBounds,
  type Bounds,
  type Point,
  type Size,
} from '../../model/geometry';
import { estimateTextWidth } from '../fitText';

// Lengths are in screen points.
export const PIN_LABEL_FONT_SIZE = 13;
export const TOWN_LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 18;
export const MAX_LABEL_WIDTH = 132;
/** Between a pin's edge and its label. */
export const LABEL_GAP = 7;
/** The serif of the pins' labels is wider than `estimateTextWidth` assumes. */
const TEXT_WIDTH_RATIO = 1.1;
/** Keeps the towns sparse, since they are only for orientation. */
const TOWN_CLEARANCE = 22;
const TOWN_CLEARANCE_FROM_PINS = 6;

/** In order of preference. */
const LABEL_SIDES = ['right', 'left', 'below', 'above'] as const;

export type LabelSide = (typeof LABEL_SIDES)[number];

export interface NamedPoint {
  readonly point: Point;
  readonly name: string;
}

export interface MapPin extends NamedPoint {
  readonly key: string;
  /** A count or a stop's number. */
  readonly text: string;
  readonly diameter: number;
  readonly isApproximate: boolean;
}

interface MapLabels {
  /** For each pin; null where its name has no space. */
  readonly sides: readonly (LabelSide | null)[];
  /** The towns whose names have space. */
  readonly towns: readonly NamedPoint[];
}

/** Finds space for the names of `pins` and then of `towns`. Earlier items take precedence. */
export function layOutLabels(
  pins: readonly MapPin[],
  towns: readonly NamedPoint[],
  pose: MapPose,
  viewport: Size,
): MapLabels {
  const visibleBounds = createBounds({ x: 0, y: 0 }, viewport);
  const convertToScreen = ({ x, y }: Point): Point => ({
    x: (x - pose.x) * pose.scale,
    y: (y - pose.y) * pose.scale,
  });
  const occupiedBoxes = pins.map(({ point, diameter }) =>
    createBounds(convertToScreen(point), { width: diameter, height: diameter }),
  );
  const isFree = (box: Bounds): boolean =>
    !occupiedBoxes.some((other) => intersectsBounds(box, other));
  // A label may leave the viewport only together with its pin.
  const isCutOff = (box: Bounds, anchor: Point): boolean =>
    containsPoint(visibleBounds, anchor) &&
    !(
      containsPoint(visibleBounds, { x: box.left, y: box.top }) &&
      containsPoint(visibleBounds, { x: box.right, y: box.bottom })
    );

  function choosePinSide({ point, name, diameter }: MapPin): LabelSide | null {
    const anchor = convertToScreen(point);
    const width = measureLabel(name, PIN_LABEL_FONT_SIZE);
    const offsetX = diameter / 2 + LABEL_GAP + width / 2;
    const offsetY = diameter / 2 + 1 + LABEL_HEIGHT / 2;
    const centers = {
      right: { x: anchor.x + offsetX, y: anchor.y },
      left: { x: anchor.x - offsetX, y: anchor.y },
      below: { x: anchor.x, y: anchor.y + offsetY },
      above: { x: anchor.x, y: anchor.y - offsetY },
    };
    for (const side of LABEL_SIDES) {
      const box = createBounds(centers[side], { width, height: LABEL_HEIGHT });
      if (isCutOff(box, anchor) || !isFree(box)) continue;
      occupiedBoxes.push(box);
      return side;
    }
    return null;
  }

  function reserveTownLabel({ point, name }: NamedPoint): boolean {
    const anchor = convertToScreen(point);
    const width = LABEL_GAP + measureLabel(name, TOWN_LABEL_FONT_SIZE);
    const box = createBounds(
      { x: anchor.x + width / 2, y: anchor.y },
      { width, height: LABEL_HEIGHT },
    );
    if (isCutOff(box, anchor) || !isFree(expandBounds(box, TOWN_CLEARANCE_FROM_PINS))) return false;
    occupiedBoxes.push(expandBounds(box, TOWN_CLEARANCE));
    return true;
  }

  const sides = pins.map(choosePinSide);
  return { sides, towns: towns.filter(reserveTownLabel) };
}

function measureLabel(name: string, fontSize: number): number {
  return Math.min(estimateTextWidth(name) * fontSize * TEXT_WIDTH_RATIO, MAX_LABEL_WIDTH);
}
