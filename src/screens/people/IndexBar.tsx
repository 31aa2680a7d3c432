import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { getAdjustableProps } from '@/components/getAdjustableProps';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { findSectionIndex, layOutIndexBar } from './indexBarLayout';

const BUBBLE_SIZE = 56;

interface IndexBarProps {
  readonly initials: readonly string[];
  /** Index in `initials` of the section at the top of the list. */
  readonly currentIndex: number;
  readonly onSelect: (index: number) => void;
}

/** A column of section initials at the right edge of its parent, to tap or to drag along. */
export function IndexBar({ initials, currentIndex, onSelect }: IndexBarProps): ReactNode {
  const { t } = useTranslation('people');
  const palette = usePalette();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const { barHeight, labeledIndices } = layOutIndexBar(initials.length, availableHeight);
  const activeIndex = touchedIndex ?? currentIndex;
  const activeFraction = (activeIndex + 0.5) / initials.length;
  const activeLabelIndex = findSectionIndex(activeFraction, labeledIndices.length);

  function selectSectionAt({ y }: { y: number }): void {
    const index = findSectionIndex(y / barHeight, initials.length);
    if (index === touchedIndex) return;
    setTouchedIndex(index);
    onSelect(index);
  }

  function selectAdjacentSection(indexOffset: number): void {
    const index = currentIndex + indexOffset;
    if (index >= 0 && index < initials.length) onSelect(index);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: selectSectionAt,
    onUpdate: selectSectionAt,
    onFinalize: () => setTouchedIndex(null),
  });

  const bubbleStyle = {
    top: activeFraction * barHeight - BUBBLE_SIZE / 2,
    backgroundColor: palette.gold,
  };
  return (
    <View
      style={styles.column}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps({
            label: t('indexBar'),
            index: activeIndex,
            itemCount: initials.length,
            valueText: initials[activeIndex],
            onStep: selectAdjacentSection,
          })}
          style={[styles.bar, { height: barHeight }]}
        >
          {labeledIndices.map((sectionIndex, labelIndex) => (
            <AppText
              key={sectionIndex}
              variant="smallLabel"
              color={labelIndex === activeLabelIndex ? 'primary' : 'caption'}
              allowFontScaling={false}
              style={labelIndex === activeLabelIndex && styles.activeLabel}
            >
              {initials[sectionIndex]}
            </AppText>
          ))}
          {touchedIndex !== null && (
            <View style={[styles.bubble, bubbleStyle]}>
              <AppText variant="title" color="onGold" allowFontScaling={false}>
                {initials[touchedIndex]}
              </AppText>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 8,
    right: 0,
    bottom: 8,
    zIndex: 3,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingLeft: 12,
  },
  activeLabel: { fontWeight: '800' },
  bubble: {
    position: 'absolute',
    right: MIN_TOUCH_TARGET_SIZE + 16,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: BUBBLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: FLOATING_SHADOW,
  },
});
