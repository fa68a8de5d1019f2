import { StackActions, useNavigation } from '@react-navigation/native';
import { pickBy } from 'es-toolkit/object';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { DateField } from '../../components/ui/DateField';
import { FormNumberField, FormTextField } from '../../components/ui/FormTextField';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SelectField } from '../../components/ui/SelectField';
import { getLinkedValues } from '../../domain/sessions/sessionEvents';
import { setFormValues } from '../../hooks/setFormValues';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { sessionFormSchema, type SessionFormValues } from '../../schemas/sessions';
import { updateRecord } from '../../state/records/writeRecords';
import { createSession, getNewSessionValues } from '../../state/sessions/sessionActions';
import { selectTeams } from '../../state/teams/teamSelectors';
import { TrainingField } from './components/TrainingField';

type SessionEditorProps = {
  readonly sessionId?: string;
  readonly initialValues: SessionFormValues;
};

function SessionEditor({ sessionId, initialValues }: SessionEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const teams = useAppState(selectTeams);
  const form = useValidatedForm(sessionFormSchema, initialValues);
  const { control, formState, handleSubmit } = form;
  const [teamId, eventId, date] = useWatch({ control, name: ['teamId', 'eventId', 'date'] });
  const { allowExit } = useUnsavedChangesGuard(formState.isDirty);
  const isNew = sessionId === undefined;

  const changeValues = (changes: Partial<SessionFormValues>): void => setFormValues(form, changes);

  const saveValues = (values: SessionFormValues): void => {
    if (isNew) {
      const { id } = createSession(store, values);
      allowExit();
      navigation.dispatch(StackActions.replace('SessionPlanner', { sessionId: id }));
      return;
    }
    updateRecord(
      store,
      'sessions',
      sessionId,
      pickBy(values, (value, name) => value !== initialValues[name]),
    );
    allowExit();
    navigation.goBack();
  };

  return (
    <ScreenLayout
      header={<BackHeader title={t(isNew ? 'sessions.newSession' : 'sessions.form.editTitle')} />}
      footer={
        <Button
          label={t(isNew ? 'common.actions.create' : 'common.actions.save')}
          onPress={handleSubmit((values) => runAction(() => saveValues(values)))}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('sessions.form.title')}
        placeholder={t('sessions.form.titlePlaceholder')}
        autoFocus={isNew}
      />
      {teams.length > 0 && (
        <SelectField
          label={t('sessions.form.team')}
          options={[
            { value: null, label: t('sessions.form.noTeam') },
            ...teams.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={teamId}
          onChange={(id) => id !== teamId && changeValues({ teamId: id, eventId: null })}
        />
      )}
      {teamId !== null && (
        <TrainingField
          teamId={teamId}
          eventId={eventId}
          onChange={(event) => changeValues(event ? getLinkedValues(event) : { eventId: null })}
        />
      )}
      <DateField
        label={t('sessions.form.date')}
        value={date}
        onChange={(value) => value !== date && changeValues({ date: value, eventId: null })}
      />
      <FormNumberField
        control={control}
        name="plannedMinutes"
        label={t('sessions.form.plannedMinutes')}
      />
      <FormTextField control={control} name="notes" label={t('sessions.form.notes')} multiline />
    </ScreenLayout>
  );
}

export function SessionFormScreen({ route }: ScreenProps<'SessionForm'>): ReactElement {
  const store = useAppStore();
  const { sessionId, eventId } = route.params ?? {};
  // Read once, so that the typed text stays on screen if a sync deletes the session.
  const [initialValues] = useState(() =>
    sessionId === undefined
      ? getNewSessionValues(store, eventId)
      : sessionFormSchema.safeParse(store.getState().records.sessions.get(sessionId)).data,
  );
  if (!initialValues) return <MissingRecordScreen />;
  return <SessionEditor sessionId={sessionId} initialValues={initialValues} />;
}
