import type { Firestore } from 'firebase-admin/firestore';

import { getInviteCodesReference } from './inviteCodes';
import {
  getMemberReference,
  getMembersReference,
  getWorkspaceReference,
  MINIMAL_ACCESS,
  type MemberAddress,
} from './members';

/**
 * Deletes a workspace with everything in it. All access ends first, and the member at `address` is
 * deleted last, so an interrupted deletion can be repeated.
 */
export async function deleteWorkspace(firestore: Firestore, address: MemberAddress): Promise<void> {
  const workspace = getWorkspaceReference(firestore, address.workspaceId);
  const members = getMembersReference(firestore, address.workspaceId);
  const lastMember = getMemberReference(firestore, address);
  await firestore.runTransaction(async (transaction) => {
    const invites = await transaction.get(
      getInviteCodesReference(firestore).where('workspaceId', '==', address.workspaceId),
    );
    const otherMembers = (await transaction.get(members)).docs.filter(
      ({ id }) => id !== lastMember.id,
    );
    for (const { ref } of [...invites.docs, ...otherMembers]) transaction.delete(ref);
    transaction.update(lastMember, MINIMAL_ACCESS);
  });
  for (const collection of await workspace.listCollections()) {
    if (collection.id !== members.id) await firestore.recursiveDelete(collection);
  }
  await firestore.batch().delete(workspace).delete(lastMember).commit();
}
