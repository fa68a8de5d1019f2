import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/EmptyState';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useAppState } from '../../hooks/useAppStore';
import { LinkList } from './components/LinkList';

export function ShareLinksScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppState((state) => state.isOnline);
  return (
    <ScreenLayout header={<BackHeader title={t('sharing.links.title')} />} isScrollable={false}>
      {isOnline ? (
        <LinkList />
      ) : (
        <EmptyState
          title={t('sharing.links.offlineTitle')}
          message={t('sharing.links.offlineMessage')}
        />
      )}
    </ScreenLayout>
  );
}
