import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import type { AppStore } from '../../../state/AppState';

export type ServerValue<Value> = {
  /** The newest value that loaded, or null before the first. */
  readonly value: Value | null;
  readonly hasFailed: boolean;
  readonly reload: () => Promise<void>;
};

/**
 * Calls fetchValue, which must be stable, whenever the screen gains focus or the device reconnects,
 * and every intervalMs while it keeps the focus.
 */
export function useServerValue<Value>(
  fetchValue: (store: AppStore) => Promise<Value>,
  intervalMs?: number,
): ServerValue<Value> {
  const store = useAppStore();
  const isOnline = useAppState((state) => state.isOnline);
  const [value, setValue] = useState<Value | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    setHasFailed(false);
    try {
      const fetchedValue = await fetchValue(store);
      if (requestId === latestRequestId.current) setValue(fetchedValue);
    } catch {
      if (requestId === latestRequestId.current) setHasFailed(true);
    }
  }, [fetchValue, store]);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return;
      void reload();
      const timer = intervalMs === undefined ? undefined : setInterval(reload, intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs, isOnline, reload]),
  );
  return { value, hasFailed, reload };
}
