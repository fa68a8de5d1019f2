import { RunSessionScreen } from '../../screens/sessions/RunSessionScreen';
import { SessionFormScreen } from '../../screens/sessions/SessionFormScreen';
import { SessionPlannerScreen } from '../../screens/sessions/SessionPlannerScreen';
import type { ScreenMap } from '../ScreenMap';

export type SessionsRoutes = {
  SessionPlanner: { sessionId: string };
  RunSession: { sessionId: string };
  SessionForm: { sessionId?: string; eventId?: string } | undefined;
};

export const sessionsScreens: ScreenMap<SessionsRoutes> = {
  RunSession: RunSessionScreen,
  SessionForm: SessionFormScreen,
  SessionPlanner: SessionPlannerScreen,
};
