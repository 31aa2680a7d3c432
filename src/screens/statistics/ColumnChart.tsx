import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatNumber } from '@/i18n/format/formatText';
import { usePalette } from '@/theme/themes';

import { getMaxValue, type ChartBar } from './ChartBar';

const MAX_COLUMN_HEIGHT = 104;
const MIN_COLUMN_HEIGHT = 3;
const CORNER_RADIUS = 6;

interface ColumnChartProps {
  readonly bars: readonly ChartBar[];
}

export function ColumnChart({ bars }: ColumnChartProps): ReactNode {
  const palette = usePalette();
  const maxValue = getMaxValue(bars);
  return (
    <Card style={styles.chart}>
      {bars.map(({ label, value, accessibilityLabel }) => {
        const height = Math.max(
          MIN_COLUMN_HEIGHT,
          Math.round((value / maxValue) * MAX_COLUMN_HEIGHT),
        );
        return (
          <View
            key={accessibilityLabel}
            accessible
            role="img"
            aria-label={accessibilityLabel}
            style={styles.column}
          >
            <AppText variant="caption" color="onSurfaceVariant">
              {formatNumber(value)}
            </AppText>
            <View style={styles.bar}>
              <Svg width="100%" height={height}>
                {/* The lower corners are outside the Svg, so only the upper ones are rounded. */}
                <Rect
                  width="100%"
                  height={height + CORNER_RADIUS}
                  rx={CORNER_RADIUS}
                  fill={value === 0 ? palette.outlineVariant : palette.gold}
                />
              </Svg>
            </View>
            <AppText variant="caption" align="center">
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  bar: { width: '74%', maxWidth: 72 },
});
