import { useMemo } from 'react';

import { createParentSelector } from '@/domain/layout/familyChart/createParentSelector';
import type { FamilyChart } from '@/domain/layout/familyChart/FamilyChart';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import { useHomePerson } from '@/hooks/useHomePerson';
import { useFocusStore } from '@/stores/StoresContext';

import type { TreeViewProps } from '../TreeView';

export function useFamilyChart({
  focusPerson,
  options: { generationsUp, generationsDown },
}: Pick<TreeViewProps, 'focusPerson' | 'options'>): FamilyChart {
  const homePerson = useHomePerson();
  const parentSetIndexes = useFocusStore((state) => state.parentSetIndexes);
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
