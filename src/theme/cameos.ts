import type { Sex } from '@/domain/model/records';

import { mixColors, SEX_COLOR_ROLES } from './colors';
import type { Palette } from './palettes';

// The screen and the printed page draw the same cameo for a person without a photo.

/** The side of the square in which the paths are drawn. It is clipped to a circle. */
export const CAMEO_SIZE = 100;

/** SVG path data of a bust in profile. */
export const CAMEO_PATHS: Readonly<Record<Sex, string>> = {
  M: 'M12 100C14 88 23 81 33 76L36.5 70.5C38 68 38 65.5 36.5 63C31 58 27.5 50 27.5 41C27.5 26 37 16.5 51 16C59 15.5 66 17.5 70 22C72 24.5 70.5 28 67.5 29.5C68.5 33 69.5 37 69.5 40C69.5 41.5 68.5 42.5 68.8 44L73.2 51.5C73.8 53 72 54 69.6 54.6L70.4 57.6L68.8 59L69.8 60.6C69.3 62 68.2 62.5 68.2 63.8C69 67.5 67.5 70 64 70C62 70 60 69.8 58.8 70.3L57.5 75L60.5 77L60.8 81C68 86 73 92 75 100Z',
  F: 'M17 100C19 90 28 84 37 79C41 75.5 42.5 69 41 63.5C36.5 61.5 33 58 31 53.5C23 56.5 16 51 16 43.5C16 36.5 22.5 31.5 29.5 33.5C32.5 23.5 41 17.5 51.5 17.5C60 17.5 67 21.5 69 27C69.8 29.5 68.8 31.5 67.5 32.5C68.3 35 68.8 38 68.6 40.5C68.5 42 67.9 43 68.3 44.5L71.8 51C72.3 52.5 70.8 53.4 68.9 54L69.8 56.8L68.2 58.2L69.2 59.8C68.8 61.2 67.4 61.6 67.3 62.8C67.8 66 66.5 68 63.5 68C61 68 58.5 67.3 56.8 68.2C54.8 71.5 54.3 77 55.5 81C63 86 70.5 92 73 100Z',
  U: 'M15 100C17 89 26 83 35 78C39 74.5 40.5 68.5 38.5 63.5C32.5 58.5 29 51 29 42C29 28 38 19 50.5 19C61 19 68 27 69 39.5C69.1 41.5 68.2 42.8 68.5 44.2L72.4 51.2C73 52.7 71.4 53.7 69.2 54.3L70 57.2L68.5 58.6L69.4 60.2C69 61.6 67.8 62 67.7 63.3C68.3 66.7 67 69 63.7 69C61.5 69 59.2 68.5 57.8 69.2C56.2 72.5 56 77 57.2 80.5C65 85.5 72 92 74 100Z',
};

const FIGURE_COLOR_RATIO = 0.72;
const BACKGROUND_COLOR_RATIO = 0.16;

interface CameoColors {
  readonly figure: string;
  readonly background: string;
}

export function getCameoColors(sex: Sex, palette: Palette): CameoColors {
  const color = palette[SEX_COLOR_ROLES[sex]];
  return {
    figure: mixColors(color, palette.surface, FIGURE_COLOR_RATIO),
    background: mixColors(color, palette.surface, BACKGROUND_COLOR_RATIO),
  };
}
