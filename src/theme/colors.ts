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
  return hexColor + formatChannel(opacity * 255);
}

/** Returns the opaque colour with `ratio` of `hexColor` over `baseHexColor`, all as #RRGGBB. */
export function mixColors(hexColor: string, baseHexColor: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    return formatChannel(parseChannel(hexColor) * ratio + parseChannel(baseHexColor) * (1 - ratio));
  });
  return `#${channels.join('')}`;
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}
