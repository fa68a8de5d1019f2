import { millisecondsInMinute } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';

import {
  getDeletionOutcome,
  type DeletionOutcome,
} from '../../../domain/accounts/getDeletionOutcome';
import { AppError } from '../../../domain/errors/AppError';
import type { Member } from '../../../schemas/account';
import { deleteWorkspace } from '../membership/deleteWorkspace';
import { removeMember } from '../membership/memberHandlers';
import { getMembersReference, queryUserMembers, readWorkspace } from '../membership/members';
import { createLastAdminError } from '../membership/revokeAdminRights';
import type { Handler } from '../shared/defineCallable';
import { deleteSharingData } from '../sharing/sharingCleanup';
import { deleteSubscriptionData } from '../subscription/purchaseClaims';
import { getSignInCodeReference } from './signInCodes';

const MAX_SESSION_AGE_MS = 10 * millisecondsInMinute;

export const updateDisplayName: Handler<'updateDisplayName'> = async (
  { firestore },
  { displayName },
  { userId },
) => {
  const batch = firestore.batch();
  for (const { ref } of (await queryUserMembers(firestore, userId).get()).docs)
    batch.update(ref, { displayName });
  await batch.commit();
  return {};
};

async function planDeletion(
  firestore: Firestore,
  member: Member,
): Promise<{ member: Member; outcome: DeletionOutcome }> {
  const { docs } = await getMembersReference(firestore, member.workspaceId).get();
  const outcome = getDeletionOutcome(
    docs.filter(({ id }) => id !== member.userId).map((snapshot) => snapshot.data()),
  );
  if (outcome === 'blocked')
    throw createLastAdminError((await readWorkspace(firestore, member.workspaceId)).name);
  return { member, outcome };
}

/** Checks every workspace before it deletes anything, and deletes the sign-in last, so it can be repeated. */
export const deleteUserAccount: Handler<'deleteUserAccount'> = async (
  dependencies,
  { userId },
  caller,
) => {
  const { auth, firestore, clock } = dependencies;
  if (userId !== caller.userId)
    throw new AppError(`userId ${userId} is not the caller`, 'auth.errors.signInRequired');
  if (clock.getTime() - caller.signedInAt > MAX_SESSION_AGE_MS)
    throw new AppError(
      `Session is older than ${MAX_SESSION_AGE_MS} ms`,
      'auth.errors.signInRequired',
    );

  const { docs } = await queryUserMembers(firestore, caller.userId).get();
  const plans = await Promise.all(docs.map((snapshot) => planDeletion(firestore, snapshot.data())));
  for (const { member, outcome } of plans) {
    if (outcome === 'deleted') await deleteWorkspace(firestore, member);
    else await removeMember(dependencies, member, caller);
  }
  await Promise.all([
    deleteSharingData(firestore, caller.userId),
    deleteSubscriptionData(firestore, caller.userId),
    getSignInCodeReference(firestore, caller.email).delete(),
  ]);
  await auth.deleteUser(caller.userId);
  return {};
};
