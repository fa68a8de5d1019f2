import type { EventKind } from '../../schemas/schedule';
import type { ScreenMap } from '../ScreenMap';

export type ScheduleRoutes = {
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; teamId?: string; kind?: EventKind; date?: string } | undefined;
  Attendance: { eventId: string };
};

export const scheduleScreens: Partial<ScreenMap<ScheduleRoutes>> = {};
