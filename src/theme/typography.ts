import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import type { TextStyle } from 'react-native';

import { SERIF_FONT_FAMILIES } from './fontFamilies';

export const SERIF_FONT_FAMILY = SERIF_FONT_FAMILIES.semibold;
const SERIF_ITALIC_FONT_FAMILY = SERIF_FONT_FAMILIES.italic;

export const BUNDLED_FONTS = {
  [SERIF_FONT_FAMILIES.regular]: SourceSerif4_400Regular,
  [SERIF_FONT_FAMILY]: SourceSerif4_600SemiBold,
  [SERIF_ITALIC_FONT_FAMILY]: SourceSerif4_400Regular_Italic,
};

export const TEXT_STYLES = {
  display: { fontFamily: SERIF_FONT_FAMILY, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: SERIF_FONT_FAMILY, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: SERIF_FONT_FAMILY, fontSize: 20, lineHeight: 27 },
  figure: { fontFamily: SERIF_FONT_FAMILY, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 21 },
  quote: { fontFamily: SERIF_ITALIC_FONT_FAMILY, fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  smallLabel: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  sectionTitle: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
