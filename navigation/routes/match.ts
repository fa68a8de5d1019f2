import { LineupScreen } from '../../screens/match/LineupScreen';
import { MatchDetailScreen } from '../../screens/match/MatchDetailScreen';
import { MatchNotesScreen } from '../../screens/match/MatchNotesScreen';
import { MatchReportScreen } from '../../screens/match/MatchReportScreen';
import type { PlanPhase } from '../../state/matches/matchPlanActions';
import type { ScreenMap } from '../ScreenMap';

export type MatchRoutes = {
  MatchDetail: { matchId: string };
  MatchNotes: { matchId: string; phase: PlanPhase };
  Lineup: { matchId: string };
  MatchReport: { matchId: string };
};

export const matchScreens: ScreenMap<MatchRoutes> = {
  MatchDetail: MatchDetailScreen,
  MatchNotes: MatchNotesScreen,
  Lineup: LineupScreen,
  MatchReport: MatchReportScreen,
};
