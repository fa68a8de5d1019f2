import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { folderFieldsSchema } from '../../../schemas/library';
import { createFolder } from '../../../state/library/folderActions';
import { useGuardedClose } from '../hooks/useGuardedClose';
import { useLibraryCommands } from '../hooks/useLibraryCommands';

const formSchema = folderFieldsSchema.pick({ name: true });

export function NewFolderSheet({ parentId }: { readonly parentId: string | null }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const { closeSheet, revealRecord } = useLibraryCommands();
  const parent = useAppState((state) => state.records.folders.get(parentId ?? ''));
  const { control, handleSubmit, getValues, formState } = useValidatedForm(formSchema, {
    name: '',
  });
  const requestClose = useGuardedClose(() => getValues('name'));
  const submitForm = handleSubmit(({ name }) =>
    runAction(() => {
      const { id } = createFolder(store, name, parentId);
      revealRecord(id, id);
      closeSheet();
    }),
  );
  return (
    <BottomSheet
      title={parent ? t('library.folder.newIn', { name: parent.name }) : t('library.folder.new')}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.actions.create')}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('library.folder.name')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
