import type { PlayerReport } from '../../schemas/collections';
import { compareText } from '../text/compareText';

export const REPORT_SORT_KEYS = ['date', 'name', 'type', 'evaluation', 'author'] as const;
export type ReportSortKey = (typeof REPORT_SORT_KEYS)[number];

export type NamedReport = { readonly report: PlayerReport; readonly playerName: string };

function compareNewestFirst({ report: left }: NamedReport, { report: right }: NamedReport): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return right.creationVersion.time - left.creationVersion.time;
}

const COMPARATORS: Record<ReportSortKey, (left: NamedReport, right: NamedReport) => number> = {
  date: compareNewestFirst,
  name: (left, right) => compareText(left.playerName, right.playerName),
  type: (left, right) => compareText(left.report.type, right.report.type),
  evaluation: (left, right) => right.report.evaluation - left.report.evaluation,
  author: (left, right) => compareText(left.report.authorName, right.report.authorName),
};

/** Dates and evaluations descend, text ascends, and ties are ordered newest first. */
export function sortReports(
  reports: readonly NamedReport[],
  sortKey: ReportSortKey,
): NamedReport[] {
  const compare = COMPARATORS[sortKey];
  return [...reports].sort(
    (left, right) => compare(left, right) || compareNewestFirst(left, right),
  );
}
