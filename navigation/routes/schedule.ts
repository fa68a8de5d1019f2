import type { EventKind } from '../../schemas/schedule';
import type { ScreenMap } from '../ScreenMap';

export type ScheduleRoutes = {
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; teamId?: string; kind?: EventKind; date?: string } | undefined;
  Attendance: { eventId: string };
  CalendarImport: { teamId?: string } | undefined;
};

export const scheduleScreens: Partial<ScreenMap<ScheduleRoutes>> = {};
