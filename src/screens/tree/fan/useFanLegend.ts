import { useCallback } from 'react';

import { findSourcedXrefs } from '@/domain/analysis/evidence/findSourcedXrefs';
import type { Chart } from '@/domain/layout/Chart';
import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useChunkedTask } from '@/hooks/useChunkedTask';

import { createFanLegend, type LegendEntry } from './createFanLegend';
import type { TreeViewProps } from '../TreeView';

interface SourcedXrefsState {
  /** Null until the records are read, and without a chart. */
  readonly sourcedXrefs: ReadonlySet<string> | null;
  readonly hasFailed: boolean;
  readonly retry: () => void;
}

interface FanLegendState extends SourcedXrefsState {
  /** Empty while the sources that it needs are not read. */
  readonly legend: readonly LegendEntry[];
}

export function useFanLegend({ tree, options }: TreeViewProps, chart: FanChart): FanLegendState {
  const { fanColorMode } = options;
  const state = useSourcedXrefs(tree, fanColorMode === 'sources' ? chart : null);
  return { ...state, legend: createFanLegend(chart.nodes, fanColorMode, state.sourcedXrefs) };
}

/** Reads the records of the people in `chart`. */
function useSourcedXrefs(tree: FamilyTree, chart: Chart | null): SourcedXrefsState {
  const task = useChunkedTask(
    useCallback(
      () => findSourcedXrefs(tree, chart?.nodes.map((node) => node.person) ?? []),
      [tree, chart],
    ),
  );
  return {
    sourcedXrefs: chart && task.status === 'done' ? task.result : null,
    hasFailed: task.status === 'failed',
    retry: task.retry,
  };
}
