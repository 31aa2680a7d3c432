import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import type { HistogramBin } from '@/domain/analysis/timeline/buildHistogram';
import { applyOpacity } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

const CHART_HEIGHT = 48;
/** A phone in landscape needs its height for the list. */
const COMPACT_CHART_HEIGHT = 24;
const MAX_COMPACT_WINDOW_HEIGHT = 480;
const MIN_BAR_HEIGHT = 4;
const EMPTY_BAR_HEIGHT = 1;
const BAR_GAP = 2;

interface HistogramBarsProps {
  readonly bins: readonly HistogramBin[];
  readonly isHighlighted: (index: number) => boolean;
  readonly width: number;
}

export function HistogramBars({ bins, isHighlighted, width }: HistogramBarsProps): ReactNode {
  const palette = usePalette();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;
  const height = isCompact ? COMPACT_CHART_HEIGHT : CHART_HEIGHT;
  const maxCount = Math.max(...bins.map((bin) => bin.eventCount));
  const binWidth = (width + BAR_GAP) / bins.length;
  return (
    <Svg width={width} height={height} aria-hidden>
      {bins.map(({ startYear, eventCount }, index) => {
        const scaledHeight = MIN_BAR_HEIGHT + (eventCount / maxCount) * (height - MIN_BAR_HEIGHT);
        const barHeight = eventCount === 0 ? EMPTY_BAR_HEIGHT : scaledHeight;
        return (
          <Rect
            key={startYear}
            x={index * binWidth}
            y={height - barHeight}
            width={Math.max(0, binWidth - BAR_GAP)}
            height={barHeight}
            rx={2}
            fill={isHighlighted(index) ? palette.gold : applyOpacity(palette.outline, 0.5)}
          />
        );
      })}
    </Svg>
  );
}
