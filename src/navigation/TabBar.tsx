import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomNavigation } from 'react-native-paper';

import { createPaperIcon } from '@/components/Icon';
import { usePalette } from '@/theme/themes';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Tree', icon: 'git-network' },
  { name: 'People', icon: 'people' },
  { name: 'More', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const routes = TABS.map(({ name, icon }) => ({
    key: name,
    title: t(`tabs.${name}`),
    accessibilityLabel: t(`tabs.${name}`),
    focusedIcon: createPaperIcon(icon),
    unfocusedIcon: createPaperIcon(`${icon}-outline`),
  }));
  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes }}
      onTabPress={({ route }) => navigation.navigate(route.key)}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      activeColor={palette.primary}
      inactiveColor={palette.caption}
      style={[
        styles.bar,
        { backgroundColor: palette.navigationBar, borderTopColor: palette.outlineVariant },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
});
