import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { findFanNode } from '@/domain/layout/fanChart/layOutFanChart';

import { AncestorCountCard } from './AncestorCountCard';
import { FanChartContent } from './FanChartContent';
import { FanLegend } from './FanLegend';
import { useFanChart } from './useFanChart';
import { getFittingPose } from '../canvas/cameraPose';
import { ChartCanvas } from '../canvas/ChartCanvas';
import type { TreeViewProps } from '../TreeView';

/** The fan, above its legend and its count of known ancestors. */
export function FanChartView(props: TreeViewProps): ReactNode {
  const { tree, actions } = props;
  const colorMode = props.options.fanColorMode;
  const chart = useFanChart(props);
  // The key of the fan and of its legend, which each read the sources again when they remount.
  const [retryCount, setRetryCount] = useState(0);
  return (
    <ChartCanvas
      chart={chart}
      actions={actions}
      findNode={findFanNode}
      getStartPose={getFittingPose}
      renderContent={(contentProps) => (
        <FanChartContent key={retryCount} tree={tree} colorMode={colorMode} {...contentProps} />
      )}
      footer={
        <ScrollView style={styles.panel}>
          <FanLegend
            key={retryCount}
            tree={tree}
            chart={chart}
            colorMode={colorMode}
            onRetry={() => setRetryCount(retryCount + 1)}
          />
          <AncestorCountCard chart={chart} actions={actions} />
        </ScrollView>
      }
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 496,
    maxHeight: '28%',
    marginBottom: 8,
  },
});
