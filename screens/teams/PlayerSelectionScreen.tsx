import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { intersection, xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SelectField } from '../../components/ui/SelectField';
import { showToast } from '../../components/ui/ToastOutlet';
import { SPACING } from '../../constants/theme';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { copyPlayers } from '../../state/teams/playerActions';
import { selectManagedTeam } from '../../state/teams/playerSelectors';
import { selectRoster, selectTeams } from '../../state/teams/teamSelectors';
import { SORTED_LIST_PROPS } from './components/ListFrame';
import { ListToolbar } from './components/ListToolbar';
import { SelectablePlayerRow } from './components/SelectablePlayerRow';
import { useArchivePlayers } from './hooks/useArchivePlayers';
import { useOpenTeamForm } from './hooks/useOpenTeamForm';
import { describeAdditions } from './teamText';

/** Copies the chosen players to another team, or archives them. */
export function PlayerSelectionScreen({ route }: ScreenProps<'PlayerSelection'>): ReactElement {
  const { teamId, purpose } = route.params;
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const archivePlayers = useArchivePlayers(teamId);
  const openTeamForm = useOpenTeamForm(teamId);
  const { t } = useTranslation();
  const team = useAppState((state) => selectManagedTeam(state, teamId));
  const roster = useAppState((state) => selectRoster(state, teamId));
  const otherTeams = useAppState(selectTeams).filter(({ id }) => id !== teamId);
  const rosterIds = roster.map((player) => player.id);
  const [checkedIds, setCheckedIds] = useState(purpose === 'copy' ? rosterIds : []);
  // A sync can remove a checked player or the target team while the screen is open.
  const selectedIds = intersection(checkedIds, rosterIds);
  const targetTeamId = otherTeams.find(({ id }) => id === route.params.targetTeamId)?.id;
  if (!team) return <MissingRecordScreen />;

  const header = <BackHeader title={t(`teams.${purpose}.title`)} subtitle={team.name} />;
  if (purpose === 'copy' && otherTeams.length === 0)
    return (
      <ScreenLayout header={header}>
        <EmptyState
          title={t('teams.copy.noTargetTitle')}
          message={t('teams.copy.noTargetMessage')}
          action={{ label: t('teams.teamForm.create'), icon: 'add', onPress: openTeamForm }}
        />
      </ScreenLayout>
    );

  const isAllSelected = selectedIds.length >= roster.length;
  const copySelection = (targetId: string): Promise<boolean> =>
    runAction(() => {
      showToast({
        message: describeAdditions(t, copyPlayers(store, teamId, selectedIds, targetId)),
      });
      navigation.dispatch(StackActions.replace('TeamDetail', { teamId: targetId }));
    });
  const applySelection = async (): Promise<void> => {
    if (purpose === 'copy') await copySelection(targetTeamId as string);
    // After a double tap, a second goBack would close the team as well.
    else if ((await archivePlayers(selectedIds)) && navigation.isFocused()) navigation.goBack();
  };

  return (
    <ScreenLayout
      isScrollable={false}
      header={header}
      footer={
        <Button
          label={t(`teams.${purpose}.action`, { count: selectedIds.length })}
          disabled={selectedIds.length === 0 || (purpose === 'copy' && targetTeamId === undefined)}
          onPress={applySelection}
        />
      }
    >
      <FlashList
        {...SORTED_LIST_PROPS}
        data={roster}
        keyExtractor={(player) => player.id}
        renderItem={({ item: player, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === roster.length - 1}>
            <SelectablePlayerRow
              player={player}
              kitColor={team.kitColor}
              isSelected={selectedIds.includes(player.id)}
              onPress={() => setCheckedIds(xor(selectedIds, [player.id]))}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {purpose === 'copy' ? (
              <SelectField<string | null>
                label={t('teams.copy.target')}
                hint={t('teams.copy.hint')}
                options={[
                  ...otherTeams.map(({ id, name }) => ({ value: id, label: name })),
                  { value: null, label: t('teams.copy.newTarget') },
                ]}
                value={targetTeamId ?? ''}
                onChange={(id) =>
                  id === null
                    ? openTeamForm()
                    : navigation.dispatch(CommonActions.setParams({ targetTeamId: id }))
                }
              />
            ) : (
              <Notice icon="archive-outline" message={t('teams.archive.hint')} />
            )}
            <ListToolbar label={t('teams.selection.count', { count: selectedIds.length })}>
              <Button
                variant="text"
                isCompact
                label={t(isAllSelected ? 'teams.selection.none' : 'teams.selection.all')}
                onPress={() => setCheckedIds(isAllSelected ? [] : rosterIds)}
              />
            </ListToolbar>
          </View>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xs, paddingTop: SPACING.sm } });
