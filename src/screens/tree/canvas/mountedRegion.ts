import { createBounds, type Bounds, type Size } from '@/domain/model/geometry';

import type { CameraPose } from './cameraPose';

/** The mounted region measures this many viewports in each dimension. */
const REGION_SIZE_FACTOR = 2.4;
/** The region is renewed before an area of this many viewports leaves it. */
const LOOKAHEAD_SIZE_FACTOR = 1.5;

/** Returns the area around `pose` whose nodes and links are mounted. */
export function getMountedRegion(pose: CameraPose, viewport: Size): Bounds {
  return createBounds(pose, {
    width: (viewport.width * REGION_SIZE_FACTOR) / pose.scale,
    height: (viewport.height * REGION_SIZE_FACTOR) / pose.scale,
  });
}

/** Whether `pose` is about to show something outside the mounted region of `regionPose`. */
export function isNearRegionEdge(
  pose: CameraPose,
  regionPose: CameraPose,
  viewport: Size,
): boolean {
  'worklet';
  const marginFactor =
    (REGION_SIZE_FACTOR / regionPose.scale - LOOKAHEAD_SIZE_FACTOR / pose.scale) / 2;
  return (
    Math.abs(pose.x - regionPose.x) > viewport.width * marginFactor ||
    Math.abs(pose.y - regionPose.y) > viewport.height * marginFactor
  );
}
