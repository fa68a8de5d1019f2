import { useEffect, useState } from 'react';

import { useAppStore } from './useAppStore';

/** Returns the clock's time, refreshed every intervalMs and on return to the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const { clock, appLifecycle } = useAppStore().services;
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const refreshTime = (): void => setTime(clock.getTime());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = appLifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle, intervalMs]);
  return time;
}
