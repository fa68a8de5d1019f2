import type { Board, Point } from '../../schemas/board';
import type { PitchMarkings } from '../../schemas/library';
import { createEmptyBoard } from './boardCodec';
import { listPlayerPositions } from './boardQueries';
import { editBoard, insertObject, removePositions, updatePosition } from './editBoard';
import { addObject, findFreeNumber } from './objectEdits';

export type Side = 'home' | 'away';

export type Formation = {
  /** For example "4-3-3". Unique among FORMATIONS. */
  readonly name: string;
  /** Includes the goalkeeper. */
  readonly playerCount: number;
  /** Outfield shirt numbers, from defence to attack and from left to right. */
  readonly lines: readonly (readonly number[])[];
};

function createFormation(...lines: (readonly number[])[]): Formation {
  return {
    name: lines.map((line) => line.length).join('-'),
    playerCount: lines.flat().length + 1,
    lines,
  };
}

/** The first formation of each playerCount, from 3 to 11, is the most common one. */
export const FORMATIONS: readonly Formation[] = [
  createFormation([3, 5, 4, 2], [8, 6, 10], [11, 9, 7]),
  createFormation([3, 5, 4, 2], [11, 8, 6, 7], [10, 9]),
  createFormation([3, 5, 4, 2], [8, 6], [11, 10, 7], [9]),
  createFormation([3, 5, 4, 2], [6], [11, 8, 10, 7], [9]),
  createFormation([3, 5, 4, 2], [8, 6, 7], [10], [11, 9]),
  createFormation([5, 4, 6], [3, 8, 10, 7, 2], [11, 9]),
  createFormation([5, 4, 6], [3, 10, 8, 2], [11, 9, 7]),
  createFormation([3, 5, 4, 6, 2], [10, 8, 7], [11, 9]),
  createFormation([3, 5, 4, 2], [11, 8, 6, 7], [9]),
  createFormation([3, 4, 2], [11, 8, 7], [10, 9]),
  createFormation([3, 4, 2], [8, 6], [11, 9, 7]),
  createFormation([5, 4], [11, 8, 6, 7], [10, 9]),
  createFormation([3, 4, 2], [11, 8, 6, 7], [9]),
  createFormation([3, 4, 2], [11, 8, 7], [9]),
  createFormation([3, 2], [11, 8, 7], [9]),
  createFormation([3, 4, 2], [10, 8], [9]),
  createFormation([3, 4, 2], [8], [10, 9]),
  createFormation([3, 2], [8], [11, 9, 7]),
  createFormation([3, 2], [10, 8], [9]),
  createFormation([4], [11, 7], [9]),
  createFormation([3, 2], [10, 9]),
  createFormation([3, 2], [8], [9]),
  createFormation([3, 2], [9]),
  createFormation([4], [9]),
];

/** Returns the most common formation of playerCount players; the smallest one below 3. */
export function getDefaultFormation(playerCount: number): Formation {
  const formation =
    FORMATIONS.find((candidate) => candidate.playerCount <= playerCount) ?? FORMATIONS.at(-1);
  if (!formation) throw new Error('FORMATIONS is empty');
  return formation;
}

export function getMarkingsForPlayerCount(playerCount: number): PitchMarkings {
  if (playerCount > 9) return '11v11';
  if (playerCount > 7) return '9v9';
  return playerCount > 5 ? '7v7' : '5v5';
}

/** y of the home side's first and last outfield line. */
const LINE_RANGES = { ownHalf: [0.83, 0.56], wholePitch: [0.75, 0.25] } as const;
const GOALKEEPER_Y = 0.945;
/** Distance in x between neighbours, by the number of players in the line. */
const LINE_SPACINGS = [0, 0, 0.32, 0.3, 0.245, 0.195];
/** A slot this near to an opponent, in x and y, shifts toward its own goal. */
const CLEARANCE = { x: 0.08, y: 0.055 };

type Slot = Point & { readonly number: number };

/** The goalkeeper is first. Home defends the bottom goal, and away the top. */
function listSlots({ lines }: Formation, side: Side, extent: keyof typeof LINE_RANGES): Slot[] {
  const [firstY, lastY] = LINE_RANGES[extent];
  const outfieldSlots = lines.flatMap((line, lineIndex) =>
    line.map((number, index) => ({
      number,
      x: 0.5 + (index - (line.length - 1) / 2) * (LINE_SPACINGS[line.length] ?? 0),
      y: firstY + ((lastY - firstY) * lineIndex) / (lines.length - 1),
    })),
  );
  return [{ number: 1, x: 0.5, y: GOALKEEPER_Y }, ...outfieldSlots].map((slot) =>
    side === 'home' ? slot : { ...slot, x: 1 - slot.x, y: 1 - slot.y },
  );
}

function avoidOpponents(slot: Slot, side: Side, opponents: readonly Point[]): Slot {
  const opponent = opponents.find(
    ({ x, y }) => Math.abs(x - slot.x) < CLEARANCE.x && Math.abs(y - slot.y) < CLEARANCE.y,
  );
  if (!opponent) return slot;
  return { ...slot, y: opponent.y + (side === 'home' ? CLEARANCE.y : -CLEARANCE.y) };
}

function arrangeSide(board: Board, frameIndex: number, side: Side, slots: readonly Slot[]): Board {
  const players = listPlayerPositions(board, side, frameIndex);
  const goalkeeper = players.find(({ isGoalkeeper }) => isGoalkeeper);
  const outfieldPlayers = players.filter(({ isGoalkeeper }) => !isGoalkeeper);
  const slotPlayers = [goalkeeper, ...outfieldPlayers].slice(0, slots.length);
  // Named players, and those seen on an earlier frame, keep their numbers.
  const keepsNumbers = frameIndex > 0 || players.some(({ label }) => label !== '');
  const surplusIds = players.filter((player) => !slotPlayers.includes(player)).map(({ id }) => id);
  const trimmedBoard = editBoard(board, (draft) => {
    for (const id of surplusIds) removePositions(draft, frameIndex, id);
  });
  return editBoard(trimmedBoard, (draft) => {
    slots.forEach(({ number, ...point }, slotIndex) => {
      const isGoalkeeper = slotIndex === 0;
      const object = draft.objects.find(({ id }) => id === slotPlayers[slotIndex]?.id);
      if (object?.kind === 'player') {
        updatePosition(draft, frameIndex, object.id, point);
        if (!keepsNumbers) object.number = number;
        return;
      }
      const isNumberTaken = keepsNumbers && players.length > 0;
      const player = {
        kind: 'player',
        team: side,
        number: isNumberTaken ? findFreeNumber(draft.objects, side, isGoalkeeper) : number,
        ...(isGoalkeeper && { isGoalkeeper }),
      } as const;
      insertObject(draft, frameIndex, player, { ...point, rotation: 0 });
    });
  });
}

/**
 * Arranges the side's existing players, and adds or removes players to fit. 'both' lines the sides
 * up for a kick-off, with a ball.
 */
export function applyFormation(
  board: Board,
  frameIndex: number,
  formation: Formation,
  side: Side | 'both',
): Board {
  if (side === 'both') {
    const homeBoard = arrangeSide(
      board,
      frameIndex,
      'home',
      listSlots(formation, 'home', 'ownHalf'),
    );
    const result = arrangeSide(
      homeBoard,
      frameIndex,
      'away',
      listSlots(formation, 'away', 'ownHalf'),
    );
    const hasBall = result.objects.some(({ kind }) => kind === 'ball');
    return hasBall ? result : addObject(result, frameIndex, { kind: 'ball' }, { x: 0.5, y: 0.5 });
  }
  const opponents = listPlayerPositions(board, side === 'home' ? 'away' : 'home', frameIndex);
  const isOpponentInOwnHalf =
    opponents.length > 0 && opponents.every(({ y }) => (side === 'home' ? y < 0.5 : y > 0.5));
  const slots = listSlots(formation, side, isOpponentInOwnHalf ? 'ownHalf' : 'wholePitch');
  const clearedSlots = slots.map((slot) => avoidOpponents(slot, side, opponents));
  return arrangeSide(board, frameIndex, side, clearedSlots);
}

/** Returns a one-frame board with the home side spread over a full pitch. */
export function createFormationBoard(formation: Formation): Board {
  return applyFormation(createEmptyBoard(), 0, formation, 'home');
}
