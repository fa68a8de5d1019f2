import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmDiscard } from '../../hooks/useUnsavedChangesGuard';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

type FormSheetProps<Values extends FieldValues> = {
  readonly title: string;
  readonly form: UseFormReturn<Values, unknown, Values>;
  /** The sheet stays open when this resolves to false. */
  readonly onSubmit: (values: Values) => Promise<boolean> | void;
  readonly onClose: () => void;
  readonly children: ReactNode;
};

/** A sheet with a Done button, which asks before it discards an edit. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const requestClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  const submitForm = form.handleSubmit(async (values) => {
    if ((await onSubmit(values)) !== false) onClose();
  });
  return (
    <BottomSheet
      title={title}
      onClose={() => void requestClose()}
      footer={<Button label={t('common.actions.done')} onPress={submitForm} />}
    >
      {children}
    </BottomSheet>
  );
}
