import type { Sex } from '@/domain/model/records';

import type { ColorRole } from './palettes';

/** Opacity of a colour behind an icon in the same colour. */
export const TINT_OPACITY = 0.14;
/** Opacity of a colour behind text in the same colour, which needs a contrast of 4.5:1. */
export const TEXT_TINT_OPACITY = 0.09;

export const SEX_COLOR_ROLES: Readonly<Record<Sex, ColorRole>> = {
  M: 'male',
  F: 'female',
  U: 'unknownSex',
};

/** Converts `hexColor` from #RRGGBB to #RRGGBBAA; `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
