import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { usePalette } from '@/theme/themes';

/** Extends the segments, of 36 points or more, to the minimum touch target. */
const HIT_SLOP = { top: 6, bottom: 6 };
const MAX_LABEL_FONT_SCALE = 1.15;
/** Paper's corner radius is 5 times `roundness`. A radius of 8 matches the chips. */
const THEME_OVERRIDES = { roundness: 8 / 5 };

interface SegmentedControlProps<Value extends string> {
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Takes the width of its labels and the height of a chip. Otherwise it fills its parent. */
  readonly isInline?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isInline = false,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  const buttons = options.map((option) => ({
    ...option,
    uncheckedColor: palette.onSurfaceVariant,
    hitSlop: HIT_SLOP,
    labelMaxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
    style: [styles.segment, { borderColor: palette.outlineVariant }],
    labelStyle: [styles.label, isInline && styles.inlineLabel],
  }));
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={buttons}
      density={isInline ? 'small' : 'regular'}
      theme={THEME_OVERRIDES}
    />
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', flex: undefined, minWidth: 48 },
  // Reclaims most of Paper's fixed padding, so that three labels fit a 320-point screen.
  label: { marginHorizontal: -14, maxWidth: 240 },
  inlineLabel: { marginHorizontal: -4 },
});
