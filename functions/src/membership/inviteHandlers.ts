import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { union } from 'es-toolkit/array';
import type { Firestore } from 'firebase-admin/firestore';

import { MEMBER_INVITE_VALIDITY_DAYS } from '../../../constants/account';
import { formatInviteCode } from '../../../domain/accounts/formatCodes';
import { AppError } from '../../../domain/errors/AppError';
import { ROLES, type Member } from '../../../schemas/account';
import { sendLimitedMail } from '../mail/sendLimitedMail';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import type { Handler } from '../shared/defineCallable';
import {
  buildWorkspaceInvite,
  generateInviteCode,
  getInviteCodesReference,
  queryInviteCodes,
  readWorkspaceInviteCode,
} from './inviteCodes';
import {
  getMemberReference,
  readMembership,
  readWorkspace,
  requireMember,
  STAFF_ROLES,
} from './members';

const MAX_HOURLY_JOIN_ATTEMPT_COUNT = 10;

export const getInviteCode: Handler<'getInviteCode'> = async (
  { firestore },
  { workspaceId },
  { userId },
) => {
  await requireMember(firestore, { workspaceId, userId }, STAFF_ROLES);
  return { code: await readWorkspaceInviteCode(firestore, workspaceId) };
};

export const rotateInviteCode: Handler<'rotateInviteCode'> = (
  { firestore },
  { workspaceId },
  { userId },
) =>
  firestore.runTransaction(async (transaction) => {
    await requireMember(firestore, { workspaceId, userId }, ['admin'], transaction);
    const { docs } = await transaction.get(queryInviteCodes(firestore, workspaceId, 'workspace'));
    for (const { ref } of docs) transaction.delete(ref);
    const code = generateInviteCode();
    transaction.create(
      getInviteCodesReference(firestore).doc(code),
      buildWorkspaceInvite(workspaceId),
    );
    return { code: formatInviteCode(code) };
  });

function deleteMemberInvites(
  firestore: Firestore,
  workspaceId: string,
  email: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const query = queryInviteCodes(firestore, workspaceId, 'member').where('email', '==', email);
    for (const { ref } of (await transaction.get(query)).docs) transaction.delete(ref);
  });
}

/** Mails a single-use code, which replaces any earlier invite to the same address. */
export const inviteMember: Handler<'inviteMember'> = async (dependencies, input, { userId }) => {
  const { firestore, clock, t } = dependencies;
  const { workspaceId, email } = input;
  const admin = await requireMember(firestore, { workspaceId, userId }, ['admin']);
  const workspace = await readWorkspace(firestore, workspaceId);
  const code = generateInviteCode();
  const names = { sender: admin.displayName, workspace: workspace.name };
  await sendLimitedMail(
    dependencies,
    { purpose: 'inviteMember', senderId: userId },
    {
      to: email,
      subject: t('mail.invite.subject', names),
      heading: t('mail.invite.heading', names),
      paragraphs: [t(`mail.invite.roles.${input.role}`, names), t('mail.invite.instructions')],
      code: formatInviteCode(code),
      footnote: t('mail.invite.footnote', { dayCount: MEMBER_INVITE_VALIDITY_DAYS }),
    },
  );
  await deleteMemberInvites(firestore, workspaceId, email);
  const expiresAt = clock.getTime() + MEMBER_INVITE_VALIDITY_DAYS * millisecondsInDay;
  await getInviteCodesReference(firestore)
    .doc(code)
    .create({ ...input, kind: 'member', invitedBy: userId, expiresAt });
  return {};
};

export const listMemberInvites: Handler<'listMemberInvites'> = async (
  { firestore, clock },
  { workspaceId },
  { userId },
) => {
  await requireMember(firestore, { workspaceId, userId }, ['admin']);
  const { docs } = await queryInviteCodes(firestore, workspaceId, 'member').get();
  const invites = docs.flatMap((snapshot) => {
    const invite = snapshot.data();
    if (invite.kind !== 'member' || invite.expiresAt <= clock.getTime()) return [];
    const { email, role, expiresAt } = invite;
    return { code: formatInviteCode(snapshot.id), email, role, expiresAt };
  });
  return { invites };
};

export const revokeMemberInvite: Handler<'revokeMemberInvite'> = async (
  { firestore },
  { workspaceId, email },
  { userId },
) => {
  await requireMember(firestore, { workspaceId, userId }, ['admin']);
  await deleteMemberInvites(firestore, workspaceId, email);
  return {};
};

/** A code only adds access: an existing member keeps a higher role and all teams. */
export const joinWorkspace: Handler<'joinWorkspace'> = async (
  dependencies,
  { code, displayName },
  { userId, email },
) => {
  const { firestore, clock } = dependencies;
  await consumeRateLimit(dependencies, {
    key: `joinWorkspace/${userId}`,
    maxCount: MAX_HOURLY_JOIN_ATTEMPT_COUNT,
    windowMs: millisecondsInHour,
  });
  const member = await firestore.runTransaction(async (transaction) => {
    const inviteReference = getInviteCodesReference(firestore).doc(code);
    const invite = (await transaction.get(inviteReference)).data();
    if (!invite || (invite.kind === 'member' && invite.expiresAt <= clock.getTime()))
      throw new AppError('code is unknown or expired', 'club.errors.invalidCode');

    const { workspaceId } = invite;
    const reference = getMemberReference(firestore, { workspaceId, userId });
    const current = (await transaction.get(reference)).data();
    const keepsRole = current && ROLES.indexOf(current.role) < ROLES.indexOf(invite.role);
    const joined: Member = {
      workspaceId,
      userId,
      displayName,
      email,
      role: keepsRole ? current.role : invite.role,
      teamIds: union(current?.teamIds ?? [], invite.teamIds),
    };
    transaction.set(reference, joined);
    if (invite.kind === 'member') transaction.delete(inviteReference);
    return joined;
  });
  return readMembership(firestore, member);
};
