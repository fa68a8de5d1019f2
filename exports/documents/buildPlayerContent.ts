import type { AttendanceRate } from '../../domain/schedule/attendance';
import { listFigures } from '../../domain/statistics/figures';
import type { PlayerTotals } from '../../domain/statistics/playerTotals';
import { filterRecordedColumns, SEASON_COLUMNS } from '../../domain/statistics/statisticColumns';
import { getFullName } from '../../domain/teams/playerNames';
import type { Player, PlayerReport, Team } from '../../schemas/collections';
import type { DocumentContent, Section } from '../../schemas/sharedDocument';
import { addHeading, buildTextSections, joinFacts, type TextContext } from './documentText';
import { buildFigureSections, buildTableSections } from './statisticSections';

/** The builders here receive one player's data and no other's. */
export type TeamPlayer = { readonly player: Player; readonly team: Team };

type PlayerAnalysis = TeamPlayer & {
  readonly career: PlayerTotals;
  readonly seasons: readonly { readonly season: string; readonly totals: PlayerTotals }[];
  readonly attendance: AttendanceRate;
  /** Newest first. */
  readonly reports: readonly PlayerReport[];
  /** YYYY-MM-DD. */
  readonly today: string;
};

function describePlayer(
  { player, team }: TeamPlayer,
  { t }: TextContext,
): Pick<DocumentContent, 'teamIds' | 'title' | 'subtitle'> {
  const { number, position } = player;
  return {
    teamIds: [team.id],
    title: getFullName(player),
    subtitle: joinFacts([
      team.name,
      number !== null && t('documents.player.number', { number }),
      position,
    ]),
  };
}

function describeReport(
  { type, date, authorName }: PlayerReport,
  { t, dateFormatter }: TextContext,
): string {
  return joinFacts([
    t(`teams.reportTypes.${type}`),
    dateFormatter.formatDate(date, 'dayMonthYear'),
    authorName,
  ]);
}

function buildReportSection(report: PlayerReport, context: TextContext): Section {
  const { evaluation, text } = report;
  return { kind: 'report', title: '', caption: describeReport(report, context), evaluation, text };
}

export function buildPlayerReportContent(
  teamPlayer: TeamPlayer,
  report: PlayerReport,
  context: TextContext,
): DocumentContent {
  return {
    ...describePlayer(teamPlayer, context),
    fileNameSuffix: report.date,
    sections: [
      {
        kind: 'evaluation',
        title: '',
        caption: describeReport(report, context),
        evaluation: report.evaluation,
      },
      ...buildTextSections(context.t('documents.player.comments'), report.text),
    ],
  };
}

export function buildPlayerAnalysisContent(
  analysis: PlayerAnalysis,
  context: TextContext,
): DocumentContent {
  const { t } = context;
  const { career, seasons, attendance, reports, today } = analysis;
  const sections = buildFigureSections(
    t('statistics.career'),
    listFigures(career, SEASON_COLUMNS, t),
  );
  if (seasons.length > 1) {
    const columns = filterRecordedColumns(SEASON_COLUMNS, [career]);
    const rows = seasons.map(({ season, totals }) => ({
      name: season || t('statistics.noSeason'),
      totals,
    }));
    sections.push(
      ...buildTableSections(
        {
          title: t('documents.player.seasons'),
          nameHeading: t('statistics.season'),
          columns,
          rows,
        },
        t,
      ),
    );
  }
  if (attendance.rate !== null) {
    sections.push(
      ...buildFigureSections(t('documents.player.attendance'), [
        {
          value: t('teams.player.percentage', { percentage: Math.round(attendance.rate * 100) }),
          label: t('documents.player.attendanceRate'),
        },
        { value: String(attendance.attendedCount), label: t('documents.player.attended') },
        { value: String(attendance.eventCount), label: t('documents.player.expected') },
      ]),
    );
  }
  if (reports.length > 1) {
    sections.push({
      kind: 'chart',
      title: t('documents.player.evaluations'),
      caption: t('documents.player.evaluationCaption'),
      data: { kind: 'evaluations', points: [...reports] },
    });
  }
  sections.push(
    ...addHeading(
      t('documents.player.reports'),
      reports.map((report) => buildReportSection(report, context)),
    ),
  );
  return {
    ...describePlayer(analysis, context),
    fileNameSuffix: today,
    sections: sections.length > 0 ? sections : buildTextSections('', t('documents.player.empty')),
  };
}
