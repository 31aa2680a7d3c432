import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomNavigation, Drawer } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createPaperIcon } from '@/components/Icon';
import { useHasTabRail } from '@/hooks/useHasTabRail';
import { usePalette } from '@/theme/themes';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Tree', icon: 'git-network' },
  { name: 'People', icon: 'people' },
  { name: 'More', icon: 'grid' },
] as const;

interface TabBarProps extends Pick<BottomTabBarProps, 'navigation'> {
  readonly selectedIndex: number;
}

/** A bar at the bottom, or a rail on the left in landscape and in a wide window. */
export const TabBar = memo(function TabBar({ selectedIndex, navigation }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabRail = useHasTabRail();
  const routes = TABS.map(({ name, icon }) => ({
    key: name,
    title: t(`tabs.${name}`),
    accessibilityLabel: t(`tabs.${name}`),
    focusedIcon: createPaperIcon(icon),
    unfocusedIcon: createPaperIcon(`${icon}-outline`),
  }));
  const colors = { backgroundColor: palette.navigationBar, borderColor: palette.outlineVariant };

  if (hasTabRail) {
    const theme = { colors: { onSurface: palette.primary, onSurfaceVariant: palette.caption } };
    return (
      <View style={[styles.rail, colors, { paddingLeft: insets.left }]}>
        {routes.map(({ key, title, ...itemProps }, index) => (
          <Drawer.CollapsedItem
            key={key}
            label={title}
            active={index === selectedIndex}
            labelMaxFontSizeMultiplier={1}
            theme={theme}
            onPress={() => navigation.navigate(key)}
            {...itemProps}
          />
        ))}
      </View>
    );
  }
  return (
    <BottomNavigation.Bar
      navigationState={{ index: selectedIndex, routes }}
      onTabPress={({ route }) => navigation.navigate(route.key)}
      safeAreaInsets={insets}
      keyboardHidesNavigationBar={false}
      activeColor={palette.primary}
      inactiveColor={palette.caption}
      style={[styles.bar, colors]}
    />
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  rail: { justifyContent: 'center', borderRightWidth: 1 },
});
