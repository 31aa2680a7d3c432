import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { TreeScreen } from '@/screens/tree/TreeScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useIsLandscape } from '@/hooks/useIsLandscape';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const tabBarPosition = useIsLandscape() ? 'left' : 'bottom';
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tree" component={TreeScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
