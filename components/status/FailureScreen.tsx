import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { ScreenLayout } from '../ui/ScreenLayout';

type FailureScreenProps = {
  readonly reason: 'crash' | 'launchFailed' | 'updateRequired';
  readonly onRetry?: () => void;
};

export function FailureScreen({ reason, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <EmptyState
        title={t(`common.${reason}.title`)}
        message={t(`common.${reason}.message`)}
        action={onRetry && { label: t('common.actions.retry'), onPress: onRetry }}
      />
    </ScreenLayout>
  );
}
