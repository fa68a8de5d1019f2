import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { ColorPickerSheet } from '../../../components/ui/ColorPickerSheet';
import { describeObject } from '../../../domain/board/describeObject';
import { getObjectColor } from '../../../domain/board/drawing/objectShapes';
import { recolorObjects, removeObjects } from '../../../domain/board/objectEdits';
import type { BoardObject } from '../../../schemas/board';
import { selectSelectedObjects } from '../../../state/editor/editorSession';
import { useBoardEdit, useEditorState } from '../hooks/useEditor';
import type { SheetProps } from './EditorSheet';

function describeSelection(t: TFunction, objects: readonly BoardObject[]): string {
  const [object] = objects;
  return object && objects.length === 1
    ? describeObject(t, object)
    : t('editor.selection.title', { count: objects.length });
}

export function ObjectColorSheet({ onClose }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const editBoard = useBoardEdit();
  const state = useEditorState((current) => current);
  const objects = selectSelectedObjects(state);
  if (!objects[0]) return null;
  const applyColor = (color: string | null): void =>
    editBoard((board) => recolorObjects(board, state.selection.objectIds, color));
  return (
    <ColorPickerSheet
      title={describeSelection(t, objects)}
      value={getObjectColor(objects[0], state.fields)}
      onChange={applyColor}
      onReset={objects.some(({ color }) => color) ? () => applyColor(null) : undefined}
      onClose={onClose}
    />
  );
}

export function RemovalSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const editBoard = useBoardEdit();
  const state = useEditorState((current) => current);
  const removeFromFrame = (frameIndex: number): void =>
    editBoard((board) => removeObjects(board, frameIndex, state.selection.objectIds));
  return (
    <ActionSheet
      title={describeSelection(t, selectSelectedObjects(state))}
      actions={[
        {
          title: t('editor.selection.removeFromFrame', { frameNumber: state.frameIndex + 1 }),
          icon: 'exit-outline',
          onPress: () => removeFromFrame(state.frameIndex),
        },
        {
          title: t('editor.selection.removeFromAll'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => removeFromFrame(0),
        },
      ]}
      onClose={onClose}
    />
  );
}
