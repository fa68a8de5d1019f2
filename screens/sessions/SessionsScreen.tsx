import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionList } from '../../components/sessions/SessionList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppState } from '../../hooks/useAppStore';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { Session } from '../../schemas/collections';
import { selectMembership } from '../../state/account/accountSelectors';
import { selectSessions } from '../../state/sessions/sessionSelectors';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useSyncRefresh();
  const workspaceName = useAppState((state) => selectMembership(state)?.workspace.name);
  const isEmpty = useAppState((state) => selectSessions(state).length === 0);
  const openSession = useCallback(
    ({ id }: Session) => navigation.navigate('SessionPlanner', { sessionId: id }),
    [navigation],
  );
  const addAction = {
    icon: 'add',
    label: t('sessions.newSession'),
    onPress: () => navigation.navigate('SessionForm'),
  } as const;
  return (
    <ScreenLayout
      isScrollable={isEmpty}
      refreshControl={refreshControl}
      header={
        <TabHeader
          title={t('common.tabs.Sessions')}
          label={workspaceName}
          actions={<IconButton variant="primary" {...addAction} />}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          title={t('sessions.empty.title')}
          message={t('sessions.empty.message')}
          action={addAction}
        />
      ) : (
        <SessionList onSelect={openSession} refreshControl={refreshControl} />
      )}
    </ScreenLayout>
  );
}
