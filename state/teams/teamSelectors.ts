import { groupBy } from 'es-toolkit/array';

import { canAccessTeam } from '../../domain/permissions/permissions';
import { comparePlayers } from '../../domain/teams/playerNames';
import { compareText } from '../../domain/text/compareText';
import type { Player, Team } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import { createSelector } from '../createSelector';

/** The teams that the user may see, by name. */
export const selectTeams = createSelector(
  [(state) => state.records.teams, selectActor],
  (teams, actor) =>
    [...teams.values()]
      .filter((team) => canAccessTeam(actor, team.id))
      .sort((left, right) => compareText(left.name, right.name)),
);

const selectPlayersByTeamId = createSelector([(state) => state.records.players], (players) =>
  groupBy([...players.values()], (player) => player.teamId),
);

/** A team's players by shirt number, archived ones included. */
export const selectTeamPlayers = createSelector(
  [selectPlayersByTeamId, (_state, teamId: string) => teamId],
  (playersByTeamId, teamId): readonly Player[] =>
    [...(playersByTeamId[teamId] ?? [])].sort(comparePlayers),
);

/** A team's unarchived players by shirt number. */
export const selectRoster = createSelector([selectTeamPlayers], (players): readonly Player[] =>
  players.filter((player) => player.archivedAt === null),
);

export type TeamSummary = { readonly team: Team; readonly playerCount: number };

export const selectTeamSummaries = createSelector(
  [selectTeams, selectPlayersByTeamId],
  (teams, playersByTeamId): readonly TeamSummary[] =>
    teams.map((team) => ({
      team,
      playerCount: (playersByTeamId[team.id] ?? []).filter(({ archivedAt }) => archivedAt === null)
        .length,
    })),
);
