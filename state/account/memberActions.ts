import { difference } from 'es-toolkit/array';

import type { Member } from '../../schemas/account';
import type { FunctionInput } from '../../schemas/functions/contracts';
import type { MemberInvite } from '../../schemas/functions/membership';
import type { AppStore } from '../AppState';
import { selectMembership } from './accountSelectors';
import { saveMembership } from './applyAccount';
import { requireWorkspaceId } from './requireAccount';

export async function fetchInviteCode(store: AppStore): Promise<string> {
  const workspaceId = requireWorkspaceId(store);
  return (await store.services.serverFunctions.call('getInviteCode', { workspaceId })).code;
}

export async function rotateInviteCode(store: AppStore): Promise<void> {
  await store.services.serverFunctions.call('rotateInviteCode', {
    workspaceId: requireWorkspaceId(store),
  });
}

export function shareInviteCode(store: AppStore, code: string): Promise<void> {
  const workspace = selectMembership(store.getState())?.workspace.name ?? '';
  return store.services.shareSheet.shareText(
    store.i18n.t('club.code.shareText', { workspace, code }),
  );
}

export async function fetchMemberInvites(store: AppStore): Promise<readonly MemberInvite[]> {
  const workspaceId = requireWorkspaceId(store);
  return (await store.services.serverFunctions.call('listMemberInvites', { workspaceId })).invites;
}

export async function inviteMember(
  store: AppStore,
  invite: Omit<FunctionInput<'inviteMember'>, 'workspaceId'>,
): Promise<void> {
  await store.services.serverFunctions.call('inviteMember', {
    ...invite,
    workspaceId: requireWorkspaceId(store),
  });
}

export async function revokeMemberInvite(store: AppStore, email: string): Promise<void> {
  await store.services.serverFunctions.call('revokeMemberInvite', {
    email,
    workspaceId: requireWorkspaceId(store),
  });
}

/** `member` is the version that the admin saw, so only the admin's own changes are sent. */
export async function updateMember(
  store: AppStore,
  member: Member,
  { role, teamIds }: Pick<Member, 'role' | 'teamIds'>,
): Promise<void> {
  const membership = await store.services.serverFunctions.call('updateMember', {
    workspaceId: member.workspaceId,
    userId: member.userId,
    role,
    addedTeamIds: difference(teamIds, member.teamIds),
    removedTeamIds: difference(member.teamIds, teamIds),
  });
  await saveMembership(store, membership);
}

export async function removeMember(
  store: AppStore,
  { workspaceId, userId }: Member,
): Promise<void> {
  await store.services.serverFunctions.call('removeMember', { workspaceId, userId });
  const membership = selectMembership(store.getState());
  if (membership?.workspace.id !== workspaceId) return;
  const colleagues = membership.colleagues.filter((colleague) => colleague.userId !== userId);
  await saveMembership(store, { ...membership, colleagues });
}
