import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Touchable } from '../../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { buildMonthGrid, shiftMonth, type MonthDay } from '../../../domain/schedule/monthGrid';
import type { ScheduleEntry } from '../../../domain/schedule/scheduleEntries';
import { useAppStore } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { createStylesHook } from '../../../hooks/useTheme';
import { EVENT_KINDS } from '../../../schemas/schedule';

type DayCellProps = {
  readonly day: MonthDay;
  readonly isToday: boolean;
  readonly isSelected: boolean;
  readonly onPress: () => void;
};

function DayCell({ day, isToday, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  if (!day.isInMonth) return <View style={styles.cell} />;

  const kinds = EVENT_KINDS.filter((kind) => day.eventCounts[kind] > 0);
  const label = [
    formatDate(day.date, 'longWeekdayDayMonth'),
    ...kinds.map((kind) => t(`schedule.month.${kind}Count`, { count: day.eventCounts[kind] })),
  ].join(', ');
  const unselectedColor = isToday ? 'accentText' : 'textPrimary';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={styles.cell}
      onPress={onPress}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isToday || isSelected ? 'row' : 'bodyStrong'}
          color={isSelected ? 'onInverseSurface' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.date.slice(-2))}
        </AppText>
      </View>
      <View style={styles.markers}>
        {kinds.map((kind) => (
          <View key={kind} style={styles[kind]} />
        ))}
      </View>
    </Touchable>
  );
}

type MonthCalendarProps = {
  readonly entries: readonly ScheduleEntry[];
  readonly today: string;
  readonly selectedDate: string;
  readonly onSelect: (date: string) => void;
};

export function MonthCalendar({
  entries,
  today,
  selectedDate,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dateFormatter, services } = useAppStore();
  const { firstWeekday } = services.region;
  const month = selectedDate.slice(0, 7);
  const weeks = useMemo(
    () => buildMonthGrid(entries, `${month}-01`, firstWeekday),
    [entries, month, firstWeekday],
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="section" aria-live="polite" style={styles.title}>
          {dateFormatter.formatDate(selectedDate, 'monthYear')}
        </AppText>
        {!today.startsWith(month) && (
          <Button
            variant="text"
            isCompact
            label={t('common.today')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t('schedule.month.previous')}
          onPress={() => onSelect(shiftMonth(selectedDate, -1, today))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('schedule.month.next')}
          onPress={() => onSelect(shiftMonth(selectedDate, 1, today))}
        />
      </View>
      <View style={styles.week} aria-hidden>
        {weeks[0]?.map(({ date }) => (
          <AppText key={date} variant="label" isCentered style={styles.weekday}>
            {dateFormatter.formatDate(date, 'narrowWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day) => (
            <DayCell
              key={day.date}
              day={day}
              isToday={day.date === today}
              isSelected={day.date === selectedDate}
              onPress={() => onSelect(day.date)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: SPACING.md },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.xs },
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE + 4, alignItems: 'center', gap: 2 },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.inverseSurface },
  markers: { flexDirection: 'row', gap: 3 },
  training: {
    width: 7,
    height: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.chartStrong,
  },
  match: { width: 14, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
