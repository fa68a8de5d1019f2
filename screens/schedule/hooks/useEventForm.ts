import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { setFormValues } from '../../../hooks/setFormValues';
import { useAppStore } from '../../../hooks/useAppStore';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { eventFormSchema, type EventFormValues } from '../../../schemas/eventForm';
import { getNewEventValues } from '../../../state/schedule/saveEvent';

export type EventForm = {
  readonly methods: UseFormReturn<EventFormValues, unknown, EventFormValues>;
  readonly values: EventFormValues;
  readonly errors: FieldErrors<EventFormValues>;
  readonly isDirty: boolean;
  readonly changeValues: (changes: Partial<EventFormValues>) => void;
};

export function useEventForm(initialValues: EventFormValues, isNew: boolean): EventForm {
  const store = useAppStore();
  const methods = useValidatedForm(eventFormSchema, initialValues);
  const values = useWatch({ control: methods.control }) as EventFormValues;
  const { errors, isDirty } = methods.formState;

  /** Returns the defaults after `changes`, for the values that still hold the earlier default. */
  const getUpdatedDefaults = (changes: Partial<EventFormValues>): Partial<EventFormValues> => {
    const previousDefaults = getNewEventValues(store, values);
    const defaults = getNewEventValues(store, { ...values, ...changes });
    if (!previousDefaults || !defaults) return {};
    return pickBy(defaults, (_value, name) => isEqual(values[name], previousDefaults[name]));
  };

  const changeValues = (changes: Partial<EventFormValues>): void => {
    const affectsDefaults = isNew && ('teamId' in changes || 'date' in changes);
    setFormValues(
      methods,
      affectsDefaults ? { ...getUpdatedDefaults(changes), ...changes } : changes,
    );
  };
  return { methods, values, errors, isDirty, changeValues };
}
