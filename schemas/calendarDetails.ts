import { z } from 'zod';

import { matchFieldsSchema } from './matches';
import { eventFieldsSchema } from './schedule';

/** The iCalendar property whose JSON value holds what standard properties cannot. */
export const CALENDAR_DETAILS_PROPERTY = 'x-rondobook-details';

export const calendarDetailsSchema = z.object({
  ...eventFieldsSchema.pick({ kind: true, title: true, notes: true, meetingTime: true }).shape,
  competition: matchFieldsSchema.shape.competition,
});
export type CalendarDetails = z.infer<typeof calendarDetailsSchema>;
