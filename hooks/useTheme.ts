import { StyleSheet, useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '../constants/theme';

export function useThemeName(): keyof typeof THEME_COLORS {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

/** Builds the styles once per theme, and returns the hook that selects the current ones. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
