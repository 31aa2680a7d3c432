import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { ScaledWindowWidthContext } from '@/hooks/useScaledWindowWidth';
import { useServices, useSettingsStore } from '@/stores/StoresContext';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';

/**
 * Applies the theme setting to Paper, the status bar, the root view and the native controls, and
 * provides the scaled window width.
 */
export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = useServices();
  const themeSetting = useSettingsStore((state) => state.theme);
  const systemColorScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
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
    <ScaledWindowWidthContext value={width / fontScale}>
      <PaperProvider theme={theme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ScaledWindowWidthContext>
  );
}
