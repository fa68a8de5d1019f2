import type { Board } from '../../schemas/board';
import { assignPlayers, labelPlayers, type SquadPlayer } from './assignPlayers';
import { getFrame, listPlayerPositions } from './boardQueries';
import { createFormationBoard, getDefaultFormation } from './formations';
import { removeObjects } from './objectEdits';

type SidelineOptions = {
  /** The players who are on the pitch. */
  readonly players: readonly SquadPlayer[];
  readonly goalkeeperId: string | null;
  /** The match's formation, and the position on it of each starter. */
  readonly formationBoard: Board;
  readonly positionIdByPlayerId: Readonly<Record<string, string>>;
};

/** Starters keep their line-up positions, substitutes take the vacated ones, and the rest go. */
export function buildSidelineBoard(options: SidelineOptions): Board {
  const { players, goalkeeperId, formationBoard, positionIdByPlayerId } = options;
  const isFormationUsable = listPlayerPositions(formationBoard).length >= players.length;
  const board = isFormationUsable
    ? { ...formationBoard, frames: [{ ...getFrame(formationBoard, 0), movements: {} }] }
    : createFormationBoard(getDefaultFormation(players.length));
  const positions = listPlayerPositions(board);

  const fixed: Record<string, SquadPlayer> = {};
  const goalkeeper = players.find(({ id }) => id === goalkeeperId);
  const goalPosition = positions.find(({ isGoalkeeper }) => isGoalkeeper);
  if (goalkeeper && goalPosition) fixed[goalPosition.id] = goalkeeper;
  for (const player of players) {
    const position = positions.find(({ id }) => id === positionIdByPlayerId[player.id]);
    if (position && !Object.values(fixed).includes(player)) fixed[position.id] ??= player;
  }
  const assigned = assignPlayers(positions, players, fixed);
  const vacantIds = positions.map(({ id }) => id).filter((id) => !assigned[id]);
  return removeObjects(labelPlayers(board, assigned), 0, vacantIds);
}
