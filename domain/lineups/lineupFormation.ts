import { PITCH_COLORS } from '../../constants/theme';
import type { Match, Tactic } from '../../schemas/collections';
import { parseBoardOrEmpty, serializeBoard } from '../board/boardCodec';
import { listPlayerPositions } from '../board/boardQueries';
import {
  createFormationBoard,
  FORMATIONS,
  getDefaultFormation,
  getMarkingsForPlayerCount,
  type Formation,
} from '../board/formations';
import type { TacticDrawing } from '../board/TacticDrawing';

export type LineupFormation = TacticDrawing & {
  readonly name: string;
  /** True when the match names a tactic that is deleted, unreadable to this role or of another size. */
  readonly isFallback: boolean;
};

/** A standard formation is stored in formationTacticId under this id, and needs no library record. */
export function getStandardFormationId(formation: Formation): string {
  return `standard-${formation.name}`;
}

export function listStandardFormations(playersPerSide: number): Formation[] {
  return FORMATIONS.filter((formation) => formation.playerCount === playersPerSide);
}

export function countHomePlayers(tactic: Pick<Tactic, 'board'>): number {
  return listPlayerPositions(parseBoardOrEmpty(tactic.board)).length;
}

/**
 * `tactic` is the one that match.formationTacticId names, if it is available. A tactic drawn on a
 * part of the pitch is stretched over the full one, which has room for the players' names.
 */
export function resolveFormation(
  { formationTacticId, playersPerSide }: Pick<Match, 'formationTacticId' | 'playersPerSide'>,
  tactic: Tactic | undefined,
): LineupFormation {
  if (tactic && countHomePlayers(tactic) === playersPerSide)
    return { ...tactic, pitch: 'full', isFallback: false };
  const chosenFormation = listStandardFormations(playersPerSide).find(
    (formation) => getStandardFormationId(formation) === formationTacticId,
  );
  const formation = chosenFormation ?? getDefaultFormation(playersPerSide);
  return {
    name: formation.name,
    isFallback: formationTacticId !== null && !chosenFormation,
    board: serializeBoard(createFormationBoard(formation)),
    pitch: 'full',
    markings: getMarkingsForPlayerCount(playersPerSide),
    homeColor: PITCH_COLORS.home,
    awayColor: PITCH_COLORS.away,
  };
}
