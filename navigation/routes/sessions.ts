import type { ScreenMap } from '../ScreenMap';

export type SessionsRoutes = {
  SessionPlanner: { sessionId: string };
  SessionForm: { sessionId?: string; eventId?: string } | undefined;
};

export const sessionsScreens: Partial<ScreenMap<SessionsRoutes>> = {};
