import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { FanColorMode } from '@/storage/treeOptions';
import { FAN_SWATCH_OPACITY } from '@/theme/chartStyles';
import { applyOpacity } from '@/theme/colors';
import { MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { useFanLegend } from './useFanLegend';

interface FanLegendProps {
  readonly tree: FamilyTree;
  readonly chart: FanChart;
  readonly colorMode: FanColorMode;
  readonly onRetry: () => void;
}

export function FanLegend({ tree, chart, colorMode, onRetry }: FanLegendProps): ReactNode {
  const { t } = useTranslation(['fan', 'common']);
  const palette = usePalette();
  const { legend, hasFailed } = useFanLegend(tree, chart, colorMode);
  if (hasFailed) {
    return (
      <Banner
        color="error"
        message={t('sourcesFailed')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
        style={styles.banner}
      />
    );
  }
  return (
    <View role="list" aria-label={t('legend.label')} style={styles.legend}>
      {legend.map(({ label, color }) => (
        <View key={color} role="listitem" style={styles.entry}>
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: applyOpacity(palette[color], FAN_SWATCH_OPACITY),
                borderColor: palette[color],
              },
            ]}
          />
          <AppText
            variant="smallLabel"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the fan keeps its position when the legend changes.
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 4,
    minHeight: 48,
    paddingBottom: 4,
    paddingHorizontal: SCREEN_MARGIN,
  },
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: 2, marginBottom: 8 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
  label: { flexShrink: 1 },
});
