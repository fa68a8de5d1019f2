import { isEqual } from 'es-toolkit/predicate';

import { isStaff, type Actor } from '../domain/permissions/permissions';
import { memberSchema, workspaceSchema, type Member, type Membership } from '../schemas/account';
import { catchRefusal, readAllDocuments } from '../services/remoteStore';
import { assertOpen, type SyncContext } from './SyncContext';

type Club = Pick<Membership, 'workspace' | 'colleagues'>;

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

async function readClub(context: SyncContext, member: Member): Promise<Club> {
  const [workspaceData, colleagues] = await Promise.all([
    context.remoteStore.getDocument(`workspaces/${context.workspaceId}`),
    readColleagues(context, member),
  ]);
  return { workspace: workspaceSchema.parse(workspaceData), colleagues };
}

async function readMembership(context: SyncContext, isFull: boolean): Promise<Membership> {
  const { remoteStore, workspaceId, userId } = context;
  const cached = context.getMembership();
  // Reading with the cached role saves a round trip. It is refused when that role was taken away.
  const [memberData, club] = await Promise.all([
    remoteStore.getDocument(`workspaces/${workspaceId}/members/${userId}`),
    isFull && !cached.isRevoked ? catchRefusal(readClub(context, cached.member)) : null,
  ]);
  if (memberData === null) return { ...context.getMembership(), colleagues: [], isRevoked: true };

  const member = memberSchema.parse(memberData);
  if (!cached.isRevoked && isEqual(member, cached.member)) {
    return { ...context.getMembership(), ...club };
  }
  return { ...(await readClub(context, member)), member, isRevoked: false };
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
