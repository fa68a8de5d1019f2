import type { TFunction } from 'i18next';

import type { Tactic } from '../../schemas/collections';
import { parseBoardOrEmpty } from '../board/boardCodec';
import { countEquipment } from '../board/boardQueries';

const EQUIPMENT_KINDS = ['cone', 'ball', 'goal', 'miniGoal'] as const;

/**
 * Returns "4 cones · 1 ball", or '' when no equipment is needed. Blocks follow one another, so a
 * session needs the most that any one board uses, not the sum.
 */
export function describeEquipment(t: TFunction, tactics: readonly Pick<Tactic, 'board'>[]): string {
  const boardCounts = tactics.map(({ board }) => countEquipment(parseBoardOrEmpty(board)));
  return EQUIPMENT_KINDS.flatMap((kind) => {
    const count = Math.max(0, ...boardCounts.map((counts) => counts[kind]));
    return count > 0 ? [t(`sessions.equipment.${kind}`, { count })] : [];
  }).join(' · ');
}
