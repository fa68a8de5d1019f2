import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { SelectionProps } from './Chip';
import { Field, FieldButton, type FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';

export function SelectField<Value>({
  label,
  hint,
  error,
  ...selection
}: FieldProps & SelectionProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        text={selectedOption?.label ?? t('common.notSet')}
        isPlaceholder={!selectedOption}
        hasError={error !== undefined}
        icon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <OptionSheet title={label} onClose={() => setIsOpen(false)} {...selection} />}
    </Field>
  );
}
