import type { ScreenMap } from '../ScreenMap';

export type MatchRoutes = {
  MatchDetail: { matchId: string };
  Lineup: { matchId: string };
  MatchReport: { matchId: string };
};

export const matchScreens: Partial<ScreenMap<MatchRoutes>> = {};
