import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui/Badge';
import { ListRow } from '../../../components/ui/ListRow';
import type { Tone } from '../../../components/ui/tones';
import type { PlannedRow } from '../../../domain/schedule/calendar/planImport';
import type { EventTimes } from '../../../domain/schedule/eventTimes';
import type { ScheduleEntry } from '../../../domain/schedule/scheduleEntries';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { Match } from '../../../schemas/collections';

const STATUS_TONES: Record<PlannedRow['status'], Tone> = {
  new: 'success',
  changed: 'warning',
  unchanged: 'neutral',
  excluded: 'neutral',
};

type ImportPreviewRowProps = { readonly row: PlannedRow; readonly onPress: () => void };

export function ImportPreviewRow({ row, onPress }: ImportPreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const { status, kind, homeAway, eventFields, existing, occurrence } = row;
  const formatStart = ({ start, isAllDay }: EventTimes): string =>
    [
      formatDate(start, 'weekdayDayMonthYear'),
      isAllDay ? t('schedule.allDay') : formatTime(start),
    ].join(' · ');

  const isOwnMatch = kind === 'match' && status !== 'excluded';
  const formatOpponent = (match: Pick<Match, 'opponent' | 'homeAway'>): string =>
    t(`calendarImport.opponents.${match.homeAway}`, { opponent: match.opponent });
  const listReplacedValues = ({ event, match }: ScheduleEntry): string[] =>
    compact([
      event.isCancelled && !eventFields.isCancelled && t('calendarImport.previouslyCancelled'),
      event.start !== eventFields.start && formatStart(event),
      match && formatOpponent(match) !== formatOpponent(row) && formatOpponent(match),
      event.title !== eventFields.title && event.title,
      event.location !== eventFields.location && event.location,
    ]);

  const replacedValues = status === 'changed' && existing ? listReplacedValues(existing) : [];
  const facts =
    replacedValues.length > 0
      ? [t('calendarImport.previousValues', { values: replacedValues.join(' · ') })]
      : [
          isOwnMatch && t(`common.venues.${homeAway}`),
          kind === 'training' && t('schedule.kinds.training'),
          eventFields.location,
        ];
  const details = [eventFields.isCancelled && t('schedule.cancelled'), ...facts];
  return (
    <ListRow
      title={isOwnMatch ? formatOpponent(row) : occurrence.summary || t(`schedule.kinds.${kind}`)}
      subtitle={`${formatStart(eventFields)}\n${details.filter(Boolean).join(' · ')}`.trim()}
      trailing={
        <Badge label={t(`calendarImport.statuses.${status}`)} tone={STATUS_TONES[status]} />
      }
      onPress={onPress}
    />
  );
}
