import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Touchable } from '@/components/Touchable';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import {
  CARD_PADDING,
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_TARGET_SIZE,
  SCREEN_MARGIN,
} from '@/theme/metrics';

import { formatLineEnd } from './formatLineEnd';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { ChartListModal } from '../ChartListModal';

interface AncestorCountCardProps {
  readonly chart: FanChart;
  readonly actions: NodeActions;
}

/** Counts the known ancestors and lists where each line ends. */
export function AncestorCountCard({ chart, actions }: AncestorCountCardProps): ReactNode {
  const { t } = useTranslation('fan');
  const [areLineEndsVisible, setAreLineEndsVisible] = useState(false);
  const knownCount = chart.nodes.length - 1;
  const unknownCount = chart.gaps.length;
  const totalCount = knownCount + unknownCount;
  const summary = t('knownCount', { knownCount, totalCount });
  return (
    <Card style={styles.card}>
      <View style={styles.summaryLine}>
        <AppText
          variant="rowTitle"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.summary}
        >
          {summary}
        </AppText>
      </View>
      <View style={styles.progress}>
        <ProgressBar progress={knownCount / totalCount} label={summary} />
      </View>
      {unknownCount > 0 ? (
        <Touchable onPress={() => setAreLineEndsVisible(true)} style={styles.footer}>
          <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t('showLineEnds', { count: unknownCount })}
          </AppText>
        </Touchable>
      ) : (
        <View style={styles.footer}>
          <AppText>{t('allKnown')}</AppText>
        </View>
      )}
      {areLineEndsVisible && (
        <ChartListModal
          title={t('lineEnds.title')}
          message={t('lineEnds.message')}
          nodes={chart.lineEnds}
          focusPerson={chart.focusPerson}
          formatReason={formatLineEnd}
          actions={actions}
          onDismiss={() => setAreLineEndsVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, padding: 0 },
  summaryLine: { flexDirection: 'row', alignItems: 'center', paddingLeft: CARD_PADDING },
  summary: { flex: 1, paddingVertical: 8 },
  progress: { paddingHorizontal: CARD_PADDING },
  footer: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: CARD_PADDING,
  },
});
