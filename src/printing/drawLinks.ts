import { createRoundedPath } from '@/domain/layout/createRoundedPath';
import type { FamilyLink } from '@/domain/layout/familyChart/FamilyChart';
import { enclosePoints, expandBounds } from '@/domain/model/geometry';
import { getLinkStyle } from '@/theme/chartStyles';
import { LIGHT_PALETTE } from '@/theme/palettes';

import type { Figure } from './PrintDocument';
import { drawPath } from './shapes';

const STROKE_WIDTH = 1.2;

export function drawLinks(links: readonly Pick<FamilyLink, 'kind' | 'points'>[]): Figure[] {
  return links.map(({ kind, points }) => {
    const style = { ...getLinkStyle(kind, LIGHT_PALETTE), strokeWidth: STROKE_WIDTH };
    return {
      bounds: expandBounds(enclosePoints(points), STROKE_WIDTH / 2),
      shapes: [drawPath(createRoundedPath(points), style)],
    };
  });
}
