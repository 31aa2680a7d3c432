import { useMemo } from 'react';

import { layOutPedigreeChart } from '@/domain/layout/pedigreeChart/layOutPedigreeChart';
import type { PedigreeChart } from '@/domain/layout/pedigreeChart/PedigreeChart';

import type { TreeViewProps } from '../TreeView';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';

export function usePedigreeChart({ focusPerson, options }: TreeViewProps): PedigreeChart {
  const { pedigreeGenerationCount } = options;
  const parentSetIndexes = useParentSetIndexes();
  return useMemo(
    () => layOutPedigreeChart(focusPerson, pedigreeGenerationCount, parentSetIndexes),
    [focusPerson, pedigreeGenerationCount, parentSetIndexes],
  );
}
