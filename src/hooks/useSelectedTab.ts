import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

import type { TabParamList } from '@/navigation/routes';

import { useAppNavigation } from './useAppNavigation';

const TAB_NAMES: readonly (keyof TabParamList)[] = ['Home', 'Tree', 'People', 'More'];

/** Returns the tab from which a detail screen was opened. It cannot change while that is open. */
export function useSelectedTab(): keyof TabParamList {
  return getSelectedTab(useAppNavigation().getState());
}

/** `routes` are those of the root stack. */
export function getSelectedTab({ routes }: Pick<NavigationState, 'routes'>): keyof TabParamList {
  const routeName = routes[0] && getFocusedRouteNameFromRoute(routes[0]);
  return TAB_NAMES.find((tabName) => tabName === routeName) ?? 'Home';
}
