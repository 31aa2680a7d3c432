import { clamp } from 'react-native-reanimated';

import {
  containsPoint,
  createBounds,
  getCenter,
  getSize,
  type Bounds,
  type Point,
  type Size,
} from '@/domain/model/geometry';

export const MIN_SCALE = 0.3;
export const MAX_SCALE = 3;

const FIT_MARGIN = 10;
/** Fitting enlarges a small chart only this far. */
const MAX_FIT_SCALE = 2;

/** The focus node may leave the middle by this fraction of the height, to show more rows. */
const MAX_FOCUS_SHIFT = 0.12;
/** The distance that the focus node's centre keeps from the bottom inset, in chart units. */
const FOCUS_CLEARANCE = 72;

/** The point that appears in the middle of the viewport, and the scale. */
export interface CameraPose extends Point {
  readonly scale: number;
}

export interface Viewport extends Size {
  /** The height of the controls that cover the bottom edge. */
  readonly bottomInset: number;
}

function clampScale(scale: number): number {
  'worklet';
  return clamp(scale, MIN_SCALE, MAX_SCALE);
}

/** Returns the point that appears at `viewportPoint`. */
export function convertFromViewport(viewportPoint: Point, pose: CameraPose, viewport: Size): Point {
  'worklet';
  return {
    x: pose.x + (viewportPoint.x - viewport.width / 2) / pose.scale,
    y: pose.y + (viewportPoint.y - viewport.height / 2) / pose.scale,
  };
}

/** Changes the scale to `targetScale`, within its limits, so that `focalPoint` stays in place. */
export function zoomPose(pose: CameraPose, targetScale: number, focalPoint: Point): CameraPose {
  'worklet';
  const scale = clampScale(targetScale);
  return {
    x: focalPoint.x + ((pose.x - focalPoint.x) * pose.scale) / scale,
    y: focalPoint.y + ((pose.y - focalPoint.y) * pose.scale) / scale,
    scale,
  };
}

/** Zooms about `focusPoint` while it is visible, and otherwise about the middle of `viewport`. */
export function zoomPoseAtFocus(
  pose: CameraPose,
  targetScale: number,
  focusPoint: Point,
  viewport: Size,
): CameraPose {
  const visibleSize = { width: viewport.width / pose.scale, height: viewport.height / pose.scale };
  const isFocusVisible = containsPoint(createBounds(pose, visibleSize), focusPoint);
  return zoomPose(pose, targetScale, isFocusVisible ? focusPoint : pose);
}

/** Shows all of `bounds`, or the part around the origin if they are too wide for `MIN_SCALE`. */
export function getFittingPose(bounds: Bounds, viewport: Viewport): CameraPose {
  const size = getSize(bounds);
  const center = getCenter(bounds);
  const widthScale = (viewport.width - 2 * FIT_MARGIN) / size.width;
  const heightScale = (viewport.height - viewport.bottomInset - 2 * FIT_MARGIN) / size.height;
  const scale = clampScale(Math.min(widthScale, heightScale, MAX_FIT_SCALE));
  const hiddenWidth = Math.max(size.width * (1 - widthScale / scale), 0);
  return {
    x: clamp(0, center.x - hiddenWidth / 2, center.x + hiddenWidth / 2),
    y: center.y + viewport.bottomInset / 2 / scale,
    scale,
  };
}

/** Centres the origin at `scale`, with a small vertical shift that shows more of `bounds`. */
export function getFocusPose(bounds: Bounds, viewport: Viewport, scale: number): CameraPose {
  const centeredY = getCenter(bounds).y + viewport.bottomInset / 2 / scale;
  const topAlignedY = bounds.top + (viewport.height / 2 - 2 * FIT_MARGIN) / scale;
  const maxShift = (MAX_FOCUS_SHIFT * viewport.height) / scale;
  const shiftedY = clamp(Math.min(centeredY, topAlignedY), -maxShift, maxShift);
  const minY = FOCUS_CLEARANCE - (viewport.height / 2 - viewport.bottomInset) / scale;
  return { x: 0, y: Math.max(shiftedY, minY), scale };
}
