import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui/Badge';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { showToast } from '../../../components/ui/ToastOutlet';
import type { Starters } from '../../../domain/matches/matchLog';
import { assignPlayer } from '../../../domain/matches/starters';
import { useAppState } from '../../../hooks/useAppStore';
import type { Match } from '../../../schemas/collections';
import { selectTeamPlayers } from '../../../state/teams/teamSelectors';
import { usePlayerLookup } from '../hooks/usePlayerLookup';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { PlayerTileGrid } from './PlayerTile';

type StartersFieldsProps = {
  readonly match: Match;
  readonly value: Starters;
  readonly onChange: (starters: Starters) => void;
  /** A further row below the goalkeeper and the squad. */
  readonly children?: ReactNode;
};

/** Edits who starts, who is in goal and who is present. */
export function StartersFields({
  match,
  value,
  onChange,
  children,
}: StartersFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getLabel } = usePlayerLookup();
  const players = useAppState((state) => selectTeamPlayers(state, match.teamId));
  const [sheetName, setSheetName] = useState<'goalkeeper' | 'squad' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const { lineup, bench, goalkeeperId } = value;
  const isInSquad = (id: string): boolean => lineup.includes(id) || bench.includes(id);
  const rosterIds = players
    .filter(({ id, archivedAt }) => archivedAt === null || isInSquad(id))
    .map((player) => player.id);
  const squadIds = rosterIds.filter(isInSquad);
  const counts = { count: lineup.length, total: match.playersPerSide };

  function toggleStarter(playerId: string): void {
    if (lineup.includes(playerId)) onChange(assignPlayer(value, playerId, 'bench'));
    else if (counts.count < counts.total) onChange(assignPlayer(value, playerId, 'lineup'));
    else showToast({ tone: 'info', message: t('scorebook.starters.isFull', counts) });
  }

  function getNote(playerId: string): string | undefined {
    if (playerId === goalkeeperId) return t('scorebook.starters.goalkeeper');
    return bench.includes(playerId) ? t('scorebook.bench') : undefined;
  }

  return (
    <>
      <Section
        title={t('scorebook.starters.title')}
        trailing={
          <Badge
            label={t('scorebook.starters.count', counts)}
            tone={counts.count === counts.total ? 'success' : 'warning'}
          />
        }
      >
        <PlayerTileGrid
          playerIds={squadIds}
          selectedIds={lineup}
          getNote={getNote}
          onPress={toggleStarter}
        />
      </Section>
      <RowGroup>
        <ListRow
          icon="hand-left-outline"
          title={t('scorebook.starters.goalkeeper')}
          subtitle={goalkeeperId ? getLabel(goalkeeperId) : t('common.notSet')}
          disabled={lineup.length === 0}
          onPress={() => setSheetName('goalkeeper')}
        />
        <ListRow
          icon="people-outline"
          title={t('scorebook.starters.squad')}
          subtitle={t('scorebook.starters.count', {
            count: squadIds.length,
            total: rosterIds.length,
          })}
          onPress={() => setSheetName('squad')}
        />
        {children}
      </RowGroup>
      {sheetName === 'goalkeeper' && (
        <PlayerPickerSheet
          title={t('scorebook.goalkeeperPrompt.title')}
          playerIds={squadIds.filter((id) => lineup.includes(id))}
          onPick={(playerId) => onChange({ ...value, goalkeeperId: playerId })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'squad' && (
        <BottomSheet
          title={t('scorebook.starters.squad')}
          footer={<Button label={t('common.actions.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <PlayerTileGrid
            playerIds={rosterIds}
            selectedIds={squadIds}
            onPress={(id) => onChange(assignPlayer(value, id, isInSquad(id) ? 'absent' : 'bench'))}
          />
        </BottomSheet>
      )}
    </>
  );
}
