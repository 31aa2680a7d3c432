import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, type ReactNode } from 'react';

import { SnackbarOffsetContext } from '@/components/SnackbarProvider';
import { useHasTabRail } from '@/hooks/useHasTabRail';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { TreeScreen } from '@/screens/tree/TreeScreen';

import { renderScreenLayout } from './renderScreenLayout';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const TAB_BAR_HEIGHT = 80;
/** The height of the tree's focus bar and of the button at the bottom of Home. */
const FOOTER_HEIGHT = 76;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const hasTabRail = useHasTabRail();
  const tabBarPosition = hasTabRail ? 'left' : 'bottom';
  const setSnackbarOffset = use(SnackbarOffsetContext);

  useFocusEffect(
    useCallback(() => {
      setSnackbarOffset(FOOTER_HEIGHT + (hasTabRail ? 0 : TAB_BAR_HEIGHT));
      return () => setSnackbarOffset(0);
    }, [hasTabRail, setSnackbarOffset]),
  );

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenLayout={renderScreenLayout}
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
