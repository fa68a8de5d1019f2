import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/ToastOutlet';
import { MAX_FOLDER_DEPTH } from '../../../constants/limits';
import { canMoveFolder, getParentId, type FolderNode } from '../../../domain/library/folderTree';
import { formatTacticName } from '../../../domain/library/tacticNames';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import type { Folder, Tactic } from '../../../schemas/collections';
import { moveFolder } from '../../../state/library/folderActions';
import { moveTactic } from '../../../state/library/tacticActions';
import { useLibraryCommands } from '../hooks/useLibraryCommands';
import { FolderPickerSheet } from './FolderPickerSheet';

/** Returns the handler that runs `moveAction` for one record and names the destination. */
function useMoveHandler(
  moveAction: typeof moveTactic,
  recordId: string,
): (destination: Folder | null) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const runAction = useRunAction();
  return (destination) =>
    runAction(() => {
      moveAction(store, recordId, destination?.id ?? null);
      showToast({
        message: destination
          ? t('library.folder.movedTo', { name: destination.name })
          : t('library.folder.movedOut'),
      });
    });
}

export function MoveTacticSheet({ tactic }: { readonly tactic: Tactic }): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useLibraryCommands();
  return (
    <FolderPickerSheet
      title={t('library.folder.moveTitle', { name: formatTacticName(tactic, t) })}
      rootLabel={t('library.folder.none')}
      selectedId={tactic.folderId}
      onSelect={useMoveHandler(moveTactic, tactic.id)}
      onClose={closeSheet}
    />
  );
}

export function MoveFolderSheet({ node }: { readonly node: FolderNode }): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useLibraryCommands();
  return (
    <FolderPickerSheet
      title={t('library.folder.moveTitle', { name: node.folder.name })}
      rootLabel={t('library.folder.topLevel')}
      notice={t('library.folder.tooDeep', { maximum: MAX_FOLDER_DEPTH })}
      selectedId={getParentId(node)}
      isAllowed={(parent) => canMoveFolder(node, parent)}
      onSelect={useMoveHandler(moveFolder, node.folder.id)}
      onClose={closeSheet}
    />
  );
}
