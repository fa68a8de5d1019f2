import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/ui/FormSheet';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { Tactic } from '../../../schemas/collections';
import { tacticFieldsSchema } from '../../../schemas/library';
import { renameTactic } from '../../../state/library/tacticActions';
import { useLibraryCommands } from '../hooks/useLibraryCommands';

const formSchema = tacticFieldsSchema.pick({ name: true });

export function RenameTacticSheet({ tactic }: { readonly tactic: Tactic }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const { closeSheet } = useLibraryCommands();
  const form = useValidatedForm(formSchema, { name: tactic.name });
  const { isDirty } = form.formState;
  return (
    <FormSheet
      title={t('common.actions.rename')}
      form={form}
      onSubmit={({ name }) => runAction(() => isDirty && renameTactic(store, tactic.id, name))}
      onClose={closeSheet}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="name"
        label={t('library.tactic.name')}
      />
    </FormSheet>
  );
}
