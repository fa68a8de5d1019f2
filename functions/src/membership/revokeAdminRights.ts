import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors/AppError';
import type { Member } from '../../../schemas/account';
import { queryInviteCodes } from './inviteCodes';
import { getMembersReference, getWorkspaceReference } from './members';

export function createLastAdminError(workspaceName: string): AppError {
  return new AppError(`Workspace "${workspaceName}" would have no admin`, 'club.errors.lastAdmin', {
    workspace: workspaceName,
  });
}

/**
 * Cancels the member's open invites and transfers their ownership of the workspace. Returns another
 * admin, or throws when there is none. It reads before it writes, so call it before other writes.
 */
export async function revokeAdminRights(
  firestore: Firestore,
  transaction: Transaction,
  { workspaceId, userId }: Member,
): Promise<Member> {
  const workspaceReference = getWorkspaceReference(firestore, workspaceId);
  const workspace = (await transaction.get(workspaceReference)).data();
  const admins = await transaction.get(
    getMembersReference(firestore, workspaceId).where('role', '==', 'admin'),
  );
  const invites = await transaction.get(
    queryInviteCodes(firestore, workspaceId, 'member').where('invitedBy', '==', userId),
  );
  const otherAdmins = admins.docs.filter(({ id }) => id !== userId);
  const successor = otherAdmins.find(({ id }) => id === workspace?.ownerId) ?? otherAdmins[0];
  if (!successor) throw createLastAdminError(workspace?.name ?? '');

  for (const { ref } of invites.docs) transaction.delete(ref);
  if (workspace?.ownerId === userId)
    transaction.update(workspaceReference, { ownerId: successor.id });
  return successor.data();
}
