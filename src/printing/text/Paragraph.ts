import { LIGHT_PALETTE } from '@/theme/palettes';

/** The smallest text on any page, in points. */
export const MIN_FONT_SIZE = 7;

export const PRINT_FONTS = ['regular', 'semibold', 'italic'] as const;

export type PrintFont = (typeof PRINT_FONTS)[number];

/** Text in one style. */
export interface Paragraph {
  readonly text: string;
  readonly font: PrintFont;
  readonly fontSize: number;
  readonly color: string;
}

const STYLES = {
  heading: { font: 'semibold', fontSize: 13, color: LIGHT_PALETTE.primary },
  name: { font: 'semibold', fontSize: 11, color: LIGHT_PALETTE.onSurface },
  body: { font: 'regular', fontSize: 10, color: LIGHT_PALETTE.onSurface },
  detail: { font: 'regular', fontSize: 9, color: LIGHT_PALETTE.onSurfaceVariant },
  aside: { font: 'italic', fontSize: 9, color: LIGHT_PALETTE.onSurfaceVariant },
  accent: { font: 'italic', fontSize: 9, color: LIGHT_PALETTE.primary },
} as const satisfies Record<string, Omit<Paragraph, 'text'>>;

export function createParagraph(
  style: keyof typeof STYLES,
  text: string | null | undefined,
  fontSize: number = STYLES[style].fontSize,
): Paragraph {
  return { ...STYLES[style], text: text ?? '', fontSize };
}
