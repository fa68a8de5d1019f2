import { useMemo, useState, type ReactElement } from 'react';

import { TacticFilterBar } from '../../components/library/TacticFilterBar';
import { useTacticFilter } from '../../components/library/useTacticFilter';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRunAction } from '../../hooks/useRunAction';
import { assertWithinPlan } from '../../state/subscription/assertWithinPlan';
import { LibraryActions, LibraryHeader } from './components/LibraryHeader';
import { LibrarySearchResults } from './components/LibrarySearchResults';
import { LibrarySheetOutlet } from './components/LibrarySheetOutlet';
import { LibraryTree } from './components/LibraryTree';
import { useExpandedIds } from './hooks/useExpandedIds';
import {
  LibraryCommandsContext,
  type LibraryCommands,
  type LibrarySheet,
} from './hooks/useLibraryCommands';
import { usePreparedSearch } from './hooks/usePreparedSearch';

export function LibraryScreen(): ReactElement {
  const store = useAppStore();
  const runAction = useRunAction();
  const isShortWindow = useIsShortWindow();
  const filterState = useTacticFilter();
  const { expandedIds, scrollTarget, toggleExpanded, revealRecord } = useExpandedIds();
  const [sheet, setSheet] = useState<LibrarySheet | null>(null);
  const [renamedFolderId, setRenamedFolderId] = useState<string | null>(null);
  usePreparedSearch();

  const commands = useMemo<LibraryCommands>(
    () => ({
      openSheet: setSheet,
      closeSheet: () => setSheet(null),
      startNewTactic: (folderId) =>
        runAction(() => {
          assertWithinPlan(store, 'tactics');
          setSheet({ kind: 'newTactic', folderId });
        }),
      setRenamedFolderId,
      toggleExpanded,
      revealRecord,
    }),
    [store, runAction, toggleExpanded, revealRecord],
  );

  return (
    <LibraryCommandsContext value={commands}>
      <ScreenLayout header={!isShortWindow && <LibraryHeader />} isScrollable={false}>
        <TacticFilterBar state={filterState} actions={isShortWindow && <LibraryActions />} />
        {filterState.isActive ? (
          <LibrarySearchResults filterState={filterState} />
        ) : (
          <LibraryTree
            scrollTarget={scrollTarget}
            expandedIds={expandedIds}
            renamedFolderId={renamedFolderId}
          />
        )}
      </ScreenLayout>
      {sheet && (
        <LibrarySheetOutlet
          sheet={sheet}
          createdRecordId={scrollTarget?.recordId}
          newTacticType={filterState.selectedType ?? 'exercise'}
        />
      )}
    </LibraryCommandsContext>
  );
}
