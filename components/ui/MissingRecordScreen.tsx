import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { BackHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

/** Shown in place of a screen whose record was deleted or revoked while it was open. */
export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<BackHeader />}>
      <EmptyState
        title={t('common.missingRecord.title')}
        message={t('common.missingRecord.message')}
      />
    </ScreenLayout>
  );
}
