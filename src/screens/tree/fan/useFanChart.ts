import { useMemo } from 'react';

import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';

import type { TreeViewProps } from '../TreeView';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';

export function useFanChart({ focusPerson, options }: TreeViewProps): FanChart {
  const { fanGenerationCount } = options;
  const parentSetIndexes = useParentSetIndexes();
  return useMemo(
    () => layOutFanChart(focusPerson, fanGenerationCount, parentSetIndexes),
    [focusPerson, fanGenerationCount, parentSetIndexes],
  );
}
