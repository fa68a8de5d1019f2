import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Applies `changes` as if the user had entered them. */
export function setFormValues<Values extends FieldValues>(
  form: UseFormReturn<Values, unknown, Values>,
  changes: Partial<Values>,
): void {
  for (const [name, value] of Object.entries(changes)) {
    form.setValue(name as FieldPath<Values>, value, { shouldDirty: true });
  }
  // One value can resolve the error of another, so the whole form is validated again.
  if (form.formState.isSubmitted) void form.trigger();
}
