import { useMemo, type ReactNode } from 'react';

import { PrintDialog } from '@/components/print/PrintDialog';
import type { FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';

import { createFamilyDrawing } from './createFamilyDrawing';
import { createFanDrawing } from './createFanDrawing';
import { useSourcedXrefs } from '../fan/useFanLegend';
import type { TreeOverlayProps } from '../TreeView';

interface PrintChartDialogProps extends TreeOverlayProps {
  readonly chart: FamilyChart | FanChart;
}

/** Prints the chart that the screen shows. */
export function PrintChartDialog({
  tree,
  chart,
  options: { fanColorMode: colorMode },
  onDismiss,
}: PrintChartDialogProps): ReactNode {
  const people = useMemo(() => chart.nodes.map((node) => node.person), [chart]);
  const showsSources = chart.kind === 'fan' && colorMode === 'sources';
  const { sourcedXrefs } = useSourcedXrefs(tree, showsSources ? chart : null);
  return (
    <PrintDialog
      tree={tree}
      people={people}
      createDrawing={(privacy) =>
        chart.kind === 'family'
          ? createFamilyDrawing(chart.focusPerson, privacy)
          : createFanDrawing(chart, colorMode, sourcedXrefs, privacy)
      }
      onDismiss={onDismiss}
    />
  );
}
