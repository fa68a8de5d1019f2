import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportDataRow } from '../../components/account/ExportDataRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { useConfirm } from '../../components/ui/ConfirmDialog';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { Section } from '../../components/ui/Section';
import { showToast } from '../../components/ui/ToastOutlet';
import { getDeletionOutcome } from '../../domain/accounts/getDeletionOutcome';
import { AppError } from '../../domain/errors/AppError';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { deleteAccount } from '../../state/account/accountActions';
import { selectSortedMemberships } from '../../state/account/memberSelectors';
import { refreshMemberships } from '../../state/account/workspaceActions';
import { useServerValue } from './hooks/useServerValue';

const OUTCOME_ICONS = {
  deleted: 'trash-outline',
  left: 'exit-outline',
  blocked: 'alert-circle-outline',
} as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { runAction, isRunning } = useAsyncAction();
  const email = useAppState((state) => state.account?.user.email ?? '');
  useServerValue(refreshMemberships);
  const workspaces = useAppState(selectSortedMemberships)
    .filter(({ isRevoked }) => !isRevoked)
    .map(({ workspace, member, colleagues }) => ({
      ...workspace,
      outcome: member.role === 'admin' ? getDeletionOutcome(colleagues) : 'left',
    }));

  const runDeletion = async (): Promise<void> => {
    try {
      await deleteAccount(store);
      showToast({ message: t('settings.deletion.done') });
    } catch (error) {
      if (!(error instanceof AppError && error.messageKey === 'auth.errors.signInRequired'))
        throw error;
      navigation.navigate('Reauthenticate');
    }
  };

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { email }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(runDeletion);
  };

  return (
    <ScreenLayout
      header={<BackHeader />}
      footer={
        <Button
          label={t('settings.deletion.action')}
          variant="danger"
          disabled={workspaces.some(({ outcome }) => outcome === 'blocked')}
          isLoading={isRunning}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <PageTitle title={t('settings.deletion.title')} />
      <AppText color="textSecondary">{t('settings.deletion.message')}</AppText>
      {workspaces.length > 0 && (
        <Section title={t('settings.deletion.workspaces')}>
          <RowGroup>
            {workspaces.map(({ id, name, outcome }) => (
              <ListRow
                key={id}
                icon={OUTCOME_ICONS[outcome]}
                title={name}
                subtitle={t(`settings.deletion.outcomes.${outcome}`)}
                isDestructive={outcome === 'blocked'}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Notice tone="warning" message={t('settings.deletion.subscription')} />
      <RowGroup>
        <ExportDataRow />
      </RowGroup>
    </ScreenLayout>
  );
}
