import { useMemo } from 'react';

import { createParentSelector } from '@/domain/layout/familyChart/createParentSelector';
import type { FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import { useHomePerson } from '@/hooks/useHomePerson';
import { useParentSetIndexes } from '@/hooks/useParentSetIndexes';

import type { TreeViewProps } from '../TreeView';

export function useFamilyChart({
  focusPerson,
  options: { generationsUp, generationsDown },
}: Pick<TreeViewProps, 'focusPerson' | 'options'>): FamilyChart {
  const homePerson = useHomePerson();
  const parentSetIndexes = useParentSetIndexes();
  return useMemo(
    () =>
      layOutFamilyChart(focusPerson, {
        generationsUp,
        generationsDown,
        homePerson,
        selectParents: createParentSelector(parentSetIndexes),
      }),
    [focusPerson, generationsUp, generationsDown, homePerson, parentSetIndexes],
  );
}
