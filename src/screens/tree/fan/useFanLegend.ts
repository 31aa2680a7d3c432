import { useCallback, useMemo } from 'react';

import { findSourcedXrefs } from '@/domain/analysis/evidence/findSourcedXrefs';
import type { Chart } from '@/domain/layout/Chart';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useChunkedTask } from '@/hooks/useChunkedTask';

import { createFanLegend, type FanColorMode, type LegendEntry } from './createFanLegend';

export function useFanLegend(
  tree: FamilyTree,
  chart: FanChart,
  colorMode: FanColorMode,
): LegendEntry[] {
  const sourcedXrefs = useSourcedXrefs(tree, colorMode === 'sources' ? chart : null);
  return useMemo(
    () => createFanLegend(chart.nodes, colorMode, sourcedXrefs),
    [chart, colorMode, sourcedXrefs],
  );
}

/** Reads the records of the people in `chart`. Returns null meanwhile, and without a chart. */
export function useSourcedXrefs(tree: FamilyTree, chart: Chart | null): ReadonlySet<string> | null {
  const task = useChunkedTask(
    useCallback(
      () => findSourcedXrefs(tree, chart?.nodes.map((node) => node.person) ?? []),
      [tree, chart],
    ),
  );
  return chart && task.status === 'done' ? task.result : null;
}
