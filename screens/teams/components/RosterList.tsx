import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayerRow } from '../../../components/teams/PlayerRow';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { CardSegment } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SPACING } from '../../../constants/theme';
import { findDuplicateNumbers } from '../../../domain/teams/shirtNumbers';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import { useThemeColors } from '../../../hooks/useTheme';
import type { Player, Team } from '../../../schemas/collections';
import { assertRosterCapacity } from '../../../state/teams/playerActions';
import { selectRoster, selectTeamPlayers } from '../../../state/teams/teamSelectors';
import { EmptyListFrame, FooterAddButton, SORTED_LIST_PROPS, ToolbarAddButton } from './ListFrame';
import { ListToolbar } from './ListToolbar';

type RosterItem = Player | 'archiveToggle';

export function RosterList({ team }: { readonly team: Team }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const refreshControl = useSyncRefresh();
  const colors = useThemeColors();
  const { t } = useTranslation();
  const teamId = team.id;
  const players = useAppState((state) => selectTeamPlayers(state, teamId));
  const roster = useAppState((state) => selectRoster(state, teamId));
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);

  const addAction = {
    label: t('teams.addPlayer'),
    icon: 'add',
    onPress: () =>
      runAction(() => {
        assertRosterCapacity(store, teamId);
        navigation.navigate('PlayerForm', { teamId });
      }),
  } as const;
  const importButton = (
    <Button
      variant="text"
      isCompact
      icon="download-outline"
      label={t('teams.importRoster')}
      onPress={() => navigation.navigate('RosterImport', { teamId })}
    />
  );
  if (players.length === 0)
    return (
      <EmptyListFrame>
        <EmptyState
          title={t('teams.roster.emptyTitle')}
          message={t('teams.roster.emptyMessage')}
          action={addAction}
        >
          {importButton}
        </EmptyState>
      </EmptyListFrame>
    );

  const archivedPlayers = players.filter((player) => player.archivedAt !== null);
  const duplicateNumbers = findDuplicateNumbers(roster);
  const items: RosterItem[] = [...roster];
  if (archivedPlayers.length > 0)
    items.push('archiveToggle', ...(isArchiveOpen ? archivedPlayers : []));

  const renderItem = ({ item, index }: { item: RosterItem; index: number }): ReactElement => {
    if (item === 'archiveToggle')
      return (
        <Button
          variant="text"
          isCompact
          icon={isArchiveOpen ? 'chevron-up' : 'chevron-down'}
          label={t('teams.roster.archivedCount', { count: archivedPlayers.length })}
          aria-expanded={isArchiveOpen}
          style={styles.archiveToggle}
          onPress={() => setIsArchiveOpen(!isArchiveOpen)}
        />
      );
    const isActive = item.archivedAt === null;
    return (
      <CardSegment
        isFirst={typeof items[index - 1] !== 'object'}
        isLast={typeof items[index + 1] !== 'object'}
      >
        <PlayerRow
          player={item}
          kitColor={isActive ? team.kitColor : colors.surfaceMuted}
          trailing={
            isActive && duplicateNumbers.has(item.number) ? (
              <Badge tone="warning" label={t('teams.roster.duplicateNumber')} />
            ) : undefined
          }
          onPress={() => navigation.navigate('PlayerDetail', { playerId: item.id })}
        />
      </CardSegment>
    );
  };
  return (
    <>
      <FlashList
        {...SORTED_LIST_PROPS}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <ListToolbar label={t('teams.playerCount', { count: roster.length })}>
            {importButton}
            <ToolbarAddButton {...addAction} />
          </ListToolbar>
        }
      />
      <FooterAddButton {...addAction} />
    </>
  );
}

const styles = StyleSheet.create({ archiveToggle: { marginVertical: SPACING.sm } });
