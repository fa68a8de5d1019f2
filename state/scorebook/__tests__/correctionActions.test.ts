import { ScoredMatch } from '../../../dev/testing/ScoredMatch';
import { createEventFormSchema, getEventFormValues } from '../../../domain/matches/eventForm';
import { getMatchResult } from '../../../domain/matches/getMatchResult';
import { getPeriodDurations } from '../../../domain/matches/liveMatch';
import { getStarters } from '../../../domain/matches/matchLog';
import { assignPlayer } from '../../../domain/matches/starters';
import { adjustClock, endMatch, endPeriod, reopenMatch, startNextPeriod } from '../clockActions';
import {
  addMissedEvent,
  correctEvent,
  correctPeriodEnd,
  correctStarters,
  removeEvent,
} from '../correctionActions';
import { enterResult } from '../enterResult';

let match;
const runAction = (action, ...parameters) => action(match.store, match.id, ...parameters);

function parseForm(values, stat = null) {
  const periodDurations = getPeriodDurations(match.live, match.elapsedSeconds);
  const context = { format: match.record, periodDurations, stat };
  return createEventFormSchema(context).safeParse({ ...getEventFormValues(context), ...values });
}

describe('corrections at 93:10, after a first half of 47:00', () => {
  let firstHalfEnd;

  beforeEach(async () => {
    match = await ScoredMatch.kickOff();
    match.advanceTime(47);
    runAction(endPeriod);
    firstHalfEnd = match.live.stats.at(-1);
    match.substitutePlayer(7, 12);
    runAction(startNextPeriod);
    match.advanceTime(48, 10);
  });

  it.each([
    [1, null, '1′'],
    [45, 2, '45+2′'],
    [46, null, '46′'],
    [90, 3, '90+3′'],
    [93, null, '90+3′'],
    [null, null, '–'],
  ])('adds a goal typed as minute %p plus %p at %s', (minute, addedMinutes, expectedMinute) => {
    runAction(addMissedEvent, parseForm({ playerId: 'u16-9', minute, addedMinutes }).data);
    expect(match.describeTimeline()).toContain(`${expectedMinute} Goal Álvarez`);
  });

  it.each([
    [{ minute: 95 }, 'minute'],
    [{ minute: 45, addedMinutes: 5 }, 'minute'],
    [{ minute: 30, addedMinutes: 1 }, 'minute'],
    [{ type: 'redCard', playerId: 'u16-4' }, 'minute'],
    [{ type: 'tackle', minute: 5 }, 'playerId'],
    [{ playerId: 'u16-9', assistPlayerId: 'u16-9' }, 'assistPlayerId'],
    [
      { type: 'substitution', minute: 5, playerId: 'u16-9', incomingPlayerId: 'u16-9' },
      'incomingPlayerId',
    ],
  ])('refuses %j at the field %s', (values, fieldName) => {
    expect(parseForm(values).error.issues.map(({ path }) => path)).toEqual([[fieldName]]);
  });

  it('keeps the seconds of an event whose minute is unchanged', () => {
    const goal = match.recordEvent('goal');
    expect(parseForm({ playerId: 'u16-9' }, goal).data.elapsedSeconds).toBe(goal.elapsedSeconds);
  });

  it('clears the scorer of a goal that becomes an own goal', () => {
    const goal = match.recordEvent('goal', 9);
    correctEvent(match.store, goal, parseForm({ isOwnGoal: true }, goal).data);
    expect(match.getStatistics(9).goalCount).toBe(0);
  });

  it('keeps an assist that was added while the form was open', () => {
    const goal = match.recordEvent('goal', 9);
    correctEvent(match.store, goal, { assistPlayerId: 'u16-8' });
    correctEvent(match.store, goal, parseForm({ playerId: 'u16-7' }, goal).data);
    expect(match.describeTimeline()).toContain('90+4′ Goal Moreau, assist Ito');
  });

  it('refuses to correct an event that was removed while the form was open', () => {
    const goal = match.recordEvent('goal');
    removeEvent(match.store, goal);
    expect(() => correctEvent(match.store, goal, { playerId: 'u16-7' })).toThrow(/is deleted/);
  });

  it('moves an event past an earlier clock correction', () => {
    const goal = match.recordEvent('goal', 9);
    runAction(adjustClock, 10 * 60);
    match.advanceTime(20);
    correctEvent(match.store, goal, parseForm({ minute: 70, addedMinutes: null }, goal).data);
    expect(match.describeTimeline()).toContain('70′ Goal Álvarez');
  });

  it('gives a missed substitution its minutes', () => {
    const values = {
      type: 'substitution',
      minute: 81,
      playerId: 'u16-9',
      incomingPlayerId: 'u16-15',
    };
    runAction(addMissedEvent, parseForm(values).data);
    runAction(endMatch);
    expect(match.getStatistics(15).secondsPlayed).toBe(13 * 60 + 10);
  });

  it.each([45, 50])('keeps a half-time substitution at a half-time moved to %i:00', (minutes) => {
    correctPeriodEnd(match.store, firstHalfEnd, minutes * 60);
    expect(match.getStatistics(7).secondsPlayed).toBe(minutes * 60);
  });

  it('moves the minutes to the corrected starter', () => {
    const starters = assignPlayer(getStarters(match.live.stats), 'u16-4', 'bench');
    runAction(correctStarters, assignPlayer(starters, 'u16-16', 'lineup'));
    const seconds = [4, 16].map((number) => match.getStatistics(number).secondsPlayed);
    expect(seconds).toEqual([0, 47 * 60]);
  });
});

describe('enterResult', () => {
  const goal = { playerId: 'u16-9', assistPlayerId: 'u16-7', isOwnGoal: false };
  const result = { goals: [goal], goalsAgainst: 1, shootout: { goalsFor: 3, goalsAgainst: 0 } };

  beforeEach(async () => {
    match = await ScoredMatch.open();
    runAction(enterResult, result);
  });

  it('makes the match final with its starters and no minutes', () => {
    expect(match.store.getState().matchSummaries.get(match.id)).toMatchObject({
      status: 'final',
      hasMinutes: false,
      starterIds: match.record.lineup,
    });
  });

  it('stores the result as entered', () => {
    expect(getMatchResult(match.live.stats)).toEqual(result);
  });

  it('shows a dash for the minute', () => {
    expect(match.describeTimeline()).toContain('– Goal Álvarez, assist Moreau');
  });

  it('charges the goalkeeper with no goal, because saves were not recorded', () => {
    expect(match.getStatistics(1).concededGoalCount).toBe(0);
  });

  it('replaces the previous result of a reopened match', () => {
    const correctedResult = { goals: [goal, goal], goalsAgainst: 0, shootout: null };
    runAction(reopenMatch);
    runAction(enterResult, correctedResult);
    expect(getMatchResult(match.live.stats)).toEqual(correctedResult);
  });

  it('refuses a match that was scored live', async () => {
    match = await ScoredMatch.kickOff();
    expect(() => runAction(enterResult, result)).toThrow(/timed stats/);
  });
});
