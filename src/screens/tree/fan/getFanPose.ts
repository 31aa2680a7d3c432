import { getFittingPose, type CameraPose } from '@/components/canvas/cameraPose';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import { getMinCaptionScale } from '@/domain/layout/fanChart/fitFanCaption';
import { encloseBounds, type Size } from '@/domain/model/geometry';

/** Below this scale, larger names are worth more than the unknown part of the fan. */
const LEGIBLE_SCALE = 0.7;
/** The rings up to this generation always show names in the start pose. */
const LAST_NAMED_GENERATION = 4;

/** Shows the whole fan, or else its known ancestors, or else its nearest generations. */
export function getFanPose({ bounds, nodes }: FanChart, viewport: Size): CameraPose {
  const wholePose = getFittingPose(bounds, viewport);
  if (wholePose.scale >= LEGIBLE_SCALE) return wholePose;
  const knownPose = getFittingPose(encloseBounds(nodes.map((node) => node.bounds)), viewport);
  const minScales = nodes
    .filter((node) => node.generation <= LAST_NAMED_GENERATION)
    .map((node) => getMinCaptionScale(node.labelBox));
  return {
    ...knownPose,
    scale: Math.max(Math.min(knownPose.scale, LEGIBLE_SCALE), ...minScales),
  };
}
