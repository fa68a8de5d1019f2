import { union } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components/ui/Chip';
import { getPlayerName } from '../../../domain/matches/describeTimelineEntry';
import { getFullName } from '../../../domain/teams/playerNames';
import { useAppState } from '../../../hooks/useAppStore';
import { selectRoster } from '../../../state/teams/teamSelectors';

type PlayerLookup = {
  getName(playerId: string): string;
  getNumber(playerId: string): number | null;
  /** Returns "7 Luc Moreau". */
  getLabel(playerId: string): string;
};

/** Names players by id, deleted ones included. */
export function usePlayerLookup(): PlayerLookup {
  const { t } = useTranslation();
  const players = useAppState((state) => state.records.players);
  const getName = (playerId: string): string => getPlayerName(players.get(playerId), t);
  function getLabel(playerId: string): string {
    const player = players.get(playerId);
    return player ? `${player.number ?? ''} ${getFullName(player)}`.trim() : getName(playerId);
  }
  return {
    getName,
    getNumber: (playerId) => players.get(playerId)?.number ?? null,
    getLabel,
  };
}

/** Lists the roster for a SelectField, plus selectedId if that player has left it. */
export function usePlayerOptions(teamId: string, selectedId: string | null): Option<string>[] {
  const { getLabel } = usePlayerLookup();
  const rosterIds = useAppState((state) => selectRoster(state, teamId)).map(({ id }) => id);
  const playerIds = union(rosterIds, selectedId ? [selectedId] : []);
  return playerIds.map((value) => ({ value, label: getLabel(value) }));
}
