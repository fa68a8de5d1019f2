import { xor } from 'es-toolkit/array';
import { useCallback, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import type { AppState } from '../../../state/AppState';
import { selectOwnTactics, selectOwnTree } from '../../../state/library/librarySelectors';

/** The library opens with the folders of this many recently edited tactics expanded. */
const RECENT_TACTIC_COUNT = 3;

type Expansion = {
  readonly expandedIds: ReadonlySet<string>;
  readonly toggleExpanded: (id: string) => void;
  /** Expands the folder and its ancestors. */
  readonly revealFolder: (folderId: string | null) => void;
};

function selectFolderPath(state: AppState, folderId: string | null): readonly string[] {
  return selectOwnTree(state).nodesById.get(folderId ?? '')?.path ?? [];
}

export function useExpandedIds(): Expansion {
  const store = useAppStore();
  const [expandedIds, setExpandedIds] = useState(() => {
    const state = store.getState();
    const recentTactics = selectOwnTactics(state).slice(0, RECENT_TACTIC_COUNT);
    return new Set(recentTactics.flatMap(({ folderId }) => selectFolderPath(state, folderId)));
  });
  const toggleExpanded = useCallback(
    (id: string) => setExpandedIds((ids) => new Set(xor([...ids], [id]))),
    [],
  );
  const revealFolder = useCallback(
    (folderId: string | null) => {
      const path = selectFolderPath(store.getState(), folderId);
      setExpandedIds((ids) => new Set([...ids, ...path]));
    },
    [store],
  );
  return { expandedIds, toggleExpanded, revealFolder };
}
