import { fillWithSquad, type SquadPlayer } from '../../domain/board/assignPlayers';
import { serializeBoard } from '../../domain/board/boardCodec';
import {
  applyFormation,
  getMarkingsForPlayerCount,
  type Formation,
  type Side,
} from '../../domain/board/formations';
import { EMPTY_SELECTION } from '../../domain/board/gestures/hitTargets';
import { editFields, type EditorSession } from './editorSession';

/**
 * Places a formation, with the names of `squad` unless that is empty. An empty marked pitch takes
 * the markings of the formation's format.
 */
export function insertFormation(
  session: EditorSession,
  formation: Formation,
  side: Side | 'both',
  squad: readonly SquadPlayer[],
): void {
  const { board, frameIndex, fields } = session.getState();
  const arrangedBoard = applyFormation(board, frameIndex, formation, side);
  const namedBoard = fillWithSquad(
    arrangedBoard,
    frameIndex,
    side === 'both' ? 'home' : side,
    squad,
  );
  const adoptsFormat = board.objects.length === 0 && fields.markings !== 'plain';
  const markings = adoptsFormat
    ? getMarkingsForPlayerCount(formation.playerCount)
    : fields.markings;
  editFields(
    session,
    { board: serializeBoard(namedBoard), markings },
    { selection: EMPTY_SELECTION },
  );
}
