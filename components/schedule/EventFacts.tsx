import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { canManageTeam } from '../../domain/permissions/permissions';
import { formatEventTimes } from '../../domain/schedule/eventText';
import { useAppState } from '../../hooks/useAppStore';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useRunAction } from '../../hooks/useRunAction';
import type { ScheduleEvent } from '../../schemas/collections';
import { selectActor } from '../../state/account/accountSelectors';
import { selectAttendees, selectPresentPlayerIds } from '../../state/schedule/attendanceSelectors';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

type EventProps = { readonly event: ScheduleEvent };

const MAP_SEARCH_URL = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q=';

function AttendanceRow({ event }: EventProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppState((state) => selectPresentPlayerIds(state, event.id)?.length);
  const total = useAppState((state) => selectAttendees(state, event).length);
  return (
    <ListRow
      icon="people-outline"
      title={t('schedule.attendance.title')}
      subtitle={
        count === undefined
          ? t('schedule.attendance.notTaken')
          : t('schedule.attendance.summary', { count, total })
      }
      onPress={() => navigation.navigate('Attendance', { eventId: event.id })}
    />
  );
}

/** Shows when and where an event is, with its notes and, for staff, its attendance. */
export function EventFacts({ event }: EventProps): ReactElement {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const runAction = useRunAction();
  const canManage = useAppState((state) => canManageTeam(selectActor(state), event.teamId));
  const { start, end, meetingTime, location, notes } = event;
  const { formatDate, formatTime } = dateFormatter;
  const dateText =
    event.isAllDay && end > start
      ? t('schedule.range', {
          start: formatDate(start, 'weekdayDayMonth'),
          end: formatDate(end, 'weekdayDayMonthYear'),
        })
      : formatDate(start, 'weekdayDayMonthYear');
  return (
    <>
      {event.isCancelled && (
        <Notice tone="danger" icon="close-circle-outline" message={t('schedule.facts.cancelled')} />
      )}
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={dateText}
          subtitle={event.seriesId === null ? undefined : t('schedule.facts.weekly')}
        />
        <ListRow
          icon="time-outline"
          title={formatEventTimes(t, dateFormatter, event)}
          subtitle={
            meetingTime === null
              ? undefined
              : t('schedule.meetAt', { time: formatTime(meetingTime) })
          }
        />
        {location !== '' && (
          <ListRow
            icon="location-outline"
            title={location}
            accessibilityHint={t('schedule.facts.openMap')}
            trailing={<Icon name="navigate-outline" size={20} color="accentText" />}
            onPress={() =>
              runAction(() => Linking.openURL(MAP_SEARCH_URL + encodeURIComponent(location)))
            }
          />
        )}
        {notes !== '' && (
          <View style={styles.notesRow}>
            <Icon name="document-text-outline" />
            <AppText selectable style={styles.notes}>
              {notes}
            </AppText>
          </View>
        )}
        {canManage && !event.isCancelled && <AttendanceRow event={event} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  notesRow: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  notes: { flex: 1 },
});
