import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoTeamState } from '../../components/status/NoTeamState';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppState } from '../../hooks/useAppStore';
import { useSyncLabel } from '../../hooks/useSyncLabel';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { useToday } from '../../hooks/useToday';
import { selectActor, selectMembership } from '../../state/account/accountSelectors';
import { selectTeamSummaries } from '../../state/teams/teamSelectors';
import { TeamCard } from './components/TeamCard';
import { useOpenTeamForm } from './hooks/useOpenTeamForm';
import { joinDetails } from './teamText';

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const summaries = useAppState(selectTeamSummaries);
  const workspaceName = useAppState((state) => selectMembership(state)?.workspace.name ?? null);
  const isAdmin = useAppState((state) => selectActor(state).role === 'admin');
  const today = useToday();
  const syncLabel = useSyncLabel();
  const refreshControl = useSyncRefresh();
  const openTeamForm = useOpenTeamForm();
  const createAction = {
    label: t('teams.teamForm.create'),
    icon: 'add',
    onPress: openTeamForm,
  } as const;
  const header = (
    <TabHeader
      title={t('common.tabs.Teams')}
      label={joinDetails([workspaceName, syncLabel])}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          label={t('teams.newTeam')}
          onPress={openTeamForm}
        />
      }
    />
  );
  if (summaries.length === 0)
    return (
      <ScreenLayout header={header} refreshControl={refreshControl}>
        {isAdmin ? (
          <EmptyState
            title={t('teams.empty.title')}
            message={t('teams.empty.message')}
            action={createAction}
          />
        ) : (
          <NoTeamState action={createAction} />
        )}
      </ScreenLayout>
    );
  return (
    <ScreenLayout header={header} isScrollable={false}>
      <FlashList
        data={summaries}
        keyExtractor={({ team }) => team.id}
        renderItem={({ item }) => <TeamCard {...item} today={today} />}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </ScreenLayout>
  );
}
