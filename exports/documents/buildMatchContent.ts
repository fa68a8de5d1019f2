import { toCalendarDate } from '../../domain/dates/calendarDates';
import { buildLineupDrawing } from '../../domain/lineups/buildLineupDrawing';
import { listStarters, type Lineup } from '../../domain/lineups/lineup';
import type { LineupFormation } from '../../domain/lineups/lineupFormation';
import type { TimelineKind } from '../../domain/matches/buildTimeline';
import { describeTimelineEntry } from '../../domain/matches/describeTimelineEntry';
import { formatScore } from '../../domain/matches/formatFigures';
import { getEventTitle } from '../../domain/schedule/eventText';
import type { MatchReport } from '../../domain/statistics/buildMatchReport';
import { getFullName } from '../../domain/teams/playerNames';
import type { Match, Player, ScheduleEvent, Tactic, Team } from '../../schemas/collections';
import type { DocumentContent, Section, SectionOf } from '../../schemas/sharedDocument';
import {
  addHeading,
  buildTextSections,
  describeMeeting,
  joinFacts,
  type TextContext,
} from './documentText';
import { buildFigureSections, buildTableSections } from './statisticSections';

export type Fixture = {
  readonly match: Match;
  readonly event: ScheduleEvent;
  readonly team: Team;
  /** The team's players, archived ones included. */
  readonly players: ReadonlyMap<string, Player>;
};

type CoachingNotes = { readonly notes: string; readonly tactics: readonly Tactic[] };

const SCORE_KINDS: readonly TimelineKind[] = ['goal', 'goalAgainst', 'periodEnd'];
const MARKERS: Partial<Record<TimelineKind, SectionOf<'timeline'>['entries'][number]['marker']>> = {
  goal: 'goal',
  goalAgainst: 'goalAgainst',
  yellowCard: 'yellowCard',
  secondYellow: 'redCard',
  redCard: 'redCard',
};

function describeFixture(
  { match, event, team }: Fixture,
  { t, dateFormatter }: TextContext,
): Omit<DocumentContent, 'sections'> {
  return {
    teamIds: [team.id],
    title: getEventTitle(t, event, match, team.name),
    subtitle: joinFacts([
      dateFormatter.formatDate(event.start, 'weekdayDayMonthYear'),
      !event.isAllDay && dateFormatter.formatTime(event.start),
      event.location,
    ]),
    fileNameSuffix: toCalendarDate(event.start),
  };
}

function buildCoachingSections(
  title: string,
  { notes, tactics }: CoachingNotes,
  { t }: TextContext,
): Section[] {
  const activities = tactics.map((tactic): Section => ({
    kind: 'activity',
    title: '',
    caption: t(`common.tacticTypes.${tactic.type}`),
    name: tactic.name,
    notes: tactic.notes,
    description: '',
    diagram: tactic,
  }));
  return addHeading(title, [...buildTextSections('', notes), ...activities]);
}

function buildScoreboard(
  { match, team }: Fixture,
  report: MatchReport,
  { t }: TextContext,
): Section {
  const { summary, outcome } = report;
  const outcomeName = t(`statistics.outcomes.${outcome}`);
  const finalOutcome = summary.shootout
    ? t('documents.match.shootout', { outcome: outcomeName, ...summary.shootout })
    : outcomeName;
  return {
    kind: 'scoreboard',
    title: '',
    caption: joinFacts([match.competition, match.season, t(`common.venues.${match.homeAway}`)]),
    team: { name: team.name, goals: [...report.scorersFor] },
    opponent: { name: match.opponent, goals: [...report.scorersAgainst] },
    score: formatScore({ ...summary, shootout: null }, t),
    outcome:
      summary.status === 'final' ? finalOutcome : t(`documents.match.statuses.${summary.status}`),
    isWin: summary.status === 'final' && outcome === 'win',
  };
}

function buildTimelineSections(
  { match, players }: Fixture,
  { keyEntries }: MatchReport,
  { t }: TextContext,
): Section[] {
  const entries = keyEntries
    .filter(({ kind }) => kind !== 'periodStart')
    .map((entry) => {
      const { minute, title, detail } = describeTimelineEntry(entry, { t, players, format: match });
      const score =
        SCORE_KINDS.includes(entry.kind) && formatScore({ ...entry.score, shootout: null }, t);
      return {
        minute,
        detail,
        title: joinFacts([title, score]),
        marker: MARKERS[entry.kind] ?? 'other',
      };
    });
  return entries.length === 0
    ? []
    : [{ kind: 'timeline', title: t('documents.match.timeline'), entries }];
}

export function buildMatchReportContent(
  fixture: Fixture,
  report: MatchReport,
  review: CoachingNotes | null,
  context: TextContext,
): DocumentContent {
  const { t } = context;
  const { shotIntervals, columns, rows } = report;
  const sections = [
    buildScoreboard(fixture, report, context),
    ...buildFigureSections('', report.figures),
  ];
  if (shotIntervals.some((interval) => interval.shotCount > 0)) {
    const caption = t('statistics.shotChartCaption');
    sections.push({
      kind: 'chart',
      title: '',
      caption,
      data: { kind: 'shots', intervals: [...shotIntervals] },
    });
  }
  if (report.summary.hasMinutes) sections.push(...buildTimelineSections(fixture, report, context));
  sections.push(
    ...buildTableSections(
      { title: t('statistics.players'), nameHeading: t('documents.columns.player'), columns, rows },
      t,
    ),
  );
  if (review) sections.push(...buildCoachingSections(t('documents.match.review'), review, context));
  return { ...describeFixture(fixture, context), sections };
}

export function buildLineupContent(
  fixture: Fixture,
  lineup: Lineup,
  formation: LineupFormation,
  plan: CoachingNotes,
  context: TextContext,
): DocumentContent {
  const { t } = context;
  const { match, event, team } = fixture;
  const describePlayer = (player: Player): SectionOf<'lineup'>['starters'][number] => ({
    number: String(player.number ?? ''),
    name: getFullName(player),
    detail: player === lineup.slots[0]?.player ? t('documents.lineup.goalkeeper') : '',
  });
  const heading = describeFixture(fixture, context);
  return {
    ...heading,
    subtitle: joinFacts([
      match.competition,
      heading.subtitle,
      describeMeeting(event.meetingTime, context),
    ]),
    sections: [
      {
        kind: 'lineup',
        title: formation.name,
        diagram: buildLineupDrawing(lineup, formation, team.kitColor),
        starters: listStarters(lineup).map(describePlayer),
        substitutes: match.lineup.length > 0 ? lineup.bench.map(describePlayer) : [],
      },
      ...buildCoachingSections(t('documents.lineup.plan'), plan, context),
    ],
  };
}
