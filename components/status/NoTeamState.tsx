import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useRunAction';
import { selectMembership } from '../../state/account/accountSelectors';
import { syncNow } from '../../state/sync/syncActions';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Tells a coach or scorer who has no team yet what happens next. */
export function NoTeamState({ action }: { readonly action?: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const workspace = useAppState((state) => selectMembership(state)?.workspace.name ?? '');
  const store = useAppStore();
  const isOnline = useAppState((state) => state.isOnline);
  const { runAction, isRunning } = useAsyncAction();
  const checkAction: ButtonProps = {
    label: t('club.noTeam.check'),
    icon: 'refresh',
    disabled: !isOnline,
    isLoading: isRunning,
    onPress: () => runAction(() => syncNow(store)),
  };
  return (
    <EmptyState
      title={t('club.noTeam.title')}
      message={t('club.noTeam.message', { workspace })}
      action={action ?? checkAction}
    />
  );
}
