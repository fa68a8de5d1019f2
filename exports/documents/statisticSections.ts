import type { TFunction } from 'i18next';

import type { Figure } from '../../domain/statistics/figures';
import type { PlayerTotals } from '../../domain/statistics/playerTotals';
import { formatColumn, type StatisticColumn } from '../../domain/statistics/statisticColumns';
import type { Section } from '../../schemas/sharedDocument';
import { joinFacts } from './documentText';

type StatisticTable = {
  readonly title: string;
  readonly nameHeading: string;
  readonly columns: readonly StatisticColumn[];
  /** A row without the `number` property has no room for a shirt number. */
  readonly rows: readonly {
    readonly number?: number | null;
    readonly name: string;
    readonly totals: PlayerTotals;
  }[];
};

/** Returns no section when `rows` is empty. */
export function buildTableSections(
  { title, nameHeading, columns, rows }: StatisticTable,
  t: TFunction,
): Section[] {
  if (rows.length === 0) return [];
  const labels = columns.map((column) => ({
    abbreviation: t(`statistics.columns.${column}.abbreviation`),
    name: t(`statistics.columns.${column}.name`),
  }));
  return [
    {
      kind: 'table',
      title,
      headings: [nameHeading, ...labels.map((label) => label.abbreviation)],
      rows: rows.map(({ number, name, totals }) => ({
        number: number === undefined ? null : String(number ?? ''),
        name,
        detail: '',
        cells: columns.map((column) => formatColumn(totals, column)),
      })),
      footnote: joinFacts(labels.map((label) => t('documents.abbreviation', label))),
    },
  ];
}

/** Returns no section when `figures` is empty. */
export function buildFigureSections(title: string, figures: readonly Figure[]): Section[] {
  return figures.length === 0 ? [] : [{ kind: 'figures', title, figures: [...figures] }];
}
