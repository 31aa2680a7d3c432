import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import type { FanChart, FanGenerationCount } from '@/domain/layout/fanChart/FanChart';
import { findFanNode } from '@/domain/layout/fanChart/layOutFanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { getFittingPose } from '../canvas/cameraPose';
import { ChartCanvas } from '../canvas/ChartCanvas';
import type { NodeActions } from '../canvas/nodeAccessibility';
import { FOCUS_BAR_INSET, SIDE_COLUMN_STYLE } from '../FocusBar';
import { AncestorCountCard } from './AncestorCountCard';
import { FAN_COLOR_MODES, type FanColorMode } from './createFanLegend';
import { FanChartContent } from './FanChartContent';
import { FanLegend } from './FanLegend';

/** Most of the zoom control is in the fan's opening, and this much below it. */
const ZOOM_CONTROL_INSET = 32;
/** In a shorter portrait window, the panel shrinks and scrolls so that the fan stays legible. */
const MIN_HEIGHT_FOR_FULL_PANEL = 720;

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
  // The key of the fan and of its legend, which each read the sources again when they remount.
  const [retryCount, setRetryCount] = useState(0);
  const isLandscape = useIsLandscape();
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_PANEL;
  const portraitPanelStyle = [styles.portraitPanel, isShortWindow && styles.shortPanel];
  return (
    <View style={[styles.view, isLandscape && styles.landscapeView]}>
      <ChartCanvas
        chart={chart}
        actions={actions}
        bottomInset={ZOOM_CONTROL_INSET}
        zoomControlStyle={styles.zoomControl}
        findNode={findFanNode}
        getStartPose={getFittingPose}
        renderContent={(props) => (
          <FanChartContent key={retryCount} tree={tree} colorMode={colorMode} {...props} />
        )}
      />
      <ScrollView
        style={[styles.panel, isLandscape ? SIDE_COLUMN_STYLE : portraitPanelStyle]}
        contentContainerStyle={styles.panelContent}
      >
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
        <FanLegend
          key={retryCount}
          tree={tree}
          chart={chart}
          colorMode={colorMode}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
        <AncestorCountCard
          chart={chart}
          actions={actions}
          onGenerationCountChange={onGenerationCountChange}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  landscapeView: { flexDirection: 'row' },
  zoomControl: { flexDirection: 'row', alignSelf: 'center', bottom: 4 },
  panel: { flexGrow: 0, marginBottom: FOCUS_BAR_INSET },
  portraitPanel: { alignSelf: 'center', width: '100%', maxWidth: 496, maxHeight: '37%' },
  shortPanel: { maxHeight: '28%' },
  panelContent: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 4, paddingBottom: 12 },
});
