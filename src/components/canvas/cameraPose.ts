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

/** The distance from the viewport's edge at which an anchor's item is whole, in chart units. */
const ANCHOR_MARGIN = 64;

/** The point that appears in the middle of the viewport, and the scale. */
export interface CameraPose extends Point {
  readonly scale: number;
}

function clampScale(scale: number, minScale: number): number {
  'worklet';
  return clamp(scale, minScale, MAX_SCALE);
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
export function zoomPose(
  pose: CameraPose,
  targetScale: number,
  focalPoint: Point,
  minScale: number,
): CameraPose {
  'worklet';
  const scale = clampScale(targetScale, minScale);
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
  return zoomPose(pose, targetScale, isFocusVisible ? focusPoint : pose, MIN_SCALE);
}

/** Returns `pose` if it shows one of `anchors`, and otherwise the nearest pose that does. */
export function getRestingPose(
  pose: CameraPose,
  anchors: readonly Point[],
  viewport: Size,
): CameraPose {
  'worklet';
  const rangeX = Math.max(viewport.width / 2 / pose.scale - ANCHOR_MARGIN, 0);
  const rangeY = Math.max(viewport.height / 2 / pose.scale - ANCHOR_MARGIN, 0);
  let restingPose = pose;
  let minDistance = Infinity;
  for (const anchor of anchors) {
    const x = clamp(pose.x, anchor.x - rangeX, anchor.x + rangeX);
    const y = clamp(pose.y, anchor.y - rangeY, anchor.y + rangeY);
    const distance = Math.abs(x - pose.x) + Math.abs(y - pose.y);
    if (distance < minDistance) {
      minDistance = distance;
      restingPose = { x, y, scale: pose.scale };
    }
  }
  return restingPose;
}

/** Shows all of `bounds`, or the part around the origin if they are too wide for `MIN_SCALE`. */
export function getFittingPose(bounds: Bounds, viewport: Size): CameraPose {
  const size = getSize(bounds);
  const center = getCenter(bounds);
  const widthScale = (viewport.width - 2 * FIT_MARGIN) / size.width;
  const heightScale = (viewport.height - 2 * FIT_MARGIN) / size.height;
  const scale = clampScale(Math.min(widthScale, heightScale, MAX_FIT_SCALE), MIN_SCALE);
  const hiddenWidth = Math.max(size.width * (1 - widthScale / scale), 0);
  return {
    x: clamp(0, center.x - hiddenWidth / 2, center.x + hiddenWidth / 2),
    y: center.y,
    scale,
  };
}

/** Centres the origin at `scale`, shifted vertically as far as that shows more of `bounds`. */
export function getFocusPose(bounds: Bounds, viewport: Size, scale: number): CameraPose {
  const visibleHeight = (viewport.height - 2 * FIT_MARGIN) / scale;
  const hiddenHeight = Math.max(getSize(bounds).height - visibleHeight, 0);
  const centerY = getCenter(bounds).y;
  return { x: 0, y: clamp(0, centerY - hiddenHeight / 2, centerY + hiddenHeight / 2), scale };
}
