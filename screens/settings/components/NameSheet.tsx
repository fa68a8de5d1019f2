import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useAsyncAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

type NameSheetProps = {
  readonly title: string;
  readonly schema: z.ZodString;
  readonly initialName: string;
  readonly onSave: (name: string) => Promise<void>;
  readonly onClose: () => void;
};

function NameForm({ schema, initialName, onSave, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAsyncAction();
  const { control, handleSubmit } = useValidatedForm(z.object({ name: schema }), {
    name: initialName,
  });
  const submit = handleSubmit(async ({ name }) => {
    if (await runAction(() => onSave(name))) onClose();
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('club.members.name')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t('common.actions.save')} isLoading={isRunning} onPress={submit} />
    </>
  );
}

/** Stays open, with the typed name, when onSave fails. */
export function NameSheet(props: NameSheetProps): ReactElement {
  return (
    <BottomSheet title={props.title} onClose={props.onClose}>
      <NameForm {...props} />
    </BottomSheet>
  );
}
