import { createBounds, type Bounds, type Size } from '@/domain/model/geometry';

import type { CameraPose } from './cameraPose';

export interface RegionFactors {
  /** The mounted region measures this many viewports in each dimension. */
  readonly size: number;
  /** The region is renewed before an area of this many viewports leaves it. */
  readonly lookahead: number;
}

export const CHART_REGION_FACTORS: RegionFactors = { size: 2.4, lookahead: 1.5 };
/** For a chart's first render, which its surroundings follow. */
export const VISIBLE_REGION_FACTORS: RegionFactors = { size: 1, lookahead: 1 };

/** Returns the area around `pose` whose nodes and links are mounted. */
export function getMountedRegion(
  pose: CameraPose,
  viewport: Size,
  factors = CHART_REGION_FACTORS,
): Bounds {
  return createBounds(pose, {
    width: (viewport.width * factors.size) / pose.scale,
    height: (viewport.height * factors.size) / pose.scale,
  });
}

/** Whether `pose` is about to show something outside the mounted region of `regionPose`. */
export function isNearRegionEdge(
  pose: CameraPose,
  regionPose: CameraPose,
  viewport: Size,
  factors: RegionFactors,
): boolean {
  'worklet';
  const marginFactor = (factors.size / regionPose.scale - factors.lookahead / pose.scale) / 2;
  return (
    Math.abs(pose.x - regionPose.x) > viewport.width * marginFactor ||
    Math.abs(pose.y - regionPose.y) > viewport.height * marginFactor
  );
}
