import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { DescendantOutline } from '@/domain/analysis/lineage/DescendantOutline';
import { formatGenerationName } from '@/i18n/format/formatRelationship';
import { formatNumber } from '@/i18n/format/formatText';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

/** The count of each generation, which scroll sideways, and the total beside them. */
export function GenerationCounts({ outline }: { readonly outline: DescendantOutline }): ReactNode {
  const { t } = useTranslation('lineage');
  const borderColor = usePalette().outlineVariant;
  const { generationCounts, descendantCount } = outline;
  if (descendantCount === 0) return null;
  return (
    <Card style={styles.card}>
      <FlatList
        horizontal
        tabIndex={0}
        data={generationCounts}
        renderItem={({ item: count, index }) => (
          <Figure count={count} label={formatGenerationName(index + 1, count)} />
        )}
        contentContainerStyle={styles.generations}
      />
      <View style={[styles.total, { borderColor }]}>
        <Figure count={descendantCount} label={t('descendants.total')} />
      </View>
    </Card>
  );
}

function Figure({ count, label }: { readonly count: number; readonly label: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {formatNumber(count)}
      </AppText>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  generations: { flexGrow: 1, justifyContent: 'space-around', paddingVertical: 12 },
  total: { minWidth: 68, marginVertical: 12, borderLeftWidth: 1 },
  figure: { alignItems: 'center', paddingHorizontal: 10 },
  label: { fontSize: 12 },
});
