import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import {
  addMinute,
  formatCountdown,
  getRemainingSeconds,
  togglePause,
} from '../../../domain/sessions/sessionRun';
import { useAppStore } from '../../../hooks/useAppStore';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { createStylesHook } from '../../../hooks/useTheme';
import type { SessionRun } from '../../../schemas/sessions';

const TICK_INTERVAL_MS = 250;
/** Stronger than a haptic, so that it is felt in a coat pocket. */
const TIME_UP_VIBRATION_PATTERN = [0, 500, 300, 500];

type CountdownPanelProps = {
  readonly run: SessionRun;
  readonly blockMinutes: number;
  readonly onChange: (run: SessionRun) => void;
};

export function CountdownPanel({ run, blockMinutes, onChange }: CountdownPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { clock } = useAppStore().services;
  const playHaptic = useHapticFeedback();
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const remainingSeconds = getRemainingSeconds(run, now);
  const { isPaused } = run;
  const isOvertime = remainingSeconds <= 0;
  const activeStatus = isOvertime ? 'overtime' : 'running';

  useEffect(() => {
    if (!isOvertime) return;
    Vibration.vibrate(TIME_UP_VIBRATION_PATTERN);
    AccessibilityInfo.announceForAccessibility(t('sessions.run.statuses.overtime'));
  }, [isOvertime, t]);

  const editRun = (edit: (run: SessionRun, now: number) => SessionRun): void => {
    playHaptic('selection');
    onChange(edit(run, clock.getTime()));
  };

  return (
    <View style={[styles.panel, isOvertime && styles.overtimePanel]}>
      <View accessible accessibilityRole="timer" style={styles.time}>
        <AppText variant="numberLarge" color="onScoreboard" style={styles.digits}>
          {formatCountdown(remainingSeconds)}
        </AppText>
        <AppText
          variant="secondaryStrong"
          color={isOvertime ? 'onPrimary' : 'onScoreboardSecondary'}
        >
          {t(`sessions.run.statuses.${isPaused ? 'paused' : activeStatus}`, {
            count: blockMinutes,
          })}
        </AppText>
      </View>
      <Touchable
        accessibilityLabel={t('sessions.run.addMinute')}
        style={[styles.control, isOvertime && styles.overtimeControl]}
        onPress={() => editRun(addMinute)}
      >
        <AppText variant="numberSmall" color="onScoreboard" maxFontSizeMultiplier={1.3}>
          {t('sessions.run.addMinuteShort')}
        </AppText>
      </Touchable>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        color="onScoreboard"
        label={t(isPaused ? 'sessions.run.resume' : 'sessions.run.pause')}
        style={[styles.control, isOvertime && styles.overtimeControl]}
        onPress={() => editRun(togglePause)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scoreboard,
  },
  overtimePanel: { backgroundColor: colors.primary },
  time: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'], marginBottom: -SPACING.xs },
  control: {
    width: 56,
    height: 56,
    marginTop: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.scoreboardControl,
  },
  overtimeControl: { backgroundColor: colors.scoreboard },
}));
