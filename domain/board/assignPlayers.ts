import { minBy } from 'es-toolkit/array';

import { MAX_OBJECT_LABEL_LENGTH, type Board } from '../../schemas/board';
import type { Player } from '../../schemas/collections';
import { isGoalkeeperPosition } from '../teams/isGoalkeeperPosition';
import { getShortName } from '../teams/playerNames';
import { shortenText } from '../text/shortenText';
import { listPlayerPositions, type PlayerPosition } from './boardQueries';
import type { Side } from './formations';
import { labelObjects } from './objectEdits';

export type SquadPlayer = Pick<Player, 'id' | 'firstName' | 'lastName' | 'number' | 'position'>;
/** By the id of the board object that the player fills. */
export type PlayersByPositionId = Readonly<Record<string, SquadPlayer>>;

/** Depth runs from 0 (defence) to 1 (attack). The first matching pattern applies. */
const DEPTH_PATTERNS = [
  { pattern: /mid|^(m|mf|[lrc]?[da]?m)\b/i, depth: 0.5 },
  { pattern: /def|back|sweeper|^(d|df|[lrcf]w?b)\b/i, depth: 0 },
  { pattern: /for|strik|wing|attack|^(f|fw|st|cf|[lr]w)\b/i, depth: 1 },
];

function isGoalkeeper({ position, number }: SquadPlayer): boolean {
  return position === '' ? number === 1 : isGoalkeeperPosition(position);
}

/** The lower the result, the better the player suits the position. */
function measureMismatch(player: SquadPlayer, slot: PlayerPosition, slotDepth: number): number {
  if (slot.isGoalkeeper !== isGoalkeeper(player)) return 2;
  const depth = DEPTH_PATTERNS.find(({ pattern }) => pattern.test(player.position))?.depth;
  return slot.isGoalkeeper || depth === undefined ? 0.4 : Math.abs(depth - slotDepth);
}

/**
 * Fills the positions that `fixed` leaves open: first with the player who wears the position's
 * number, then by playing position. `positions` is in the order of listPlayerPositions.
 */
export function assignPlayers(
  positions: readonly PlayerPosition[],
  squad: readonly SquadPlayer[],
  fixed: PlayersByPositionId = {},
): PlayersByPositionId {
  const assigned = { ...fixed };
  const listFreePlayers = (): SquadPlayer[] =>
    squad.filter((player) => !Object.values(assigned).includes(player));
  for (const slot of positions) {
    const player = listFreePlayers().find(
      (candidate) =>
        candidate.number === slot.number && isGoalkeeper(candidate) === slot.isGoalkeeper,
    );
    if (player) assigned[slot.id] ??= player;
  }
  const outfieldYValues = positions.filter((slot) => !slot.isGoalkeeper).map(({ y }) => y);
  const [firstY = 0] = outfieldYValues;
  const extent = (outfieldYValues.at(-1) ?? 0) - firstY || 1;
  for (const slot of positions) {
    const depth = (slot.y - firstY) / extent;
    const player = minBy(listFreePlayers(), (candidate) => measureMismatch(candidate, slot, depth));
    if (player) assigned[slot.id] ??= player;
  }
  return assigned;
}

export function labelPlayers(board: Board, playersByPositionId: PlayersByPositionId): Board {
  const labels = Object.entries(playersByPositionId).map(([id, player]) => {
    const label = shortenText(getShortName(player), MAX_OBJECT_LABEL_LENGTH);
    return [id, { label, number: player.number }] as const;
  });
  return labelObjects(board, Object.fromEntries(labels));
}

/** Gives the side's players the names and shirt numbers of `squad`. */
export function fillWithSquad(
  board: Board,
  frameIndex: number,
  side: Side,
  squad: readonly SquadPlayer[],
): Board {
  return labelPlayers(board, assignPlayers(listPlayerPositions(board, side, frameIndex), squad));
}
