import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { RowGroup } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/Chip';
import { ColorPickerSheet } from '../../../components/ui/ColorPickerSheet';
import { Field } from '../../../components/ui/Field';
import { ListRow } from '../../../components/ui/ListRow';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useRunAction } from '../../../hooks/useRunAction';
import { PITCH_AREAS, PITCH_MARKINGS } from '../../../schemas/library';
import { editFields, type EditableFields } from '../../../state/editor/editorSession';
import { ToolIcon } from '../components/ToolIcon';
import { useEditorSession, useEditorState } from '../hooks/useEditor';
import type { SheetProps } from './EditorSheet';

const SIDES = ['home', 'away'] as const;

/** Each choice applies at once. */
export function PitchSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const session = useEditorSession();
  const runAction = useRunAction();
  const fields = useEditorState((state) => state.fields);
  const [pickedSide, setPickedSide] = useState<(typeof SIDES)[number] | null>(null);
  const applyChanges = async (changes: Partial<EditableFields>): Promise<void> => {
    // The subscription screen, which a plan limit opens, would be hidden behind the sheet.
    if (!(await runAction(() => editFields(session, changes)))) onClose();
  };
  if (pickedSide) {
    const fieldName = `${pickedSide}Color` as const;
    return (
      <ColorPickerSheet
        title={t(`editor.pitch.${fieldName}`)}
        value={fields[fieldName]}
        onChange={(color) => applyChanges({ [fieldName]: color })}
        onClose={() => setPickedSide(null)}
      />
    );
  }
  return (
    <BottomSheet title={t('editor.menu.pitch')} onClose={onClose}>
      <Field label={t('editor.pitch.area')}>
        <SegmentedControl
          options={PITCH_AREAS.map((value) => ({ value, label: t(`editor.pitch.areas.${value}`) }))}
          value={fields.pitch}
          onChange={(pitch) => applyChanges({ pitch })}
        />
      </Field>
      <Field label={t('editor.pitch.markings')}>
        <ChipGroup
          isWrapped
          options={PITCH_MARKINGS.map((value) => ({
            value,
            label: value === 'plain' ? t('editor.pitch.plain') : value,
          }))}
          value={fields.markings}
          onChange={(markings) => applyChanges({ markings })}
        />
      </Field>
      <RowGroup>
        {SIDES.map((side) => (
          <ListRow
            key={side}
            title={t(`editor.pitch.${side}Color`)}
            leading={
              <ToolIcon
                tool={side}
                color="textPrimary"
                homeColor={fields.homeColor}
                awayColor={fields.awayColor}
              />
            }
            onPress={() => setPickedSide(side)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
