import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<TabHeader title={t('common.tabs.Schedule')} />}>{null}</ScreenLayout>
  );
}
