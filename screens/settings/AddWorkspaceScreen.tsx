import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkspaceSetupForm } from '../../components/account/WorkspaceSetupForm';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';

export function AddWorkspaceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WorkspaceSetupForm header={<BackHeader />}>
      <PageTitle title={t('club.setup.title')} />
    </WorkspaceSetupForm>
  );
}
