import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

import { formatMissingParents } from './formatMissingParents';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { ChartListModal } from '../ChartListModal';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;

interface AncestorCountButtonProps {
  readonly chart: FanChart;
  readonly actions: NodeActions;
}

/** Counts the known ancestors, and opens the list of the people at whom a line ends. */
export function AncestorCountButton({ chart, actions }: AncestorCountButtonProps): ReactNode {
  const { t } = useTranslation('fan');
  const [isListVisible, setIsListVisible] = useState(false);
  const { nodes, gaps, lineEnds } = chart;
  const knownCount = nodes.length - 1;
  const personCount = new Set(nodes.map((node) => node.person)).size - 1;
  const known = t('knownCount', { count: knownCount, totalCount: knownCount + gaps.length });
  const summary = (
    <AppText variant="caption" color="onSurfaceVariant" {...TEXT_PROPS}>
      {personCount < knownCount ? t('withDistinctCount', { known, count: personCount }) : known}
    </AppText>
  );
  if (lineEnds.length === 0) return <View style={styles.button}>{summary}</View>;
  return (
    <>
      <Touchable onPress={() => setIsListVisible(true)} style={styles.button}>
        {summary}
        <View style={styles.link}>
          <AppText variant="label" color="primary" style={styles.linkText} {...TEXT_PROPS}>
            {t('showLineEnds', { count: lineEnds.length })}
          </AppText>
          <Icon name="chevron-forward" size={14} />
        </View>
      </Touchable>
      {isListVisible && (
        <ChartListModal
          title={t('lineEnds.title')}
          message={t('lineEnds.message')}
          nodes={lineEnds}
          focusPerson={chart.focusPerson}
          formatReason={formatMissingParents}
          actions={actions}
          onDismiss={() => setIsListVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: 44,
    marginBottom: 4,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
  },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  linkText: { flexShrink: 1 },
});
