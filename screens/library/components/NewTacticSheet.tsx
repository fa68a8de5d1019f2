import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/Chip';
import { Field, FieldButton } from '../../../components/ui/Field';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { MAX_TACTIC_NAME_LENGTH, TACTIC_TYPES, type TacticType } from '../../../schemas/library';
import { createOptionalTextSchema } from '../../../schemas/primitives';
import { selectOwnTree } from '../../../state/library/librarySelectors';
import { createTactic } from '../../../state/library/tacticActions';
import { useGuardedClose } from '../hooks/useGuardedClose';
import { useLibraryCommands } from '../hooks/useLibraryCommands';
import { FolderPickerSheet } from './FolderPickerSheet';

const formSchema = z.object({ name: createOptionalTextSchema(MAX_TACTIC_NAME_LENGTH) });

type NewTacticSheetProps = {
  readonly initialFolderId: string | null;
  readonly initialType: TacticType;
};

/** Every field has a default, so that Create alone opens the editor. */
export function NewTacticSheet({
  initialFolderId,
  initialType,
}: NewTacticSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAction();
  const { closeSheet, revealRecord } = useLibraryCommands();
  const tree = useAppState(selectOwnTree);
  const [type, setType] = useState(initialType);
  const [folderId, setFolderId] = useState(initialFolderId);
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  const { control, handleSubmit, getValues, formState } = useValidatedForm(formSchema, {
    name: '',
  });
  const requestClose = useGuardedClose(() => getValues('name'));
  const defaultName = t('library.untitledTactic');

  const submitForm = handleSubmit(({ name }) => {
    // The subscription screen, which a plan limit opens, would be hidden behind the sheet.
    closeSheet();
    return runAction(() => {
      const tactic = createTactic(store, { name: name || defaultName, type, folderId });
      revealRecord(tactic.id, folderId);
      navigation.navigate('TacticEditor', { tacticId: tactic.id });
    });
  });

  return (
    <>
      <BottomSheet
        title={t('library.tactic.new')}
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
          control={control}
          name="name"
          label={t('library.tactic.name')}
          placeholder={defaultName}
          returnKeyType="done"
        />
        <Field label={t('library.tactic.type')}>
          <ChipGroup
            isWrapped
            options={TACTIC_TYPES.map((value) => ({
              value,
              label: t(`common.tacticTypes.${value}`),
            }))}
            value={type}
            onChange={setType}
          />
        </Field>
        {tree.roots.length > 0 && (
          <Field label={t('library.tactic.folder')}>
            <FieldButton
              label={t('library.tactic.folder')}
              text={tree.nodesById.get(folderId ?? '')?.folder.name ?? t('library.folder.none')}
              icon="chevron-down"
              onPress={() => {
                Keyboard.dismiss();
                setIsPickingFolder(true);
              }}
            />
          </Field>
        )}
      </BottomSheet>
      {isPickingFolder && (
        <FolderPickerSheet
          title={t('library.tactic.folder')}
          rootLabel={t('library.folder.none')}
          selectedId={folderId}
          onSelect={(folder) => setFolderId(folder?.id ?? null)}
          onClose={() => setIsPickingFolder(false)}
        />
      )}
    </>
  );
}
