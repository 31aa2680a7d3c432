import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/format/formatText';
import { CARD_PADDING, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { getMaxValue, type ChartBar } from './ChartBar';

const BAR_HEIGHT = 12;
const MIN_BAR_PERCENT = 2;
const DIGIT_WIDTH = 9;

interface BarChartProps {
  readonly bars: readonly ChartBar[];
  /** The fraction of each row that its label takes. */
  readonly labelWidth: `${number}%`;
}

/** A horizontal bar chart, with one row for each bar. */
export function BarChart({ bars, labelWidth }: BarChartProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const isLabelAboveBar = fontScale > MAX_CONTROL_FONT_SCALE;
  const maxValue = getMaxValue(bars);
  const valueWidth = formatNumber(maxValue).length * DIGIT_WIDTH * fontScale;

  function renderRow({ label, detail, value, accessibilityLabel, onPress }: ChartBar): ReactNode {
    const percent = value === 0 ? 0 : Math.max(MIN_BAR_PERCENT, (value / maxValue) * 100);
    const content = (
      <>
        <View style={{ width: isLabelAboveBar ? '100%' : labelWidth }}>
          <AppText color="onSurface" numberOfLines={2}>
            {label}
            {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
          </AppText>
        </View>
        <View style={styles.bar}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={4} fill={palette.gold} />
          </Svg>
        </View>
        <AppText align="right" style={{ minWidth: valueWidth }}>
          {formatNumber(value)}
        </AppText>
      </>
    );
    return onPress ? (
      <Touchable
        key={accessibilityLabel}
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.row, styles.pressableRow]}
      >
        {content}
        <Icon name="chevron-forward" size={16} color="caption" />
      </Touchable>
    ) : (
      <View
        key={accessibilityLabel}
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }

  return <Card style={styles.chart}>{bars.map(renderRow)}</Card>;
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: 0, paddingVertical: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 4,
  },
  pressableRow: { minHeight: MIN_TOUCH_TARGET_SIZE, paddingRight: 12 },
  bar: { flex: 1, pointerEvents: 'none' },
});
