import { useMemo } from 'react';

import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';

import type { TreeViewProps } from '../TreeView';

export function useFanChart({ focusPerson, options }: TreeViewProps): FanChart {
  const { fanGenerationCount } = options;
  return useMemo(
    () => layOutFanChart(focusPerson, fanGenerationCount),
    [focusPerson, fanGenerationCount],
  );
}
