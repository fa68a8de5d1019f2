import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { DateField, TimeField } from '../../../components/ui/DateField';
import { FieldRow } from '../../../components/ui/Field';
import { ListRow } from '../../../components/ui/ListRow';
import { Stepper } from '../../../components/ui/Stepper';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { listWeeklyDates } from '../../../domain/schedule/eventSeries';
import {
  addCalendarDays,
  countMinutesBetween,
  getMinuteOfDay,
  toEventTimes,
} from '../../../domain/schedule/eventTimes';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { MAX_SERIES_DAY_COUNT } from '../../../schemas/eventForm';
import type { EventForm } from '../hooks/useEventForm';

const MAX_DAY_COUNT = 31;
const DEFAULT_SERIES_DAY_COUNT = 77;
const DEFAULT_MEETING_LEAD_MINUTES = 15;

type FormProps = { readonly form: EventForm };

function ClockFields({ form: { values, errors, changeValues } }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { kind, startMinute, meetingLeadMinutes } = values;
  const { start, end, meetingTime } = toEventTimes({
    ...values,
    meetingLeadMinutes: meetingLeadMinutes ?? DEFAULT_MEETING_LEAD_MINUTES,
  });
  return (
    <>
      <FieldRow>
        <TimeField
          label={t(kind === 'match' ? 'schedule.form.kickOff' : 'schedule.form.start')}
          value={start}
          onChange={(time) => changeValues({ startMinute: getMinuteOfDay(time) })}
        />
        <TimeField
          label={t('schedule.form.end')}
          value={end}
          error={errors.durationMinutes?.message}
          onChange={(time) =>
            changeValues({
              durationMinutes: countMinutesBetween(startMinute, getMinuteOfDay(time)),
            })
          }
        />
      </FieldRow>
      <TimeField
        label={t('schedule.form.meetingTime')}
        value={meetingLeadMinutes === null ? null : meetingTime}
        initialValue={meetingTime ?? start}
        error={errors.meetingLeadMinutes?.message}
        onChange={(time) =>
          changeValues({
            meetingLeadMinutes: countMinutesBetween(getMinuteOfDay(time), startMinute),
          })
        }
        onClear={() => changeValues({ meetingLeadMinutes: null })}
      />
    </>
  );
}

function RepeatUntilField({
  form: { values, errors, changeValues },
  repeatUntil,
}: FormProps & { readonly repeatUntil: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const isInRange =
    repeatUntil > values.date && repeatUntil <= addCalendarDays(values.date, MAX_SERIES_DAY_COUNT);
  const hint = isInRange
    ? t('schedule.form.occurrenceCount', {
        count: listWeeklyDates(values.date, repeatUntil).length,
        weekday: formatDate(values.date, 'weekday'),
      })
    : undefined;
  return (
    <DateField
      label={t('schedule.form.repeatUntil')}
      value={repeatUntil}
      hint={hint}
      error={errors.repeatUntil?.message}
      onChange={(date) => changeValues({ repeatUntil: date })}
    />
  );
}

export function EventTimeFields({
  form,
  canRepeat,
}: FormProps & { readonly canRepeat: boolean }): ReactElement {
  const { t } = useTranslation();
  const { values, changeValues } = form;
  const { date, isAllDay, dayCount, repeatUntil } = values;
  const dayCountLabel = t('schedule.form.dayCount');
  return (
    <>
      <DateField
        label={t('schedule.form.date')}
        value={date}
        onChange={(value) => changeValues({ date: value })}
      />
      {!isAllDay && <ClockFields form={form} />}
      <RowGroup>
        <SwitchRow
          title={t('schedule.allDay')}
          value={isAllDay}
          onChange={(value) => changeValues({ isAllDay: value })}
        />
        {isAllDay && (
          <ListRow
            title={dayCountLabel}
            action={
              <Stepper
                label={dayCountLabel}
                value={dayCount}
                min={1}
                max={MAX_DAY_COUNT}
                onChange={(value) => changeValues({ dayCount: value })}
              />
            }
          />
        )}
        {canRepeat && (
          <SwitchRow
            title={t('schedule.form.isWeekly')}
            value={repeatUntil !== null}
            onChange={(isWeekly) =>
              changeValues({
                repeatUntil: isWeekly ? addCalendarDays(date, DEFAULT_SERIES_DAY_COUNT) : null,
              })
            }
          />
        )}
      </RowGroup>
      {repeatUntil !== null && <RepeatUntilField form={form} repeatUntil={repeatUntil} />}
    </>
  );
}
