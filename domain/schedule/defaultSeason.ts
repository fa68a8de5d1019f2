import { minBy } from 'es-toolkit/array';

import { toCalendarDate, toLocalDate } from '../dates/calendarDates';
import { countDaysBetween } from './eventTimes';

/** July. */
const SEASON_START_MONTH_INDEX = 6;
/** Two matches that are closer together are in one season, even across 1 July or New Year. */
const MIN_SEASON_BREAK_DAY_COUNT = 35;

type SeasonMatch = { readonly match: { readonly season: string }; readonly start: number };

/** Returns "2026/27" for the dates from July 2026 to June 2027. */
function formatSplitSeason(date: string): string {
  const day = toLocalDate(date);
  const startYear = day.getFullYear() - (day.getMonth() < SEASON_START_MONTH_INDEX ? 1 : 0);
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}

function formatYearSeason(date: string): string {
  return date.slice(0, 4);
}

/**
 * Returns the season of the match nearest to `date`. After a break, a name such as "2026/27" or
 * "2026" is recomputed for `date`.
 */
export function getDefaultSeason(matches: readonly SeasonMatch[], date: string): string {
  const time = toLocalDate(date).getTime();
  const nearest = minBy(
    matches.filter(({ match }) => match.season !== ''),
    ({ start }) => Math.abs(start - time),
  );
  if (!nearest) return formatSplitSeason(date);
  const { season } = nearest.match;
  const nearestDate = toCalendarDate(nearest.start);
  if (Math.abs(countDaysBetween(nearestDate, date)) < MIN_SEASON_BREAK_DAY_COUNT) return season;
  const formatSeason = [formatSplitSeason, formatYearSeason].find(
    (format) => format(nearestDate) === season,
  );
  return formatSeason?.(date) ?? season;
}
