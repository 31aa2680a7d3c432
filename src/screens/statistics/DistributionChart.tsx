import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CARD_PADDING, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';

import { BarChart } from './BarChart';
import type { ChartBar } from './ChartBar';
import { ColumnChart } from './ColumnChart';

const MIN_COLUMN_WIDTH = 48;
const MAX_COLUMN_LABEL_LENGTH = 5;

interface DistributionChartProps {
  readonly bars: readonly ChartBar[];
}

/** Draws columns while their labels fit side by side, and one row for each bar otherwise. */
export function DistributionChart({ bars }: DistributionChartProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const chartWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const hasShortLabels = bars.every(({ label }) => label.length <= MAX_COLUMN_LABEL_LENGTH);
  return hasShortLabels && bars.length * MIN_COLUMN_WIDTH * fontScale <= chartWidth ? (
    <ColumnChart bars={bars} />
  ) : (
    <BarChart bars={bars} labelWidth="30%" />
  );
}
