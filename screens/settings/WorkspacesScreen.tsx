import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkspaceList } from '../../components/account/WorkspaceList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppState } from '../../hooks/useAppStore';
import { selectSortedMemberships } from '../../state/account/memberSelectors';
import { refreshMemberships } from '../../state/account/workspaceActions';
import { useServerValue } from './hooks/useServerValue';

export function WorkspacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberships = useAppState(selectSortedMemberships);
  useServerValue(refreshMemberships);
  return (
    <ScreenLayout header={<BackHeader />}>
      <PageTitle title={t('club.workspaces.title')} />
      <AppText color="textSecondary">{t('club.workspaces.message')}</AppText>
      <WorkspaceList memberships={memberships} />
      <Button
        label={t('club.setup.title')}
        variant="dashed"
        icon="add"
        onPress={() => navigation.navigate('AddWorkspace')}
      />
    </ScreenLayout>
  );
}
