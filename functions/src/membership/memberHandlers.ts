import { difference, union } from 'es-toolkit/array';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors/AppError';
import { getCollectionPath } from '../../../domain/records/recordDocuments';
import type { Member } from '../../../schemas/account';
import { COLLECTION_NAMES, COLLECTIONS } from '../../../schemas/collections';
import type { Handler } from '../shared/defineCallable';
import {
  getMemberReference,
  MINIMAL_ACCESS,
  readMembership,
  requireMember,
  type MemberAddress,
} from './members';
import { revokeAdminRights } from './revokeAdminRights';

async function readMember(
  firestore: Firestore,
  transaction: Transaction,
  address: MemberAddress,
): Promise<Member> {
  const member = (await transaction.get(getMemberReference(firestore, address))).data();
  if (member) return member;
  throw new AppError(`userId ${address.userId} is not a member`, 'club.errors.memberGone');
}

/** Takes team changes as differences, so that a team registered meanwhile stays assigned. */
export const updateMember: Handler<'updateMember'> = async ({ firestore }, input, caller) => {
  const { workspaceId, role, addedTeamIds, removedTeamIds } = input;
  const callerAddress = { workspaceId, userId: caller.userId };
  await firestore.runTransaction(async (transaction) => {
    await requireMember(firestore, callerAddress, ['admin'], transaction);
    const member = await readMember(firestore, transaction, input);
    if (member.role === 'admin' && role !== 'admin')
      await revokeAdminRights(firestore, transaction, member);
    transaction.update(getMemberReference(firestore, member), {
      role,
      teamIds: difference(union(member.teamIds, addedTeamIds), removedTeamIds),
    });
  });
  return readMembership(firestore, await requireMember(firestore, callerAddress));
};

/** Gives the member's library, sessions and reports to newOwnerId. Team records stay as they are. */
async function transferRecords(
  firestore: Firestore,
  { workspaceId, userId }: MemberAddress,
  newOwnerId: string,
): Promise<void> {
  const snapshots = await Promise.all(
    COLLECTION_NAMES.filter((name) => COLLECTIONS[name].ownership === 'creator').map((name) =>
      firestore
        .collection(getCollectionPath(workspaceId, name))
        .where('ownerId', '==', userId)
        .select()
        .get(),
    ),
  );
  const changes = {
    ownerId: newOwnerId,
    revision: FieldValue.increment(1),
    updatedAt: FieldValue.serverTimestamp(),
  };
  const writer = firestore.bulkWriter();
  const writes = snapshots.flatMap(({ docs }) =>
    docs.map(({ ref }) => writer.update(ref, changes)),
  );
  await Promise.all([...writes, writer.close()]);
}

/**
 * Access ends before the transfer, so no record is written behind it. The member document goes
 * last, so an interrupted removal can be repeated.
 */
export const removeMember: Handler<'removeMember'> = async ({ firestore }, address, caller) => {
  const isLeaving = address.userId === caller.userId;
  const reference = getMemberReference(firestore, address);
  const successor = await firestore.runTransaction(async (transaction) => {
    if (!isLeaving)
      await requireMember(firestore, { ...address, userId: caller.userId }, ['admin'], transaction);
    const admin = await revokeAdminRights(
      firestore,
      transaction,
      await readMember(firestore, transaction, address),
    );
    transaction.update(reference, MINIMAL_ACCESS);
    return admin;
  });
  await transferRecords(firestore, address, isLeaving ? successor.userId : caller.userId);
  await reference.delete();
  return {};
};
