import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { formatScore } from '../../domain/matches/formatFigures';
import {
  getOutcome,
  type MatchResult,
  type SeasonStatistics,
} from '../../domain/statistics/computeSeasonStatistics';
import { listRecordFigures } from '../../domain/statistics/figures';
import { createStylesHook, useThemeColors } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TONE_COLORS } from '../ui/tones';
import { Touchable } from '../ui/Touchable';
import { FigureGrid } from './FigureGrid';
import { OUTCOME_TONES } from './outcomeTones';

const FORM_MATCH_COUNT = 5;

function FormResult({
  result: { match, summary },
}: {
  readonly result: MatchResult;
}): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const outcome = getOutcome(summary);
  const { text, background } = TONE_COLORS[OUTCOME_TONES[outcome]];
  return (
    <Touchable
      accessibilityLabel={t('statistics.formResult', {
        outcome: t(`statistics.outcomes.${outcome}`),
        score: formatScore(summary, t),
        opponent: match.opponent,
      })}
      onPress={() => navigation.navigate('MatchReport', { matchId: match.id })}
      style={[styles.result, { backgroundColor: colors[background] }]}
    >
      <AppText variant="numberSmall" color={text} maxFontSizeMultiplier={1.2}>
        {t(`statistics.outcomeInitials.${outcome}`)}
      </AppText>
      <AppText variant="caption" color={text} maxFontSizeMultiplier={1.2}>
        {formatScore({ ...summary, shootout: null }, t)}
      </AppText>
    </Touchable>
  );
}

/** Matches won, drawn and lost, and the latest results. */
export function SeasonRecord({
  statistics,
}: {
  readonly statistics: SeasonStatistics;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card>
      <FigureGrid figures={listRecordFigures(statistics, t)} />
      <View style={styles.form}>
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.formLabel}
        >
          {t('statistics.form')}
        </AppText>
        {statistics.results.slice(-FORM_MATCH_COUNT).map((result) => (
          <FormResult key={result.match.id} result={result} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  form: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  formLabel: { flex: 1 },
  result: {
    width: MIN_TOUCH_SIZE,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
  },
}));
