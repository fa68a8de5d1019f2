import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { readonly name: IconName; readonly size?: number; readonly color?: ColorName };

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
