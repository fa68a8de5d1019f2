import type { ReactElement, ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { FONT_FAMILIES, THEME_COLORS, type ThemeColors } from '../../constants/theme';
import { useThemeName } from '../../hooks/useTheme';

function createPaperTheme(baseTheme: MD3Theme, colors: ThemeColors): MD3Theme {
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.accentText,
      secondary: colors.textSecondary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.accentText,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.dangerText,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, THEME_COLORS.light),
  dark: createPaperTheme(MD3DarkTheme, THEME_COLORS.dark),
};

export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const theme = PAPER_THEMES[useThemeName()];
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  return <PaperThemeProvider theme={{ ...theme, animation }}>{children}</PaperThemeProvider>;
}
