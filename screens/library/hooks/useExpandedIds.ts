import { xor } from 'es-toolkit/array';
import { useCallback, useEffect, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import type { AppState } from '../../../state/AppState';
import { selectOwnTactics, selectOwnTree } from '../../../state/library/librarySelectors';

/** The library opens with the folders of this many recently edited tactics expanded. */
const RECENT_TACTIC_COUNT = 3;

export type ScrollTarget = { readonly recordId: string };

type Expansion = {
  readonly expandedIds: ReadonlySet<string>;
  /** A new object for each call of revealRecord. */
  readonly scrollTarget: ScrollTarget | null;
  readonly toggleExpanded: (id: string) => void;
  readonly revealRecord: (recordId: string, folderId: string | null) => void;
};

function selectFolderPath(state: AppState, folderId: string | null): readonly string[] {
  return selectOwnTree(state).nodesById.get(folderId ?? '')?.path ?? [];
}

function listRecentFolderIds(state: AppState): Set<string> {
  const recentTactics = selectOwnTactics(state).slice(0, RECENT_TACTIC_COUNT);
  return new Set(recentTactics.flatMap(({ folderId }) => selectFolderPath(state, folderId)));
}

export function useExpandedIds(): Expansion {
  const store = useAppStore();
  const [expandedIds, setExpandedIds] = useState(() => listRecentFolderIds(store.getState()));
  // On a new phone the library is still empty when the screen opens.
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (previous.sync.lastSyncedAt !== null || state.sync.lastSyncedAt === null) return;
        setExpandedIds((ids) => (ids.size > 0 ? ids : listRecentFolderIds(state)));
      }),
    [store],
  );
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>(null);
  const toggleExpanded = useCallback(
    (id: string) => setExpandedIds((ids) => new Set(xor([...ids], [id]))),
    [],
  );
  const revealRecord = useCallback(
    (recordId: string, folderId: string | null) => {
      const path = selectFolderPath(store.getState(), folderId);
      setExpandedIds((ids) => new Set([...ids, ...path]));
      setScrollTarget({ recordId });
    },
    [store],
  );
  return { expandedIds, scrollTarget, toggleExpanded, revealRecord };
}
