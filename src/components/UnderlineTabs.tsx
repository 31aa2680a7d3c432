import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** How much of the previous tab stays visible when the row scrolls to the selected one. */
const SCROLL_MARGIN = 48;

interface UnderlineTabsProps<Value extends string> {
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A full-width row of labels with a gold line under the selected one. It scrolls if it overflows. */
export function UnderlineTabs<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.background, borderColor: palette.outlineVariant };
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Partial<Record<Value, number>>>({});

  const selectedOffset = offsetsByValue[selectedValue];
  useEffect(() => {
    if (selectedOffset === undefined) return;
    const x = Math.max(selectedOffset - SCROLL_MARGIN, 0);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedOffset, isMotionReduced]);

  return (
    <View style={[styles.bar, colors]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetsByValue((offsets) => ({ ...offsets, [value]: layout.x }))
              }
              style={styles.tab}
            >
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'caption'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </AppText>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: palette.goldLine }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
  },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
});
