import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import type { FanChart, FanNode, FanSegment } from '@/domain/layout/fanChart/FanChart';
import { fitFanCaption } from '@/domain/layout/fanChart/fitFanCaption';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { expandBounds, intersectsBounds } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import { formatCaption } from '@/i18n/format/formatCaption';
import type { FanColorMode } from '@/storage/treeOptions';
import { getFanGapStyle, getFanSegmentStyle } from '@/theme/chartStyles';
import { usePalette } from '@/theme/themes';

import { CaptionText } from '../canvas/CaptionText';
import type { ChartContentProps } from '../canvas/ChartCanvas';
import { ChartItem, ChartShape, getResolution } from '../canvas/ChartItem';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { NodeButton } from '../canvas/NodeButton';
import { formatNodeLabel } from '../formatNodeLabel';
import { findLegendEntry, type LegendEntry } from './createFanLegend';
import { useFanLegend } from './useFanLegend';

const STROKE_MARGIN = 2;

interface FanChartContentProps extends ChartContentProps<FanChart> {
  readonly tree: FamilyTree;
  readonly colorMode: FanColorMode;
}

export function FanChartContent({
  tree,
  chart,
  colorMode,
  region,
  scale,
  pressedNode,
  actions,
}: FanChartContentProps): ReactNode {
  const { legend } = useFanLegend(tree, chart, colorMode);
  const isInRegion = (segment: FanSegment): boolean => intersectsBounds(segment.bounds, region);
  return (
    <>
      {chart.gaps.filter(isInRegion).map((gap) => (
        <GapView key={gap.id} gap={gap} resolution={getResolution(scale)} />
      ))}
      {chart.nodes.filter(isInRegion).map((node) => (
        <FanNodeView
          key={node.id}
          node={node}
          focusPerson={chart.focusPerson}
          legendEntry={findLegendEntry(legend, node)}
          scale={scale}
          isPressed={node === pressedNode}
          actions={actions}
        />
      ))}
    </>
  );
}

interface GapViewProps {
  readonly gap: FanSegment;
  readonly resolution: number;
}

const GapView = memo(function GapView({ gap, resolution }: GapViewProps): ReactNode {
  const palette = usePalette();
  return (
    <ChartShape bounds={gap.bounds} resolution={resolution}>
      <Path testID="fan-gap" d={gap.path} {...getFanGapStyle(palette)} />
    </ChartShape>
  );
});

interface FanNodeViewProps {
  readonly node: FanNode;
  readonly focusPerson: Person;
  readonly legendEntry: LegendEntry | undefined;
  readonly scale: number;
  readonly isPressed: boolean;
  readonly actions: NodeActions;
}

const FanNodeView = memo(function FanNodeView({
  node,
  focusPerson,
  legendEntry,
  scale,
  isPressed,
  actions,
}: FanNodeViewProps): ReactNode {
  const palette = usePalette();
  const resolution = getResolution(scale);
  const color = isPressed ? 'gold' : legendEntry?.color;
  return (
    <>
      <ChartShape bounds={expandBounds(node.bounds, STROKE_MARGIN)} resolution={resolution}>
        <Path d={node.path} {...getFanSegmentStyle(node, color, palette)} />
      </ChartShape>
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
          label={formatNodeLabel(node, focusPerson, legendEntry?.label)}
          actions={actions}
        />
      </ChartItem>
    </>
  );
});

const styles = StyleSheet.create({
  label: { justifyContent: 'center' },
});
