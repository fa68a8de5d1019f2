import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { BackHeader } from '../../components/ui/ScreenHeader';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import {
  assignSlot,
  listStarters,
  setPlayerSelected,
  type Lineup,
} from '../../domain/lineups/lineup';
import { getFullName } from '../../domain/teams/playerNames';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useRunAction } from '../../hooks/useRunAction';
import type { Player } from '../../schemas/collections';
import { saveLineup } from '../../state/matches/lineupActions';
import { selectFormation, selectLineup } from '../../state/matches/lineupSelectors';
import { LineupPitch } from './components/LineupPitch';
import { LineupTools } from './components/LineupTools';
import { PlayerGroup } from './components/PlayerGroup';
import { SlotSheet } from './components/SlotSheet';
import { useMatchContext, type MatchContext } from './hooks/useMatchContext';

type LineupProps = MatchContext & { readonly lineup: Lineup };

/** A scorer cannot read the library's formations, so this lists the players without a pitch. */
function LineupList({ lineup, team }: LineupProps): ReactElement {
  const { t } = useTranslation();
  const starters = listStarters(lineup);
  if (starters.length === 0)
    return (
      <EmptyState title={t('match.lineup.notPicked')} message={t('match.lineup.scorerHint')} />
    );
  return (
    <>
      <PlayerGroup title={t('match.lineup.starters')} players={starters} kitColor={team.kitColor} />
      <PlayerGroup
        title={t('match.lineup.bench')}
        players={lineup.bench}
        kitColor={team.kitColor}
      />
    </>
  );
}

function LineupEditor({
  match,
  team: { id: teamId, kitColor },
  lineup,
}: LineupProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const playHaptic = useHapticFeedback();
  const formation = useAppState((state) => selectFormation(state, match));
  const summary = useAppState((state) => state.matchSummaries.get(match.id));
  const [slotIndex, setSlotIndex] = useState<number | null>(null);
  const starterCount = listStarters(lineup).length;
  const emptySlotIndex = lineup.slots.findIndex((slot) => !slot.player);

  if (starterCount + lineup.bench.length + lineup.unselected.length === 0) {
    const action = {
      label: t('match.lineup.noPlayers.action'),
      onPress: () => navigation.navigate('TeamDetail', { teamId }),
    };
    return (
      <EmptyState
        title={t('match.lineup.noPlayers.title')}
        message={t('match.lineup.noPlayers.message')}
        action={action}
      />
    );
  }
  const applyLineup = (changedLineup: Lineup): void => {
    playHaptic('selection');
    void runAction(() => saveLineup(store, match, changedLineup));
  };
  const renderBenchActions = (player: Player): ReactElement => {
    const name = getFullName(player);
    return (
      <>
        {emptySlotIndex >= 0 && (
          <Button
            variant="text"
            isCompact
            label={t('match.lineup.start')}
            accessibilityLabel={t('match.lineup.startPlayer', { name })}
            onPress={() => applyLineup(assignSlot(lineup, emptySlotIndex, player))}
          />
        )}
        <IconButton
          icon="remove-circle-outline"
          color="textSecondary"
          label={t('match.lineup.deselect', { name })}
          onPress={() => applyLineup(setPlayerSelected(lineup, player, false))}
        />
      </>
    );
  };
  const renderSelectAction = (player: Player): ReactElement => (
    <IconButton
      icon="add-circle-outline"
      color="accentText"
      label={t('match.lineup.select', { name: getFullName(player) })}
      onPress={() => applyLineup(setPlayerSelected(lineup, player, true))}
    />
  );
  return (
    <>
      <LineupTools match={match} formationName={formation.name} />
      {summary?.hasMinutes && <Notice message={t('match.lineup.started')} />}
      {summary?.status === 'final' && !summary.hasMinutes && (
        <Notice message={t('match.lineup.resultSaved')} />
      )}
      {formation.isFallback && <Notice tone="warning" message={t('match.lineup.fallback')} />}
      <LineupPitch
        formation={formation}
        slots={lineup.slots}
        kitColor={kitColor}
        onPressSlot={setSlotIndex}
      />
      <PlayerGroup
        title={t('match.lineup.bench')}
        players={lineup.bench}
        kitColor={kitColor}
        renderAction={renderBenchActions}
      />
      <PlayerGroup
        title={t('match.lineup.unselected')}
        players={lineup.unselected}
        kitColor={kitColor}
        renderAction={renderSelectAction}
      />
      {slotIndex !== null && (
        <SlotSheet
          lineup={lineup}
          slotIndex={slotIndex}
          kitColor={kitColor}
          onSelect={(player) => applyLineup(assignSlot(lineup, slotIndex, player))}
          onClose={() => setSlotIndex(null)}
        />
      )}
    </>
  );
}

function LineupContent(context: MatchContext): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { match, canManage } = context;
  const lineup = useAppState((state) => selectLineup(state, match));
  const count = listStarters(lineup).length;
  const subtitle =
    canManage && count === 0
      ? t('match.lineup.hint')
      : `${match.opponent} · ${t('match.lineup.progress', { count, total: match.playersPerSide })}`;
  const shareButton = canManage && count > 0 && (
    <IconButton
      icon="share-outline"
      label={t('common.actions.share')}
      onPress={() =>
        navigation.navigate('Share', { subject: { kind: 'lineup', matchId: match.id } })
      }
    />
  );
  return (
    <ScreenLayout
      header={
        <BackHeader title={t('match.lineup.title')} subtitle={subtitle} actions={shareButton} />
      }
    >
      {canManage ? (
        <LineupEditor {...context} lineup={lineup} />
      ) : (
        <LineupList {...context} lineup={lineup} />
      )}
    </ScreenLayout>
  );
}

export function LineupScreen({ route }: ScreenProps<'Lineup'>): ReactElement {
  const context = useMatchContext(route.params.matchId);
  return context ? <LineupContent {...context} /> : <MissingRecordScreen />;
}
