import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { AppError } from '../../../domain/errors/AppError';
import { translateKey } from '../../../locales/translateKey';

type LoadFailureProps = {
  readonly title: string;
  readonly error: unknown;
  readonly onRetry: () => void;
};

export function LoadFailure({ title, error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const message =
    error instanceof AppError
      ? translateKey(t, error.messageKey, error.messageValues)
      : t('common.errors.unexpected');
  return (
    <EmptyState
      title={title}
      message={message}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
