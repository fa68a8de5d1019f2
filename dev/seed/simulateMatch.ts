import { range } from 'es-toolkit/math';

import type { Match } from '../../schemas/collections';
import type { StatType } from '../../schemas/stats';
import type { StatDraft } from '../../state/scorebook/writeStats';

export type SimulatedStat = StatDraft & {
  readonly period: number;
  readonly elapsedSeconds: number;
};

/** Returns a Lehmer generator of numbers in [0, 1). Equal seeds give equal sequences. */
function createRandomGenerator(seed: number): () => number {
  let state = ((seed + 1) * 7_654_321) % 2_147_483_647;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Each type appears as often as its relative frequency. */
const EVENT_POOL = Object.entries({
  goal: 4,
  goalAgainst: 3,
  shot: 9,
  shotOnTarget: 6,
  save: 7,
  tackle: 18,
  foul: 8,
  yellowCard: 2,
}).flatMap(([type, weight]) => range(weight).map(() => type as StatType));
const EVENTS_PER_PERIOD = 15;

/** Invents the timed stats of `match` from its line-up, which must list defenders first. */
export function simulateMatch(match: Match, seed: number): SimulatedStat[] {
  const getRandom = createRandomGenerator(seed);
  const { lineup, goalkeeperId } = match;
  const outfield = lineup.filter((playerId) => playerId !== goalkeeperId);
  const bench = [...match.bench];
  const isRolling = match.playersPerSide < 11;
  const stats: SimulatedStat[] = [];

  /** An exponent above 1 favours the start of `values`, and one below 1 the end. */
  const pickIndex = (values: readonly unknown[], exponent: number): number =>
    Math.floor(getRandom() ** exponent * values.length);
  const pickPlayer = (exponent: number): string | null =>
    outfield[pickIndex(outfield, exponent)] ?? null;

  function createEvent(): StatDraft {
    const type = EVENT_POOL[pickIndex(EVENT_POOL, 1)] ?? 'tackle';
    if (type === 'goalAgainst') return { type };
    if (type === 'save') return { type, playerId: goalkeeperId };
    if (type === 'shot' || type === 'shotOnTarget') return { type, playerId: pickPlayer(0.4) };
    if (type === 'yellowCard' && isRolling) return { type: 'foul', playerId: pickPlayer(1) };
    if (type !== 'goal') return { type, playerId: pickPlayer(1.6) };
    const [playerId, assistPlayerId] = [pickPlayer(0.3), pickPlayer(0.7)];
    return { type, playerId, assistPlayerId: assistPlayerId === playerId ? null : assistPlayerId };
  }

  function createSubstitution(): StatDraft {
    const index = pickIndex(outfield, isRolling ? 1 : 0.6);
    const [incomingPlayerId = null] = bench.splice(pickIndex(bench, 2), 1);
    const playerId = outfield[index] ?? null;
    if (incomingPlayerId) outfield[index] = incomingPlayerId;
    if (isRolling && playerId) bench.push(playerId);
    return { type: 'substitution', playerId, incomingPlayerId };
  }

  for (const period of range(1, match.periodCount + 1)) {
    const duration = match.periodMinutes * 60 + Math.floor(getRandom() * (isRolling ? 50 : 200));
    const starters = period === 1 ? { lineup, bench: match.bench, goalkeeperId } : {};
    stats.push({ type: 'periodStart', period, elapsedSeconds: 0, ...starters });
    for (const index of range(EVENTS_PER_PERIOD)) {
      const elapsedSeconds = Math.floor(((index + getRandom()) / EVENTS_PER_PERIOD) * duration);
      const isChangeDue = (isRolling || period > 1) && index % 4 === 3 && bench.length > 0;
      if (isChangeDue) stats.push({ ...createSubstitution(), period, elapsedSeconds });
      const event = createEvent();
      const isSecondYellow =
        event.type === 'yellowCard' &&
        stats.some(({ type, playerId }) => type === event.type && playerId === event.playerId);
      if (!isSecondYellow) stats.push({ ...event, period, elapsedSeconds });
    }
    stats.push({ type: 'periodEnd', period, elapsedSeconds: duration });
  }
  return stats;
}
