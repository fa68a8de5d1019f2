import type { TFunction } from 'i18next';

import type { Match, MatchStat, Player } from '../../schemas/collections';
import type { MatchSummary } from '../../schemas/matchSummary';
import type { ShotInterval } from '../charts/buildShotChart';
import {
  buildTimeline,
  isKeyEntry,
  mergeSubstitutions,
  type TimelineEntry,
} from '../matches/buildTimeline';
import { formatMinute } from '../matches/matchTime';
import { summarizeMatch } from '../matches/summarizeMatch';
import { getMatchOutcome, type MatchOutcome } from './computeSeasonStatistics';
import { countShotsByInterval } from './countShotsByInterval';
import { listTeamFigures, type Figure } from './figures';
import { buildPlayerRows, type PlayerRow } from './playerRows';
import { listPlayerTotals, sumTeamStatistics } from './playerTotals';
import { filterRecordedColumns, MATCH_COLUMNS, type StatisticColumn } from './statisticColumns';

/** Everything that the report's screen and its exports show. */
export type MatchReport = {
  readonly summary: MatchSummary;
  readonly outcome: MatchOutcome;
  /** One line per scorer, such as "Álvarez 12′, 81′". */
  readonly scorersFor: readonly string[];
  readonly scorersAgainst: readonly string[];
  readonly figures: readonly Figure[];
  readonly shotIntervals: readonly ShotInterval[];
  readonly rows: readonly PlayerRow[];
  readonly columns: readonly StatisticColumn[];
  readonly keyEntries: readonly TimelineEntry[];
};

function listScorers(
  goals: readonly MatchStat[],
  match: Match,
  getName: (goal: MatchStat) => string,
): string[] {
  return [...new Set(goals.map(getName))]
    .map((name) => {
      const scorerGoals = goals.filter((goal) => getName(goal) === name);
      const isTimed = scorerGoals.some((goal) => goal.period !== null);
      if (isTimed)
        return `${name} ${scorerGoals.map((goal) => formatMinute(goal, match)).join(', ')}`.trim();
      return name !== '' && scorerGoals.length > 1 ? `${name} ×${scorerGoals.length}` : name;
    })
    .filter((line) => line !== '');
}

export function buildMatchReport(
  match: Match,
  stats: readonly MatchStat[],
  players: ReadonlyMap<string, Player>,
  t: TFunction,
): MatchReport {
  const summary = summarizeMatch(stats);
  const timeline = buildTimeline(stats);
  const rows = buildPlayerRows(listPlayerTotals([summary]), players, t);
  const listGoals = (kind: TimelineEntry['kind']): MatchStat[] =>
    timeline.filter((entry) => entry.kind === kind).map((entry) => entry.stat);
  const getScorerName = ({ isOwnGoal, playerId }: MatchStat): string =>
    isOwnGoal
      ? t('statistics.ownGoal')
      : (rows.find((row) => row.playerId === playerId)?.shortName ?? '');
  return {
    summary,
    outcome: getMatchOutcome(summary),
    scorersFor: listScorers(listGoals('goal'), match, getScorerName),
    scorersAgainst: listScorers(listGoals('goalAgainst'), match, getScorerName),
    figures: listTeamFigures(sumTeamStatistics([summary]), t),
    shotIntervals: countShotsByInterval(stats, match),
    rows,
    columns: filterRecordedColumns(
      MATCH_COLUMNS,
      rows.map((row) => row.totals),
    ),
    keyEntries: mergeSubstitutions(timeline.filter(isKeyEntry)),
  };
}
