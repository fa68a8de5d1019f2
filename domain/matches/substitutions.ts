import { zip } from 'es-toolkit/array';

import type { MatchStat } from '../../schemas/collections';

export type Substitution = Pick<MatchStat, 'playerId' | 'incomingPlayerId'>;

/** Pairs the ids by index. A surplus player goes off or comes on alone. */
export function pairSubstitutions(
  outgoingIds: readonly string[],
  incomingIds: readonly string[],
): Substitution[] {
  return zip(outgoingIds, incomingIds).map(([playerId, incomingPlayerId]) => ({
    playerId: playerId ?? null,
    incomingPlayerId: incomingPlayerId ?? null,
  }));
}
