import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { HistogramBars } from '@/components/events/HistogramBars';
import { getAdjustableProps } from '@/components/getAdjustableProps';
import type { HistogramBin } from '@/domain/analysis/timeline/buildHistogram';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 4;

interface YearSliderProps {
  readonly bins: readonly HistogramBin[];
  /** The last bin that is included. */
  readonly index: number;
  readonly valueText: string;
  readonly onSelect: (index: number) => void;
}

/** The events of each period above a slider. The bars are part of its touch target. */
export function YearSlider({ bins, index, valueText, onSelect }: YearSliderProps): ReactNode {
  const { t } = useTranslation('map');
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const lastIndex = bins.length - 1;
  const selectIndex = (newIndex: number): void =>
    onSelect(Math.max(0, Math.min(newIndex, lastIndex)));
  const selectAt = ({ x }: { readonly x: number }): void =>
    selectIndex(Math.floor(((x - SCREEN_MARGIN) / width) * bins.length));
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: selectAt,
    onUpdate: selectAt,
  });
  const filledWidth = (width * (index + 1)) / bins.length;
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({
          label: t('slider'),
          index,
          itemCount: bins.length,
          valueText,
          onStep: (indexOffset) => selectIndex(index + indexOffset),
        })}
        onLayout={({ nativeEvent }) =>
          setWidth(Math.max(nativeEvent.layout.width - 2 * SCREEN_MARGIN, 0))
        }
        style={styles.slider}
      >
        <HistogramBars bins={bins} isHighlighted={(binIndex) => binIndex <= index} width={width} />
        <View style={[styles.track, { backgroundColor: palette.surfaceVariant }]}>
          <View style={[styles.track, { width: filledWidth, backgroundColor: palette.goldLine }]} />
          <View
            style={[
              styles.thumb,
              {
                left: filledWidth - THUMB_SIZE / 2,
                backgroundColor: palette.goldLine,
                borderColor: palette.surface,
              },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 1,
  },
});
