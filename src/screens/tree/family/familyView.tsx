import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_NODE_COUNT } from '@/domain/layout/familyChart/FamilyChart';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { ChartKeyDialog } from './ChartKeyDialog';
import { FamilyChartView } from './FamilyChartView';
import { useFamilyChart } from './useFamilyChart';
import { ChartListModal } from '../ChartListModal';
import { GenerationStepper } from '../sheet/GenerationStepper';
import type { TreeOverlayProps, TreeView } from '../TreeView';

export const FAMILY_VIEW: TreeView = {
  formatSubtitle: ({ options: { generationsUp, generationsDown } }) =>
    joinDetails([
      i18n.t('tree:family.generationsUp', { count: generationsUp }),
      i18n.t('tree:family.generationsDown', { count: generationsDown }),
    ]),
  Content: FamilyChartView,
  Options: FamilyOptions,
  overlays: {
    list: FamilyList,
    key: ChartKeyDialog,
  },
};

function FamilyOptions(): ReactNode {
  const { t } = useTranslation('tree');
  return (
    <>
      <GenerationStepper option="generationsUp" />
      <GenerationStepper option="generationsDown" />
      <AppText variant="caption" style={styles.limit}>
        {t('family.limit', { limit: MAX_NODE_COUNT })}
      </AppText>
    </>
  );
}

function FamilyList(props: TreeOverlayProps): ReactNode {
  const { t } = useTranslation('tree');
  const { nodes } = useFamilyChart(props);
  return <ChartListModal title={t('listTitle')} nodes={nodes} {...props} />;
}

const styles = StyleSheet.create({
  limit: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
