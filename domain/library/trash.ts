import { millisecondsInDay } from 'date-fns/constants';

import { TRASH_RETENTION_DAYS } from '../../constants/limits';
import type { Tactic } from '../../schemas/collections';

export type TrashItem = { readonly tactic: Tactic; readonly remainingDayCount: number };

/** Omits tactics deleted TRASH_RETENTION_DAYS or more before `now`, whose purge is due. */
export function listTrashItems(deletedTactics: readonly Tactic[], now: number): TrashItem[] {
  return deletedTactics
    .map((tactic) => {
      const ageMs = Math.max(0, now - (tactic.deletedAt ?? now));
      const remainingDayCount = TRASH_RETENTION_DAYS - Math.floor(ageMs / millisecondsInDay);
      return { tactic, remainingDayCount };
    })
    .filter(({ remainingDayCount }) => remainingDayCount > 0);
}
