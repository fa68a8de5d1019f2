import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canManageTeam } from '../../domain/permissions/permissions';
import { useAppState } from '../../hooks/useAppStore';
import { selectActor } from '../../state/account/accountSelectors';
import { Button } from '../ui/Button';
import { AddEventMenu } from './AddEventMenu';
import { ScheduleList } from './ScheduleList';

/** One team's events with their own add action. It fills its parent. */
export function TeamScheduleList({ teamId }: { readonly teamId: string }): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const canManage = useAppState((state) => canManageTeam(selectActor(state), teamId));
  const openMenu = (): void => setIsAdding(true);
  return (
    <>
      <ScheduleList
        teamId={teamId}
        onAddEvent={canManage ? openMenu : undefined}
        toolbarAction={
          canManage && (
            <Button
              variant="text"
              isCompact
              icon="add"
              label={t('common.actions.add')}
              accessibilityLabel={t('schedule.addEvent')}
              onPress={openMenu}
            />
          )
        }
      />
      {isAdding && <AddEventMenu teamId={teamId} onClose={() => setIsAdding(false)} />}
    </>
  );
}
