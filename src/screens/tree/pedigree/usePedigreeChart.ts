import { useMemo } from 'react';

import { layOutPedigreeChart } from '@/domain/layout/pedigreeChart/layOutPedigreeChart';
import type { PedigreeChart } from '@/domain/layout/pedigreeChart/PedigreeChart';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';

import type { TreeViewProps } from '../TreeView';

export function usePedigreeChart({ focusPerson, options }: TreeViewProps): PedigreeChart {
  const { pedigreeGenerationCount } = options;
  const parentSetIndexes = useParentSetIndexes();
  return useMemo(
    () => layOutPedigreeChart(focusPerson, pedigreeGenerationCount, parentSetIndexes),
    [focusPerson, pedigreeGenerationCount, parentSetIndexes],
  );
}
