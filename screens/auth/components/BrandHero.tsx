import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppText } from '../../../components/ui/AppText';
import { PITCH_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import { BrandMark } from './BrandMark';

/** Below this window height, the illustration is left out so that the form stays in view. */
const MIN_ILLUSTRATED_HEIGHT = 760;

/** A give-and-go into the penalty area, on grass that extends to any aspect ratio. */
function MoveIllustration(): ReactElement {
  const { grass, grassStripe, line, home, away, awayGoalkeeper, selection } = PITCH_COLORS;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 700 190"
      preserveAspectRatio="xMaxYMid slice"
      aria-hidden
    >
      <Rect width={700} height={190} fill={grass} />
      <Path
        d="M0 0v190M100 0v190M200 0v190M300 0v190M400 0v190M500 0v190M600 0v190M700 0v190"
        stroke={grassStripe}
        strokeWidth={50}
      />
      <G stroke={line} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path
          d="M684 0v190M684 14h-92v162h92M684 58h-32v74h32M592 62a42 42 0 0 0 0 66M250 0v190M200 95a50 50 0 1 0 100 0a50 50 0 1 0-100 0"
          strokeOpacity={0.55}
        />
        <Path d="m450 78 58 50m-11-2 11 2-3-11M538 131l70-58m-11 2 11-2-4 10" />
        <Path d="M453 57q76-34 146-6" stroke={selection} strokeDasharray="5 7" />
        <Path d="m592 42 8 9-12 2" stroke={selection} />
        <Circle cx={436} cy={66} r={13} fill={home} />
        <Circle cx={523} cy={142} r={13} fill={home} />
        <Rect x={506} y={66} width={24} height={24} rx={7} fill={away} />
        <Rect x={604} y={126} width={24} height={24} rx={7} fill={away} />
        <Rect x={654} y={83} width={24} height={24} rx={7} fill={awayGoalkeeper} />
      </G>
      <Circle cx={619} cy={62} r={7} fill={line} />
    </Svg>
  );
}

export function BrandHero(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View style={styles.hero}>
      {isIllustrated && (
        <View style={styles.illustration}>
          <MoveIllustration />
        </View>
      )}
      <View style={styles.brand}>
        <BrandMark size={58} />
        <View style={styles.text}>
          <AppText variant="title" color="onScoreboard">
            {t('common.appName')}
          </AppText>
          <AppText variant="bodyStrong" color="onScoreboardSecondary">
            {t('auth.tagline')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: { borderRadius: RADIUS.sheet, backgroundColor: colors.scoreboard, overflow: 'hidden' },
  illustration: { height: 190 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.gutter },
  text: { flex: 1 },
}));
