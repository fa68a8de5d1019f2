import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportDataRow } from '../../components/account/ExportDataRow';
import { UnsyncedWorkspaceNotices } from '../../components/account/UnsyncedWorkspaceNotices';
import { describeMembership } from '../../components/account/WorkspaceList';
import { Badge } from '../../components/ui/Badge';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useSyncLabel } from '../../hooks/useSyncLabel';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectMembership } from '../../state/account/accountSelectors';
import { selectAwaitingCount } from '../../state/account/memberSelectors';
import { selectIsSubscribed } from '../../state/subscription/subscriptionSelectors';
import { ProfileCard } from './components/ProfileCard';
import { SignOutRow } from './components/SignOutRow';

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const user = useAppState((state) => state.account?.user);
  const membership = useAppState(selectMembership);
  const isSubscribed = useAppState((state) =>
    selectIsSubscribed(state, store.services.clock.getTime()),
  );
  const awaitingCount = useAppState(selectAwaitingCount);
  const syncLabel = useSyncLabel();
  const refreshControl = useSyncRefresh();
  if (!user || !membership) return null;
  const { workspace } = membership;

  return (
    <ScreenLayout
      header={<TabHeader label={workspace.name} title={t('common.tabs.Settings')} />}
      refreshControl={refreshControl}
    >
      <ProfileCard user={user} />
      <UnsyncedWorkspaceNotices />
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t(`settings.members.${workspace.kind}`)}
          subtitle={
            awaitingCount > 0
              ? t('settings.members.awaiting', { count: awaitingCount })
              : describeMembership(membership, t)
          }
          trailing={
            awaitingCount > 0 ? <Badge tone="warning" label={String(awaitingCount)} /> : undefined
          }
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          icon="sync-outline"
          title={t('settings.sync')}
          subtitle={syncLabel}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon="link-outline"
          title={t('settings.shareLinks')}
          onPress={() => navigation.navigate('ShareLinks')}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('settings.switchWorkspace')}
          onPress={() => navigation.navigate('Workspaces')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="star-outline"
          title={t('settings.subscription.title')}
          subtitle={t(isSubscribed ? 'settings.subscription.active' : 'settings.subscription.free')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ExportDataRow />
        <SignOutRow />
      </RowGroup>
    </ScreenLayout>
  );
}
