import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MatchFormatFields } from '../../../components/teams/MatchFormatFields';
import { Field } from '../../../components/ui/Field';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useAppState } from '../../../hooks/useAppStore';
import { selectFrequentLocations } from '../../../state/schedule/scheduleSelectors';
import type { EventForm } from '../hooks/useEventForm';
import { CompetitionFields } from './CompetitionFields';
import { EventTimeFields } from './EventTimeFields';
import { OpponentFields } from './OpponentFields';
import { SuggestedTextField } from './SuggestedTextField';

type EventFieldsProps = { readonly form: EventForm; readonly isNew: boolean };

export function EventFields({ form, isNew }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { methods, values, changeValues } = form;
  const { control } = methods;
  const { teamId, kind } = values;
  const locations = useAppState((state) => selectFrequentLocations(state, teamId, kind));
  const isMatch = kind === 'match';
  return (
    <FormProvider {...methods}>
      {isMatch ? (
        <OpponentFields />
      ) : (
        <FormTextField
          control={control}
          name="title"
          label={t('schedule.form.title')}
          placeholder={t('schedule.form.titlePlaceholder')}
        />
      )}
      <EventTimeFields form={form} canRepeat={isNew && !isMatch} />
      <SuggestedTextField
        name="location"
        label={t('schedule.form.location')}
        suggestions={locations}
      />
      {isMatch && (
        <>
          <CompetitionFields teamId={teamId} />
          <Field label={t('schedule.form.format')}>
            <MatchFormatFields
              value={values.format}
              onChange={(format) => changeValues({ format })}
            />
          </Field>
        </>
      )}
      <FormTextField control={control} name="notes" label={t('schedule.form.notes')} multiline />
    </FormProvider>
  );
}
