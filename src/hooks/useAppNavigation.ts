import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { Person } from '@/domain/model/records';
import type { RootStackParamList, TabParamList } from '@/navigation/routes';

type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a stable callback that pushes Person details. */
export function useOpenPerson(): (person: Pick<Person, 'xref'>) => void {
  const navigation = useAppNavigation();
  return useCallback(({ xref }) => navigation.push('Person', { xref }), [navigation]);
}

/** Returns a stable callback that closes all detail screens and selects a tab. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
  const navigation = useAppNavigation();
  return useCallback((screen) => navigation.popTo('Tabs', { screen }), [navigation]);
}
