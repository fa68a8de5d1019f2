import { toCalendarDate, toLocalDate } from '../../domain/dates/calendarDates';
import { AppError } from '../../domain/errors/AppError';
import { isStaff } from '../../domain/permissions/permissions';
import { canShare } from '../../domain/sharing/canShare';
import {
  buildLineupContent,
  buildMatchReportContent,
} from '../../exports/documents/buildMatchContent';
import { buildSessionContent, buildTacticContent } from '../../exports/documents/buildPlanContent';
import {
  buildPlayerAnalysisContent,
  buildPlayerReportContent,
} from '../../exports/documents/buildPlayerContent';
import { buildScheduleContent } from '../../exports/documents/buildScheduleContent';
import { buildSeasonContent } from '../../exports/documents/buildSeasonContent';
import type { TextContext } from '../../exports/documents/documentText';
import type { Tactic } from '../../schemas/collections';
import {
  sharedDocumentSchema,
  type DocumentContent,
  type SharedDocument,
} from '../../schemas/sharedDocument';
import type { ShareSubject } from '../../schemas/shareSubject';
import { selectActor, selectMembership } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { selectTactic } from '../library/tacticSelectors';
import { selectFormation, selectLineup } from '../matches/lineupSelectors';
import { selectPlayerCareer, selectSeasonReport } from '../matches/statisticsSelectors';
import { selectAttendanceRate } from '../schedule/attendanceSelectors';
import { selectScheduleEntries } from '../schedule/scheduleSelectors';
import { selectPlayerReports } from '../teams/reportSelectors';
import { selectTeams } from '../teams/teamSelectors';
import { loadMatchReport, requireFixture, requireFound, requireTeamPlayer } from './subjectRecords';

export function getTextContext({ i18n, dateFormatter }: AppStore): TextContext {
  return { t: i18n.t, dateFormatter };
}

async function loadContent(store: AppStore, subject: ShareSubject): Promise<DocumentContent> {
  const state = store.getState();
  const { teams, sessions, reports } = state.records;
  const context = getTextContext(store);
  const today = toCalendarDate(store.services.clock.getTime());
  const findTactic = (id: string | null): Tactic | undefined => selectTactic(state, id);
  const listTactics = (ids: readonly string[]): Tactic[] =>
    ids.flatMap((id) => findTactic(id) ?? []);

  switch (subject.kind) {
    case 'tactic':
      return buildTacticContent(
        requireFound(findTactic(subject.tacticId), subject.tacticId),
        context,
      );
    case 'session': {
      const session = requireFound(sessions.get(subject.sessionId), subject.sessionId);
      return buildSessionContent(
        { session, team: teams.get(session.teamId ?? ''), findTactic },
        context,
      );
    }
    case 'schedule': {
      const { teamId } = subject;
      const schedule = {
        teams: teamId === null ? selectTeams(state) : [requireFound(teams.get(teamId), teamId)],
        entries: selectScheduleEntries(state, teamId),
        todayStart: toLocalDate(today).getTime(),
      };
      return buildScheduleContent(schedule, context);
    }
    case 'lineup': {
      const fixture = requireFixture(state, subject.matchId);
      const { match } = fixture;
      const plan = { notes: match.planNotes, tactics: listTactics(match.planTacticIds) };
      return buildLineupContent(
        fixture,
        selectLineup(state, match),
        selectFormation(state, match),
        plan,
        context,
      );
    }
    case 'matchReport': {
      const fixture = requireFixture(state, subject.matchId);
      const { reviewNotes, reviewTacticIds } = fixture.match;
      const review = isStaff(selectActor(state))
        ? { notes: reviewNotes, tactics: listTactics(reviewTacticIds) }
        : null;
      return buildMatchReportContent(
        fixture,
        await loadMatchReport(store, fixture),
        review,
        context,
      );
    }
    case 'seasonStatistics': {
      const { teamId, season, competition } = subject;
      const team = requireFound(teams.get(teamId), teamId);
      const report = selectSeasonReport(state, teamId, season, competition, context.t);
      return buildSeasonContent({ team, season, competition, report }, context);
    }
    case 'playerReport': {
      const report = requireFound(reports.get(subject.reportId), subject.reportId);
      return buildPlayerReportContent(requireTeamPlayer(state, report.playerId), report, context);
    }
    case 'playerAnalysis': {
      const { playerId } = subject;
      const analysis = {
        ...requireTeamPlayer(state, playerId),
        ...selectPlayerCareer(state, playerId),
        attendance: selectAttendanceRate(state, playerId),
        reports: selectPlayerReports(state, playerId),
        today,
      };
      return buildPlayerAnalysisContent(analysis, context);
    }
  }
}

/** Returns what may be shared of `subject`, from this device's records. */
export async function loadDocument(
  store: AppStore,
  subject: ShareSubject,
): Promise<SharedDocument> {
  const { clock, region } = store.services;
  const content = await loadContent(store, subject);
  // Parsing drops every field that the schema does not name, such as a tactic's owner and versions.
  const document = sharedDocumentSchema.parse({
    ...content,
    kind: subject.kind,
    workspaceName: selectMembership(store.getState())?.workspace.name ?? '',
    createdAt: clock.getTime(),
    region,
  } satisfies SharedDocument);
  const actor = selectActor(store.getState());
  if (canShare(actor, document)) return document;
  throw new AppError(
    `role ${actor.role} may not share this ${subject.kind}`,
    'sharing.errors.notAllowed',
  );
}
