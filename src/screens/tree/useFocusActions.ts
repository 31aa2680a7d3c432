import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useFocusPerson } from '@/hooks/useFocusPerson';
import { useServices } from '@/stores/StoresContext';

import type { NodeActions } from './canvas/nodeAccessibility';

export interface FocusActions extends NodeActions {
  readonly recenter: (person: Person) => void;
  readonly goBack: () => void;
}

/** Returns stable actions. Android's back button also goes back while there is a previous focus. */
export function useFocusActions(): FocusActions {
  const { haptics } = useServices();
  const openPerson = useOpenPerson();
  const { previousPerson, setFocusPerson, returnToPreviousFocus } = useFocusPerson();

  const actions = useMemo((): FocusActions => {
    function recenter(person: Person): void {
      haptics.playLightImpact();
      setFocusPerson(person);
    }
    return {
      recenter,
      goBack() {
        haptics.playLightImpact();
        returnToPreviousFocus();
      },
      activateNode: ({ person, relation }) => (relation ? recenter(person) : openPerson(person)),
      openDetails: ({ person }) => openPerson(person),
    };
  }, [haptics, openPerson, setFocusPerson, returnToPreviousFocus]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !previousPerson) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        actions.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [actions, previousPerson]),
  );

  return actions;
}
