import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { matchFieldsSchema } from './matches';
import { calendarDateSchema, createOptionalTextSchema } from './primitives';
import { eventFieldsSchema } from './schedule';
import { matchFormatSchema } from './teams';

export const MAX_SERIES_DAY_COUNT = 366;

/** Times are wall-clock values, so that one set of values can describe every week of a series. */
export const eventFormSchema = z
  .object({
    ...eventFieldsSchema.pick({
      teamId: true,
      kind: true,
      title: true,
      isAllDay: true,
      location: true,
      notes: true,
    }).shape,
    ...matchFieldsSchema.pick({ competition: true, season: true, homeAway: true }).shape,
    opponent: createOptionalTextSchema(80),
    format: matchFormatSchema,
    date: calendarDateSchema,
    /** Minutes after midnight. */
    startMinute: z.int(),
    durationMinutes: z.int(),
    /** Minutes from the meeting time to the start. */
    meetingLeadMinutes: z.int().nullable(),
    /** Applies while isAllDay is true. */
    dayCount: z.int().min(1),
    /** The last possible date of a new weekly training. */
    repeatUntil: calendarDateSchema.nullable(),
  })
  .superRefine((values, context) => {
    const addIssue = (fieldName: keyof typeof values, messageKey: string): void =>
      context.addIssue({ code: 'custom', path: [fieldName], params: { messageKey } });
    if (values.kind === 'match' && values.opponent === '') {
      addIssue('opponent', 'common.validation.required');
    }
    if (!values.isAllDay && values.durationMinutes <= 0) {
      addIssue('durationMinutes', 'schedule.form.errors.end');
    }
    if (!values.isAllDay && (values.meetingLeadMinutes ?? 0) < 0) {
      addIssue('meetingLeadMinutes', 'schedule.form.errors.meetingTime');
    }
    if (values.repeatUntil === null) return;
    const dayCount = differenceInCalendarDays(parseISO(values.repeatUntil), parseISO(values.date));
    if (dayCount <= 0) addIssue('repeatUntil', 'schedule.form.errors.repeatUntilEarly');
    if (dayCount > MAX_SERIES_DAY_COUNT) {
      addIssue('repeatUntil', 'schedule.form.errors.repeatUntilLate');
    }
  });
export type EventFormValues = z.infer<typeof eventFormSchema>;

export const importChoiceSchema = z
  .object({
    isIncluded: z.boolean(),
    kind: eventFieldsSchema.shape.kind,
    opponent: createOptionalTextSchema(80),
    homeAway: matchFieldsSchema.shape.homeAway,
  })
  .refine(({ isIncluded, kind, opponent }) => !isIncluded || kind !== 'match' || opponent !== '', {
    path: ['opponent'],
    params: { messageKey: 'common.validation.required' },
  });
/** What the import preview proposes for an occurrence, and lets the user change. */
export type ImportChoice = z.infer<typeof importChoiceSchema>;

export const importDefaultsSchema = matchFieldsSchema.pick({ competition: true, season: true });
/** Applies to the new matches of an import. A competition that the file names comes first. */
export type ImportDefaults = z.infer<typeof importDefaultsSchema>;
