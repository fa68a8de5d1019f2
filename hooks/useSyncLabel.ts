import { useTranslation } from 'react-i18next';

import { selectSyncPhase } from '../state/sync/syncSelectors';
import { useAppState } from './useAppStore';

/** Returns the sync state in a word or two, for a header label or a settings row. */
export function useSyncLabel(): string {
  const { t } = useTranslation();
  const phase = useAppState(selectSyncPhase);
  // Only these labels show the count, and an edit should not render a screen for the others.
  const hasCount = phase === 'waiting' || phase === 'refused';
  const count = useAppState(({ sync }) => (hasCount ? sync.pendingCount : 0));
  return t(`sync.labels.${phase}`, { count });
}
