import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Field, FieldButton } from '../../../components/ui/Field';
import { FormSheet } from '../../../components/ui/FormSheet';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { importDefaultsSchema, type ImportDefaults } from '../../../schemas/eventForm';
import { CompetitionFields } from './CompetitionFields';

type ImportDefaultsFieldProps = {
  readonly teamId: string;
  readonly value: ImportDefaults;
  readonly onChange: (value: ImportDefaults) => void;
};

function ImportDefaultsSheet({
  teamId,
  value,
  onChange,
  onClose,
}: ImportDefaultsFieldProps & { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm(importDefaultsSchema, value);
  return (
    <FormSheet
      title={t('calendarImport.defaults')}
      form={form}
      onSubmit={onChange}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('calendarImport.defaultsHint')}</AppText>
      <FormProvider {...form}>
        <CompetitionFields teamId={teamId} />
      </FormProvider>
    </FormSheet>
  );
}

export function ImportDefaultsField(props: ImportDefaultsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('calendarImport.defaults');
  const text = [props.value.competition, props.value.season].filter(Boolean).join(' · ');
  return (
    <Field label={label}>
      <FieldButton
        label={label}
        text={text || t('common.notSet')}
        isPlaceholder={text === ''}
        icon="create-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ImportDefaultsSheet {...props} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
