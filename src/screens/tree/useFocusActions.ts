import { useMemo } from 'react';

import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useFocusPerson } from '@/hooks/useFocusPerson';
import { useServices } from '@/stores/StoresContext';

import type { NodeActions } from './canvas/nodeAccessibility';

export interface FocusActions extends NodeActions {
  readonly recenterChart: (person: Person) => void;
  readonly goBack: () => void;
}

/** Returns stable actions. */
export function useFocusActions(): FocusActions {
  const { haptics } = useServices();
  const openPerson = useOpenPerson();
  const { setFocusPerson, returnToPreviousFocus } = useFocusPerson();

  return useMemo((): FocusActions => {
    function recenterChart(person: Person): void {
      haptics.playLightImpact();
      setFocusPerson(person);
    }
    return {
      recenterChart,
      goBack() {
        haptics.playLightImpact();
        returnToPreviousFocus();
      },
      activateNode: ({ person, relation }) =>
        relation ? recenterChart(person) : openPerson(person),
      openDetails: ({ person }) => openPerson(person),
    };
  }, [haptics, openPerson, setFocusPerson, returnToPreviousFocus]);
}
