import { useMemo } from 'react';

import { listTrashItems, type TrashItem } from '../../../domain/library/trash';
import { useAppState } from '../../../hooks/useAppStore';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectDeletedTactics } from '../../../state/library/librarySelectors';

export function useTrashItems(): readonly TrashItem[] {
  const deletedTactics = useAppState(selectDeletedTactics);
  const now = useCurrentTime();
  return useMemo(() => listTrashItems(deletedTactics, now), [deletedTactics, now]);
}
