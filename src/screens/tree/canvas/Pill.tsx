import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { TAG_HEIGHT } from '@/domain/layout/familyChart/nodeGeometry';
import { usePalette } from '@/theme/themes';

const FONT_SIZE = 10;
const PADDING = 6;

interface PillProps {
  readonly text: string;
  readonly resolution?: number;
  readonly isGold?: boolean;
  readonly hasBorder?: boolean;
}

/** A word or a number on the edge of a node. */
export function Pill({
  text,
  resolution = 1,
  isGold = false,
  hasBorder = false,
}: PillProps): ReactNode {
  const palette = usePalette();
  const pillStyle = {
    height: TAG_HEIGHT * resolution,
    paddingHorizontal: PADDING * resolution,
    borderRadius: (TAG_HEIGHT / 2) * resolution,
    borderWidth: hasBorder ? resolution : 0,
    borderColor: palette.goldLine,
    backgroundColor: isGold ? palette.gold : palette.primaryContainer,
  };
  const textStyle = {
    color: isGold ? palette.onGold : palette.primary,
    fontSize: FONT_SIZE * resolution,
  };
  return (
    <View aria-hidden style={[styles.pill, pillStyle]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.text, textStyle]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', maxWidth: '100%' },
  // A `lineHeight` does not shrink with the font: if it exceeds the pill, the font drops to 4 points.
  text: { includeFontPadding: false, fontWeight: '700' },
});
