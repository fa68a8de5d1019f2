import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportDataRow } from '../../components/account/ExportDataRow';
import { WorkspaceList } from '../../components/account/WorkspaceList';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { useConfirm } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { Section } from '../../components/ui/Section';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { selectMembership } from '../../state/account/accountSelectors';
import { selectSortedMemberships } from '../../state/account/memberSelectors';
import { discardWorkspace } from '../../state/account/workspaceActions';
import { AccountButton } from './components/AccountButton';

/** Replaces the tabs while the open workspace is one that the user is no longer a member of. */
export function RemovedScreen(): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const workspace = useAppState((state) => selectMembership(state)?.workspace);
  const pendingCount = useAppState((state) => state.sync.pendingCount);
  const otherMemberships = useAppState(selectSortedMemberships).filter(
    (membership) => membership.workspace !== workspace,
  );
  if (!workspace) return null;

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('club.removed.discardTitle', { workspace: workspace.name }),
      message: t('club.removed.discardMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await discardWorkspace(store, workspace.id);
  };

  return (
    <ScreenLayout
      header={<TabHeader title={t('common.appName')} actions={<AccountButton />} />}
      footer={
        <Button
          label={t('club.removed.rejoin')}
          onPress={() => navigation.navigate('AddWorkspace')}
        />
      }
    >
      <EmptyState
        title={t('club.removed.title', { workspace: workspace.name })}
        message={t('club.removed.message')}
      />
      {pendingCount > 0 && (
        <Notice tone="warning" message={t('club.removed.pending', { count: pendingCount })} />
      )}
      {otherMemberships.length > 0 && (
        <Section title={t('club.workspaces.others')}>
          <WorkspaceList memberships={otherMemberships} />
        </Section>
      )}
      <RowGroup>
        <ExportDataRow />
        <ListRow
          icon="trash-outline"
          title={t('club.removed.discard')}
          isDestructive
          onPress={() => void runAction(confirmDiscard)}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
