import { difference, union } from 'es-toolkit/array';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors/AppError';
import type { Member } from '../../../schemas/account';
import type { Handler } from '../shared/defineCallable';
import { queryInviteCodes } from './inviteCodes';
import {
  getMemberReference,
  getMembersReference,
  getWorkspaceReference,
  readMembership,
  requireMember,
} from './members';

/**
 * Ends the member's authority in `transaction`: cancels their open invites and passes the workspace's
 * ownership on. Returns another admin, or throws when there is none.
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
  if (!successor) {
    throw new AppError(
      `userId ${userId} is the last admin of ${workspaceId}`,
      'club.errors.lastAdmin',
      {
        workspace: workspace?.name ?? '',
      },
    );
  }
  for (const { ref } of invites.docs) transaction.delete(ref);
  if (workspace?.ownerId === userId)
    transaction.update(workspaceReference, { ownerId: successor.id });
  return successor.data();
}

/** Takes team changes as differences, so that a team registered meanwhile stays assigned. */
export const updateMember: Handler<'updateMember'> = async ({ firestore }, input, caller) => {
  const { workspaceId, role, addedTeamIds, removedTeamIds } = input;
  const callerAddress = { workspaceId, userId: caller.userId };
  await firestore.runTransaction(async (transaction) => {
    await requireMember(firestore, callerAddress, ['admin'], transaction);
    const reference = getMemberReference(firestore, input);
    const member = (await transaction.get(reference)).data();
    if (!member)
      throw new AppError(`userId ${input.userId} is not a member`, 'club.errors.memberGone');
    if (member.role === 'admin' && role !== 'admin')
      await revokeAdminRights(firestore, transaction, member);
    transaction.update(reference, {
      role,
      teamIds: difference(union(member.teamIds, addedTeamIds), removedTeamIds),
    });
  });
  return readMembership(firestore, await requireMember(firestore, callerAddress));
};
