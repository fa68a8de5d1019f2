import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import { signOut } from '../../../state/account/accountActions';
import { listUnsyncedWorkspaces } from '../../../state/account/storedWorkspaces';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { runAction } = useAsyncAction();
  const confirmSignOut = async (): Promise<void> => {
    const count = store.getState().sync.pendingCount;
    const warnings = [
      ...(count > 0 ? [t('settings.signOut.pending', { count })] : []),
      ...(await listUnsyncedWorkspaces(store)).map(({ name, pendingCount }) =>
        t('settings.signOut.otherWorkspace', { workspace: name, count: pendingCount }),
      ),
    ];
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: warnings.length > 0 ? warnings.join('\n\n') : t('settings.signOut.message'),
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
