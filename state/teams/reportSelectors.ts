import { groupBy } from 'es-toolkit/array';

import {
  sortReports,
  type NamedReport,
  type ReportSortKey,
} from '../../domain/reports/sortReports';
import { getFullName } from '../../domain/teams/playerNames';
import type { PlayerReport } from '../../schemas/collections';
import { createSelector } from '../createSelector';

const selectReportsByTeamId = createSelector([(state) => state.records.reports], (reports) =>
  groupBy([...reports.values()], (report) => report.teamId),
);

/** A colleague's report outlives its deleted player, because only its author may delete it. */
const selectNamedReports = createSelector(
  [selectReportsByTeamId, (state) => state.records.players, (_state, teamId: string) => teamId],
  (reportsByTeamId, players, teamId) =>
    (reportsByTeamId[teamId] ?? []).flatMap((report): NamedReport[] => {
      const player = players.get(report.playerId);
      return player?.teamId === teamId ? [{ report, playerName: getFullName(player) }] : [];
    }),
);

export const selectTeamReports = createSelector(
  [selectNamedReports, (_state, _teamId: string, sortKey: ReportSortKey) => sortKey],
  (reports, sortKey): readonly NamedReport[] => sortReports(reports, sortKey),
);

export const selectSortedPlayerReports = createSelector(
  [
    (state, playerId: string) =>
      selectNamedReports(state, state.records.players.get(playerId)?.teamId ?? ''),
    (_state, playerId: string) => playerId,
    (_state, _playerId: string, sortKey: ReportSortKey) => sortKey,
  ],
  (reports, playerId, sortKey): readonly NamedReport[] =>
    sortReports(
      reports.filter(({ report }) => report.playerId === playerId),
      sortKey,
    ),
);

/** A player's reports, newest first, without conflict copies, which would count twice. */
export const selectPlayerReports = createSelector(
  [(state, playerId: string) => selectSortedPlayerReports(state, playerId, 'date')],
  (reports): readonly PlayerReport[] =>
    reports.map(({ report }) => report).filter((report) => report.conflictOf === null),
);
