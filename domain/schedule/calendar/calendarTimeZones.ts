import { millisecondsInSecond } from 'date-fns/constants';
import { memoize } from 'es-toolkit/function';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import { AppError } from '../../errors/AppError';

/** Finds "Europe/Warsaw" in a TZID with a vendor's prefix, such as "/mozilla.org/1/Europe/Warsaw". */
const IANA_NAME_PATTERN = /(?:Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/.+/;
/** CLDR's code for the world, which selects a Windows zone's default IANA zone. */
const DEFAULT_TERRITORY = '001';
const HOURS_PER_DAY = 24;

function getIanaName(tzid: string): string {
  return IANA_NAME_PATTERN.exec(tzid)?.[0] ?? findIana(tzid, DEFAULT_TERRITORY)[0] ?? tzid;
}

/**
 * Gives ical.js, which has no zone data, the offsets of the platform's IANA database. It reads them
 * from numeric Intl fields, because @date-fns/tz needs Intl polyfills on Hermes.
 */
class IanaTimeZone extends ICAL.Timezone {
  private readonly wallClockFormat: Intl.DateTimeFormat;

  constructor(tzid: string) {
    super({ tzid });
    this.wallClockFormat = new Intl.DateTimeFormat('en-GB', {
      timeZone: getIanaName(tzid),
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
    const [day, month = NaN, year = NaN, hour = NaN, minute] = fields;
    // Hermes on Android ignores 'h23' and writes the first hour of a day as 24.
    return Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute) - time;
  }
}

const getIanaTimeZone = memoize((tzid: string): ICAL.Timezone => {
  try {
    return new IanaTimeZone(tzid);
  } catch {
    throw new AppError(`Unknown TZID "${tzid}"`, 'calendarImport.errors.timeZone', { name: tzid });
  }
});

/** Returns the zone of the times that name none, or null for the device's zone. */
export function getDefaultTimeZone(calendar: ICAL.Component): ICAL.Timezone | null {
  const tzid = calendar.getFirstPropertyValue('x-wr-timezone')?.toString().trim();
  return tzid ? (calendar.getTimeZoneByID(tzid) ?? getIanaTimeZone(tzid)) : null;
}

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
