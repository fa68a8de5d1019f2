import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui/Badge';
import { ListRow } from '../../../components/ui/ListRow';
import type { Tone } from '../../../components/ui/tones';
import type { PlannedRow } from '../../../domain/schedule/calendar/planImport';
import type { EventTimes } from '../../../domain/schedule/eventTimes';
import { useDateFormatter } from '../../../hooks/useDateFormatter';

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
  const { status, kind, opponent, homeAway, eventFields, existing, occurrence } = row;
  const formatStart = ({ start, isAllDay }: EventTimes): string =>
    [
      formatDate(start, 'weekdayDayMonthYear'),
      isAllDay ? t('schedule.allDay') : formatTime(start),
    ].join(' · ');

  const isOwnMatch = kind === 'match' && status !== 'excluded';
  const hasMoved = status === 'changed' && existing && existing.event.start !== eventFields.start;
  const details = [
    eventFields.isCancelled && t('schedule.cancelled'),
    hasMoved && t('calendarImport.previousTime', { time: formatStart(existing.event) }),
    !hasMoved && isOwnMatch && t(`common.venues.${homeAway}`),
    !hasMoved && kind === 'training' && t('schedule.kinds.training'),
    !hasMoved && eventFields.location,
  ];
  return (
    <ListRow
      title={
        isOwnMatch
          ? t(`calendarImport.opponents.${homeAway}`, { opponent })
          : occurrence.summary || t(`schedule.kinds.${kind}`)
      }
      subtitle={`${formatStart(eventFields)}\n${details.filter(Boolean).join(' · ')}`.trim()}
      trailing={
        <Badge label={t(`calendarImport.statuses.${status}`)} tone={STATUS_TONES[status]} />
      }
      onPress={onPress}
    />
  );
}
