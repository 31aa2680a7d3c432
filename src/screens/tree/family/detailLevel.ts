import { MAX_SCALE } from '@/components/canvas/cameraPose';

/**
 * How much a node shows: the first word of its given name, its given name, its name and years, or
 * also its birthplace.
 */
export type DetailLevel = 'overview' | 'compact' | 'standard' | 'full';

export const MIN_COMPACT_SCALE = 0.5;
export const MIN_STANDARD_SCALE = 0.6;
const MIN_FULL_SCALE = 1.6;

/** The full level has smaller text, so a larger `fontScale` postpones it. */
export function getDetailLevel(scale: number, fontScale: number): DetailLevel {
  if (scale < MIN_COMPACT_SCALE) return 'overview';
  if (scale < MIN_STANDARD_SCALE) return 'compact';
  return scale < Math.min(MIN_FULL_SCALE * fontScale, MAX_SCALE) ? 'standard' : 'full';
}

export function showsOnlyGivenName(detailLevel: DetailLevel): boolean {
  return detailLevel === 'overview' || detailLevel === 'compact';
}
