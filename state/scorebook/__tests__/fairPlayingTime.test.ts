import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { ScoredMatch } from '../../../dev/testing/ScoredMatch';
import { pairSubstitutions } from '../../../domain/matches/substitutions';
import { suggestRotation } from '../../../domain/matches/suggestRotation';
import { endPeriod, startMatch, startNextPeriod } from '../clockActions';
import { substitutePlayers } from '../eventActions';

const SETTINGS = { intervalMinutes: 5, isGoalkeeperFixed: true };

async function kickOff(playersPerSide, benchCount) {
  const match = await ScoredMatch.open();
  const ids = range(1, playersPerSide + benchCount + 1).map((number) => `u16-${number}`);
  const lineup = ids.slice(0, playersPerSide);
  startMatch(match.store, match.id, {
    lineup,
    bench: ids.slice(playersPerSide),
    goalkeeperId: ids[0],
  });
  return match;
}

function getSuggestion(match, settings = SETTINGS, unavailableIds = []) {
  return suggestRotation(match.live, match.elapsedSeconds, settings, unavailableIds);
}

function playPeriodAsSuggested(match, durationSeconds, settings) {
  for (;;) {
    const { remainingSeconds, outgoingIds, incomingIds } = getSuggestion(match, settings);
    if (match.elapsedSeconds + remainingSeconds > durationSeconds) break;
    match.advanceTime(0, remainingSeconds);
    substitutePlayers(match.store, match.id, pairSubstitutions(outgoingIds, incomingIds));
  }
  match.advanceTime(0, durationSeconds - match.elapsedSeconds);
  endPeriod(match.store, match.id);
}

it('keeps the rotating players within one interval when every suggestion is followed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 3, max: 11 }),
      fc.integer({ min: 1, max: 5 }),
      fc.record({
        intervalMinutes: fc.integer({ min: 2, max: 20 }),
        isGoalkeeperFixed: fc.boolean(),
      }),
      fc.array(fc.integer({ min: 300, max: 2900 }), { minLength: 1, maxLength: 4 }),
      async (playersPerSide, benchCount, settings, periodDurations) => {
        const match = await kickOff(playersPerSide, benchCount);
        for (const durationSeconds of periodDurations) {
          startNextPeriod(match.store, match.id);
          playPeriodAsSuggested(match, durationSeconds, settings);
        }
        const numbers = range(settings.isGoalkeeperFixed ? 2 : 1, playersPerSide + benchCount + 1);
        const seconds = numbers.map((number) => match.getStatistics(number).secondsPlayed);
        expect(Math.max(...seconds) - Math.min(...seconds)).toBeLessThanOrEqual(
          settings.intervalMinutes * 60,
        );
      },
    ),
    { seed: 20270111, numRuns: 100 },
  ));

it('never takes a fixed goalkeeper off', async () => {
  const match = await kickOff(5, 5);
  playPeriodAsSuggested(match, 45 * 60, SETTINGS);
  expect(match.getStatistics(1).secondsPlayed).toBe(45 * 60);
});

it('adapts to a change made by hand', async () => {
  const match = await kickOff(5, 2);
  match.advanceTime(3);
  match.substitutePlayer(2, 6);
  expect(getSuggestion(match)).toEqual({
    remainingSeconds: 5 * 60,
    outgoingIds: ['u16-3', 'u16-4'],
    incomingIds: ['u16-7', 'u16-2'],
  });
});

it('leaves out an unavailable substitute', async () => {
  const match = await kickOff(5, 2);
  expect(getSuggestion(match, SETTINGS, ['u16-6']).incomingIds).toEqual(['u16-7']);
});

it('leaves out a player in the sin bin', async () => {
  const match = await kickOff(5, 1);
  match.substitutePlayer(2, null);
  expect(getSuggestion(match).incomingIds).toEqual(['u16-6']);
});

it('includes a player whose substitution was recorded in two steps', async () => {
  const match = await kickOff(5, 1);
  match.substitutePlayer(2, null);
  match.substitutePlayer(null, 6);
  expect(getSuggestion(match).incomingIds).toEqual(['u16-2']);
});

it('suggests nothing without a bench', async () => {
  expect(getSuggestion(await kickOff(5, 0))).toBeNull();
});
