import type { ReactElement } from 'react';

import { useAppState } from '../../../hooks/useAppStore';
import { useTactic } from '../../../hooks/useTactic';
import type { TacticType } from '../../../schemas/library';
import { selectOwnTree } from '../../../state/library/librarySelectors';
import type { LibrarySheet } from '../hooks/useLibraryCommands';
import { FolderMenu } from './FolderMenu';
import { MoveFolderSheet, MoveTacticSheet } from './MoveSheets';
import { NewFolderSheet } from './NewFolderSheet';
import { NewTacticSheet } from './NewTacticSheet';
import { RenameTacticSheet } from './RenameTacticSheet';
import { TacticMenu } from './TacticMenu';

type LibrarySheetOutletProps = {
  readonly sheet: LibrarySheet;
  readonly newTacticType: TacticType;
  /** The record that the user created last. A folder becomes the default for a new tactic. */
  readonly createdRecordId: string | undefined;
};

/** Renders nothing once a sync has deleted the sheet's record. */
export function LibrarySheetOutlet({
  sheet,
  newTacticType,
  createdRecordId,
}: LibrarySheetOutletProps): ReactElement | undefined {
  const tactic = useTactic('tacticId' in sheet ? sheet.tacticId : null);
  const { nodesById } = useAppState(selectOwnTree);
  const node = 'folderId' in sheet ? nodesById.get(sheet.folderId ?? '') : undefined;
  const createdFolder = nodesById.get(createdRecordId ?? '')?.folder;
  switch (sheet.kind) {
    case 'newTactic':
      return (
        <NewTacticSheet
          initialFolderId={sheet.folderId ?? createdFolder?.id ?? null}
          initialType={newTacticType}
        />
      );
    case 'newFolder':
      return <NewFolderSheet parentId={sheet.folderId} />;
    case 'folderMenu':
      return node && <FolderMenu node={node} />;
    case 'moveFolder':
      return node && <MoveFolderSheet node={node} />;
    case 'tacticMenu':
      return tactic && <TacticMenu tactic={tactic} />;
    case 'renameTactic':
      return tactic && <RenameTacticSheet tactic={tactic} />;
    case 'moveTactic':
      return tactic && <MoveTacticSheet tactic={tactic} />;
  }
}
