import { NODE_SIZE, type FamilyNode } from './FamilyChart';
import { createBounds, type Bounds, type Point } from '../../model/geometry';

const PORTRAIT_SIZE = 46;
const MARRIED_IN_PORTRAIT_SIZE = 37;
/** How far a portrait of either size extends into the box. */
export const PORTRAIT_INSET = 21;
/** The distance from a node's centre to the top of its portrait, where the link from above ends. */
export const PORTRAIT_TOP_DISTANCE = NODE_SIZE.height / 2 + PORTRAIT_SIZE - PORTRAIT_INSET;

export const TAG_HEIGHT = 15;
const TAG_GAP = 2;
/** How far the first tag extends into the box. */
const TAG_INSET = 3;

export function getPortraitBounds({
  center,
  isMarriedIn,
}: Pick<FamilyNode, 'center' | 'isMarriedIn'>): Bounds {
  const size = isMarriedIn ? MARRIED_IN_PORTRAIT_SIZE : PORTRAIT_SIZE;
  const bottom = center.y - NODE_SIZE.height / 2 + PORTRAIT_INSET;
  return createBounds({ x: center.x, y: bottom - size / 2 }, { width: size, height: size });
}

export function getTagCenter(nodeCenter: Point, tagIndex: number): Point {
  return { x: nodeCenter.x, y: nodeCenter.y + getBottomDistance(tagIndex + 1) - TAG_HEIGHT / 2 };
}

/** Returns the distance from a node's centre to the bottom of the last of `tagCount` tags. */
export function getBottomDistance(tagCount: number): number {
  const tagsHeight = tagCount * (TAG_HEIGHT + TAG_GAP) - TAG_GAP - TAG_INSET;
  return NODE_SIZE.height / 2 + Math.max(tagsHeight, 0);
}

/** Encloses the box, the portrait and the tags. */
export function getNodeBounds({ center, tags }: FamilyNode): Bounds {
  return {
    ...createBounds(center, NODE_SIZE),
    top: center.y - PORTRAIT_TOP_DISTANCE,
    bottom: center.y + getBottomDistance(tags.length),
  };
}
