import { useTranslation } from 'react-i18next';

import { selectSyncSummary } from '../state/sync/syncSelectors';
import { useAppState } from './useAppStore';

/** Returns the sync state in a word or two, for a header label or a settings row. */
export function useSyncLabel(): string {
  const { t } = useTranslation();
  const { kind, count } = useAppState(selectSyncSummary);
  return t(`sync.labels.${kind}`, { count });
}
