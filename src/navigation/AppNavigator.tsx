import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import { LanguageBoundary } from '@/components/LanguageBoundary';
import { OverlayHost } from '@/components/OverlayHost';
import { CarryOverOffer } from '@/screens/carryOver/CarryOverOffer';
import { FileImportOverlay } from '@/screens/fileImport/FileImportOverlay';
import { StorageNotices } from '@/screens/storageNotices/StorageNotices';
import type { AppTheme } from '@/theme/themes';

import { RootStack } from './RootStack';

/** The navigator, with the overlays that can appear above any screen. */
export function AppNavigator(): ReactNode {
  const appTheme = useTheme<AppTheme>();
  const theme = useMemo(() => createNavigationTheme(appTheme), [appTheme]);
  return (
    <NavigationContainer theme={theme}>
      <OverlayHost>
        <RootStack />
        <FileImportOverlay />
        <LanguageBoundary>
          <CarryOverOffer />
        </LanguageBoundary>
      </OverlayHost>
      <StorageNotices />
    </NavigationContainer>
  );
}

function createNavigationTheme({ dark, palette }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.navigationBar,
      text: palette.onSurface,
      border: palette.outlineVariant,
      notification: palette.error,
    },
  };
}
