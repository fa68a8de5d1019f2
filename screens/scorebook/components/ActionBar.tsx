import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/ui/AppText';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { getNextPeriodKind } from '../../../domain/matches/matchTime';
import { getPeriodName } from '../../../domain/matches/periodNames';
import { createStylesHook } from '../../../hooks/useTheme';
import type { Match } from '../../../schemas/collections';
import { useDoubleTapCheck } from '../hooks/useDoubleTapCheck';
import { useEventRecorder } from '../hooks/useEventRecorder';
import { useLiveMatch } from '../hooks/useLiveMatch';
import { useMatchFlow } from '../hooks/useMatchFlow';
import { SIDE_PANEL_WIDTH, useIsLandscape } from '../hooks/useScorebookLayout';
import { LastEventRow } from './LastEventRow';

type ActionBarProps = {
  readonly match: Match;
  readonly onOpenBench: () => void;
  readonly onOpenShootout: () => void;
};

/** Returns the buttons of the match's phase, the main one first. */
function usePhaseButtons({ match, onOpenBench, onOpenShootout }: ActionBarProps): ButtonProps[] {
  const { t } = useTranslation();
  const flow = useMatchFlow(match);
  const { record } = useEventRecorder(match.id);
  const isDoubleTap = useDoubleTapCheck(match.id);
  const { status, phase, period, benchCount, isLevel, hasShootout } = useLiveMatch(
    match,
    ({ status, clock, benchIds, statistics }) => ({
      status,
      phase: clock.phase,
      period: clock.period,
      benchCount: benchIds.length,
      isLevel: statistics.goalsFor === statistics.goalsAgainst,
      hasShootout: statistics.shootout !== null,
    }),
  );
  function recordGoal(type: 'goal' | 'goalAgainst'): void {
    if (!isDoubleTap()) record({ type });
  }
  const bench: ButtonProps = {
    label: t('scorebook.actions.bench', { count: benchCount }),
    icon: 'swap-vertical',
    onPress: onOpenBench,
  };

  if (status === 'final') {
    const report = { label: t('scorebook.actions.report'), onPress: flow.openReport };
    const reopen = { label: t('scorebook.actions.reopen'), onPress: flow.reopen };
    return flow.canManage ? [report, reopen] : [report];
  }
  if (phase !== 'break') {
    return [
      {
        label: t('scorebook.actions.ourGoal'),
        icon: 'football-outline',
        onPress: () => recordGoal('goal'),
      },
      { label: t('scorebook.events.goalAgainst'), onPress: () => recordGoal('goalAgainst') },
      bench,
    ];
  }
  const nextPeriodKind = getNextPeriodKind(period, match);
  if (nextPeriodKind === 'required') {
    const label = t('scorebook.actions.startPeriod', {
      period: getPeriodName(period + 1, match, t),
    });
    return [{ label, onPress: flow.startPeriod }, bench];
  }
  const buttons: ButtonProps[] = [
    { label: t('scorebook.endMatch.action'), onPress: flow.finishMatch },
  ];
  if (isLevel && !hasShootout && nextPeriodKind === 'optional')
    buttons.push({ label: t('scorebook.actions.extraTime'), onPress: flow.startPeriod });
  if (isLevel || hasShootout)
    buttons.push({ label: t('scorebook.actions.penalties'), onPress: onOpenShootout });
  return buttons;
}

/** The frequent actions, within reach of the thumb: below the grid, or beside it in landscape. */
export function ActionBar(props: ActionBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const buttons = usePhaseButtons(props);
  const isFinal = useLiveMatch(props.match, ({ status }) => status === 'final');
  const padding = { paddingBottom: Math.max(insets.bottom, SPACING.sm) };
  return (
    <View style={[isLandscape ? styles.sidePanel : styles.bottomBar, padding]}>
      <View style={isLandscape ? styles.sideContent : styles.content}>
        {isFinal ? (
          <AppText variant="secondary" style={styles.note}>
            {t('scorebook.hasEnded')}
          </AppText>
        ) : (
          <LastEventRow match={props.match} />
        )}
        <View style={[styles.buttons, !isLandscape && styles.row]}>
          {buttons.map((button, index) => (
            <Button
              key={button.label}
              variant={index === 0 ? 'primary' : 'outlined'}
              isCompact
              style={[styles.button, !isLandscape && styles.filled]}
              {...button}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bottomBar: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  sidePanel: { width: SIDE_PANEL_WIDTH, paddingLeft: SPACING.sm, paddingTop: SPACING.sm },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sideContent: { flex: 1, justifyContent: 'flex-end' },
  filled: { flex: 1 },
  note: { paddingHorizontal: SPACING.xs, paddingVertical: 13 },
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  button: { minHeight: 52, paddingHorizontal: SPACING.xs },
}));
