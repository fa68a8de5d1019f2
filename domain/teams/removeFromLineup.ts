import { omit } from 'es-toolkit/object';

import type { Match } from '../../schemas/collections';

type Selection = Pick<Match, 'lineup' | 'bench' | 'goalkeeperId' | 'positionIdByPlayerId'>;

export function removeFromLineup(match: Selection, playerId: string): Selection {
  return {
    lineup: match.lineup.filter((id) => id !== playerId),
    bench: match.bench.filter((id) => id !== playerId),
    goalkeeperId: match.goalkeeperId === playerId ? null : match.goalkeeperId,
    positionIdByPlayerId: omit(match.positionIdByPlayerId, [playerId]),
  };
}
