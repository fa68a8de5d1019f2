import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui/ConfirmDialog';

/** Resolves to true when the user agrees to discard what they entered. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useTranslation();
  return useCallback(
    () =>
      confirm({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.unsavedChanges.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}

/** Asks before the screen closes while hasUnsavedChanges. Call allowExit after saving. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): {
  readonly allowExit: () => void;
} {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isExitAllowed = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  const allowExit = useCallback(() => {
    isExitAllowed.current = true;
  }, []);
  return { allowExit };
}
