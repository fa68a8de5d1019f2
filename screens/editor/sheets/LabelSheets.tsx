import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '../../../components/ui/FormSheet';
import { FormNumberField, FormTextField } from '../../../components/ui/FormTextField';
import { describeObject } from '../../../domain/board/describeObject';
import { labelObjects } from '../../../domain/board/objectEdits';
import { useRunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { MAX_OBJECT_LABEL_LENGTH, type Point } from '../../../schemas/board';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../../schemas/primitives';
import { playerFieldsSchema } from '../../../schemas/teams';
import { selectSelectedObjects } from '../../../state/editor/editorSession';
import { addToolObject } from '../../../state/editor/touchActions';
import { useBoardEdit, useEditorSession, useEditorState } from '../hooks/useEditor';
import type { SheetProps } from './EditorSheet';

const labelSchema = z.object({
  label: createOptionalTextSchema(MAX_OBJECT_LABEL_LENGTH),
  number: playerFieldsSchema.shape.number,
});
const textSchema = labelSchema.extend({ label: createRequiredTextSchema(MAX_OBJECT_LABEL_LENGTH) });

export function ObjectLabelSheet({ onClose }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const editBoard = useBoardEdit();
  const object = useEditorState((state) => selectSelectedObjects(state)[0]);
  const isPlayer = object?.kind === 'player';
  const form = useValidatedForm(object?.kind === 'text' ? textSchema : labelSchema, {
    label: object?.label ?? '',
    number: isPlayer ? object.number : null,
  });
  if (!object) return null;
  return (
    <FormSheet
      title={describeObject(t, { ...object, label: undefined })}
      form={form}
      onSubmit={(values) => editBoard((board) => labelObjects(board, { [object.id]: values }))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t(isPlayer ? 'editor.label.name' : 'editor.label.text')}
        autoFocus
        autoCorrect={!isPlayer}
      />
      {isPlayer && (
        <FormNumberField control={form.control} name="number" label={t('editor.label.number')} />
      )}
    </FormSheet>
  );
}

export function NewTextSheet({
  point,
  onClose,
}: SheetProps & { readonly point: Point }): ReactElement {
  const { t } = useTranslation();
  const session = useEditorSession();
  const runAction = useRunAction();
  const form = useValidatedForm(textSchema, { label: '', number: null });
  return (
    <FormSheet
      title={t('editor.label.addText')}
      form={form}
      onSubmit={({ label }) => void runAction(() => addToolObject(session, 'text', point, label))}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="label" label={t('editor.label.text')} autoFocus />
    </FormSheet>
  );
}
