import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> & {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
};

/** Edits a string. With isNullable, blank text is the value null. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isNullable = false,
  ...fieldProps
}: FormFieldProps<Values, Output> & { readonly isNullable?: boolean }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(isNullable && text.trim() === '' ? null : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

function parseNumberText(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

/** Edits a whole number. Blank text is null, and other text is NaN, which the schema rejects. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  return (
    <TextField
      ref={ref}
      value={Object.is(parseNumberText(typedText), value) ? typedText : String(value ?? '')}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseNumberText(text));
      }}
      onBlur={onBlur}
      keyboardType="number-pad"
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
