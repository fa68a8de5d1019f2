import { difference, intersection, without } from 'es-toolkit/array';

import type { Attendance, Match, Player } from '../../schemas/collections';
import { listPresentPlayerIds } from '../schedule/attendance';
import type { Starters } from './matchLog';

type PlannedLineup = Pick<Match, 'lineup' | 'bench' | 'goalkeeperId' | 'playersPerSide'>;

const GOALKEEPER_POSITION_PATTERN = /^(gk|g|goalkeeper|goalie|keeper)$/i;

/** A player's attendance decides. Without one, the coach's squad does, or else the whole roster. */
function listSquad(
  match: PlannedLineup,
  roster: readonly Player[],
  attendance: Attendance | undefined,
): Player[] {
  const presentIds = attendance ? listPresentPlayerIds(attendance) : [];
  const plannedIds = [...match.lineup, ...match.bench];
  return roster.filter(({ id }) => {
    if (attendance?.statusByPlayerId[id]) return presentIds.includes(id);
    return match.bench.length === 0 || plannedIds.includes(id);
  });
}

/** Proposes the coach's line-up or, without one, the first players of `roster`. */
export function proposeStarters(
  match: PlannedLineup,
  roster: readonly Player[],
  attendance: Attendance | undefined,
): Starters {
  const squad = listSquad(match, roster, attendance);
  const squadIds = squad.map((player) => player.id);
  const candidateIds = match.lineup.length > 0 ? intersection(match.lineup, squadIds) : squadIds;
  const lineup = candidateIds.slice(0, match.playersPerSide);
  const starters = squad.filter(({ id }) => lineup.includes(id));
  const goalkeeper =
    starters.find(({ id }) => id === match.goalkeeperId) ??
    starters.find(({ position }) => GOALKEEPER_POSITION_PATTERN.test(position));
  return { lineup, bench: difference(squadIds, lineup), goalkeeperId: goalkeeper?.id ?? null };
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
