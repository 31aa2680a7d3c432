import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  NativeStackView,
  type createNativeStackNavigator,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useIsWideWindow } from '@/hooks/useIsWideWindow';

import { listSidePaneRoutes, selectRoutes } from './splitRoutes';
import { SplitView } from './SplitView';

/**
 * A native stack whose first route is the tabs. In a wide window, `listSidePaneRoutes` are drawn
 * beside the tabs instead of over them. The state is the same in both layouts, so a rotation keeps
 * the history and going back needs no special case.
 */
function SplitStackNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, navigation, describe, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const paneRoutes = useIsWideWindow() ? listSidePaneRoutes(state) : [];
  const mainRoutes = state.routes.filter((route) => !paneRoutes.includes(route));

  const sidePane = paneRoutes.length > 0 && (
    <NativeStackView
      state={selectRoutes(state, paneRoutes)}
      descriptors={descriptors}
      navigation={navigation}
      describe={describe}
    />
  );
  const mainDescriptors = { ...descriptors };
  const tabs = descriptors[state.routes[0]?.key ?? ''];
  if (tabs) {
    mainDescriptors[tabs.route.key] = {
      ...tabs,
      render: () => <SplitView sidePane={sidePane}>{tabs.render()}</SplitView>,
    };
  }

  return render(
    <NativeStackView
      state={selectRoutes(state, mainRoutes)}
      descriptors={mainDescriptors}
      navigation={navigation}
      describe={describe}
    />,
  );
}

export const createSplitStackNavigator: typeof createNativeStackNavigator =
  createNavigatorFactory(SplitStackNavigator);
