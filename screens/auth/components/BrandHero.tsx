import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppText } from '../../../components/ui/AppText';
import { PITCH_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook, useThemeColors } from '../../../hooks/useTheme';
import { BrandMark } from './BrandMark';

/** Below this window height, the hero shrinks to one row so that the form stays in view. */
const MIN_TALL_HEIGHT = 740;

/** A give-and-go at the edge of the penalty area. */
function MoveIllustration(): ReactElement {
  const { scoreboardControl } = useThemeColors();
  const { line, home, away, selection } = PITCH_COLORS;
  return (
    <Svg width={230} height={170} viewBox="0 0 230 170" aria-hidden>
      <Path
        d="M230 14H150v142h80M230 52h-30v66h30M150 58a36 36 0 0 0 0 54"
        stroke={scoreboardControl}
        strokeWidth={2}
        fill="none"
      />
      <G stroke={line} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d="M48 42 98 88M88 87l10 1-2-10M124 90l44-40M158 51l10-1-2 10" />
        <Path d="M54 27Q110 12 164 32" stroke={selection} strokeDasharray="5 6" />
        <Path d="m157 24 8 8-11 2" stroke={selection} />
        <Circle cx={37} cy={32} r={11} fill={home} />
        <Circle cx={111} cy={101} r={11} fill={home} />
        <Rect x={102} y={42} width={20} height={20} rx={6} fill={away} />
      </G>
      <Circle cx={177} cy={40} r={6} fill={line} />
    </Svg>
  );
}

export function BrandHero(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;
  return (
    <View style={[styles.hero, isTall ? styles.tall : styles.compact]}>
      {isTall && (
        <View style={styles.illustration}>
          <MoveIllustration />
        </View>
      )}
      <BrandMark size={isTall ? 64 : 52} />
      <View style={styles.text}>
        <AppText variant="title" color="onScoreboard">
          {t('common.appName')}
        </AppText>
        <AppText variant="bodyStrong" color="onScoreboardSecondary">
          {t('auth.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hero: {
    gap: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.scoreboard,
    overflow: 'hidden',
  },
  tall: {
    flexGrow: 1,
    minHeight: 236,
    maxHeight: 340,
    justifyContent: 'space-between',
    padding: SPACING.xl,
  },
  compact: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg },
  illustration: { position: 'absolute', top: SPACING.sm, right: 0 },
  text: { flexShrink: 1 },
}));
