import { z } from 'zod';

export const regionSchema = z.object({
  /** BCP 47 tag that formats dates and times. Android appends regional preferences to it. */
  locale: z.string().max(200),
  /** IANA time zone name. */
  timeZone: z.string().max(64),
  uses24HourClock: z.boolean(),
  /** 0 is Sunday. */
  firstWeekday: z.literal([0, 1, 2, 3, 4, 5, 6]),
  paperSize: z.enum(['a4', 'letter']),
});
export type Region = z.infer<typeof regionSchema>;
