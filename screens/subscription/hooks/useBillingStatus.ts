import { withTimeout } from 'es-toolkit/promise';
import { useEffect, useState } from 'react';

import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import type { BillingStatus } from '../../../services/billing';

const STORE_TIMEOUT_MS = 20_000;

export type BillingState = BillingStatus | 'loading' | 'failed' | 'offline';

/** Asks the store for its offers, and again on reconnecting or when `reload` is called. */
export function useBillingStatus(): {
  readonly billingState: BillingState;
  readonly reload: () => void;
} {
  const { billing } = useAppStore().services;
  const isOnline = useAppState((state) => state.isOnline);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ attempt: number; state: BillingState } | null>(null);
  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    void withTimeout(() => billing.getStatus(), STORE_TIMEOUT_MS, { signal: controller.signal })
      .then(
        (status): BillingState => (status.offers.length > 0 ? status : 'failed'),
        (): BillingState => 'failed',
      )
      .then((state) => !controller.signal.aborted && setResult({ attempt, state }));
    return () => controller.abort();
  }, [billing, isOnline, attempt]);
  const onlineState = result?.attempt === attempt ? result.state : 'loading';
  return {
    billingState: isOnline ? onlineState : 'offline',
    reload: () => setAttempt(attempt + 1),
  };
}
