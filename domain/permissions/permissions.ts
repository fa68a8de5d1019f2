import {
  COLLECTIONS,
  type CollectionName,
  type MatchStat,
  type SyncedRecord,
} from '../../schemas/collections';
import type { Member } from '../../schemas/account';

/** The part of a member that decides access. firestore.rules enforces the same decisions. */
export type Actor = Pick<Member, 'userId' | 'role' | 'teamIds'>;

export function isStaff(actor: Actor): boolean {
  return actor.role !== 'scorer';
}

export function canAccessTeam(actor: Actor, teamId: string): boolean {
  return actor.role === 'admin' || actor.teamIds.includes(teamId);
}

export function canManageTeam(actor: Actor, teamId: string): boolean {
  return isStaff(actor) && canAccessTeam(actor, teamId);
}

function canScorerWriteStat(actor: Actor, stat: MatchStat, isNew: boolean): boolean {
  const forbiddenType = isNew ? 'matchReopen' : 'matchEnd';
  return (
    canAccessTeam(actor, stat.teamId) &&
    stat.createdBy === actor.userId &&
    stat.type !== forbiddenType
  );
}

export function canWriteRecord(
  actor: Actor,
  collection: CollectionName,
  record: SyncedRecord,
  isNew = false,
): boolean {
  if (!isStaff(actor)) {
    return collection === 'stats' && canScorerWriteStat(actor, record as MatchStat, isNew);
  }
  if (collection === 'teams' && isNew) return true;
  if (COLLECTIONS[collection].ownership === 'creator' && record.ownerId !== actor.userId)
    return false;
  const teamId = 'teamId' in record ? record.teamId : null;
  return teamId === null || canAccessTeam(actor, teamId);
}
