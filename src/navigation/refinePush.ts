import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import type { RootStackParamList } from './routes';
import { selectRoutes } from './splitRoutes';

type RootRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootStackParamList>,
  Action
>;

/**
 * Ignores a push of the top route's name and params, such as the second one of a double tap. A push
 * from the tabs replaces the routes above them, which a side pane leaves open.
 */
export function refinePush<Action extends NavigationAction>(
  router: RootRouter<Action>,
): Partial<RootRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.type !== 'PUSH') return router.getStateForAction(state, action, options);
      const isFromTabs = action.source === state.routes[0]?.key;
      const baseState = isFromTabs ? selectRoutes(state, state.routes.slice(0, 1)) : state;
      const nextState = router.getStateForAction(baseState, action, options);
      const topRoute = state.routes.at(-1);
      const nextTopRoute = nextState?.routes.at(-1);
      const isSameRoute =
        nextTopRoute?.name === topRoute?.name && shallow(nextTopRoute?.params, topRoute?.params);
      return isSameRoute ? state : nextState;
    },
  };
}
