import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FirstSyncProgress } from '../../../components/status/FirstSyncProgress';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { TONE_COLORS, type Tone } from '../../../components/ui/tones';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useAppState } from '../../../hooks/useAppStore';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { createStylesHook, useThemeColors } from '../../../hooks/useTheme';
import { selectSyncPhase, type SyncPhase } from '../../../state/sync/syncSelectors';

const APPEARANCES: Readonly<Record<SyncPhase, { icon: IconName; tone: Tone }>> = {
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  syncing: { icon: 'sync-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  waiting: { icon: 'cloud-upload-outline', tone: 'accent' },
  refused: { icon: 'alert-circle-outline', tone: 'warning' },
  failed: { icon: 'cloud-offline-outline', tone: 'warning' },
  signInRequired: { icon: 'lock-closed-outline', tone: 'warning' },
};

function useLastSyncedText(): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const now = useCurrentTime();
  const lastSyncedAt = useAppState((state) => state.sync.lastSyncedAt);
  if (lastSyncedAt === null) return t('sync.neverSynced');
  return t(isSameDay(lastSyncedAt, now) ? 'sync.lastSyncedToday' : 'sync.lastSynced', {
    date: formatDate(lastSyncedAt, 'weekdayDayMonth'),
    time: formatTime(lastSyncedAt),
  });
}

export function StatusCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const phase = useAppState(selectSyncPhase);
  const progress = useAppState((state) => state.sync.firstSyncProgress);
  const lastSyncedText = useLastSyncedText();
  const { icon, tone } = APPEARANCES[phase];
  const { text, background } = TONE_COLORS[tone];
  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={32} color={text} />
      </View>
      <AppText variant="section" isCentered aria-live="polite">
        {t(`sync.phases.${phase}.title`)}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t(`sync.phases.${phase}.message`)}
      </AppText>
      <View style={styles.footer}>
        {progress ? (
          <FirstSyncProgress {...progress} />
        ) : (
          <AppText variant="secondaryStrong" isCentered>
            {lastSyncedText}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xl },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  footer: {
    alignSelf: 'stretch',
    marginTop: SPACING.lg,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
