import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { getEventTitle, getShortTeamName } from '../../domain/schedule/eventText';
import type { ScheduleEntry } from '../../domain/schedule/scheduleEntries';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { createStylesHook } from '../../hooks/useTheme';
import { selectEventSessions } from '../../state/sessions/sessionSelectors';
import { selectTeams } from '../../state/teams/teamSelectors';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { MatchActions } from './MatchActions';
import { MatchScore } from './MatchScore';

type EventCardProps = ScheduleEntry & { readonly hasMatchActions: boolean };

export const EventCard = memo(function EventCard({
  event,
  match,
  team,
  hasMatchActions,
}: EventCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, dateFormatter } = useAppStore();
  const { formatTime } = dateFormatter;
  const teamName = useAppState((state) => getShortTeamName(team, selectTeams(state)));
  const sessionTitle = useAppState((state) => selectEventSessions(state, event.id)[0]?.title);
  const { isAllDay, isCancelled } = event;
  const details = [match?.competition, event.location].filter(Boolean);
  const endText = isAllDay ? '' : formatTime(event.end);
  const timeCaption = match ? t(`common.venues.${match.homeAway}`) : endText;
  const textColor = isCancelled ? 'textSecondary' : 'textPrimary';
  return (
    <View style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() =>
          match
            ? navigation.navigate('MatchDetail', { matchId: match.id })
            : navigation.navigate('EventDetail', { eventId: event.id })
        }
      >
        <View style={[styles.time, !services.region.uses24HourClock && styles.wideTime]}>
          <AppText
            variant={isAllDay ? 'numberSmall' : 'number'}
            color={textColor}
            style={!isAllDay && styles.startTime}
          >
            {isAllDay ? t('schedule.allDay') : formatTime(event.start)}
          </AppText>
          {timeCaption !== '' && <AppText variant="secondary">{timeCaption}</AppText>}
        </View>
        <View style={[styles.bar, styles[isCancelled ? 'cancelled' : event.kind]]} />
        <View style={styles.text}>
          <AppText
            variant="row"
            color={textColor}
            numberOfLines={3}
            style={isCancelled && styles.cancelledTitle}
          >
            {getEventTitle(t, event, match, teamName)}
          </AppText>
          {isCancelled && (
            <AppText variant="secondaryStrong" color="dangerText">
              {t('schedule.cancelled')}
            </AppText>
          )}
          {!isCancelled && sessionTitle !== undefined && (
            <AppText variant="secondaryStrong" numberOfLines={1}>
              {sessionTitle}
            </AppText>
          )}
          {!isCancelled && details.length > 0 && (
            <AppText variant="secondary" numberOfLines={2}>
              {details.join(' · ')}
            </AppText>
          )}
        </View>
        {match && <MatchScore matchId={match.id} />}
      </Touchable>
      {match && hasMatchActions && !isCancelled && <MatchActions match={match} />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  time: { minWidth: 54, alignItems: 'center' },
  wideTime: { minWidth: 80 },
  startTime: { fontSize: 25, lineHeight: 29 },
  bar: { width: 3, alignSelf: 'stretch', minHeight: 40, borderRadius: 2 },
  match: { backgroundColor: colors.primary },
  training: { backgroundColor: colors.chartStrong },
  cancelled: { backgroundColor: colors.divider },
  text: { flex: 1, gap: 2 },
  cancelledTitle: { textDecorationLine: 'line-through' },
}));
