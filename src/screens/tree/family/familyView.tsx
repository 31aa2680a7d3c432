import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/i18n/i18n';

import { ChartKeyDialog } from './ChartKeyDialog';
import { FamilyChartView } from './FamilyChartView';
import { useFamilyChart } from './useFamilyChart';
import { ChartListModal } from '../ChartListModal';
import { PrintChartDialog } from '../print/PrintChartDialog';
import { GenerationStepper } from '../sheet/GenerationStepper';
import type { TreeOverlayProps, TreeView } from '../TreeView';

export const FAMILY_VIEW: TreeView = {
  formatSubtitle: ({ options: { generationsUp, generationsDown } }) =>
    i18n.t('tree:family.subtitle', { generationsUp, generationsDown }),
  Content: FamilyChartView,
  Options: FamilyOptions,
  overlays: { list: FamilyList, print: FamilyPrintDialog, key: ChartKeyDialog },
};

function FamilyOptions(): ReactNode {
  const { t } = useTranslation('tree');
  return (
    <>
      <GenerationStepper title={t('options.generationsUp')} option="generationsUp" />
      <GenerationStepper title={t('options.generationsDown')} option="generationsDown" />
    </>
  );
}

function FamilyList(props: TreeOverlayProps): ReactNode {
  const { t } = useTranslation('tree');
  const { nodes } = useFamilyChart(props);
  return <ChartListModal title={t('listTitle')} nodes={nodes} {...props} />;
}

function FamilyPrintDialog(props: TreeOverlayProps): ReactNode {
  return <PrintChartDialog chart={useFamilyChart(props)} {...props} />;
}
