import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, PITCH_COLORS, SPACING } from '../../../constants/theme';
import { isPeriodOpen } from '../../../domain/matches/matchClock';
import { formatClock, getPeriodMinutes } from '../../../domain/matches/matchTime';
import { getBreakName, getPeriodName, getPeriodUnit } from '../../../domain/matches/periodNames';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Match } from '../../../schemas/collections';
import { pauseClock, resumeClock } from '../../../state/scorebook/clockActions';
import { selectLiveMatch } from '../../../state/scorebook/scorebookSelectors';
import { useClockValue, useLiveMatch } from '../hooks/useLiveMatch';
import { useMatchFlow } from '../hooks/useMatchFlow';
import { MAX_FONT_SCALE } from '../hooks/useScorebookLayout';

type MatchProps = { readonly match: Match };

function ClockText({ match }: MatchProps): ReactElement {
  const styles = useStyles();
  const text = useClockValue(match, (elapsedSeconds, { clock }) =>
    formatClock({ period: Math.max(1, clock.period), elapsedSeconds }, match),
  );
  return (
    <AppText variant="number" color="onScoreboard" style={styles.time}>
      {text}
    </AppText>
  );
}

function PhaseText({ match }: MatchProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const phase = useClockValue(match, (elapsedSeconds, { clock, status }) => {
    if (status === 'final') return 'final';
    const isOverdue = elapsedSeconds >= getPeriodMinutes(clock.period, match) * 60;
    return clock.phase === 'running' && isOverdue ? 'addedTime' : clock.phase;
  });
  const period = useLiveMatch(match, ({ clock }) => clock.period);
  function getText(): string {
    if (phase === 'running') return getPeriodName(period, match, t);
    if (phase === 'break') return getBreakName(period, match, t);
    return t(`scorebook.header.phases.${phase}`);
  }
  return (
    <AppText
      variant="secondary"
      color="onScoreboardSecondary"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.phase}
    >
      {getText()}
    </AppText>
  );
}

export function ClockControls({
  match,
  onCorrectClock,
}: MatchProps & { readonly onCorrectClock: () => void }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { t } = useTranslation();
  const { canManage, finishPeriod } = useMatchFlow(match);
  const { period, isOpen, isRunning } = useLiveMatch(match, ({ clock, status }) => ({
    period: clock.period,
    isOpen: status === 'live' && isPeriodOpen(clock),
    isRunning: status === 'live' && clock.phase === 'running',
  }));

  function openBoard(): void {
    const { onPitchIds, statistics } = selectLiveMatch(store.getState(), match);
    navigation.navigate('SidelineBoard', {
      matchId: match.id,
      teamId: match.teamId,
      playerIds: onPitchIds,
      goalkeeperId: statistics.pitch.goalkeeperId,
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('scorebook.clock.correct')}
        onPress={isOpen ? onCorrectClock : undefined}
        style={styles.clock}
      >
        <View style={[styles.dot, isRunning && styles.runningDot]} />
        <ClockText match={match} />
        <PhaseText match={match} />
      </Touchable>
      {isOpen && (
        <IconButton
          icon={isRunning ? 'pause' : 'play'}
          color="onScoreboard"
          label={t(isRunning ? 'scorebook.clock.pause' : 'scorebook.clock.resume')}
          style={[styles.control, !isRunning && styles.emphasizedControl]}
          onPress={() => runAction(() => (isRunning ? pauseClock : resumeClock)(store, match.id))}
        />
      )}
      {canManage && (
        <IconButton
          icon="easel-outline"
          color="onScoreboard"
          label={t('scorebook.header.board')}
          style={styles.control}
          onPress={openBoard}
        />
      )}
      {isOpen && (
        <Touchable style={[styles.control, styles.textControl]} onPress={finishPeriod}>
          <AppText
            variant="row"
            color="onScoreboard"
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {t(`scorebook.clock.end.${getPeriodUnit(period, match)}`)}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  clock: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.outline },
  runningDot: { backgroundColor: PITCH_COLORS.cone },
  time: { fontVariant: ['tabular-nums'] },
  phase: { flex: 1, marginLeft: 2, lineHeight: 15 },
  control: { borderRadius: 14, backgroundColor: colors.scoreboardControl },
  emphasizedControl: { backgroundColor: colors.primary },
  textControl: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  label: { fontSize: 14 },
}));
