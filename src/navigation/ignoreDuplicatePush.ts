import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

import type { RootStackParamList } from './routes';

type RootRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootStackParamList>,
  Action
>;

/** Ignores a push of the top route's name and params, such as the second one of a double tap. */
export function ignoreDuplicatePush<Action extends NavigationAction>(
  router: RootRouter<Action>,
): Partial<RootRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      const topRoute = state.routes.at(-1);
      const nextTopRoute = nextState?.routes.at(-1);
      const isSameRoute =
        nextTopRoute?.name === topRoute?.name && shallow(nextTopRoute?.params, topRoute?.params);
      return action.type === 'PUSH' && isSameRoute ? state : nextState;
    },
  };
}
