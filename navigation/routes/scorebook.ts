import type { ScreenMap } from '../ScreenMap';

export type ScorebookRoutes = {
  Scorebook: { matchId: string };
  MatchTimeline: { matchId: string };
  ResultForm: { matchId: string };
};

export const scorebookScreens: Partial<ScreenMap<ScorebookRoutes>> = {};
