import type { LinkKind } from '@/domain/layout/familyChart/FamilyChart';
import type { FanNode } from '@/domain/layout/fanChart/FanChart';
import type { Sex } from '@/domain/model/records';

import { mixColors, SEX_COLOR_ROLES } from './colors';
import type { ColorRole, Palette } from './palettes';

// The screen and the printed page draw charts with the same values.

export const NODE_RADIUS = 12;
export const FOCUS_OUTLINE_WIDTH = 4;
export const FOCUS_OUTLINE_OFFSET = 2;

const TINT_ROLES: Readonly<Record<Sex, ColorRole>> = {
  M: 'maleTint',
  F: 'femaleTint',
  U: 'unknownSexTint',
};
const MARRIED_IN_BORDER_RATIO = 0.55;

/** The opacity of a fan's first ring. It falls by one step in each further ring. */
export const FAN_SWATCH_OPACITY = 0.46;
const FAN_OPACITY_STEP = 0.06;
const MIN_FAN_OPACITY = 0.24;

const DOTTED_STROKE = { strokeDasharray: '0.5 4', strokeLinecap: 'round' } as const;

/** A type alias, unlike an interface, is assignable to a record of SVG attributes. */
export type ShapeStyle = {
  readonly fill: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
  readonly strokeLinecap?: 'round';
};

interface NodeColors {
  readonly border: string;
  /** The start and the end of a gradient. */
  readonly fill: readonly [string, string];
}

/** A node has a tint that fades to the surface. Someone who married in has only a faint border. */
export function getNodeColors(sex: Sex, palette: Palette, isMarriedIn = false): NodeColors {
  const color = palette[SEX_COLOR_ROLES[sex]];
  const { background, surface } = palette;
  return isMarriedIn
    ? {
        border: mixColors(color, background, MARRIED_IN_BORDER_RATIO),
        fill: [background, background],
      }
    : { border: color, fill: [palette[TINT_ROLES[sex]], surface] };
}

export function getLinkStyle(kind: LinkKind, palette: Palette): ShapeStyle {
  const solidStyle = { fill: 'none', stroke: palette.outline, strokeWidth: 1.75 };
  switch (kind) {
    case 'birth':
      return solidStyle;
    case 'nonBirth':
      return { ...solidStyle, ...DOTTED_STROKE };
    case 'spouse':
      return { fill: 'none', stroke: palette.goldLine, strokeWidth: 1.75, strokeDasharray: '3 2' };
    case 'homePath':
      return { fill: 'none', stroke: palette.goldLine, strokeWidth: 3.5 };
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
  if (!relation) return { ...fillStyle, stroke: palette.goldLine, strokeWidth: 3 };
  if (relation.pedigree === 'birth') return fillStyle;
  return { ...fillStyle, ...DOTTED_STROKE, stroke: palette.onSurfaceVariant, strokeWidth: 1.5 };
}

export function getFanGapStyle(palette: Palette): ShapeStyle {
  return { fill: palette.navigationBar };
}
