import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import { signOut } from '../../../state/account/accountActions';
import { countAllPendingRecords } from '../../../state/account/storedWorkspaces';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { runAction } = useAsyncAction();
  const confirmSignOut = async (): Promise<void> => {
    const count = await countAllPendingRecords(store);
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.pending', { count }) : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await signOut(store);
  };
  return (
    <ListRow
      icon="log-out-outline"
      title={t('settings.signOut.action')}
      trailing={null}
      onPress={() => void runAction(confirmSignOut)}
    />
  );
}
