import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  configureFonts,
  useTheme as usePaperTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { FONT_FAMILIES, THEME_COLORS } from '../../constants/theme';
import { useThemeName } from '../../hooks/useTheme';

function createPaperTheme(
  baseTheme: MD3Theme,
  themeName: keyof typeof THEME_COLORS,
  isMotionReduced: boolean,
): MD3Theme {
  const colors = THEME_COLORS[themeName];
  const { surface } = colors;
  return {
    ...baseTheme,
    dark: themeName === 'dark',
    animation: { scale: isMotionReduced ? 0 : 1 },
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
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.textSecondary,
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

export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  // This is Paper's default theme. Importing it by name would bundle all of Paper.
  const baseTheme = usePaperTheme();
  const themeName = useThemeName();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createPaperTheme(baseTheme, themeName, isMotionReduced),
    [baseTheme, themeName, isMotionReduced],
  );
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}
