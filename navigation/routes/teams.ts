import type { ScreenMap } from '../ScreenMap';

export type TeamsRoutes = {
  TeamDetail: { teamId: string };
  TeamForm: { teamId?: string } | undefined;
  PlayerDetail: { playerId: string };
};

export const teamsScreens: Partial<ScreenMap<TeamsRoutes>> = {};
