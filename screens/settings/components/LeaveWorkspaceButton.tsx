import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import type { Membership } from '../../../schemas/account';
import { leaveWorkspace } from '../../../state/account/workspaceActions';

export function LeaveWorkspaceButton({
  membership,
}: {
  readonly membership: Membership;
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { runAction, isRunning } = useAsyncAction();
  const confirmLeave = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('club.members.leaveTitle', { workspace: membership.workspace.name }),
      message: t('club.members.leaveMessage'),
      confirmLabel: t('club.members.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => leaveWorkspace(store, membership));
  };
  return (
    <Button
      label={t('club.members.leave')}
      variant="danger"
      isLoading={isRunning}
      onPress={() => void confirmLeave()}
    />
  );
}
