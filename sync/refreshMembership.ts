import { isEqual } from 'es-toolkit/predicate';

import { isStaff, type Actor } from '../domain/permissions/permissions';
import { memberSchema, workspaceSchema, type Member, type Membership } from '../schemas/account';
import { readAllDocuments } from '../services/remoteStore';
import { assertOpen, type SyncContext } from './SyncContext';

/** A removed member has the access of a scorer without teams, which is none. */
export function getServerActor({ member, isRevoked }: Membership): Actor {
  return isRevoked ? { userId: member.userId, role: 'scorer', teamIds: [] } : member;
}

async function readColleagues(context: SyncContext, member: Member): Promise<Member[]> {
  if (!isStaff(member)) return [];
  const collectionPath = `workspaces/${context.workspaceId}/members`;
  const documents = await readAllDocuments(context.remoteStore, { collectionPath, filters: [] });
  return documents
    .map((data) => memberSchema.parse(data))
    .filter(({ userId }) => userId !== member.userId);
}

async function readMembership(context: SyncContext, isFull: boolean): Promise<Membership> {
  const { remoteStore, workspaceId, userId } = context;
  const workspacePath = `workspaces/${workspaceId}`;
  const memberData = await remoteStore.getDocument(`${workspacePath}/members/${userId}`);
  const cached = context.getMembership();
  if (memberData === null) return { ...cached, colleagues: [], isRevoked: true };

  const member = memberSchema.parse(memberData);
  if (!isFull && !cached.isRevoked && isEqual(member, cached.member)) return cached;
  const [workspaceData, colleagues] = await Promise.all([
    remoteStore.getDocument(workspacePath),
    readColleagues(context, member),
  ]);
  return { workspace: workspaceSchema.parse(workspaceData), member, colleagues, isRevoked: false };
}

/**
 * Reads the user's member document and, when isFull or when it changed, the workspace and the
 * colleagues. Caches the result, and returns the access that the server grants.
 */
export async function refreshMembership(context: SyncContext, isFull: boolean): Promise<Actor> {
  const membership = await readMembership(context, isFull);
  assertOpen(context);
  if (!isEqual(membership, context.getMembership())) await context.saveMembership(membership);
  return getServerActor(membership);
}
