import { getFocusPose, type CameraPose } from '@/components/canvas/cameraPose';
import { getCenter, type Bounds, type Size } from '@/domain/model/geometry';

/** Three generations with their margins. */
const OVERVIEW_SIZE: Size = { width: 388, height: 616 };
const MIN_READABLE_SCALE = 0.8;
const LEFT_MARGIN = 12;

/** Shows the focus person at the left edge, and three generations wherever they stay readable. */
export function getPedigreePose(
  bounds: Bounds,
  viewport: Size,
  requestedScale: number,
): CameraPose {
  const overviewScale = Math.max(
    Math.min(viewport.width / OVERVIEW_SIZE.width, viewport.height / OVERVIEW_SIZE.height),
    MIN_READABLE_SCALE,
  );
  // A scale above 1 comes from the font scale or from the user's zoom.
  const scale = requestedScale > 1 ? requestedScale : Math.min(requestedScale, overviewScale);
  const leftAlignedX = bounds.left - LEFT_MARGIN + viewport.width / 2 / scale;
  return {
    ...getFocusPose(bounds, viewport, scale),
    x: Math.min(leftAlignedX, getCenter(bounds).x),
  };
}
