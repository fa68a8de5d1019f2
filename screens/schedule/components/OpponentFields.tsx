import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/ui/Field';
import { FormTextField } from '../../../components/ui/FormTextField';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { Match } from '../../../schemas/collections';
import { MATCH_VENUES } from '../../../schemas/matches';

/** Edits `opponent` and `homeAway` of the enclosing FormProvider. */
export function OpponentFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<Match, 'opponent' | 'homeAway'>>();
  const { field: venueField } = useController({ control, name: 'homeAway' });
  return (
    <>
      <FormTextField
        control={control}
        name="opponent"
        label={t('schedule.form.opponent')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t('schedule.form.venue')}>
        <SegmentedControl
          options={MATCH_VENUES.map((value) => ({ value, label: t(`common.venues.${value}`) }))}
          value={venueField.value}
          onChange={venueField.onChange}
        />
      </Field>
    </>
  );
}
