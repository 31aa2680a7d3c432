import { useMemo } from 'react';

import type { FanChart } from '@/domain/layout/fanChart/FanChart';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';

import type { TreeViewProps } from '../TreeView';

export function useFanChart({ focusPerson, options }: TreeViewProps): FanChart {
  const { fanGenerationCount } = options;
  const parentSetIndexes = useParentSetIndexes();
  return useMemo(
    () => layOutFanChart(focusPerson, fanGenerationCount, parentSetIndexes),
    [focusPerson, fanGenerationCount, parentSetIndexes],
  );
}
