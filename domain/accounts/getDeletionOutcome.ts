import type { Member } from '../../schemas/account';

export type DeletionOutcome = 'left' | 'deleted' | 'blocked';

/**
 * Returns what deleting an account does to one of its workspaces, given the other members. The last
 * admin's workspace is deleted, unless that would delete a coach's work.
 */
export function getDeletionOutcome(colleagues: readonly Member[]): DeletionOutcome {
  if (colleagues.some(({ role }) => role === 'admin')) return 'left';
  return colleagues.some(({ role }) => role === 'coach') ? 'blocked' : 'deleted';
}
