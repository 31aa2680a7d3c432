import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/SwitchRow';
import { findPedigreeNode } from '@/domain/layout/pedigreeChart/layOutPedigreeChart';
import { i18n } from '@/i18n/i18n';
import { CARD_PADDING, SCREEN_MARGIN } from '@/theme/metrics';

import { getPedigreePose } from './getPedigreePose';
import { PedigreeChartContent } from './PedigreeChartContent';
import { PedigreeKeyDialog } from './PedigreeKeyDialog';
import { usePedigreeChart } from './usePedigreeChart';
import { ChartCanvas } from '../canvas/ChartCanvas';
import { ChartListModal } from '../ChartListModal';
import { OtherParentsButton } from '../OtherParentsButton';
import { GenerationStepper } from '../sheet/GenerationStepper';
import type { TreeOverlayProps, TreeView, TreeViewProps } from '../TreeView';
import { useUpdateTreeOptions } from '../useTreeOptions';

export const PEDIGREE_VIEW: TreeView = {
  formatSubtitle: ({ options }) =>
    i18n.t('lineage:generationCount', { count: options.pedigreeGenerationCount }),
  Content: PedigreeChartView,
  Options: PedigreeOptions,
  overlays: { list: PedigreeList, key: PedigreeKeyDialog },
};

function PedigreeChartView(props: TreeViewProps): ReactNode {
  return (
    <ChartCanvas
      chart={usePedigreeChart(props)}
      actions={props.actions}
      findNode={findPedigreeNode}
      getStartPose={getPedigreePose}
      footer={<OtherParentsButton person={props.focusPerson} />}
      renderContent={(contentProps) => (
        <PedigreeChartContent showsNumbers={props.options.showsAncestorNumbers} {...contentProps} />
      )}
    />
  );
}

function PedigreeOptions({ options }: TreeViewProps): ReactNode {
  const { t } = useTranslation('lineage');
  const updateOptions = useUpdateTreeOptions();
  return (
    <>
      <GenerationStepper option="pedigreeGenerationCount" />
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('pedigree.numbers.title')}
          subtitle={t('pedigree.numbers.description')}
          value={options.showsAncestorNumbers}
          onChange={(showsAncestorNumbers) => updateOptions({ showsAncestorNumbers })}
        />
      </View>
    </>
  );
}

function PedigreeList(props: TreeOverlayProps): ReactNode {
  const { t } = useTranslation(['tree', 'lineage']);
  const { nodes } = usePedigreeChart(props);
  return (
    <ChartListModal
      title={t('listTitle')}
      nodes={nodes}
      formatReason={({ id }) =>
        props.options.showsAncestorNumbers ? t('lineage:pedigree.number', { number: id }) : ''
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: SCREEN_MARGIN - CARD_PADDING },
});
