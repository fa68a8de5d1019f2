import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { PITCH_COLORS } from '../../../constants/theme';
import { useThemeColors } from '../../../hooks/useTheme';

const BALL_COLOR = '#F26B35';

/** Draws assets/source/mark.svg. It needs the scoreboard colour behind it. */
export function BrandMark({ size }: { readonly size: number }): ReactElement {
  const { scoreboard } = useThemeColors();
  const { grass, neutral } = PITCH_COLORS;
  return (
    <Svg width={size} height={size} viewBox="140 96 744 744" aria-hidden>
      <Circle cx={512} cy={512} r={290} fill="none" stroke={grass} strokeWidth={34} />
      <Path
        d="M512 222 763 657H261Z"
        fill="none"
        stroke={neutral}
        strokeWidth={30}
        strokeLinejoin="round"
      />
      <G stroke={scoreboard} strokeWidth={26}>
        <Circle cx={512} cy={222} r={104} fill={BALL_COLOR} />
        <Circle cx={763} cy={657} r={104} fill={neutral} />
        <Circle cx={261} cy={657} r={104} fill={neutral} />
      </G>
      <Rect x={462} y={462} width={100} height={100} rx={28} fill={grass} />
    </Svg>
  );
}
