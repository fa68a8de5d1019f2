import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/ui/SelectField';
import { usePlayerOptions } from '../hooks/usePlayerLookup';

type PlayerSelectFieldProps<Values extends FieldValues, Output> = {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
  readonly label: string;
  readonly teamId: string;
};

/** Edits a player id or null. */
export function PlayerSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  teamId,
}: PlayerSelectFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value: string | null = field.value;
  const options = usePlayerOptions(teamId, value);
  return (
    <SelectField
      label={label}
      options={[{ value: null, label: t('common.notSet') }, ...options]}
      value={value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
