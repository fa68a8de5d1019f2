import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components/ui/ActionSheet';
import { mirrorBoard } from '../../../domain/board/mirrorBoard';
import { useBoardEdit, useEditorState } from '../hooks/useEditor';
import { DetailsSheet } from './DetailsSheet';
import type { EditorSheet, OpenSheet, SheetProps } from './EditorSheet';
import { FormationSheet } from './FormationSheet';
import { FrameSheet } from './FrameSheet';
import { NewTextSheet, ObjectLabelSheet } from './LabelSheets';
import { PitchSheet } from './PitchSheet';
import { ObjectColorSheet, RemovalSheet } from './SelectionSheets';

const SELECTION_SHEET_NAMES: readonly EditorSheet['name'][] = [
  'objectColor',
  'objectLabel',
  'removal',
];

type EditorMenuProps = SheetProps & {
  readonly menuActions: readonly SheetAction[];
  readonly openSheet: OpenSheet;
};

function EditorMenu({ menuActions, openSheet, onClose }: EditorMenuProps): ReactElement {
  const { t } = useTranslation();
  const editBoard = useBoardEdit();
  const name = useEditorState((state) => state.fields.name);
  const frameNumber = useEditorState((state) => state.frameIndex + 1);
  const actions: SheetAction[] = [
    {
      title: t('editor.menu.details'),
      icon: 'create-outline',
      onPress: () => openSheet({ name: 'details' }),
    },
    {
      title: t('editor.menu.pitch'),
      icon: 'color-palette-outline',
      onPress: () => openSheet({ name: 'pitch' }),
    },
    {
      title: t('editor.menu.formation'),
      icon: 'people-outline',
      onPress: () => openSheet({ name: 'formation' }),
    },
    {
      title: t('editor.menu.frame', { frameNumber }),
      icon: 'film-outline',
      onPress: () => openSheet({ name: 'frame' }),
    },
    {
      title: t('editor.menu.mirror'),
      icon: 'swap-horizontal',
      onPress: () => editBoard(mirrorBoard),
    },
  ];
  return <ActionSheet title={name} actions={[...actions, ...menuActions]} onClose={onClose} />;
}

export function EditorSheetOutlet({
  sheet,
  ...menuProps
}: EditorMenuProps & { readonly sheet: EditorSheet }): ReactElement | null {
  const { onClose } = menuProps;
  const hasSelection = useEditorState((state) => state.selection.objectIds.length > 0);
  // A board that arrives from another device clears the selection.
  const hasLostSelection = !hasSelection && SELECTION_SHEET_NAMES.includes(sheet.name);
  useEffect(() => {
    if (hasLostSelection) onClose();
  }, [hasLostSelection, onClose]);
  switch (sheet.name) {
    case 'menu':
      return <EditorMenu {...menuProps} />;
    case 'details':
      return <DetailsSheet onClose={onClose} />;
    case 'pitch':
      return <PitchSheet onClose={onClose} />;
    case 'formation':
      return <FormationSheet onClose={onClose} />;
    case 'frame':
      return <FrameSheet onClose={onClose} />;
    case 'objectColor':
      return <ObjectColorSheet onClose={onClose} />;
    case 'objectLabel':
      return <ObjectLabelSheet onClose={onClose} />;
    case 'removal':
      return <RemovalSheet onClose={onClose} />;
    case 'newText':
      return <NewTextSheet point={sheet.point} onClose={onClose} />;
  }
}
