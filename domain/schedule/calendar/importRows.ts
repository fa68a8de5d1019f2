import type { ImportChoice } from '../../../schemas/eventForm';
import { shortenText } from '../../text/shortenText';
import type { CalendarOccurrence } from './calendarOccurrence';
import { getSideKey, hasCancellationMark, readFixture, type Fixture } from './readFixture';

export type FixtureOccurrence = CalendarOccurrence & { readonly fixture: Fixture | null };
export type ImportRow = ImportChoice & { readonly occurrence: FixtureOccurrence };

export const MAX_NAME_LENGTH = 80;

export function attachFixture(occurrence: CalendarOccurrence): FixtureOccurrence {
  const { summary, details } = occurrence;
  if (!details) {
    const isCancelled = occurrence.isCancelled || hasCancellationMark(summary);
    return { ...occurrence, isCancelled, fixture: readFixture(summary) };
  }
  if (!details.match) return { ...occurrence, fixture: null };
  const { teamName, opponent, homeAway, competition } = details.match;
  const [homeSide, awaySide] = homeAway === 'home' ? [teamName, opponent] : [opponent, teamName];
  return { ...occurrence, fixture: { homeSide, awaySide, competition } };
}

/** A match between two other teams is proposed as left out. */
export function proposeChoice(fixture: Fixture | null, ownSide: string | null): ImportChoice {
  if (!fixture) return { isIncluded: true, kind: 'training', opponent: '', homeAway: 'home' };
  const ownKey = ownSide === null ? null : getSideKey(ownSide);
  const isOwn = (side: string): boolean => side === '' || getSideKey(side) === ownKey;
  const isAway = isOwn(fixture.awaySide);
  const isHome = isOwn(fixture.homeSide);
  return {
    isIncluded: isHome !== isAway,
    kind: 'match',
    opponent: shortenText(isAway ? fixture.homeSide : fixture.awaySide, MAX_NAME_LENGTH),
    homeAway: fixture.ownVenue ?? (isAway ? 'away' : 'home'),
  };
}
