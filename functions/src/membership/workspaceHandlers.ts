import { millisecondsInHour } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import type { Member } from '../../../schemas/account';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import type { Handler } from '../shared/defineCallable';
import { buildWorkspaceInvite, generateInviteCode, getInviteCodesReference } from './inviteCodes';
import {
  getMemberReference,
  getWorkspaceReference,
  queryUserMembers,
  readMembership,
  requireMember,
  STAFF_ROLES,
} from './members';

const MAX_HOURLY_WORKSPACE_COUNT = 20;

/** The app chooses workspaceId, so a retry after a lost reply returns the same workspace. */
export const createWorkspace: Handler<'createWorkspace'> = async (
  dependencies,
  { workspaceId, name, kind, displayName },
  { userId, email },
) => {
  const { firestore, clock } = dependencies;
  await consumeRateLimit(dependencies, {
    key: `createWorkspace/${userId}`,
    maxCount: MAX_HOURLY_WORKSPACE_COUNT,
    windowMs: millisecondsInHour,
  });
  const member = await firestore.runTransaction(async (transaction) => {
    const reference = getWorkspaceReference(firestore, workspaceId);
    if ((await transaction.get(reference)).exists)
      return requireMember(firestore, { workspaceId, userId }, ['admin'], transaction);

    const admin: Member = { workspaceId, userId, displayName, email, role: 'admin', teamIds: [] };
    transaction
      .create(reference, {
        id: workspaceId,
        name,
        kind,
        ownerId: userId,
        createdAt: clock.getTime(),
      })
      .create(getMemberReference(firestore, admin), admin)
      .create(
        getInviteCodesReference(firestore).doc(generateInviteCode()),
        buildWorkspaceInvite(workspaceId),
      );
    return admin;
  });
  return readMembership(firestore, member);
};

export const renameWorkspace: Handler<'renameWorkspace'> = async (
  { firestore },
  { workspaceId, name },
  { userId },
) => {
  const member = await requireMember(firestore, { workspaceId, userId }, ['admin']);
  await getWorkspaceReference(firestore, workspaceId).update({ name });
  return readMembership(firestore, member);
};

export const listMemberships: Handler<'listMemberships'> = async (
  { firestore },
  _input,
  { userId },
) => {
  const { docs } = await queryUserMembers(firestore, userId).get();
  return {
    memberships: await Promise.all(docs.map((member) => readMembership(firestore, member.data()))),
  };
};

/** Assigns a new team to its creator. Only the first registration of a teamId has an effect. */
export const registerTeam: Handler<'registerTeam'> = (
  { firestore },
  { workspaceId, teamId },
  { userId },
) =>
  firestore.runTransaction(async (transaction) => {
    const member = await requireMember(
      firestore,
      { workspaceId, userId },
      STAFF_ROLES,
      transaction,
    );
    const registration = getWorkspaceReference(firestore, workspaceId)
      .collection('teamRegistrations')
      .doc(teamId);
    if (!(await transaction.get(registration)).exists) {
      transaction
        .create(registration, { userId })
        .update(getMemberReference(firestore, member), { teamIds: FieldValue.arrayUnion(teamId) });
    }
    return {};
  });
