import { FlashList } from '@shopify/flash-list';
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import { toCalendarDate, toLocalDate } from '../../domain/dates/calendarDates';
import { filterEntriesInPeriod, type SchedulePeriod } from '../../domain/schedule/scheduleEntries';
import { useAppState } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { selectScheduleEntries } from '../../state/schedule/scheduleSelectors';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { LIST_CONTENT_STYLE } from '../ui/ScreenLayout';
import { DayHeading } from './DayHeading';
import { EventCard } from './EventCard';

const PERIODS: readonly SchedulePeriod[] = ['upcoming', 'past'];
/** Counted from today. A later match has a compact card, so a scorer sees only today's Scorebook. */
const MATCH_ACTION_DAY_COUNTS = { staff: 7, scorer: 1 };

type ScheduleListProps = {
  /** Null lists every team. */
  readonly teamId: string | null;
  /** Undefined for a user who cannot add events. */
  readonly onAddEvent?: () => void;
  /** Shown at the end of the row of periods. */
  readonly toolbarAction?: ReactNode;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
};

export function ScheduleList({
  teamId,
  onAddEvent,
  toolbarAction,
  refreshControl,
}: ScheduleListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<SchedulePeriod>('upcoming');
  const allEntries = useAppState((state) => selectScheduleEntries(state, teamId));
  const entries = useMemo(
    () => filterEntriesInPeriod(allEntries, period, today),
    [allEntries, period, today],
  );
  const matchActionDayCount = MATCH_ACTION_DAY_COUNTS[onAddEvent ? 'staff' : 'scorer'];
  const matchActionEnd = addDays(toLocalDate(today), matchActionDayCount).getTime();

  const toolbar = allEntries.length > 0 && (
    <View style={styles.toolbar}>
      {PERIODS.map((value) => (
        <Chip
          key={value}
          label={t(`schedule.periods.${value}`)}
          isSelected={value === period}
          onPress={() => setPeriod(value)}
        />
      ))}
      <View style={styles.toolbarAction}>{toolbarAction}</View>
    </View>
  );

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} refreshControl={refreshControl}>
        {toolbar}
        <EmptyState
          title={t(`schedule.empty.${period}`)}
          message={t(onAddEvent ? 'schedule.empty.staffMessage' : 'schedule.empty.scorerMessage')}
          action={onAddEvent && { label: t('schedule.addEvent'), icon: 'add', onPress: onAddEvent }}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      key={`${teamId}/${period}`}
      data={entries}
      keyExtractor={({ event }) => event.id}
      getItemType={({ event }) => event.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={refreshControl}
      ListHeaderComponent={toolbar || null}
      renderItem={({ item, index }) => {
        const { start } = item.event;
        const previousEntry = entries[index - 1];
        const isFirstOfDay = !previousEntry || !isSameDay(previousEntry.event.start, start);
        return (
          <View style={styles.row}>
            {isFirstOfDay && <DayHeading date={toCalendarDate(start)} today={today} />}
            <EventCard {...item} hasMatchActions={start < matchActionEnd} />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  toolbarAction: { flex: 1, alignItems: 'flex-end' },
  emptyContent: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
  row: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
