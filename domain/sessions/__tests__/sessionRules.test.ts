import {
  addMinute,
  formatCountdown,
  getRemainingSeconds,
  isRunExpired,
  startBlock,
  togglePause,
} from '../sessionRun';
import { computeBlockTimes } from '../sessionTimeline';

const MINUTE_MS = 60_000;
const run = startBlock('session', { id: 'block', minutes: 10 }, 0);

it('starts each block where the previous one ends', () => {
  const blocks = computeBlockTimes([{ minutes: 15 }, { minutes: 25 }, { minutes: 5 }]);
  expect(blocks.map((block) => block.startMinute)).toEqual([0, 15, 40]);
});

it('does not count the time of a pause', () => {
  const resumedRun = togglePause(togglePause(run, MINUTE_MS), 30 * MINUTE_MS);
  expect(getRemainingSeconds(resumedRun, 31 * MINUTE_MS)).toBe(8 * 60);
});

it('gives a block that has run over a whole extra minute', () => {
  expect(getRemainingSeconds(addMinute(run, 14 * MINUTE_MS), 14 * MINUTE_MS)).toBe(60);
});

it('adds no time when the clock is set back', () => {
  expect(getRemainingSeconds(run, -60 * MINUTE_MS)).toBe(10 * 60);
});

it.each([
  [55, false],
  [56, true],
])('decides %i minutes after the start that expiry is %s', (minutes, isExpired) => {
  expect(isRunExpired(run, minutes * MINUTE_MS)).toBe(isExpired);
});

it.each([
  [725, '12:05'],
  [0, '0:00'],
  [-30, '+0:30'],
])('formats %i remaining seconds as %s', (remainingSeconds, expectedText) => {
  expect(formatCountdown(remainingSeconds)).toBe(expectedText);
});
