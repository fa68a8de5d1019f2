import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import { ScoredMatch } from '../../../dev/testing/ScoredMatch';
import { buildTimeline } from '../../../domain/matches/buildTimeline';
import { computeClock } from '../../../domain/matches/matchClock';
import { sumStatistics } from '../../../domain/matches/playerStatistics';
import { summarizeMatch } from '../../../domain/matches/summarizeMatch';
import { adjustClock, endPeriod, pauseClock, resumeClock, startNextPeriod } from '../clockActions';
import { undoLastEvent } from '../eventActions';

const PARAMETERS = { seed: 20270111, numRuns: 40 };
const EVENT_TYPES = [
  ...['goal', 'goalAgainst', 'shot', 'shotOnTarget', 'save', 'tackle', 'foul'],
  ...['yellowCard', 'redCard', 'substitution', 'goalkeeperChange', 'shootoutKick'],
];

const playerIdArbitrary = fc.constantFrom(null, ...range(1, 17).map((number) => `u16-${number}`));
const eventArbitrary = fc.record({
  type: fc.constantFrom(...EVENT_TYPES),
  playerId: playerIdArbitrary,
  assistPlayerId: playerIdArbitrary,
  incomingPlayerId: playerIdArbitrary,
  isOwnGoal: fc.boolean(),
  isScored: fc.boolean(),
});
const clockActionArbitrary = fc.constantFrom(
  adjustClock,
  pauseClock,
  resumeClock,
  endPeriod,
  startNextPeriod,
);
const stepsArbitrary = fc.array(
  fc.record({
    delaySeconds: fc.constantFrom(0, 7, 200),
    action: fc.oneof({ arbitrary: eventArbitrary, weight: 4 }, clockActionArbitrary),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

const isSentOff = (match, { playerId }) => match.live.sentOffIds.includes(playerId);

async function playSteps(steps) {
  const match = await ScoredMatch.kickOff();
  for (const { delaySeconds, action } of steps) {
    match.advanceTime(0, delaySeconds);
    if (typeof action === 'function') action(match.store, match.id, 300);
    else if (!isSentOff(match, action)) match.recordEvent(action.type, null, action);
  }
  return match;
}

function computeOutputs(stats) {
  return [summarizeMatch(stats), buildTimeline(stats), computeClock(stats)];
}

it('gives the same summary, timeline and clock for any order of the stats', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.gen(), async (steps, generate) => {
      const { stats } = (await playSteps(steps)).live;
      const shuffledStats = generate(fc.shuffledSubarray, stats, { minLength: stats.length });
      expect(computeOutputs(shuffledStats)).toEqual(computeOutputs(stats));
    }),
    PARAMETERS,
  ));

it('has team totals equal to the players’ figures plus the unattributed ones', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { stats, statistics } = (await playSteps(steps)).live;
      const summary = summarizeMatch(stats);
      const addends = [...Object.values(summary.statisticsByPlayerId), statistics.unattributed];
      expect(sumStatistics([summary.totals])).toEqual(sumStatistics(addends));
    }),
    PARAMETERS,
  ));

it('has team totals equal to the counts of the stats', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { stats, statistics } = (await playSteps(steps)).live;
      const countStats = (type) => stats.filter((stat) => stat.type === type).length;
      const goalCount = stats.filter((stat) => stat.type === 'goal' && !stat.isOwnGoal).length;
      expect(statistics.totals).toMatchObject({
        goalCount,
        shotOnTargetCount: goalCount + countStats('shotOnTarget'),
        shotCount: goalCount + countStats('shotOnTarget') + countStats('shot'),
        concededGoalCount: countStats('goalAgainst'),
        saveCount: countStats('save'),
        tackleCount: countStats('tackle'),
        foulCount: countStats('foul'),
        yellowCardCount: countStats('yellowCard'),
      });
    }),
    PARAMETERS,
  ));

it('changes nothing when an event is recorded and then undone', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, eventArbitrary, async (steps, event) => {
      const match = await playSteps(steps);
      fc.pre(!isSentOff(match, event));
      const expectedOutputs = computeOutputs(match.live.stats);
      match.recordEvent(event.type, null, event);
      undoLastEvent(match.store, match.id);
      expect(computeOutputs(match.live.stats)).toEqual(expectedOutputs);
    }),
    PARAMETERS,
  ));
