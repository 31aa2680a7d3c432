import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { HistogramBars } from '@/components/events/HistogramBars';
import { getAdjustableProps } from '@/components/getAdjustableProps';
import type { HistogramBin } from '@/domain/analysis/timeline/buildHistogram';
import { joinDetails } from '@/i18n/format/formatText';
import { formatYearRange } from '@/i18n/format/formatYearRange';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { HistogramAxis } from './HistogramAxis';

interface HistogramProps {
  readonly bins: readonly HistogramBin[];
  /** Null highlights the first bin. */
  readonly currentYear: number | null;
  readonly onSelect: (year: number) => void;
}

/** The number of events in each period. A tap or a drag selects the period under the finger. */
export function Histogram({ bins, currentYear, onSelect }: HistogramProps): ReactNode {
  const { t } = useTranslation(['timeline', 'common']);
  const [width, setWidth] = useState(0);
  const precedingBins = bins.filter((bin) => currentYear !== null && bin.endYear < currentYear);
  const currentIndex = Math.min(precedingBins.length, bins.length - 1);
  const [firstBin, currentBin, lastBin] = [bins[0], bins[currentIndex], bins[bins.length - 1]];

  function findBinAt(x: number): HistogramBin | undefined {
    return bins[Math.max(0, Math.min(bins.length - 1, Math.floor((x / width) * bins.length)))];
  }

  function selectBin(bin: HistogramBin | undefined): void {
    if (bin) onSelect(bin.startYear);
  }

  function selectAdjacentBin(indexOffset: number): void {
    const candidates =
      indexOffset > 0 ? bins.slice(currentIndex + 1) : bins.slice(0, currentIndex).reverse();
    selectBin(candidates.find((bin) => bin.eventCount > 0));
  }

  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ x }) => selectBin(findBinAt(x)),
    onUpdate: ({ x }) => {
      const bin = findBinAt(x);
      if (bin !== currentBin && bin?.eventCount !== 0) selectBin(bin);
    },
  });

  if (!firstBin || !currentBin || !lastBin) return null;
  const currentYears = formatYearRange(currentBin);
  const currentCount = t('common:eventCount', { count: currentBin.eventCount });
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({
          label: t('histogram'),
          index: currentIndex,
          itemCount: bins.length,
          valueText: joinDetails([currentYears, currentCount]),
          onStep: selectAdjacentBin,
        })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.histogram}
      >
        <HistogramBars
          bins={bins}
          isHighlighted={(index) => index === currentIndex}
          width={width}
        />
        <HistogramAxis firstBin={firstBin} currentBin={currentBin} lastBin={lastBin} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  histogram: { gap: 4, marginHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 4 },
});
