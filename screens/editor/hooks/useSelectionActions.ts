import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/ui/Icon';
import { getFrame } from '../../../domain/board/boardQueries';
import { clearMovement, setMovement } from '../../../domain/board/movementEdits';
import {
  canRotate,
  duplicateObjects,
  removeObjects,
  rotateObjects,
  setObjectsPinned,
} from '../../../domain/board/objectEdits';
import type { PitchLayout } from '../../../domain/board/pitchLayout';
import { useRunAction } from '../../../hooks/useRunAction';
import type { ArrowStyle, Movement } from '../../../schemas/board';
import { applyBoardEdit, selectSelectedObjects } from '../../../state/editor/editorSession';
import { buildSelectionOfAdded } from '../../../state/editor/touchActions';
import type { OpenSheet } from '../sheets/EditorSheet';
import { useBoardEdit, useEditorSession, useEditorState } from './useEditor';

export type SelectionAction = {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly icon: IconName;
  readonly isActive?: boolean;
  readonly onPress: () => void;
};

const ALTERNATE_STYLES: Readonly<Record<ArrowStyle, ArrowStyle>> = {
  run: 'dribble',
  dribble: 'run',
  pass: 'shot',
  shot: 'pass',
};

/** Returns what can be done with the selected objects, or with the selected movement. */
export function useSelectionActions(layout: PitchLayout, openSheet: OpenSheet): SelectionAction[] {
  const { t } = useTranslation();
  const session = useEditorSession();
  const runAction = useRunAction();
  const editBoard = useBoardEdit();
  const state = useEditorState((current) => current);
  const { board, frameIndex, selection } = state;
  const { objectIds } = selection;
  const objects = selectSelectedObjects(state);
  const [firstId = ''] = objectIds;
  const deletion = { label: t('common.actions.delete'), icon: 'trash-outline' } as const;

  const movement = selection.isMovement && getFrame(board, frameIndex).movements[firstId];
  if (movement) {
    const changeMovement = (changes: Partial<Movement>): void =>
      editBoard(() => setMovement(board, frameIndex, layout, firstId, { ...movement, ...changes }));
    const style = ALTERNATE_STYLES[movement.style];
    const styleName = t(`board.arrows.${style}`);
    const actions: (SelectionAction | false)[] = [
      {
        label: styleName,
        accessibilityLabel: t('editor.selection.changeStyle', { style: styleName }),
        icon: 'swap-horizontal',
        onPress: () => changeMovement({ style }),
      },
      movement.bend !== 0 && {
        label: t('editor.selection.straighten'),
        icon: 'remove',
        onPress: () => changeMovement({ bend: 0 }),
      },
      { ...deletion, onPress: () => editBoard(() => clearMovement(board, frameIndex, firstId)) },
    ];
    return actions.filter((action) => action !== false);
  }

  const isPinned = objects.every((object) => object.isPinned);
  const isOnEarlierFrame = board.frames
    .slice(0, frameIndex)
    .some(({ positions }) => objectIds.some((id) => positions[id]));
  const hasLabel =
    objects.length === 1 &&
    objects.every(({ kind }) => kind === 'player' || kind === 'text' || kind === 'zone');
  const actions: (SelectionAction | false)[] = [
    {
      label: t(isPinned ? 'editor.selection.unpin' : 'editor.selection.pin'),
      icon: isPinned ? 'pin' : 'pin-outline',
      isActive: isPinned,
      onPress: () => editBoard(() => setObjectsPinned(board, frameIndex, objectIds, !isPinned)),
    },
    {
      label: t('editor.selection.color'),
      icon: 'color-palette-outline',
      onPress: () => openSheet({ name: 'objectColor' }),
    },
    hasLabel && {
      label: t('editor.selection.label'),
      icon: 'text-outline',
      onPress: () => openSheet({ name: 'objectLabel' }),
    },
    objects.some(canRotate) && {
      label: t('editor.selection.rotate'),
      icon: 'refresh-outline',
      onPress: () => editBoard(() => rotateObjects(board, frameIndex, objectIds)),
    },
    {
      label: t('editor.selection.copy'),
      icon: 'copy-outline',
      onPress: () =>
        runAction(() => {
          const result = duplicateObjects(board, frameIndex, objectIds);
          applyBoardEdit(session, () => result, {
            selection: buildSelectionOfAdded(board, result),
          });
        }),
    },
    {
      ...deletion,
      onPress: () =>
        isOnEarlierFrame
          ? openSheet({ name: 'removal' })
          : editBoard(() => removeObjects(board, 0, objectIds)),
    },
  ];
  return actions.filter((action) => action !== false);
}
