import { difference, intersection, without } from 'es-toolkit/array';

import type { Attendance } from '../../schemas/collections';
import { listStarters, toLineupFields, type Lineup } from '../lineups/lineup';
import { listPresentPlayerIds } from '../schedule/attendance';
import { isGoalkeeperPosition } from '../teams/isGoalkeeperPosition';
import type { Starters } from './matchLog';

/** A player's attendance decides. Without one, the coach's selection does. */
function listSquadIds(lineup: Lineup, attendance: Attendance | undefined): string[] {
  const presentIds = attendance ? listPresentPlayerIds(attendance) : [];
  return [...listStarters(lineup), ...lineup.bench, ...lineup.unselected]
    .filter((player) =>
      attendance?.statusByPlayerId[player.id]
        ? presentIds.includes(player.id)
        : !lineup.unselected.includes(player),
    )
    .map((player) => player.id);
}

function pickDefaultStarters(lineup: Lineup, squadIds: readonly string[]): Omit<Starters, 'bench'> {
  const starterIds = squadIds.slice(0, lineup.slots.length);
  const goalkeeper = [...lineup.bench, ...lineup.unselected].find(
    ({ id, position }) => starterIds.includes(id) && isGoalkeeperPosition(position),
  );
  return { lineup: starterIds, goalkeeperId: goalkeeper?.id ?? null };
}

/** Proposes the present players of `lineup` or, when it has no starter, the first of its squad. */
export function proposeStarters(lineup: Lineup, attendance: Attendance | undefined): Starters {
  const squadIds = listSquadIds(lineup, attendance);
  const planned =
    listStarters(lineup).length > 0
      ? toLineupFields(lineup)
      : pickDefaultStarters(lineup, squadIds);
  const starterIds = intersection(planned.lineup, squadIds);
  return {
    lineup: starterIds,
    bench: difference(squadIds, starterIds),
    goalkeeperId: starterIds.find((id) => id === planned.goalkeeperId) ?? null,
  };
}

/** Moves playerId to the line-up, to the bench, or out of the squad. */
export function assignPlayer(
  starters: Starters,
  playerId: string,
  target: 'lineup' | 'bench' | 'absent',
): Starters {
  const update = (name: 'lineup' | 'bench'): string[] => [
    ...without(starters[name], playerId),
    ...(target === name ? [playerId] : []),
  ];
  const isGoalkeeperRemoved = starters.goalkeeperId === playerId && target !== 'lineup';
  return {
    lineup: update('lineup'),
    bench: update('bench'),
    goalkeeperId: isGoalkeeperRemoved ? null : starters.goalkeeperId,
  };
}
