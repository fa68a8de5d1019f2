import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { useRunAction } from '../../../hooks/useRunAction';
import { useConfirmDiscard } from '../../../hooks/useUnsavedChangesGuard';
import type { SheetProps } from './EditorSheet';

type FormSheetProps<Input extends FieldValues, Output> = SheetProps & {
  readonly title: string;
  readonly form: UseFormReturn<Input, unknown, Output>;
  readonly onSubmit: (values: Output) => void;
  readonly children: ReactNode;
};

/** A sheet with a Done button, which asks before it drops what was typed. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = form.formState;
  const submitForm = form.handleSubmit((values) => {
    onClose();
    return runAction(() => onSubmit(values));
  });
  const requestClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <BottomSheet
      title={title}
      onClose={requestClose}
      footer={<Button label={t('common.actions.done')} onPress={() => submitForm()} />}
    >
      {children}
    </BottomSheet>
  );
}
