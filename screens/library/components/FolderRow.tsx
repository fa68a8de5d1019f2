import { useMemo, type ReactElement } from 'react';

import { DragHandle } from '../../../components/ui/DragHandle';
import type { LibraryRow } from '../../../domain/library/libraryRows';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { reorderFolder } from '../../../state/library/folderActions';
import type { CreateFolderGesture } from '../hooks/useFolderDrag';
import { useLibraryCommands } from '../hooks/useLibraryCommands';
import { DisclosureRow } from './DisclosureRow';
import { OptionsButton } from './OptionsButton';

type FolderRowProps = {
  readonly row: Extract<LibraryRow, { kind: 'folder' }>;
  readonly createGesture: CreateFolderGesture;
};

export function FolderRow({ row, createGesture }: FolderRowProps): ReactElement {
  const store = useAppStore();
  const runAction = useRunAction();
  const { openSheet, toggleExpanded } = useLibraryCommands();
  const { node, siblings } = row;
  const { id, name } = node.folder;
  const gesture = useMemo(() => createGesture(node, siblings), [createGesture, node, siblings]);
  return (
    <DisclosureRow
      title={name}
      icon="folder"
      depth={row.depth}
      tacticCount={node.tacticCount}
      isExpanded={row.isExpanded}
      onToggle={() => toggleExpanded(id)}
      actions={
        row.isOwn && (
          <>
            <DragHandle
              name={name}
              index={siblings.indexOf(node)}
              itemCount={siblings.length}
              gesture={gesture}
              onMove={(toIndex) => runAction(() => reorderFolder(store, id, toIndex))}
            />
            <OptionsButton
              name={name}
              onPress={() => openSheet({ kind: 'folderMenu', folderId: id })}
            />
          </>
        )
      }
    />
  );
}
