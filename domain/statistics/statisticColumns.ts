import { formatSaveRate } from '../matches/formatFigures';
import { MISSING_VALUE_TEXT, toMinutesPlayed } from '../matches/matchTime';
import { computeSaveRate } from '../matches/playerStatistics';
import type { PlayerRow } from './playerRows';
import type { PlayerTotals } from './playerTotals';

/** Each key has a name and an abbreviation under statistics.columns in locales/. */
const COLUMN_READERS = {
  appearances: (totals) => totals.appearanceCount,
  starts: (totals) => totals.startCount,
  minutes: (totals) => toMinutesPlayed(totals.secondsPlayed),
  goals: (totals) => totals.goalCount,
  assists: (totals) => totals.assistCount,
  shots: (totals) => totals.shotCount,
  shotsOnTarget: (totals) => totals.shotOnTargetCount,
  saves: (totals) => totals.saveCount,
  goalsConceded: (totals) => totals.concededGoalCount,
  saveRate: (totals) => computeSaveRate(totals.saveCount, totals.concededGoalCount),
  tackles: (totals) => totals.tackleCount,
  fouls: (totals) => totals.foulCount,
  yellowCards: (totals) => totals.yellowCardCount,
  redCards: (totals) => totals.redCardCount,
  ownGoals: (totals) => totals.ownGoalCount,
} satisfies Record<string, (totals: PlayerTotals) => number | null>;

export type StatisticColumn = keyof typeof COLUMN_READERS;

export const SEASON_COLUMNS = Object.keys(COLUMN_READERS) as readonly StatisticColumn[];
export const MATCH_COLUMNS = SEASON_COLUMNS.filter(
  (column) => column !== 'appearances' && column !== 'starts',
);

export function readColumn(totals: PlayerTotals, column: StatisticColumn): number | null {
  return COLUMN_READERS[column](totals);
}

/** A count of 0 shows as "–", so that what was recorded stands out. */
export function formatColumn(totals: PlayerTotals, column: StatisticColumn): string {
  const value = readColumn(totals, column);
  if (column === 'saveRate') return formatSaveRate(value);
  return value ? String(value) : MISSING_VALUE_TEXT;
}

/** Keeps the `columns` in which any of `allTotals` has a value above 0. */
export function filterRecordedColumns(
  columns: readonly StatisticColumn[],
  allTotals: readonly PlayerTotals[],
): StatisticColumn[] {
  return columns.filter((column) => allTotals.some((totals) => readColumn(totals, column)));
}

/** Sorts from the highest value to the lowest, and keeps the order of equal rows. */
export function sortRowsByColumn(rows: readonly PlayerRow[], column: StatisticColumn): PlayerRow[] {
  return [...rows].sort(
    (left, right) =>
      (readColumn(right.totals, column) ?? -1) - (readColumn(left.totals, column) ?? -1),
  );
}

export type Leaders = {
  readonly column: StatisticColumn;
  readonly value: number;
  readonly rows: readonly PlayerRow[];
};

const LEADER_COLUMNS: readonly StatisticColumn[] = ['goals', 'assists', 'tackles', 'saves'];

/** Lists, for each main column with a value, all the players who share its highest one. */
export function listLeaders(rows: readonly PlayerRow[]): Leaders[] {
  return LEADER_COLUMNS.flatMap((column) => {
    const value = Math.max(0, ...rows.map((row) => readColumn(row.totals, column) ?? 0));
    return value > 0
      ? [{ column, value, rows: rows.filter((row) => readColumn(row.totals, column) === value) }]
      : [];
  });
}
