import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { toLocalDate } from '../../domain/dates/calendarDates';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { AppText } from '../ui/AppText';

const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

type DayHeadingProps = { readonly date: string; readonly today: string };

export function DayHeading({ date, today }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const dayOffset = differenceInCalendarDays(toLocalDate(date), toLocalDate(today));
  const relativeDayKey = RELATIVE_DAY_KEYS[dayOffset + 1];
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = formatDate(date, isCurrentYear ? 'longWeekdayDayMonth' : 'weekdayDayMonthYear');
  return (
    <AppText
      variant="label"
      color={dayOffset === 0 ? 'accentText' : 'textSecondary'}
      accessibilityRole="header"
      style={styles.heading}
    >
      {relativeDayKey ? `${t(relativeDayKey)} · ${dateText}` : dateText}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.sm } });
