import { groupBy } from 'es-toolkit/array';

import type { StoredProfile } from '../../domain/teams/planRosterAdditions';
import { canManageTeam } from '../../domain/permissions/permissions';
import { compareText } from '../../domain/text/compareText';
import type { Contact, Player, Team } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectTeamPlayers } from './teamSelectors';

/** The team, unless it is deleted or the user is not one of its coaches or an admin. */
export function selectManagedTeam(state: AppState, teamId: string | undefined): Team | undefined {
  return teamId !== undefined && canManageTeam(selectActor(state), teamId)
    ? state.records.teams.get(teamId)
    : undefined;
}

export function selectManagedPlayer(state: AppState, playerId: string): Player | undefined {
  const player = state.records.players.get(playerId);
  return selectManagedTeam(state, player?.teamId) && player;
}

function findBirthDate(
  playerDetails: AppState['records']['playerDetails'],
  player: Player,
): string | null {
  const details = playerDetails.get(player.id);
  return details?.teamId === player.teamId ? details.birthDate : null;
}

export function selectBirthDate(state: AppState, player: Player): string | null {
  return findBirthDate(state.records.playerDetails, player);
}

const selectContactsByPlayerId = createSelector([(state) => state.records.contacts], (contacts) =>
  groupBy([...contacts.values()], (contact) => contact.playerId),
);

function findContacts(contactsByPlayerId: Record<string, Contact[]>, player: Player): Contact[] {
  return (contactsByPlayerId[player.id] ?? []).filter(({ teamId }) => teamId === player.teamId);
}

/** A player's contacts by name. */
export const selectContacts = createSelector(
  [selectContactsByPlayerId, (_state, player: Player) => player],
  (contactsByPlayerId, player): readonly Contact[] =>
    findContacts(contactsByPlayerId, player).sort((left, right) =>
      compareText(left.name, right.name),
    ),
);

/** A team's players, archived ones included, each with the birth date and contacts. */
export const selectPlayerProfiles = createSelector(
  [selectTeamPlayers, (state) => state.records.playerDetails, selectContactsByPlayerId],
  (players, playerDetails, contactsByPlayerId): readonly StoredProfile[] =>
    players.map((player) => ({
      ...player,
      birthDate: findBirthDate(playerDetails, player),
      contacts: findContacts(contactsByPlayerId, player),
    })),
);
