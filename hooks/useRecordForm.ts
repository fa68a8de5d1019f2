import { pickBy } from 'es-toolkit/object';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useRunAction } from './useRunAction';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
import { useValidatedForm } from './useValidatedForm';

/**
 * `changes` holds only the fields that the user edited. Saving it, and not `values`, keeps a
 * colleague's edit that synced while the form was open.
 */
export type SaveValues<Values> = (values: Values, changes: Partial<Values>) => unknown;

type RecordForm<Values extends FieldValues> = {
  readonly form: UseFormReturn<Values, unknown, Values>;
  /** Returns a press handler that validates, then calls `save`. A failure keeps the text. */
  readonly createSubmitHandler: (save: SaveValues<Values>) => () => void;
  readonly allowExit: () => void;
};

/** A validated form that asks before its screen closes with unsaved text. */
export function useRecordForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
): RecordForm<Values> {
  const runAction = useRunAction();
  const form = useValidatedForm(schema, defaultValues);
  const { isDirty, dirtyFields } = form.formState;
  const { allowExit } = useUnsavedChangesGuard(isDirty);
  const createSubmitHandler = (save: SaveValues<Values>) => () =>
    void form.handleSubmit((values) => {
      const changes = pickBy(values, (_value, fieldName) =>
        Boolean(dirtyFields[fieldName as keyof typeof dirtyFields]),
      );
      return runAction(() => save(values, changes));
    })();
  return { form, createSubmitHandler, allowExit };
}
