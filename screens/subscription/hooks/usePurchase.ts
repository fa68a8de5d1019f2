import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/ToastOutlet';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import {
  purchaseSubscription,
  restoreSubscription,
  type PurchaseResult,
} from '../../../state/subscription/subscriptionActions';

type PurchaseControls = {
  readonly runningAction: 'purchase' | 'restore' | null;
  /** The App Store lists no pending purchases, so this holds the result of the last attempt. */
  readonly isPending: boolean;
  purchase(productId: string): void;
  restore(): void;
};

export function usePurchase(): PurchaseControls {
  const { t } = useTranslation();
  const store = useAppStore();
  const purchaseAction = useAsyncAction();
  const restoreAction = useAsyncAction();
  const [isPending, setIsPending] = useState(false);

  const reportResult = (result: PurchaseResult): void => {
    if (result === 'pending') setIsPending(true);
    if (result === 'active') showToast({ message: t('subscription.activated') });
    if (result === 'inactive')
      showToast({ tone: 'info', message: t('subscription.noActivePurchase') });
  };
  const runningRestore = restoreAction.isRunning ? 'restore' : null;
  return {
    runningAction: purchaseAction.isRunning ? 'purchase' : runningRestore,
    isPending,
    purchase: (productId) =>
      void purchaseAction.runAction(() =>
        purchaseSubscription(store, productId).then(reportResult),
      ),
    restore: () =>
      void restoreAction.runAction(() => restoreSubscription(store).then(reportResult)),
  };
}
