import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { LIST_CONTENT_STYLE } from '../../../components/ui/ScreenLayout';
import { SPACING } from '../../../constants/theme';
import { listLibraryRows } from '../../../domain/library/libraryRows';
import { useAppState } from '../../../hooks/useAppStore';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { selectColleagueLibraries, selectOwnTree } from '../../../state/library/librarySelectors';
import { useFolderDrag } from '../hooks/useFolderDrag';
import { FolderDragOverlay } from './FolderDragOverlay';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryLinks } from './LibraryLinks';
import { LibraryTreeRow } from './LibraryTreeRow';

type LibraryTreeProps = {
  readonly expandedIds: ReadonlySet<string>;
  readonly renamedFolderId: string | null;
};

/** Keeps a folder that is being renamed above the keyboard. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={SPACING.xl} {...props} />;
}

export function LibraryTree({ expandedIds, renamedFolderId }: LibraryTreeProps): ReactElement {
  const ownTree = useAppState(selectOwnTree);
  const colleagueLibraries = useAppState(selectColleagueLibraries);
  const refreshControl = useSyncRefresh();
  const { activeDrag, createGesture, ...dragOffsets } = useFolderDrag();
  const rows = useMemo(
    () => listLibraryRows(ownTree, colleagueLibraries, expandedIds),
    [ownTree, colleagueLibraries, expandedIds],
  );
  const isEmpty = ownTree.tacticCount === 0 && ownTree.roots.length === 0;
  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => (
          <LibraryTreeRow
            row={item}
            isRenaming={item.key === renamedFolderId}
            createGesture={createGesture}
          />
        )}
        ListHeaderComponent={isEmpty ? <LibraryEmptyState /> : null}
        ListFooterComponent={<LibraryLinks />}
        renderScrollComponent={renderScrollView}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {activeDrag && <FolderDragOverlay {...activeDrag} {...dragOffsets} />}
    </>
  );
}
