import { useCallback, useMemo } from 'react';

import { findSourcedXrefs } from '@/domain/analysis/evidence/findSourcedXrefs';
import type { Chart } from '@/domain/layout/Chart';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import type { FanColorMode } from '@/storage/treeOptions';

import { createFanLegend, type LegendEntry } from './createFanLegend';

interface FanLegendState {
  readonly legend: readonly LegendEntry[];
  /** Whether `legend` is empty because the sources could not be read. */
  readonly hasFailed: boolean;
}

interface SourcedXrefsState {
  /** Null until the records are read, and without a chart. */
  readonly sourcedXrefs: ReadonlySet<string> | null;
  readonly hasFailed: boolean;
}

export function useFanLegend(
  tree: FamilyTree,
  chart: FanChart,
  colorMode: FanColorMode,
): FanLegendState {
  const { sourcedXrefs, hasFailed } = useSourcedXrefs(tree, colorMode === 'sources' ? chart : null);
  const legend = useMemo(
    () => createFanLegend(chart.nodes, colorMode, sourcedXrefs),
    [chart, colorMode, sourcedXrefs],
  );
  return { legend, hasFailed };
}

/** Reads the records of the people in `chart`. */
export function useSourcedXrefs(tree: FamilyTree, chart: Chart | null): SourcedXrefsState {
  const task = useChunkedTask(
    useCallback(
      () => findSourcedXrefs(tree, chart?.nodes.map((node) => node.person) ?? []),
      [tree, chart],
    ),
  );
  return {
    sourcedXrefs: chart && task.status === 'done' ? task.result : null,
    hasFailed: task.status === 'failed',
  };
}
