import type { EventKind } from '../../schemas/schedule';
import { AttendanceScreen } from '../../screens/schedule/AttendanceScreen';
import { CalendarImportScreen } from '../../screens/schedule/CalendarImportScreen';
import { EventDetailScreen } from '../../screens/schedule/EventDetailScreen';
import { EventFormScreen } from '../../screens/schedule/EventFormScreen';
import type { ScreenMap } from '../ScreenMap';

export type ScheduleRoutes = {
  EventDetail: { eventId: string };
  EventForm: { eventId?: string; teamId?: string; kind?: EventKind; date?: string } | undefined;
  Attendance: { eventId: string };
  CalendarImport: { teamId?: string } | undefined;
};

export const scheduleScreens: ScreenMap<ScheduleRoutes> = {
  Attendance: AttendanceScreen,
  CalendarImport: CalendarImportScreen,
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
};
