import { useMemo } from 'react';

import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useServices, useStores } from '@/stores/StoresContext';

import type { NodeActions } from './canvas/nodeAccessibility';

export interface FocusActions extends NodeActions {
  readonly recenterChart: (person: Person) => void;
  readonly goBack: () => void;
}

/** Returns stable actions. */
export function useFocusActions(): FocusActions {
  const { haptics } = useServices();
  const openPerson = useOpenPerson();
  const { setFocusPerson, moveFocusWithinChart, returnToPreviousFocus } =
    useStores().focus.getState();

  return useMemo(
    (): FocusActions => ({
      recenterChart(person) {
        haptics.playLightImpact();
        setFocusPerson(person);
      },
      goBack() {
        haptics.playLightImpact();
        returnToPreviousFocus();
      },
      activateNode({ person, relation }) {
        if (!relation) return openPerson(person);
        haptics.playLightImpact();
        moveFocusWithinChart(person);
      },
      openDetails: ({ person }) => openPerson(person),
    }),
    [haptics, openPerson, setFocusPerson, moveFocusWithinChart, returnToPreviousFocus],
  );
}
