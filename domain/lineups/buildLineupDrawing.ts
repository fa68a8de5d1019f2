import { MAX_OBJECT_LABEL_LENGTH, type Board } from '../../schemas/board';
import { createEmptyBoard, serializeBoard } from '../board/boardCodec';
import { addObject } from '../board/objectEdits';
import type { TacticDrawing } from '../board/TacticDrawing';
import { getShortName } from '../teams/playerNames';
import type { Lineup } from './lineup';

/** Returns a one-frame drawing of the starters, with their numbers and names, for export. */
export function buildLineupDrawing(
  lineup: Lineup,
  formation: TacticDrawing,
  kitColor: string,
): TacticDrawing {
  const board = lineup.slots.reduce((current: Board, { position, player }, index) => {
    const object = {
      kind: 'player',
      team: 'home',
      isGoalkeeper: index === 0,
      number: player?.number ?? null,
      label: player ? getShortName(player).slice(0, MAX_OBJECT_LABEL_LENGTH) : undefined,
    } as const;
    return addObject(current, 0, object, { x: position.x, y: position.y });
  }, createEmptyBoard());
  const { pitch, markings, awayColor } = formation;
  return { board: serializeBoard(board), pitch, markings, homeColor: kitColor, awayColor };
}
