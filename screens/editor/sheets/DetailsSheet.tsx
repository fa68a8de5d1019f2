import { uniqBy } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipGroup } from '../../../components/ui/Chip';
import { Field } from '../../../components/ui/Field';
import { FormSheet } from '../../../components/ui/FormSheet';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useRunAction } from '../../../hooks/useRunAction';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { TACTIC_TYPES, tacticFieldsSchema } from '../../../schemas/library';
import { editFields } from '../../../state/editor/editorSession';
import { useEditorSession } from '../hooks/useEditor';
import type { SheetProps } from './EditorSheet';

function splitTags(text: string): string[] {
  const tags = text.split(',').map((tag) => tag.trim());
  return uniqBy(tags.filter(Boolean), (tag) => tag.toLowerCase());
}

const formSchema = tacticFieldsSchema.pick({ name: true, type: true, notes: true }).extend({
  tags: z
    .string()
    .refine((text) => tacticFieldsSchema.shape.tags.safeParse(splitTags(text)).success, {
      params: { messageKey: 'editor.details.tagsInvalid' },
    }),
});

export function DetailsSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const session = useEditorSession();
  const runAction = useRunAction();
  const { name, type, tags, notes } = session.getState().fields;
  const form = useValidatedForm(formSchema, { name, type, notes, tags: tags.join(', ') });
  const { control } = form;
  const { dirtyFields } = form.formState;
  // An untouched field may have changed on another device since the sheet opened.
  const saveDirtyFields = (values: z.infer<typeof formSchema>): void => {
    const changes = pickBy({ ...values, tags: splitTags(values.tags) }, (_value, fieldName) =>
      Boolean(dirtyFields[fieldName]),
    );
    void runAction(() => editFields(session, changes));
  };
  const typeOptions = TACTIC_TYPES.map((value) => ({
    value,
    label: t(`common.tacticTypes.${value}`),
  }));
  return (
    <FormSheet
      title={t('editor.menu.details')}
      form={form}
      onSubmit={saveDirtyFields}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('editor.details.name')}
        selectTextOnFocus={name === t('library.untitledTactic')}
        returnKeyType="done"
      />
      <Field label={t('editor.details.type')}>
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <ChipGroup
              isWrapped
              options={typeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <FormTextField
        control={control}
        name="tags"
        label={t('editor.details.tags')}
        hint={t('editor.details.tagsHint')}
        autoCapitalize="none"
      />
      <FormTextField control={control} name="notes" label={t('editor.details.notes')} multiline />
    </FormSheet>
  );
}
