import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkspaceSetupForm } from '../../components/account/WorkspaceSetupForm';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { AccountButton } from './components/AccountButton';

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <WorkspaceSetupForm
      header={
        <TabHeader
          label={t('auth.firstRun.label')}
          title={t('auth.firstRun.title')}
          actions={<AccountButton />}
        />
      }
    />
  );
}
