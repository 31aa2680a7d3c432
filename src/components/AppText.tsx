import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  body: 'onSurfaceVariant',
  caption: 'caption',
  sectionTitle: 'primary',
};

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  readonly align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_CONTROL_FONT_SCALE : undefined}
      style={[TEXT_STYLES[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
