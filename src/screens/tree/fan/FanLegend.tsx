import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FAN_SWATCH_OPACITY } from '@/theme/chartStyles';
import { applyOpacity } from '@/theme/colors';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/themes';

import type { LegendEntry } from './createFanLegend';

/** One line, which scrolls when it overflows, so that the fan keeps its size. */
export function FanLegend({ legend }: { readonly legend: readonly LegendEntry[] }): ReactNode {
  const { t } = useTranslation('fan');
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="list" aria-label={t('legend.label')} style={styles.legend}>
        {legend.map(({ label, color }) => (
          <View key={color} role="listitem" style={styles.entry}>
            <Swatch color={color} />
            <AppText
              variant="smallLabel"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export function Swatch({ color }: { readonly color: ColorRole }): ReactNode {
  const borderColor = usePalette()[color];
  const backgroundColor = applyOpacity(borderColor, FAN_SWATCH_OPACITY);
  return <View style={[styles.swatch, { backgroundColor, borderColor }]} />;
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 24 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 4, borderWidth: 1 },
});
