import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettingsStore } from '@/stores/StoresContext';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

/** Applies the theme setting to Paper, the status bar and the native root view. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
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
