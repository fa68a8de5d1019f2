import type { TFunction } from 'i18next';

import type { PlayerStatistics } from '../../schemas/matchSummary';
import { filterRecordedColumns, formatColumn, type StatisticColumn } from './statisticColumns';
import type { PlayerTotals } from './playerTotals';

export type Figure = { readonly label: string; readonly value: string };

const TEAM_COLUMNS: readonly StatisticColumn[] = [
  'shots',
  'shotsOnTarget',
  'tackles',
  'saveRate',
  'saves',
  'fouls',
  'yellowCards',
  'redCards',
];

/** Labels and formats the values that `totals` has recorded among `columns`. */
export function listFigures(
  totals: PlayerTotals,
  columns: readonly StatisticColumn[],
  t: TFunction,
): Figure[] {
  return filterRecordedColumns(columns, [totals]).map((column) => ({
    label: t(`statistics.columns.${column}.name`),
    value: formatColumn(totals, column),
  }));
}

export function listTeamFigures(totals: PlayerStatistics, t: TFunction): Figure[] {
  return listFigures({ ...totals, appearanceCount: 0, startCount: 0 }, TEAM_COLUMNS, t);
}
