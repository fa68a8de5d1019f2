import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { syncNow } from '../state/sync/syncActions';
import { useAppStore } from './useAppStore';
import { useThemeColors } from './useTheme';

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefresh(): ReactElement<RefreshControlProps> {
  const store = useAppStore();
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshRecords = async (): Promise<void> => {
    setIsRefreshing(true);
    await syncNow(store);
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
