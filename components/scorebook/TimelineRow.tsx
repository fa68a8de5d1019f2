import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { TimelineEntry } from '../../domain/matches/buildTimeline';
import { describeTimelineEntry } from '../../domain/matches/describeTimelineEntry';
import { formatScore } from '../../domain/matches/formatFigures';
import { isControlStat } from '../../domain/matches/matchLog';
import type { PeriodFormat } from '../../domain/matches/matchTime';
import { useAppState } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { EventIcon } from './EventIcon';

type TimelineRowProps = {
  readonly entry: TimelineEntry;
  readonly format: PeriodFormat;
  readonly onPress?: () => void;
};

/** One entry of a match's timeline, for a RowGroup or a CardSegment. */
export function TimelineRow({ entry, format, onPress }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const players = useAppState((state) => state.records.players);
  const { minute, title, detail } = describeTimelineEntry(entry, { t, players, format });
  const { kind } = entry;
  const isPeriodLimit = isControlStat(entry.stat);
  // The order of untimed goals is unknown, so they have no running score.
  const hasScore =
    entry.stat.period !== null &&
    (kind === 'goal' || kind === 'goalAgainst' || kind === 'periodEnd');
  const score = hasScore ? formatScore({ ...entry.score, shootout: null }, t) : '';
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      accessibilityLabel={[minute, title, detail, score].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isPeriodLimit && styles.periodLimit]}
    >
      {isPeriodLimit ? (
        <AppText variant="label" style={styles.text}>
          {title}
        </AppText>
      ) : (
        <>
          <AppText variant="numberSmall" color="textSecondary" style={styles.minute}>
            {minute}
          </AppText>
          <EventIcon kind={kind} color={kind === 'goal' ? 'accentText' : 'textSecondary'} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            {!!detail && <AppText variant="secondary">{detail}</AppText>}
          </View>
        </>
      )}
      {hasScore && <AppText variant="numberSmall">{score}</AppText>}
      {onPress && <Icon name="chevron-forward" size={18} color="outline" />}
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  periodLimit: { minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.surfaceMuted },
  minute: { minWidth: 42 },
  text: { flex: 1 },
}));
