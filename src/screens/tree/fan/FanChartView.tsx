import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RetryBanner } from '@/components/RetryBanner';
import { findFanNode } from '@/domain/layout/fanChart/layOutFanChart';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { AncestorCountButton } from './AncestorCountButton';
import { FanChartContent } from './FanChartContent';
import { FanLegend } from './FanLegend';
import { getFanPose } from './getFanPose';
import { useFanChart } from './useFanChart';
import { useFanLegend } from './useFanLegend';
import { ChartCanvas } from '../canvas/ChartCanvas';
import { OtherParentsButton } from '../OtherParentsButton';
import type { TreeViewProps } from '../TreeView';

/** The fan, above a line for its legend and one for its count of known ancestors. */
export function FanChartView(props: TreeViewProps): ReactNode {
  const { t } = useTranslation('fan');
  const isLandscape = useIsLandscape();
  const { actions } = props;
  const colorMode = props.options.fanColorMode;
  const chart = useFanChart(props);
  const { legend, sourcedXrefs, hasFailed, retry } = useFanLegend(props, chart);
  const footer = hasFailed ? (
    <RetryBanner message={t('sourcesFailed')} onRetry={retry} style={styles.banner} />
  ) : (
    <View style={isLandscape && styles.landscapeFooter}>
      <FanLegend legend={legend} />
      <AncestorCountButton chart={chart} actions={actions} />
    </View>
  );
  return (
    <ChartCanvas
      chart={chart}
      actions={actions}
      findNode={findFanNode}
      getStartPose={(_, viewport) => getFanPose(chart, viewport)}
      renderContent={(contentProps) => (
        <FanChartContent colorMode={colorMode} sourcedXrefs={sourcedXrefs} {...contentProps} />
      )}
      footer={
        <>
          <OtherParentsButton person={props.focusPerson} />
          {footer}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 12, marginBottom: 8 },
  landscapeFooter: { flexDirection: 'row', alignItems: 'center' },
});
