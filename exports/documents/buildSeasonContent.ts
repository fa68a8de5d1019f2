import { formatScore } from '../../domain/matches/formatFigures';
import type { SeasonReport } from '../../domain/statistics/buildSeasonReport';
import { getOutcome } from '../../domain/statistics/computeSeasonStatistics';
import { listGoalFigures, listRecordFigures } from '../../domain/statistics/figures';
import type { Team } from '../../schemas/collections';
import type { DocumentContent, Section } from '../../schemas/sharedDocument';
import { buildTextSections, joinFacts, type TextContext } from './documentText';
import { buildFigureSections, buildTableSections } from './statisticSections';

type Season = {
  readonly team: Team;
  readonly season: string;
  /** Null for all competitions. */
  readonly competition: string | null;
  readonly report: SeasonReport;
};

function buildResultTable({ results }: SeasonReport, { t, dateFormatter }: TextContext): Section {
  return {
    kind: 'table',
    title: t('documents.season.results'),
    headings: [
      t('documents.columns.opponent'),
      t('documents.columns.score'),
      t('documents.columns.result'),
    ],
    rows: results.map(({ match, start, summary }) => ({
      number: null,
      name: match.opponent,
      detail: joinFacts([
        dateFormatter.formatDate(start, 'dayMonth'),
        match.competition,
        t(`common.venues.${match.homeAway}`),
      ]),
      cells: [formatScore(summary, t), t(`statistics.outcomes.${getOutcome(summary)}`)],
    })),
    footnote: '',
  };
}

/** Omits the playing-time chart, which singles out the children with the fewest minutes. */
function buildSections(report: SeasonReport, context: TextContext): Section[] {
  const { t } = context;
  const { results, columns, rows, leaders } = report;
  if (results.length === 0) return buildTextSections('', t('statistics.empty.title'));
  const leaderFigures = leaders.map(({ column, value, rows: leaderRows }) => ({
    value: String(value),
    label: `${t(`statistics.columns.${column}.name`)}\n${leaderRows.map((row) => row.shortName).join(', ')}`,
  }));
  return [
    ...buildFigureSections('', [...listRecordFigures(report, t), ...listGoalFigures(report, t)]),
    {
      kind: 'chart',
      title: '',
      caption: t('statistics.goalChartCaption'),
      data: { kind: 'goals', scores: results.map((result) => result.summary) },
    },
    ...buildFigureSections(t('statistics.totalsTitle'), report.figures),
    ...buildFigureSections(t('statistics.leadersTitle'), leaderFigures),
    ...buildTableSections(
      { title: t('statistics.players'), nameHeading: t('documents.columns.player'), columns, rows },
      t,
    ),
    buildResultTable(report, context),
  ];
}

export function buildSeasonContent(
  { team, season, competition, report }: Season,
  context: TextContext,
): DocumentContent {
  const { t } = context;
  return {
    teamIds: [team.id],
    title: team.name,
    subtitle: joinFacts([season, competition ?? t('statistics.allCompetitions')]),
    fileNameSuffix: `${season} ${competition ?? ''}`.trim(),
    sections: buildSections(report, context),
  };
}
