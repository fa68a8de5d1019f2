import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/ui/BottomSheet';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { SPACING } from '../../../constants/theme';
import { flattenNodes, type FolderNode } from '../../../domain/library/folderTree';
import { useAppState } from '../../../hooks/useAppStore';
import type { Folder } from '../../../schemas/collections';
import { selectOwnTree } from '../../../state/library/librarySelectors';

type FolderPickerSheetProps = {
  readonly title: string;
  /** Names the choice of no folder. */
  readonly rootLabel: string;
  readonly selectedId: string | null;
  readonly notice?: string;
  readonly isAllowed?: (node: FolderNode) => boolean;
  /** Not called for the folder that is already selected. */
  readonly onSelect: (folder: Folder | null) => void;
  readonly onClose: () => void;
};

export function FolderPickerSheet({
  title,
  rootLabel,
  selectedId,
  notice,
  isAllowed = () => true,
  onSelect,
  onClose,
}: FolderPickerSheetProps): ReactElement {
  const tree = useAppState(selectOwnTree);

  function renderOption(node: FolderNode | null): ReactElement {
    const folder = node?.folder ?? null;
    const isSelected = (folder?.id ?? null) === selectedId;
    const indentWidth = ((node?.path.length ?? 1) - 1) * SPACING.xl;
    return (
      <ListRow
        key={folder?.id ?? ''}
        title={folder?.name ?? rootLabel}
        leading={
          <View style={{ paddingLeft: indentWidth }}>
            <Icon name={folder ? 'folder-outline' : 'albums-outline'} />
          </View>
        }
        trailing={isSelected ? <Icon name="checkmark" color="accentText" /> : null}
        accessibilityRole="radio"
        aria-checked={isSelected}
        disabled={node !== null && !isAllowed(node)}
        onPress={() => {
          onClose();
          if (!isSelected) onSelect(folder);
        }}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {!!notice && <Notice message={notice} />}
      <RowGroup>{[null, ...flattenNodes(tree.roots)].map(renderOption)}</RowGroup>
    </BottomSheet>
  );
}
