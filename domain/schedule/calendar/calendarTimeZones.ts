import { millisecondsInSecond } from 'date-fns/constants';
import { memoize } from 'es-toolkit/function';
import ICAL from 'ical.js';

import { AppError } from '../../errors/AppError';

/**
 * Gives ical.js, which has no zone data, the offsets of the platform's IANA database. It reads them
 * from numeric Intl fields, because @date-fns/tz needs Intl polyfills on Hermes.
 */
class IanaTimeZone extends ICAL.Timezone {
  private readonly wallClockFormat: Intl.DateTimeFormat;

  constructor(tzid: string) {
    super({ tzid });
    this.wallClockFormat = new Intl.DateTimeFormat('en-GB', {
      timeZone: tzid,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  }

  override utcOffset({ year, month, day, hour, minute }: ICAL.Time): number {
    const wallClockTime = Date.UTC(year, month - 1, day, hour, minute);
    // The first offset is that of a nearby instant, which may lie across a clock change.
    const estimatedTime = wallClockTime - this.getOffsetMs(wallClockTime);
    return this.getOffsetMs(estimatedTime) / millisecondsInSecond;
  }

  private getOffsetMs(time: number): number {
    const fields = this.wallClockFormat.format(time).split(/\D+/).map(Number);
    const [day, month = NaN, year = NaN, hour, minute] = fields;
    return Date.UTC(year, month - 1, day, hour, minute) - time;
  }
}

export const getIanaTimeZone = memoize((tzid: string): ICAL.Timezone => {
  try {
    return new IanaTimeZone(tzid);
  } catch {
    throw new AppError(`Unknown TZID "${tzid}"`, 'calendarImport.errors.timeZone', { name: tzid });
  }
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
