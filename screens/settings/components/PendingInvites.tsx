import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import { fetchMemberInvites, revokeMemberInvite } from '../../../state/account/memberActions';
import { useServerValue } from '../hooks/useServerValue';

export function PendingInvites(): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { runAction, isRunning } = useAsyncAction();
  const { value: invites, hasFailed, reload } = useServerValue(fetchMemberInvites);

  const confirmRevocation = async (email: string): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('club.invite.revokeTitle'),
      message: t('club.invite.revokeMessage', { email }),
      confirmLabel: t('club.invite.revoke'),
      cancelLabel: t('club.invite.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => revokeMemberInvite(store, email).then(reload));
  };

  if (hasFailed)
    return (
      <Notice
        icon="mail-outline"
        message={t('club.invite.unavailable')}
        action={{ label: t('common.actions.retry'), onPress: reload }}
      />
    );
  if (!invites?.length) return null;
  return (
    <Section title={t('club.invite.pending')}>
      <RowGroup>
        {invites.map(({ email, role, code }) => (
          <ListRow
            key={code}
            icon="mail-outline"
            title={email}
            subtitle={t('club.invite.summary', { role: t(`common.roles.${role}`), code })}
            action={
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('club.invite.revokeLabel', { email })}
                disabled={isRunning}
                onPress={() => void confirmRevocation(email)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
