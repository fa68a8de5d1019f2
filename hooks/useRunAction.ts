import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { showToast } from '../components/ui/ToastOutlet';
import { AppError } from '../domain/errors/AppError';
import { PlanLimitError } from '../domain/subscriptions/PlanLimitError';
import { translateKey } from '../locales/translateKey';
import { useAppStore } from './useAppStore';

/** Calls `action` synchronously, and resolves to false when it failed. It never rejects. */
export type RunAction = (action: () => unknown) => Promise<boolean>;

/** A plan limit opens the subscription screen; any other failure shows a toast. */
export function useRunAction(): RunAction {
  const navigation = useNavigation();
  const { i18n } = useAppStore();
  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof PlanLimitError) {
          navigation.navigate('Subscription', { reachedLimit: error.collection });
        } else if (error instanceof AppError) {
          showToast({
            tone: 'error',
            message: translateKey(i18n.t, error.messageKey, error.messageValues),
          });
        } else {
          console.error(error);
          showToast({ tone: 'error', message: i18n.t('common.errors.unexpected') });
        }
        return false;
      }
    },
    [navigation, i18n],
  );
}

/** For slow actions: isRunning drives a spinner, and a call made while one runs is ignored. */
export function useAsyncAction(): { readonly runAction: RunAction; readonly isRunning: boolean } {
  const runSingleAction = useRunAction();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  const runAction = useCallback<RunAction>(
    async (action) => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      setIsRunning(true);
      const isSuccess = await runSingleAction(action);
      isRunningRef.current = false;
      setIsRunning(false);
      return isSuccess;
    },
    [runSingleAction],
  );
  return { runAction, isRunning };
}
