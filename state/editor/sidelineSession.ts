import { compact } from 'es-toolkit/array';

import { PITCH_COLORS } from '../../constants/theme';
import { parseBoardOrEmpty, serializeBoard } from '../../domain/board/boardCodec';
import { buildSidelineBoard } from '../../domain/board/buildSidelineBoard';
import { pickOpponentColor } from '../../domain/board/pickOpponentColor';
import { resolveFormation } from '../../domain/lineups/lineupFormation';
import type { AppStore } from '../AppState';
import { selectTactic } from '../library/tacticSelectors';
import { createEditorSession, type EditorSession } from './editorSession';

export type SidelineLineup = {
  readonly teamId: string;
  readonly matchId: string;
  readonly playerIds: readonly string[];
  readonly goalkeeperId: string | null;
};

/** Opens a board of the players on the pitch. Its edits stay in memory. */
export function openSidelineSession(
  store: AppStore,
  { teamId, matchId, playerIds, goalkeeperId }: SidelineLineup,
): EditorSession {
  const state = store.getState();
  const match = state.records.matches.get(matchId);
  const formation = resolveFormation(
    match ?? { formationTacticId: null, playersPerSide: playerIds.length },
    selectTactic(state, match?.formationTacticId ?? null),
  );
  const board = buildSidelineBoard({
    players: compact(playerIds.map((id) => state.records.players.get(id))),
    goalkeeperId,
    formationBoard: parseBoardOrEmpty(formation.board),
    positionIdByPlayerId: match && !formation.isFallback ? match.positionIdByPlayerId : {},
  });
  const homeColor = state.records.teams.get(teamId)?.kitColor ?? PITCH_COLORS.home;
  return createEditorSession({
    name: store.i18n.t('editor.sideline.title'),
    type: 'matchTactic',
    tags: [],
    notes: '',
    pitch: formation.pitch,
    markings: formation.markings,
    homeColor,
    awayColor: pickOpponentColor(homeColor),
    board: serializeBoard(board),
  });
}
