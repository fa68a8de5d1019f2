import { groupBy, maxBy } from 'es-toolkit/array';

import type { MatchVenue } from '../../../schemas/matches';
import { compareText } from '../../text/compareText';
import { normalizeText } from '../../text/normalizeText';

/** A side is '' when the summary leaves the calendar's own team unnamed, as "vs Oak Park" does. */
export type Fixture = {
  readonly homeSide: string;
  readonly awaySide: string;
  readonly competition: string;
  /** From a mark such as "(A)", which overrides the order of the sides. */
  readonly ownVenue?: MatchVenue;
};

const TRAINING_PATTERN = /\b(training|practice|entrenamiento|trening)\b(?! (match|game))/i;
const CANCELLATION_PATTERN =
  /^[\s([*]*(cancell?ed|postponed)[\s)\]*:!–—-]+|[\s([*:–—-]+(cancell?ed|postponed)[\s)\]*!]*$/i;
const LEADING_SYMBOL_PATTERN = /^[\s\u2190-\u2bff\ud800-\udfff\ufe0f]+/;
const VENUE_PATTERN = /\s*[([](h|a|home|away)[)\]]/i;
const RESULT_PATTERN = /\s*[([]\d{1,2}\s?[-–:]\s?\d{1,2}[)\]]$/;
const BRACKETED_COMPETITION_PATTERN = /[([]([^()[\]]*(?:cup|league|liga|friendly)[^()[\]]*)[)\]]/i;
const HOME_FIRST_PATTERN = /(?:^|\s)(?:[Vv][Ss]\.?|v\.?|V|versus|\d{1,2}\s?[-–]\s?\d{1,2})\s/;
const AWAY_FIRST_PATTERN = /(?:^|\s)(?:@|[Aa]t)\s/;
const PART_SEPARATOR_PATTERN = /\s[-–—|·]\s|:\s/;
const CLUB_SUFFIXES = ['fc', 'afc', 'cf', 'sc'];
/** Longer than two team names and a competition. It bounds the patterns' backtracking. */
const MAX_SUMMARY_LENGTH = 300;

/** Returns true for "CANCELLED: A vs B" and "A vs B (postponed)". */
export function hasCancellationMark(summary: string): boolean {
  return CANCELLATION_PATTERN.test(summary.slice(0, MAX_SUMMARY_LENGTH));
}

function splitParts(text: string): string[] {
  return text.split(PART_SEPARATOR_PATTERN).map((part) => part.trim());
}

/** Splits "League: A vs B" or "A vs B - Cup" at `separator`, the match of "vs". */
function splitSides(text: string, separator: RegExpExecArray): [string, string, string] {
  const leadingParts = splitParts(`${text.slice(0, separator.index)} `);
  const [secondSide = '', ...trailingParts] = splitParts(
    text.slice(separator.index + separator[0].length).split(AWAY_FIRST_PATTERN)[0] ?? '',
  );
  const firstSide = leadingParts.pop() ?? '';
  return [firstSide, secondSide, leadingParts[0] ?? trailingParts[0] ?? ''];
}

function readSides(text: string): Fixture | null {
  const homeFirstSeparator = HOME_FIRST_PATTERN.exec(text);
  if (TRAINING_PATTERN.test(text.slice(0, homeFirstSeparator?.index))) return null;
  if (homeFirstSeparator) {
    const [homeSide, awaySide, competition] = splitSides(text, homeFirstSeparator);
    return { homeSide, awaySide, competition };
  }
  const awayFirstSeparator = AWAY_FIRST_PATTERN.exec(text);
  if (awayFirstSeparator) {
    const [awaySide, homeSide, competition] = splitSides(text, awayFirstSeparator);
    return { homeSide, awaySide, competition };
  }
  const [awaySide, homeSide, ...leadingParts] = splitParts(text).reverse();
  if (!homeSide || !awaySide) return null;
  return { homeSide, awaySide, competition: leadingParts.at(-1) ?? '' };
}

/** Reads "A vs B", "A - B", "B @ A" or "B (H)". Returns null for a summary of anything else. */
export function readFixture(summary: string): Fixture | null {
  const text = summary
    .slice(0, MAX_SUMMARY_LENGTH)
    .replace(/\s+/g, ' ')
    .replace(CANCELLATION_PATTERN, '')
    .replace(LEADING_SYMBOL_PATTERN, '')
    .replace(RESULT_PATTERN, '');
  const venueMark = VENUE_PATTERN.exec(text)?.[1]?.toLowerCase();
  const bracketedCompetition = BRACKETED_COMPETITION_PATTERN.exec(text)?.[1];
  const names = text.replace(VENUE_PATTERN, '').replace(BRACKETED_COMPETITION_PATTERN, '').trim();
  const fixture = readSides(names) ?? (venueMark ? readSides(`vs ${names}`) : null);
  if (!fixture) return null;

  const competition = bracketedCompetition ?? fixture.competition;
  if (!venueMark) return { ...fixture, competition };
  return { ...fixture, competition, ownVenue: venueMark.startsWith('a') ? 'away' : 'home' };
}

function listNameWords(name: string): string[] {
  return normalizeText(name)
    .replaceAll('.', '')
    .split(/[\s-]+/)
    .filter((word) => word !== '' && !CLUB_SUFFIXES.includes(word));
}

/** Returns the value by which "Riverside F.C." and "riverside" are one side. */
export function getSideKey(name: string): string {
  return listNameWords(name).join(' ');
}

export type Side = { readonly name: string; readonly matchCount: number };

/** Returns the named sides in alphabetical order. */
export function listSides(fixtures: readonly Fixture[]): Side[] {
  const names = fixtures.flatMap(({ homeSide, awaySide }) => [homeSide, awaySide]).filter(Boolean);
  return Object.values(groupBy(names, (name) => `side:${getSideKey(name)}`))
    .map((spellings) => ({ name: spellings[0] ?? '', matchCount: spellings.length }))
    .sort((left, right) => compareText(left.name, right.name));
}

function isNamePrefix(prefix: string, name: string): boolean {
  return `${getSideKey(name)} `.startsWith(`${getSideKey(prefix)} `);
}

/** Returns the side that is the user's team, or null when the file does not tell. */
export function guessOwnSide(fixtures: readonly Fixture[], teamName: string): string | null {
  const pairedFixtures = fixtures.filter(({ homeSide, awaySide }) => homeSide && awaySide);
  const sides = listSides(pairedFixtures);
  const topMatchCount = maxBy(sides, (side) => side.matchCount)?.matchCount ?? 0;
  const candidateLists = [
    sides.filter(({ name }) => getSideKey(name) === getSideKey(teamName)),
    sides.filter(({ name }) => isNamePrefix(name, teamName) || isNamePrefix(teamName, name)),
    sides.filter(
      ({ matchCount }) => matchCount === topMatchCount && matchCount > pairedFixtures.length / 2,
    ),
  ];
  return candidateLists.find((candidates) => candidates.length === 1)?.[0]?.name ?? null;
}
