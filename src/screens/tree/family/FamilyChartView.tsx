import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { getFocusPose } from '@/components/canvas/cameraPose';
import type { ChartNode } from '@/domain/layout/Chart';
import { MAX_NODE_COUNT, type FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import { findFamilyNode, findParentSwitch } from '@/domain/layout/familyChart/findFamilyNode';
import type { Point } from '@/domain/model/geometry';
import type { Person } from '@/domain/model/records';
import { getChildren } from '@/domain/model/relatives';
import { MAX_CONTROL_FONT_SCALE, SCREEN_MARGIN } from '@/theme/metrics';

import { MIN_STANDARD_SCALE } from './detailLevel';
import { FamilyChartContent } from './FamilyChartContent';
import { ParentSetSheet } from './ParentSetSheet';
import { useFamilyChart } from './useFamilyChart';
import { ChartCanvas } from '../canvas/ChartCanvas';
import type { NodeActions } from '../canvas/nodeAccessibility';
import type { TreeViewProps } from '../TreeView';

export function FamilyChartView(props: TreeViewProps): ReactNode {
  const { actions } = props;
  const chart = useFamilyChart(props);
  const [switchingPerson, setSwitchingPerson] = useState<Person | null>(null);
  const nodeActions = useMemo(
    (): NodeActions => ({
      ...actions,
      activateNode: (node) =>
        'isParentSwitch' in node ? setSwitchingPerson(node.person) : actions.activateNode(node),
    }),
    [actions],
  );
  return (
    <>
      <ChartCanvas
        chart={chart}
        actions={nodeActions}
        findNode={findTouchTarget}
        getStartPose={getFocusPose}
        renderContent={(contentProps) => <FamilyChartContent {...contentProps} />}
        footer={<ChartNote chart={chart} />}
      />
      {switchingPerson && (
        <ParentSetSheet person={switchingPerson} onDismiss={() => setSwitchingPerson(null)} />
      )}
    </>
  );
}

function findTouchTarget(chart: FamilyChart, point: Point, scale: number): ChartNode | null {
  const parentSwitch = scale >= MIN_STANDARD_SCALE ? findParentSwitch(chart, point) : null;
  return parentSwitch ?? findFamilyNode(chart, point);
}

/** Explains a chart that has fewer people than the user would expect. */
function ChartNote({ chart }: { readonly chart: FamilyChart }): ReactNode {
  const { t } = useTranslation('tree');
  const isAlone = chart.nodes.length === 1 && getChildren(chart.focusPerson).length === 0;
  if (!isAlone && !chart.isTruncated) return null;
  return (
    <AppText
      variant="caption"
      align="center"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={styles.note}
    >
      {isAlone ? t('noRelatives') : t('family.truncated', { limit: MAX_NODE_COUNT })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
