/** The names under which the app registers, and a PDF embeds, the faces of Source Serif 4. */
export const SERIF_FONT_FAMILIES = {
  regular: 'SourceSerif4-Regular',
  semibold: 'SourceSerif4-SemiBold',
  italic: 'SourceSerif4-Italic',
} as const;
