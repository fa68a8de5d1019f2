import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import type { Team } from '../../../schemas/collections';
import { deleteTeam } from '../../../state/teams/teamActions';
import { selectRoster } from '../../../state/teams/teamSelectors';
import { useConfirmedDeletion } from '../hooks/useConfirmedDeletion';

export function TeamMenuButton({ team }: { readonly team: Team }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const teamId = team.id;
  const hasPlayers = useAppState((state) => selectRoster(state, teamId).length > 0);
  const confirmDeletion = useConfirmedDeletion('teams.deleteTeam', team.name, () =>
    deleteTeam(store, teamId),
  );
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={team.name}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              title: t('teams.teamForm.editTitle'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('TeamForm', { teamId }),
            },
            {
              title: t('teams.importRoster'),
              icon: 'download-outline',
              onPress: () => navigation.navigate('RosterImport', { teamId }),
            },
            hasPlayers && {
              title: t('teams.copy.title'),
              subtitle: t('teams.copy.summary'),
              icon: 'copy-outline',
              onPress: () => navigation.navigate('PlayerSelection', { teamId, purpose: 'copy' }),
            },
            hasPlayers && {
              title: t('teams.archive.title'),
              subtitle: t('teams.archive.summary'),
              icon: 'archive-outline',
              onPress: () => navigation.navigate('PlayerSelection', { teamId, purpose: 'archive' }),
            },
            {
              title: t('teams.deleteTeam.action'),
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
