import { launchTestStore } from '../../../dev/testing/createTestStore';
import { ScoredMatch } from '../../../dev/testing/ScoredMatch';
import { flushRecords } from '../../records/writeRecords';
import {
  adjustClock,
  endMatch,
  endPeriod,
  pauseClock,
  reopenMatch,
  resumeClock,
  revertPeriodChange,
  startNextPeriod,
} from '../clockActions';
import { undoLastEvent } from '../eventActions';

let match;
const runAction = (action, ...parameters) => action(match.store, match.id, ...parameters);

function playPeriod(minutes, seconds = 0) {
  match.advanceTime(minutes, seconds);
  runAction(endPeriod);
  match.advanceTime(15);
  runAction(startNextPeriod);
}

beforeEach(async () => {
  match = await ScoredMatch.kickOff();
});

describe('the clock', () => {
  it('starts the second half at 45:00 after a first half of 45:26', () => {
    playPeriod(45, 26);
    expect(match.clockText).toBe('45:00');
  });

  it('shows an event at 45:20 of the first half as 45+1′', () => {
    match.advanceTime(45, 20);
    match.recordEvent('tackle', 4);
    expect(match.describeTimeline()).toContain('45+1′ Tackle Nguyen');
  });

  it('shows a card while paused at 23:10 as 24′', () => {
    match.advanceTime(23, 10);
    runAction(pauseClock);
    match.advanceTime(5);
    match.recordEvent('yellowCard', 4);
    expect(match.describeTimeline()).toContain('24′ Yellow card Nguyen');
  });

  it('excludes a pause from the reading', () => {
    match.advanceTime(10);
    runAction(pauseClock);
    match.advanceTime(5);
    runAction(resumeClock);
    match.advanceTime(1);
    expect(match.clockText).toBe('11:00');
  });

  it('is 10 minutes on after the app was killed for 10 minutes', async () => {
    match.advanceTime(3);
    await flushRecords(match.store);
    match.advanceTime(10);
    const relaunched = await ScoredMatch.open(await launchTestStore(match.store.services));
    expect(relaunched.clockText).toBe('13:00');
  });

  it('runs on from a correction', () => {
    match.advanceTime(2);
    runAction(adjustClock, 7 * 60);
    match.advanceTime(1);
    expect(match.clockText).toBe('8:00');
  });

  it('runs on from a correction after the wall time jumped back', () => {
    match.advanceTime(-60);
    runAction(adjustClock, 7 * 60);
    match.advanceTime(1);
    expect(match.clockText).toBe('8:00');
  });

  it('keeps substitutions in order when it is set back', () => {
    match.advanceTime(28);
    match.substitutePlayer(7, 12);
    runAction(adjustClock, 25 * 60);
    match.advanceTime(1);
    match.substitutePlayer(12, 7);
    expect(match.getStatistics(12).secondsPlayed).toBe(60);
  });

  it('restores the times of events when a mistyped correction is corrected', () => {
    match.advanceTime(20);
    match.recordEvent('goal', 9);
    runAction(adjustClock, 2 * 60);
    runAction(adjustClock, 22 * 60);
    expect(match.describeTimeline()).toContain('21′ Goal Álvarez');
  });

  it('starts the second half of extra time at 105:00', () => {
    [46, 48, 16].forEach((minutes) => playPeriod(minutes));
    expect(match.clockText).toBe('105:00');
  });

  it('credits no time after the given end of a period', () => {
    match.advanceTime(70);
    match.recordEvent('tackle', 4);
    runAction(endPeriod, 45 * 60);
    expect(match.getStatistics(4).secondsPlayed).toBe(45 * 60);
  });
});

describe('revertPeriodChange', () => {
  it('lets the clock run on after an accidental end', () => {
    match.advanceTime(20);
    runAction(endPeriod);
    match.advanceTime(0, 15);
    runAction(revertPeriodChange);
    expect(match.clockText).toBe('20:15');
  });

  it('pauses at the end reading after a long break', () => {
    match.advanceTime(20);
    runAction(endPeriod);
    match.advanceTime(600);
    runAction(revertPeriodChange);
    expect(match.live.clock).toMatchObject({ phase: 'paused', elapsedSeconds: 20 * 60 });
  });

  it('makes a match without events scheduled again', () => {
    runAction(revertPeriodChange);
    expect(match.live.status).toBe('scheduled');
  });

  it('keeps a period that has an event', () => {
    match.recordEvent('tackle', 4);
    runAction(revertPeriodChange);
    expect(match.live.clock.phase).toBe('running');
  });
});

describe('a final match', () => {
  beforeEach(() => {
    match.advanceTime(30);
    match.recordEvent('goal', 9);
    runAction(endMatch);
  });

  it('has a summary with the final score and the minutes', () => {
    expect(match.store.getState().matchSummaries.get(match.id)).toMatchObject({
      status: 'final',
      goalsFor: 1,
      hasMinutes: true,
      statisticsByPlayerId: { 'u16-9': { secondsPlayed: 1800, goalCount: 1 } },
    });
  });

  it('refuses an event', () => {
    expect(() => match.recordEvent('goal', 9)).toThrow(/is final/);
  });

  it('refuses an undo', () => {
    expect(() => runAction(undoLastEvent)).toThrow(/is final/);
  });

  it('takes an event once reopened', () => {
    runAction(reopenMatch);
    match.recordEvent('goal', 9);
    expect(match.live.statistics.goalsFor).toBe(2);
  });

  it('is final again when it is reopened and ended within one millisecond', () => {
    runAction(reopenMatch);
    runAction(endMatch);
    expect(match.live.status).toBe('final');
  });
});
