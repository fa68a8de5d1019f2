import type { ColorName } from '../../constants/theme';

export const TONE_COLORS = {
  neutral: { text: 'textSecondary', background: 'surfaceMuted' },
  accent: { text: 'accentText', background: 'primaryContainer' },
  success: { text: 'successText', background: 'successContainer' },
  warning: { text: 'warningText', background: 'warningContainer' },
  danger: { text: 'dangerText', background: 'dangerContainer' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
