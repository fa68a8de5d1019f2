import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppStore';
import { selectMembership } from '../../state/account/accountSelectors';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Tells a coach or scorer who has no team yet what happens next. */
export function NoTeamState({ action }: { readonly action?: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const workspace = useAppState((state) => selectMembership(state)?.workspace.name ?? '');
  return (
    <EmptyState
      title={t('club.noTeam.title')}
      message={t('club.noTeam.message', { workspace })}
      action={action}
    />
  );
}
