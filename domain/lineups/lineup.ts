import type { FieldsOf, Player } from '../../schemas/collections';
import { parseBoardOrEmpty } from '../board/boardCodec';
import { listPlayerPositions, type PlayerPosition } from '../board/boardQueries';
import type { LineupFormation } from './lineupFormation';

type LineupFields = Pick<
  FieldsOf<'matches'>,
  'lineup' | 'positionIdByPlayerId' | 'goalkeeperId' | 'bench'
>;
export type LineupSlot = { readonly position: PlayerPosition; readonly player: Player | null };

export type Lineup = {
  /** From defence to attack. The first slot is the goalkeeper's. */
  readonly slots: readonly LineupSlot[];
  readonly bench: readonly Player[];
  readonly unselected: readonly Player[];
};

export function listStarters({ slots }: Pick<Lineup, 'slots'>): Player[] {
  return slots.flatMap((slot) => slot.player ?? []);
}

/**
 * Puts the stored starters in the formation. One without a valid position takes the next free slot,
 * and one without a slot joins the bench. Until a squad is stored, all of `squad` is on the bench.
 */
export function buildLineup(
  fields: LineupFields,
  formation: LineupFormation,
  squad: readonly Player[],
): Lineup {
  const positions = listPlayerPositions(parseBoardOrEmpty(formation.board));
  const starters = fields.lineup.flatMap((id) => squad.find((player) => player.id === id) ?? []);
  const goalkeeper = starters.find((player) => player.id === fields.goalkeeperId);
  // The surplus is cut before positioning, so that a role without access to the formation's tactic
  // gets the same starters.
  const outfieldPlayers = starters
    .filter((player) => player !== goalkeeper)
    .slice(0, positions.length - 1);
  const positionIds = formation.isFallback ? {} : fields.positionIdByPlayerId;
  const positionedPlayers = positions.map((position, index) =>
    index === 0
      ? goalkeeper
      : outfieldPlayers.find((player) => positionIds[player.id] === position.id),
  );
  const remainingPlayers = outfieldPlayers.filter((player) => !positionedPlayers.includes(player));
  const slots = positions.map((position, index) => ({
    position,
    player: positionedPlayers[index] ?? (index === 0 ? null : (remainingPlayers.shift() ?? null)),
  }));

  const selectedIds = [...fields.lineup, ...fields.bench];
  const reserves = squad.filter((player) => !slots.some((slot) => slot.player === player));
  const isSelected = (player: Player): boolean =>
    selectedIds.length === 0 ? player.archivedAt === null : selectedIds.includes(player.id);
  return {
    slots,
    bench: reserves.filter(isSelected),
    unselected: reserves.filter((player) => !isSelected(player) && player.archivedAt === null),
  };
}

export function toLineupFields(lineup: Lineup): LineupFields {
  return {
    lineup: listStarters(lineup).map((player) => player.id),
    positionIdByPlayerId: Object.fromEntries(
      lineup.slots.flatMap(({ position, player }) => (player ? [[player.id, position.id]] : [])),
    ),
    goalkeeperId: lineup.slots[0]?.player?.id ?? null,
    bench: lineup.bench.map((player) => player.id),
  };
}

/** The slot's previous player swaps with a starter, and otherwise joins the bench. Null empties it. */
export function assignSlot(lineup: Lineup, slotIndex: number, player: Player | null): Lineup {
  const previousPlayer = lineup.slots[slotIndex]?.player ?? null;
  const slots = lineup.slots.map((slot, index) => {
    if (index === slotIndex) return { ...slot, player };
    return player && slot.player === player ? { ...slot, player: previousPlayer } : slot;
  });
  const starters = listStarters({ slots });
  const isReserve = (candidate: Player): boolean => !starters.includes(candidate);
  return {
    slots,
    bench: [...lineup.bench, ...(previousPlayer ? [previousPlayer] : [])].filter(isReserve),
    unselected: lineup.unselected.filter(isReserve),
  };
}

export function setPlayerSelected(lineup: Lineup, player: Player, isSelected: boolean): Lineup {
  const updateList = (players: readonly Player[], isMember: boolean): Player[] => [
    ...players.filter((other) => other !== player),
    ...(isMember ? [player] : []),
  ];
  return {
    ...lineup,
    bench: updateList(lineup.bench, isSelected),
    unselected: updateList(lineup.unselected, !isSelected),
  };
}
