import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../components/ui/ScreenLayout';
import { SPACING } from '../../constants/theme';
import { canManageTeam } from '../../domain/permissions/permissions';
import { getEventTitle } from '../../domain/schedule/eventText';
import type { ScheduleEntry } from '../../domain/schedule/scheduleEntries';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useRunAction } from '../../hooks/useRunAction';
import { selectActor } from '../../state/account/accountSelectors';
import {
  selectAttendance,
  selectAttendees,
  selectPresentPlayerIds,
} from '../../state/schedule/attendanceSelectors';
import { setAttendanceStatus, setRemainingPresent } from '../../state/schedule/saveAttendance';
import { selectScheduleEntry } from '../../state/schedule/scheduleSelectors';
import { AttendanceRow } from './components/AttendanceRow';

function AttendanceSheet({ event, match, team }: ScheduleEntry): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const playHaptic = useHapticFeedback();
  const players = useAppState((state) => selectAttendees(state, event));
  const statuses = useAppState((state) => selectAttendance(state, event.id)?.statusByPlayerId);
  const count = useAppState((state) => selectPresentPlayerIds(state, event.id)?.length);
  const unmarkedIds = players.map(({ id }) => id).filter((id) => !statuses?.[id]);

  const saveMarks = (action: () => void): void => {
    playHaptic('selection');
    void runAction(action);
  };

  const dateText = store.dateFormatter.formatDate(event.start, 'weekdayDayMonth');
  const header = (
    <BackHeader
      title={t('schedule.attendance.title')}
      subtitle={`${dateText} · ${getEventTitle(t, event, match, team.name)}`}
    />
  );
  if (players.length === 0) {
    return (
      <ScreenLayout header={header}>
        <EmptyState
          title={t('schedule.attendance.emptyTitle')}
          message={t('schedule.attendance.emptyMessage')}
          action={{
            label: t('schedule.attendance.openTeam'),
            onPress: () => navigation.navigate('TeamDetail', { teamId: team.id }),
          }}
        />
      </ScreenLayout>
    );
  }

  const footer =
    unmarkedIds.length > 0 ? (
      <Button
        icon="checkmark-done"
        label={t(
          `schedule.attendance.${count === undefined ? 'markAllPresent' : 'markRestPresent'}`,
        )}
        onPress={() => saveMarks(() => setRemainingPresent(store, event, unmarkedIds))}
      />
    ) : (
      <Button
        variant="outlined"
        label={t('common.actions.done')}
        onPress={() => navigation.goBack()}
      />
    );
  return (
    <ScreenLayout header={header} footer={footer} isScrollable={false}>
      <FlashList
        data={players}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.summary}>
            <AppText variant="section" aria-live="polite">
              {count === undefined
                ? t('schedule.attendance.notTaken')
                : t('schedule.attendance.summary', { count, total: players.length })}
            </AppText>
            <AppText variant="secondary">{t('schedule.attendance.hint')}</AppText>
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === players.length - 1}>
            <AttendanceRow
              player={item}
              kitColor={team.kitColor}
              status={statuses?.[item.id]}
              onChange={(status) =>
                saveMarks(() => setAttendanceStatus(store, event, item.id, status))
              }
            />
          </CardSegment>
        )}
      />
    </ScreenLayout>
  );
}

export function AttendanceScreen({ route }: ScreenProps<'Attendance'>): ReactElement {
  const entry = useAppState((state) => selectScheduleEntry(state, route.params.eventId));
  const actor = useAppState(selectActor);
  if (!entry || !canManageTeam(actor, entry.team.id)) return <MissingRecordScreen />;
  return <AttendanceSheet {...entry} />;
}

const styles = StyleSheet.create({ summary: { gap: 2, paddingBottom: SPACING.md } });
