import { TZDate } from '@date-fns/tz';
import { secondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit/function';
import ICAL from 'ical.js';

import { AppError } from '../../errors/AppError';

/** Gives ical.js, which has no zone data, the offsets of the platform's IANA database. */
class IanaTimeZone extends ICAL.Timezone {
  override utcOffset({ year, month, day, hour, minute }: ICAL.Time): number {
    const date = new TZDate(year, month - 1, day, hour, minute, this.tzid);
    return -date.getTimezoneOffset() * secondsInMinute;
  }
}

export const getIanaTimeZone = memoize((tzid: string): ICAL.Timezone => {
  try {
    new Intl.DateTimeFormat('en', { timeZone: tzid });
  } catch {
    throw new AppError(`Unknown TZID "${tzid}"`, 'calendarImport.errors.timeZone', { name: tzid });
  }
  return new IanaTimeZone({ tzid });
});

/** Registers each TZID that an event uses and `calendar` does not define in a VTIMEZONE. */
export function registerMissingTimeZones(calendar: ICAL.Component): void {
  const tzids = calendar
    .getAllSubcomponents('vevent')
    .flatMap((event) => event.getAllProperties())
    .map((property) => property.getFirstParameter('tzid'));
  for (const tzid of new Set(tzids)) {
    if (tzid && !calendar.getTimeZoneByID(tzid) && !ICAL.TimezoneService.has(tzid)) {
      ICAL.TimezoneService.register(getIanaTimeZone(tzid));
    }
  }
}
