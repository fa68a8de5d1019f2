import { z } from 'zod';

import { matchFieldsSchema } from './matches';
import { eventFieldsSchema } from './schedule';

/** The iCalendar property whose JSON value holds what standard properties cannot. */
export const CALENDAR_DETAILS_PROPERTY = 'x-rondobook-details';

export const calendarDetailsSchema = z.object({
  ...eventFieldsSchema.pick({ title: true, notes: true, meetingTime: true }).shape,
  match: matchFieldsSchema
    .pick({ opponent: true, homeAway: true, competition: true })
    .extend({ teamName: z.string() })
    .nullable(),
});
export type CalendarDetails = z.infer<typeof calendarDetailsSchema>;
