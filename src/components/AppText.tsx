import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { getActiveLanguage } from '@/i18n/i18n';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

const SOFT_HYPHEN = '\u00ad';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  body: 'onSurfaceVariant',
  caption: 'caption',
  sectionTitle: 'primary',
};

/** Large type grows less than body text, so that it keeps its rank and its words stay whole. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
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
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const { children } = textProps;
  const hasSoftHyphen = typeof children === 'string' && children.includes(SOFT_HYPHEN);

  return (
    <Text
      accessibilityLanguage={getActiveLanguage()}
      // With 'none', Android ignores soft hyphens. With 'normal', it would also hyphenate names.
      android_hyphenationFrequency={hasSoftHyphen ? 'normal' : 'none'}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
