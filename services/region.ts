import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from '../schemas/region';

/** The territories whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function readRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    locale: locale.languageTag,
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization counts weekdays from 1 (Sunday).
    firstWeekday: ((calendar.firstWeekday ?? 2) - 1) as Region['firstWeekday'],
    paperSize: LETTER_REGION_CODES.has(locale.regionCode ?? '') ? 'letter' : 'a4',
  };
}
