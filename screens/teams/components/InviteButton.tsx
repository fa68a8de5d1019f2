import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { showToast } from '../../../components/ui/ToastOutlet';
import { canInviteContact } from '../../../domain/teams/contacts';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import type { Contact } from '../../../schemas/collections';
import { inviteContact } from '../../../state/teams/contactActions';

export function InviteButton({ contact }: { readonly contact: Contact }): ReactElement {
  const store = useAppStore();
  const confirm = useConfirm();
  const { runAction, isRunning } = useAsyncAction();
  const { t } = useTranslation();
  const { name, invitedAt } = contact;

  const confirmResend = (time: number): Promise<boolean> =>
    confirm({
      title: t('teams.invite.resendTitle'),
      message: t('teams.invite.resendMessage', {
        name,
        date: store.dateFormatter.formatDate(time, 'dayMonthYear'),
      }),
      confirmLabel: t('teams.invite.resend'),
    });
  const sendInvite = async (): Promise<void> => {
    if (invitedAt !== null && !(await confirmResend(invitedAt))) return;
    await runAction(async () => {
      if ((await inviteContact(store, contact)) === 'emailed')
        showToast({ message: t('teams.invite.emailed', { name }) });
    });
  };
  return (
    <Button
      variant="outlined"
      isCompact
      icon={invitedAt === null ? 'paper-plane-outline' : 'checkmark'}
      label={t(invitedAt === null ? 'teams.invite.action' : 'teams.invite.invited')}
      accessibilityHint={t('teams.invite.hint', { name })}
      disabled={!canInviteContact(contact)}
      isLoading={isRunning}
      onPress={() => void sendInvite()}
    />
  );
}
