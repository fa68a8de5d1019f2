import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { LIST_CONTENT_STYLE } from '../../../components/ui/ScreenLayout';
import { SPACING } from '../../../constants/theme';
import { listLibraryRows, type LibraryRow } from '../../../domain/library/libraryRows';
import { useAppState } from '../../../hooks/useAppStore';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { selectColleagueLibraries, selectOwnTree } from '../../../state/library/librarySelectors';
import type { ScrollTarget } from '../hooks/useExpandedIds';
import { useFolderDrag } from '../hooks/useFolderDrag';
import { FolderDragOverlay } from './FolderDragOverlay';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryLinks } from './LibraryLinks';
import { LibraryTreeRow } from './LibraryTreeRow';

type LibraryTreeProps = {
  readonly expandedIds: ReadonlySet<string>;
  readonly scrollTarget: ScrollTarget | null;
  readonly renamedFolderId: string | null;
};

/** Keeps a folder that is being renamed above the keyboard. */
function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={SPACING.xl} {...props} />;
}

export function LibraryTree({
  expandedIds,
  scrollTarget,
  renamedFolderId,
}: LibraryTreeProps): ReactElement {
  const ownTree = useAppState(selectOwnTree);
  const colleagueLibraries = useAppState(selectColleagueLibraries);
  const refreshControl = useSyncRefresh();
  const { activeDrag, createGesture, ...dragOffsets } = useFolderDrag();
  const rows = useMemo(
    () => listLibraryRows(ownTree, colleagueLibraries, expandedIds),
    [ownTree, colleagueLibraries, expandedIds],
  );
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  const handledTarget = useRef(scrollTarget);
  useEffect(() => {
    if (scrollTarget === handledTarget.current) return;
    handledTarget.current = scrollTarget;
    const index = rows.findIndex(({ key }) => key === scrollTarget?.recordId);
    if (index > 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [rows, scrollTarget]);

  const isEmpty = ownTree.tacticCount === 0 && ownTree.roots.length === 0;
  return (
    <>
      <FlashList
        ref={listRef}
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
