import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, type ReactNode } from 'react';

import { SnackbarOffsetContext } from '@/components/SnackbarProvider';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { TreeScreen } from '@/screens/tree/TreeScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const TAB_BAR_HEIGHT = 80;
/** The height of the tree's focus bar and of the button at the bottom of Home. */
const FOOTER_HEIGHT = 76;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const isLandscape = useIsLandscape();
  const tabBarPosition = isLandscape ? 'left' : 'bottom';
  const setSnackbarOffset = use(SnackbarOffsetContext);

  useFocusEffect(
    useCallback(() => {
      setSnackbarOffset(FOOTER_HEIGHT + (isLandscape ? 0 : TAB_BAR_HEIGHT));
      return () => setSnackbarOffset(0);
    }, [isLandscape, setSnackbarOffset]),
  );

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={({ state, navigation }) => (
        <TabBar selectedIndex={state.index} navigation={navigation} />
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tree" component={TreeScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
