import type { LinkKind } from '@/domain/layout/familyChart/FamilyChart';
import type { FanNode } from '@/domain/layout/fanChart/FanChart';

import type { ColorRole, Palette } from './palettes';

// The screen and the printed page draw charts with the same values.

export const NODE_RADIUS = 12;
/** The opacity of the sex colour at the top and the bottom of a node. */
export const NODE_TINT_OPACITIES = { top: 0.24, bottom: 0.07 };
export const FOCUS_OUTLINE_WIDTH = 4;
export const FOCUS_OUTLINE_OFFSET = 3;

/** The opacity of a fan's first ring. It falls by one step in each further ring. */
export const FAN_SWATCH_OPACITY = 0.46;
const FAN_OPACITY_STEP = 0.06;
const MIN_FAN_OPACITY = 0.24;

const DOTTED_STROKE = { strokeDasharray: '0.5 4', strokeLinecap: 'round' } as const;

/** A type alias, unlike an interface, is assignable to a record of SVG attributes. */
type ShapeStyle = {
  readonly fill: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
  readonly strokeLinecap?: 'round';
};

export function getLinkStyle(kind: LinkKind, palette: Palette): ShapeStyle {
  const solidStyle = { fill: 'none', stroke: palette.outline, strokeWidth: 1.75 };
  switch (kind) {
    case 'birth':
      return solidStyle;
    case 'nonBirth':
      return { ...solidStyle, ...DOTTED_STROKE };
    case 'spouse':
      return { fill: 'none', stroke: palette.primary, strokeWidth: 2, strokeDasharray: '3 2' };
  }
}

/** The focus person has a thick outline, and a parent other than by birth a dotted one. */
export function getFanSegmentStyle(
  { generation, relation }: FanNode,
  color: ColorRole | undefined,
  palette: Palette,
): ShapeStyle {
  const ringOpacity = FAN_SWATCH_OPACITY - FAN_OPACITY_STEP * Math.max(generation - 1, 0);
  const fillStyle = color
    ? { fill: palette[color], fillOpacity: Math.max(ringOpacity, MIN_FAN_OPACITY) }
    : { fill: relation ? palette.surfaceVariant : palette.surface };
  if (!relation) return { ...fillStyle, stroke: palette.primary, strokeWidth: 3 };
  if (relation.pedigree === 'birth') return fillStyle;
  return { ...fillStyle, ...DOTTED_STROKE, stroke: palette.onSurfaceVariant, strokeWidth: 1.5 };
}

export function getFanGapStyle(palette: Palette): ShapeStyle {
  return { fill: palette.navigationBar };
}
