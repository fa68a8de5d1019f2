import type { TFunction } from 'i18next';

import type { PlayerStatistics } from '../../schemas/matchSummary';
import type { SeasonStatistics } from './computeSeasonStatistics';
import { filterRecordedColumns, formatColumn, type StatisticColumn } from './statisticColumns';
import { createEmptyTotals, type PlayerTotals } from './playerTotals';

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
  return listFigures({ ...createEmptyTotals(), ...totals }, TEAM_COLUMNS, t);
}

export function listRecordFigures(
  { results, outcomeCounts }: SeasonStatistics,
  t: TFunction,
): Figure[] {
  return [
    { label: t('statistics.record.played'), value: String(results.length) },
    ...(['win', 'draw', 'loss'] as const).map((outcome) => ({
      label: t(`statistics.record.${outcome}`),
      value: String(outcomeCounts[outcome]),
    })),
  ];
}

export function listGoalFigures(statistics: SeasonStatistics, t: TFunction): Figure[] {
  return [
    { label: t('statistics.goalsFor'), value: String(statistics.goalsFor) },
    { label: t('statistics.goalsAgainst'), value: String(statistics.goalsAgainst) },
    { label: t('statistics.cleanSheets'), value: String(statistics.cleanSheetCount) },
  ];
}
