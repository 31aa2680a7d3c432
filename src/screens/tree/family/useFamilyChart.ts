import { useMemo } from 'react';

import type { FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';

import type { TreeViewProps } from '../TreeView';

export function useFamilyChart({ focusPerson, options }: TreeViewProps): FamilyChart {
  const { generationsUp, generationsDown } = options;
  return useMemo(
    () => layOutFamilyChart(focusPerson, { generationsUp, generationsDown }),
    [focusPerson, generationsUp, generationsDown],
  );
}
