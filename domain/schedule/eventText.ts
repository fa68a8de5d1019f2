import type { TFunction } from 'i18next';

import type { Match, ScheduleEvent, Team } from '../../schemas/collections';
import type { DateFormatter } from '../dates/createDateFormatter';
import { shortenText } from '../text/shortenText';

/** Leaves room for the opponent in a card's title. */
const MAX_SHORT_NAME_LENGTH = 24;

/** Returns "U16 vs Oak Park", "U16 at Oak Park", "U16 training" or "U16 · Fitness test". */
export function getEventTitle(
  t: TFunction,
  event: Pick<ScheduleEvent, 'kind' | 'title'>,
  match: Pick<Match, 'opponent' | 'homeAway'> | null | undefined,
  teamName: string,
): string {
  if (match) {
    return t(`schedule.titles.${match.homeAway}`, { team: teamName, opponent: match.opponent });
  }
  return event.title
    ? t('schedule.titles.named', { team: teamName, title: event.title })
    : t(`schedule.titles.${event.kind}`, { team: teamName });
}

/** Returns "18:00 – 19:15" or "All day". */
export function formatEventTimes(
  t: TFunction,
  { formatTime }: DateFormatter,
  { start, end, isAllDay }: Pick<ScheduleEvent, 'start' | 'end' | 'isAllDay'>,
): string {
  if (isAllDay) return t('schedule.allDay');
  return t('schedule.range', { start: formatTime(start), end: formatTime(end) });
}

/** Returns the age group when it is part of the name and identifies `team` among `teams`. */
export function getShortTeamName(team: Team, teams: readonly Team[]): string {
  const { id, name, ageGroup } = team;
  const isShared = teams.some((other) => other.id !== id && other.ageGroup === ageGroup);
  return ageGroup !== '' && name.includes(ageGroup) && !isShared
    ? ageGroup
    : shortenText(name, MAX_SHORT_NAME_LENGTH);
}
