import type { TFunction } from 'i18next';

import type { Player } from '../../schemas/collections';
import { computePlayingTime, type PlayingTime } from './computePlayingTime';
import {
  computeSeasonStatistics,
  type MatchResult,
  type SeasonStatistics,
} from './computeSeasonStatistics';
import { listTeamFigures, type Figure } from './figures';
import { buildPlayerRows, type PlayerRow } from './playerRows';
import { createEmptyTotals } from './playerTotals';
import {
  filterRecordedColumns,
  listLeaders,
  SEASON_COLUMNS,
  type Leaders,
  type StatisticColumn,
} from './statisticColumns';

/** Everything that the season's screen and its exports show. */
export type SeasonReport = SeasonStatistics & {
  readonly figures: readonly Figure[];
  readonly rows: readonly PlayerRow[];
  readonly columns: readonly StatisticColumn[];
  readonly leaders: readonly Leaders[];
  readonly playingTime: PlayingTime | null;
};

/** Returns the current squad's players who were in the team by the last of `results`. */
function listSquad(results: readonly MatchResult[], players: readonly Player[]): Player[] {
  const lastStart = results.at(-1)?.start ?? 0;
  return players.filter(
    (player) => player.archivedAt === null && player.creationVersion.time <= lastStart,
  );
}

/** `results` are one team's final matches, oldest first. teamPlayers includes archived players. */
export function buildSeasonReport(
  results: readonly MatchResult[],
  teamPlayers: readonly Player[],
  t: TFunction,
): SeasonReport {
  const statistics = computeSeasonStatistics(results);
  const players = new Map(teamPlayers.map((player) => [player.id, player]));
  const playedIds = new Set(statistics.playerTotals.map((entry) => entry.playerId));
  const unusedEntries = listSquad(results, teamPlayers)
    .filter((player) => !playedIds.has(player.id))
    .map((player) => ({ playerId: player.id, totals: createEmptyTotals() }));
  const rows = buildPlayerRows([...statistics.playerTotals, ...unusedEntries], players, t);
  return {
    ...statistics,
    figures: listTeamFigures(statistics.totals, t),
    rows,
    columns: filterRecordedColumns(
      SEASON_COLUMNS,
      rows.map((row) => row.totals),
    ),
    leaders: listLeaders(rows),
    playingTime: computePlayingTime(rows.filter((row) => players.has(row.playerId))),
  };
}
