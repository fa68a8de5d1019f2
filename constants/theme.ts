const lightColors = {
  background: '#F6F6F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEBE4',
  surfaceRaised: '#FFFFFF',
  textPrimary: '#16201B',
  textSecondary: '#55615A',
  divider: '#E2E4DC',
  outline: '#7C867F',
  primary: '#C2451A',
  onPrimary: '#FFFFFF',
  accentText: '#AD3C14',
  primaryContainer: '#FBEDE6',
  inverseSurface: '#16201B',
  onInverseSurface: '#FFFFFF',
  successText: '#17542F',
  successContainer: '#E4F1E8',
  warningText: '#6F4E00',
  warningContainer: '#FCF1D0',
  dangerText: '#B3261E',
  dangerContainer: '#FCE9E7',
  chartStrong: '#2E7D4B',
  chartSoft: '#BCD9C5',
  scoreboard: '#12291E',
  scoreboardControl: '#2F4439',
  onScoreboard: '#FFFFFF',
  onScoreboardSecondary: '#B9CFC1',
  backdrop: '#0D120F99',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Readonly<Record<ColorName, string>>;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0D120F',
  surface: '#171E1A',
  surfaceMuted: '#232C26',
  surfaceRaised: '#3B473F',
  textPrimary: '#F2F5F1',
  textSecondary: '#A5B0A8',
  divider: '#28312B',
  outline: '#717D75',
  accentText: '#FF9A6E',
  primaryContainer: '#3A2117',
  inverseSurface: '#F2F5F1',
  onInverseSurface: '#16201B',
  successText: '#8FE0AA',
  successContainer: '#173323',
  warningText: '#F2CF6B',
  warningContainer: '#352B0E',
  dangerText: '#FF9B93',
  dangerContainer: '#3B1A18',
  chartStrong: '#5FBF82',
  chartSoft: '#2C5239',
  backdrop: '#000000B3',
};

export const THEME_COLORS: Readonly<Record<'light' | 'dark', ThemeColors>> = {
  light: lightColors,
  dark: darkColors,
};

/** Colours of the game itself, equal in both themes and in print. */
export const PITCH_COLORS = {
  grass: '#2E7D4B',
  grassStripe: '#338552',
  line: '#FFFFFF',
  home: '#1E56C8',
  away: '#D7322B',
  goalkeeper: '#F2C230',
  awayGoalkeeper: '#22272B',
  neutral: '#F6F6F1',
  cone: '#FF9F2E',
  selection: '#FFD84D',
  yellowCard: '#F2C230',
  redCard: '#D7322B',
} as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  numeric: 'BarlowCondensed_700Bold',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
  section: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 19,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  row: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
  numberSmall: { fontFamily: FONT_FAMILIES.numeric, fontSize: 20, lineHeight: 24 },
  number: { fontFamily: FONT_FAMILIES.numeric, fontSize: 28, lineHeight: 34 },
  numberLarge: { fontFamily: FONT_FAMILIES.numeric, fontSize: 54, lineHeight: 62 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { thumbnail: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Width of the content column on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 720;
