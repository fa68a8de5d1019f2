import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/ToastOutlet';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { archivePlayers, unarchivePlayers } from '../../../state/teams/playerActions';

/** Returns the function that archives players and offers Undo. It resolves to false on failure. */
export function useArchivePlayers(
  teamId: string,
): (playerIds: readonly string[]) => Promise<boolean> {
  const store = useAppStore();
  const runAction = useRunAction();
  const { t } = useTranslation();
  return (playerIds) =>
    runAction(() => {
      archivePlayers(store, playerIds);
      showToast({
        message: t('teams.archive.done', { count: playerIds.length }),
        action: {
          label: t('common.actions.undo'),
          onPress: () => void runAction(() => unarchivePlayers(store, teamId, playerIds)),
        },
      });
    });
}
