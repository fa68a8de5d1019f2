import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { DayHeading } from '../../../components/schedule/DayHeading';
import { EventCard } from '../../../components/schedule/EventCard';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { LIST_CONTENT_STYLE } from '../../../components/ui/ScreenLayout';
import { SPACING } from '../../../constants/theme';
import { filterEntriesOnDate } from '../../../domain/schedule/scheduleEntries';
import { useAppState } from '../../../hooks/useAppStore';
import { selectScheduleEntries } from '../../../state/schedule/scheduleSelectors';
import { MonthCalendar } from './MonthCalendar';

type MonthViewProps = {
  readonly teamId: string | null;
  readonly today: string;
  readonly selectedDate: string;
  readonly onSelect: (date: string) => void;
  /** Undefined for a user who cannot add events. */
  readonly onAddEvent?: () => void;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
};

export function MonthView({
  teamId,
  onAddEvent,
  refreshControl,
  ...calendarProps
}: MonthViewProps): ReactElement {
  const { t } = useTranslation();
  const { today, selectedDate } = calendarProps;
  const entries = useAppState((state) => selectScheduleEntries(state, teamId));
  const dayEntries = useMemo(
    () => filterEntriesOnDate(entries, selectedDate),
    [entries, selectedDate],
  );
  return (
    <FlashList
      data={dayEntries}
      keyExtractor={({ event }) => event.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          <MonthCalendar entries={entries} {...calendarProps} />
          <DayHeading date={selectedDate} today={today} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.row}>
          <AppText color="textSecondary">{t('schedule.empty.day')}</AppText>
          {onAddEvent && (
            <Button
              variant="dashed"
              icon="add"
              label={t('schedule.addEvent')}
              onPress={onAddEvent}
            />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <EventCard {...item} hasMatchActions />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  row: { gap: SPACING.md, paddingTop: SPACING.sm },
});
