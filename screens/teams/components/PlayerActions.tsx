import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { getFullName } from '../../../domain/teams/playerNames';
import { useAppStore } from '../../../hooks/useAppStore';
import type { Player } from '../../../schemas/collections';
import { deletePlayer } from '../../../state/teams/playerActions';
import { useArchivePlayers } from '../hooks/useArchivePlayers';
import { useConfirmedDeletion } from '../hooks/useConfirmedDeletion';

/** The buttons in the header of the player's screen. */
export function PlayerActions({ player }: { readonly player: Player }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: playerId, teamId } = player;
  const name = getFullName(player);
  const archivePlayers = useArchivePlayers(teamId);
  const confirmDeletion = useConfirmedDeletion('teams.deletePlayer', name, () =>
    deletePlayer(store, player),
  );
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('teams.player.share')}
        onPress={() =>
          navigation.navigate('Share', { subject: { kind: 'playerAnalysis', playerId } })
        }
      />
      <IconButton
        icon="create-outline"
        label={t('teams.playerForm.editTitle')}
        onPress={() => navigation.navigate('PlayerForm', { teamId, playerId })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            player.archivedAt === null && {
              title: t('teams.archive.single'),
              subtitle: t('teams.archive.summary'),
              icon: 'archive-outline',
              onPress: () => archivePlayers([playerId]),
            },
            {
              title: t('teams.deletePlayer.action'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
    </>
  );
}
