import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { showToast } from '../../../components/ui/ToastOutlet';
import { MAX_FOLDER_DEPTH, TRASH_RETENTION_DAYS } from '../../../constants/limits';
import { canAddSubfolder, type FolderNode } from '../../../domain/library/folderTree';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { deleteFolder } from '../../../state/library/folderActions';
import { restoreRecord } from '../../../state/records/writeRecords';
import { useLibraryCommands } from '../hooks/useLibraryCommands';

export function FolderMenu({ node }: { readonly node: FolderNode }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const { openSheet, closeSheet, startNewTactic, setRenamedFolderId } = useLibraryCommands();
  const { id: folderId, name } = node.folder;
  const isEmpty = node.tacticCount === 0 && node.children.length === 0;

  function deleteWithUndo(): void {
    deleteFolder(store, folderId);
    showToast({
      message: t('library.folder.deleted'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => runAction(() => restoreRecord(store, 'folders', folderId)),
      },
    });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('library.folder.deleteTitle', { name }),
      message: t('library.folder.deleteMessage', {
        count: node.tacticCount,
        days: TRASH_RETENTION_DAYS,
      }),
      confirmLabel: t('library.folder.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteFolder(store, folderId);
  }

  return (
    <ActionSheet
      title={name}
      onClose={closeSheet}
      actions={[
        {
          title: t('library.folder.newTactic'),
          icon: 'add-circle-outline',
          onPress: () => startNewTactic(folderId),
        },
        {
          title: t('library.folder.newInside'),
          subtitle: canAddSubfolder(node)
            ? undefined
            : t('library.folder.tooDeep', { maximum: MAX_FOLDER_DEPTH }),
          icon: 'folder-outline',
          disabled: !canAddSubfolder(node),
          onPress: () => openSheet({ kind: 'newFolder', folderId }),
        },
        {
          title: t('common.actions.rename'),
          icon: 'create-outline',
          onPress: () => setRenamedFolderId(folderId),
        },
        {
          title: t('common.actions.move'),
          icon: 'return-down-forward-outline',
          onPress: () => openSheet({ kind: 'moveFolder', folderId }),
        },
        {
          title: t('common.actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => runAction(isEmpty ? deleteWithUndo : deleteAfterConfirmation),
        },
      ]}
    />
  );
}
