import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { pickTextColor } from '../../../domain/colors/contrast';
import { useThemeColors } from '../../../hooks/useTheme';

type KitShirtProps = { readonly kitColor: string; readonly size?: number };

export function KitShirt({ kitColor, size = 60 }: KitShirtProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 60 60" aria-hidden>
      <Rect width={60} height={60} rx={16} fill={colors.surfaceMuted} />
      <Path
        d="M23 12 14.5 15.5 8 27l7.5 4 3-4.5V48h23V26.5l3 4.5 7.5-4-6.5-11.5L37 12q-7 7-14 0z"
        fill={kitColor}
        stroke={colors.outline}
        strokeWidth={0.75}
        strokeLinejoin="round"
      />
      <Path
        d="M22 14.5q8 7.5 16 0M10.5 25.5l5.5 3M49.5 25.5l-5.5 3"
        fill="none"
        stroke={pickTextColor(kitColor)}
        strokeOpacity={0.85}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
