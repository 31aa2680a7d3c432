import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { applyOpacity, TINT_OPACITY } from './colors';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export type AppTheme = MD3Theme & { readonly palette: Palette };

const BLACK = '#000000';

function createPaperColors(palette: Palette, inversePalette: Palette): MD3Theme['colors'] {
  return {
    primary: palette.primary,
    onPrimary: palette.background,
    primaryContainer: palette.primaryContainer,
    onPrimaryContainer: palette.primary,
    secondary: palette.primary,
    onSecondary: palette.background,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.primary,
    tertiary: palette.onSurfaceVariant,
    onTertiary: palette.background,
    tertiaryContainer: palette.surfaceVariant,
    onTertiaryContainer: palette.onSurface,
    error: palette.error,
    onError: palette.background,
    errorContainer: applyOpacity(palette.error, TINT_OPACITY),
    onErrorContainer: palette.error,
    background: palette.background,
    onBackground: palette.onSurface,
    surface: palette.surface,
    onSurface: palette.onSurface,
    surfaceVariant: palette.surfaceVariant,
    onSurfaceVariant: palette.onSurfaceVariant,
    surfaceDisabled: applyOpacity(palette.onSurface, 0.12),
    onSurfaceDisabled: applyOpacity(palette.onSurface, 0.38),
    outline: palette.outline,
    outlineVariant: palette.outlineVariant,
    inverseSurface: inversePalette.surface,
    inverseOnSurface: inversePalette.onSurface,
    inversePrimary: inversePalette.primary,
    shadow: BLACK,
    scrim: BLACK,
    backdrop: applyOpacity(BLACK, 0.6),
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surfaceVariant,
      level5: palette.surfaceVariant,
    },
  };
}

export const DARK_THEME: AppTheme = {
  ...MD3DarkTheme,
  colors: createPaperColors(DARK_PALETTE, LIGHT_PALETTE),
  palette: DARK_PALETTE,
};

export const LIGHT_THEME: AppTheme = {
  ...MD3LightTheme,
  colors: createPaperColors(LIGHT_PALETTE, DARK_PALETTE),
  palette: LIGHT_PALETTE,
};

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}
