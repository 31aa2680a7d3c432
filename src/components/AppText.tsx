import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';
import { SOFT_HYPHEN } from '@/i18n/createHyphenator';
import { getActiveLanguage, getActiveLocale } from '@/i18n/i18n';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

/** The average width of a letter, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.5;
/** A word is hyphenated if it may be wider than this share of the window. */
const MAX_WORD_WIDTH_RATIO = 0.5;

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  body: 'onSurfaceVariant',
  caption: 'caption',
  sectionTitle: 'primary',
};

/** Large type grows less than body text, so that it keeps its rank and its words stay whole. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.7,
};

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  readonly align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'onSurface',
  align = 'left',
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const scaledWindowWidth = useScaledWindowWidth();
  // Soft hyphens would be copied with a selection.
  const content =
    typeof children === 'string' && !textProps.selectable
      ? hyphenateLongWords(children, variant, scaledWindowWidth)
      : children;
  const hasSoftHyphen = typeof content === 'string' && content.includes(SOFT_HYPHEN);

  return (
    <Text
      accessibilityLanguage={getActiveLanguage()}
      // With 'none', Android ignores soft hyphens. With 'normal', it would also hyphenate names.
      android_hyphenationFrequency={hasSoftHyphen ? 'normal' : 'none'}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    >
      {content}
    </Text>
  );
}

function hyphenateLongWords(text: string, variant: TextVariant, scaledWindowWidth: number): string {
  // Type that is larger than a row title has the whole width of the screen.
  const fontSize = Math.min(TEXT_STYLES[variant].fontSize, TEXT_STYLES.rowTitle.fontSize);
  const maxWordWidth = scaledWindowWidth * MAX_WORD_WIDTH_RATIO;
  const minWordLength = maxWordWidth / (fontSize * LETTER_WIDTH_RATIO);
  return getActiveLocale().hyphenate?.(text, minWordLength) ?? text;
}
