import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SelectField } from '../../components/ui/SelectField';
import { showToast } from '../../components/ui/ToastOutlet';
import { toFormValues } from '../../domain/schedule/eventFormValues';
import { EDIT_SCOPES, type EditScope } from '../../domain/schedule/eventSeries';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { EventFormValues } from '../../schemas/eventForm';
import { createEvents, getNewEventValues, updateEvents } from '../../state/schedule/saveEvent';
import { selectScheduleEntry } from '../../state/schedule/scheduleSelectors';
import { selectTeams } from '../../state/teams/teamSelectors';
import { EventFields } from './components/EventFields';
import { useEventForm } from './hooks/useEventForm';

type EventEditorProps = { readonly eventId?: string; readonly initialValues: EventFormValues };

function EventEditor({ eventId, initialValues }: EventEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const teams = useAppState(selectTeams);
  const isInSeries = useAppState((state) => !!state.records.events.get(eventId ?? '')?.seriesId);
  const [scope, setScope] = useState<EditScope>('single');
  const isNew = eventId === undefined;
  const form = useEventForm(initialValues, isNew);
  const { allowExit } = useUnsavedChangesGuard(form.isDirty);
  const { kind, teamId } = form.values;

  const saveValues = (values: EventFormValues): void => {
    if (isNew) {
      const count = createEvents(store, values).length;
      const date = store.dateFormatter.formatDate(values.date, 'weekdayDayMonth');
      showToast({ message: t('schedule.form.added', { count, date }) });
    } else {
      updateEvents(store, { eventId, initialValues, values, scope });
    }
    allowExit();
    navigation.goBack();
  };

  return (
    <ScreenLayout
      header={
        <BackHeader
          title={t(`schedule.form.${isNew ? 'newTitle' : 'editTitle'}.${kind}`)}
          subtitle={teams.find(({ id }) => id === teamId)?.name}
        />
      }
      footer={
        <>
          {Object.keys(form.errors).length > 0 && (
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              message={t('schedule.form.errors.incomplete')}
            />
          )}
          <Button
            label={t('common.actions.save')}
            onPress={form.methods.handleSubmit((values) => runAction(() => saveValues(values)))}
          />
        </>
      }
    >
      {isNew && teams.length > 1 && (
        <SelectField
          label={t('schedule.form.team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={(id) => form.changeValues({ teamId: id })}
        />
      )}
      {isInSeries && (
        <Field label={t('schedule.form.scope')}>
          <SegmentedControl
            options={EDIT_SCOPES.map((value) => ({
              value,
              label: t(`schedule.form.scopes.${value}`),
            }))}
            value={scope}
            onChange={setScope}
          />
        </Field>
      )}
      <EventFields form={form} isNew={isNew} />
    </ScreenLayout>
  );
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactElement {
  const store = useAppStore();
  const { eventId, ...newEventOptions } = route.params ?? {};
  // Read once, so that the typed text stays on screen if a sync deletes the event.
  const [initialValues] = useState(() => {
    if (eventId === undefined) return getNewEventValues(store, newEventOptions);
    const entry = selectScheduleEntry(store.getState(), eventId);
    return entry && toFormValues(entry);
  });
  if (!initialValues) return <MissingRecordScreen />;
  return <EventEditor eventId={eventId} initialValues={initialValues} />;
}
