import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices, useSettingsStore } from '@/stores/StoresContext';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

/** Applies the theme setting to Paper, the status bar, the root view and the native controls. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useServices();
  const themeSetting = useSettingsStore((state) => state.theme);
  const systemColorScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const isDark = (themeSetting === 'system' ? systemColorScheme : themeSetting) === 'dark';
  const theme = useMemo(
    () => ({
      ...(isDark ? DARK_THEME : LIGHT_THEME),
      animation: { scale: isMotionReduced ? 0 : 1 },
    }),
    [isDark, isMotionReduced],
  );

  useEffect(() => appearance.setColorScheme(themeSetting), [appearance, themeSetting]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.palette.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
