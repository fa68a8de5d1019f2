import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/ui/SelectField';
import { listUpcomingTrainings } from '../../../domain/schedule/scheduleEntries';
import { formatEventTimes } from '../../../domain/schedule/eventText';
import { useAppState } from '../../../hooks/useAppStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useToday } from '../../../hooks/useToday';
import type { ScheduleEvent } from '../../../schemas/collections';
import { selectScheduleEntries } from '../../../state/schedule/scheduleSelectors';

const MAX_OPTION_COUNT = 20;

type TrainingFieldProps = {
  readonly teamId: string;
  readonly eventId: string | null;
  readonly onChange: (event: ScheduleEvent | null) => void;
};

/** Picks one of the team's next trainings. It is hidden while the team has none. */
export function TrainingField({
  teamId,
  eventId,
  onChange,
}: TrainingFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const today = useToday();
  const entries = useAppState((state) => selectScheduleEntries(state, teamId));
  const linkedEvent = useAppState((state) => state.records.events.get(eventId ?? ''));
  const nextEvents = listUpcomingTrainings(entries, today).slice(0, MAX_OPTION_COUNT);
  const events =
    linkedEvent && !nextEvents.includes(linkedEvent) ? [linkedEvent, ...nextEvents] : nextEvents;
  if (events.length === 0) return null;

  const describeEvent = (event: ScheduleEvent): string =>
    [
      dateFormatter.formatDate(event.start, 'weekdayDayMonth'),
      formatEventTimes(t, dateFormatter, event),
    ].join(' · ');
  return (
    <SelectField
      label={t('sessions.form.event')}
      options={[
        { value: null, label: t('sessions.form.noEvent') },
        ...events.map((event) => ({ value: event.id, label: describeEvent(event) })),
      ]}
      value={linkedEvent?.id ?? null}
      onChange={(id) => onChange(events.find((event) => event.id === id) ?? null)}
    />
  );
}
