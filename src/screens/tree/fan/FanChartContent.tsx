import { memo, useMemo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { ChartItem, getResolution } from '@/components/canvas/ChartItem';
import type { FanChart, FanNode, FanSegment } from '@/domain/layout/fanChart/FanChart';
import { fitFanCaption } from '@/domain/layout/fanChart/fitFanCaption';
import { getShapeResolution } from '@/domain/layout/fanChart/getShapeResolution';
import { intersectsBounds } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import { formatCaption } from '@/i18n/format/formatCaption';
import type { FanColorMode } from '@/storage/treeOptions';
import { getFanGapStyle, getFanSegmentStyle } from '@/theme/chartStyles';
import { usePalette } from '@/theme/themes';

import { createFanLegend, findLegendEntry } from './createFanLegend';
import { SegmentShape } from './SegmentShape';
import { CaptionText } from '../canvas/CaptionText';
import type { ChartContentProps } from '../canvas/ChartCanvas';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { NodeButton } from '../canvas/NodeButton';
import { formatNodeLabel } from '../formatNodeLabel';

interface FanChartContentProps extends ChartContentProps<FanChart> {
  readonly colorMode: FanColorMode;
  readonly sourcedXrefs: ReadonlySet<string> | null;
}

export function FanChartContent({
  chart,
  colorMode,
  sourcedXrefs,
  region,
  scale,
  pressedNode,
  actions,
}: FanChartContentProps): ReactNode {
  const palette = usePalette();
  const legend = useMemo(
    () => createFanLegend(chart.nodes, colorMode, sourcedXrefs),
    [chart, colorMode, sourcedXrefs],
  );
  const isInRegion = (segment: FanSegment): boolean => intersectsBounds(segment.bounds, region);
  const gaps = chart.gaps.filter(isInRegion);
  const nodes = chart.nodes.filter(isInRegion);
  const resolution = getShapeResolution(
    [...gaps, ...nodes],
    getResolution(scale),
    PixelRatio.get(),
  );
  return (
    <>
      {gaps.map((gap) => (
        <SegmentShape
          key={gap.id}
          testID="fan-gap"
          segment={gap}
          resolution={resolution}
          {...getFanGapStyle(palette)}
        />
      ))}
      {nodes.map((node) => {
        const color = node === pressedNode ? 'gold' : findLegendEntry(legend, node)?.color;
        const style = getFanSegmentStyle(node, color, palette);
        return <SegmentShape key={node.id} segment={node} resolution={resolution} {...style} />;
      })}
      {nodes.map((node) => (
        <FanLabel
          key={node.id}
          node={node}
          focusPerson={chart.focusPerson}
          legendLabel={findLegendEntry(legend, node)?.label}
          scale={scale}
          actions={actions}
        />
      ))}
    </>
  );
}

interface FanLabelProps {
  readonly node: FanNode;
  readonly focusPerson: Person;
  readonly legendLabel: string | undefined;
  readonly scale: number;
  readonly actions: NodeActions;
}

const FanLabel = memo(function FanLabel({
  node,
  focusPerson,
  legendLabel,
  scale,
  actions,
}: FanLabelProps): ReactNode {
  const resolution = getResolution(scale);
  return (
    <ChartItem
      center={node.center}
      size={node.labelBox}
      rotationDegrees={node.labelBox.rotationDegrees}
      resolution={resolution}
      style={styles.label}
    >
      <CaptionText
        lines={fitFanCaption(formatCaption(node.person), node.labelBox, scale)}
        resolution={resolution}
        detailColor="onSurface"
      />
      <NodeButton
        node={node}
        label={formatNodeLabel(node, focusPerson, legendLabel)}
        actions={actions}
      />
    </ChartItem>
  );
});

const styles = StyleSheet.create({
  label: { justifyContent: 'center' },
});
