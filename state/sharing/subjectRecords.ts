import { AppError } from '../../domain/errors/AppError';
import { buildMatchReport, type MatchReport } from '../../domain/statistics/buildMatchReport';
import type { Fixture } from '../../exports/documents/buildMatchContent';
import type { TeamPlayer } from '../../exports/documents/buildPlayerContent';
import type { AppState, AppStore } from '../AppState';
import { loadMatchStats } from '../records/writeRecords';
import { selectTeamPlayers } from '../teams/teamSelectors';

export function requireFound<Value>(value: Value | undefined, id: string): Value {
  if (value !== undefined) return value;
  throw new AppError(`No record has id ${id}`, 'common.errors.notFound');
}

export function requireFixture(state: AppState, matchId: string): Fixture {
  const match = requireFound(state.records.matches.get(matchId), matchId);
  return {
    match,
    event: requireFound(state.records.events.get(matchId), matchId),
    team: requireFound(state.records.teams.get(match.teamId), match.teamId),
    players: new Map(selectTeamPlayers(state, match.teamId).map((player) => [player.id, player])),
  };
}

export function requireTeamPlayer({ records }: AppState, playerId: string): TeamPlayer {
  const player = requireFound(records.players.get(playerId), playerId);
  return { player, team: requireFound(records.teams.get(player.teamId), player.teamId) };
}

export async function loadMatchReport(
  store: AppStore,
  { match, players }: Fixture,
): Promise<MatchReport> {
  await loadMatchStats(store, match.id);
  const stats = requireFound(store.getState().statsByMatchId.get(match.id), match.id);
  return buildMatchReport(match, stats, players, store.i18n.t);
}
