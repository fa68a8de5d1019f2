import type { SharedDocument } from '../../schemas/sharedDocument';
import type { ShareKind } from '../../schemas/shareSubject';
import { canAccessTeam, isStaff, type Actor } from '../permissions/permissions';

const SCORER_KINDS: readonly ShareKind[] = ['matchReport', 'schedule'];
const TEAMLESS_KINDS: readonly ShareKind[] = ['tactic', 'session'];

/** Decided by the app, by the server for a new link, and again whenever a link is opened. */
export function canShare(
  actor: Actor,
  { kind, teamIds }: Pick<SharedDocument, 'kind' | 'teamIds'>,
): boolean {
  return (
    (isStaff(actor) || SCORER_KINDS.includes(kind)) &&
    (teamIds.length > 0 || TEAMLESS_KINDS.includes(kind)) &&
    teamIds.every((teamId) => canAccessTeam(actor, teamId))
  );
}
