import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { LINE_HEIGHT_RATIO, type CaptionLine } from '@/domain/layout/fitCaption';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';
import { SERIF_FONT_FAMILY } from '@/theme/typography';

interface CaptionTextProps {
  readonly lines: readonly CaptionLine[];
  readonly resolution: number;
  readonly nameColor?: ColorRole;
  /** The colour of the surname and the life span. */
  readonly detailColor: ColorRole;
  readonly hasSerifName?: boolean;
  readonly align?: 'left' | 'center';
}

/** The system font scale applies to the camera's initial scale instead of to this text. */
export function CaptionText({
  lines,
  resolution,
  nameColor = 'onSurface',
  detailColor,
  hasSerifName = true,
  align = 'center',
}: CaptionTextProps): ReactNode {
  const palette = usePalette();
  return lines.map(({ part, text, fontSize }, index) => (
    <Text
      key={index}
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      // The font sizes come from estimated widths, and years must never be cut.
      adjustsFontSizeToFit={part === 'lifeSpan'}
      style={[
        styles.line,
        part === 'givenName' && hasSerifName && styles.givenName,
        {
          color: palette[part === 'givenName' ? nameColor : detailColor],
          textAlign: align,
          fontSize: fontSize * resolution,
          lineHeight: fontSize * LINE_HEIGHT_RATIO * resolution,
        },
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', flexShrink: 0 },
  givenName: { fontFamily: SERIF_FONT_FAMILY },
});
