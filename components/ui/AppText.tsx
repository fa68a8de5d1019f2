import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';

export type AppTextProps = TextProps & {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
};

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'label', 'caption'];
/** Text that is large already grows less, so that its words do not break. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.1,
  number: 1.3,
  numberLarge: 1,
};

export function AppText({
  variant = 'body',
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  const colorName =
    color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');
  return (
    <Text
      accessibilityRole={variant === 'title' || variant === 'section' ? 'header' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[colorName] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
