import type { NavigationState } from '@react-navigation/native';

import { getSelectedTab } from '@/hooks/useSelectedTab';

import type { TabParamList } from './routes';

const TABS_WITH_SIDE_PANE: readonly (keyof TabParamList)[] = ['Tree', 'People'];

/** Returns the Person routes that lie directly on a tab with a side pane. */
export function listSidePaneRoutes<State extends NavigationState>(
  state: State,
): State['routes'][number][] {
  if (!TABS_WITH_SIDE_PANE.includes(getSelectedTab(state))) return [];
  const detailRoutes = state.routes.slice(1);
  const endIndex = detailRoutes.findIndex(({ name }) => name !== 'Person');
  return endIndex === -1 ? detailRoutes : detailRoutes.slice(0, endIndex);
}

/** Returns a stack `state` that holds only `routes`, with the last one on top. */
export function selectRoutes<State extends NavigationState>(
  state: State,
  routes: State['routes'][number][],
): State {
  return { ...state, routes, index: routes.length - 1 };
}
