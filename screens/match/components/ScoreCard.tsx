import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OUTCOME_TONES } from '../../../components/statistics/outcomeTones';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { RADIUS, SPACING } from '../../../constants/theme';
import {
  getMatchOutcome,
  type MatchScore,
} from '../../../domain/statistics/computeSeasonStatistics';
import { createStylesHook } from '../../../hooks/useTheme';
import type { MatchContext } from '../hooks/useMatchContext';

type ScoreCardProps = Pick<MatchContext, 'match' | 'team'> & {
  readonly summary: MatchScore;
  readonly label?: string;
  readonly scorersFor?: readonly string[];
  readonly scorersAgainst?: readonly string[];
};

export function ScoreCard({
  match,
  team,
  summary,
  label,
  scorersFor = [],
  scorersAgainst = [],
}: ScoreCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const outcome = getMatchOutcome(summary);
  const renderName = (name: string): ReactElement => (
    <AppText
      variant="row"
      color="onScoreboard"
      isCentered
      numberOfLines={3}
      maxFontSizeMultiplier={1.1}
      style={styles.side}
    >
      {name}
    </AppText>
  );
  return (
    <View style={styles.card}>
      {!!label && (
        <AppText variant="label" color="onScoreboardSecondary" isCentered numberOfLines={2}>
          {label}
        </AppText>
      )}
      <View accessible style={styles.scoreRow}>
        {renderName(team.name)}
        <AppText
          variant="numberLarge"
          style={styles.score}
          color="onScoreboard"
        >{`${summary.goalsFor} – ${summary.goalsAgainst}`}</AppText>
        {renderName(match.opponent)}
      </View>
      {summary.shootout && (
        <AppText variant="secondaryStrong" color="onScoreboard" isCentered>
          {t('match.shootout', summary.shootout)}
        </AppText>
      )}
      <View style={styles.detailRow}>
        <AppText variant="secondary" color="onScoreboardSecondary" style={styles.side}>
          {scorersFor.join('\n')}
        </AppText>
        {summary.status === 'final' ? (
          <Badge label={t(`statistics.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
        ) : (
          <Badge label={t('match.live')} tone="accent" />
        )}
        <AppText
          variant="secondary"
          color="onScoreboardSecondary"
          style={[styles.side, styles.endAligned]}
        >
          {scorersAgainst.join('\n')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 6,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scoreboard,
  },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  detailRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  side: { flex: 1, minWidth: 0 },
  score: { flexShrink: 0 },
  endAligned: { textAlign: 'right' },
}));
