import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import type { FanChart, FanGenerationCount } from '@/domain/layout/fanChart/FanChart';
import { findFanNode } from '@/domain/layout/fanChart/layOutFanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';

import { getFittingPose } from '../canvas/cameraPose';
import { ChartCanvas } from '../canvas/ChartCanvas';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { FOCUS_BAR_INSET } from '../FocusBar';
import { AncestorCountCard } from './AncestorCountCard';
import { FAN_COLOR_MODES, type FanColorMode } from './createFanLegend';
import { FanChartContent } from './FanChartContent';
import { FanLegend } from './FanLegend';
import { useFanLegend } from './useFanLegend';

/** Most of the zoom control lies in the fan's opening, and this much below it. */
const ZOOM_CONTROL_INSET = 24;

interface FanChartViewProps {
  readonly tree: FamilyTree;
  readonly chart: FanChart;
  readonly colorMode: FanColorMode;
  readonly actions: NodeActions;
  readonly onColorModeChange: (colorMode: FanColorMode) => void;
  readonly onGenerationCountChange: (generationCount: FanGenerationCount) => void;
}

/** The fan, with its controls below it or, in landscape, beside it. */
export function FanChartView({
  tree,
  chart,
  colorMode,
  actions,
  onColorModeChange,
  onGenerationCountChange,
}: FanChartViewProps): ReactNode {
  const { t } = useTranslation('fan');
  const { width, height } = useWindowDimensions();
  const legend = useFanLegend(tree, chart, colorMode);
  const isLandscape = width > height;
  const layoutStyles = isLandscape ? landscapeStyles : portraitStyles;
  return (
    <View style={layoutStyles.view}>
      <ChartCanvas
        chart={chart}
        actions={actions}
        bottomInset={isLandscape ? FOCUS_BAR_INSET : ZOOM_CONTROL_INSET}
        zoomControlStyle={layoutStyles.zoomControl}
        findNode={findFanNode}
        getStartPose={getFittingPose}
        renderContent={(props) => <FanChartContent tree={tree} colorMode={colorMode} {...props} />}
      />
      <ScrollView style={layoutStyles.panel} contentContainerStyle={layoutStyles.panelContent}>
        <ChipRow>
          {FAN_COLOR_MODES.map((mode) => (
            <FilterChip
              key={mode}
              label={t(`colorModes.${mode}`)}
              isSelected={mode === colorMode}
              onPress={() => onColorModeChange(mode)}
            />
          ))}
        </ChipRow>
        <FanLegend legend={legend} />
        <AncestorCountCard
          chart={chart}
          actions={actions}
          onGenerationCountChange={onGenerationCountChange}
        />
      </ScrollView>
    </View>
  );
}

const portraitStyles = StyleSheet.create({
  view: { flex: 1 },
  zoomControl: { flexDirection: 'row', alignSelf: 'center', bottom: 8 },
  panel: { flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: 496, maxHeight: '48%' },
  panelContent: { paddingTop: 4, paddingBottom: FOCUS_BAR_INSET + 12 },
});

const landscapeStyles = StyleSheet.create({
  view: { flex: 1, flexDirection: 'row' },
  zoomControl: { left: 8, top: 8 },
  panel: { flexGrow: 0, width: 390, maxWidth: '45%' },
  panelContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: FOCUS_BAR_INSET + 12 },
});
