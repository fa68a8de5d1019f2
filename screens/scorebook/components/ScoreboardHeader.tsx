import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { formatScore } from '../../../domain/matches/formatFigures';
import { useAppState } from '../../../hooks/useAppStore';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Match } from '../../../schemas/collections';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { MAX_FONT_SCALE, useIsLandscape } from '../hooks/useScorebookLayout';

function ScoreText({ match }: { readonly match: Match }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const score = useLiveMatch(match, ({ statistics: { goalsFor, goalsAgainst } }) => ({
    goalsFor,
    goalsAgainst,
  }));
  const shootout = useLiveMatch(match, ({ statistics }) => statistics.shootout);
  return (
    <View
      accessible
      aria-live="polite"
      accessibilityLabel={t('scorebook.header.score', {
        score: formatScore({ ...score, shootout }, t),
      })}
    >
      <AppText variant="numberLarge" color="onScoreboard" isCentered style={styles.score}>
        {`${score.goalsFor} – ${score.goalsAgainst}`}
      </AppText>
      {shootout && (
        <AppText variant="caption" color="onScoreboardSecondary" isCentered>
          {t('scorebook.header.shootout', shootout)}
        </AppText>
      )}
    </View>
  );
}

function TeamName({ name }: { readonly name: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="row"
      color="onScoreboard"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.teamName}
    >
      {name}
    </AppText>
  );
}

type ScoreboardHeaderProps = {
  readonly match: Match;
  readonly onOpenMenu?: () => void;
  /** The clock and its controls. */
  readonly children?: ReactNode;
};

export function ScoreboardHeader({
  match,
  onOpenMenu,
  children,
}: ScoreboardHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const teamName = useAppState((state) => state.records.teams.get(match.teamId)?.name ?? '');
  const padding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.header, padding]}>
      {isFocused && <StatusBar style="light" />}
      <View style={isLandscape ? styles.singleRow : styles.stackedRows}>
        <View style={[styles.scoreRow, isLandscape && styles.filled]}>
          <IconButton
            icon="chevron-back"
            color="onScoreboard"
            label={t('common.actions.back')}
            onPress={() => navigation.goBack()}
          />
          <TeamName name={teamName} />
          <ScoreText match={match} />
          <TeamName name={match.opponent} />
          <View style={styles.menu}>
            {onOpenMenu && (
              <IconButton
                icon="ellipsis-horizontal"
                color="onScoreboard"
                label={t('common.actions.more')}
                onPress={onOpenMenu}
              />
            )}
          </View>
        </View>
        {!!children && (
          <View style={[styles.controls, isLandscape && styles.sideControls]}>{children}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    alignItems: 'center',
    backgroundColor: colors.scoreboard,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  stackedRows: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingBottom: SPACING.sm },
  singleRow: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  filled: { flex: 1 },
  scoreRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  score: { paddingHorizontal: SPACING.sm, fontSize: 48, lineHeight: 54 },
  teamName: { flex: 1, fontSize: 14, lineHeight: 17 },
  menu: { width: MIN_TOUCH_SIZE },
  controls: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  sideControls: { width: 350 },
}));
