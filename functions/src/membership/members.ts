import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors/AppError';
import { isStaff } from '../../../domain/permissions/permissions';
import {
  ROLES,
  type Member,
  type Membership,
  type Role,
  type Workspace,
} from '../../../schemas/account';

export const STAFF_ROLES: readonly Role[] = ['admin', 'coach'];
/** Reads and writes no record. */
export const MINIMAL_ACCESS: Pick<Member, 'role' | 'teamIds'> = { role: 'scorer', teamIds: [] };

export type MemberAddress = Pick<Member, 'workspaceId' | 'userId'>;

export function getWorkspaceReference(
  firestore: Firestore,
  workspaceId: string,
): DocumentReference<Workspace> {
  return firestore.collection('workspaces').doc(workspaceId) as DocumentReference<Workspace>;
}

export function getMembersReference(
  firestore: Firestore,
  workspaceId: string,
): CollectionReference<Member> {
  return getWorkspaceReference(firestore, workspaceId).collection(
    'members',
  ) as CollectionReference<Member>;
}

export function getMemberReference(
  firestore: Firestore,
  { workspaceId, userId }: MemberAddress,
): DocumentReference<Member> {
  return getMembersReference(firestore, workspaceId).doc(userId);
}

/** Selects the member documents of userId in every workspace. */
export function queryUserMembers(firestore: Firestore, userId: string): Query<Member> {
  return firestore.collectionGroup('members').where('userId', '==', userId) as Query<Member>;
}

/** Returns the member, or throws when the user is not in the workspace with one of `roles`. */
export async function requireMember(
  firestore: Firestore,
  address: MemberAddress,
  roles: readonly Role[] = ROLES,
  transaction?: Transaction,
): Promise<Member> {
  const reference = getMemberReference(firestore, address);
  const member = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (member && roles.includes(member.role)) return member;
  throw new AppError(
    `userId ${address.userId} has no role in [${roles.join(', ')}] in workspaceId ${address.workspaceId}`,
    'common.errors.notAllowed',
  );
}

export async function readWorkspace(firestore: Firestore, workspaceId: string): Promise<Workspace> {
  const workspace = (await getWorkspaceReference(firestore, workspaceId).get()).data();
  if (workspace) return workspace;
  throw new AppError(`workspaceId ${workspaceId} does not exist`, 'common.errors.notFound');
}

/** Returns what `member` may know about the workspace. */
export async function readMembership(firestore: Firestore, member: Member): Promise<Membership> {
  const [workspace, members] = await Promise.all([
    readWorkspace(firestore, member.workspaceId),
    isStaff(member) ? getMembersReference(firestore, member.workspaceId).get() : null,
  ]);
  const colleagues = members?.docs
    .filter(({ id }) => id !== member.userId)
    .map((snapshot) => snapshot.data());
  return { workspace, member, colleagues: colleagues ?? [], isRevoked: false };
}
