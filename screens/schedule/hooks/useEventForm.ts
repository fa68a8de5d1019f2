import { useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { setFormValues } from '../../../hooks/setFormValues';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { eventFormSchema, type EventFormValues } from '../../../schemas/eventForm';

export type EventForm = {
  readonly methods: UseFormReturn<EventFormValues, unknown, EventFormValues>;
  readonly values: EventFormValues;
  readonly errors: FieldErrors<EventFormValues>;
  readonly isDirty: boolean;
  readonly changeValues: (changes: Partial<EventFormValues>) => void;
};

export function useEventForm(initialValues: EventFormValues): EventForm {
  const methods = useValidatedForm(eventFormSchema, initialValues);
  const values = useWatch({ control: methods.control }) as EventFormValues;
  const { errors, isDirty } = methods.formState;

  const changeValues = (changes: Partial<EventFormValues>): void => setFormValues(methods, changes);
  return { methods, values, errors, isDirty, changeValues };
}
